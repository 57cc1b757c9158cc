import type { Migration } from './record-table';

export const importAnswers: Migration = async () => {};
