import type { FastifyInstance } from 'fastify';
import { calls, type CallAnswer, type CallInput, type CallName } from '@/contract';
import type { Failure } from '@/contract/failures';
import { urlOf, type CallParts } from '@/contract/request';

export class CallFailed extends Error {
  constructor(
    name: CallName,
    readonly status: number,
    readonly failure: Failure,
  ) {
    super(`${name}: ${status} ${failure.code}: ${failure.message}`);
  }
}

export type InProcessCall = <Name extends CallName>(
  name: Name,
  input?: Partial<CallInput<Name>>,
) => Promise<CallAnswer<Name>>;

/** Makes calls through the whole HTTP stack but no socket, for the demo, benchmarks and tests. */
export const inProcessClient =
  (app: FastifyInstance, token?: string): InProcessCall =>
  async (name, input = {}) => {
    const parts = input as CallParts;
    const response = await app.inject({
      method: calls[name].method,
      url: urlOf(calls[name], parts),
      headers: token ? { authorization: `Bearer ${token}` } : {},
      payload: parts.body as object | undefined,
    });
    if (response.statusCode !== 200)
      throw new CallFailed(name, response.statusCode, response.json());
    return response.json();
  };
