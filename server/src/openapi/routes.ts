import type { Api } from '../http/route-schema';
import { openApiDocument, type DescribedRoute } from './document';
import { anyObject, named } from './shapes';

export function openApiRoutes(app: Api): void {
  const routes: DescribedRoute[] = [];
  app.addHook('onRoute', ({ method, url, schema }) => {
    if (!schema) throw new Error(`${method} ${url} needs a schema`);
    if (method !== 'HEAD') routes.push({ method: String(method), url, schema });
  });

  let document: string | undefined;
  app.get(
    '/openapi.json',
    { schema: { summary: 'This description', access: 'anyone', reply: named('Description', anyObject) } },
    (_request, reply) => reply.type('application/json').send((document ??= JSON.stringify(openApiDocument(routes)))),
  );
}
