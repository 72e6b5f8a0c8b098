import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import type { Output } from './output';

export async function bundleForNode(
  entryPoints: Record<string, string>,
  outdir: string,
): Promise<void> {
  await build({
    entryPoints,
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    // Keeps PGlite and the demo out of a server that does not use them.
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
  });
}

export const serverOutput: Output = {
  name: 'server',
  announcement: 'Building the server…',
  sources: ['src/backend'],
  async make(folder) {
    await bundleForNode({ 'school-check': 'src/backend/cli/main.ts' }, folder);
    cpSync('src/backend/db/migrations', join(folder, 'migrations'), {
      recursive: true,
      filter: (path) => !path.endsWith('_snapshot.json'),
    });
  },
};
