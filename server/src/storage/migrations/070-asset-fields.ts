import { addColumns } from './add-columns';
import type { Migration } from './record-table';

export const assetFields: Migration = (db) =>
  addColumns(db, 'asset', {
    condition: 'text',
    brand: 'text',
    model: 'text',
    supplier: 'text',
    notes: 'text',
    extra: 'json',
    custodianId: 'text',
    disposedOn: 'text',
    lastSeenAt: 'text',
    missingSince: 'text',
  });
