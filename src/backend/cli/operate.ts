import { existsSync } from 'node:fs';
import { PassThrough, type Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { email as emailSchema } from '@/contract/fields';
import { saveBackup } from '../backup/file';
import { inspectBackup, type Contents } from '../backup/format';
import { restoreBackup } from '../backup/restore';
import { OperatorError } from '../operatorError';
import { sendTask } from './control';
import { withDatabase } from './openDatabase';
import type { Settings } from './settings';
import { perform, type OperatorTask } from './tasks';

/** Does the task itself, or has the server do it if that has the embedded database open. */
async function runTask(settings: Settings, task: OperatorTask, output: Writable): Promise<void> {
  const directly = (): Promise<void> =>
    withDatabase(settings, ({ engine }) => perform(engine, task, output));
  if (settings.databaseUrl) return directly();

  const { clusterIn, DataDirInUse } = await import('../db/embedded/dataDir');
  if (!existsSync(clusterIn(settings.dataDir))) {
    throw new OperatorError(
      `No School Check data was found in ${settings.dataDir}. Run this as the server's user, with the server's DATA_DIR or DATABASE_URL.`,
    );
  }
  await directly().catch((error: unknown) => {
    if (!(error instanceof DataDirInUse)) throw error;
    return sendTask(settings.dataDir, task, output);
  });
}

function summary({ rowsByTable }: Contents): string {
  const counts = ['schools', 'accounts', 'checks'].map(
    (table) => `${table}: ${(rowsByTable[table] ?? 0).toLocaleString('en')}`,
  );
  return `(${counts.join(', ')})`;
}

export async function changeAccount(
  settings: Settings,
  name: 'reset-account' | 'make-admin',
  typedEmail: string,
): Promise<void> {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new OperatorError(`"${typedEmail}" is not an e-mail address.`);
  const output = new PassThrough();
  const [result] = await Promise.all([text(output), runTask(settings, { name, email }, output)]);
  console.log(result.trimEnd());
}

export async function backUp(settings: Settings, file: string, replace: boolean): Promise<void> {
  // Exiting, unlike dying of the signal, removes the unfinished file.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  const contents = await saveBackup(file, replace, (destination) =>
    runTask(settings, { name: 'backup' }, destination),
  );
  console.log(`Saved ${file} ${summary(contents)}.`);
}

export async function restore(settings: Settings, file: string, replace: boolean): Promise<void> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const contents = await inspectBackup(file);
  await withDatabase(settings, async ({ engine, description }) => {
    const leftOut = await restoreBackup(engine, { file, contents, replace });
    console.log(
      `Restored the backup of ${contents.createdAt} ${summary(contents)} into ${description}.`,
    );
    if (leftOut.length > 0)
      console.log(`Left out tables that are not School Check's: ${leftOut.join(', ')}.`);
  });
}
