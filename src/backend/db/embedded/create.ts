import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { flush } from '../../flush';
import { OWNER_ONLY } from './dataDir';
import { startDurable } from './durable';

/** A half-made cluster can never be opened, so it gets its name only once it is whole and on disk. */
export async function createCluster(cluster: string): Promise<void> {
  const unfinished = `${cluster}.unfinished`;
  rmSync(unfinished, { recursive: true, force: true });
  mkdirSync(unfinished, { mode: OWNER_ONLY });
  await (await startDurable(unfinished)).close();
  for (const name of ['.', ...readdirSync(unfinished, { recursive: true, encoding: 'utf8' })])
    flush(join(unfinished, name));
  renameSync(unfinished, cluster);
  flush(dirname(cluster));
}
