import { seesEveryUnit, type Actor } from '@fmm/core';
import { createHash } from 'node:crypto';

export interface Cursor {
  epoch: string;
  scope: string;
  position: number;
  /** Where the organisation stood when a first sync began. What left or was deleted before that was never sent. */
  floor: number;
}

/** Changes whenever a person's copy must be built afresh. */
export function scopeOf({ role, unitIds }: Actor): string {
  const units = seesEveryUnit(role) ? [] : [...unitIds].sort();
  return createHash('sha256')
    .update([role, ...units].join())
    .digest('hex')
    .slice(0, 12);
}

export const formatCursor = ({ epoch, scope, position, floor }: Cursor): string =>
  [epoch, scope, position, floor > position ? floor : 0].join('.');

export function parseCursor(text: string): Cursor | undefined {
  const [, epoch, scope, position, floor] = /^(\w+)\.(\w+)\.(\d{1,15})\.(\d{1,15})$/.exec(text) ?? [];
  return epoch && scope ? { epoch, scope, position: Number(position), floor: Number(floor) } : undefined;
}
