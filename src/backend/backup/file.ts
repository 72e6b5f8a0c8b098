import { createWriteStream, existsSync, rmSync, statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import { once } from 'node:events';
import type { Writable } from 'node:stream';
import { flush } from '../flush';
import { OperatorError } from '../operatorError';
import { inspectBackup, type Contents } from './format';

function refuseToOverwrite(file: string, replace: boolean): void {
  if (!existsSync(file)) return;
  if (!statSync(file).isFile()) throw new OperatorError(`${file} is not a file. Give a file name.`);
  if (!replace) throw new OperatorError(`${file} already exists. Add --replace to overwrite it.`);
}

/** The file appears only when it is complete, on disk and has been read back. */
export async function saveBackup(
  file: string,
  replace: boolean,
  write: (destination: Writable) => Promise<void>,
): Promise<Contents> {
  refuseToOverwrite(file, replace);
  const unfinished = `${file}.${process.pid}.unfinished`;
  const destination = createWriteStream(unfinished, { flags: 'wx', mode: 0o600 });
  await once(destination, 'ready').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot write ${file} (${code}). Check that its folder exists and that this user can write to it.`,
    );
  });
  const discard = (): void => rmSync(unfinished, { force: true });
  process.on('exit', discard);
  try {
    await write(destination);
    flush(unfinished);
    const contents = await inspectBackup(unfinished);
    refuseToOverwrite(file, replace);
    await rename(unfinished, file);
    flush(dirname(file));
    return contents;
  } finally {
    destination.destroy();
    process.off('exit', discard);
    discard();
  }
}
