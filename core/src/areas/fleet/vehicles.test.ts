import { expect, test } from 'vitest';
import { inLanguage } from '../../language/language';
import { TestWorld } from '../../testing';
import { searchOrders } from '../work-orders/order-search';
import { readingNote } from './reading-notes';
import { tripsAndNotes, tripsOf } from './trips';

function withVan() {
  const world = new TestWorld();
  return { world, van: world.add('vehicle', { plate: 'AB-12 CD', unitId: world.unitA, odometerKm: 50_000 }) };
}

test('a later reading is checked against the starting odometer', () => {
  const { world, van } = withVan();
  expect(world.attempt(['odometerReading create', world.newId(), { vehicleId: van.id, km: 49_900 }])).toMatchObject({
    result: 'rejected',
    reason: expect.stringContaining('50,000 km'),
  });
});

test('a plate is taken however it is spelt, until its vehicle is deleted', () => {
  const { world, van } = withVan();
  const twin = { plate: 'ab12cd', unitId: world.unitB };
  expect(world.attempt(['vehicle create', world.newId(), twin])).toMatchObject({
    reason: 'AB-12 CD is already in the fleet',
  });
  world.must(['vehicle delete', van.id, {}]);
  expect(world.add('vehicle', twin)).toMatchObject({ model: '', year: null, odometerKm: 0, status: 'active' });
});

test('an edit cannot turn the odometer back, and a driver cannot edit at all', () => {
  const { world, van } = withVan();
  expect(world.attempt(['vehicle update', van.id, { odometerKm: 1 }]).result).toBe('rejected');
  expect(
    world.attempt(['vehicle update', van.id, { model: 'Van' }], world.member('driver', [world.unitA])).result,
  ).toBe('rejected');
  expect(world.get('vehicle', van.id)).toEqual(van);
});

test('a vehicle that has been driven is made inactive, not deleted', () => {
  const { world, van } = withVan();
  world.add('odometerReading', { vehicleId: van.id, km: 50_010 });
  expect(world.attempt(['vehicle delete', van.id, {}])).toMatchObject({
    reason: expect.stringContaining('Mark it inactive'),
  });
});

test('trips lie between readings, and close up when one is voided', () => {
  const { world, van } = withVan();
  const driver = world.member('driver', [world.unitA]);
  const [, , wrong] = [50_040, 50_040, 50_090, 50_100].map((km) =>
    world.add('odometerReading', { vehicleId: van.id, km }, driver),
  );
  const trips = () => tripsOf(world, van).map(({ km, end }) => [km, end.userId]);
  expect(trips()).toEqual([40, 50, 10].map((km) => [km, driver.id]));
  world.must(['odometerReading void', wrong.id, {}]);
  expect(trips()).toEqual([40, 60].map((km) => [km, driver.id]));
});

test('a note on a first or unchanged reading is listed with the trips', () => {
  const world = new TestWorld();
  const van = world.add('vehicle', { plate: 'VAN', unitId: world.unitA });
  for (const [km, note] of [
    [100, 'Collected'],
    [100, null],
    [100, 'Would not start'],
    [130, null],
  ]) {
    world.add('odometerReading', { vehicleId: van.id, km, note });
  }
  expect(tripsAndNotes(world, van).map(({ reading, trip }) => trip?.km ?? reading.note)).toEqual([
    30,
    'Would not start',
    'Collected',
  ]);
});

test('an order is found by the plate or tag that its row shows, together with its own words', () => {
  const world = new TestWorld();
  const van = world.add('vehicle', { plate: 'AB-12-CD', unitId: world.unitA });
  const desk = world.add('asset', { tag: '00731', name: 'Desk', unitId: world.unitA });
  for (const title of ['Brakes', 'Mirror']) world.add('workOrder', { title, targetType: 'vehicle', targetId: van.id });
  world.add('workOrder', { title: 'Drawer', targetType: 'asset', targetId: desk.id });
  const found = (query) => searchOrders(world, world.all('workOrder'), query).map(({ title }) => title);
  expect(['ab-12', 'ab12cd mirror', '00731'].map(found)).toEqual([['Brakes', 'Mirror'], ['Mirror'], ['Drawer']]);
});

test('the note on a starting odometer is stored in English and read in any language', () => {
  const { world, van } = withVan();
  const [reading] = world.find('odometerReading', 'vehicleId', van.id);
  const spanish = { tag: 'es', locale: 'es', catalogue: { 'reading.starting': 'Odómetro inicial' } };
  expect(reading.note).toBe('Starting odometer');
  expect(inLanguage(spanish, () => readingNote(reading))).toBe('Odómetro inicial');
});
