import type { EntityTable } from '../records/types';

export type StocktakeRecords = Record<never, never>;

export const stocktakeEntities: EntityTable<StocktakeRecords> = {};
