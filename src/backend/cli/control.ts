import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { createServer, request, type IncomingMessage } from 'node:http';
import { join, relative } from 'node:path';
import type { Writable } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { Engine } from '../db/engine';
import { OperatorError } from '../operatorError';
import { explain } from './explain';
import { perform, taskSchema, type OperatorTask } from './tasks';

// Only one process may open the embedded database, so commands ask the running server to do their
// work, through a socket in DATA_DIR that only its owner can use.

const LONGEST_SOCKET_PATH = 103;
// Requests wait behind a backup, so a command that stops reading is cut off.
const STALL_MS = 30_000;

function socketPath(dataDir: string): string {
  if (process.platform === 'win32')
    return `\\\\.\\pipe\\school-check-${createHash('sha256').update(dataDir.toLowerCase()).digest('hex')}`;
  const absolute = join(dataDir, 'control');
  const path = [absolute, relative('.', absolute)].find(
    (candidate) => Buffer.byteLength(candidate) <= LONGEST_SOCKET_PATH,
  );
  if (!path) {
    throw new OperatorError(
      'The path of DATA_DIR is too long to hold a socket. Choose a shorter one, or run this from a folder nearer to it.',
    );
  }
  return path;
}

/** Call only while holding the folder's lock. Gives the function that stops listening. */
export async function acceptTasks(dataDir: string, engine: Engine): Promise<() => Promise<void>> {
  const server = createServer(async (incoming, response) => {
    try {
      await perform(engine, taskSchema.parse(await json(incoming)), response);
    } catch (error) {
      if (response.headersSent) response.destroy();
      else response.writeHead(409).end(explain(error));
    }
  }).setTimeout(STALL_MS);

  const path = socketPath(dataDir);
  const isFile = process.platform !== 'win32';
  // Left behind by a crash.
  if (isFile) rmSync(path, { force: true });
  await once(server.listen(path), 'listening');
  if (isFile) chmodSync(path, 0o600);
  return async () => void (await once(server.close(), 'close'));
}

export async function sendTask(
  dataDir: string,
  task: OperatorTask,
  output: Writable,
): Promise<void> {
  const sent = request({ socketPath: socketPath(dataDir), method: 'POST', agent: false });
  const [response] = (await once(sent.end(JSON.stringify(task)), 'response').catch(() => {
    throw new OperatorError(
      `A School Check process is using ${dataDir} but did not answer. It may be starting or stopping: try again in a moment.`,
    );
  })) as [IncomingMessage];
  if (response.statusCode !== 200) throw new OperatorError(await text(response));
  await pipeline(response, output).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ECONNRESET'
      ? new OperatorError('The server broke off. Try again.')
      : error;
  });
}
