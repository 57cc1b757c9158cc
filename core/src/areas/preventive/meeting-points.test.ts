import { describe, expect, test } from 'vitest';
import { PumpWorld } from '../../testing/pump-world';
import { fallsTo, forecastOf } from '../agenda';
import { planOrderId } from './occurrences';
import { opsToRevive } from './start-work';

const hoursOf = (world) => world.get('equipment', world.pump).hours;
const read = (world, hours) => world.add('meterReading', { equipmentId: world.pump, hours, confirmJump: true }).id;

function greased() {
  const world = new PumpWorld();
  read(world, 120);
  return { world, plan: world.addPlan({ intervalHours: 10 }) };
}

describe('a reading on work recorded without an order', () => {
  test('moves the meter and brings other plans due, until the record is voided', () => {
    const { world, plan } = greased();
    const oil = world.addPlan({ title: 'Oil', intervalHours: 15 });
    world.goTo('2027-03-05');
    world.must(['preventivePlan record', plan.id, { doneAt: '2027-03-04', reading: 135 }]);
    expect([hoursOf(world), plan().nextDueHours, !!world.orderOf(oil)]).toEqual([135, 145, true]);
    world.must(['preventivePlan unrecord', plan.id, { recordId: world.all('maintenanceRecord')[0].id }]);
    expect([hoursOf(world), plan().nextDueHours, world.all('workOrder')]).toEqual([120, 130, []]);
  });

  test("moves a vehicle's odometer, and can't run it backwards", () => {
    const world = new PumpWorld();
    const { id } = world.add('vehicle', { plate: 'AB-1', unitId: world.unitA, odometerKm: 50_000 });
    const work = { targetType: 'vehicle', targetId: id };
    world.add('maintenanceRecord', { ...work, odometerKm: 50_400 });
    expect(world.refusal(['maintenanceRecord create', world.newId(), { ...work, odometerKm: 50_100 }])).toMatch(
      '50,400',
    );
    world.add('maintenanceRecord', { ...work, odometerKm: 41_000, doneAt: '2026-06-01' });
    expect(world.get('vehicle', id).odometerKm).toBe(50_400);
  });
});

test('back-dated work is accepted with a reading that the meter has passed, and refused with a higher one', () => {
  const { world, plan } = greased();
  read(world, 131);
  expect(() => world.finish(plan, { doneAt: '2027-02-27', reading: 1300 })).toThrow('taken after it');
  world.finish(plan, { doneAt: '2027-02-27', reading: 130 });
  expect([hoursOf(world), plan().nextDueHours]).toEqual([131, 140]);
});

describe('voiding a mistyped reading', () => {
  test('that a service was finished with brings the next one back within reach', () => {
    const { world, plan } = greased();
    read(world, 129);
    world.finish(plan, { reading: 1300 });
    world.must(['meterReading void', world.all('meterReading').find(({ hours }) => hours === 1300).id, {}]);
    expect(plan()).toMatchObject({ lastDoneHours: 129, nextDueHours: 139 });
    world.finish(plan, { reading: 139 });
    expect(plan().nextDueHours).toBe(149);
  });

  test('that a plan started from, or whose order was skipped, does the same', () => {
    const { world, plan } = greased();
    const slip = read(world, 1210);
    const oil = world.addPlan({ title: 'Oil', intervalHours: 50 });
    world.must(['preventivePlan skip', plan.id, { reason: 'Not due' }]);
    world.must(['meterReading void', slip, {}]);
    expect([plan().nextDueHours, oil().nextDueHours]).toEqual([130, 170]);
  });

  test('leaves alone a last service that was typed in', () => {
    const { world } = greased();
    const oil = world.addPlan({ title: 'Oil', intervalHours: 50, lastDoneHours: 200 });
    world.must(['meterReading void', read(world, 2100), {}]);
    expect(oil().nextDueHours).toBe(250);
  });
});

test("a deactivated assignee's coming work falls to everyone, as its orders will", () => {
  const world = new PumpWorld();
  const [gone, colleague] = [world.member('technician', [world.unitA]), world.member('technician', [world.unitA])];
  world.addPlan({ intervalDays: 30, assigneeId: gone.id });
  const colleaguesJobs = () =>
    forecastOf(world.outlooks, '2027-03-01', '2027-05-01').filter((job) => fallsTo(job, colleague.id));
  expect(colleaguesJobs()).toHaveLength(0);
  world.must(['user update', gone.id, { active: false }]);
  expect(colleaguesJobs()).toHaveLength(2);
});

