import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '@/backend/cli/openDatabase';
import { readSettings } from '@/backend/cli/settings';
import { JOBS } from '@/backend/jobs';
import { startScheduler, type Jobs } from '@/backend/jobs/scheduler';
import { localPush } from '@/backend/messages/push';
import { scratchFolder } from '../support/scratchFolder';
import { run, serve, type Variables } from './support/program';
import { ENGINES, inside, seedSchool, stores } from './support/stores';

const { empty, postgres } = stores();
const NEVER = '0 0 29 2 *';

/** What one server process runs, with jobs of the test's own. */
async function scheduler(store: Variables, jobs: Jobs) {
  const database = await openDatabase(readSettings(store));
  const { engine } = database;
  const logged: object[] = [];
  const log = { error: (details: object) => void logged.push(details) };
  const services = { engine, clock: () => new Date(), push: localPush, log, demo: false };
  const stop = await startScheduler(database, services, jobs);
  onTestFinished(() => stop().then(engine.close));
  const query = async (text: string) => (await engine.withConnection((c) => c.query(text))).rows;
  const states = async (name: string) =>
    (await query(`select state from pgboss.job where name = '${name}'`)).map(({ state }) => state);
  return { logged, query, states };
}

test.each(ENGINES)(
  'a server that was down for a week catches up as it starts: %s',
  async (engine) => {
    const store = await empty(engine);
    await seedSchool(store, 3);
    const server = await serve(store, { date: '2027-03-16' });
    const file = join(scratchFolder(), 'look');
    const stored = () =>
      run(['backup', file, '--replace'], store).then(() => String(gunzipSync(readFileSync(file))));
    await expect.poll(stored).toMatch(/"settled_on":"2027-03-16".*"scored_on":"2027-03-16"/);
    expect((await server.stop()).output).not.toContain('failed');

    await inside(store, async ({ query }) => {
      const scheduled = await query<{ name: string }>('select name from pgboss.schedule');
      expect(scheduled.map(({ name }) => name).sort()).toEqual(
        [...Object.keys(JOBS), ...(engine === 'embedded' ? ['upkeep'] : [])].sort(),
      );
    });
  },
);

test.each(ENGINES)(
  'a due job runs from its schedule, and a failure stores no data: %s',
  async (engine) => {
    const fail = () => Promise.reject(new Error('Key (email)=(minji@example.com) exists'));
    const { logged, query, states } = await scheduler(await empty(engine), {
      broken: { cron: '* * * * *', run: fail },
    });
    // One run to catch up, and one for the current minute.
    await expect.poll(() => states('broken')).toEqual(['failed', 'failed']);
    expect(logged).toContainEqual(expect.objectContaining({ job: 'broken' }));
    expect(JSON.stringify([logged, await query('select * from pgboss.job')])).not.toContain(
      'minji',
    );
  },
);

test('three processes queue each due run once between them', async () => {
  const store = await empty('postgres');
  const jobs = { tick: { cron: '* * * * *', run: async () => {} } };
  const [{ query }] = await Promise.all([1, 2, 3].map(() => scheduler(store, jobs)));
  const runsPerMinute = () =>
    query(`select distinct count(*)::int as runs from pgboss.job
           where name = '__pgboss__send-it' and state = 'completed' group by singleton_on`);
  await expect.poll(runsPerMinute).toEqual([{ runs: 1 }]);
});

test('a job never overlaps itself across processes', async () => {
  const store = await empty('postgres');
  const finishers: (() => void)[] = [];
  const jobs = {
    slow: { cron: NEVER, run: () => new Promise<void>((end) => finishers.push(end)) },
  };
  const { query, states } = await scheduler(store, jobs);
  await expect.poll(() => finishers.length).toBe(1);
  await scheduler(store, jobs);
  await expect.poll(() => query('select from pg_locks where not granted')).toHaveLength(1);
  expect(finishers).toHaveLength(1);

  finishers[0]();
  await expect.poll(() => finishers.length).toBe(2);
  finishers[1]();
  await expect.poll(() => states('slow')).toEqual(['completed', 'completed']);
});

test('a job that ends while PostgreSQL is down is recorded when it is back', async () => {
  let finish: (() => void) | undefined;
  const jobs = { slow: { cron: NEVER, run: () => new Promise<void>((end) => (finish = end)) } };
  const { states } = await scheduler(await empty('postgres'), jobs);
  await expect.poll(() => finish).toBeDefined();
  await postgres().stop();
  finish!();
  await postgres().start();
  await expect.poll(() => states('slow')).toEqual(['completed']);
});
