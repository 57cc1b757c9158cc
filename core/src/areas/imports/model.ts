import type { EntityTable } from '../../records/types';

export type ImportRecords = Record<never, never>;

export const importEntities: EntityTable<ImportRecords> = {};
