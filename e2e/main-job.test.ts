import { addDays, assetsByTag, openUnits, shortDate, unitName } from '@fmm/core';
import { TestClient, workbookOf } from '@fmm/server/testing';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { DESKTOP, launchBrowser, Person } from './support/browser';
import { serveBuilt } from './support/serve-built';
import { upload } from './support/upload';

const SITES = ['Escola São João', 'Town Hall', 'Works Depot'];
const OWN_REGISTER = [
  ['Sample register'],
  ['Asset tag', 'Description', 'Site', 'Value'],
  ...Array.from({ length: 300 }, (_, at) => [
    String(at + 1).padStart(6, '0'),
    `Desk ${at + 1}`,
    SITES[at % 3],
    100 + at,
  ]),
];

// REGISTER_FILE runs the same job on another register, with REGISTER_ASSETS and REGISTER_UNITS as its right answer.
const { REGISTER_FILE, REGISTER_ASSETS = 300, REGISTER_UNITS = SITES.length } = process.env;
const register = REGISTER_FILE
  ? { name: basename(REGISTER_FILE), bytes: readFileSync(REGISTER_FILE) }
  : { name: 'register.xlsx', bytes: workbookOf({ Register: OWN_REGISTER }) };

// A zone in which it is about noon, so that "today" can't turn over during the test.
const hoursWest = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
const today = new Date().toISOString().slice(0, 10);

const folder = mkdtempSync(join(tmpdir(), 'main-job-'));
const server = await serveBuilt({ DATA_DIR: join(folder, 'data'), DATA_KEY_FILE: join(folder, 'data.key') });
const browser = await launchBrowser();
afterAll(async () => {
  await Promise.all([browser.close(), server.stop()]);
  rmSync(folder, { recursive: true });
});

async function arriveByLink(options: object) {
  const person = await Person.arrive(browser, server.url, { timezoneId, ...options });
  await person.open('/');
  await person.sees('Google sign-in is not set up');
  // A page that is loading just as the service worker takes over stays outside it until its next load.
  await person.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await person.page.goto(await server.signInLink());
  return person;
}

test('the main job: import a register, move an asset offline, and finish a due service offline', async () => {
  const phone = await arriveByLink({});
  await phone.fill({ 'Organisation name': 'Sample Town', 'First unit': 'Head office' });
  await phone.tap('Create organisation');
  await phone.tap('Import your assets');
  await upload(phone, 'Choose a file', register.name, register.bytes);
  await phone.tap(`Create ${REGISTER_UNITS} units`);
  await phone.tap(`Import ${Number(REGISTER_ASSETS).toLocaleString('en')} rows`);
  await phone.tap('Show assets');

  const { token, user } = JSON.parse(await phone.page.evaluate(() => localStorage.session));
  const api = new TestClient(server, token, user);
  const imported = await api.records();
  expect([imported.all('asset').length, openUnits(imported).length]).toEqual([
    Number(REGISTER_ASSETS),
    Number(REGISTER_UNITS) + 1,
  ]);
  const asset = assetsByTag(imported.all('asset')).at(-1)!;
  await phone.sees(new RegExp(`^${Number(REGISTER_ASSETS).toLocaleString('en')}$`));

  const office = await arriveByLink({ viewport: DESKTOP });
  await office.sees('Administrator · Sample Town');
  await office.open(`/assets/${asset.id}`);
  await office.sees(asset.tag);

  await phone.goOffline();
  await phone.page.reload();
  await phone.page.getByRole('searchbox').fill(asset.tag);
  await phone.tap(asset.tag);
  await phone.tap('Move');
  await phone.choose('Destination', 'Head office');
  await phone.fill({ Reason: 'Needed at reception' });
  await phone.tap('Move asset');
  await phone.sees('Offline · 1 change pending');
  await phone.goOnline();
  await office.sees(`${unitName(imported, asset.unitId)} → Head office`);
  await office.sees('Needed at reception');

  await phone.tap('Home');
  await phone.tap(/^Equipment/);
  await phone.tap('Add equipment');
  await phone.fill({ Name: 'Boiler' });
  await phone.choose('Unit', 'Head office');
  await phone.tap('Save');
  await phone.tap('Add plan');
  await phone.fill({ Title: 'Check the pressure', Every: '30', 'Next due date': today });
  await phone.field('Period').selectOption('day');
  await phone.tap('Save');
  await expect
    .poll(async () => (await api.records()).all('workOrder'))
    .toMatchObject([{ number: 1, type: 'preventive' }]);
  await phone.tap('Home');
  await phone.page.getByRole('button', { name: '1 Due in 7 days' }).waitFor();

  await phone.goOffline();
  await phone.tap('1 Open orders');
  await phone.tap('Check the pressure');
  await phone.tap('Assign');
  await phone.tap('Owner');
  await phone.tap('Start');
  await phone.tap('Finish');
  await phone.fill({ Note: 'Pressure is 1.5 bar' });
  await phone.tap('Finish order');
  await phone.sees('Work done');
  await phone.goOnline();

  const done = await api.records();
  expect(done.all('maintenanceRecord')).toMatchObject([{ kind: 'preventive', notes: 'Pressure is 1.5 bar' }]);
  expect(done.all('preventivePlan')).toMatchObject([{ nextDueAt: addDays(today, 30) }]);
  await office.open(`/equipment/${done.all('equipment')[0].id}`);
  await office.sees('Pressure is 1.5 bar');
  await office.sees(shortDate(addDays(today, 30)));
  expect([...phone.errors, ...office.errors]).toEqual([]);
});
