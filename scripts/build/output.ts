import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'scripts/build',
  'src/contract',
  'src/domain',
];

export interface Output {
  /** The folder under dist. */
  name: string;
  announcement: string;
  sources: string[];
  make(folder: string): Promise<void>;
}

export const filesUnder = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => filesUnder(join(path, name)))
    : [path];

function digestOf(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesUnder).sort())
    hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds an output unless it was built from these very sources. A failed build leaves the old one. */
export async function ensureBuilt({ name, announcement, sources, make }: Output): Promise<void> {
  const folder = join('dist', name);
  const stamp = `${folder}.sha256`;
  const digest = digestOf([...SHARED_SOURCES, ...sources]);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.error(announcement);
  const unfinished = `${folder}.${process.pid}`;
  mkdirSync(unfinished, { recursive: true });
  try {
    await make(unfinished);
    rmSync(folder, { recursive: true, force: true });
    renameSync(unfinished, folder);
    writeFileSync(stamp, digest);
  } finally {
    rmSync(unfinished, { recursive: true, force: true });
  }
}
