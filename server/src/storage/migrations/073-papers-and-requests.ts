import type { Migration } from './record-table';

export const papersAndRequests: Migration = async () => {};
