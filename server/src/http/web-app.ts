import { coded } from '@fmm/core';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\.\w+(\.br|\.gz)?$/;

/** Serves the web build. Any other address that a browser opens is one of the app's screens. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (root && request.method === 'GET' && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw notFound(coded('request.unknownAddress', 'There is nothing at this address'));
  });
}
