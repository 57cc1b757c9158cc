import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

test('acceptance check 9: a vehicle at 50,000 km rejects a reading of 49,900', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/fleet');
  await person.tap('Add vehicle');
  await person.fill({ Plate: 'AB-12-CD', Model: 'Panel van', 'Odometer (km)': '50000' });
  await person.choose('Unit', 'Unit A');
  await person.tap('Save');
  await person.tap('Log a trip');
  await person.fill({ 'Reading (km)': '49900' });
  await person.tap('Save reading');
  await person.sees('The reading must be at least the last one, 50,000 km');
  await person.fill({ 'Reading (km)': '50120' });
  await person.tap('Save reading');
  await person.sees('50,000 km → 50,120 km');
  const readings = async () =>
    (await admin.records())
      .all('odometerReading')
      .map(({ km }) => km)
      .sort();
  await expect.poll(readings).toEqual([50_000, 50_120]);
});

test("a driver's day offline: one run driven, one skipped, a defect reported, and the places on the map", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const vehicleId = await admin.add('vehicle', { plate: '<b>VAN', unitId: unitA, odometerKm: 50_000 });
  const scheduleDays = [0, 1, 2, 3, 4, 5, 6];
  await admin.add('route', { name: 'Deliveries', vehicleId, scheduleDays });
  await admin.add('route', { name: 'Verges', kind: 'mowing', unitId: unitA, scheduleDays });
  const driver = await app.visit(await admin.invite('driver', [unitA]), '/', {
    permissions: ['geolocation'],
    geolocation: { latitude: 52.01, longitude: -1.02 },
  });
  await driver.sees('2 runs to start today');
  await driver.goOffline();

  await driver.tap('2 runs to start today');
  await driver.tap('Start');
  await driver.fill({ 'Odometer (km)': '50000' });
  await driver.tap('Record where I am');
  await driver.tap('Start run');
  await driver.sees('From 50,000 km');
  await driver.tap('Finish');
  await driver.fill({ 'Odometer (km)': '52500' });
  await driver.tap('Record where I am');
  await driver.tap('Finish run');
  await driver.tap('Confirm reading');
  await driver.sees(/· 2,500 km/);
  await driver.tap('Skip');
  await driver.tap('Bad weather');
  await driver.tap('Skip run');
  await driver.sees('Undo skip');

  await driver.open(`/fleet/${vehicleId}`);
  await driver.tap('Report a defect');
  await driver.fill({ Title: 'Brake light out' });
  await driver.tap('Save');
  await driver.sees('Number pending');

  await driver.open('/fleet/map');
  await driver.page.getByTitle('2 locations').click();
  await expect
    .poll(() => driver.page.locator('.leaflet-popup').innerText())
    .toContain('<b>VAN · 52,500 km · Deliveries');

  await driver.goOnline();
  const records = await admin.records();
  expect(
    records
      .all('routeRun')
      .map(({ status, endKm, reason }) => [status, endKm, reason])
      .sort(),
  ).toEqual([
    ['done', 52_500, null],
    ['skipped', null, 'Bad weather'],
  ]);
  expect(records.get('vehicle', vehicleId).odometerKm).toBe(52_500);
  expect(records.all('workOrder')).toMatchObject([
    { title: 'Brake light out', type: 'corrective', targetId: vehicleId },
  ]);
});

test('a manager sets up a mowing route and adds a run, and a viewer can only read it', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('vehicle', { plate: 'MOW-1', unitId: unitA });
  const manager = await app.visit(admin, '/routes');
  await manager.tap('Add route');
  await manager.fill({ Name: 'North parks', Areas: 'North Park\n\nSchool field' });
  await manager.field('Kind').selectOption('mowing');
  await manager.choose('Unit', 'Unit A');
  await manager.choose('Vehicle', 'MOW-1');
  await manager.tap('Save');
  await manager.tap('Add a run today');
  await manager.sees("Today's run");
  await manager.tap('Edit');
  await manager.tap('Sunday');
  await manager.tap('Monday');
  await manager.tap('Save');
  await manager.sees('Mon, Sun');
  await expect
    .poll(async () => (await admin.records()).all('route'))
    .toMatchObject([{ kind: 'mowing', areas: ['North Park', 'School field'], scheduleDays: [0, 1] }]);

  const viewer = await app.visit(await admin.invite('viewer'), new URL(manager.page.url()).pathname);
  await viewer.sees('Planned');
  expect(await viewer.page.getByRole('button', { name: /^(Edit|Delete|Start|Skip)$/ }).count()).toBe(0);
});

test("a driver corrects a run's mistyped start, and is asked before taking the same van out twice", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const vehicleId = await admin.add('vehicle', { plate: 'VAN-1', unitId: unitA, odometerKm: 50_000 });
  for (const name of ['East', 'West'])
    await admin.add('route', { name, vehicleId, scheduleDays: [0, 1, 2, 3, 4, 5, 6] });
  const driver = await app.visit(await admin.invite('driver', [unitA]), '/');
  await driver.tap('2 runs to start today');
  const start = async (km) => {
    await driver.tap('Start');
    await driver.fill({ 'Odometer (km)': km });
    await driver.tap('Start run');
  };
  await start('50900');
  await driver.tap('Correct odometer');
  await driver.fill({ 'At the start (km)': '50090' });
  await driver.tap('Save');
  await driver.sees('From 50,090 km');
  await start('50090');
  await driver.sees('VAN-1 is still out on a run');
  await expect.poll(async () => (await admin.records()).get('vehicle', vehicleId).odometerKm).toBe(50_090);
});
