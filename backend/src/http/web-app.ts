import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { notFound } from '@billiard-club/core';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;
const IS_FILE = /\.\w+$/;

/** Serves the app's web build at /app/. Its compressed files are made at build time. */
export const registerWebApp = async (app: FastifyInstance, root: string): Promise<void> => {
  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders: (reply, path) => {
          const forever = 'public, max-age=31536000, immutable';
          reply.header('cache-control', HAS_CONTENT_HASH.test(path) ? forever : 'no-cache');
        },
      });
      // Any other page is one of the app's own screens.
      web.setNotFoundHandler((request, reply) => {
        const isPage = request.method === 'GET' && !IS_FILE.test(request.url.split('?')[0] ?? '');
        if (!isPage || !existsSync(join(root, 'index.html'))) throw notFound('File');
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
};
