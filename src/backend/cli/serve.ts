import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import { tidyUp, UPKEEP_CRON } from '../db/embedded/upkeep';
import { migrate } from '../db/migrate';
import { errorDetails } from '../errorDetails';
import { buildServer } from '../http/server';
import { JOBS } from '../jobs';
import { startScheduler, type Jobs } from '../jobs/scheduler';
import { localPush } from '../messages/push';
import { OperatorError } from '../operatorError';
import { acceptTasks } from './control';
import { withDatabase } from './openDatabase';
import type { Settings } from './settings';

// A whole school may connect in the same second.
const BACKLOG = 4096;
const DRAIN_MS = 15_000;
const GIVE_UP_MS = 25_000;

const EMBEDDED_JOBS: Jobs = {
  ...JOBS,
  upkeep: { cron: UPKEEP_CRON, run: ({ engine }) => tidyUp(engine) },
};

function addressesOf(app: FastifyInstance): string[] {
  const { address, family, port } = app.server.address() as AddressInfo;
  const hosts = ['0.0.0.0', '::'].includes(address)
    ? Object.values(networkInterfaces())
        .flatMap((entries) => entries ?? [])
        .flatMap((entry) => (entry.family === 'IPv4' ? entry.address : []))
    : [family === 'IPv6' ? `[${address}]` : address];
  return hosts.map((host) => `http://${host}:${port}/app/`);
}

/** Later signals are ignored: under npm, one Ctrl+C arrives twice. */
const stopRequested = (): Promise<void> =>
  new Promise((resolve) => {
    for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => resolve());
  });

/** Takes no new connections, and lets the requests in flight finish. */
async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection that was busy at the signal would otherwise stay open.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(cutOff);
}

/** Every commit is already on disk, so leaving without closing loses nothing. */
const giveUpLater = (): Promise<never> =>
  new Promise((_resolve, reject) => {
    setTimeout(reject, GIVE_UP_MS, new OperatorError('Stopped without waiting for the database.'));
  });

/** Migrates, serves and runs the jobs until a signal asks it to stop. */
export function serve(settings: Settings, webDir: string): Promise<void> {
  const { port, host, trustProxy, dataDir } = settings;
  let onStopping = (): void => {};
  const overdue = new Promise<void>((resolve) => (onStopping = resolve)).then(giveUpLater);

  const running = withDatabase(settings, async (database) => {
    const { engine } = database;
    const embedded = engine.kind === 'embedded';
    await migrate(engine);
    const { app, services } = await buildServer({
      engine,
      clock: () => new Date(),
      push: localPush,
      demo: false,
      webDir,
      trustProxy,
      logger: { level: 'warn' },
    });
    process.on('unhandledRejection', (error) =>
      services.log.error(errorDetails(error), 'Background work failed'),
    );

    const stops = [() => drain(app)];
    try {
      if (embedded) stops.push(await acceptTasks(dataDir, engine));
      stops.push(await startScheduler(database, services, embedded ? EMBEDDED_JOBS : JOBS));
      const stopping = stopRequested();
      await app.listen({ port, host, backlog: BACKLOG });
      console.log(`School Check is using ${database.description}.`);
      console.log(`Open ${addressesOf(app).join('\n  or ')}`);
      await stopping;
      console.log('Finishing the requests in flight, then stopping.');
    } finally {
      onStopping();
      await Promise.all(stops.map((stop) => stop()));
    }
  });
  return Promise.race([running, overdue]);
}
