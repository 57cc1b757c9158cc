import type { Migration } from './record-table';

export const operations: Migration = async () => {};
