import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { FAILURES, problemOf, type Failure } from '@/contract/failures';
import { ZodError } from 'zod';
import { EngineUnavailable } from '../db/engine';
import { errorDetails } from '../errorDetails';
import { Refusal } from '../refusal';

function failureOf(error: FastifyError): Failure {
  if (error instanceof Refusal) return error.failure;
  if (error instanceof ZodError && error.issues[0]) {
    const [issue] = error.issues;
    const problem = problemOf(issue);
    const message = `${problem.field ?? (error as FastifyError).validationContext}: ${issue.message}`;
    return { code: 'invalid', message, ...problem };
  }
  if (error instanceof EngineUnavailable) return new Refusal('unavailable').failure;
  if (error.statusCode === 413) return new Refusal('too_large').failure;
  // Fastify's own refusals: broken JSON, a wrong content type, a malformed address.
  if (error.statusCode && error.statusCode < 500)
    return { code: 'invalid', message: error.message };
  return new Refusal('internal').failure;
}

/** The one place where errors become statuses. */
export function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const failure = failureOf(error as FastifyError);
  const [status] = FAILURES[failure.code];
  if (status >= 500) {
    request.log.error(
      { route: request.routeOptions.url, ...errorDetails(error) },
      'Request failed',
    );
  }
  void reply.status(status).send(failure);
}
