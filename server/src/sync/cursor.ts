import { FORMAT, seesEveryUnit, type Actor, type CalendarDate } from '@fmm/core';
import { createHash } from 'node:crypto';

/** How far an app's first sync has come through the window of one month. */
export interface Filling {
  month: CalendarDate;
  part: string;
  after: number;
}

export interface Cursor {
  epoch: string;
  scope: string;
  position: number;
  /** Where the organisation stood when a first sync began. What left or was deleted before that was never sent. */
  floor: number;
  filling?: Filling;
}

/** Changes whenever a person's copy must be built afresh. */
export function scopeOf({ role, unitIds }: Actor): string {
  const units = seesEveryUnit(role) ? [] : [...unitIds].sort();
  return createHash('sha256')
    .update([role, ...units].join())
    .digest('hex')
    .slice(0, 12);
}

export const formatCursor = ({ epoch, scope, position, floor, filling }: Cursor): string =>
  [epoch, scope, position, floor > position ? floor : 0, FORMAT].join('.') +
  (filling ? `~${filling.month}~${filling.part}~${filling.after}` : '');

const CURSOR =
  /^(\w+)\.(\w+)\.(\d{1,15})\.(\d{1,15})(?:\.(\d{1,9}))?(?:~(20\d\d-(?:0[1-9]|1[0-2])-01)~(\w+)~(\d{1,15}))?$/;

/**
 * The app can't go on from a cursor of another format, since a migration changes records without sending them. An
 * integration can: the fields that it knows are as they were.
 */
export function parseCursor(text: string, { forApp }: { forApp: boolean }): Cursor | undefined {
  const [, epoch, scope, position, floor, format, month, part, after] = CURSOR.exec(text) ?? [];
  if (!epoch || !scope || (forApp && Number(format) !== FORMAT)) return undefined;
  const filling = month && part ? { month, part, after: Number(after) } : undefined;
  return filling && !forApp ? undefined : { epoch, scope, position: Number(position), floor: Number(floor), filling };
}
