import type { EntityTable } from '../../records/types';

export type CustodyRecords = Record<never, never>;

export const custodyEntities: EntityTable<CustodyRecords> = {};
