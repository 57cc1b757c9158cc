import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { foundTestTown, newId, startStandIn, TestClient } from '../testing';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

describe('the audit log', () => {
  test("pages through one person's changes to records of every kind, in the log's order", async () => {
    const { admin, unitA } = await foundTestTown(server);
    const manager = await admin.invite('manager');
    const pairs = Array.from({ length: 110 }, (_, at) => [
      ['asset create', newId(), { tag: `T${at}`, name: 'Desk', unitId: unitA }],
      ['equipment create', newId(), { name: `Pump ${at}`, unitId: unitA }],
    ]);
    await manager.must(...pairs.flat());
    async function everyPage(filter) {
      const pages = [await admin.json(`/audit?${filter}`)];
      while (pages.at(-1).cursor) pages.push(await admin.json(`/audit?${filter}&cursor=${pages.at(-1).cursor}`));
      return pages.flatMap(({ entries }) => entries);
    }
    const theirs = (await everyPage('')).filter(({ userId }) => userId === manager.user.id);
    expect(theirs.length).toBeGreaterThan(220);
    expect(await everyPage(`userId=${manager.user.id}`)).toEqual(theirs);
    expect(await everyPage(`userId=${manager.user.id}&entity=vehicle`)).toEqual([]);
  });

  test('pages give every entry once, newest first, even when many share an instant', async () => {
    const { admin, unitA } = await foundTestTown(server);
    await admin.must(
      ...Array.from({ length: 230 }, (_, at) => ['workOrder create', newId(), { title: `Job ${at}`, unitId: unitA }]),
    );
    const pages = [await admin.json('/audit?entity=workOrder')];
    await admin.add('workOrder', { title: 'Made while paging', unitId: unitA });
    while (pages.at(-1).cursor) pages.push(await admin.json(`/audit?entity=workOrder&cursor=${pages.at(-1).cursor}`));
    expect(pages.map(({ entries }) => entries.length)).toEqual([100, 100, 30]);
    expect(pages.flatMap(({ entries }) => entries.map(({ diff }) => diff.number.to))).toEqual(
      Array.from({ length: 230 }, (_, at) => 230 - at),
    );
  });

  test("it filters by person, record and the organisation's days, and shows no other organisation", async () => {
    let now = '2027-03-10T02:00:00.000Z';
    const own = await startStandIn({ now: () => now });
    onTestFinished(() => own.stop());
    const { admin, unitA } = await foundTestTown(own, { timeZone: 'America/Sao_Paulo' });
    const manager = await admin.invite('manager');
    const id = await admin.add('workOrder', { title: 'Tap', unitId: unitA });
    now = '2027-03-10T04:00:00.000Z';
    await manager.must(['workOrder update', id, { priority: 'urgent' }]);
    const actions = async (filter, reader = admin) =>
      (await reader.json(`/audit?entity=workOrder&${filter}`)).entries.map(({ action }) => action);
    expect(await actions(`entityId=${id}`)).toEqual(['update', 'create']);
    expect(await actions('to=2027-03-09')).toEqual(['create']);
    expect(await actions('from=2027-03-10&to=2027-03-10')).toEqual(['update']);
    expect((await admin.json(`/audit?userId=${manager.user.id}&entityId=${id}`)).entries).toMatchObject([
      { diff: { priority: { from: 'medium', to: 'urgent' } } },
    ]);
    expect(await actions(`entityId=${id}`, (await foundTestTown(own)).admin)).toEqual([]);
  });

  test("an order's history holds its comments and costs, removed ones too, and each names the order", async () => {
    const { admin, unitA } = await foundTestTown(server);
    const workOrderId = await admin.add('workOrder', { title: 'Tap', unitId: unitA });
    const other = await admin.add('workOrder', { title: 'Door', unitId: unitA });
    for (const id of [workOrderId, other]) await admin.add('comment', { workOrderId: id, text: 'Looked at' });
    const cost = await admin.add('costLine', { workOrderId, description: 'Washer', unitPriceCents: 50 });
    await admin.must(['costLine delete', cost, {}]);
    const { entries } = await admin.json(`/audit?historyOf=${workOrderId}&userId=${admin.user.id}`);
    expect(entries.map(({ entity, action, partOf }) => [entity, action, partOf])).toEqual([
      ['costLine', 'delete', workOrderId],
      ['costLine', 'create', workOrderId],
      ['comment', 'create', workOrderId],
      ['workOrder', 'create', undefined],
    ]);
  });

  test.each(['from=2027-02-31', 'cursor=next', 'userId=7', 'entity=a&entity=b'])(
    '%s is refused with a reason',
    async (query) => {
      const { admin } = await foundTestTown(server);
      const response = await admin.request(`/audit?${query}`);
      expect([response.status, (await response.json()).error.code]).toEqual([400, 'bad_request']);
    },
  );
});

