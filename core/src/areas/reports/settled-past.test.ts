import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { addDays } from '../../values/dates';
import { missingRuns, runIdOf } from '../fleet/schedule';
import { countIdFor } from '../stocktakes';
import { REPORT_KINDS, REPORTS } from './catalogue';

const FIRST_DAY = '2026-12-01';
const todayIn = (world) => world.now.slice(0, 10);

/** A report as a reader gets it, with every row. */
function printed(world, kind, filter) {
  const report = REPORTS[kind].compute(world, filter, { timeZone: 'UTC', currency: 'USD', today: todayIn(world) });
  return { ...report, tables: report.tables.map((table) => ({ ...table, rows: table.rows.slice() })) };
}

/** Moves the clock on, and does what the server's jobs would. */
function travel(world, date) {
  world.now = `${date}T09:00:00.000Z`;
  for (const { id, routeId, date: day } of missingRuns(world, date)) {
    world.must(['routeRun create', id, { routeId, date: day }], world.system);
  }
  for (const { id } of world.all('preventivePlan')) world.must(['preventivePlan catchUp', id, {}], world.system);
}

const DECEMBER = { from: FIRST_DAY, to: '2026-12-31' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const inDecember = () => new TestWorld({ now: `${FIRST_DAY}T09:00:00.000Z` });
const rowsOf = (world, kind, period, title) =>
  printed(world, kind, period).tables.find((table) => table.title === title).rows;

test("a truck's order and its December expense stay with the unit that had the truck in December", () => {
  const world = inDecember();
  const truck = world.add('vehicle', { plate: 'TRUCK', unitId: world.unitA });
  const order = world.add('workOrder', { title: 'Brakes', targetType: 'vehicle', targetId: truck.id });
  const contract = world.add('contract', { supplierName: 'Garage', originalValueCents: 900 });
  const spend = (valueCents) => world.add('expense', { contractId: contract.id, workOrderId: order.id, valueCents });
  spend(100);
  travel(world, '2027-01-05');
  world.must(['vehicle update', truck.id, { unitId: world.unitB }]);
  spend(30);
  expect(rowsOf(world, 'financial', DECEMBER, 'By unit (USD)')).toEqual([['Unit A', 100, 0]]);
  expect(rowsOf(world, 'financial', DECEMBER, 'Contracts (USD)')).toEqual([['Garage', '', 100, 900, 100, 0, 800, 11]]);
  expect(rowsOf(world, 'maintenance', DECEMBER, 'By unit')).toEqual([['Unit A', 1, 0, 0, 0, 1, 0]]);
  expect(rowsOf(world, 'financial', JANUARY, 'By unit (USD)')).toEqual([['Unit B', 30, 0]]);
  expect(rowsOf(world, 'maintenance', JANUARY, 'By unit')).toEqual([['Unit B', 0, 0, 0, 0, 1, 0]]);
});

test("December's work that is typed up after a move is charged to the unit where it was done", () => {
  const world = inDecember();
  const { unitA, unitB } = world;
  const van = world.add('vehicle', { plate: 'VAN', unitId: unitA });
  const desk = world.add('asset', { tag: 'D', name: 'Desk', unitId: unitA });
  travel(world, '2027-01-05');
  world.must(['vehicle update', van.id, { unitId: unitB }]);
  world.must(['asset move', desk.id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
  for (const [targetType, { id }] of Object.entries({ vehicle: van, asset: desk })) {
    world.add('maintenanceRecord', { targetType, targetId: id, doneAt: '2026-12-10', costCents: 50 });
  }
  expect(rowsOf(world, 'maintenance', DECEMBER, 'By unit')).toEqual([['Unit A', 0, 0, 2, 0, 0, 100]]);
});

test('a service from before a van was registered adds no kilometres', () => {
  const world = inDecember();
  const van = world.add('vehicle', { plate: 'VAN', unitId: world.unitA, odometerKm: 80_000 });
  world.add('maintenanceRecord', { targetType: 'vehicle', targetId: van.id, doneAt: '2026-06-10', odometerKm: 70_000 });
  expect(rowsOf(world, 'fleet', DECEMBER, 'Vehicles')).toEqual([['VAN', '', 'Unit A', 0, 0, 0, 0]]);
  world.add('odometerReading', { vehicleId: van.id, km: 80_040 });
  expect(rowsOf(world, 'fleet', DECEMBER, 'Vehicles')).toEqual([['VAN', '', 'Unit A', 1, 40, 0, 0]]);
});

test("a deleted route's missed runs stay in the report, under its name", () => {
  const world = inDecember();
  const route = world.add('route', { name: 'Parks', unitId: world.unitA, scheduleDays: [2] });
  travel(world, '2026-12-15');
  world.must(['route delete', route.id, {}]);
  expect(rowsOf(world, 'fleet', DECEMBER, 'Routes')).toEqual([['Parks', 'Unit A', 0, 0, 2, 0, 0]]);
});

test("an order that its plan withdraws in January was still open in December, and counts as January's cancellation", () => {
  const world = inDecember();
  const pump = world.add('equipment', { name: 'Pump', unitId: world.unitA });
  const service = { title: 'Service', intervalDays: 90, leadDays: 30, nextDueAt: '2027-01-20' };
  const plan = world.add('preventivePlan', { ...service, targetType: 'equipment', targetId: pump.id });
  travel(world, '2026-12-28');
  travel(world, '2027-01-05');
  world.must(['preventivePlan update', plan.id, { nextDueAt: '2027-06-01' }]);
  expect(world.all('workOrder')).toEqual([]);
  expect(rowsOf(world, 'maintenance', DECEMBER, 'By unit')).toEqual([['Unit A', 1, 0, 0, 0, 1, 0]]);
  expect(rowsOf(world, 'maintenance', JANUARY, 'By unit')).toEqual([['Unit A', 0, 0, 0, 1, 0, 0]]);
});

const TARGETS = ['asset', 'equipment', 'vehicle'];
const lines = (cents) => [{ description: 'Work', qty: 1, unitPriceCents: cents, totalCents: cents }];
const unfinished = ({ status }) => status !== 'done' && status !== 'cancelled';

const NOTHING = Symbol('nothing');

/**
 * What people do, in every area. Each gives the ops of one action, or throws NOTHING if there is nothing to do it to.
 * Only these corrections are left out, and they are listed in docs/reports.md:
 *
 * 1. An entry that is dated in the past.
 * 2. Editing a name, a category, a value, a contract's terms, an expense, or the time zone or currency.
 * 3. Deleting, voiding or correcting an entry, or undoing the closing of a budget.
 * 4. Reopening a finished order, or changing its costs.
 * 5. Settling a run after its day.
 */
function actionsIn(world, n) {
  const today = todayIn(world);
  const among = (items, by = n) => {
    if (items.length === 0) throw NOTHING;
    return items[by % items.length];
  };
  const any = (entity, fits = () => true) => among(world.all(entity).filter(fits));
  const unitId = among(world.all('unit'), n >> 3).id;
  const create = (entity, payload) => [[`${entity} create`, world.newId(), payload]];
  const on = (entity, op, payloadFor = () => ({}), fits = undefined) => {
    const record = any(entity, fits);
    return [[`${entity} ${op}`, record.id, payloadFor(record)]];
  };
  const target = (types = TARGETS) => {
    const targetType = among(types, n >> 5);
    return { targetType, targetId: any(targetType).id };
  };
  const reason = 'Because';
  const cents = 100 + (n % 900);
  const move = ({ unitId: fromUnitId }) => ({ fromUnitId, toUnitId: unitId, reason });
  const answer = (op) =>
    on(
      'transfer',
      op,
      (transfer) => ({ assetIds: transfer.lines.map(({ assetId }) => assetId) }),
      ({ status }) => status === 'in_transit',
    );
  const run = (from, to) =>
    on(
      'routeRun',
      'status',
      (each) => {
        const vehicle = world.get('vehicle', each.vehicleId ?? world.get('route', each.routeId)?.vehicleId);
        return { from, to, km: vehicle ? vehicle.odometerKm + 7 : null };
      },
      ({ date, status }) => date === today && status === from,
    );
  const orderStep = (from, to) =>
    on(
      'workOrder',
      'status',
      () => ({ from, to, reason }),
      ({ status }) => status === from,
    );

  return {
    'add a unit': () => create('unit', { name: `Unit ${n}` }),
    'register an asset': () =>
      create('asset', {
        tag: `T${n}`,
        name: 'Desk',
        unitId,
        valueCents: cents,
        category: among(['Furniture', 'furniture', null]),
      }),
    'move an asset': () => on('asset', 'move', move),
    'lend an asset': () => on('asset', 'move', (asset) => ({ ...move(asset), returnBy: addDays(today, 5) })),
    'undo a move': () =>
      on(
        'asset',
        'reverse',
        (asset) => ({ movementId: asset.lastMovementId }),
        (asset) => asset.lastMovementId,
      ),
    'dispose of an asset': () => on('asset', 'status', ({ status }) => ({ from: status, to: 'disposed', reason })),
    'send a transfer': () =>
      create('transfer', { ...move(any('asset')), assetIds: [any('asset').id], withReceipt: true }),
    'receive a transfer': () => answer('receive'),
    'refuse a transfer': () => answer('refuse'),
    'count a unit': () => {
      const id = countIdFor(world, unitId);
      return [
        ['stocktake create', id, { unitId }],
        ['stocktake scan', id, { codes: [any('asset').tag] }],
        ['stocktake close', id, {}],
      ];
    },
    "accept a count's correction": () =>
      on('stocktake', 'accept', () => ({ assetIds: world.all('asset').map(({ id }) => id) })),
    'register a machine': () => create('equipment', { name: 'Pump', unitId, assetId: any('asset').id, hours: 10 }),
    'read an hour meter': () =>
      create('meterReading', { equipmentId: any('equipment').id, hours: (any('equipment').hours ?? 0) + 60 }),

    'add a plan': () =>
      create('preventivePlan', {
        title: 'Service',
        intervalDays: 10,
        nextDueAt: addDays(today, n % 9),
        ...target(['equipment', 'vehicle']),
      }),
    'move a due date': () => on('preventivePlan', 'update', () => ({ nextDueAt: addDays(today, n % 20) })),
    'stop or start a plan': () => on('preventivePlan', 'update', ({ active }) => ({ active: !active })),
    'pause a plan': () => on('preventivePlan', 'pause', () => ({ resumesOn: addDays(today, 15) })),
    'resume a plan': () => on('preventivePlan', 'resume'),
    'postpone a service': () => on('preventivePlan', 'postpone', () => ({ to: addDays(today, 12), reason })),
    'skip a service': () => on('preventivePlan', 'skip', () => ({ reason })),
    'record a service': () => on('preventivePlan', 'record', () => ({ costCents: cents })),
    'delete a plan': () => on('preventivePlan', 'delete'),

    'open an order on a building': () => create('workOrder', { title: 'Leak', unitId }),
    'report a defect': () => create('workOrder', { title: 'Noise', ...target() }),
    'move an order': () => on('workOrder', 'update', () => ({ unitId, targetType: 'none' }), unfinished),
    'cost an order': () =>
      create('costLine', { workOrderId: any('workOrder', unfinished).id, description: 'Part', unitPriceCents: cents }),
    'cancel an order': () => orderStep('open', 'cancelled'),
    'finish an order': () => {
      const { id } = any('workOrder', unfinished);
      return [
        ['workOrder status', id, { from: 'open', to: 'assigned' }],
        ['workOrder status', id, { from: 'assigned', to: 'in_progress' }],
        ...create('comment', { workOrderId: id, text: 'Mended' }),
        ['workOrder status', id, { from: 'in_progress', to: 'done' }],
      ];
    },
    'record work': () => create('maintenanceRecord', { ...target(), costCents: cents }),

    'add a contract': () => create('contract', { supplierName: `Supplier ${n}`, originalValueCents: 5000 }),
    'suspend or resume a contract': () =>
      on('contract', 'status', ({ status }) => ({ from: status, to: status === 'active' ? 'suspended' : 'active' })),
    'adjust a contract': () =>
      create('contractAdjustment', {
        contractId: any('contract').id,
        kind: among(['addendum', 'subtraction']),
        valueCents: cents,
      }),
    'add a budget': () =>
      create('budget', { contractId: any('contract').id, lines: lines(cents), workOrderId: any('workOrder').id }),
    'approve a budget': () => on('budget', 'status', () => ({ from: 'draft', to: 'approved' })),
    'close a budget': () => on('budget', 'close'),
    'pay a budget': () =>
      create('expense', { contractId: any('budget').contractId, budgetId: any('budget').id, valueCents: 60 }),
    'pay for an order': () =>
      create('expense', { contractId: any('contract').id, workOrderId: any('workOrder').id, valueCents: cents }),

    'register a vehicle': () => create('vehicle', { plate: `V${n}`, unitId, odometerKm: 1000 }),
    'move a vehicle': () => on('vehicle', 'update', () => ({ unitId })),
    'retire or restore a vehicle': () =>
      on('vehicle', 'update', ({ status }) => ({ status: status === 'active' ? 'inactive' : 'active' })),
    'log a trip': () => create('odometerReading', { vehicleId: any('vehicle').id, km: any('vehicle').odometerKm + 25 }),
    'add a route': () =>
      create('route', { name: `Route ${n}`, vehicleId: any('vehicle').id, scheduleDays: [0, 1, 2, 3, 4, 5] }),
    'change a route': () => on('route', 'update', () => ({ unitId, vehicleId: null, scheduleDays: [n % 7] })),
    'delete a route': () => on('route', 'delete'),
    'add a run': () => [['routeRun create', runIdOf(any('route').id, today), { routeId: any('route').id }]],
    'drive a run': () =>
      [...run('planned', 'running')].flatMap((start) => [
        start,
        [start[0], start[1], { ...start[2], from: 'running', to: 'done' }],
      ]),
    'skip a run': () => run('planned', 'skipped'),
  };
}

function act(world, name, n) {
  try {
    const outcomes = actionsIn(world, n)
      [name]()
      .map((intent) => world.attempt(intent));
    return outcomes.at(-1).result === 'applied';
  } catch (thrown) {
    if (thrown !== NOTHING) throw thrown;
    return false;
  }
}

const FIRST_STEPS = [
  'register an asset',
  'register a machine',
  'register a vehicle',
  'add a plan',
  'add a route',
  'report a defect',
  'add a contract',
  'add a budget',
];

test('nothing but a correction changes a report for a period that has ended', () => {
  const names = Object.keys(actionsIn(inDecember(), 0));
  const applied = new Set();
  const action = fc.tuple(fc.constantFrom(...names), fc.nat(9999));
  const day = fc.record({
    actions: fc.array(action, { minLength: 4, maxLength: 20 }),
    wait: fc.integer({ min: 1, max: 6 }),
  });
  const holds = fc.property(fc.array(day, { minLength: 5, maxLength: 8 }), (days) => {
    const world = inDecember();
    for (const name of FIRST_STEPS) act(world, name, 0);
    const signedOff = [];
    for (const { actions, wait } of days) {
      const from = todayIn(world);
      for (const [name, n] of actions) if (act(world, name, n)) applied.add(name);
      const to = addDays(from, wait - 1);
      travel(world, addDays(to, 1));
      for (const filter of [
        { from, to },
        { from: FIRST_DAY, to, unitId: world.unitA },
      ]) {
        for (const kind of REPORT_KINDS) signedOff.push({ kind, filter, report: printed(world, kind, filter) });
      }
    }
    for (const { kind, filter, report } of signedOff) {
      expect(printed(world, kind, filter), `${kind} to ${filter.to}`).toEqual(report);
    }
  });
  fc.assert(holds, { seed: 13, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) });
  expect(names.filter((name) => !applied.has(name))).toEqual([]);
}, 120_000);
