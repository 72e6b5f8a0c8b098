import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const open = { config: { access: 'anyone' }, schema: { hide: true } } as const;

/** Serves the app's web build under /app/. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  for (const path of ['/', '/app'])
    app.get(path, open, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const file = request.params['*'];
    return reply.sendFile(file.includes('.') ? file : 'index.html');
  });
}