describe('deleting an account', () => {
  async function tablesHolding(text) {
    const { db } = server.services;
    const holding = [];
    for (const { name } of await db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.id(name)}`.execute(db);
      if (JSON.stringify(rows).toLowerCase().includes(text)) holding.push(name);
    }
    return holding;
  }

  test('it erases the name, address and identity from every table, and keeps the work', async () => {
    const email = 'quillon@example.org';
    const earlier = await (await foundTestTown(server)).admin.invite('viewer', [], email);
    await earlier.must(['user leave', earlier.user.id, {}]);
    const { admin, unitA, unitB } = await foundTestTown(server);
    const person = await admin.invite('manager', [], email);
    const { id } = person.user;
    await person.must(['user rename', id, { displayName: 'Quillon Sample' }]);
    await person.add('supportMessage', { text: 'This is Quillon. Please delete me.' });
    const assetId = await person.add('asset', { tag: '1', name: 'Desk', unitId: unitA });
    const move = ['asset move', assetId, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }];
    await person.must(move);
    await admin.send(move);
    const erase = () => admin.request(`/users/${id}/erase`, {});
    expect((await erase()).status).toBe(422);

    await person.must(['user requestDeletion', id, {}]);
    expect(await tablesHolding('quillon')).toEqual(expect.arrayContaining(['account', 'user', 'supportMessage']));
    expect((await erase()).status).toBe(200);
    expect(await tablesHolding('quillon')).toEqual([]);
    expect((await person.request('/sync')).status).toBe(401);
    const records = await admin.records();
    expect(records.get('user', records.get('asset', assetId).createdBy).displayName).toBe('Deleted user');
    expect((await admin.json(`/audit?userId=${id}&entity=asset`)).entries).toHaveLength(2);
    expect((await TestClient.signIn(server, email)).user.orgId).toBeNull();
  });

  test('a former employer erases its own record of someone, and not their account elsewhere', async () => {
    const [former, present] = [await foundTestTown(server), await foundTestTown(server)];
    const left = await former.admin.invite('technician', [], 'mover@example.org');
    await left.must(['user leave', left.user.id, {}]);
    const person = await present.admin.invite('technician', [], 'mover@example.org');
    expect((await former.admin.request(`/users/${person.user.id}/erase`, {})).status).toBe(404);
    await former.admin.json(`/users/${left.user.id}/erase`, {});
    expect((await person.json('/auth/me')).user.email).toBe('mover@example.org');
  });
});

test('a support message reaches the administrators and nobody else', async () => {
  const { admin } = await foundTestTown(server);
  const [viewer, manager] = [await admin.invite('viewer'), await admin.invite('manager')];
  await viewer.add('supportMessage', { text: 'Help' });
  const held = async (client) => (await client.records()).all('supportMessage').length;
  expect([await held(admin), await held(viewer), await held(manager)]).toEqual([1, 1, 0]);
});

test('a technician starts and finishes a job offline while a manager changes its priority', async () => {
  const { admin, unitA } = await foundTestTown(server);
  const technician = await admin.invite('technician', [unitA]);
  const id = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA, assigneeId: technician.user.id });
  const phone = await technician.device();
  await phone.sync();
  await phone.submit([['workOrder status', id, { from: 'assigned', to: 'in_progress' }]]);
  await admin.must(['workOrder update', id, { priority: 'urgent' }]);
  await phone.submit([
    ['comment create', newId(), { workOrderId: id, text: 'New washer' }],
    ['workOrder status', id, { from: 'in_progress', to: 'done' }],
  ]);
  await phone.sync();
  for (const records of [phone.state.view, await admin.records()]) {
    expect(records.get('workOrder', id)).toMatchObject({ status: 'done', priority: 'urgent' });
  }
  expect(phone.state.queue.filter(({ state }) => state !== 'applied')).toEqual([]);
});
