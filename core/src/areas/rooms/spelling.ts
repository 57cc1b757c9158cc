import type { Context } from '../../commands/context';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import * as field from '../../values/fields';
import { derivedId } from '../../values/ids';
import { foldText } from '../../values/text';
import type { Room } from './model';

export const roomName = field.text('Room', 200);

export const tidyRoom = (typed: string | null | undefined): string =>
  (typed ?? '').trim().replace(/\s{2,}|[^\S ]/g, ' ');

/** Names that differ only in case, accents or spacing are one room. It is empty for none. */
export const roomKey = (name: string | null | undefined): string => foldText(tidyRoom(name));

// A big op asks for the same few rooms thousands of times, and hashing is slow.
const MOST_IDS_KEPT = 5000;
const recentIds = new Map<string, string>();

/** Two devices that each name a new room offline arrive at the same record. */
export function roomIdOf(unitId: string, name: string): string {
  const place = unitId + name;
  let id = recentIds.get(place);
  if (id === undefined) {
    if (recentIds.size === MOST_IDS_KEPT) recentIds.clear();
    recentIds.set(place, (id = derivedId('room', unitId, roomKey(name))));
  }
  return id;
}

/** The room that a name meant at some time, whatever it has been renamed to since. */
export function roomMeant(db: Reader, unitId: string, name: string, namedAt: Instant): Room | undefined {
  let room = db.get('room', roomIdOf(unitId, name));
  while (room?.renamedAt && room.renamedAt > namedAt) room = db.get('room', room.becameId);
  return room?.becameId ? undefined : room;
}

/** Makes this the unit's spelling. A name that was given up comes back as a room of its own. */
export function nameRoom(ctx: Context, unitId: string, typed: string): Room {
  const id = roomIdOf(unitId, typed);
  const fields = { unitId, name: tidyRoom(typed), becameId: null, renamedAt: null };
  return ctx.revive('room', id, fields) ?? ctx.create('room', id, fields);
}

/**
 * What goes into `location`: the room as the unit spells it, or a new room as it was typed.
 * `namedAt` is for a name that was noted before this op, as on a transfer that is only now received.
 */
export function spellRoom(
  ctx: Context,
  unitId: string,
  typed: string | null | undefined,
  namedAt: Instant = ctx.now,
): string | null {
  if (!typed?.trim()) return null;
  return (roomMeant(ctx, unitId, typed, namedAt) ?? nameRoom(ctx, unitId, typed)).name;
}
