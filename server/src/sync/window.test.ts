import { countIdFor, ENTITIES, movementsOf, openOrderOf, packPage, TransportError } from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { newId } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { counting, finishing, longLivedTown } from '../testing/long-lived-town';
import { readPage } from './read-page';

let town, admin, technician, oldOrderId, yearTwo;
/** A device that has synced ever since the town was founded. */
const veteran = memoryStorage();

const storedText = async (storage) => (await storage.pages.readAfter(0)).map(({ text }) => text).join('\n');
const countsIn = (db) => Object.fromEntries(ENTITIES.map((entity) => [entity, db.all(entity).length]));

async function synced(client, storage = memoryStorage()) {
  const device = await client.device(storage);
  await device.sync();
  return device;
}

async function sizeOfFirstSync() {
  const storage = memoryStorage();
  await synced(admin, storage);
  return (await storedText(storage)).length;
}

beforeAll(async () => {
  town = await longLivedTown();
  ({ admin, technician } = town);
  oldOrderId = await admin.add('workOrder', { title: 'The first leak', unitId: town.unitA });
  await admin.must(...finishing((await admin.records()).get('workOrder', oldOrderId), admin.user.id), [
    'costLine create',
    newId(),
    { workOrderId: oldOrderId, description: 'Washer', unitPriceCents: 70 },
  ]);
  for (let year = 1; year <= 5; year++) {
    await synced(admin, veteran);
    await town.live(4);
    if (year === 2) yearTwo = await sizeOfFirstSync();
  }
}, 120_000);
afterAll(() => town.server.stop());

test('a first sync in year 5 is as large as in year 2, while the plain one gives everything', async () => {
  const { view } = (await synced(admin)).state;
  expect((await sizeOfFirstSync()) / yearTwo).toBeLessThan(1.2);
  expect(view.horizon).toEqual({ results: '2025-02-01', readings: '2025-11-29', details: '2026-02-15' });
  expect(view.get('workOrder', oldOrderId)).toBeUndefined();

  const plain = await admin.records();
  expect(plain.get('workOrder', oldOrderId)).toMatchObject({ title: 'The first leak' });
  expect(countsIn(plain)).toMatchObject({ meterReading: 60, stocktake: 20, stocktakeLine: 120 });
  expect(countsIn(view)).toMatchObject({ meterReading: 9, stocktake: 20, stocktakeLine: 6 });
  expect(plain.find('planOccurrence', 'outcome', 'done').map(({ checklist }) => checklist.length)).not.toContain(0);
});

test('what falls out of the window leaves the device and its storage', async () => {
  const { view } = (await synced(admin, veteran)).state;
  expect(countsIn(view)).toEqual(countsIn((await synced(admin)).state.view));
  expect(await storedText(veteran)).not.toMatch(/The first leak|Washer/);
});

test("a plan's latest service stays with its answers, however old", async () => {
  const { view } = (await synced(technician)).state;
  const [latest] = view.find('workOrder', 'title', 'Service 1: Pump 1').filter(({ status }) => status === 'done');
  expect(latest.closedAt < view.horizon.details).toBe(true);
  expect([
    view.hasDetails('workOrder', latest.id),
    view.find('checklistAnswer', 'workOrderId', latest.id),
  ]).toMatchObject([true, [{ stepText: 'Oil level' }]]);
});

test('a first sync can be used before the past has come, and says that it is still to come', async () => {
  let isCut = false;
  const transport = {
    ...admin.transport,
    async pull(since) {
      if (isCut) throw new TransportError('offline', 'No signal');
      const packed = await readPage(town.server.services, admin.user, since, { inBlocks: true, span: 40 });
      isCut = packed.page.usable;
      return packPage(packed);
    },
  };
  const storage = memoryStorage();
  await expect((await admin.device(storage, transport)).sync()).rejects.toThrow('No signal');
  const device = await admin.device(storage);
  const { usable, complete, view } = device.state;
  expect([usable, complete, view.awaitsPast, view.wholeSince > town.today()]).toEqual([true, false, true, true]);
  expect(countsIn(view)).toMatchObject({ asset: 5, preventivePlan: 3, meterReading: 9, maintenanceRecord: 0 });

  await device.sync();
  expect(device.state).toMatchObject({ complete: true, view: { awaitsPast: false, wholeSince: '2025-02-01' } });
});

test('first syncs share what is the same for everyone, until something is written', async () => {
  const { services } = town.server;
  const [first, second] = [await admin.invite('manager'), await admin.invite('manager')];
  const pageOf = async ({ user }) => packPage(await readPage(services, user, null, { inBlocks: true, shared: true }));
  await pageOf(first);
  const reading = vi.spyOn(services.tables, 'blockIn');
  const page = await pageOf(second);
  expect(reading).not.toHaveBeenCalled();
  expect([first, second].map(({ user }) => page.includes(user.email))).toEqual([false, true]);
  await admin.add('unit', { name: 'Unit C' });
  expect(await pageOf(second)).toContain('Unit C');
});

