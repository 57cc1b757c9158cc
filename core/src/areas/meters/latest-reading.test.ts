import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ENTITIES } from '../../records/entities';
import { TestWorld } from '../../testing';
import { DAY_MS, toInstant } from '../../values/dates';
import { readingsOf } from './meter';

const step = fc.record({
  act: fc.constantFrom('read', 'read', 'read', 'service', 'skip', 'void', 'correct'),
  daysOn: fc.integer({ min: -2, max: 9 }),
  gain: fc.integer({ min: -30, max: 90 }),
  daysAgo: fc.option(fc.nat(6), { freq: 2 }),
  which: fc.nat(2),
});

/** A machine that `forgets` when it was last read makes each rule go through its whole log. */
function live(steps, { forgets }) {
  const world = new TestWorld();
  const { id } = world.add('equipment', { name: 'Pump', unitId: world.unitA, hours: 100 });
  const meter = { targetType: 'equipment', targetId: id };
  const plan = world.add('preventivePlan', { ...meter, title: 'Oil', intervalHours: 100, intervalDays: 30 });
  const outcomes = steps.map(({ act, daysOn, gain, daysAgo, which }) => {
    if (forgets) world.source.written.put('equipment', { ...world.get('equipment', id), meterReadAt: null });
    world.now = toInstant(Date.parse(world.now) + daysOn * DAY_MS);
    const day = daysAgo === null ? undefined : toInstant(Date.parse(world.now) - daysAgo * DAY_MS).slice(0, 10);
    const hours = Math.max(0, (world.get('equipment', id).hours ?? 0) + gain);
    const earlier = readingsOf(world, meter).at(-1 - which)?.id ?? id;
    const { occurrence } = world.get('preventivePlan', plan.id);
    const { result, reason, notice } = world.attempt(
      {
        read: ['meterReading create', world.newId(), { equipmentId: id, hours, readAt: day }],
        service: ['preventivePlan record', plan.id, { doneAt: day ?? world.now, reading: which ? hours : null }],
        skip: ['preventivePlan skip', plan.id, { occurrence, reason: 'Not needed' }],
        void: ['meterReading void', earlier, {}],
        correct: ['meterReading correct', earlier, { hours }],
      }[act],
    );
    return { act, result, reason, notice };
  });
  const told = (record) => ({ ...record, meterReadAt: null, version: null, updatedAt: null });
  return { outcomes, records: ENTITIES.map((entity) => world.source.all(entity).map(told)) };
}

test('a reading that is judged by the latest alone has the same effects as one judged by the whole log', () => {
  const applied = new Set();
  const check = (steps) => {
    const quick = live(steps, { forgets: false });
    expect(quick).toEqual(live(steps, { forgets: true }));
    for (const { act, result } of quick.outcomes) if (result === 'applied') applied.add(act);
  };
  const numRuns = Number(process.env.PROPERTY_RUNS ?? 100);
  fc.assert(fc.property(fc.array(step, { minLength: 5, maxLength: 25 }), check), { seed: 1, numRuns });
  expect(applied.size).toBe(5);
});
