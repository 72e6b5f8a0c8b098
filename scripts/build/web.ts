import { execFileSync } from 'node:child_process';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesUnder, type Output } from './output';

const COMPRESSIBLE = /\.(html|js|css|json|svg|wasm|ico|txt)$/;

/** Browsers ask for Brotli only over HTTPS, so a school network needs gzip too. */
async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export const webOutput: Output = {
  name: 'web',
  announcement: 'Building the web app. This takes a minute or two…',
  sources: [
    'App.tsx',
    'index.ts',
    'app.config.ts',
    'metro.config.js',
    'assets',
    'public',
    'src/frontend',
  ],
  async make(folder) {
    execFileSync(
      process.execPath,
      ['node_modules/expo/bin/cli', 'export', '--platform', 'web', '--output-dir', folder],
      {
        stdio: ['ignore', process.stderr, process.stderr],
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
      },
    );
    await rm(join(folder, 'metadata.json'), { force: true });
    await Promise.all(
      filesUnder(folder)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(precompress),
    );
  },
};
