import { toInstant, type Instant } from '@fmm/core';
import type { Services } from './services';

type Clock = Pick<Services, 'now'>;

/** For a link that the operator asks for, which must still work once a device has borne a doubted clock out. */
export const onSystemClock = (services: Services): Services => ({
  ...services,
  now: () => toInstant(Math.max(Date.now(), Date.parse(services.now()))),
});

export const fromNow = ({ now }: Clock, ms: number): Instant => toInstant(Date.parse(now()) + ms);

export const ago = (clock: Clock, ms: number): Instant => fromNow(clock, -ms);
