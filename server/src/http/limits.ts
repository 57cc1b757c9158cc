import { coded } from '@fmm/core';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { HttpError } from './errors';

export const MOST_BODY_BYTES = 1_048_576;
export const LONGEST_REQUEST_MS = 30 * 60_000;
/** Each route that takes a file sets the file's size itself. */
export const FORM_LIMITS = { fields: 20, parts: 30, fieldSize: 100_000 };

const MINUTE_MS = 60_000;

export type CountRequest = (request: FastifyRequest) => Promise<void>;

/** People share an address behind a router, so requests count against their session where they have one. */
export async function limitRequestRate(app: FastifyInstance, { limits }: Settings): Promise<CountRequest> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({
    timeWindow: MINUTE_MS,
    keyGenerator: ({ caller, ip }) => caller?.sessionHash ?? normalizeIP(ip ?? ''),
    max: ({ caller }) => (caller ? limits.requestsPerSession : limits.requestsPerAddress),
    // Devices ask this to tell a busy server from one that is down.
    allowList: ({ routeOptions }) => routeOptions.url === '/health',
  });
  return async (request) => {
    const tally = await count(request);
    if (tally.isAllowed || !tally.isExceeded) return;
    throw new HttpError(
      429,
      'too_many_requests',
      coded('request.tooMany', 'Too many requests. Please wait a minute and try again.'),
      tally.ttlInSeconds,
    );
  };
}

/** A device that is refused a stream asks for changes every 30 seconds instead. */
export function limitStreams(app: FastifyInstance, { limits }: Settings): void {
  const open = new Map<string, number>();
  const change = (orgId: string, by: number) => open.set(orgId, (open.get(orgId) ?? 0) + by);
  app.addHook('onRequest', async ({ routeOptions, caller }, { raw }) => {
    const orgId = routeOptions.url === '/events' && caller.user?.orgId;
    if (!orgId || raw.destroyed) return;
    if ((open.get(orgId) ?? 0) >= limits.streams)
      throw new HttpError(
        429,
        'too_many_streams',
        coded('request.tooManyStreams', 'Too many devices are listening for changes'),
      );
    change(orgId, 1);
    raw.once('close', () => change(orgId, -1));
  });
}
