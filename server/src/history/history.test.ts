import {
  addDays,
  compareKeys,
  complianceOf,
  countResult,
  dateIn,
  ENTITIES,
  findingsOf,
  gapInServices,
  gapsOf,
  holdsReport,
  inLanguage,
  maintenanceOf,
  missingFrom,
  PAST_SUBJECTS,
  pastOf,
  REPORT_KINDS,
  REPORTS,
  reportToSend,
  runIdOf,
  serviceHistory,
} from '@fmm/core';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { languageFor } from '../language/languages';
import { foundTestTown, newId, TestClient } from '../testing';
import { finishing, longLivedTown } from '../testing/long-lived-town';

let town, whole, setting, elsewhere, roofId;

const ask = (client, name, query) => client.json(`/history/${name}?${new URLSearchParams(query)}`);
const plain = (value) => JSON.parse(JSON.stringify(value));
const byId = (records) => [...records].sort((a, b) => compareKeys(a.id, b.id));
const inOrder = (rows) => rows.map((row) => JSON.stringify(row)).sort();
// Rows of the same instant may come in either order.
const comparable = ({ tables, ...report }) =>
  plain({ ...report, tables: tables.map((table) => ({ ...table, rows: inOrder(table.rows) })) });
const recordsOf = ({ records }) =>
  Object.entries(records).flatMap(([entity, list]) => list.map((record) => [entity, record]));

async function synced(client) {
  const device = await client.device();
  await device.sync();
  return device;
}

/** A repair with a cost, of the building or of a machine, and a run of the van. */
async function repairAndDrive(title, unitId, target = {}) {
  const { admin } = town;
  const id = await admin.add('workOrder', { title, unitId, ...target });
  await admin.add('costLine', { workOrderId: id, description: 'Parts', unitPriceCents: 1250 });
  const db = await admin.records();
  await admin.must(...finishing(db.get('workOrder', id), admin.user.id));
  const [{ id: routeId, vehicleId }] = db.all('route');
  const { odometerKm: km } = db.get('vehicle', vehicleId);
  const date = addDays(town.today(), -1);
  await admin.must(
    ['routeRun create', runIdOf(routeId, date), { routeId, date }],
    ['routeRun status', runIdOf(routeId, date), { from: 'planned', to: 'running', km }],
    ['routeRun status', runIdOf(routeId, date), { from: 'running', to: 'done', km: km + 40 }],
    ['odometerReading create', newId(), { vehicleId, km: km + 50, lat: 1, lng: 2 }],
  );
  return id;
}

beforeAll(async () => {
  town = await longLivedTown();
  const { admin, unitA, unitB } = town;
  elsewhere = await admin.invite('technician', [unitB]);
  const targetId = await admin.add('equipment', { name: 'Boiler', unitId: unitB });
  roofId = await repairAndDrive('Leaking roof', unitA);
  await town.live(2);
  await repairAndDrive('Leaking boiler', unitB, { targetType: 'equipment', targetId });
  await town.live(8);
  await repairAndDrive('Broken door', unitA);
  const contractId = await admin.add('contract', { supplierName: 'Roofers', originalValueCents: 100_000 });
  await admin.add('expense', { contractId, workOrderId: roofId, valueCents: 900, description: 'Paid at last' });
  elsewhere = await TestClient.signIn(town.server, elsewhere.user.email);
  whole = await admin.records();
  const [{ timeZone, currency }] = whole.all('organisation');
  setting = { timeZone, currency, today: dateIn(town.server.services.now(), timeZone) };
});
afterAll(() => town.server.stop());

const periods = () => [
  { from: '2021-01-01', to: setting.today },
  { from: '2021-03-10', to: '2021-03-10' },
  { from: '2021-06-10', to: '2022-03-09' },
  { from: '2023-01-01', to: '2099-12-31' },
];

