import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { countBy, groupBy } from '../../values/collections';
import { sumOf } from '../../values/money';
import { compareKeys, compareText } from '../../values/text';
import type { Asset } from '../assets/model';
import type { RoomChange } from './model';
import { roomKey, tidyRoom } from './spelling';

export interface RoomInUse {
  room: string;
  count: number;
}

/** The rooms that these assets are in, each under its commonest spelling. */
export function roomsAmong(assets: readonly Pick<Asset, 'location'>[]): RoomInUse[] {
  const commonestFirst = [...countBy(assets, ({ location }) => location)]
    .map(([spelling, count]) => ({ room: tidyRoom(spelling), count }))
    .filter(({ room }) => room)
    .sort((a, b) => b.count - a.count || compareKeys(a.room, b.room));
  return [...groupBy(commonestFirst, ({ room }) => roomKey(room)).values()]
    .map((spellings) => ({ room: spellings[0]?.room ?? '', count: sumOf(spellings, ({ count }) => count) }))
    .sort((a, b) => compareText(a.room, b.room));
}

/** Tells whether an asset is in a room, however it spells it. */
export function isInRoom(room: string): (asset: Pick<Asset, 'location'>) => boolean {
  const key = roomKey(room);
  const verdicts = new Map<string | null, boolean>();
  return ({ location }) => {
    if (!verdicts.has(location)) verdicts.set(location, roomKey(location) === key);
    return verdicts.get(location) === true;
  };
}

const heldBy = (db: Reader, unitId: string): Asset[] =>
  db.find('asset', 'unitId', unitId).filter(({ status }) => status !== 'disposed');

/** A unit's rooms, or with no unit those of all. A room is listed for as long as something is in it. */
export const roomsIn = query((db, unitId: string | undefined) =>
  roomsAmong(unitId ? heldBy(db, unitId) : db.all('asset').filter(({ status }) => status !== 'disposed')),
);

export const assetsInRoom = (db: Reader, unitId: string, room: string): Asset[] =>
  heldBy(db, unitId).filter(isInRoom(room));

export const roomChangesOf = (db: Reader, assetId: string): readonly RoomChange[] =>
  db.find('roomChange', 'assetId', assetId);

export const hasRooms = query((db, unitId: string) => heldBy(db, unitId).some(({ location }) => location));
