import type { Migration } from './record-table';

export const calendars: Migration = async () => {};
