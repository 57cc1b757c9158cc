import type { Migration } from './record-table';

export const custody: Migration = async () => {};
