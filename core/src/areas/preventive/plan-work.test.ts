import { describe, expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { occurrenceOfOrder, opsToStart, planOrderId, restartDate } from '.';

function duePlan(fields = {}) {
  const world = new PumpWorld();
  return { world, plan: world.addPlan({ intervalDays: 30, nextDueAt: '2027-03-05', ...fields }) };
}

const reopening = (id) => ['workOrder status', id, { from: 'done', to: 'in_progress' }];

describe('opening', () => {
  test('a technician opens, takes and starts work in one go, and the server adds no second order', () => {
    const { world, plan } = duePlan({ nextDueAt: '2027-03-20' });
    const technician = world.member('technician', [world.unitA]);
    world.start(plan, technician);
    world.goTo('2027-03-20');
    world.must(['preventivePlan open', plan.id, { occurrence: 1 }], technician);
    expect(world.all('workOrder')).toMatchObject([
      { id: planOrderId(plan.id, 1), status: 'in_progress', assigneeId: technician.id },
    ]);
  });

  test("others can't start a colleague's work, open another unit's, or steer a plan", () => {
    const world = new PumpWorld();
    const [owner, colleague] = [1, 2].map(() => world.member('technician', [world.unitA]));
    const plan = world.addPlan({ intervalDays: 30, assigneeId: owner.id });
    expect(opsToStart(world, colleague, plan())).toBeUndefined();
    expect(opsToStart(world, world.member('viewer'), plan())).toBeUndefined();
    const outsider = world.member('technician', [world.unitB]);
    expect(world.refusal(['preventivePlan open', plan.id, { occurrence: 1 }], outsider)).toBe('Plan not found');
    expect(world.refusal(['preventivePlan skip', plan.id, { reason: 'No' }], owner)).toMatch('may not skip');
    expect(world.refusal(['preventivePlan update', plan.id, { assigneeId: outsider.id }])).toMatch('Unit A');
  });

  test("a later occurrence can't be opened beside the current one", () => {
    const { world, plan } = duePlan();
    expect(world.attempt(['preventivePlan open', plan.id, { occurrence: 2 }]).result).toBe('conflict');
  });

  test('an offline start of work that was settled meanwhile gets a cancelled order, which keeps its notes', () => {
    const { world, plan } = duePlan({ nextDueAt: '2027-03-20' });
    const technician = world.member('technician', [world.unitA]);
    world.must(['preventivePlan record', plan.id, {}]);
    world.must(['preventivePlan open', plan.id, { occurrence: 1 }], technician);
    world.add('comment', { workOrderId: planOrderId(plan.id, 1), text: 'Seal worn' }, technician);
    expect(world.all('workOrder')).toMatchObject([{ status: 'cancelled' }]);
    expect(world.ledger(plan)).toEqual(['2027-03-20 done']);
    expect(plan().occurrence).toBe(2);
  });
});

describe('reopening', () => {
  test('voids the record, withdraws the untouched next order, and restores the date', () => {
    const { world, plan } = duePlan({ intervalDays: 7, schedule: 'fixed' });
    world.goTo('2027-03-15');
    const first = world.finish(plan);
    expect(world.all('workOrder')).toHaveLength(2);
    world.must(reopening(first));
    expect(plan()).toMatchObject({ nextDueAt: '2027-03-05', occurrence: 1, lastDoneAt: null });
    expect(world.all('workOrder')).toMatchObject([{ id: first }]);
    expect([world.all('maintenanceRecord'), world.ledger(plan)]).toEqual([[], ['2027-03-12 missed']]);
    world.finish(plan, { doneAt: '2027-03-05' });
    expect(world.ledger(plan)).toEqual(['2027-03-05 done']);
    expect(world.orderOf(plan)).toMatchObject({ number: 2, dueAt: '2027-03-12T23:59:59.999Z' });
  });

  test('is refused once the next service is under way', () => {
    const { world, plan } = duePlan();
    const first = world.finish(plan);
    world.start(plan);
    expect(world.refusal(reopening(first))).toMatch('a later service of its plan is under way or done');
    expect(world.all('maintenanceRecord')).toHaveLength(1);
  });
});

describe('skipping and postponing', () => {
  test('cancelling the order skips the service: a reason, no record, and the next date', () => {
    const { world, plan } = duePlan();
    const cancel = (reason) => ['workOrder status', world.orderOf(plan).id, { from: 'open', to: 'cancelled', reason }];
    expect(world.refusal(cancel(' '))).toMatch('Give a reason');
    world.must(cancel('Building closed'));
    expect(world.all('planOccurrence')).toMatchObject([{ outcome: 'skipped', reason: 'Building closed' }]);
    expect(plan()).toMatchObject({ nextDueAt: '2027-04-04', lastDoneAt: null, occurrence: 2 });
    expect(world.all('maintenanceRecord')).toEqual([]);
  });

  test('two managers who skip the same service skip one', () => {
    const { world, plan } = duePlan();
    const results = [1, 2].map(() => world.attempt(['preventivePlan skip', plan.id, { occurrence: 1, reason: 'No' }]));
    expect(results.map(({ result }) => result)).toEqual(['applied', 'conflict']);
  });

  test("postponing moves the order's date once, and compliance keeps the original", () => {
    const { world, plan } = duePlan();
    const postpone = (to) => ['preventivePlan postpone', plan.id, { to, reason: 'No parts' }];
    expect(world.refusal(postpone('2027-03-04'))).toBe('The new date must be after 5 March 2027');
    world.must(postpone('2027-03-25'));
    expect(world.orderOf(plan).dueAt).toBe('2027-03-25T23:59:59.999Z');
    expect(world.refusal(postpone('2027-03-28'))).toMatch('only once');
    world.goTo('2027-03-25');
    world.finish(plan);
    expect(world.ledger(plan)).toEqual(['2027-03-05 done late']);
    expect(plan()).toMatchObject({ postponedTo: null, nextDueAt: '2027-04-24' });
  });
});

describe('pausing', () => {
  test.each([
    ['floating', '2027-04-12'],
    ['fixed', '2027-05-04'],
  ])('moves a %s date to %s and withdraws its untouched order', (schedule, next) => {
    const { world, plan } = duePlan({ schedule });
    world.must(['preventivePlan pause', plan.id, { resumesOn: '2027-04-12' }]);
    expect([plan().nextDueAt, world.all('workOrder')]).toEqual([next, []]);
    world.goTo(next);
    world.finish(plan);
    expect(world.ledger(plan)).toEqual([`${next} done`]);
  });

  test('resuming early brings the date back', () => {
    const { world, plan } = duePlan();
    world.must(['preventivePlan pause', plan.id, { resumesOn: '2027-04-12' }]);
    world.goTo('2027-03-03');
    world.must(['preventivePlan resume', plan.id, {}]);
    expect(world.orderOf(plan)).toMatchObject({ number: 1, dueAt: '2027-03-05T23:59:59.999Z' });
  });

  test("leaves overdue work overdue, and can't be dated back", () => {
    const { world, plan } = duePlan();
    world.goTo('2027-03-10');
    const pause = (from) => ['preventivePlan pause', plan.id, { from, resumesOn: '2027-04-12' }];
    expect(world.refusal(pause('2027-03-01'))).toBe("A pause can't start in the past");
    world.must(pause(null));
    expect(world.orderOf(plan).dueAt).toBe('2027-03-05T23:59:59.999Z');
  });
});

describe('work recorded afterwards', () => {
  test('settles the plan on the day that it was done, in place of the open order', () => {
    const { world, plan } = duePlan();
    world.goTo('2027-03-20');
    world.must(['preventivePlan record', plan.id, { doneAt: '2027-03-04', costCents: 4500 }]);
    expect(world.ledger(plan)).toEqual(['2027-03-05 done']);
    expect([plan().nextDueAt, world.all('workOrder')]).toEqual(['2027-04-03', []]);
    const [record] = world.all('maintenanceRecord');
    expect(record).toMatchObject({ planId: plan.id, kind: 'preventive', costCents: 4500 });

    world.must(['preventivePlan unrecord', plan.id, { recordId: record.id }]);
    expect(world.orderOf(plan)).toMatchObject({ number: 1, dueAt: '2027-03-05T23:59:59.999Z' });
    expect([world.ledger(plan), world.all('maintenanceRecord')]).toEqual([[], []]);
  });

  test('that is older than the last, or the same sheet entered twice, never moves the plan', () => {
    const { world, plan } = duePlan({ schedule: 'fixed' });
    for (const doneAt of ['2027-03-01', '2027-03-01', '2027-01-10'])
      world.must(['preventivePlan record', plan.id, { doneAt }]);
    expect(plan()).toMatchObject({ nextDueAt: '2027-04-04', occurrence: 2 });
    expect(world.all('maintenanceRecord')).toHaveLength(3);
  });

  test('is refused while the order is under way', () => {
    const { world, plan } = duePlan();
    world.start(plan);
    expect(world.refusal(['preventivePlan record', plan.id, {}])).toMatch('Finish that order instead');
    expect(world.all('maintenanceRecord')).toEqual([]);
  });
});

describe('editing', () => {
  test('reaches an untouched order, which keeps its id and its checklist', () => {
    const { world, plan } = duePlan({ checklist: [{ text: 'Old step' }] });
    const { id } = world.orderOf(plan);
    const assigneeId = world.member('technician', [world.unitA]).id;
    const changes = { title: 'Overhaul', nextDueAt: '2027-03-07', assigneeId, checklist: [{ text: 'New step' }] };
    world.must(['preventivePlan update', plan.id, changes]);
    const order = world.orderOf(plan);
    expect(order).toMatchObject({ id, title: 'Overhaul: Pump', status: 'assigned', dueAt: '2027-03-07T23:59:59.999Z' });
    expect(occurrenceOfOrder(world, order)).toMatchObject({ assigneeId, checklist: [{ text: 'Old step' }] });
  });

  test('a new interval counts from the last service', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalDays: 30, intervalHours: 100, lastDoneAt: '2027-02-01', lastDoneHours: 0 });
    world.must(['preventivePlan update', plan.id, { intervalMonths: 6, intervalHours: 250 }]);
    expect(plan()).toMatchObject({ intervalDays: null, nextDueAt: '2027-08-01', nextDueHours: 250 });
    expect(world.all('workOrder')).toEqual([]);
  });

  test('stopping withdraws the order, and starting again brings it back', () => {
    const { world, plan } = duePlan();
    world.must(['preventivePlan update', plan.id, { active: false }]);
    world.goTo('2027-03-04');
    expect(world.all('workOrder')).toEqual([]);
    world.must(['preventivePlan update', plan.id, { active: true }]);
    expect(world.all('workOrder')).toHaveLength(1);
  });

  test("a plan can be deleted with its untouched order, but not while it's under way", () => {
    const { world, plan } = duePlan();
    const busy = world.addPlan({ intervalDays: 7, coversPlanIds: [plan.id] });
    world.start(busy);
    expect(world.refusal(['preventivePlan delete', busy.id, {}])).toMatch('Finish or cancel its order first');
    world.must(['preventivePlan delete', plan.id, {}]);
    expect(world.all('workOrder')).toMatchObject([{ planId: busy.id }]);
    expect(busy().coversPlanIds).toEqual([]);
  });
});

