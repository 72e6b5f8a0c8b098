import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { calls, type CallName } from '@/contract';
import { SERVER_TIME_HEADER, type Call } from '@/contract/call';
import { failureSchema } from '@/contract/failures';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Visit } from './handler';
import { handlers } from './handlers';

function addCall(app: FastifyInstance, services: Services, name: CallName): void {
  const { method, path, access, summary, params, query, body, answer }: Call = calls[name];
  const handle = handlers[name] as (visit: Visit, input: object) => Promise<unknown>;
  app.route({
    method,
    url: path,
    config: { access },
    schema: {
      operationId: name,
      summary,
      'x-access': access,
      security: access === 'anyone' ? [] : [{ session: [] }],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      // Answers pass through their schema, which drops any field that it does not name.
      response: { 200: answer, default: failureSchema },
    } as object,
    handler: async (request) =>
      (await handle(
        { services, access, caller: request.caller, address: request.ip },
        { params: request.params, query: request.query, body: request.body },
      )) ?? {},
  });
}

/** Serves every call of the contract, and the OpenAPI document made from it. */
export async function serveApi(app: FastifyInstance, services: Services): Promise<void> {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  app.setSerializerCompiler(serializerCompiler);

  // Many clients name a content type with no body, as on sign-out.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, text, done) =>
    done(
      text === ''
        ? null
        : new Refusal('invalid', { message: 'The body must be sent as application/json.' }),
    ),
  );

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply
      .header(SERVER_TIME_HEADER, services.clock().getTime())
      .header('cache-control', 'no-store');
    done();
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'School Check', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  for (const name of Object.keys(calls) as CallName[]) addCall(app, services, name);
  app.get('/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
