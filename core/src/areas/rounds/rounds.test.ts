import { describe, expect, test } from 'vitest';
import { documentAsHtml } from '../../documents/printed-document';
import { PlanWorld } from '../../testing/plan-world';
import { agendaOf } from '../agenda/agenda';
import { complianceOf } from '../compliance/compliance';
import { currentOrderId } from '../preventive/occurrences';
import { orderSteps } from '../work-orders/order-facts';
import { likeMachines } from './like-machines';
import { byBuilding, lastStation, nextStation, stationByCode, stationsOf, unfinishedRounds } from './round-view';
import { checkOf, linesOfJob, passesFor, stepsToAsk } from './station-answers';
import { workOf } from './visits';
import { workSheet } from './work-sheet';

const WORK = 'Extinguisher check';
const SEAL = { id: 'seal', text: 'Seal intact', kind: 'passFail', required: true };
const CHECKLIST = [SEAL, { id: 'sign', text: 'Sign the tag' }];

function school(checklist = CHECKLIST, routine = {}) {
  const world = new PlanWorld('2027-03-01');
  const [ana, ben] = [world.member('technician', [world.unitA]), world.member('technician', [world.unitA])];
  const plans = ['Room 10', 'Room 2', 'room 2', null].map((location, at) => {
    const place = { name: 'Extinguisher', unitId: world.unitA };
    const assetId = world.add('asset', { ...place, tag: `E-${at}`, location }).id;
    const targetId = world.add('equipment', { ...place, assetId }).id;
    return world.plan(WORK, { targetId, intervalMonths: 1, nextDueAt: '2027-03-01', checklist, ...routine });
  });
  const key = { unit: world.unitA, work: WORK };
  const jobs = plans.map(({ id, occurrence }) => ({ planId: id, occurrence }));
  return {
    world,
    ana,
    ben,
    plans,
    stations: (by = ana) => stationsOf(world, by, key, world.viewpoint),
    pass: (plan, by = ana) => world.attempt(checkOf(plan, passesFor(plan.checklist.map((step) => ({ step })))), by),
    fail: (plan, by = ana) => world.attempt(checkOf(plan, [{ step: plan.checklist[0], value: 'fail' }]), by),
    mark: (op, plan, by = ana) => world.attempt([`preventivePlan ${op}`, plan.id, { occurrence: plan.occurrence }], by),
    finish: (by = ana, note = 'Monthly round') =>
      world.attempt(['round create', world.newId(), { unitId: world.unitA, title: WORK, jobs, note }], by),
    correctives: () => world.all('workOrder').filter(({ type }) => type === 'corrective'),
    orderOf: (plan) => world.get('workOrder', currentOrderId(plan)),
  };
}