test.each(REPORT_KINDS)('the %s report is the one that a device with every record works out', async (kind) => {
  for (const filter of [...periods(), { ...periods()[0], unitId: town.unitB }]) {
    const expected = reportToSend(REPORTS[kind].compute(whole, filter, setting), 'all');
    expect(comparable(await ask(town.admin, 'report', { kind, ...filter }))).toEqual(comparable(expected));
  }
});

test('so is compliance, and both are in the language that is asked for', async () => {
  const headers = { 'accept-language': 'pt-BR' };
  const inPortuguese = (write) => inLanguage(languageFor('pt-BR'), write);
  const answerTo = async (name, query) =>
    (await town.admin.request(`/history/${name}?${new URLSearchParams(query)}`, undefined, headers)).json();
  const sorted = ({ shortfalls, ...scores }) => ({ ...scores, shortfalls: inOrder(shortfalls) });
  for (const period of periods()) {
    const expected = inPortuguese(() => complianceOf(whole, period, setting));
    expect(sorted(await answerTo('compliance', period))).toEqual(sorted(expected));
  }
  const [period] = periods();
  const report = await answerTo('report', { kind: 'maintenance', ...period });
  expect(report.totals[0].label).not.toBe('Orders opened');
  expect(comparable(report)).toEqual(
    comparable(inPortuguese(() => reportToSend(REPORTS.maintenance.compute(whole, period, setting), 'all'))),
  );
});

test('a period that ends before it starts is refused, and not answered with zeros', async () => {
  const backwards = { kind: 'fleet', from: '2022-01-02', to: '2022-01-01' };
  await expect(ask(town.admin, 'report', backwards)).rejects.toThrow('must not be after the last');
});

test('a device works out a report only if it has all that goes into it', async () => {
  const { view } = (await synced(town.admin)).state;
  const recent = { from: view.wholeSince, to: setting.today };
  const heldFor = (period) => REPORT_KINDS.filter((kind) => holdsReport(view, kind, period));
  expect(heldFor(periods()[0])).toEqual(['inventory', 'holdings', 'ledger', 'movements']);
  // The roof was mended long ago, and paid for today.
  expect(heldFor(recent)).toEqual(REPORT_KINDS.filter((kind) => kind !== 'financial'));
  for (const period of [recent, periods()[0]]) {
    for (const kind of heldFor(period)) {
      const [here, there] = [view, whole].map((db) => reportToSend(REPORTS[kind].compute(db, period, setting), 'all'));
      expect(comparable(here)).toEqual(comparable(there));
    }
  }
});

test('with its past laid under it, a device shows each record as the server has it', async () => {
  const { view } = (await synced(town.admin)).state;
  const fetched = new Set();
  for (const entity of PAST_SUBJECTS) {
    for (const { id } of whole.all(entity)) {
      if (gapsOf(view, entity, id).length === 0) continue;
      fetched.add(entity);
      const db = view.over(missingFrom(view.source, [await ask(town.admin, 'record', { entity, id })]));
      const [here, there] = [db, whole].map((each) => Object.values(pastOf(each, entity, id).records).map(byId));
      expect(here).toEqual(there);
    }
  }
  expect([...fetched]).toEqual(PAST_SUBJECTS);

  const machine = whole.all('equipment').find(({ name }) => name === 'Pump 0');
  expect(maintenanceOf(view, machine.id).length).toBeLessThan(maintenanceOf(whole, machine.id).length);
  expect(gapInServices(view, machine.id)).toBe('work');
  const services = await ask(town.admin, 'record', { entity: 'equipment', id: machine.id, with: 'answers' });
  expect(serviceHistory(view.over(missingFrom(view.source, [services])), machine, setting)).toEqual(
    serviceHistory(whole, machine, setting),
  );
});

