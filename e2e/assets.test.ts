import { qrValueOf } from '@fmm/core';
import { expect, test } from 'vitest';
import { launchBrowser } from './support/browser';
import { foundTestTown, newId, setUpApp, visitAs } from './support/harness';
import { qrVideo } from './support/qr-video';

const app = setUpApp();

test('acceptance check 7: a move to the same unit is rejected, and a move to another shows in the history', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const id = await admin.add('asset', { tag: '00123', name: 'Projector', unitId: unitA });
  const person = await app.visit(admin, `/assets/${id}`);
  await person.tap('Move');
  await person.choose('Destination', 'Unit A');
  await person.fill({ Reason: 'Needed there' });
  await person.tap('Move asset');
  await person.sees('The asset is already in Unit A');
  await person.choose('Destination', 'Unit B');
  await person.tap('Move asset');
  await person.sees('Unit A → Unit B');
  await expect.poll(async () => (await admin.records()).all('assetMovement')).toHaveLength(1);
});

test('acceptance check 8: scanning a QR code opens its asset, and a random one is not found', async () => {
  const { admin, orgId, unitA } = await foundTestTown(app.server);
  const id = await admin.add('asset', { tag: '00123', name: 'Projector', unitId: unitA });
  for (const [code, shown] of [
    [qrValueOf(orgId, id), 'Projector'],
    ['https://example.org/menu', 'Asset not found'],
  ]) {
    const browser = await launchBrowser({ camera: qrVideo(code) });
    try {
      const person = await visitAs(browser, admin);
      await person.goOffline();
      await person.tap('Scan a code');
      await person.sees(shown);
      expect(person.page.url().includes(id)).toBe(shown === 'Projector');
    } finally {
      await browser.close();
    }
  }
});

test("a barcode that no asset has can become a new asset's tag, but another organisation's label can't", async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const person = await app.visit(await admin.invite('technician', [unitA]), '/scan');
  await person.fill({ 'Tag or code': '7891234\n' });
  await person.sees('Register it with this tag');
  await person.fill({ 'Tag or code': `${qrValueOf(newId(), newId())}\n` });
  await person.stopsSeeing('Register it with this tag');
  await person.fill({ 'Tag or code': '7891234\n' });
  await person.tap('Register it with this tag');
  await person.fill({ Name: 'Drill' });
  await person.tap('Save');
  await expect
    .poll(async () => (await admin.records()).all('asset'))
    .toMatchObject([{ tag: '7891234', name: 'Drill' }]);
});
