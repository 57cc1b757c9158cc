import { amendableValues, causesIn, changeTitle, commands, typedValues, whoChangedIt } from '@fmm/core';
import { afterAll, expect, test } from 'vitest';
import { foundTestTown, newId, startStandIn } from '../testing';

let clock = Date.parse('2027-03-01T09:00:00Z');
const answers = [];
const server = await startStandIn({
  now: () => new Date(clock).toISOString(),
  prepare: (app) =>
    app.addHook('onRequest', async (request, reply) => {
      const [status, headers = {}] = (request.method === 'POST' && answers.shift()) || [];
      if (status)
        return reply
          .code(status)
          .headers(headers)
          .send({ error: { code: 'not_now', message: 'Not now' } });
    }),
});
afterAll(server.stop);

const aMinuteLater = () => (clock += 60_000);
const states = (device) => device.state.queue.map(({ state }) => state);

async function syncedDevice(client) {
  const device = await client.device();
  await device.sync();
  return device;
}

test.each([429, 503, 507])('a %i is no try, and the server is left alone for as long as it asks', async (status) => {
  const { admin } = await foundTestTown(server);
  const device = await syncedDevice(admin);
  await device.submit([['unit create', newId(), { name: 'Depot' }]]);
  const annex = await admin.add('unit', { name: 'Annex' });
  answers.push(...Array(6).fill([status]), [status, { 'retry-after': 90 }]);
  for (let time = 0; time < 7; time++) await expect(device.sync()).rejects.toMatchObject({ kind: 'busy' });
  aMinuteLater();
  await expect(device.sync()).rejects.toThrow('Not now');
  expect(device.state.queue).toMatchObject([{ state: 'pending', tries: 0 }]);
  expect(device.state.view.get('unit', annex)).toBeDefined();
  aMinuteLater();
  await device.sync();
  expect(states(device)).toEqual([]);
});

test('a run started at too low a reading is edited and sent again, with its time and the finish that waited', async () => {
  const { admin, unitA } = await foundTestTown(server);
  const vehicleId = await admin.add('vehicle', { plate: 'VAN', unitId: unitA, odometerKm: 1000 });
  const routeId = await admin.add('route', { name: 'Deliveries', vehicleId });
  const runId = await admin.add('routeRun', { routeId });
  const device = await syncedDevice(await admin.invite('driver', [unitA]));
  aMinuteLater();
  await admin.add('odometerReading', { vehicleId, km: 1100 });
  aMinuteLater();
  await device.submit([['routeRun status', runId, { from: 'planned', to: 'running', km: 1010 }]]);
  await device.submit([['routeRun status', runId, { from: 'running', to: 'done', km: 1150 }]]);
  aMinuteLater();
  await device.sync();

  const [{ entries, waiting }, ...others] = causesIn(device.state.queue);
  const [{ key, op }] = entries;
  expect([entries.length, waiting.length, others]).toEqual([1, 1, []]);
  expect(changeTitle(device.state.view, entries[0])).toBe('Deliveries');
  expect(amendableValues(device.state.view, entries[0])).toMatchObject([{ path: 'km', kind: 'whole', value: 1010 }]);
  expect(device.objection(op)).toBe(entries[0].reason);
  expect(await device.amend(key, { ...op.payload, km: 1050 })).toEqual({ saved: false, reason: entries[0].reason });

  expect(await device.amend(key, { ...op.payload, km: 1110 })).toEqual({ saved: true });
  expect(await device.amend(key, { ...op.payload, km: 1120 })).toMatchObject({ saved: false });
  await device.sync();
  const run = (await admin.records()).get('routeRun', runId);
  expect([states(device), run]).toMatchObject([[], { startKm: 1110, endKm: 1150, startedAt: op.createdAt }]);
});

