import {
  decimalMark,
  equipmentTable,
  inLanguage,
  planTable,
  registerTable,
  ROUTINE_FIELDS,
  tablesAsCsv,
  vehicleTable,
} from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { everyLanguage } from '../language/languages';
import { foundTestTown, sheetUpload, startStandIn } from '../testing';

const SHEETS = [
  ['assets', 'asset', registerTable],
  ['equipment', 'equipment', equipmentTable],
  ['vehicles', 'vehicle', vehicleTable],
  ['equipment', 'preventivePlan', planTable],
];
const CHECKLIST = [
  { text: 'Clean the "fine" filter' },
  { text: 'Pressure | inlet', kind: 'number', required: true, min: -1.5, max: 3, unit: 'bar' },
];
let server, source;

/** A file only names assignees and contracts. */
async function emptyTown() {
  const town = await foundTestTown(server);
  const { user } = await town.admin.invite('technician', [town.unitA, town.unitB]);
  await town.admin.must(['user update', user.id, { displayName: 'Sample Fitter' }]);
  const contractId = await town.admin.add('contract', {
    supplierName: 'Lifts',
    number: '012/2026',
    originalValueCents: 1,
  });
  return { ...town, assigneeId: user.id, contractId };
}

beforeAll(async () => {
  server = await startStandIn({ now: () => '2027-03-10T12:00:00.000Z' });
  const { admin, unitA, unitB, assigneeId, contractId } = await emptyTown();
  source = admin;
  const assetId = await admin.add('asset', { tag: '0042', name: 'Generator set', unitId: unitA, location: 'Yard' });
  const details = {
    serial: '007',
    manufacturer: 'Acme',
    capacity: '1,500 W',
    warrantyEnd: '2028-02-03',
    hours: 1234.5,
  };
  const generator = await admin.add('equipment', { name: 'Generator', unitId: unitA, assetId, ...details });
  const twin = () => admin.add('equipment', { name: '=Pump', unitId: unitB });
  const [pump, otherPump] = [await twin(), await twin()];
  const van = await admin.add('vehicle', {
    plate: 'ABC-1234',
    model: 'Van',
    year: 2019,
    unitId: unitB,
    odometerKm: 81_250,
  });
  await admin.add('vehicle', { plate: 'XYZ 9', unitId: unitA, status: 'workshop' });

  const plan = (targetId, title, terms) =>
    admin.add('preventivePlan', { targetType: targetId === van ? 'vehicle' : 'equipment', targetId, title, ...terms });
  const done = { lastDoneAt: '2027-02-03' };
  const overhaul = await plan(generator, 'Overhaul', { intervalDays: 1095, contractId, priority: 'high', leadDays: 0 });
  const oil = await plan(generator, 'Oil', { intervalMonths: 6, intervalHours: 262.5, ...done, lastDoneHours: 1100.5 });
  await admin.must(['preventivePlan update', overhaul, { coversPlanIds: [oil] }]);
  await plan(generator, 'Test run', { intervalDays: 14, weekdays: [0, 4], assigneeId, checklist: CHECKLIST });
  await plan(pump, 'Seals', {
    intervalMonths: 1,
    monthlyOn: { week: -1, weekday: 6 },
    instructions: '- Stop\n- Drain',
  });
  await plan(pump, 'Seals', { intervalMonths: 12, seasonMonths: [9, 10], estimatedMinutes: 1200, active: false });
  // A Saturday, so it is due on the Monday after, but keeps to the 10th.
  await plan(otherPump, 'Seals', {
    intervalMonths: 1,
    schedule: 'fixed',
    workingDaysOnly: true,
    lastDoneAt: '2027-03-10',
  });
  await plan(otherPump, 'Overdue', { intervalDays: 1, nextDueAt: '2027-03-01' });
  await plan(otherPump, 'Unread meter', { intervalHours: 500 });
  await plan(van, 'Tyres', { intervalKm: 10_000, ...done, lastDoneKm: 80_000, nextDueKm: 95_000 });
});
afterAll(() => server.stop());

async function filesIn(language) {
  const db = await source.records();
  return SHEETS.map(([kind, entity, tableOf]) => ({
    kind,
    count: db.all(entity).length,
    text: inLanguage(language, () => tablesAsCsv([tableOf(db, db.all(entity))], decimalMark())),
  }));
}

const CLEAN = { problems: [], questions: [], warnings: [], ignored: [] };
const imported = (client, { kind, text }) => client.json(`/imports/${kind}`, sheetUpload(text, { commit: true }));
const only = (record, fields) => Object.fromEntries(fields.split(' ').map((field) => [field, record[field]]));
const inOrder = (items) => items.sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));

/** Each machine with its plans, and names in place of ids. */
async function machinesOf(client) {
  const db = await client.records();
  const planOf = (plan) => ({
    ...only(plan, ROUTINE_FIELDS.join(' ')),
    ...only(plan, 'lastDoneAt lastDoneKm lastDoneHours nextDueAt nextDueKm nextDueHours awaitsReading active'),
    rhythm: plan.schedule === 'fixed' && plan.scheduledFor,
    assignee: db.get('user', plan.assigneeId)?.displayName,
    contract: db.get('contract', plan.contractId)?.number,
    covers: plan.coversPlanIds.map((id) => db.get('preventivePlan', id).title),
  });
  return inOrder(
    [...db.all('equipment'), ...db.all('vehicle')].map((machine) => ({
      ...only(machine, 'name serial manufacturer capacity warrantyEnd hours plate model year odometerKm status'),
      unit: db.get('unit', machine.unitId).name,
      asset: machine.assetId && only(db.get('asset', machine.assetId), 'tag name location'),
      plans: inOrder(db.find('preventivePlan', 'targetId', machine.id).map(planOf)),
    })),
  );
}

test.each(everyLanguage())('exports in $tag change nothing in their own organisation', async (language) => {
  for (const file of await filesIn(language))
    expect(await imported(source, file), file.text).toMatchObject({ ...CLEAN, unchanged: file.count });
});

test.each(everyLanguage())('exports in $tag make the same machines and plans in an empty one', async (language) => {
  const { admin } = await emptyTown();
  for (const file of await filesIn(language)) expect(await imported(admin, file), file.text).toMatchObject(CLEAN);
  expect(await machinesOf(admin)).toEqual(await machinesOf(source));
});
