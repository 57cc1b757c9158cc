import { addColumns } from './add-columns';
import { createRecordTable, type Migration } from './record-table';

export const custody: Migration = async (db, engine) => {
  await createRecordTable(db, 'custodian', {
    columns: { name: 'text', reference: 'text?', userId: 'text?', retiredAt: 'text?', accountErasedAt: 'text?' },
    indexes: ['userId'],
  });
  await createRecordTable(db, 'handover', {
    columns: {
      number: 'integer',
      custodianId: 'text',
      receiver: 'json',
      fromCustodianId: 'text?',
      giver: 'json?',
      note: 'text?',
      unitIds: 'json',
      headOfUnitIds: 'json',
      lines: 'json',
      leftOut: 'json',
    },
    references: { custodianId: 'custodian' },
    indexes: ['custodianId', 'fromCustodianId'],
    unique: [['number']],
  });
  await createRecordTable(db, 'custodyChange', {
    columns: {
      assetId: 'text',
      step: 'integer',
      fromCustodianId: 'text?',
      toCustodianId: 'text?',
      at: 'text',
      handoverId: 'text?',
      handoverNumber: 'integer?',
      movementId: 'text?',
    },
    references: { assetId: 'asset' },
    unique: [['assetId', 'step']],
  });
  await createRecordTable(db, 'headChange', {
    columns: { unitId: 'text', step: 'integer', headId: 'text?', at: 'text', handoverId: 'text?' },
    references: { unitId: 'unit' },
    unique: [['unitId', 'step']],
  });
  for (const chain of ['custodyChange', 'headChange']) await engine.makeAppendOnly(db, chain);
  await addColumns(db, 'unit', { headId: 'text' });
  await addColumns(db, 'transfer', { custodianId: 'text' });
  await addColumns(db, 'assetMovement', { priorCustodianId: 'text' });
  await db.schema.createIndex('asset_by_custodianId').on('asset').columns(['orgId', 'custodianId']).execute();
};
