import type { Migration } from './record-table';

export const rounds: Migration = async () => {};
