import { createRecordTable, type Migration } from './record-table';

export const stocktakes: Migration = async (db) => {
  await createRecordTable(db, 'stocktake', {
    columns: {
      number: 'integer',
      unitId: 'text',
      status: 'text',
      startedAt: 'text',
      startedBy: 'text',
      closedAt: 'text?',
      closedBy: 'text?',
    },
    references: { unitId: 'unit' },
    indexes: ['unitId'],
    unique: [['number']],
  });
  await createRecordTable(db, 'stocktakeLine', {
    columns: {
      stocktakeId: 'text',
      outcome: 'text',
      code: 'text?',
      seenAt: 'text?',
      seenBy: 'text?',
      location: 'text?',
      assetId: 'text?',
      tag: 'text?',
      name: 'text?',
      listedUnitId: 'text?',
      listedLocation: 'text?',
      valueCents: 'integer?',
      movementId: 'text?',
    },
    references: { stocktakeId: 'stocktake' },
    indexes: ['stocktakeId', 'assetId'],
  });
};
