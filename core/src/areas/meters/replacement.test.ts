import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PumpWorld } from '../../testing';
import { addDays } from '../../values/dates';
import { runKm } from '../fleet/schedule';
import { tripsOf } from '../fleet/trips';
import { isPressing } from '../preventive';
import { readingsOf } from '.';

const logOf = (world) => readingsOf(world, { targetType: 'equipment', targetId: world.pump });
const replace = (world, finalHours, hours) => world.must(['equipment replaceMeter', world.pump, { finalHours, hours }]);
const hoursOf = (world) => world.get('equipment', world.pump).hours;

/** Due at 1,250 on the old meter, which stopped at 1,200 on 5 March. The new one began at 5. */
function replaced() {
  const world = new PumpWorld();
  const first = world.read(1000);
  const plan = world.addPlan({ intervalHours: 250 });
  world.goTo('2027-03-05');
  replace(world, 1200, 5);
  world.goTo('2027-03-08');
  return { world, plan, first };
}

describe('a replaced meter', () => {
  test('is read as it shows, and plans count on', () => {
    const { world, plan } = replaced();
    world.read(29);
    expect([hoursOf(world), plan().nextDueHours, world.orderOf(plan)]).toEqual([29, 55, undefined]);
    world.read(30);
    expect(world.orderOf(plan)).toBeDefined();
    world.finish(plan, { reading: 60 });
    expect([plan().nextDueHours, world.ledger(plan)]).toEqual([310, ['2027-03-08 done']]);
    expect(() => world.read(59)).toThrow('at least the last one, 60 hours');
  });

  test('takes late readings and work of the old one, in its own figures', () => {
    const { world, plan } = replaced();
    world.now = '2027-03-03T10:00:00.000Z';
    expect(() => world.read(1201)).toThrow('the one taken after it, 1,200 hours');
    world.read(1100);
    const orderId = world.finish(plan, { reading: 1150 });
    expect([hoursOf(world), plan().nextDueHours]).toEqual([5, 205]);
    expect(world.get('planOccurrence', orderId)).toMatchObject({ reading: 1150, dueMeter: 1250, onTime: true });
    world.goTo('2027-03-09');
    world.must(['workOrder status', orderId, { from: 'done', to: 'in_progress' }]);
    expect(plan().nextDueHours).toBe(55);
  });

  test("tells by its figure which meter a reading of that day's is of", () => {
    const { world, plan } = replaced();
    for (const hours of [1190, 8]) world.read(hours, { readAt: '2027-03-05' });
    world.must(['preventivePlan record', plan.id, { doneAt: '2027-03-05', reading: 1195 }]);
    expect(logOf(world).map(({ shown }) => shown)).toEqual([1000, 1190, 1195, 1200, 5, 8]);
    expect(plan().nextDueHours).toBe(250);
  });

  test('lets an old reading be corrected, and the plan follows', () => {
    const { world, plan, first } = replaced();
    world.must(['meterReading correct', first, { hours: 1100 }]);
    expect([hoursOf(world), plan().nextDueHours]).toEqual([5, 155]);
  });

  test('is undone by voiding its first reading, once the later ones are gone', () => {
    const { world, plan } = replaced();
    const [, final, start] = logOf(world);
    const later = world.read(20);
    expect(world.refusal(['meterReading correct', final.id, { hours: 1100 }])).toMatch('belongs to a replacement');
    expect(world.refusal(['meterReading void', start.id, {}])).toMatch('later readings first');
    for (const id of [later, start.id]) world.must(['meterReading void', id, {}]);
    expect([hoursOf(world), plan().nextDueHours]).toEqual([1200, 1250]);
  });

  test("can't have stopped below its last reading, or be replaced twice by two people's reports", () => {
    const { world } = replaced();
    expect(() => replace(world, 4, 0)).toThrow('at least the last one');
    expect(() => replace(world, 1200, 5)).toThrow('already been replaced');
    expect(() => replace(world, 1203, 0)).toThrow('already been replaced');
    world.now = '2027-03-04T10:00:00.000Z';
    expect(() => replace(world, 1190, 0)).toThrow('already been replaced');
  });

  test('leaves trips and a run that was under way with the distance driven', () => {
    const world = new PumpWorld();
    const van = world.add('vehicle', { plate: 'VAN 1', unitId: world.unitA, odometerKm: 90_000 });
    const route = world.add('route', { name: 'North', kind: 'transport', unitId: world.unitA, vehicleId: van.id });
    const run = world.add('routeRun', { routeId: route.id, date: '2027-03-01' });
    world.must(['routeRun status', run.id, { from: 'planned', to: 'running', km: 90_010 }]);
    world.must(['vehicle replaceMeter', van.id, { finalKm: 90_040, km: 120_000 }]);
    world.must(['vehicle replaceMeter', van.id, { finalKm: 120_005, km: 0 }]);
    world.must(['routeRun status', run.id, { from: 'running', to: 'done', km: 20 }]);
    world.must(['routeRun correct', run.id, { endKm: 25 }]);
    expect(runKm(world.get('routeRun', run.id))).toBe(60);
    expect(tripsOf(world, van).map(({ km }) => km)).toEqual([10, 30, 5, 25]);
  });

  test('changes nothing but the figures, whatever is read, done, reopened or corrected around it', () => {
    const step = fc.record({
      action: fc.constantFrom('read', 'read', 'finish', 'skip', 'reopen', 'correct', 'void', 'replace', 'replace'),
      gain: fc.integer({ min: 2, max: 90 }),
      which: fc.nat(20),
      start: fc.constantFrom(0, 7, 5000),
    });
    function told(steps, schedule, replacing: boolean) {
      const world = new PumpWorld();
      let [total, offset] = [1000, 0];
      const typed = [{ id: world.read(total), shown: total }];
      const small = world.addPlan({ title: 'Small', intervalHours: 100, schedule });
      const plans = [small, world.addPlan({ title: 'Big', intervalHours: 300, coversPlanIds: [small.id] })];
      let orderId;
      for (const { action, gain, which, start } of steps) {
        world.goTo(addDays(world.viewpoint.today, 4));
        const [plan, old] = [plans[which % 2], typed[which % typed.length]];
        const next = () => (total += gain) - offset;
        const isDue = world.outlooks.some((outlook) => outlook.plan.id === plan.id && isPressing(outlook.due));
        if (action === 'read') typed.push({ id: world.read(next()), shown: total - offset });
        if (action === 'finish') orderId = world.finish(plan, { reading: next() });
        if (action === 'skip' && isDue) world.must(['preventivePlan skip', plan.id, { reason: 'No' }]);
        if (action === 'reopen' && orderId)
          world.attempt(['workOrder status', orderId, { from: 'done', to: 'in_progress' }]);
        if (action === 'correct') world.attempt(['meterReading correct', old.id, { hours: old.shown - 1 }]);
        if (action === 'void') world.attempt(['meterReading void', old.id, {}]);
        if (action === 'replace' && !replacing) world.add('meterReading', { equipmentId: world.pump, hours: next() });
        if (action === 'replace' && replacing) {
          replace(world, next(), start);
          offset = total - start;
        }
      }
      return {
        left: plans.map((plan) => plan().nextDueHours - hoursOf(world)),
        orders: plans.map((plan) => world.orderOf(plan)?.dueAt),
        duties: world.duties(),
      };
    }
    const property = fc.property(
      fc.array(step, { maxLength: 12 }),
      fc.constantFrom('fixed', 'floating'),
      (steps, schedule) => {
        expect(told(steps, schedule, true)).toEqual(told(steps, schedule, false));
      },
    );
    fc.assert(property, { seed: 6, numRuns: Number(process.env.PROPERTY_RUNS ?? 100) });
  }, 600_000);
});

