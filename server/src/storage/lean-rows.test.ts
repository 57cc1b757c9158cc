import { FORMAT, FORMAT_HEADER, recordsIn, unpackPage } from '@fmm/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { packDiff, unpackDiff } from '../audit/packed-diff';
import { standInStorage } from '../stand-in/storage';
import { foundTestTown, newId, startStandIn } from '../testing';
import { readAudit } from '../organisation/audit-log';
import { earlierAnswers } from '../sync/answers';
import { addAuditEntry } from '../audit/entries';
import { connect, migrate, openDatabase } from './database';
import { anyTables } from './schema';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

const AT = '2027-03-01T09:00:00.123Z';

test('any diff reads as it was written', () => {
  const entry = { userId: newId(), at: AT };
  const value = fc.oneof(fc.jsonValue(), fc.constantFrom(entry.userId, AT));
  const change = fc.oneof(
    fc.record({ from: value, to: value }, { requiredKeys: ['to'] }),
    fc.constant({ hidden: true }),
  );
  const diffs = fc.dictionary(fc.constantFrom('at', 'userId', 'from', 'to', 'name'), change);
  const check = (diff) => {
    expect(JSON.stringify(unpackDiff(packDiff({ diff, ...entry }), entry))).toBe(JSON.stringify(diff));
  };
  fc.assert(fc.property(diffs, check), { seed: 1 });
});

test('an upgrade keeps every audit entry and every answer, each in its own organisation', async () => {
  const connection = connect(await standInStorage.open(Buffer.alloc(32)));
  await migrate(connection, '015-audit-filters');
  const [userId, entityId] = [newId(), newId()];
  const diffs = [
    {},
    { name: { from: null, to: 'a. b' }, email: { hidden: true }, doneAt: { to: AT }, by: { to: userId } },
  ];
  const entries = ['ours', 'theirs'].flatMap((orgId) =>
    diffs.map((diff) => ({ orgId, userId, entity: 'asset', entityId, action: 'update', diff, at: AT })),
  );
  const tables = anyTables(connection.db);
  await tables
    .insertInto('auditEntry')
    .values(entries.map((entry) => ({ ...entry, diff: JSON.stringify(entry.diff) })))
    .execute();
  const refusal = { result: 'rejected', reason: 'No' };
  await tables
    .insertInto('answeredOp')
    .values([
      { orgId: 'ours', userId, opId: 'a', answer: null },
      { orgId: 'ours', userId, opId: 'b', answer: JSON.stringify(refusal) },
      { orgId: 'theirs', userId, opId: 'c', answer: null },
    ])
    .execute();

  const database = await openDatabase(connection);
  await addAuditEntry(database, 'ours', entries[0]);
  const told = [
    { ...entries[0], id: 5 },
    { ...entries[1], id: 2 },
    { ...entries[0], id: 1 },
  ];
  for (const filters of [{}, { userId }, { entityId }, { historyOf: entityId }])
    expect((await readAudit(database, { id: 'ours', timeZone: 'UTC' }, filters)).entries).toEqual(told);
  const ops = ['a', 'b', 'c'].map((opId) => ({ op: { opId } }));
  const answers = await earlierAnswers(database, { orgId: 'ours', id: userId }, ops);
  expect(Object.fromEntries(answers)).toEqual({ a: { result: 'applied' }, b: refusal });
  await connection.db.destroy();
});

test('a checklist is stored and sent once, and each plan and occurrence still reads with it', async () => {
  const { admin, orgId, unitA: unitId } = await foundTestTown(server);
  const targetIds = [
    await admin.add('equipment', { name: 'A', unitId }),
    await admin.add('equipment', { name: 'B', unitId }),
  ];
  const first = [{ text: 'Grease the "main" bearing' }];
  const template = await admin.add('planTemplate', { title: 'Service', intervalMonths: 1, checklist: first });
  await admin.must(['planTemplate apply', template, { targetIds, firstDueAt: new Date().toISOString().slice(0, 10) }]);
  const [edited] = (await admin.records()).all('preventivePlan');
  await admin.must(['preventivePlan update', edited.id, { checklist: [{ text: 'Listen' }] }]);

  const stored = await sql`select id from checklist where "orgId" = ${orgId}`.execute(server.services.db);
  expect(stored.rows).toHaveLength(2);
  const plain = await admin.records();
  expect(plain.all('planOccurrence').map(({ checklist }) => checklist)).toMatchObject([first, first]);
  expect(plain.get('preventivePlan', edited.id).checklist).toMatchObject([{ text: 'Listen' }]);

  const { blocks } = unpackPage(
    await (await admin.request('/sync?form=packed', undefined, { [FORMAT_HEADER]: String(FORMAT) })).text(),
  );
  const known = new Map();
  const lists = blocks.flatMap((block) => {
    expect(block.columns.split('bearing').length).toBeLessThanOrEqual(2);
    const records = block.entity === 'planTemplate' ? [] : recordsIn(block, known).filter(({ checklist }) => checklist);
    for (const record of records) expect(record).toEqual(plain.get(block.entity, record.id));
    return records.map(({ checklist }) => checklist);
  });
  expect([lists.length, new Set(lists).size]).toEqual([4, 2]);
});

test('adding a reading loads no earlier one', async () => {
  const { admin, unitA: unitId } = await foundTestTown(server);
  const equipmentId = await admin.add('equipment', { name: 'Pump', unitId });
  const vehicleId = await admin.add('vehicle', { plate: 'AB-12', unitId });
  await admin.add('preventivePlan', {
    title: 'Oil',
    targetType: 'equipment',
    targetId: equipmentId,
    intervalHours: 20,
  });
  const readBoth = async (value, readAt) => {
    await admin.add('meterReading', { equipmentId, hours: value, readAt });
    await admin.add('odometerReading', { vehicleId, km: value, readAt });
  };
  await readBoth(10, '2020-01-01');
  const load = vi.spyOn(server.services.tables, 'load');
  await readBoth(20, '2020-01-02');
  await readBoth(30);
  const loaded = await Promise.all(load.mock.results.map(({ value }) => value));
  load.mockRestore();
  expect(loaded.flat().filter(({ id }) => id === equipmentId)).not.toEqual([]);
  expect(loaded.flat().filter(({ readAt }) => readAt)).toEqual([]);
});
