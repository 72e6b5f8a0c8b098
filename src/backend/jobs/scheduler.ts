import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Database } from '../db/database';
import { EngineUnavailable, type Engine } from '../db/engine';
import { errorDetails } from '../errorDetails';
import type { Services } from '../services';

const RECONNECT_MS = 1000;
const STOP_WITHIN_MS = 5000;
const HOUR_SECONDS = 3600;

export type Jobs = Record<string, { cron: string; run(services: Services): Promise<void> }>;

function execute(engine: Engine, text: string, values?: unknown[]): Promise<{ rows: unknown[] }> {
  return engine.withConnection(async ({ query, script }) => {
    if (!/^\s*BEGIN;/.test(text)) return query(text, values);
    try {
      await script(text);
      return { rows: [] };
    } catch (error) {
      // pg-boss leaves a failed transaction open, and requests share this connection.
      await script('rollback');
      throw error;
    }
  });
}

/** pg-boss does not catch a failure to record a job's end, so its statements wait out an outage. */
const patientAdapter = (engine: Engine): PgBoss.Db => ({
  async executeSql(text, values) {
    for (;;) {
      try {
        return await execute(engine, text, values);
      } catch (error) {
        if (!(error instanceof EngineUnavailable)) throw error;
        await sleep(RECONNECT_MS, undefined, { ref: false });
      }
    }
  },
});

/** Runs each job now, to catch up, and then on its schedule. Gives the function that stops it. */
export async function startScheduler(
  { alone }: Database,
  services: Services,
  jobs: Jobs,
): Promise<() => Promise<void>> {
  const boss = new PgBoss({
    db: patientAdapter(services.engine),
    pollingIntervalSeconds: 5,
    // At the default of 30, one late look can skip the minute in which a job was due.
    cronMonitorIntervalSeconds: 10,
    archiveCompletedAfterSeconds: HOUR_SECONDS,
    deleteAfterDays: 1,
  });
  boss.on('error', (error) => services.log.error(errorDetails(error), 'The job queue failed'));

  // Processes that create queues at the same moment deadlock.
  await alone('job queue', async () => {
    await boss.start();
    for (const [name, { cron }] of Object.entries(jobs)) {
      // At most one run waits. pg-boss's own guard against overlap would outlive a crashed run.
      await boss.createQueue(name, {
        name,
        policy: 'short',
        retryLimit: 0,
        expireInSeconds: HOUR_SECONDS,
      });
      await boss.schedule(name, cron);
      await boss.send({ name });
    }
  });

  for (const [name, { run }] of Object.entries(jobs)) {
    await boss.work(name, () =>
      alone(name, () => run(services)).catch((error: unknown) => {
        services.log.error({ job: name, ...errorDetails(error) }, 'A job failed');
        // pg-boss stores what is thrown, and a database error quotes its values.
        throw new Error('See the server log');
      }),
    );
  }
  return () => boss.stop({ timeout: STOP_WITHIN_MS });
}
