import { createRecordTable, type Migration } from './record-table';

export const assets: Migration = async (db, engine) => {
  await createRecordTable(db, 'asset', {
    columns: {
      tag: 'text',
      tagKey: 'text',
      name: 'text',
      category: 'text?',
      unitId: 'text',
      location: 'text?',
      serial: 'text?',
      status: 'text',
      qrValue: 'text',
      acquiredAt: 'text?',
      valueCents: 'integer?',
      lastMovementId: 'text?',
      disposedAt: 'text?',
    },
    references: { unitId: 'unit' },
    indexes: ['unitId'],
    unique: [['tagKey']],
  });
  await createRecordTable(db, 'assetMovement', {
    columns: {
      assetId: 'text',
      step: 'integer',
      fromUnitId: 'text',
      toUnitId: 'text',
      fromLocation: 'text?',
      toLocation: 'text?',
      reason: 'text',
      userId: 'text',
      movedAt: 'text',
    },
    references: { assetId: 'asset', fromUnitId: 'unit', toUnitId: 'unit' },
    unique: [['assetId', 'step']],
  });
  await engine.makeAppendOnly(db, 'assetMovement');
};
