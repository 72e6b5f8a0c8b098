import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import * as z from 'zod';
import { issueOperatorResetCode, makeAdmin } from '../accounts/operator';
import { writeBackup } from '../backup/dump';
import type { Engine } from '../db/engine';
import { bundledMigrations, latestVersion, NO_SCHEMA, schemaVersion } from '../db/migrate';
import { OperatorError } from '../operatorError';

/** What an operator can have done while the server runs. */
export const taskSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('backup') }),
  z.object({ name: z.enum(['reset-account', 'make-admin']), email: z.string() }),
]);

export type OperatorTask = z.infer<typeof taskSchema>;

async function changeAccount(
  engine: Engine,
  task: OperatorTask & { email: string },
): Promise<string> {
  const services = { engine, clock: () => new Date() };
  if (task.name === 'make-admin')
    return `${task.email} is now an admin of ${await makeAdmin(services, task.email)}.\n`;
  const { code } = await issueOperatorResetCode(services, task.email);
  return `Reset code for ${task.email}: ${code}\nIt works once, within 24 hours, under "Forgot password" in the app.\n`;
}

/** Writes the task's result to `output` and ends it. No task migrates: only `serve` upgrades. */
export async function perform(engine: Engine, task: OperatorTask, output: Writable): Promise<void> {
  const version = await engine.withConnection(schemaVersion);
  if (version === NO_SCHEMA)
    throw new OperatorError(
      'This database holds no School Check data. Check DATABASE_URL and DATA_DIR.',
    );
  if (task.name === 'backup') return writeBackup(engine, new Date(), output);

  if (version !== latestVersion(bundledMigrations())) {
    throw new OperatorError(
      'The database is from another release of School Check. Use that release, or upgrade it by running "school-check serve" once.',
    );
  }
  await finished(output.end(await changeAccount(engine, task)), { readable: false });
}