describe('a plan on a meter that was never read', () => {
  test('counts from its first reading, and from the next if that is voided', () => {
    const world = new PumpWorld();
    const plan = world.addPlan({ intervalHours: 250 });
    world.must(['preventivePlan update', plan.id, { intervalHours: 300 }]);
    const first = world.read(4000);
    expect([plan().nextDueHours, world.all('workOrder')]).toEqual([4300, []]);
    world.must(['meterReading void', first, {}]);
    world.read(400);
    world.read(450);
    expect([plan().nextDueHours, world.all('workOrder')]).toEqual([700, []]);
  });

  test('is on time if its first service brings that reading', () => {
    const world = new PumpWorld();
    const [plan, other] = [
      world.addPlan({ intervalHours: 250, intervalMonths: 6 }),
      world.addPlan({ intervalHours: 500 }),
    ];
    world.finish(plan, { reading: 4000 });
    expect([world.ledger(plan), plan().nextDueHours, other().nextDueHours]).toEqual([['2027-09-01 done'], 4250, 4500]);
  });

  test('keeps a reading that was typed, and does the same on a vehicle', () => {
    const world = new PumpWorld();
    const typed = world.addPlan({ intervalHours: 250, nextDueHours: 250 });
    const targetId = world.add('vehicle', { plate: 'VAN 1', unitId: world.unitA }).id;
    const onVan = world.addPlan({ targetType: 'vehicle', targetId, intervalKm: 10_000 });
    world.read(100);
    world.add('odometerReading', { vehicleId: targetId, km: 84_000 });
    expect([typed().nextDueHours, onVan().nextDueKm]).toEqual([250, 94_000]);
  });
});
