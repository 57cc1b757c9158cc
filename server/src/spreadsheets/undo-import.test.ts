import { REPORTS } from '@fmm/core';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { sheetUpload, startStandIn } from '../testing';
import { importingTown } from '../testing/importing-town';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

const REGISTER = `Tag,Name,Unit,Custodian,Colour,Disposal date
A1,Desk,Annexe,First Keeper,Red,
A2,Lamp,Annexe,First Keeper,,
A3,Van,Yard,,,2015-06-30`;
const SCHEDULE = 'Equipment,Serial,Unit,Interval,Last serviced\nBoiler,B-1,Unit A,90 days,2020-01-31';

async function counted(admin, ...entities) {
  const db = await admin.records();
  return entities.map((entity) => db.all(entity).length);
}

async function reported(admin, kind, from, to) {
  const setting = { timeZone: 'UTC', currency: 'USD', today: to };
  return REPORTS[kind].compute(await admin.records(), { from, to }, setting).totals;
}

function failToWrite(table) {
  const { tables, log } = server.services;
  const write = tables.write.bind(tables);
  vi.spyOn(log, 'error').mockReturnValue();
  return vi
    .spyOn(tables, 'write')
    .mockImplementation((db, entity, ...rest) =>
      entity === table ? Promise.reject(new Error('Disk full')) : write(db, entity, ...rest),
    );
}

test('all that an import made goes, the log keeps it, and the file can be imported again', async () => {
  const { admin, send, asset } = await importingTown(server);
  const made = ['asset', 'unit', 'custodian', 'handover', 'assetField'];
  await admin.json('/imports/assets', sheetUpload(REGISTER, { commit: true, createUnits: true }));
  const { id } = await asset('A2');
  const removed = { asset: 3, unit: 2, custodian: 1, handover: 1, assetField: 1 };
  expect(await admin.json('/imports/1/undo', {})).toMatchObject({ committed: false, removed, stays: [] });
  expect(await counted(admin, ...made)).toEqual([3, 4, 1, 1, 1]);
  expect(await admin.json('/imports/1/undo', { commit: true })).toMatchObject({ committed: true, removed });
  expect(await counted(admin, ...made)).toEqual([0, 2, 0, 0, 0]);
  const { entries } = await admin.json(`/audit?entityId=${id}`);
  expect(entries.at(0)).toMatchObject({ action: 'delete', userId: admin.user.id, diff: { undoneImport: { to: 1 } } });
  expect(entries.at(-1)).toMatchObject({ action: 'create', diff: { tag: { to: 'A2' }, importNumber: { to: 1 } } });

  expect(await send(REGISTER)).toMatchObject({ created: 3, problems: [], number: 2 });
  expect((await admin.json('/imports/1/undo', { commit: true })).removed).toEqual({});
  expect(await counted(admin, ...made)).toEqual([3, 4, 1, 1, 1]);
  expect((await admin.json('/imports')).imports).toMatchObject([
    { number: 2, undoneAt: null },
    { number: 1, fileName: 'sheet', created: 3, undoneBy: admin.user.id },
  ]);
  const stranger = (await importingTown(server)).admin;
  expect((await stranger.request('/imports/1/undo', {})).status).toBe(404);
});

