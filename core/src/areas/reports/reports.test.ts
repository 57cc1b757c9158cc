import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { documentAsHtml, tablesAsCsv } from '../../documents';
import { TestWorld } from '../../testing';
import { assetCategories, registerList } from '../assets/asset-list';
import { runIdOf } from '../fleet/schedule';
import { REPORT_KINDS, REPORTS } from './catalogue';
import { periodPresets, periodProblem } from './period';
import { countFigure, largestBars } from './report';
import { reportDocument, reportFileName } from './report-document';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const SETTING = { timeZone: 'UTC', currency: 'EUR', today: '2027-04-15' };
const march = (world, kind, more = {}) => REPORTS[kind].compute(world, { ...MARCH, ...more }, SETTING);
const totalsOf = ({ totals }) => Object.fromEntries(totals.map(({ label, value }) => [label, value]));
const tableOf = ({ tables }, title) => tables.find((table) => table.title === title);
const travel = (world, date) => (world.now = `${date}T09:00:00.000Z`);

function finish(world, { id }, qty, unitPriceCents) {
  world.must(['workOrder status', id, { from: 'open', to: 'assigned', assigneeId: world.admin.id }]);
  world.must(['workOrder status', id, { from: 'assigned', to: 'in_progress' }]);
  world.add('comment', { workOrderId: id, text: 'Mended' });
  world.add('costLine', { workOrderId: id, description: 'Parts', qty, unitPriceCents });
  world.must(['workOrder status', id, { from: 'in_progress', to: 'done' }]);
}

