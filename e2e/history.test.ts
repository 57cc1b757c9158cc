import { addDays, countsNewestFirst, maintenanceOf, toInstant } from '@fmm/core';
import { longLivedTown } from '@fmm/server/testing';
import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { launchBrowser, WEB_ROOT } from './support/browser';
import { DESKTOP, visitAs } from './support/harness';

const QUARTERS = 10;
const NO_SERVER = /not on this device\. Older records come from the server, which can't be reached/;

let town, browser, db, pump, firstJob;

beforeAll(async () => {
  const foundedAt = toInstant(Date.now() - QUARTERS * 91 * 86_400_000);
  [town, browser] = await Promise.all([longLivedTown(foundedAt, WEB_ROOT), launchBrowser()]);
  await town.live(QUARTERS);
  db = await town.admin.records();
  pump = db.all('equipment').find(({ name }) => name === 'Pump 0');
  firstJob = db.get('workOrder', maintenanceOf(db, pump.id).at(-1).workOrderId);
}, 120_000);
afterAll(async () => {
  await browser.close();
  await town.server.stop();
});

async function visit(path, options) {
  const person = await visitAs(browser, town.admin, '/', options);
  onTestFinished(async () => {
    await person.page.context().close();
    expect(person.errors).toEqual([]);
  });
  await person.stopsSeeing(/^Fetching your records/);
  await person.open(path);
  return person;
}

test('a report and compliance over all the years come from the server, and offline give no figure', async () => {
  const range = `?from=${addDays(town.today(), -1000)}&to=${addDays(town.today(), 1)}`;
  const jobs = db.all('maintenanceRecord').length;
  const person = await visit(`/reports/maintenance${range}`, { viewport: DESKTOP });
  const jobsDone = person.page.getByRole('group', { name: /^Jobs done: / });
  await person.page.getByRole('group', { name: `Jobs done: ${jobs}` }).waitFor();
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Export CSV')]);
  expect((await readFile(await download.path(), 'utf8')).match(/,Preventive,/g)).toHaveLength(jobs);

  await person.goOffline();
  await person.open(`/compliance${range}`);
  await person.sees(NO_SERVER);
  await person.goOnline();
  await person.sees(/jobs came due/);

  await person.goOffline();
  await person.open(`/reports/maintenance${range}`);
  await person.sees(NO_SERVER);
  expect(await jobsDone.count()).toBe(0);
  await person.tap(/^Show from/);
  await jobsDone.waitFor();
});

test("a machine's history is whole with a connection, and without one says what it lacks and prints nothing", async () => {
  const person = await visit(`/equipment/${pump.id}`);
  await person.sees(`${QUARTERS} jobs`);
  await person.tap('Print history');
  const printed = person.page.frameLocator('#printed-page').getByRole('row', { name: /^Oil level/ });
  await expect.poll(() => printed.count()).toBe(QUARTERS);
  expect(await printed.getByText('Not answered').count()).toBe(0);

  await person.goOffline();
  await person.page.reload();
  await person.sees(/^Work done before .* is not on this device/);
  expect(await person.text(/in all$/).count()).toBe(0);
  await person.tap('Print history');
  await person.sees(/not on this device\. The server can't be reached/);
  await person.open(`/work-orders/${firstJob.id}`);
  await person.sees(/^Orders closed before/);
  await person.goOnline();
  await person.sees('1 of 1 answered');
  await person.tap('Edit');
  await person.fill({ Title: 'The first service' });
  await person.tap(/^Save/);
  await person.tap('Yes, save it');
  await person.page.getByRole('heading', { name: 'The first service' }).waitFor();
});

test('old orders, counts and names are found, and an old reading can be voided', async () => {
  const { number, title } = (await town.admin.records()).get('workOrder', firstJob.id);
  const person = await visit('/work-orders', { viewport: DESKTOP });
  await person.sees(/^Orders closed before/);
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Export')]);
  expect(await readFile(await download.path(), 'utf8')).toContain(`\n${number},${title},`);
  await person.goOffline();
  await person.tap('Export');
  await person.sees(/^Export only \d+ rows/);
  const [part] = await Promise.all([person.page.waitForEvent('download'), person.tap('Export')]);
  expect(part.suggestedFilename()).toMatch(/-partial\.csv$/);
  await person.goOnline();
  await person.page.getByPlaceholder(/^Search number/).fill(`#${number} ${title}`);
  await person.page.getByRole('row', { name: `#${number} ${title}` }).waitFor();

  await person.open(`/audit-log?entityId=${firstJob.id}`);
  await person.sees(`#${number} ${title}`);

  await person.open('/counts');
  await expect.poll(() => person.page.getByText('1 unknown').count()).toBeGreaterThan(5);
  await person.open(`/counts/${countsNewestFirst(db.all('stocktake')).at(-1).id}?show=unknown`);
  await person.sees('STRAY');

  await person.open(`/equipment/${pump.id}`);
  await person.tap('Earlier readings');
  await person.tap('Void 200 h');
  await person.tap('Void reading');
  await person.tap('Yes, save it');
  await person.stopsSeeing(/^200 h$/);
  expect((await town.admin.records()).find('meterReading', 'equipmentId', pump.id)).toHaveLength(QUARTERS - 1);
});

test('an expense is put against an order that has left the device', async () => {
  const contractId = await town.admin.add('contract', { supplierName: 'Pump Works', originalValueCents: 100_000 });
  const person = await visit(`/contracts/${contractId}`);
  await person.tap('Add expense');
  await person.page.getByLabel(/^Amount/).fill('25');
  await person.tap(/^Work order: /);
  await person.page.getByRole('searchbox').last().fill(`#${firstJob.number}`);
  await person.page.getByRole('radio', { name: new RegExp(`^#${firstJob.number} `) }).click();
  await person.tap('Save');
  await person.sees(/depends on records that are not on this device/);
  await person.tap('Yes, save it');
  const expenses = async () => (await town.admin.records()).find('expense', 'contractId', contractId);
  await expect.poll(expenses).toMatchObject([{ workOrderId: firstJob.id, valueCents: 2500 }]);
});
