import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sep } from 'node:path';
import { distPath } from '../dist';
import { Refusal } from '../refusal';

/** Serves the built browser app under /app/. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
  for (const path of ['/', '/app']) {
    http.get(path, (_, reply) => reply.redirect('/app/'));
  }
  await http.register(
    async scope => {
      await scope.register(fastifyStatic, {
        root: distPath('web'),
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, file) {
          // Names in assets/ hold a hash of their contents.
          const fixed = file.includes(`${sep}assets${sep}`);
          response.setHeader(
            'cache-control',
            fixed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      // Any other page is a screen, which the app finds by its address.
      const asked = new WeakSet<object>();
      scope.setNotFoundHandler((request, reply) => {
        if (asked.has(request) || request.url.startsWith('/app/assets/')) {
          throw new Refusal('not_found');
        }
        asked.add(request);
        void reply.status(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