describe('a technician who has been offline', () => {
  function offlineWeek() {
    const world = new PumpWorld();
    const technician = world.member('technician', [world.unitA]);
    const assetId = world.newId();
    world.must(['equipment tag', world.pump, { assetId, tag: 'P-1' }]);
    const checklist = [{ text: 'Seal is dry', kind: 'passFail' }];
    const plan = world.addPlan({ intervalDays: 30, nextDueAt: '2027-03-05', leadDays: 0, checklist });
    const orderId = planOrderId(plan.id, 1);
    const syncWorkOf = (day, { starting = undefined, by = technician } = {}) => {
      world.goTo(day, { scheduler: false });
      return [
        ['preventivePlan open', plan.id, { occurrence: 1, starting }],
        ['workOrder answer', orderId, { stepId: '1', value: 'pass' }],
        ['comment create', world.newId(), { workOrderId: orderId, text: 'Greased' }],
      ].map((intent) => world.attempt(intent, by).result);
    };
    return { world, plan, assetId, orderId, syncWorkOf };
  }

  test("can't overwrite a colleague's later answer, and so withdraw its corrective order", () => {
    const { world, plan, orderId, syncWorkOf } = offlineWeek();
    world.goTo('2027-03-08');
    world.start(plan);
    world.must(['workOrder answer', orderId, { stepId: '1', value: 'fail' }]);
    expect(syncWorkOf('2027-03-05')).toEqual(['applied', 'conflict', 'applied']);
    expect(world.all('workOrder')).toHaveLength(2);
  });

  test('starts an order that a pause has meanwhile withdrawn', () => {
    const { world, plan, orderId } = offlineWeek();
    world.goTo('2027-03-05');
    const queued = opsToRevive(world, world.orderOf(plan));
    world.must(['preventivePlan pause', plan.id, { resumesOn: '2027-04-01' }]);
    expect(world.orderOf(plan)).toBeUndefined();
    for (const intent of queued) world.must(intent);
    world.must(['workOrder status', orderId, { from: 'open', to: 'assigned' }]);
    expect(world.orderOf(plan)).toMatchObject({ number: 1, status: 'assigned' });
  });

  const CHANGES = ['moved', 'disposed of', 'stopped', 'deleted', 'deleted with its machine'];

  function changedMeanwhile(change) {
    const week = offlineWeek();
    const { world, plan, assetId } = week;
    const deletePlan = ['preventivePlan delete', plan.id, {}];
    const intents = {
      moved: [['asset move', assetId, { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed' }]],
      'disposed of': [['asset status', assetId, { from: 'in_use', to: 'disposed', reason: 'Worn out' }]],
      stopped: [['preventivePlan update', plan.id, { active: false }]],
      deleted: [deletePlan],
      'deleted with its machine': [deletePlan, ['equipment delete', world.pump, {}]],
    };
    const colleague = world.member('technician', [world.unitA]);
    world.goTo('2027-03-04');
    for (const intent of intents[change]) world.must(intent);
    return { ...week, colleague };
  }

  test.each(CHANGES)('keeps the notes on work begun before it was %s', (change) => {
    const { world, orderId, syncWorkOf } = changedMeanwhile(change);
    expect(syncWorkOf('2027-03-06')).not.toContain('applied');
    expect(syncWorkOf('2027-03-03')).toEqual(['applied', 'applied', 'applied']);
    expect(world.all('notice')).toHaveLength(1);
    expect(world.get('workOrder', orderId)).toMatchObject(
      change === 'moved' ? { unitId: world.unitB, status: 'open' } : { status: 'cancelled' },
    );
    expect(world.all('planOccurrence').map(({ outcome }) => outcome)).toEqual([
      change === 'moved' ? 'open' : 'withdrawn',
    ]);
  });

  test.each(CHANGES)('keeps those on work started within 30 days of it being %s, and so does a colleague', (change) => {
    const { world, orderId, syncWorkOf, colleague } = changedMeanwhile(change);
    const stranger = world.member('technician', []);
    expect(syncWorkOf('2027-04-05', { starting: true })).not.toContain('applied');
    expect(syncWorkOf('2027-03-06', { starting: true, by: stranger })).not.toContain('applied');
    expect(syncWorkOf('2027-03-06', { starting: true })).toEqual(['applied', 'applied', 'applied']);
    expect(syncWorkOf('2027-03-07', { starting: true, by: colleague })).toEqual(['applied', 'applied', 'applied']);
    expect(world.all('workOrder').map(({ id }) => id)).toEqual([orderId]);
    expect(world.all('comment')).toHaveLength(2);
  });

  test('keeps work that they recorded on a plan that has been deleted, in the history alone', () => {
    const { world, plan } = changedMeanwhile('deleted');
    const record = ['preventivePlan record', plan.id, { notes: 'Greased' }];
    expect(world.refusal(record, world.member('technician', [world.unitB]))).toBe('Plan not found');
    expect(world.attempt(record, world.member('technician', [world.unitA])).notice).toMatch('had been deleted');
    expect(world.all('maintenanceRecord')).toMatchObject([{ title: 'Service', notes: 'Greased', planId: null }]);
    expect(world.all('planOccurrence')).toEqual([]);
  });

  test('gets back, as cancelled, the order that went when its plan was deleted', () => {
    const { world, plan, orderId, syncWorkOf } = offlineWeek();
    world.goTo('2027-03-05');
    world.must(['preventivePlan delete', plan.id, {}]);
    expect(syncWorkOf('2027-03-06', { starting: true })).toEqual(['applied', 'applied', 'applied']);
    expect(world.get('workOrder', orderId)).toMatchObject({ number: 1, status: 'cancelled' });
    expect(plan()).toBeUndefined();
  });
});
