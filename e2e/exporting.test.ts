import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

test('an administrator downloads everything from Settings, and finds that in the audit log', async () => {
  const { admin, unitA: unitId } = await foundTestTown(app.server);
  await admin.add('asset', { tag: '00123', name: 'Ladder', unitId });
  const person = await app.visit(admin, '/settings');
  const { page } = person;
  // The service worker answers other addresses with the app itself.
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const [download] = await Promise.all([page.waitForEvent('download'), person.tap('Download everything')]);

  expect(download.suggestedFilename()).toMatch(/^Test-Town-[\d-]+\.zip$/);
  const [workbook] = Object.values(unzipSync(readFileSync(await download.path())));
  expect(Object.values(unzipSync(workbook)).some((part) => strFromU8(part).includes('00123 Ladder'))).toBe(true);
  await person.open('/audit-log');
  await page.getByText('Downloaded everything').first().waitFor();
});
