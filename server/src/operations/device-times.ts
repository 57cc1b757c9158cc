import { DEVICE_TIME_HEADER } from '@fmm/core';
import type { FastifyInstance } from 'fastify';
import type { GuardedClock } from './guarded-clock';

interface MayBeOps {
  sentAt?: unknown;
  ops?: { createdAt?: unknown }[];
}

const timeIn = (text: unknown): number => (typeof text === 'string' ? Date.parse(text) : NaN);

/** Passes on what requests say of the time, before any route acts on it. */
export function hearDeviceTimes(app: FastifyInstance, clock: GuardedClock): void {
  app.addHook('preValidation', async ({ headers, body, caller }) => {
    if (!clock.isDoubted) return;
    const own = timeIn(headers[DEVICE_TIME_HEADER]);
    const { sentAt, ops } = (body ?? {}) as MayBeOps;
    if (Number.isNaN(own)) clock.overhear(timeIn(sentAt ?? ops?.[0]?.createdAt));
    else if (caller?.user) clock.hear(caller.user.id, own);
    else clock.overhear(own);
  });
}
