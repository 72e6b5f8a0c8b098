import { extname, relative } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const open = { config: { access: 'anyone' }, schema: { hide: true } } as const;

const SELF = "'self'";
const NONE = "'none'";

/** The app may load from, and talk to, nothing but the server that served it. */
const CONTENT_POLICY = {
  defaultSrc: [NONE],
  // The QR decoder is WebAssembly.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF],
  connectSrc: [SELF],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

function cachingOf(file: string): string {
  // Expo names these after their content.
  if (/^(_expo|assets)[\\/]/.test(file)) return 'public, max-age=31536000, immutable';
  return file.includes('.woff2') ? 'public, max-age=604800' : 'no-cache';
}

/** Serves the app's web build under /app/. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    frameguard: { action: 'deny' },
    // These need HTTPS, which a school network may not have. The proxy that adds TLS can add them.
    hsts: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, path) {
      response.setHeader('cache-control', cachingOf(relative(root, path)));
      response.setHeader('vary', 'accept-encoding');
      response.setHeader('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    },
  });
  for (const path of ['/', '/app'])
    app.get(path, open, (_request, reply) => reply.redirect('/app/'));
  // An address with no extension is one of the app's screens.
  app.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const file = request.params['*'];
    return reply.sendFile(extname(file) ? file : 'index.html');
  });
}
