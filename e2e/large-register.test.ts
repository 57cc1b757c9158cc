import { addDays, type Intent } from '@fmm/core';
import { expect, test } from 'vitest';
import { foundTestTown, newId, setUpApp } from './support/harness';

const app = setUpApp();

/** Runs in the browser. The page is written a moment after the first sync, under the key 0. */
const hasOpeningPage = (userId) =>
  new Promise((told) => {
    indexedDB.open(`copy-${userId}`).onsuccess = ({ target: { result: db } }) => {
      db.transaction('page').objectStore('page').count(0).onsuccess = ({ target }) => told(target.result === 1);
    };
  });

test('with a large register the app opens with Home alone, and then the register scrolls to its end', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  for (let from = 0; from < 7000; from += 1000) {
    const asset = (at: number) => ({
      tag: `A${from + at}`,
      name: `Stacking chair in grey ${from + at}`,
      unitId: unitA,
    });
    await admin.must(...Array.from({ length: 1000 }, (_, at): Intent => ['asset create', newId(), asset(at)]));
  }
  const targetId = await admin.add('equipment', { name: 'Pump', unitId: unitA });
  const nextDueAt = addDays(new Date().toISOString().slice(0, 10), -2);
  await admin.add('preventivePlan', { targetType: 'equipment', targetId, title: 'Oil', intervalMonths: 6, nextDueAt });
  const person = await app.visit(admin);
  await person.sees('7,000 assets');
  await expect.poll(() => person.page.evaluate(hasOpeningPage, admin.user.id)).toBe(true);
  await person.page.reload();
  // Compliance comes from the server, or offline when it is asked for, so the register stays unread.
  for (const text of ['0% (0 of 1)', 'The register']) await person.sees(text);
  await person.goOffline();
  await person.page.reload();
  await person.tap('Work it out on this device');
  await person.sees('0% (0 of 1)');
  await person.page.reload();
  await person.sees('The register');

  await person.tap(/^Assets/);
  await person.sees('Stacking chair in grey 0');
  await person.page.mouse.move(200, 600);
  const scrolledToLast = async () => {
    await person.page.mouse.wheel(0, 1_000_000);
    return person.text('Stacking chair in grey 6999').isVisible();
  };
  await expect.poll(scrolledToLast, { timeout: 40_000, interval: 200 }).toBe(true);
});
