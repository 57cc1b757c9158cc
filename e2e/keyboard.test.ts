import { expect, test } from 'vitest';
import { foundTestTown, setUpApp, type Person } from './support/harness';

const app = setUpApp();

// A 1280 × 900 window at 200% zoom.
const ZOOMED = { viewport: { width: 640, height: 450 }, deviceScaleFactor: 2 };

/** Presses Tab until the control with this name has the focus, and then the key. */
async function reach({ page }: Person, name: string | RegExp, key?: string) {
  const focusedName = () =>
    page.evaluate(() =>
      !document.activeElement?.matches('button, input, textarea, [role=checkbox], [role=radio]')
        ? ''
        : (document.activeElement?.ariaLabel ?? document.activeElement?.textContent ?? '').replace(
            /[\ue000-\uf8ff]/g,
            '',
          ),
    );
  for (let tabs = 0; tabs < 200; tabs++) {
    const focused = await focusedName();
    if (typeof name === 'string' ? focused === name : name.test(focused)) return key && page.keyboard.press(key);
    await page.keyboard.press('Tab');
  }
  throw new Error(`The keyboard never reached ${name}`);
}

test('an asset is found and moved by keyboard alone, at 200% zoom', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  await admin.add('asset', { tag: 'T1', name: 'Projector', unitId: unitA });
  const person = await app.visit(admin, '/', ZOOMED);
  await reach(person, /^Assets/, 'Enter');
  await reach(person, /^Search/);
  await person.page.keyboard.type('proj');
  await reach(person, /^Projector/, 'Enter');
  await reach(person, 'Move', 'Space');
  await reach(person, /^Destination/, 'Enter');
  await person.page.getByRole('radio').first().waitFor();
  await reach(person, /^Unit B/, 'Space');
  await reach(person, 'Move asset', 'Enter');
  await expect.poll(async () => (await admin.records()).all('asset')).toMatchObject([{ unitId: unitB }]);
});

test('a due service is done by keyboard alone, at 200% zoom', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const targetId = await admin.add('equipment', { name: 'Boiler', unitId: unitA });
  const checklist = [{ text: 'Bleed the radiators', required: true }];
  const nextDueAt = app.server.services.now().slice(0, 10);
  await admin.add('preventivePlan', {
    targetType: 'equipment',
    targetId,
    title: 'Service',
    intervalDays: 30,
    nextDueAt,
    checklist,
  });
  const person = await app.visit(await admin.invite('technician', [unitA]), '/', ZOOMED);
  await reach(person, /^Equipment/, 'Enter');
  await reach(person, /^Boiler/, 'Enter');
  await reach(person, /^Start/, 'Enter');
  await person.sees('Bleed the radiators');
  await reach(person, /Bleed the radiators/, 'Space');
  await reach(person, 'Finish', 'Enter');
  await reach(person, 'Note');
  await person.page.keyboard.type('All well');
  await reach(person, 'Finish order', 'Enter');
  await expect
    .poll(async () => (await admin.records()).all('maintenanceRecord'))
    .toMatchObject([{ notes: 'All well' }]);
});
