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
      transferId: 'text?',
      transitToUnitId: 'text?',
      loan: 'json?',
    },
    references: { unitId: 'unit' },
    indexes: ['unitId', 'transitToUnitId'],
    unique: [['tagKey']],
  });
  await createRecordTable(db, 'transfer', {
    columns: {
      number: 'integer',
      fromUnitId: 'text',
      toUnitId: 'text',
      reason: 'text',
      location: 'text?',
      returnBy: 'text?',
      withReceipt: 'boolean',
      status: 'text',
      lines: 'json',
      leftOut: 'json',
      answers: 'json',
    },
    references: { fromUnitId: 'unit', toUnitId: 'unit' },
    indexes: ['fromUnitId', 'toUnitId'],
    unique: [['number']],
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
      transferId: 'text?',
      transferNumber: 'integer?',
      stocktakeId: 'text?',
      reversesId: 'text?',
      returnBy: 'text?',
      priorLoan: 'json?',
    },
    references: { assetId: 'asset', fromUnitId: 'unit', toUnitId: 'unit' },
    unique: [['assetId', 'step']],
  });
  await engine.makeAppendOnly(db, 'assetMovement');
  await createRecordTable(db, 'formerTag', {
    columns: { assetId: 'text', tagKey: 'text' },
    references: { assetId: 'asset' },
    indexes: ['assetId'],
    unique: [['tagKey']],
  });
  await createRecordTable(db, 'moveNotice', {
    columns: { userId: 'text', assetId: 'text', label: 'text', fromUnitId: 'text', toUnitId: 'text' },
  });
};
