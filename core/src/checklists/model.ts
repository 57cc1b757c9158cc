import type { EntityTable } from '../records/types';

export type ChecklistRecords = Record<never, never>;

export const checklistEntities: EntityTable<ChecklistRecords> = {};
