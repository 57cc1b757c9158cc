import type { FastifyInstance } from 'fastify';
import { PUBLIC } from '../http/authentication';
import { openApiDocument } from './document';

export function openApiRoutes(app: FastifyInstance): void {
  let document: string | undefined;
  app.get('/openapi.json', PUBLIC, (_request, reply) =>
    reply.type('application/json').send((document ??= JSON.stringify(openApiDocument()))),
  );
}