test('changes to an order that was deleted have one cause, which names the order and who deleted it', async () => {
  const { admin, unitA } = await foundTestTown(server);
  const workOrderId = await admin.add('workOrder', { title: 'Leaking tap', unitId: unitA });
  const device = await syncedDevice(await admin.invite('manager'));
  await device.submit([
    ['workOrder update', workOrderId, { priority: 'high' }],
    ['workOrder update', workOrderId, { location: 'Kitchen' }],
    ['workOrder status', workOrderId, { from: 'open', to: 'cancelled', reason: 'Mended' }],
  ]);
  await admin.must(['workOrder delete', workOrderId, {}]);
  await device.sync();

  const { view, queue } = device.state;
  expect(causesIn(queue).map(({ kind, entries }) => [kind, entries.length])).toEqual([['refused', 3]]);
  for (const entry of queue) {
    expect(changeTitle(view, entry)).toBe('#1 Leaking tap');
    expect(whoChangedIt(view, entry, () => 'today')).toBe(`Deleted by ${admin.user.displayName}, today`);
    expect([amendableValues(view, entry), device.objection(entry.op)]).toEqual([[], 'Work order not found']);
  }
});

test('nobody is named for a change that the device knew of, nor for a record that its person may not see', async () => {
  const { admin, unitA, unitB } = await foundTestTown(server);
  const [known, gone] = [newId(), newId()];
  await admin.must(
    ['asset create', known, { tag: 'T1', name: 'Desk', unitId: unitA }],
    ['asset create', gone, { tag: 'T2', name: 'Lamp', unitId: unitA }],
    ['asset update', known, { serial: 'S1' }],
  );
  const device = await syncedDevice(await admin.invite('technician', [unitA]));
  aMinuteLater();
  await device.submit([
    ['asset update', known, { tag: 'T3' }],
    ['asset status', gone, { from: 'in_use', to: 'repair' }],
  ]);
  await admin.add('asset', { tag: 'T3', name: 'Chair', unitId: unitB });
  await admin.must(['asset move', gone, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
  await device.sync();
  const { view, queue } = device.state;
  expect(queue.map((entry) => [changeTitle(view, entry), whoChangedIt(view, entry, String)])).toEqual([
    ['T1 Desk', undefined],
    ['T2 Lamp', undefined],
  ]);
  expect(queue[1].lastChange).toBeUndefined();
});

test('only the changes that could not be saved alone fall with a refused one', async () => {
  const { admin, unitA, unitB } = await foundTestTown(server);
  const device = await syncedDevice(admin);
  const depot = newId();
  await device.submit([
    ['unit create', depot, { name: 'Depot' }],
    ['asset create', newId(), { tag: 'T1', name: 'Mower', unitId: depot }],
    ['unit update', unitA, { name: 'Annex' }],
  ]);
  await admin.must(['unit update', unitB, { name: 'Annex' }], ['unit create', newId(), { name: 'Depot' }]);
  await device.submit([['unit update', unitA, { name: 'Old annex' }]]);
  await device.sync();
  const refused = device.state.queue.filter(({ state }) => state === 'rejected').map(({ key }) => key);
  expect([refused.length, device.fallingWith(refused).map(({ op }) => op.entity)]).toEqual([2, ['asset']]);
});

test('every value of every op is shown under a label, and the lines of a list can be edited', () => {
  for (const [name, { payload }] of Object.entries(commands)) {
    const [entity, op] = name.split(' ');
    const empty = Object.fromEntries(Object.keys(payload.fields).map((field) => [field, null]));
    expect(
      typedValues({ entity, op, payload: empty }).filter(({ label }) => !label),
      name,
    ).toEqual([]);
  }
  const lines = [{ description: 'Tiles', qty: 2.5, unitPriceCents: 400 }];
  expect(typedValues({ entity: 'budget', op: 'create', payload: { lines } })).toMatchObject([
    { path: 'lines[0].description', label: 'Lines 1 · Description', kind: 'text' },
    { path: 'lines[0].qty', kind: 'decimal' },
    { path: 'lines[0].unitPriceCents', kind: 'money' },
  ]);
});
