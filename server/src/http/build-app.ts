import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import type { ServerInfo } from '@fmm/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { typed } from '../openapi/shapes';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { requireSameFormat } from '../sync/format-check';
import { checkAccess } from './authentication';
import { BodiesInHand } from './bodies-in-hand';
import { readCertificate } from './certificate';
import { replyWithError } from './errors';
import { parseJsonBodies } from './json-body';
import { FORM_LIMITS, limitRequestRate, limitStreams, LONGEST_REQUEST_MS, MOST_BODY_BYTES } from './limits';
import { checkRequestsWithYup } from './route-schema';
import { routes } from './routes';
import { addSecurityHeaders } from './security-headers';
import { finishRequestsOnClose } from './shutdown';
import { serveWebApp } from './web-app';

export interface AppOptions {
  /** The folder of the web build. Without one, only the API is served. */
  webRoot?: string;
  demoUsers?: ServerInfo['demoUsers'];
  /** Adds hooks ahead of every route. The stand-in's faults come in this way. */
  prepare?: (app: FastifyInstance) => void;
}

const serverInfo = (settings: Settings, demoUsers: ServerInfo['demoUsers']): ServerInfo => ({
  googleClientId: settings.googleClientIds[0] ?? null,
  mapTileUrl: settings.mapTileUrl,
  mapAttribution: settings.mapAttribution,
  sendsMail: settings.mail !== undefined,
  supportEmail: settings.supportEmail,
  sentryDsn: settings.sentryDsn,
  demoUsers,
});

export async function buildApp(
  services: Services,
  { webRoot, demoUsers, prepare }: AppOptions = {},
): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    loggerInstance: services.log,
    https: settings.tls ? readCertificate(settings.tls) : null,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: LONGEST_REQUEST_MS,
    frameworkErrors: replyWithError,
    // Both are left to `finishRequestsOnClose`, which has waited by the time that connections are cut.
    return503OnClosing: false,
    forceCloseConnections: true,
    pluginTimeout: 0,
  }) as unknown as FastifyInstance;
  app.setErrorHandler(replyWithError);
  const bodies = new BodiesInHand(services);
  parseJsonBodies(app, bodies);
  await addSecurityHeaders(app, settings);
  finishRequestsOnClose(app, services);
  prepare?.(app);
  await app.register(async (api) => {
    await api.register(compress, {
      encodings: ['gzip'],
      // With room for a whole page, its packing goes on while this thread reads the next.
      zlibOptions: { level: 1, chunkSize: 512 * 1024 },
      threshold: 4096,
      globalDecompression: false,
    });
    await api.register(multipart, { limits: FORM_LIMITS });
    checkAccess(api, services, await limitRequestRate(api, settings));
    requireSameFormat(api);
    limitStreams(api, settings);
    bodies.watch(api);
    checkRequestsWithYup(api);
    for (const addRoutes of routes) addRoutes(api, services);
    api.get(
      '/auth/options',
      {
        schema: { summary: 'What the app needs to know before sign-in', access: 'anyone', reply: typed('ServerInfo') },
      },
      async () => serverInfo(settings, demoUsers),
    );
  });
  await serveWebApp(app, webRoot);
  return app;
}
