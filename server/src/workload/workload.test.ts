import { makeOp } from '@fmm/core';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { MOST_VALUES } from '../http/json-body';
import { OP_TOO_LARGE } from '../sync/push-ops';
import { sharedPageBytes } from '../sync/serve-page';
import { writeTo } from '../sync/writer';
import { foundTestTown, newId, startStandIn } from '../testing';
import { openEventStream } from '../testing/event-stream';
import { TestInstallation } from '../testing/test-installation';
import { Rota } from './turns';

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const opsOf = (intents) => intents.map((intent) => makeOp(intent, newId(), new Date().toISOString()));
const SMALL = { inPlace: { inAll: 2000, atOnce: 1000 }, piece: 3000, op: 20_000, request: 10_000 };

async function town(bounds = {}, server?) {
  server ??= await startStandIn();
  onTestFinished(server.stop);
  const { admin, orgId, unitA, unitB } = await foundTestTown(server);
  const addAssets = async (count, unitId = unitA) => {
    const ids = times(count, () => newId());
    await admin.must(...ids.map((id) => ['asset create', id, { tag: id, name: 'Desk', unitId }]));
    return ids;
  };
  const assetIds = await addAssets(50);
  const { workload } = server.services;
  const tighten = (more) => Object.assign(workload.bounds, more);
  tighten(bounds);
  return { server, workload, admin, orgId, unitA, unitB, assetIds, addAssets, tighten };
}

const counts = (count, unitId) =>
  times(count, () => newId()).flatMap((id) => [
    ['stocktake create', id, { unitId }],
    ['stocktake close', id, {}],
  ]);

test('a thousand everyday ops and a transfer of a thousand assets are done in place', async () => {
  const { admin, workload, addAssets, unitA, unitB } = await town();
  const aside = vi.spyOn(workload.writing, 'run');
  const assetIds = await addAssets(1000);
  await admin.must(...assetIds.map((id) => ['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Out' }]));
  await admin.add('transfer', { fromUnitId: unitB, toUnitId: unitA, reason: 'Back', assetIds });
  expect(aside).not.toHaveBeenCalled();
});

test('a request past its share is told to come again, and sending it again finishes it with nothing doubled', async () => {
  const { admin, unitA } = await town(SMALL);
  const ops = opsOf(counts(20, unitA));
  const closedSoFar = [];
  let response = await admin.request('/sync/ops', { ops });
  for (; response.status === 429 && closedSoFar.length < 40; response = await admin.request('/sync/ops', { ops })) {
    expect(response.headers.get('retry-after')).toBe('1');
    expect((await response.json()).error.code).toBe('unfinished');
    closedSoFar.push((await admin.records()).all('stocktakeLine').length / 50);
  }
  expect(closedSoFar.length).toBeGreaterThan(1);
  expect(closedSoFar[0]).toBeLessThan(10);
  expect((await response.json()).results).toEqual(ops.map(({ opId }) => ({ opId, result: 'applied' })));
  const db = await admin.records();
  expect(db.all('stocktakeLine')).toHaveLength(1000);
  expect(db.all('stocktake').map(({ number }) => number)).toEqual(times(20, (at) => at + 1));
});

test("a device's queue goes through however often it is told to come again, and none of that is a try", async () => {
  const { admin, unitA } = await town({ ...SMALL, request: Infinity, appRequestMs: 0 });
  const device = await admin.device();
  await device.sync();
  await device.submit(counts(4, unitA));
  let waits = 0;
  const synced = () =>
    device.sync().then(
      () => true,
      () => void waits++,
    );
  await expect.poll(synced, { timeout: 60_000, interval: 1000 }).toBe(true);
  expect(waits).toBeGreaterThan(0);
  expect(device.state.queue).toEqual([]);
  expect(device.state.view.all('stocktakeLine')).toHaveLength(200);
});

test('an op that is too large alone is refused whole, once, and those around it are applied', async () => {
  const { admin, workload, unitA } = await town({ ...SMALL, piece: 1500, op: 1500 });
  const ops = opsOf([...counts(1, unitA), ['unit create', newId(), { name: 'Depot' }]]);
  for (let round = 0; round < 2; round++) {
    const aside = vi.spyOn(workload.writing, 'run').mockClear();
    const { results } = await admin.json('/sync/ops', { ops });
    expect(results.map(({ reason }) => reason)).toEqual([undefined, OP_TOO_LARGE.text, undefined]);
    expect(aside.mock.calls.length > 0).toBe(round === 0);
  }
  const db = await admin.records();
  expect(db.all('stocktakeLine')).toEqual([]);
  expect(db.all('stocktake')).toMatchObject([{ status: 'open' }]);
});

test('ops that only read are bounded too', async () => {
  const { admin, unitA, assetIds, tighten } = await town();
  const [start, close] = counts(1, unitA);
  const scans = opsOf(times(300, () => ['stocktake scan', start[1], { codes: [assetIds[0]] }]));
  await admin.must(start, close);
  tighten(SMALL);
  expect((await admin.request('/sync/ops', { ops: scans })).status).toBe(429);
});

