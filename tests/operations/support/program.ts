import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { onTestFinished } from 'vitest';
import { CallFailed, type InProcessCall } from '@/backend/http/inProcess';
import { calls } from '@/contract';
import { urlOf, type CallParts } from '@/contract/request';
import { scratchFolder } from '../../support/scratchFolder';

export type Variables = Record<string, string>;

export const MONDAY = '2027-03-08';

export interface Options {
  cwd?: string;
  /** The program's clock starts at 10:00 in Seoul on this date. */
  date?: string;
  /** What to run instead of the checkout's build. */
  program?: string;
}

/** Starts the built program with no settings but those given. It never outlives the test. */
export function launch(args: string[], variables: Variables = {}, options: Options = {}) {
  const { cwd = scratchFolder(), date = MONDAY } = options;
  const program = options.program ?? resolve('dist/server/school-check.mjs');
  const clock = new URL('shiftClock.mjs', import.meta.url).href;
  const child = spawn(process.execPath, ['--import', clock, program, ...args], {
    cwd,
    env: { TEST_NOW: `${date}T10:00:00+09:00`, ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), ended);
  onTestFinished(async () => void (await stop('SIGKILL')));

  const prints = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((found, failed) => {
      const look = () => pattern.test(output) && found(pattern.exec(output)!);
      child.stdout.on('data', look);
      look();
      void ended.then(() => failed(new Error(`The program ended:\n${output}`)));
    });
  return { pid: child.pid!, ended, stop, prints };
}

export const run = (...args: Parameters<typeof launch>) => launch(...args).ended;

const httpClient =
  (origin: string, token?: string): InProcessCall =>
  async (name, input = {}) => {
    const parts = input as CallParts;
    const response = await fetch(origin + urlOf(calls[name], parts), {
      method: calls[name].method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(parts.body),
    });
    const answer = await response.json();
    if (!response.ok) throw new CallFailed(name, response.status, answer);
    return answer;
  };

export async function serve(variables: Variables, options?: Options) {
  const server = launch(['serve'], { PORT: '0', ...variables }, options);
  const [, origin] = await server.prints(/Open (http:\S+)\/app\//);
  return {
    ...server,
    origin,
    anyone: httpClient(origin),
    as: ({ token }: { token: string }) => httpClient(origin, token),
  };
}

export type Running = Awaited<ReturnType<typeof serve>>;
