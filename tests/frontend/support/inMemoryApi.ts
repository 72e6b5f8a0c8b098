import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { FAILURES, type FailureCode } from '@/contract/failures';

export type Condition =
  | { kind: 'working' }
  | { kind: 'unreachable' }
  /** Answers wait for `until`. */
  | { kind: 'slow'; until: Promise<unknown> }
  | { kind: 'refusing'; code: FailureCode }
  /** The server acts, but its answer never arrives. */
  | { kind: 'losingResponses' }
  /** A Wi-Fi sign-in page answers in the server's place. */
  | { kind: 'intercepted'; status: number };

/** The real backend behind an axios adapter, with a network that can be made to misbehave. */
export function inMemoryApi(app: FastifyInstance) {
  let condition: Condition = { kind: 'working' };
  let affected = '';
  const requests: { line: string; body: any; token: string | undefined }[] = [];

  const noAnswer = (config: InternalAxiosRequestConfig) =>
    new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

  const adapter: AxiosAdapter = async (config) => {
    const method = config.method!.toUpperCase() as InjectOptions['method'];
    const line = `${method} ${config.url}`;
    const headers = config.headers.toJSON(true) as Record<string, string>;
    const now = line.startsWith(affected) ? condition : ({ kind: 'working' } as const);
    const answer = (status: number, data: string, answerHeaders = {}) => ({
      status,
      statusText: '',
      data,
      headers: answerHeaders,
      config,
    });
    requests.push({
      line,
      body: config.data && JSON.parse(config.data),
      token: headers.Authorization?.replace('Bearer ', ''),
    });

    if (now.kind === 'unreachable') throw noAnswer(config);
    if (now.kind === 'intercepted') return answer(now.status, '<html>Sign in to Wi-Fi</html>');
    if (now.kind === 'refusing') {
      const [status, message] = FAILURES[now.code];
      return answer(status, JSON.stringify({ code: now.code, message }));
    }
    const response = await app.inject({ method, url: config.url, headers, payload: config.data });
    if (now.kind === 'losingResponses') throw noAnswer(config);
    if (now.kind === 'slow') await now.until;
    return answer(response.statusCode, response.body, response.headers);
  };

  return {
    adapter,
    requests,
    /** `only` limits it to requests that start so, such as "POST /checkins". */
    become(next: Condition, only = '') {
      [condition, affected] = [next, only];
    },
    /** Makes the API slow until the returned function is called. */
    hold(only = '') {
      let release = () => {};
      this.become({ kind: 'slow', until: new Promise<void>((done) => (release = done)) }, only);
      return release;
    },
  };
}
