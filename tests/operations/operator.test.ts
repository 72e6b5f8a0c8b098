import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { scratchFolder } from '../support/scratchFolder';
import { run, serve } from './support/program';
import { auditBooks, ENGINES, seedSchool, stores } from './support/stores';

const { empty } = stores();
const says = (text: string, code = 0) => ({ code, output: expect.stringContaining(text) });

describe.each(ENGINES)('%s', (engine) => {
  test('accounts can be reset and made admin, with the server running or stopped', async () => {
    const store = await empty(engine);
    const { students, pending } = await seedSchool(store, 1);
    const [{ email }] = students;
    const whileStopped = await run(['reset-account', email.toUpperCase()], store);
    const server = await serve(store);
    async function use({ output }: { output: string }) {
      const body = { email, code: /: (\d+)/.exec(output)![1], password: 'a new password' };
      expect((await server.anyone('resetPassword', { body })).user.email).toBe(email);
    }
    await use(whileStopped);
    await use(await run(['reset-account', email], store));

    expect(await run(['make-admin', pending.email], store)).toEqual(says('is now an admin'));
    expect(await server.as(pending)('me')).toMatchObject({ role: 'admin', status: 'active' });
    expect(await run(['make-admin', email], store)).toEqual(says('Only a teacher', 1));
    expect(await run(['reset-account', 'no@example.com'], store)).toEqual(says('No account', 1));
    expect(await run(['reset-account', 'nobody'], store)).toEqual(says('not an e-mail', 1));
  });

  test('a backup taken amid checks moves the school to the other engine', async () => {
    const source = await empty(engine);
    const target = await empty(engine === 'embedded' ? 'postgres' : 'embedded');
    const file = join(scratchFolder(), 'school.backup');
    const { students, check } = await seedSchool(source, 80);
    const server = await serve(source);
    const submit = (student: (typeof students)[0]) =>
      server.as(student)('submitCheck', { body: { ...check, id: randomUUID() } });

    await submit(students[0]);
    const backup = run(['backup', file], source);
    for (const student of students.slice(1, -1)) {
      await submit(student);
      await new Promise((resolve) => setTimeout(resolve, 30));
    }
    expect(await backup).toEqual(says('accounts: 82'));
    expect(statSync(file).mode & 0o077).toBe(0);

    expect(await run(['restore', file], target)).toEqual(says('Restored'));
    expect(await auditBooks(target)).toBeGreaterThan(0);
    const moved = await serve(target);
    expect(await moved.as(students[0])('me')).toMatchObject({ points: 100 });
    expect(await moved.as(students.at(-1)!)('submitCheck', { body: check })).toMatchObject({
      points: 100,
    });
  });

  test('nothing is overwritten unasked', async () => {
    const store = await empty(engine);
    const cwd = scratchFolder();
    const command = (...args: string[]) => run(args, store, { cwd });
    expect(await command('backup', 'a')).toEqual(says('School Check data', 1));
    expect(readdirSync(cwd)).toEqual([]);
    expect(existsSync(store.DATA_DIR ?? '')).toBe(false);

    await seedSchool(store, 1);
    writeFileSync(join(cwd, 'a'), 'precious');
    expect(await command('backup', 'a')).toEqual(says('already exists', 1));
    expect(readFileSync(join(cwd, 'a'), 'utf8')).toBe('precious');
    expect(await command('backup', 'absent/a')).toEqual(says('Cannot write absent/a', 1));
    expect(await command('restore', 'a', '--replace')).toEqual(
      says('not a School Check backup', 1),
    );
    expect(await command('restore', 'b')).toEqual(says('no file b', 1));
    expect(await command('backup', 'a', '--replace')).toEqual(says('accounts: 3'));
    expect(await command('restore', 'a')).toEqual(says('already holds data', 1));
    expect(await command('restore', 'a', '--replace')).toEqual(says('accounts: 3'));
  });
});