test("closed counts' results, old orders and old locations are found", async () => {
  const { results } = await ask(town.admin, 'counts', {});
  const counts = whole.all('stocktake');
  expect(results).toEqual(Object.fromEntries(counts.map((count) => [count.id, countResult(findingsOf(whole, count))])));

  const before = '2022-01-01';
  const titles = async (query) =>
    (await ask(town.admin, 'orders', { before, ...query })).records.workOrder?.map(({ title }) => title);
  expect(await titles({ search: 'LEAKING' })).toEqual(['Leaking boiler', 'Leaking roof']);
  expect(await titles({ search: 'leaking', unit: town.unitA })).toEqual(['Leaking roof']);
  expect(await titles({ search: "door' or 1=1" })).toBeUndefined();
  expect((await ask(town.admin, 'locations', { before })).records.odometerReading.map(({ km }) => km)).toEqual([
    110, 60,
  ]);
});

test('nobody is given a record that sync would not give them', async () => {
  const driver = await town.admin.invite('driver', [town.unitA]);
  const { admin: stranger } = await foundTestTown(town.server);
  const ids = ENTITIES.flatMap((entity) => whole.all(entity).map(({ id }) => id));
  const given = [];
  for (const client of [town.technician, elsewhere, driver, stranger]) {
    const seen = await client.records();
    const answers = [
      await ask(client, 'orders', { before: '2030-01-01' }),
      await ask(client, 'locations', { before: '2030-01-01' }),
    ];
    for (let at = 0; at < ids.length; at += 200)
      answers.push(await ask(client, 'records', { ids: ids.slice(at, at + 200) }));
    for (const entity of PAST_SUBJECTS) {
      for (const { id } of whole.all(entity)) answers.push(await ask(client, 'record', { entity, id }));
    }
    for (const { id } of whole.all('equipment')) {
      answers.push(await ask(client, 'record', { entity: 'equipment', id, with: 'answers' }));
    }
    const records = answers.flatMap(recordsOf);
    expect(records.map(([, record]) => record)).toEqual(records.map(([entity, { id }]) => seen.get(entity, id)));
    const { results } = await ask(client, 'counts', {});
    expect(Object.keys(results).sort()).toEqual(byId(seen.all('stocktake')).map(({ id }) => id));
    given.push(records.length > 0);
  }
  expect(given).toEqual([true, true, true, false]);
});

test('a large question goes to its own side process, and one that is too large is refused in words', async () => {
  const { workload } = town.server.services;
  const usual = { ...workload.bounds };
  onTestFinished(() => void Object.assign(workload.bounds, usual));
  const aside = vi.spyOn(workload.reporting, 'run');
  const path = `/history/report?${new URLSearchParams({ kind: 'maintenance', ...periods()[0] })}`;
  const inPlace = await town.admin.json(path);
  expect(aside).not.toHaveBeenCalled();

  workload.bounds.reportInPlace = { inAll: 60, atOnce: 60 };
  expect(await town.admin.json(path)).toEqual(inPlace);
  expect(aside).toHaveBeenCalledOnce();

  workload.bounds.report = workload.bounds.reportInPlace;
  const response = await town.admin.request(path);
  expect([response.status, (await response.json()).error.message]).toEqual([413, expect.stringContaining('shorter')]);
});

test('a fetched order is judged as the server would, and reopening it brings it back to the device', async () => {
  const device = await synced(town.admin);
  const { view } = device.state;
  expect(gapsOf(view, 'workOrder', roofId)).toEqual(['orders']);
  const past = missingFrom(view.source, [await ask(town.admin, 'record', { entity: 'workOrder', id: roofId })]);
  expect(device.objection(['workOrder delete', roofId, {}], past)).toBeTruthy();

  const reopen = ['workOrder status', roofId, { from: 'done', to: 'in_progress' }];
  expect(device.objection(reopen, past)).toBeNull();
  await device.submit([reopen]);
  await device.sync();
  const after = device.state.view;
  expect([after.get('workOrder', roofId).status, gapsOf(after, 'workOrder', roofId)]).toEqual(['in_progress', []]);
  expect(after.find('comment', 'workOrderId', roofId)).toHaveLength(1);
});
