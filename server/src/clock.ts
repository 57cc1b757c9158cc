import { toInstant, type Instant } from '@fmm/core';
import type { Services } from './services';

type Clock = Pick<Services, 'now'>;

export const fromNow = ({ now }: Clock, ms: number): Instant => toInstant(Date.parse(now()) + ms);

export const ago = (clock: Clock, ms: number): Instant => fromNow(clock, -ms);