describe('with its asset', () => {
  function tagged() {
    const world = new PumpWorld();
    const assetId = world.newId();
    world.must(['equipment tag', world.pump, { assetId, tag: 'P1' }]);
    const assigneeId = world.member('technician', [world.unitA]).id;
    return { world, assetId, plan: world.addPlan({ intervalDays: 30, nextDueAt: '2027-03-05', assigneeId }) };
  }

  test('open work follows a move, and settled work stays with the unit where it was done', () => {
    const { world, assetId, plan } = tagged();
    world.finish(plan);
    world.goTo('2027-03-30');
    world.must(['asset move', assetId, { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed' }]);
    expect(world.all('planOccurrence')).toMatchObject([
      { outcome: 'done', unitId: world.unitA },
      { outcome: 'open', unitId: world.unitB, assigneeId: null },
    ]);
  });

  test("disposal stops the plan and cancels its order, which doesn't count as skipped", () => {
    const { world, assetId, plan } = tagged();
    world.start(plan);
    world.must(['asset status', assetId, { from: 'in_use', to: 'disposed', reason: 'Burnt out' }]);
    world.goTo('2028-01-01');
    expect([plan().active, world.ledger(plan)]).toEqual([false, []]);
    expect(world.all('workOrder')).toMatchObject([{ status: 'cancelled' }]);
    expect(world.refusal(['preventivePlan update', plan.id, { active: true }])).toMatch('disposed of');
  });
});

test.each([
  ['floating', '2027-09-20'],
  ['fixed', '2027-10-10'],
])('a %s plan that stood still for half a year starts again on %s, with nothing missed', (schedule, date) => {
  const world = new PumpWorld();
  const plan = world.addPlan({ intervalMonths: 1, nextDueAt: '2027-03-10', schedule });
  world.must(['preventivePlan update', plan.id, { active: false }]);
  world.goTo('2027-09-20');
  world.must(['preventivePlan update', plan.id, { active: true, nextDueAt: restartDate(plan(), '2027-09-20') }]);
  world.finish(plan);
  expect(world.ledger(plan)).toEqual([`${date} done`]);
});

test('work that was too old to move its plan can be deleted from the history', () => {
  const { world, plan } = duePlan({ lastDoneAt: '2027-02-03' });
  world.must(['preventivePlan record', plan.id, { doneAt: '2027-01-04' }]);
  world.must(['maintenanceRecord delete', world.all('maintenanceRecord')[0].id, {}]);
  expect([world.all('maintenanceRecord'), plan().nextDueAt]).toEqual([[], '2027-03-05']);
});
