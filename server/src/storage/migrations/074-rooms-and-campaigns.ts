import type { Migration } from './record-table';

export const roomsAndCampaigns: Migration = async () => {};
