// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL.
import { spawn } from 'node:child_process';
import { startPostgres } from './postgres';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: tsx scripts/withPostgres.ts <command> [arguments]');
  process.exit(2);
}

void startPostgres().then(({ url }) => {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: url },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
});
