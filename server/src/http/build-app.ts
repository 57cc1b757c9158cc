import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import type { ServerInfo } from '@fmm/core';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { PUBLIC, requireSessions } from './authentication';
import { replyWithError } from './errors';
import { routes } from './routes';
import { serveWebApp } from './web-app';

export interface AppOptions {
  /** The folder of the web build. Without one, only the API is served. */
  webRoot?: string;
  demoUsers?: ServerInfo['demoUsers'];
  /** Adds hooks ahead of every route. The stand-in's faults come in this way. */
  prepare?: (app: FastifyInstance) => void;
}

export async function buildApp(
  services: Services,
  { webRoot, demoUsers, prepare }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({ loggerInstance: services.log, forceCloseConnections: true });
  app.setErrorHandler(replyWithError);
  app.addHook('preClose', async () => services.feed.disconnect());
  prepare?.(app);
  await app.register(async (api) => {
    await api.register(compress, {
      encodings: ['gzip'],
      zlibOptions: { level: 1 },
      threshold: 4096,
      globalDecompression: false,
    });
    await api.register(multipart);
    requireSessions(api, services);
    api.get('/health', PUBLIC, async () => ({ status: 'ok' }));
    api.get('/auth/options', PUBLIC, async (): Promise<ServerInfo> => ({
      googleClientId: services.settings.googleClientIds[0] ?? null,
      mapTileUrl: services.settings.mapTileUrl,
      mapAttribution: services.settings.mapAttribution,
      sendsMail: services.settings.mail !== undefined,
      supportEmail: services.settings.supportEmail,
      sentryDsn: services.settings.sentryDsn,
      demoUsers,
    }));
    for (const addRoutes of routes) addRoutes(api, services);
  });
  await serveWebApp(app, webRoot);
  return app;
}