describe('a round', () => {
  test.each([
    [['Extinguisher 1', 'extinguisher 2'], 'Extinguishers', '2 extinguishers'],
    [['Extintor de incêndio', 'Extintor de incêndio'], 'Extintores de incêndio', '2 extintores de incêndio'],
    [['UPS unit', 'UPS unit B-2'], 'UPS units', '2 UPS units'],
    [['Extinguisher, 6 kg', 'Extinguisher, foam'], 'Fire safety', '2 × Extinguisher'],
    [['Extinguisher'], 'Extinguishers', '1 × Extinguisher'],
    [['Boiler', 'Pump'], 'Pumps', '2 machines'],
  ])('is named for its machines: %j in %s are "%s"', (names, category, expected) => {
    const world = new PlanWorld('2027-03-01');
    const plans = names.map((name, at) => {
      const assetId = world.add('asset', { tag: `T${at}`, name, category, unitId: world.unitA }).id;
      return { targetType: 'equipment', targetId: world.add('equipment', { name, assetId, unitId: world.unitA }).id };
    });
    expect(likeMachines(world, plans)).toBe(expected);
  });

  test('goes room by room, stays in the room of the last machine, and finds a machine by its tag', () => {
    const { world, ana, plans, stations, pass } = school();
    expect(stations().map(({ machine }) => machine.tag)).toEqual(['E-1', 'E-2', 'E-0', 'E-3']);
    pass(plans[2]);
    const now = stations();
    expect(nextStation(now, lastStation(now, ana.id)).machine.tag).toBe('E-1');
    expect(stationByCode(world, now, ' e-0 ').id).toBe(plans[0].id);
    expect(stationByCode(world, now, 'E-9')).toBeUndefined();
    expect(unfinishedRounds(world, ana.id)).toEqual([{ unit: world.unitA, work: WORK, checked: 1 }]);
    const lines = byBuilding(world, ana, agendaOf(world.outlooks), world.viewpoint);
    expect(lines.map(({ round }) => [round.jobs.length, round.done])).toEqual([[4, 1]]);
  });

  test('gives each machine its order, record and compliance as of its check, and one not found stays due', () => {
    const { world, ana, plans, stations, pass, fail, mark, finish, correctives, orderOf } = school();
    pass(plans[0]);
    pass(plans[1]);
    fail(plans[2]);
    mark('notFound', plans[3]);
    expect(stations().map(({ state }) => state)).toEqual(['passed', 'failed', 'passed', 'notFound']);
    expect(world.all('maintenanceRecord')).toEqual([]);

    world.goTo('2027-03-09');
    expect(finish(ana, ' ').result).toBe('rejected');
    expect(finish()).toMatchObject({ result: 'applied', notice: undefined });
    const [round] = world.all('round');
    expect(round.notFoundIds).toEqual([plans[3].targetId]);
    expect(workOf(world, 'roundId', round.id).map(({ record }) => [record.doneBy, record.notes])).toEqual(
      Array(3).fill([ana.id, 'Monthly round']),
    );
    const steps = orderSteps(world, orderOf(plans[0]).id);
    expect(steps.map(({ to }) => to)).toEqual(['assigned', 'in_progress', 'done']);
    expect(correctives().map(({ targetId }) => targetId)).toEqual([plans[2].targetId]);
    const { total } = complianceOf(world, { from: '2027-03-01', to: '2027-03-31' }, world.viewpoint);
    expect(total).toMatchObject({ due: 4, onTime: 3, overdue: 1 });
    expect(stations().map(({ id, state, stop }) => [id, state, stop.roundId])).toEqual([
      [plans[3].id, 'waiting', round.id],
    ]);
    finish();
    expect(world.all('maintenanceRecord')).toHaveLength(3);
  });

  test('a slip is taken back with its answers and its corrective order, but only by whoever made it', () => {
    const { world, ben, plans, stations, fail, mark, finish, correctives } = school();
    fail(plans[1]);
    mark('uncheck', plans[1], ben);
    expect(stations()[0].state).toBe('failed');
    expect(correctives()).toHaveLength(1);
    mark('uncheck', plans[1]);
    mark('notFound', plans[2]);
    mark('uncheck', plans[2]);
    expect(stations().map(({ state }) => state)).toEqual(Array(4).fill('waiting'));
    finish();
    expect([...correctives(), ...world.all('checklistAnswer'), ...world.all('maintenanceRecord')]).toEqual([]);
  });

  test('all pass makes up no number or photo, and a machine that lacks a required one is not checked', () => {
    const { world, plans, stations, pass } = school([
      SEAL,
      { id: 'bar', text: 'Pressure', kind: 'number', required: true },
      { id: 'photo', text: 'Gauge', kind: 'photo' },
      { id: 'words', text: 'Remarks', kind: 'text' },
    ]);
    expect(pass(plans[1]).notice).toBe('Answer the required step "Pressure" first');
    expect(stepsToAsk(linesOfJob(world, plans[1])).map(({ id }) => id)).toEqual(['bar', 'photo']);
    expect(stations()[0].state).toBe('waiting');
  });

  test("a meter's reading is checked at the machine, and logged when the round is finished", () => {
    const { world, ana, plans, finish } = school([], { intervalHours: 100 });
    world.add('meterReading', { equipmentId: plans[0].targetId, hours: 50 });
    expect(world.attempt(checkOf(plans[0], [], { reading: 40 }), ana).reason).toMatch(/at least the last one/);
    world.must(checkOf(plans[0], [], { reading: 60 }), ana);
    finish();
    expect(world.get('equipment', plans[0].targetId).hours).toBe(60);
    expect(world.get('preventivePlan', plans[0].id).nextDueHours).toBe(160);
  });

  test('after a meter is replaced, the reading is what the new one shows', () => {
    const { world, ana, plans, finish } = school([], { intervalHours: 100 });
    const { id, targetId } = plans[0];
    world.add('meterReading', { equipmentId: targetId, hours: 50 });
    world.must(['equipment replaceMeter', targetId, { finalHours: 50, hours: 0 }]);
    world.must(checkOf(plans[0], [], { reading: 10 }), ana);
    finish();
    const { nextDueHours } = world.get('preventivePlan', id);
    expect(nextDueHours - world.get('equipment', targetId).hours).toBe(100);
    expect(world.find('meterReading', 'equipmentId', targetId).at(-1).userId).toBe(ana.id);
  });

  test('a check outlives the stopping of its plan', () => {
    const { world, plans, stations, pass, finish, orderOf } = school();
    pass(plans[1]);
    world.must(['preventivePlan update', plans[1].id, { active: false }]);
    expect(stations().map(({ state }) => state)).toContain('passed');
    finish();
    expect(orderOf(plans[1]).status).toBe('done');
  });

  test.each([false, true])('of two checks the first stands and no fault is lost (finished between: %s)', (between) => {
    const { world, ana, ben, plans, pass, fail, mark, finish, correctives } = school();
    pass(plans[0]);
    fail(plans[1]);
    pass(plans[2]);
    mark('notFound', plans[3]);
    if (between) finish();
    expect(fail(plans[0], ben).notice).toMatch(/A colleague had already checked/);
    pass(plans[1], ben);
    mark('notFound', plans[1], ben);
    fail(plans[2], ben);
    mark('uncheck', plans[2], ben);
    pass(plans[3], ben);
    finish(ben);
    finish();
    const recordsOf = ({ targetId }) => world.find('maintenanceRecord', 'targetId', targetId);
    expect(plans.map((plan) => recordsOf(plan).map(({ doneBy }) => doneBy))).toEqual(
      [ana, ana, ana, ben].map(({ id }) => [id]),
    );
    expect(correctives().map(({ targetId }) => targetId)).toEqual([plans[1].targetId, plans[0].targetId]);
  });

  test("a colleague may lend a hand with someone's job, but an order that they have started stays theirs", () => {
    const { world, ana, ben, plans, stations, pass, finish, orderOf } = school();
    for (const plan of plans) world.must(['workOrder reassign', orderOf(plan).id, { assigneeId: ben.id }]);
    world.must(['workOrder status', orderOf(plans[1]).id, { from: 'assigned', to: 'in_progress' }], ben);
    expect(stations()).toHaveLength(3);
    plans.slice(0, 3).forEach((plan) => pass(plan));
    world.must(['preventivePlan skip', plans[2].id, { reason: 'Closed' }]);
    expect(finish().notice).toMatch(/^2 orders had been cancelled, or started by someone else/);
    expect(plans.slice(0, 3).map((plan) => [orderOf(plan).status, orderOf(plan).assigneeId])).toEqual([
      ['done', ana.id],
      ['in_progress', ben.id],
      ['cancelled', ben.id],
    ]);
    expect(world.all('maintenanceRecord')).toHaveLength(3);
    expect(world.all('notice').filter(({ finished }) => finished)).toHaveLength(2);
  });

  test('a technician of another unit can neither check its machines nor finish it', () => {
    const { world, plans, pass, mark, finish } = school();
    const stranger = world.member('technician', [world.unitB]);
    pass(plans[0]);
    expect(pass(plans[1], stranger).result).toBe('rejected');
    expect(finish(stranger).result).toBe('rejected');
    mark('notFound', plans[1], stranger);
    mark('uncheck', plans[0], stranger);
    const jobs = [{ planId: plans[0].id, occurrence: 1 }];
    world.must(['round create', world.newId(), { unitId: world.unitB, title: WORK, jobs, note: 'Mine' }], stranger);
    expect(world.all('roundStop')).toHaveLength(1);
    expect(world.all('maintenanceRecord')).toEqual([]);
  });
});

