import { expect, test } from 'vitest';
import { TestInstallation } from '../server/src/testing/test-installation';
import { freePort } from '../server/src/testing/test-postgres';
import { foundTestTown, setUpApp, TestClient } from './support/harness';

const app = setUpApp();

/** The built server on a real data folder, at an address that outlasts a restart. */
async function installed() {
  const installation = await TestInstallation.make({ PORT: String(await freePort()) });
  const founding = await installation.serve();
  const town = await foundTestTown(founding);
  await founding.stop();
  const server = await installation.spawn();
  return { installation, server, ...town, admin: new TestClient(server, town.admin.token, town.admin.user) };
}

test('an administrator is reminded of the key until they confirm a copy, and sees the last good backup', async () => {
  const { admin } = await installed();
  await expect.poll(async () => (await admin.json('/server/health')).backups.lastGoodAt).not.toBeNull();
  const person = await app.visit(admin);
  await person.tap(/Keep a copy of the encryption key|running out of space/);
  await person.sees('Last good backup');
  await person.sees('Copy of every change');
  await person.sees('Up to date');
  await person.sees(/Backups are on the same disk/);
  await person.tap('We have a copy of the key');
  await person.tap('Yes, we have a copy');
  await person.sees('Key copy confirmed');
  await person.stopsSeeing(/Keep a copy of the encryption key/);
});

test('after a restore of an earlier moment a browser is signed out, and signing in brings back the move that it made since the backup', async () => {
  const { installation, server, admin, unitA } = await installed();
  const assetId = await admin.add('asset', { tag: 'T1', name: 'Piano', unitId: unitA });
  const [backup] = /\S+\.backup/.exec((await installation.run('backup')).output);
  const person = await app.visit(admin, `/assets/${assetId}`);
  await person.tap('Move');
  await person.choose('Destination', 'Unit B');
  await person.fill({ Reason: 'For the concert' });
  await person.tap('Move asset');
  await expect.poll(async () => (await admin.records()).all('assetMovement').length).toBe(1);
  await person.goOnline();

  await server.stop();
  await installation.loseData();
  expect((await installation.run('restore', backup)).code).toBe(0);
  const restored = await installation.spawn();
  const newCode = async () => (await installation.run('link', admin.user.email)).output.trim().split('#code=')[1];
  const { token } = await admin.json('/auth/link', { code: await newCode() });
  const onlooker = new TestClient(restored, token, admin.user);
  expect((await onlooker.records()).all('assetMovement')).toEqual([]);

  await person.page.reload();
  await person.sees(/sign in/i);
  await person.open(`/#code=${await newCode()}`);
  await expect
    .poll(async () => (await onlooker.records()).all('assetMovement'))
    .toMatchObject([{ assetId, reason: 'For the concert' }]);
});
