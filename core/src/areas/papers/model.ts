import type { EntityTable } from '../../records/types';

export type PaperRecords = Record<never, never>;

export const paperEntities: EntityTable<PaperRecords> = {};
