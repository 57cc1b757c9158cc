import type { EntityTable } from '../../records/types';

export type RoomRecords = Record<never, never>;

export const roomEntities: EntityTable<RoomRecords> = {};
