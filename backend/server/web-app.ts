import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../http/refusal';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;
const FILE_PATH = /^\/app\/(_expo\/|assets\/|[^?]*\.\w+(\?|$))/;

/** Adds the security headers, and the exported web app in `folder` under /app/. */
export async function serveWebApp(server: FastifyInstance, folder: string): Promise<void> {
  const crashReports = process.env.EXPO_PUBLIC_SENTRY_DSN;
  await server.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults include upgrade-insecure-requests, which breaks plain HTTP in a shop.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", ...(crashReports ? [new URL(crashReports).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Browsers log an error for these two on plain HTTP.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });

  for (const path of ['/', '/app']) {
    server.get(path, (_, reply) => reply.redirect('/app/'));
  }

  await server.register(
    async (app) => {
      await app.register(staticFiles, {
        root: folder,
        preCompressed: true,
        dotfiles: 'ignore',
        cacheControl: false,
        setHeaders(reply, path) {
          const forGood = 'public, max-age=31536000, immutable';
          void reply.header('cache-control', NAMED_BY_CONTENT.test(path) ? forGood : 'no-cache');
        },
      });
      // Any address that is not a file is one of the app's screens.
      app.setNotFoundHandler((request, reply) => {
        const wantsPage = ['GET', 'HEAD'].includes(request.method) && !FILE_PATH.test(request.url);
        if (!wantsPage) throw notFound();
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
