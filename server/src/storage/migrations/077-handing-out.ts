import type { Migration } from './record-table';

export const handingOut: Migration = async () => {};
