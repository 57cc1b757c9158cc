import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';

/** How a unit spells one of its rooms, so that a command need not read the unit's assets to learn it. */
export interface Room extends Stamped {
  unitId: string;
  name: string;
  /** The room that it was renamed to or merged into, and when. */
  becameId: string | null;
  renamedAt: Instant | null;
}

/** An asset's change of room within its unit. */
export interface RoomChange extends Stamped {
  assetId: string;
  fromLocation: string | null;
  toLocation: string | null;
  /** The asset stayed where it was, and the room took another name. */
  renamed: boolean;
}

export interface RoomRecords {
  room: Room;
  roomChange: RoomChange;
}

export const roomEntities: EntityTable<RoomRecords> = {
  room: { name: coded('entity.room', 'Room'), onHome: NOT_ON_HOME, units: ['unitId'], historyOnly: true },
  roomChange: {
    name: coded('entity.roomChange', 'Change of room'),
    onHome: NOT_ON_HOME,
    parents: [{ field: 'assetId', entities: ['asset'] }],
    historyOnly: true,
  },
};
