import { qrValueOf } from '@fmm/core';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { launchBrowser } from './support/browser';
import { foundTestTown, setUpApp, visitAs } from './support/harness';
import { qrVideo } from './support/qr-video';
import { upload } from './support/upload';

const app = setUpApp();

async function townWithPumps() {
  const town = await foundTestTown(app.server);
  const add = (tag) => town.admin.add('asset', { tag, name: 'Pump', unitId: town.unitA, valueCents: 125_050 });
  return { ...town, ids: [await add('001'), await add('002')] };
}

const printedPage = (person) => person.page.locator('#printed-page').getAttribute('srcdoc');

test('the register is exported, a selection is labelled and made equipment, and the export is imported back', async () => {
  const { admin } = await townWithPumps();
  const person = await app.visit(admin, '/assets');
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Export')]);
  const exported = readFileSync(await download.path(), 'utf8');
  expect(exported).toMatch(/001.*Pump.*Unit A.*1250\.50/);

  for (const name of ['Select', 'Select all', 'Labels']) await person.tap(name);
  await person.sees('2 labels on 1 sheet');
  for (const name of ['Back', 'Make equipment']) await person.tap(name);
  await expect.poll(async () => (await admin.records()).all('equipment')).toHaveLength(2);

  await person.tap('Import');
  await upload(person, 'Choose a file', 'assets.csv', `${exported.trimEnd()}\r\n003,Boiler,,Unit B`);
  await person.tap('Import 1 row');
  await person.sees('Imported 1 row');
});

test('a transfer is filled by camera, outlives a reload without a network, and prints its handover', async () => {
  const { admin, orgId, ids } = await townWithPumps();
  const browser = await launchBrowser({ camera: qrVideo(qrValueOf(orgId, ids[0])) });
  try {
    const person = await visitAs(browser, admin, '/transfers');
    person.page.on('dialog', (dialog) => void dialog.accept());
    await person.goOffline();
    await person.tap('Move assets');
    await person.sees(/^1 asset\b/);
    await person.fill({ 'Tag or code': '002\n', 'Room at the destination (optional)': 'Cellar' });
    await person.tap('Unit B');
    await person.sees(/^2 assets ·/);

    await person.page.reload();
    await person.sees('the transfer that you had not sent');
    await person.tap('Send transfer');
    await person.tap('Print handover');
    const handover = await printedPage(person);
    for (const text of ['001', '002', 'Cellar', '2,501.00', 'Received for Unit B']) expect(handover).toContain(text);
    expect(person.errors).toEqual([]);
  } finally {
    await browser.close();
  }
});

test('a draft waits while another transfer is sent, and is gone once discarded', async () => {
  const { admin } = await townWithPumps();
  const person = await app.visit(admin, '/transfers/form');
  person.page.on('dialog', (dialog) => void dialog.accept());
  await person.fill({ 'Tag or code': '001\n' });
  await person.sees(/^1 asset\b/);
  await person.open('/assets');
  for (const name of ['Select', 'Select all', 'Move', 'Unit B', 'Send transfer']) await person.tap(name);
  await person.sees('Transfer #1');

  await person.open('/transfers');
  await person.tap('Move assets');
  await person.sees('001 Pump');
  await person.tap('Back');
  await person.sees(/^Discard/);
  for (const name of ['Discard', 'Move assets']) await person.tap(name);
  await person.sees('Nothing is on this transfer yet');
});

test('27,83 typed in a comma locale is 2783 cents after three saves, one of them in a dot locale', async () => {
  const { admin, ids } = await townWithPumps();
  for (const [locale, shown, name] of [
    ['de-DE', '1250,50', 'First'],
    ['en-GB', '27.83', 'Second'],
    ['de-DE', '27,83', 'Third'],
  ]) {
    const person = await app.visit(admin, `/assets/${ids[0]}`, { locale });
    await person.tap('Edit');
    const value = person.page.getByLabel(/^Value \(/);
    expect(await value.inputValue()).toBe(shown);
    if (name === 'First') await value.fill('27,83');
    await person.fill({ Name: name });
    await person.tap('Save');
    await expect
      .poll(async () => (await admin.records()).get('asset', ids[0]))
      .toMatchObject({ name, valueCents: 2783 });
  }
});
