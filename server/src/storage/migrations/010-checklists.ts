import type { Migration } from './record-table';

export const checklists: Migration = async () => {};