test('the maintenance report counts each job once, under the unit where it was done', () => {
  const world = new TestWorld({ now: '2027-02-20T09:00:00.000Z' });
  const { unitA, unitB } = world;
  const pump = world.add('asset', { tag: 'P1', name: 'Pump', unitId: unitA });
  const onPump = { targetType: 'asset', targetId: pump.id };
  const order = (title, place) => world.add('workOrder', { title, ...place });
  finish(world, order('Done in February', { unitId: unitA }), 1, 99_900);
  const leak = order('Leaking pump', onPump);

  travel(world, '2027-03-10');
  finish(world, leak, 2.5, 1005);
  finish(world, order('Broken window', { unitId: unitB }), 2, 4000);
  world.add('maintenanceRecord', { ...onPump, kind: 'preventive', costCents: 700 });
  world.must(['workOrder status', order('Not needed', { unitId: unitB }).id, { from: 'open', to: 'cancelled' }]);
  const reopened = order('Noisy pump', onPump);
  finish(world, reopened, 1, 55_500);
  world.must(['asset move', pump.id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
  world.must(['workOrder status', reopened.id, { from: 'done', to: 'in_progress' }]);
  const late = order('Done in April', { unitId: unitA });
  travel(world, '2027-04-02');
  finish(world, late, 1, 11_100);

  const all = march(world, 'maintenance');
  expect(totalsOf(all)).toEqual({
    'Orders opened': 4,
    'Jobs done': 3,
    'Open at the end': 2,
    'Cost of jobs done': 2513 + 8000 + 700,
  });
  expect(tableOf(all, 'By unit').rows).toEqual([
    ['Unit A', 2, 1, 1, 0, 1, 3213],
    ['Unit B', 2, 0, 1, 1, 1, 8000],
  ]);
  expect(tableOf(all, 'Jobs done').totals.at(-1)).toBe(11_213);
  expect(
    tableOf(march(world, 'maintenance', { unitId: unitA }), 'Jobs done')
      .rows.slice()
      .map((row) => row.slice(1, 5)),
  ).toEqual([
    ['#2 Leaking pump', 'Corrective', 'P1 Pump', 'Unit A'],
    ['Preventive maintenance', 'Preventive', 'P1 Pump', 'Unit A'],
  ]);
});

function withContracts(suppliers = ['Roofers', 'Lifts']) {
  const world = new TestWorld({ now: '2027-04-10T09:00:00.000Z' });
  const contract = (supplierName, currency, originalValueCents) =>
    world.add('contract', { supplierName, currency, originalValueCents }).id;
  const [euros, dollars] = [contract(suppliers[0], 'EUR', 1_000_000), contract(suppliers[1], 'USD', 500_000)];
  const workOrderId = world.add('workOrder', { title: 'Leaking roof', unitId: world.unitB }).id;
  const spend = (contractId, date, valueCents, more = {}) =>
    world.add('expense', { contractId, date, valueCents, description: 'Invoice', ...more });
  world.add('contractAdjustment', { contractId: euros, kind: 'addendum', valueCents: 200_000 });
  spend(euros, '2027-02-28', 7_000);
  spend(euros, '2027-03-01', 100_000, { workOrderId });
  spend(euros, '2027-03-31', 25_050);
  spend(euros, '2027-04-01', 3_000);
  spend(dollars, '2027-03-15', 40_000);
  return world;
}

test('the financial report keeps currencies apart, and shows what no unit bears as unallocated', () => {
  const world = withContracts();
  const all = march(world, 'financial');
  expect(totalsOf(all)).toEqual({
    'Spent (EUR)': 125_050,
    'Spent (USD)': 40_000,
    Expenses: 3,
    'Balance at the end (EUR)': 1_000_000 - 132_050,
    'Cost of jobs done': 0,
  });
  expect(tableOf(all, 'By unit (EUR)').rows).toEqual([
    ['Unit B', 100_000, 0],
    ['Unallocated', 25_050, 0],
  ]);
  const history = tableOf(all, 'Spending history (EUR)');
  expect(history.rows.slice(1, 2).map((row) => [row[0], row[4], row[5]])).toEqual([
    ['2027-03-31', 'Unallocated', 25_050],
  ]);
  expect(history.totals).toEqual(['Total', null, null, null, null, 125_050]);
  expect(tableOf(all, 'Contracts (USD)')).toMatchObject({
    currency: 'USD',
    totals: ['Total', null, 40_000, 500_000, 40_000, 0, 460_000, null],
  });
  expect(totalsOf(march(world, 'financial', { unitId: world.unitB }))).toMatchObject({
    'Spent (EUR)': 100_000,
    Expenses: 1,
  });
  expect(totalsOf(march(world, 'financial', { unitId: world.unitA }))).toMatchObject({ 'Spent (EUR)': 0, Expenses: 0 });
});

test('suppliers named =1+1 and <b> stay text in CSV and on the printed page', () => {
  const world = withContracts(['<b>', '=1+1']);
  const document = reportDocument(world, 'financial', MARCH, march(world, 'financial'), SETTING.today);
  const cells = Papa.parse(tablesAsCsv(document.tables)).data.flat();
  expect(cells).toEqual(expect.arrayContaining(["'=1+1", '<b>', '1250.50']));
  expect(cells).not.toContain('=1+1');
  const page = documentAsHtml(document, { name: 'Test Town', currency: 'EUR' });
  expect(page).not.toContain('<b>');
  expect(page).toContain('&lt;b&gt;');
  expect(page).toContain('>=1+1<');
  expect(page).not.toContain('€400.00');
});

test('the fleet report leaves kilometres and costs with the unit that had the vehicle', () => {
  const world = new TestWorld({ now: '2027-02-20T09:00:00.000Z' });
  const van = world.add('vehicle', { plate: 'VAN-1', model: 'Van', unitId: world.unitA, odometerKm: 1000 });
  world.add('vehicle', { plate: 'CAR-2', model: 'Car', unitId: world.unitB });
  const read = (km) => world.add('odometerReading', { vehicleId: van.id, km });
  const repair = (costCents) => world.add('maintenanceRecord', { targetType: 'vehicle', targetId: van.id, costCents });
  read(1100);

  travel(world, '2027-03-01');
  const route = world.add('route', { name: 'Parks', vehicleId: van.id, scheduleDays: [1] });
  world.must(['routeRun status', runIdOf(route.id, '2027-03-01'), { from: 'planned', to: 'running', km: 1100 }]);
  world.must(['routeRun status', runIdOf(route.id, '2027-03-01'), { from: 'running', to: 'done', km: 1130 }]);
  const [rainedOff] = ['2027-03-08', '2027-03-15'].map((date) => world.add('routeRun', { routeId: route.id, date }));
  world.must(['routeRun status', rainedOff.id, { from: 'planned', to: 'skipped' }]);
  read(1200);
  repair(12_000);
  travel(world, '2027-03-20');
  world.must(['vehicle update', van.id, { unitId: world.unitB }]);
  read(1450);
  world.must(['odometerReading void', read(1900).id, {}]);
  repair(3_000);
  travel(world, '2027-04-01');
  read(1500);

  const all = march(world, 'fleet');
  expect(totalsOf(all)).toEqual({ Kilometres: 350, Trips: 3, 'Runs done': 1, 'Maintenance cost': 15_000 });
  expect(tableOf(all, 'Vehicles').rows).toEqual([
    ['CAR-2', 'Car', 'Unit B', 0, 0, 0, 0],
    ['VAN-1', 'Van', 'Unit A', 2, 100, 1, 12_000],
    ['VAN-1', 'Van', 'Unit B', 1, 250, 1, 3_000],
  ]);
  expect(tableOf(all, 'Routes').rows).toEqual([['Parks', 'Unit A', 1, 1, 1, 0, 30]]);
  expect(totalsOf(march(world, 'fleet', { unitId: world.unitB }))).toEqual({
    Kilometres: 250,
    Trips: 1,
    'Runs done': 0,
    'Maintenance cost': 3_000,
  });
});

test('spellings of a category are counted, filtered and suggested as one', () => {
  const world = new TestWorld();
  const spellings = ['furniture', 'Furniture', 'Furniture', ' FURNITURE ', 'Tools', ' ', null];
  spellings.forEach((category, at) =>
    world.add('asset', { tag: `T${at}`, name: 'Thing', unitId: world.unitA, category }),
  );
  expect(tableOf(march(world, 'inventory'), 'By category').rows).toEqual([
    ['No category', 2, 0],
    ['Furniture', 4, 0],
    ['Tools', 1, 0],
  ]);
  expect(assetCategories(world)).toEqual(['Furniture', 'Tools']);
  expect(registerList(world, '', { category: 'furniture' }, '2027-01-01').total).toBe(4);
});

test("an export is named for its unit, in characters that a file's name can hold", () => {
  const world = new TestWorld();
  const unitId = world.add('unit', { name: '../Saúde: "Norte"' }).id;
  expect(reportFileName(world, 'ledger', { ...MARCH, unitId })).toBe('ledger-Saúde-Norte-2027-03-01-to-2027-03-31');
  expect(reportFileName(world, 'ledger', MARCH)).toBe('ledger-2027-03-01-to-2027-03-31');
});

test.each(REPORT_KINDS)('the %s report of an empty organisation is all zeros', (kind) => {
  const { totals, tables } = march(new TestWorld(), kind);
  expect(totals.map(({ value }) => value)).toEqual([0, 0, 0, 0]);
  expect(tables.flatMap(({ rows }) => rows.slice())).toEqual([]);
});

test('a long chart gathers its small bars and keeps the sum', () => {
  const bars = largestBars(
    Array.from({ length: 12 }, (_, at) => [`Unit ${at}`, at]),
    countFigure,
  );
  expect(bars.map(({ value }) => value)).toEqual([11, 10, 9, 8, 7, 6, 5, 10]);
  expect(bars.at(-1).label).toBe('4 others');
});

test('presets reach across a new year, and a range that runs backwards is refused', () => {
  expect(periodPresets('2027-01-06').map(({ from, to }) => `${from} ${to}`)).toEqual([
    '2026-01-07 2027-01-06',
    '2027-01-01 2027-01-06',
    '2026-12-01 2026-12-31',
    '2027-01-01 2027-01-06',
    '2026-01-01 2026-12-31',
  ]);
  expect(periodProblem({ from: '2027-03-02', to: '2027-03-01' })).toBe('The first day must not be after the last');
  expect(periodProblem({ from: '2027-02-31', to: '2027-03-01' })).toBe('Choose a real date');
});