test('moves are reversed, a loan resumes, and the books of past years read as before', async () => {
  const { admin, send, undo, asset, unitA, unitB } = await importingTown(server);
  await send('Tag,Name,Room,Custodian,Value,Acquired\nA1,Desk,Loft,Old Keeper,10,2010-01-31\nA3,Van,,,90,2010-01-31');
  const lending = { fromUnitId: unitA, toUnitId: unitB, reason: 'Lent', returnBy: '2099-01-01', location: 'Hall' };
  const { id, custodianId } = await asset('A1');
  await admin.must(['asset move', id, { ...lending, custodianId }]);
  const books = await reported(admin, 'ledger', '2015-01-01', '2015-12-31');
  const file = 'Tag,Name,Unit,Custodian,Disposal date\nA1,Desk,Annexe,First Keeper,\nA3,Van,,,2015-06-30';
  const { number } = await send(file, { overwrite: { conflicts: true } });
  expect(await reported(admin, 'ledger', '2015-01-01', '2015-12-31')).not.toEqual(books);

  expect(await undo(number)).toMatchObject({ restored: { asset: 2 }, stays: [] });
  expect(await asset('A1')).toMatchObject({
    unitId: unitB,
    location: 'Hall',
    custodianId,
    loan: { lenderUnitId: unitA },
  });
  expect(await asset('A3')).toMatchObject({ status: 'in_use', reversals: null });
  expect(await reported(admin, 'ledger', '2015-01-01', '2015-12-31')).toEqual(books);
  const archived = (await admin.records()).all('unit').filter(({ archivedAt }) => archivedAt);
  expect(archived).toMatchObject([{ name: 'Annexe (#2)' }]);
  expect(await send(file, { overwrite: { conflicts: true } })).toMatchObject({ moved: 1, updated: 1 });
});

test('what someone has worked on stays, with what it needs, and is listed', async () => {
  const { admin, send, undo, asset } = await importingTown(server);
  await send(REGISTER);
  const [desk, lamp] = [await asset('A1'), await asset('A2')];
  await admin.must(['asset update', desk.id, { brand: 'Alfa' }]);
  await admin.add('workOrder', { title: 'Flickers', unitId: lamp.unitId, targetType: 'asset', targetId: lamp.id });
  const preview = await undo(1, false);
  const { removed, stays } = await undo(1);
  expect({ removed, stays }).toEqual({ removed: { asset: 1, unit: 1 }, stays: preview.stays });
  expect(stays.map(({ label, code }) => `${label} ${code}`)).toEqual([
    'A1 Desk undo.changedSince',
    'A2 Lamp undo.workedOn',
    '#1 undo.inUse',
    'First Keeper undo.inUse',
    'Colour undo.inUse',
    'Annexe undo.inUse',
  ]);
});

test("a manager's undoing leaves the units to an administrator", async () => {
  const { admin, send } = await importingTown(server);
  await send(REGISTER);
  const { stays } = await (await admin.invite('manager')).json('/imports/1/undo', { commit: true });
  expect(stays.map(({ code }) => code)).toEqual(['undo.unitsNeedAdmin', 'undo.unitsNeedAdmin']);
});

test('what a later import changed stays until that one is undone too', async () => {
  const { admin, send, undo } = await importingTown(server);
  const noMoves = await reported(admin, 'movements', '2000-01-01', '2099-01-01');
  await send('Tag,Name,Unit\nA1,Desk,Unit A\nA2,Lamp,Unit A');
  await send('Tag,Name,Unit\nA1,Desk,Unit B');
  expect(await undo(1)).toMatchObject({ removed: { asset: 1 }, stays: [{ reason: 'Import 2 has changed it since' }] });
  await undo(2);
  expect(await undo(1)).toMatchObject({ removed: { asset: 1 }, stays: [] });
  expect(await reported(admin, 'movements', '2000-01-01', '2099-01-01')).toEqual(noMoves);
});

test('an import that broke off can be undone or finished, and so can an undoing', async () => {
  const { admin, send, undo, asset } = await importingTown(server);
  const failing = failToWrite('handover');
  await expect(send(REGISTER)).rejects.toThrow();
  expect(await undo(1)).toMatchObject({ import: { finishedAt: null }, removed: { asset: 3 }, stays: [] });
  await expect(send(REGISTER)).rejects.toThrow();
  failing.mockRestore();
  expect(await send(REGISTER)).toMatchObject({ updated: 2, conflicts: { count: 0 } });
  expect((await asset('A1')).custodianId).not.toBeNull();

  await undo(3);
  failToWrite('unit');
  await expect(undo(2)).rejects.toThrow();
  vi.restoreAllMocks();
  await undo(2);
  expect(await counted(admin, 'asset', 'unit')).toEqual([0, 2]);
});

