import type { FastifyInstance } from 'fastify';
import { permits, type Access } from '@/contract/access';
import { callerKind, findCaller, type Caller } from '../accounts/sessions';
import { Refusal } from '../refusal';
import type { Services } from '../services';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

/** Holds every route to its declared access, before its body is read. */
export function guardRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} does not say who may call it`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (!access || access === 'anyone') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const caller = token && (await findCaller(services, token));
    if (!caller) throw new Refusal('unauthenticated');
    if (!permits(access, callerKind(caller.accountKind, caller))) throw new Refusal('forbidden');
    request.caller = caller;
  });
}
