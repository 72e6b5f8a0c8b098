import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { LIMITS } from '@/contract/limits';
import { trackBackground } from '../background';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { serveApi } from './api';
import { sendFailure } from './failures';
import { guardRoutes } from './guard';
import { serveWebApp } from './web';

/** No browser may treat an answer as a page. The web app replaces these with its own. */
const DATA_HEADERS = [
  ['x-content-type-options', 'nosniff'],
  ['content-security-policy', "default-src 'none'; frame-ancestors 'none'"],
] as const;

export interface ServerOptions extends Omit<Services, 'log' | 'background'> {
  /** The folder of the web build. Without it only the API is served. */
  webDir?: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string | false;
  logger?: FastifyServerOptions['logger'];
}

export interface Server {
  app: FastifyInstance;
  services: Services;
}

export async function buildServer({
  webDir,
  trustProxy = 'loopback',
  logger = false,
  ...rest
}: ServerOptions): Promise<Server> {
  const app = Fastify({
    logger,
    // Request lines hold addresses, ids and searched nicknames.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    frameworkErrors: sendFailure,
    // A request that reaches a stopping server is still answered.
    return503OnClosing: false,
  });
  const services: Services = { ...rest, log: app.log, background: trackBackground() };
  // The database closes next, and a push that went out unrecorded would be sent again.
  app.addHook('onClose', () => services.background.finished());

  app.setErrorHandler(sendFailure);
  app.setNotFoundHandler((request, reply) => sendFailure(new Refusal('not_found'), request, reply));
  app.addHook('onRequest', (_request, reply, done) => {
    for (const [name, value] of DATA_HEADERS) reply.raw.setHeader(name, value);
    done();
  });
  guardRoutes(app, services);
  await app.register((api) => serveApi(api, services));
  if (webDir) await app.register((web) => serveWebApp(web, webDir));
  return { app, services };
}
