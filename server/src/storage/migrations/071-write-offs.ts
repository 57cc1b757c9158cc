import type { Migration } from './record-table';

export const writeOffs: Migration = async () => {};
