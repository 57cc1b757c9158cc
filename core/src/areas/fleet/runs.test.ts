import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { readingsOfRoute } from './run-readings';
import { missingRuns, runIdOf, runsOfTheDay } from './schedule';

const MONDAY = '2027-03-01';

function withRoute(options = {}) {
  const world = new TestWorld(options);
  const driver = world.member('driver', [world.unitA]);
  const van = world.add('vehicle', { plate: 'VAN-1', unitId: world.unitA, odometerKm: 50_000 });
  const route = world.add('route', { name: 'North parks', kind: 'mowing', vehicleId: van.id, scheduleDays: [1, 3] });
  const id = runIdOf(route.id, MONDAY);
  const step = (from, to, more = {}, actor = driver) =>
    world.attempt(['routeRun status', id, { from, to, ...more }], actor);
  return { world, driver, van, route, id, step };
}

test("a run's kilometres become the vehicle's readings", () => {
  const { world, driver, van, route, id, step } = withRoute();
  expect(step('planned', 'running')).toMatchObject({ reason: 'Enter the odometer at the start' });
  expect(step('planned', 'running', { km: 49_900 }).result).toBe('rejected');
  step('planned', 'running', { km: 50_005, lat: 52, lng: -1 });
  expect(step('running', 'done')).toMatchObject({ reason: 'Enter the odometer at the end' });
  expect(step('running', 'done', { km: 50_001 })).toMatchObject({
    reason: expect.stringContaining('started at 50,005 km'),
  });
  expect(step('running', 'done', { km: 53_000 })).toMatchObject({ reason: expect.stringContaining('jump') });
  step('running', 'done', { km: 50_042 });
  expect(world.get('routeRun', id)).toMatchObject({
    status: 'done',
    driverId: driver.id,
    startKm: 50_005,
    endKm: 50_042,
  });
  expect(world.get('vehicle', van.id).odometerKm).toBe(50_042);
  expect(readingsOfRoute(world, route.id).map(({ km, lat }) => [km, lat])).toEqual([
    [50_005, 52],
    [50_042, null],
  ]);
});

test('a second driver can neither start nor finish a run that is under way', () => {
  const { world, step } = withRoute();
  const other = world.member('driver', [world.unitA]);
  step('planned', 'running', { km: 50_000 });
  expect(step('planned', 'running', { km: 50_000 }, other).result).toBe('conflict');
  expect(step('running', 'done', { km: 50_010 }, other)).toMatchObject({
    reason: expect.stringContaining('or a manager'),
  });
  expect(step('running', 'done', { km: 50_010 }, world.admin).result).toBe('applied');
});

test("technicians, viewers and other units' drivers cannot start a run", () => {
  const { world, step } = withRoute();
  for (const actor of [
    world.member('technician', [world.unitA]),
    world.member('viewer'),
    world.member('driver', [world.unitB]),
  ]) {
    expect(step('planned', 'running', { km: 50_000 }, actor).result).toBe('rejected');
  }
});

test('a skip can be undone, unless the run had started', () => {
  const { world, id, step } = withRoute();
  step('planned', 'skipped', { reason: 'Rain' });
  expect(world.get('routeRun', id)).toMatchObject({ status: 'skipped', reason: 'Rain' });
  step('skipped', 'planned');
  step('planned', 'running', { km: 50_000 });
  step('running', 'skipped', { km: 50_003, reason: 'Blade broke' });
  expect(step('skipped', 'planned').result).toBe('rejected');
  expect(world.get('routeRun', id)).toMatchObject({ status: 'skipped', endKm: 50_003 });
});

test('voiding a mistyped start lets the driver finish', () => {
  const { world, route, id, step } = withRoute();
  step('planned', 'running', { km: 501_000, confirmJump: true });
  world.must(['odometerReading void', readingsOfRoute(world, route.id)[0].id, {}]);
  step('running', 'done', { km: 50_120 });
  expect(world.get('routeRun', id)).toMatchObject({ status: 'done', startKm: null, endKm: 50_120 });
});

test('a driver corrects a mistyped start and finishes, and after that day only a manager can', () => {
  const { world, driver, van, route, id, step } = withRoute();
  const correct = (right, actor = driver) => world.attempt(['routeRun correct', id, right], actor);
  const figures = () => [
    world.get('routeRun', id).startKm,
    world.get('routeRun', id).endKm,
    world.get('vehicle', van.id).odometerKm,
  ];
  step('planned', 'running', { km: 50_900 });
  expect(correct({ endKm: 51_000 }).result).toBe('rejected');
  expect(correct({ startKm: 49_000 }).reason).toMatch('at least the last one');
  correct({ startKm: 50_090 });
  step('running', 'done', { km: 50_120 });
  expect(figures()).toEqual([50_090, 50_120, 50_120]);

  world.now = '2027-03-02T09:00:00.000Z';
  expect(correct({ endKm: 50_121 }).reason).toBe('Only a manager can correct this run');
  expect(world.doubt(['routeRun correct', id, { endKm: 501_200 }])).toMatch('jump');
  correct({ startKm: 50_190, endKm: 50_220 }, world.admin);
  expect(figures()).toEqual([50_190, 50_220, 50_220]);
  const [start, end] = readingsOfRoute(world, route.id);
  world.must(['odometerReading correct', end.id, { km: 50_230 }]);
  expect(figures()).toEqual([50_190, 50_230, 50_230]);
  world.must(['odometerReading void', start.id, {}]);
  correct({ startKm: 50_010 }, world.admin);
  expect(figures()).toEqual([50_010, 50_230, 50_230]);
  expect(world.get('odometerReading', start.id).readAt).toBe(start.readAt);
});

