import { expect, test } from 'vitest';
import { liftQuota } from '../server/src/quota/organisations';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

test("a guest's administrator sees nothing of the server, and a save past the quota waits until it is lifted", async () => {
  await foundTestTown(app.server);
  const { admin, orgId, unitA } = await foundTestTown(app.server);
  const assetId = await admin.add('asset', { tag: 'T1', name: 'Piano', unitId: unitA });
  const { services } = app.server;
  await services.db.updateTable('counter').set({ storedBytes: 3e9 }).where('orgId', '=', orgId).execute();

  const person = await app.visit(admin, `/assets/${assetId}`);
  await person.tap('Move');
  await person.choose('Destination', 'Unit B');
  await person.fill({ Reason: 'For the concert' });
  await person.tap('Move asset');
  const asked = person.page.waitForResponse(/server\/health/);
  await person.open('/settings');
  expect((await asked).status()).toBe(403);
  await person.sees('Contact support');
  await person.stopsSeeing('Backups');
  await person.tap(/Can't sync just now/);
  await person.sees(/storage is full/);

  await liftQuota(services, orgId);
  await person.page.reload();
  await expect.poll(async () => (await admin.records()).all('assetMovement').length).toBe(1);
});
