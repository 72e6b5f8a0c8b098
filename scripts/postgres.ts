import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  appendFileSync,
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** `immediate` is a crash: no checkpoint, and recovery at the next start. */
type StopMode = 'fast' | 'immediate';

export interface ThrowawayPostgres {
  /** A superuser's address, on loopback. */
  url: string;
  start(): Promise<void>;
  stop(mode?: StopMode): Promise<void>;
  restart(mode?: StopMode): Promise<void>;
  /** Stops the server and deletes its files. Also happens when this process exits. */
  remove(): void;
}

function findBinDir(): string {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const found = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')));
  if (!found) throw new Error('Install PostgreSQL 15 or later, or put its initdb on PATH.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A server for tests and benchmarks, as durable as a real one. `settings` go in postgresql.conf. */
export async function startPostgres(
  settings: Record<string, string | number> = {},
): Promise<ThrowawayPostgres> {
  const binDir = findBinDir();
  const user = unprivilegedUser();
  const home = mkdtempSync(join(tmpdir(), 'school-check-postgres-'));
  const data = join(home, 'data');
  const password = randomUUID();
  const port = await freePort();
  const options = { ...user, cwd: home, env: { ...process.env, PGDATA: data } };
  const run = async (program: string, ...args: string[]): Promise<void> =>
    void (await promisify(execFile)(join(binDir, program), args, options));

  const start = (): Promise<void> => run('pg_ctl', 'start', '--wait', '--log=postgres.log');
  const stop = (mode: StopMode = 'fast'): Promise<void> => run('pg_ctl', 'stop', `--mode=${mode}`);
  function remove(): void {
    process.off('exit', remove);
    if (existsSync(join(data, 'postmaster.pid')))
      execFileSync(join(binDir, 'pg_ctl'), ['stop', '--mode=immediate'], options);
    rmSync(home, { recursive: true, force: true });
  }
  process.on('exit', remove);

  if (user) chownSync(home, user.uid, user.gid);
  writeFileSync(join(home, 'password'), password, { mode: 0o644 });
  await run(
    'initdb',
    '--username=postgres',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const configuration = {
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 200,
    ...settings,
  };
  for (const [name, value] of Object.entries(configuration))
    appendFileSync(join(data, 'postgresql.conf'), `${name} = '${value}'\n`);
  await start();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    stop,
    restart: (mode) => stop(mode).then(start),
    remove,
  };
}
