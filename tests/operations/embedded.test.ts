import fs from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from '@/backend/db/embedded/open';
import { tidyUp } from '@/backend/db/embedded/upkeep';
import { filesUnder } from '../../scripts/build/output';
import { scratchFolder } from '../support/scratchFolder';

afterEach(() => void vi.restoreAllMocks());

async function open() {
  const folder = scratchFolder();
  const { engine } = await openEmbedded(folder);
  onTestFinished(() => engine.close());
  const script = (text: string) => engine.withConnection((connection) => connection.script(text));
  await script('create table notes (text text)');
  return { folder, engine, script };
}

test('each commit is forced to disk before it returns', async () => {
  const { script } = await open();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let commits = 1; commits <= 10; commits += 1) {
    await script(`insert into notes values ('kept')`);
    expect(fsync).toHaveBeenCalledTimes(commits);
  }
});

test('the folder cannot be opened twice', async () => {
  const { folder } = await open();
  await expect(openEmbedded(folder)).rejects.toThrow('Another School Check process');
});

test('upkeep stops the files from growing', async () => {
  const { folder, engine, script } = await open();
  await script(`insert into notes select repeat('x', 500) from generate_series(1, 10000)`);
  async function sizeAfterChurn(rounds: number) {
    for (let round = 0; round < rounds; round += 1) {
      await script('update notes set text = reverse(text)');
      await tidyUp(engine);
    }
    const files = filesUnder(join(folder, 'database'));
    return files.reduce((sum, file) => sum + fs.statSync(file).size, 0);
  }
  const settled = await sizeAfterChurn(6);
  // Unchecked, each round adds about 11 MB.
  expect((await sizeAfterChurn(10)) - settled).toBeLessThan(35_000_000);
});

test('the event loop gets a turn between transactions', async () => {
  const { script } = await open();
  let turns = 0;
  let timer = setImmediate(function count() {
    turns += 1;
    timer = setImmediate(count);
  });
  await Promise.all(Array.from({ length: 20 }, () => script('select 1')));
  clearImmediate(timer);
  expect(turns).toBeGreaterThanOrEqual(19);
});

test('work takes turns, and is never handed the outer handle', async () => {
  const { engine } = await open();
  const steps: string[] = [];
  const work = (name: string) =>
    engine.withConnection(async (connection) => {
      expect(Object.keys(connection).sort()).toEqual(['orm', 'query', 'script']);
      steps.push(name);
      await new Promise((resolve) => setTimeout(resolve, 5));
      await connection.script('select 1');
      steps.push(name);
    });
  await Promise.all([work('a'), work('b')]);
  expect(steps).toEqual(['a', 'a', 'b', 'b']);
});
