import type { FastifyInstance } from 'fastify';
import { EventEmitter, once } from 'node:events';
import type { Services } from '../services';
import { stopping } from './errors';

/** On closing, turns new requests away, ends the event streams and waits for the requests in hand. */
export function finishRequestsOnClose(app: FastifyInstance, { feed, settings, workload }: Services): void {
  const requests = new EventEmitter();
  let inHand = 0;
  let closing = false;
  app.addHook('onRequest', async ({ routeOptions }, reply) => {
    if (closing) {
      reply.header('connection', 'close');
      throw stopping();
    }
    if (routeOptions.url === '/events' || reply.raw.destroyed) return;
    inHand++;
    reply.raw.once('close', () => --inHand === 0 && requests.emit('done'));
  });
  app.addHook('preClose', async () => {
    closing = true;
    feed.disconnect();
    const signal = AbortSignal.timeout(settings.shutdownSeconds * 1000);
    if (inHand > 0) await once(requests, 'done', { signal }).catch(() => undefined);
  });
  app.addHook('onClose', () => workload.stop());
}
