import type { Migration } from './record-table';

export const stocktakes: Migration = async () => {};
