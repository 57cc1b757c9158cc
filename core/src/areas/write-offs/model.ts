import type { EntityTable } from '../../records/types';

export type WriteOffRecords = Record<never, never>;

export const writeOffEntities: EntityTable<WriteOffRecords> = {};
