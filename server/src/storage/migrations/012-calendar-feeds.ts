import type { Migration } from './record-table';

export const calendarFeeds: Migration = async () => {};