describe('a contractor', () => {
  test("gets a sheet with each machine's room and checklist, from plans or from orders", () => {
    const { world, plans, orderOf } = school();
    const work = { planIds: [plans[0].id], orderIds: [orderOf(plans[1]).id] };
    const sheet = workSheet(world, work, world.viewpoint);
    expect(sheet.tables.map(({ title }) => title)).toEqual([
      'Unit A',
      'Room 2 · E-1 Extinguisher',
      'Room 10 · E-0 Extinguisher',
    ]);
    expect(documentAsHtml(sheet, { name: 'Town', currency: 'EUR' }).match(/Seal intact/g)).toHaveLength(2);
  });

  test('has one visit recorded for many machines, which is asked about twice and can be deleted whole', () => {
    const { world, ana, plans, pass } = school();
    pass(plans[3]);
    const typed = { planIds: plans.map(({ id }) => id), company: 'Fire Co', certificate: 'C-7' };
    expect(world.doubt(['visit create', world.newId(), typed])).toMatch(/begun the order of 1 machine/);
    const visit = world.add('visit', typed);
    const nextDates = () => plans.map(({ id }) => world.get('preventivePlan', id).nextDueAt);
    expect(nextDates()).toEqual(['2027-04-01', '2027-04-01', '2027-04-01', '2027-03-01']);
    expect(workOf(world, 'visitId', visit.id)).toHaveLength(4);
    expect(world.doubt(['visit create', world.newId(), typed])).toMatch(/^3 of these machines have a service/);

    const file = { parentType: 'visit', parentId: visit.id, mime: 'application/pdf', sizeBytes: 9 };
    world.add('attachment', file, ana);
    const stranger = world.member('technician', [world.unitB]);
    expect(world.attempt(['attachment create', world.newId(), file], stranger).result).toBe('rejected');
    expect(world.attempt(['visit update', visit.id, { company: 'Other' }], ana).result).toBe('rejected');

    world.must(['visit delete', visit.id, {}]);
    expect(nextDates()).toEqual(Array(4).fill('2027-03-01'));
    expect([...world.all('maintenanceRecord'), ...world.all('attachment')]).toEqual([]);
  });
});