test("an order that takes the id of another unit's asset brings nothing of that asset", async () => {
  const unitId = await admin.add('unit', { name: 'Unit D' });
  const [stranger, id] = [await admin.invite('technician', [unitId]), newId()];
  await admin.must(
    ['asset create', id, { tag: 'SAFE', name: 'Safe', unitId: town.unitB }],
    ['asset status', id, { from: 'in_use', to: 'storage', reason: 'Not for strangers' }],
  );
  await stranger.must(['workOrder create', id, { title: 'Leak', unitId }]);
  const storage = memoryStorage();
  await synced(stranger, storage);
  expect(await storedText(storage)).not.toContain('Not for strangers');
});

test('reopening an order from before the window is left to the server, and brings it back whole', async () => {
  const [device, colleague, stream] = [
    await synced(admin),
    await synced(technician),
    await openEventStream(technician),
  ];
  const reopen = ['workOrder status', oldOrderId, { from: 'done', to: 'in_progress', reason: 'It drips again' }];
  expect(device.doubts([reopen])).toEqual([expect.stringContaining('The server will check it')]);
  expect(await device.submit([reopen])).toEqual({ saved: true });
  await device.sync();
  await expect
    .poll(async () => {
      for (const event of stream.waiting.splice(0)) await colleague.receive(event);
      return colleague.state.view.hasDetails('workOrder', oldOrderId);
    })
    .toBe(true);
  stream.close();

  for (const { view } of [device.state, colleague.state]) {
    const counts = ['comment', 'costLine'].map((entity) => view.find(entity, 'workOrderId', oldOrderId).length);
    expect([...counts, view.find('statusChange', 'parentId', oldOrderId).length]).toEqual([1, 1, 4]);
  }
});

test('a machine that moves to a unit brings its window there, and not its five years', async () => {
  const newcomer = await admin.invite('technician', [town.unitB]);
  const device = await synced(newcomer);
  const [{ id }] = (await admin.records()).find('asset', 'tag', 'M1');
  await admin.must(['asset move', id, { fromUnitId: town.unitA, toUnitId: town.unitB, reason: 'Needed there' }]);
  await device.sync();
  expect(countsIn(device.state.view)).toEqual(countsIn((await synced(newcomer)).state.view));
  expect(countsIn(device.state.view)).toMatchObject({ equipment: 1, meterReading: 3, checklistAnswer: 1 });
});

test('a week offline in year 5, with services, moves and a count, arrives whole although the window moves on', async () => {
  await town.pass(23);
  const storage = memoryStorage();
  const { wholeSince } = (await synced(technician, storage)).state.view;
  const { unitA, unitB } = town;
  const before = await admin.records();
  const [[machine], [plan]] = [
    before.find('equipment', 'name', 'Pump 0'),
    before.find('preventivePlan', 'title', 'Service 0'),
  ];
  const order = openOrderOf(before, plan);
  const desks = before.find('asset', 'name', 'Desk');
  const countId = countIdFor(before, unitA);
  const days = [
    finishing(order, technician.user.id, { reading: machine.hours + 5 }),
    [['preventivePlan record', before.find('preventivePlan', 'title', 'Service 2')[0].id, { notes: 'From paper' }]],
    counting(before, unitA),
    ...desks.map(({ id }) => [['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Offline week' }]]),
    [['meterReading create', newId(), { equipmentId: machine.id, hours: machine.hours + 30 }]],
    [['comment create', newId(), { workOrderId: order.id, text: 'Still running well' }]],
  ];
  for (const intents of days) {
    const device = await technician.device(storage);
    expect([device.doubts(intents), await device.submit(intents)]).toEqual([[], { saved: true }]);
    await town.pass(1);
  }

  const { queue, view } = (await synced(technician, storage)).state;
  expect([queue, view.wholeSince > wholeSince]).toEqual([[], true]);
  const db = await admin.records();
  expect(db.get('workOrder', order.id)).toMatchObject({ status: 'done', assigneeId: technician.user.id });
  expect(db.find('comment', 'workOrderId', order.id)).toHaveLength(2);
  expect(db.find('maintenanceRecord', 'notes', 'From paper')).toHaveLength(1);
  expect(db.get('equipment', machine.id).hours).toBe(machine.hours + 30);
  expect(desks.map(({ id }) => movementsOf(db, id))).toMatchObject([[{ toUnitId: unitB }], [{ toUnitId: unitB }]]);
  expect(db.find('stocktakeLine', 'stocktakeId', countId)).toHaveLength(5);
});