test('a run left running is finished with the date of its reading, after the vehicle has gone further', () => {
  const { world, van, id, step } = withRoute();
  step('planned', 'running', { km: 50_000 });
  world.now = '2027-03-03T09:00:00.000Z';
  world.add('odometerReading', { vehicleId: van.id, km: 50_300 });
  expect(step('running', 'done', { km: 50_040, readAt: '2027-02-28' }).reason).toMatch('before the run');
  step('running', 'done', { km: 50_040, readAt: MONDAY });
  expect(world.get('routeRun', id)).toMatchObject({ status: 'done', endKm: 50_040 });
  expect(world.get('vehicle', van.id).odometerKm).toBe(50_300);
});

test('a second run on a vehicle that is still out is questioned', () => {
  const { world, van, step } = withRoute();
  const other = world.add('route', { name: 'South parks', vehicleId: van.id, scheduleDays: [1] });
  const start = ['routeRun status', runIdOf(other.id, MONDAY), { from: 'planned', to: 'running', km: 50_010 }];
  step('planned', 'running', { km: 50_000 });
  expect(world.doubt(start)).toMatch('VAN-1 is still out on a run');
  step('running', 'done', { km: 50_010 });
  expect(world.doubt(start)).toBeNull();
});

test("a change of weekdays withdraws and restores today's run, and plans nothing for the past", () => {
  const { world, route, id } = withRoute();
  world.must(['route update', route.id, { scheduleDays: [3] }]);
  expect(runsOfTheDay(world, MONDAY)).toEqual([]);
  world.must(['route update', route.id, { scheduleDays: [1, 1, 3] }]);
  expect(world.all('routeRun').map((run) => run.id)).toEqual([id]);
  world.now = '2027-03-05T09:00:00.000Z';
  world.must(['route update', route.id, { scheduleDays: [2, 6] }]);
  expect(missingRuns(world, '2027-03-07').map((run) => run.date)).toEqual(['2027-03-06']);
});

test("the weekday is the organisation's", () => {
  const { world } = withRoute({ timeZone: 'Pacific/Auckland', now: '2027-02-28T20:00:00.000Z' });
  expect(world.all('routeRun').map((run) => run.date)).toEqual([MONDAY]);
});

test('a day has one run, which cannot start early', () => {
  const { world, route, id } = withRoute();
  expect(world.attempt(['routeRun create', id, { routeId: route.id }])).toMatchObject({
    result: 'applied',
    writes: [],
  });
  expect(world.attempt(['routeRun create', world.newId(), { routeId: route.id }]).result).toBe('conflict');
  const ahead = world.add('routeRun', { routeId: route.id, date: '2027-03-03' });
  expect(world.attempt(['routeRun status', ahead.id, { from: 'planned', to: 'running', km: 50_000 }])).toMatchObject({
    reason: 'This run is not until 3 March 2027',
  });
});

test("a run left running stays on the next day's list", () => {
  const { world, id, step } = withRoute();
  step('planned', 'running', { km: 50_000 });
  expect(runsOfTheDay(world, '2027-03-02').map(({ run }) => run.id)).toEqual([id]);
});

test('a vehicle that changes unit comes off its routes, and a run under way can still finish', () => {
  const { world, van, route, step } = withRoute();
  step('planned', 'running', { km: 50_000 });
  expect(world.attempt(['vehicle update', van.id, { unitId: world.unitB }])).toMatchObject({
    notice: 'VAN-1 was taken off North parks',
  });
  expect(world.attempt(['route update', route.id, { vehicleId: van.id }])).toMatchObject({
    reason: 'VAN-1 is not a vehicle of Unit A',
  });
  step('running', 'done', { km: 50_020 });
  expect(world.get('vehicle', van.id).odometerKm).toBe(50_020);
});

test('a route is deleted with its planned runs, but not once it has been run', () => {
  const unused = withRoute();
  unused.world.must(['route delete', unused.route.id, {}]);
  expect(unused.world.all('routeRun')).toEqual([]);
  const { world, route, step } = withRoute();
  step('planned', 'skipped');
  expect(world.attempt(['route delete', route.id, {}]).result).toBe('rejected');
});