test('a device that worked offline on an undone asset loses the asset, and keeps its change to look at', async () => {
  const { admin, send, undo, asset } = await importingTown(server);
  await send(REGISTER);
  const { id } = await asset('A1');
  const device = await admin.device();
  await device.sync();
  await device.submit([['asset update', id, { brand: 'Alfa' }]]);
  await undo(1);
  await send(REGISTER);
  await device.sync();
  expect(device.state.queue).toMatchObject([{ state: 'rejected', op: { payload: { brand: 'Alfa' } } }]);
  expect(device.state.view.find('asset', 'tagKey', 'a1')).toEqual([await asset('A1')]);
});

test('a schedule goes with its plans and the orders that they opened, unless work has begun', async () => {
  const { admin, send, undo } = await importingTown(server);
  const made = ['equipment', 'preventivePlan', 'workOrder', 'planOccurrence', 'withdrawal'];
  await send(SCHEDULE, {}, 'equipment');
  expect(await counted(admin, ...made)).toEqual([1, 1, 1, 1, 0]);
  await undo(1);
  expect(await counted(admin, ...made)).toEqual([0, 0, 0, 0, 0]);

  await send(SCHEDULE, {}, 'equipment');
  await admin.add('comment', { workOrderId: (await admin.records()).all('workOrder')[0].id, text: 'Parts ordered' });
  expect((await undo(2)).stays).toMatchObject([{ label: 'Boiler', code: 'undo.workedOn' }]);
  expect(await counted(admin, ...made)).toEqual([1, 1, 1, 1, 0]);
});

test("a machine's move and its plan's new interval go back", async () => {
  const { admin, send, undo, unitA } = await importingTown(server);
  await send(SCHEDULE, {}, 'equipment');
  const [{ nextDueAt }] = (await admin.records()).all('preventivePlan');
  const changed = SCHEDULE.replace('Unit A,90 days', 'Unit B,120 months');
  expect(await send(changed, {}, 'equipment')).toMatchObject({ moved: 1 });
  expect((await undo(2)).stays).toEqual([]);
  const db = await admin.records();
  expect(db.all('equipment')).toMatchObject([{ unitId: unitA, assetId: null }]);
  expect(db.all('preventivePlan')).toMatchObject([{ intervalDays: 90, intervalMonths: null, nextDueAt }]);
  expect([db.all('asset'), db.all('workOrder')]).toMatchObject([[], [{ unitId: unitA, status: 'open' }]]);
  expect(await send(changed, {}, 'equipment')).toMatchObject({ moved: 1, conflicts: { count: 0 } });
});

test('a machine goes with its asset, and a vehicle goes back to its former unit and reading', async () => {
  const { admin, send, undo, unitA } = await importingTown(server);
  const made = ['asset', 'equipment', 'preventivePlan', 'vehicle', 'odometerReading'];
  await send('Tag,Equipment,Task,Interval\nG1,Generator,Oil,250 hours\nG1,Generator,Test run,Monthly', {}, 'equipment');
  await send('Plate,Model,Unit,Odometer\nABC-1234,Van,Unit A,41000', {}, 'vehicles');
  const later = 'Plate,Model,Unit,Odometer\nABC-1234,Van,Unit B,41200';
  expect(await send(later, {}, 'vehicles')).toMatchObject({ moved: 1 });
  expect(await counted(admin, ...made)).toEqual([1, 1, 2, 1, 2]);
  expect((await undo(3)).stays).toEqual([]);
  expect((await admin.records()).all('vehicle')).toMatchObject([{ unitId: unitA, odometerKm: 41000, pastUnits: [] }]);
  for (const number of [2, 1]) await undo(number);
  expect(await counted(admin, ...made)).toEqual([0, 0, 0, 0, 0]);
});
