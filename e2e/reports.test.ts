import { addDays } from '@fmm/core';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

async function exportCsv(person) {
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Export CSV')]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('a viewer exports the financial report offline, and odd supplier names stay text', async () => {
  const { admin } = await foundTestTown(app.server);
  for (const [supplierName, valueCents] of [
    ['=1+1', 100_000],
    ['<b>Bold</b>', 25_050],
  ]) {
    const contractId = await admin.add('contract', { supplierName, originalValueCents: 1_000_000 });
    await admin.add('expense', { contractId, valueCents, description: 'Invoice' });
  }
  const person = await app.visit(await admin.invite('viewer'));
  await person.goOffline();
  await person.tap('Reports');
  await person.tap('Financial report');
  await person.sees('1,250.50');

  const { text } = await exportCsv(person);
  expect(text).toContain("\r\n'=1+1,,1000.00,10000.00,1000.00,0.00,9000.00,10\r\n");
  expect(text).toContain('Total,,1250.50,20000.00,1250.50,0.00,18749.50,');

  await person.tap('Export PDF');
  const printed = person.page.frameLocator('#printed-page').locator('body');
  await expect.poll(() => printed.textContent()).toContain('<b>Bold</b>');
  expect(await printed.locator('b').count()).toBe(0);
});

test('an auditor finds what a unit held on a past day, and its ledger', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  const day = (offset) => addDays(new Date().toISOString().slice(0, 10), offset);
  const id = await admin.add('asset', {
    tag: '00123',
    name: 'Projector',
    unitId: unitA,
    valueCents: 50_000,
    acquiredAt: '2020-01-01',
  });
  await admin.must(['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed', movedAt: day(-5) }]);
  const person = await app.visit(admin, '/reports/holdings', { viewport: DESKTOP });
  const row = (name) => person.page.getByRole('row', { name }).first().waitFor();
  await row(/00123 Projector Unit B/);
  const before = day(-6);
  await person.fill({ 'At the end of': before });
  await row(/00123 Projector Unit A/);
  expect(await exportCsv(person)).toEqual({
    name: `holdings-${before}.csv`,
    text: expect.stringContaining('00123,Projector,Unit A,,2020-01-01,500.00'),
  });

  await person.open('/reports/movements');
  await row(/00123 Projector Unit A Unit B Needed/);
  const lastColumn = await person.page.getByRole('columnheader', { name: 'Value' }).boundingBox();
  const scroller = await person.page.getByRole('table').locator('../..').boundingBox();
  expect(lastColumn.x + lastColumn.width).toBeLessThanOrEqual(scroller.x + scroller.width + 1);

  await person.open('/reports/ledger');
  await person.choose('Unit', 'Unit A');
  await row('Total 1 0 0 1 0 0');
  await person.fill({ From: day(3) });
  await person.sees('The first day must not be after the last');
});
