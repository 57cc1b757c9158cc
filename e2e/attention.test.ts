import { sampleFiles } from '@fmm/server/testing';
import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';
import { upload } from './support/upload';

const app = setUpApp();

test('a run started at too low a reading is one card, and is edited and sent again', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const vehicleId = await admin.add('vehicle', { plate: 'VAN', unitId: unitA, odometerKm: 50_000 });
  await admin.add('route', { name: 'Deliveries', vehicleId, scheduleDays: [0, 1, 2, 3, 4, 5, 6] });
  const driver = await app.visit(await admin.invite('driver', [unitA]));
  await driver.goOffline();
  await admin.add('odometerReading', { vehicleId, km: 50_100 });
  await driver.tap('1 run to start today');
  for (const [step, km] of Object.entries({ Start: '50010', Finish: '50150' })) {
    await driver.tap(step);
    await driver.fill({ 'Odometer (km)': km });
    await driver.tap(`${step} run`);
    await driver.sees(`Run ${step.toLowerCase()}ed`);
  }
  await driver.goOnline();
  await driver.tap('1 needs attention');
  await driver.sees('1 later change waits for this');
  expect(await driver.page.getByRole('button', { name: 'Retry' }).count()).toBe(0);
  await driver.screenshot('attention-refused');

  await driver.tap('Edit');
  await driver.fill({ Odometer: '501100' });
  await driver.tap('Send again');
  await driver.sees('Is this reading right?');
  await driver.tap('Go back');
  await driver.fill({ Odometer: '50110' });
  await driver.screenshot('attention-edit');
  await driver.tap('Send again');
  await driver.sees('All clear');
  expect((await admin.records()).all('routeRun')).toMatchObject([{ status: 'done', startKm: 50_110, endKm: 50_150 }]);
});

test('a person who leaves with a photo pending stays until a busy server has taken it', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const id = await admin.add('asset', { tag: 'T1', name: 'Pump', unitId: unitA });
  const person = await app.visit(await admin.invite('technician', [unitA]), `/assets/${id}`);
  const error = { code: 'disk_full', message: "The server's disk is full" };
  const busy = (route) => route.fulfill({ status: 507, headers: { 'retry-after': '1' }, json: { error } });
  await person.page.context().route('**/attachments', busy);
  await person.goOffline();
  await upload(person, 'Take photo', 'photo.png', sampleFiles().png);
  await person.sees('1 change pending');
  await person.open('/settings');
  for (const name of ['Leave organisation', 'Leave', '2 changes pending']) await person.tap(name);
  await person.page.context().setOffline(false);
  await person.sees(error.message);
  await person.sees('You leave once your other changes and files have been sent');
  await person.screenshot('attention-leaving');

  await person.page.context().unrouteAll();
  await person.sees('You have left Test Town');
  expect((await admin.records()).all('attachment')).toMatchObject([{ uploadState: 'uploaded' }]);
});
