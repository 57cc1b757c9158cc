import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { standInStorage } from '../stand-in/storage';
import { connect, migrate } from './database';

test("the first release's disposals get their day, in the organisation's own zone", async () => {
  const connection = connect(await standInStorage.open(randomBytes(32)));
  onTestFinished(() => connection.db.destroy());
  await migrate(connection, '015-audit-filters');
  const at = '2026-12-01T01:30:00.000Z';
  const stamped = { orgId: 'town', seq: 0, version: 1, createdAt: at, createdBy: 'someone', updatedAt: at };
  const add = (table, row) =>
    connection.db
      .insertInto(table)
      .values({ ...stamped, ...row })
      .execute();
  await add('organisation', { id: 'town', name: 'Old Town', timeZone: 'America/Sao_Paulo', currency: 'BRL' });
  await add('unit', { id: 'hall', name: 'Hall' });
  const desk = (id) => ({ id, tag: id, tagKey: id, qrValue: id, name: 'Desk', unitId: 'hall' });
  await add('asset', { ...desk('gone'), status: 'disposed', disposedAt: at });
  await add('asset', { ...desk('kept'), status: 'in_use' });

  await migrate(connection);
  expect(await connection.db.selectFrom('asset').select(['id', 'disposedOn']).orderBy('id').execute()).toEqual([
    { id: 'gone', disposedOn: '2026-11-30' },
    { id: 'kept', disposedOn: null },
  ]);
});