test('the side processes store a big job, tell devices, serve pages and calendars, and end with the server', async () => {
  const server = await (await TestInstallation.make()).serve();
  const { admin, unitA, unitB, assetIds } = await town({ ...SMALL, shortRead: 0 }, server);
  const technician = await admin.invite('technician', [unitB]);
  const device = await technician.device();
  await device.sync();
  const stream = await openEventStream(technician);
  await admin.add('transfer', { fromUnitId: unitA, toUnitId: unitB, reason: 'Relocation', assetIds });
  expect((await stream.next()).changes.asset).toHaveLength(50);
  await device.sync();
  expect(device.state.view.all('assetMovement')).toHaveLength(50);
  const { path } = await admin.json('/calendar/feed', {});
  expect(await (await admin.request(path)).text()).toContain('BEGIN:VCALENDAR');
  const processes = () => process.getActiveResourcesInfo().filter((kind) => kind === 'ProcessWrap').length;
  const whileServing = processes();
  await server.stop();
  await expect.poll(processes, { timeout: 30_000 }).toBe(whileServing - 2);
});

test('colleagues who wait for a long write keep nobody from reading', async () => {
  const server = await (await TestInstallation.make()).serve();
  const { admin, orgId, unitA } = await town({}, server);
  const other = (await foundTestTown(server)).admin;
  const waiting = vi.spyOn(server.services.workload.writeTurns, 'take');
  let saves;
  await writeTo(server.services, orgId, async () => {
    saves = Promise.all(times(30, () => admin.add('workOrder', { title: 'Leaking tap', unitId: unitA })));
    await expect.poll(() => waiting.mock.calls.length, { timeout: 30_000 }).toBe(31);
    expect((await other.records()).all('unit')).toHaveLength(2);
    expect((await admin.records()).all('workOrder')).toEqual([]);
    if (server.services.engine.locksRows) await other.add('unit', { name: 'Depot' });
  });
  expect(await saves).toHaveLength(30);
});

test('an organisation with many jobs waiting delays another by one', async () => {
  const [rota, done] = [new Rota(), []];
  await Promise.all(['a', 'a', 'a', 'b', 'c', 'b'].map((key) => rota.take(key, async () => done.push(key))));
  expect(done.join('')).toBe('abcaba');
});

test('first syncs share one reading, but never one that is older than their beginning', async () => {
  const { server, admin, assetIds } = await town();
  const { services } = server;
  const firstPage = async () =>
    JSON.parse(String(await sharedPageBytes(services, { actor: admin.user, since: null, inBlocks: false })));
  // The span ends at the same position for everyone only once the organisation has gone past it.
  await services.db.updateTable('counter').set({ position: 6000 }).execute();
  await firstPage();
  const reading = vi.spyOn(services.tables, 'changedIn');
  expect((await firstPage()).changes.asset).toHaveLength(50);
  expect(reading).not.toHaveBeenCalled();
  await admin.must(['asset delete', assetIds[0], {}]);
  expect((await firstPage()).changes.asset).toHaveLength(49);
});

test('a large record takes several positions, so that a page of them stays small', async () => {
  const { admin } = await town();
  const checklist = times(100, () => ({ text: 'x'.repeat(300) }));
  await admin.must(
    ...times(300, () => ['planTemplate create', newId(), { title: 'Overhaul', intervalDays: 9, checklist }]),
  );
  const first = await (await admin.request('/sync?form=packed')).text();
  expect(first.length).toBeLessThan(6e6);
  expect((await admin.records()).all('planTemplate')).toHaveLength(300);
});

test('too many long reads of one organisation are told to wait, and short ones are not', async () => {
  const { admin, tighten } = await town();
  const { cursor } = await admin.json('/sync');
  tighten({ shortRead: 10, waitingReads: 0 });
  const refused = await admin.request('/sync');
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '5']);
  expect((await admin.request(`/sync?since=${cursor}`)).status).toBe(200);
});

test('a body of too many values is refused unparsed, and marks within texts are not counted', async () => {
  const { admin, unitA } = await town();
  const refused = await admin.request('/sync/ops', { ops: times(MOST_VALUES, () => ({})) });
  expect([refused.status, (await refused.json()).error.message]).toEqual([413, expect.stringContaining('500,000')]);
  expect((await admin.request('/sync/ops', { ops: times(1001, () => ({})) })).status).toBe(400);
  const description = '\\"[{,'.repeat(1000);
  await admin.must(...times(600, () => ['workOrder create', newId(), { title: 'Tap', description, unitId: unitA }]));
});

test("large requests share their organisation's allowance, which small ones and other organisations never meet", async () => {
  const { server, admin } = await town({ bodyBytes: 1e6 });
  const other = (await foundTestTown(server)).admin;
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'application/json', 'content-length': 9e5 };
  const slow = times(2, () => httpRequest(`${server.url}/sync/ops`, { method: 'POST', headers }));
  for (const each of slow) each.on('error', () => undefined).write('{"ops":');
  const [refused] = await Promise.any(slow.map((each) => once(each, 'response')));
  const statusFor = async (client) => (await client.request('/sync/ops', { ops: ['x'.repeat(2e5)] })).status;
  expect([refused.statusCode, await statusFor(admin)]).toEqual([429, 429]);
  expect(await statusFor(other)).toBe(200);
  await admin.add('unit', { name: 'Depot' });
  for (const each of slow) each.destroy();
  await expect.poll(() => statusFor(admin), { timeout: 30_000 }).toBe(200);
});
