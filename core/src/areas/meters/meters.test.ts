import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { openOrderOf } from '../preventive';
import { readingsOf } from './meter';

function withTruck() {
  const world = new TestWorld();
  const { id } = world.add('vehicle', { plate: 'AB-12-CD', unitId: world.unitA, odometerKm: 50_000 });
  const driver = world.member('driver', [world.unitA]);
  const read = (km, more = {}, readingId = world.newId()) =>
    world.attempt(['odometerReading create', readingId, { vehicleId: id, km, ...more }], driver);
  return { world, id, driver, read, odometer: () => world.get('vehicle', id).odometerKm };
}

function withPump() {
  const world = new TestWorld();
  const { id } = world.add('equipment', { name: 'Pump', unitId: world.unitA, hours: 120 });
  const read = (hours, more = {}) =>
    world.attempt(['meterReading create', world.newId(), { equipmentId: id, hours, ...more }]);
  const finish = (details) => {
    const order = world.add('workOrder', { title: 'Mend the seal', targetType: 'equipment', targetId: id });
    world.must(['workOrder status', order.id, { from: 'open', to: 'assigned', assigneeId: world.admin.id }]);
    world.must(['workOrder status', order.id, { from: 'assigned', to: 'in_progress' }]);
    world.add('comment', { workOrderId: order.id, text: 'Done' });
    return { order, ...world.attempt(['workOrder status', order.id, { from: 'in_progress', to: 'done', ...details }]) };
  };
  return { world, id, read, finish, hours: () => world.get('equipment', id).hours };
}

describe('an odometer', () => {
  test('refuses a reading below the last, and takes an equal one', () => {
    const { read, odometer } = withTruck();
    expect(read(49_900)).toEqual({
      result: 'rejected',
      reason: 'The reading must be at least the last one, 50,000 km',
    });
    expect(read(50_000).result).toBe('applied');
    expect(odometer()).toBe(50_000);
  });

  test('takes 2,000 km as it comes, and 2,001 only when confirmed', () => {
    const { read, odometer } = withTruck();
    expect(read(52_000).result).toBe('applied');
    expect(read(54_001).reason).toMatch(/jump of 2,001 km/);
    expect(read(54_001, { confirmJump: true }).result).toBe('applied');
    expect(odometer()).toBe(54_001);
  });

  test('a driver confirms 501,000 and a manager voids it: 50,100 is accepted and the order is withdrawn', () => {
    const { world, id, driver, read, odometer } = withTruck();
    const plan = world.add('preventivePlan', {
      targetType: 'vehicle',
      targetId: id,
      title: 'Oil change',
      intervalKm: 10_000,
    });
    const slip = world.newId();
    read(501_000, { confirmJump: true }, slip);
    expect(openOrderOf(world, plan)).toBeDefined();
    expect(read(50_100).result).toBe('rejected');
    expect(world.attempt(['odometerReading void', slip, {}], driver).result).toBe('rejected');

    world.must(['odometerReading void', slip, {}], world.member('manager'));
    expect(odometer()).toBe(50_000);
    expect(read(50_100).result).toBe('applied');
    expect(world.all('workOrder')).toEqual([]);
  });

  test('checks a reading that syncs late against its neighbours in time, and stays at the latest', () => {
    const { world, read, odometer } = withTruck();
    world.now = '2027-03-05T09:00:00.000Z';
    read(50_400);
    world.now = '2027-03-03T09:00:00.000Z';
    expect(read(50_500).reason).toMatch(/taken after it, 50,400 km/);
    expect(read(49_000).reason).toMatch(/at least the last one/);
    expect(read(50_200).result).toBe('applied');
    expect(odometer()).toBe(50_400);
  });

  test('is closed to drivers of other units and to viewers', () => {
    const { world, id } = withTruck();
    const intent = ['odometerReading create', world.newId(), { vehicleId: id, km: 50_010 }];
    expect(world.attempt(intent, world.member('driver', [world.unitB])).reason).toBe('Vehicle not found');
    expect(world.attempt(intent, world.member('viewer')).result).toBe('rejected');
  });

  test('never runs backwards, in whatever order readings arrive and are voided', () => {
    const step = fc.record({
      day: fc.integer({ min: 10, max: 28 }),
      km: fc.integer({ min: 49_000, max: 56_000 }),
      voids: fc.boolean(),
    });
    const property = fc.property(fc.array(step, { maxLength: 25 }), (steps) => {
      const { world, id, read, odometer } = withTruck();
      const log = () => readingsOf(world, { targetType: 'vehicle', targetId: id });
      for (const { day, km, voids } of steps) {
        world.now = `2027-03-${day}T09:00:00.000Z`;
        if (voids && log().length > 1) world.must(['odometerReading void', log()[km % log().length].id, {}]);
        else read(km, { confirmJump: true });
        const values = log().map(({ value }) => value);
        expect(values).toEqual([...values].sort((a, b) => a - b));
        expect(odometer()).toBe(values.at(-1));
      }
    });
    fc.assert(property, { seed: 4, numRuns: 40 });
  });
});

describe('an hour meter', () => {
  test('asks about more hours than can have passed', () => {
    const { world, read, hours } = withPump();
    expect(read(119.9).result).toBe('rejected');
    expect(read(1200).reason).toMatch(/jump of 1,080 hours/);
    world.now = '2027-05-01T09:00:00.000Z';
    expect(read(1200).result).toBe('applied');
    expect(hours()).toBe(1200);
  });

  test('takes the reading of a finished order, and gives it back when the order is reopened', () => {
    const { world, finish, hours } = withPump();
    const { order } = finish({ reading: 180 });
    expect(hours()).toBe(180);
    world.must(['workOrder status', order.id, { from: 'done', to: 'in_progress' }]);
    expect(hours()).toBe(120);
    world.must(['workOrder status', order.id, { from: 'in_progress', to: 'done', reading: 130 }]);
    expect(world.all('meterReading').map((each) => each.hours)).toEqual([120, 130]);
  });

  test('does not let an order finish on a reading below the last', () => {
    expect(withPump().finish({ reading: 12 }).reason).toMatch(/at least the last one, 120 hours/);
  });

  test('is left where it is by work that is dated earlier', () => {
    const { world, read, finish, hours } = withPump();
    world.now = '2027-03-10T15:00:00.000Z';
    read(150);
    world.now = '2027-03-12T09:00:00.000Z';
    expect(finish({ reading: 135, doneAt: '2027-03-05' }).result).toBe('applied');
    expect(finish({ reading: 148, doneAt: '2027-03-10' }).result).toBe('applied');
    expect(hours()).toBe(150);
  });
});
