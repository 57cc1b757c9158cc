import { makeOp, type Page, type PushReply } from '@fmm/core';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn, type TestClient } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { readPage } from './read-page';

const server = await startStandIn();
afterAll(server.stop);

const addAsset = (by: TestClient, unitId: string, tag = newId().slice(-8)) =>
  by.add('asset', { tag, name: 'Desk', unitId });
const move = (id: string, fromUnitId: string, toUnitId: string) =>
  ['asset move', id, { fromUnitId, toUnitId, reason: 'Needed' }] as const;
const pull = (by: TestClient, since = '') => by.json<Page>(`/sync?since=${since}`);

describe('sending ops', () => {
  test('a repeated op gets its first answer and changes nothing', async () => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const id = await addAsset(admin, unitA);
    const op = makeOp(move(id, unitA, unitB), newId(), server.services.now());
    const first = await admin.json<PushReply>('/sync/ops', { ops: [op, op] });
    const again = await admin.json<PushReply>('/sync/ops', { ops: [op] });
    expect([...first.results, ...again.results]).toEqual(Array(3).fill({ opId: op.opId, result: 'applied' }));
    expect((await admin.records()).all('assetMovement')).toHaveLength(1);
    expect((await admin.json(`/audit?entityId=${id}`)).entries.map(({ action, userId }) => [action, userId])).toEqual([
      ['move', admin.user.id],
      ['create', admin.user.id],
    ]);
  });

  test('one bad op never stops the others', async () => {
    const { admin, unitA } = await foundTestTown(server);
    const create = (tag: string, more = {}) =>
      makeOp(['asset create', newId(), { tag, name: 'Desk', unitId: unitA, ...more }], newId(), server.services.now());
    const ops = [
      create('1'),
      null,
      { ...create('2'), op: 'constructor' },
      create('3', { valueCents: 1.5 }),
      create(' 1 '),
      create('4', { qrValue: 'x' }),
      create('5'),
    ];
    const { results } = await admin.json<PushReply>('/sync/ops', { ops });
    expect(results.map(({ result, reason }) => reason ?? result)).toEqual([
      'applied',
      'An op must be an object',
      'The server knows no such change',
      'Value must be in whole cents',
      expect.stringContaining('Tag 1'),
      "These can't be set here: qrValue",
      'applied',
    ]);
  });

  test('the last edit to arrive wins each field, and a stale one is shown the record', async () => {
    const { admin, unitA } = await foundTestTown(server);
    const id = await addAsset(admin, unitA);
    const edit = (payload: object) => ({
      ...makeOp(['asset update', id, payload], newId(), server.services.now()),
      baseVersion: 1,
    });
    const { results } = await admin.json<PushReply>('/sync/ops', {
      ops: [edit({ name: 'Table', serial: 'S1' }), edit({ name: 'Bench' })],
    });
    expect(results[0]?.server).toBeUndefined();
    expect(results[1]).toMatchObject({ result: 'applied', server: { name: 'Bench', serial: 'S1', version: 3 } });
  });

  test('a change is dated when it was made, even by a wrong clock, and never in the future', async () => {
    const { admin, unitA } = await foundTestTown(server);
    const create = (tag: string, at: string) =>
      makeOp(['asset create', newId(), { tag, name: 'Desk', unitId: unitA }], newId(), at);
    const ops = [create('early', '2020-05-01T10:00:00Z'), create('late', '2020-05-03T10:00:00Z')];
    const { serverTime } = await admin.json<PushReply>('/sync/ops', { ops, sentAt: '2020-05-01T12:00:00Z' });
    const db = await admin.records();
    expect(
      ops.map(({ entityId }) => Date.parse(serverTime) - Date.parse(db.get('asset', entityId)!.createdAt)),
    ).toEqual([2 * 3_600_000, 0]);
  });

  test('more than a thousand ops are refused as a whole', async () => {
    const { admin } = await foundTestTown(server);
    const response = await admin.request('/sync/ops', { ops: Array(1001).fill({}) });
    expect([response.status, await response.json()]).toEqual([
      400,
      { error: { code: 'bad_request', message: 'ops can have at most 1,000 entries' } },
    ]);
  });

  test('the database itself refuses to change history', async () => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    await admin.must(move(await addAsset(admin, unitA), unitA, unitB));
    for (const table of ['auditEntry', 'term', 'assetMovement']) {
      await expect(sql`update ${sql.id(table)} set id = id`.execute(server.services.db)).rejects.toThrow(/history/);
      await expect(sql`delete from ${sql.id(table)}`.execute(server.services.db)).rejects.toThrow(/history/);
    }
  });
});

