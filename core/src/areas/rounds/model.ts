import type { EntityTable } from '../../records/types';

export type RoundRecords = Record<never, never>;

export const roundEntities: EntityTable<RoundRecords> = {};
