// Saves the demo school as this release's backup fixture. Run it once for each release, and never
// make a published release's again: every later release is tested against it.
import { PGlite } from '@electric-sql/pglite';
import { issueOperatorResetCode } from '@/backend/accounts/operator';
import { writeBackup } from '@/backend/backup/dump';
import { saveBackup } from '@/backend/backup/file';
import { migrate } from '@/backend/db/migrate';
import { pgliteEngine } from '@/backend/db/pglite';
import { seedDemoSchool } from '@/backend/demo/seed';
import { buildServer } from '@/backend/http/server';
import { localPush } from '@/backend/messages/push';
import { version } from '../package.json';

async function main(): Promise<void> {
  const engine = pgliteEngine(await PGlite.create());
  await migrate(engine);
  let now = new Date();
  const server = await buildServer({ engine, clock: () => now, push: localPush, demo: true });
  const { teacher } = await seedDemoSchool(server, (next) => (now = next));
  await issueOperatorResetCode(server.services, teacher.email);

  const file = `tests/fixtures/server-${version}.backup`;
  const { rowsByTable } = await saveBackup(file, process.argv.includes('--replace'), (output) =>
    writeBackup(engine, now, output),
  );
  console.log(file, rowsByTable);
  await engine.close();
}

void main();