describe('who gets what', () => {
  test("one organisation can neither read nor write another's records, even under the same id", async () => {
    const [ours, theirs] = [await foundTestTown(server), await foundTestTown(server)];
    const id = await addAsset(ours.admin, ours.unitA, 'SECRET-1');
    const answers = await theirs.admin.send(
      ['asset update', id, { name: 'Taken' }],
      move(id, ours.unitA, theirs.unitA),
      ['asset create', newId(), { tag: 'X', name: 'Planted', unitId: ours.unitA }],
      ['user update', ours.admin.user.id, { active: false }],
      ['asset create', id, { tag: 'THEIRS', name: 'Own', unitId: theirs.unitA }],
    );
    expect(answers.map(({ result, reason }) => reason ?? result)).toEqual([
      'Asset not found',
      'Asset not found',
      'Unit not found',
      'User not found',
      'applied',
    ]);
    expect(
      JSON.stringify(await pull(theirs.admin, (await pull(ours.admin)).cursor).then(({ changes }) => changes)),
    ).not.toMatch(new RegExp(`SECRET|${ours.orgId}`));
    expect((await ours.admin.records()).all('asset')).toMatchObject([{ tag: 'SECRET-1', name: 'Desk', version: 1 }]);
  });

  test('a technician receives nothing from other units, and no e-mail addresses', async () => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const unitC = await admin.add('unit', { name: 'Unit C' });
    const technician = await admin.invite('technician', [unitA]);
    const stream = await openEventStream(technician);
    const { cursor } = await pull(technician);
    const hidden = await addAsset(admin, unitB);
    await admin.must(move(hidden, unitB, unitC));
    const own = await addAsset(admin, unitA);
    const received = [await stream.next(), await pull(technician), await pull(technician, cursor)];
    for (const page of received) expect(page.changes?.asset).toMatchObject([{ id: own }]);
    expect(JSON.stringify(received)).not.toMatch(new RegExp(`${hidden}|${admin.user.email}`));
    expect(await technician.send(['asset update', hidden, { name: 'Mine' }])).toMatchObject([
      { reason: 'Asset not found' },
    ]);
    stream.close();
  });

  test('an asset arrives with its whole history, and leaves with it', async () => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const unitC = await admin.add('unit', { name: 'Unit C' });
    const technician = await admin.invite('technician', [unitA]);
    const id = await addAsset(admin, unitC);
    await admin.must(move(id, unitC, unitB));
    const before = await pull(technician);
    await admin.must(move(id, unitB, unitA));
    const arrival = await pull(technician, before.cursor);
    expect(arrival.changes.assetMovement).toHaveLength(2);
    await admin.must(move(id, unitA, unitB), move(id, unitB, unitC));
    const departure = await pull(technician, arrival.cursor);
    expect(departure.changes).toEqual({});
    expect(departure.removed).toMatchObject({
      asset: [id],
      assetMovement: expect.arrayContaining(arrival.changes.assetMovement!.map((each) => each.id)),
    });
  });

  test('a driver is sent no templates', async () => {
    const { admin, unitA } = await foundTestTown(server);
    await admin.add('planTemplate', { title: 'Service', intervalMonths: 6 });
    const templatesOf = async (role) => (await (await admin.invite(role, [unitA])).records()).all('planTemplate');
    expect([await templatesOf('driver'), await templatesOf('technician')]).toMatchObject([[], [{ title: 'Service' }]]);
  });

  test('a first sync comes in pages and misses nothing that changes meanwhile', async () => {
    const { admin, unitA } = await foundTestTown(server);
    const ids = Array.from({ length: 30 }, () => newId());
    await admin.must(...ids.map((id) => ['asset create', id, { tag: id, name: 'Old', unitId: unitA }] as const));
    const names = new Map();
    const pageAfter = async (since) => (await readPage(server.services, admin.user, since, { span: 8 })).page;
    let page = await pageAfter(null);
    expect(page).toMatchObject({ more: true, filling: true });
    await admin.must(['asset update', ids[0]!, { name: 'New' }], ['asset update', ids[29]!, { name: 'New' }]);
    for (; ; page = await pageAfter(page.cursor)) {
      for (const asset of page.changes.asset ?? []) names.set(asset.id, asset.name);
      if (!page.more) break;
    }
    expect(ids.map((id) => names.get(id))).toEqual(['New', ...Array(28).fill('Old'), 'New']);
  });

  test('a change of units resets the copy and holds for an open stream; deactivation ends both', async () => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const technician = await admin.invite('technician', [unitA]);
    const { cursor } = await pull(technician);
    const stream = await openEventStream(technician);
    await admin.must(['user update', technician.user.id, { unitIds: [unitB] }]);
    expect((await stream.next()).changes).toBeUndefined();
    expect((await pull(technician, cursor)).reset).toBe(true);
    await addAsset(admin, unitA);
    const inSight = await addAsset(admin, unitB);
    expect((await stream.next()).changes?.asset).toMatchObject([{ id: inSight }]);
    await admin.must(['user update', technician.user.id, { active: false }]);
    await stream.ended;
    expect((await technician.request('/sync')).status).toBe(401);
  });
});
