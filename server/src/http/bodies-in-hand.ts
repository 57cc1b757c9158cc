import { coded, LARGEST_FILE_BYTES } from '@fmm/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { readCounter } from '../sync/counter';
import { HttpError } from './errors';

/** An everyday save is never turned away for the sake of a large one. */
const UNCOUNTED_BYTES = 64_000;
const STRANGERS = 'strangers';

interface Held {
  bytes: number;
  /** Whose allowances it counts against. */
  holders?: string[];
  /** Its connection and its handler. The work goes on when a caller hangs up, and so does its claim. */
  users: number;
}

/**
 * Bounds the memory of large requests that are arriving, waiting or running. Each organisation has an allowance.
 * Guests and callers with no organisation, whom anyone can add to, also share one of twice the size.
 */
export class BodiesInHand {
  private readonly totals = new Map<string, number>();
  private readonly requests = new WeakMap<FastifyRequest, Held>();

  constructor(private readonly services: Services) {}

  /** Call it after the caller is known. A body that says its length is refused before it is read. */
  watch(app: FastifyInstance): void {
    app.addHook('onRoute', (route) => {
      const { handler } = route;
      if (route.method !== 'POST') return;
      route.handler = async (request, reply) => {
        const held = this.requests.get(request) ?? { bytes: 0, users: 0 };
        held.users++;
        try {
          return await handler.call(app, request, reply);
        } finally {
          this.letGo(held);
        }
      };
    });
    app.addHook('onRequest', async (request, reply) => {
      if (request.method !== 'POST' || reply.raw.destroyed) return;
      const held: Held = { bytes: 0, users: 1 };
      this.requests.set(request, held);
      reply.raw.once('close', () => this.letGo(held));
      const { bodyLimit } = request.routeOptions;
      const length = Number(request.headers['content-length'] ?? 0);
      // A body past its route's limit is refused as too large, which sending it again can't mend.
      await this.hold(request, Math.min(length, request.isMultipart() ? LARGEST_FILE_BYTES : bodyLimit));
    });
  }

  /** Says how much memory this request takes in all. */
  async hold(request: FastifyRequest, bytes: number): Promise<void> {
    const held = this.requests.get(request);
    if (!held || bytes <= UNCOUNTED_BYTES) return;
    const holders = (held.holders ??= await this.holdersOf(request));
    if (held.users === 0) return;
    const { bodyBytes } = this.services.workload.bounds;
    const fits = (holder: string) =>
      (this.totals.get(holder) ?? 0) - held.bytes + bytes <= (holder === STRANGERS ? 2 : 1) * bodyBytes;
    if (!holders.every(fits))
      throw new HttpError(
        429,
        'busy',
        coded('server.busyWithLarge', 'The server is taking other large requests. Please try again shortly.'),
      );
    this.resize(held, bytes);
  }

  private async holdersOf({ caller, ip }: FastifyRequest): Promise<string[]> {
    const orgId = caller?.user?.orgId;
    if (!orgId) return [ip, STRANGERS];
    return (await readCounter(this.services, orgId)).standing === 'guest' ? [orgId, STRANGERS] : [orgId];
  }

  private letGo(held: Held): void {
    if (--held.users === 0) this.resize(held, 0);
  }

  private resize(held: Held, bytes: number): void {
    for (const holder of held.holders ?? []) {
      const total = (this.totals.get(holder) ?? 0) - held.bytes + bytes;
      if (total > 0) this.totals.set(holder, total);
      else this.totals.delete(holder);
    }
    held.bytes = bytes;
  }
}
