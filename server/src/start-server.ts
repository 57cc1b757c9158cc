import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { buildApp, type AppOptions } from './http/build-app';
import { startJobs } from './jobs/start-jobs';
import { hearDeviceTimes } from './operations/device-times';
import { keepCopying } from './operations/keep-copying';
import type { Services } from './services';
import type { Settings } from './settings';

export interface RunningServer {
  app: FastifyInstance;
  services: Services;
  url: string;
  stop(): Promise<void>;
}

/** The address at which someone on this machine reaches the server. */
export function localUrl({ host, port, tls }: Pick<Settings, 'host' | 'port' | 'tls'>): string {
  const isLocal = ['127.0.0.1', '0.0.0.0', '::'].includes(host);
  return `${tls ? 'https' : 'http'}://${isLocal ? 'localhost' : host.includes(':') ? `[${host}]` : host}:${port}`;
}

export async function startServer(services: Services, options?: AppOptions): Promise<RunningServer> {
  const { host, port } = services.settings;
  const app = await buildApp(services, {
    ...options,
    prepare(bare) {
      if (services.clock) hearDeviceTimes(bare, services.clock);
      options?.prepare?.(bare);
    },
  });
  const { engine, feed } = services;
  const stopListening = await engine.listen({
    hear: (news) => ('orgId' in news ? feed.publish(news.orgId) : feed.disconnect(news.endedSession)),
    // Devices then reconnect and ask for what they lack.
    missedSome: () => feed.disconnect(),
  });
  // After a restore or an upgrade the copy needs a full backup to build on, before any change is accepted.
  const stopCopying = await keepCopying(services);
  await app.listen({ host, port });
  const stopJobs = startJobs(services);
  return {
    app,
    services,
    url: localUrl({ ...services.settings, port: (app.server.address() as AddressInfo).port }),
    async stop() {
      await Promise.all([app.close(), stopJobs(), stopListening()]);
      await stopCopying();
      await services.db.destroy();
    },
  };
}
