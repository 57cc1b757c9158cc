import type { EntityTable } from '../../records/types';

export type RequestRecords = Record<never, never>;

export const requestEntities: EntityTable<RequestRecords> = {};
