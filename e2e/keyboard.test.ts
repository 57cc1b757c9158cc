import { describe, expect, test } from 'vitest';
import { clippedText, doubleTextSize, faultsOn, SMALL_PHONE } from './support/accessibility';
import { DESKTOP, foundTestTown, newId, setUpApp, type Person, type TestClient } from './support/harness';

const app = setUpApp();

/** The name of the control that has the focus, without its icons. */
const focusedName = ({ page }: Person) =>
  page.evaluate(() => {
    const control = document.activeElement;
    if (!control?.matches('button, input, textarea, select, [role=checkbox], [role=radio], [role=row]')) return '';
    return (control.ariaLabel ?? control.textContent).replace(/[\ue000-\uf8ff]/g, '');
  });

/** Presses Tab until the control with this name has the focus, and then the key. */
async function reach(person: Person, name: string | RegExp, key?: string, mostTabs = 200) {
  for (let tabs = 0; tabs < mostTabs; tabs++) {
    const focused = await focusedName(person);
    if (typeof name === 'string' ? focused === name : name.test(focused)) return key && person.page.keyboard.press(key);
    await person.page.keyboard.press('Tab');
  }
  throw new Error(`The keyboard never reached ${name} on:\n${await person.page.locator('body').innerText()}`);
}

async function type(person: Person, label: string | RegExp, text: string) {
  await reach(person, label);
  await person.page.keyboard.type(text);
}

async function pick(person: Person, label: RegExp, option: RegExp) {
  await reach(person, label, 'Enter');
  await person.page.getByRole('radio').first().waitFor();
  await reach(person, option, 'Space');
}

describe.each([
  ['at 200% zoom', { viewport: { width: 640, height: 450 }, deviceScaleFactor: 2 }, false],
  ['on a small phone with text at 200%', { viewport: SMALL_PHONE }, true],
])('by keyboard alone, %s', (_, window, largeText) => {
  async function visit(client: TestClient) {
    const person = await app.visit(client, '/', window);
    if (largeText) await doubleTextSize(person);
    return person;
  }

  /** Ends a step: all that is on screen can be read, and the button is pressed. */
  async function finishWith(person: Person, button: string | RegExp) {
    await reach(person, button);
    expect([...(await clippedText(person)), ...(await faultsOn(person))]).toEqual([]);
    await person.page.keyboard.press('Enter');
  }

  test('an asset is registered, found and moved', async () => {
    const { admin, unitB } = await foundTestTown(app.server);
    const person = await visit(admin);
    await finishWith(person, /^Assets/);
    await reach(person, 'Add asset', 'Enter');
    await type(person, 'Tag', 'T1');
    await type(person, 'Name', 'Projector');
    const typedSize = await person.field('Name').evaluate((field) => getComputedStyle(field).fontSize);
    expect(typedSize).toBe(largeText ? '32px' : '16px');
    await pick(person, /^Unit/, /^Unit A/);
    await finishWith(person, 'Save');
    await person.sees('In use');
    await reach(person, 'Back', 'Enter');
    await type(person, /^Search/, 'proj');
    await finishWith(person, /^Projector/);
    await reach(person, 'Move', 'Space');
    await pick(person, /^Destination/, /^Unit B/);
    await finishWith(person, 'Move asset');
    await expect.poll(async () => (await admin.records()).all('asset')).toMatchObject([{ tag: 'T1', unitId: unitB }]);
  });

  test('a transfer is received', async () => {
    const { admin, unitA, unitB } = await foundTestTown(app.server);
    const assetIds = [await admin.add('asset', { tag: 'T1', name: 'Projector', unitId: unitA })];
    await admin.add('transfer', {
      fromUnitId: unitA,
      toUnitId: unitB,
      reason: 'Relocation',
      assetIds,
      withReceipt: true,
    });
    const person = await visit(await admin.invite('technician', [unitB]));
    await reach(person, /^1 transfer to receive/, 'Enter');
    await finishWith(person, /^Receive/);
    await reach(person, /^T1 Projector/, 'Space');
    await finishWith(person, 'Receive 1');
    await expect.poll(async () => (await admin.records()).all('asset')).toMatchObject([{ unitId: unitB }]);
  });

  test('a plan is made', async () => {
    const { admin, unitA } = await foundTestTown(app.server);
    const targetId = await admin.add('equipment', { name: 'Boiler', unitId: unitA });
    const person = await visit(admin);
    await reach(person, /^Make your first plan/, 'Enter');
    await reach(person, 'Add plan', 'Enter');
    await pick(person, /^Equipment or vehicle/, /^Boiler/);
    await type(person, 'Title', 'Service');
    await type(person, 'Every', '6');
    await finishWith(person, 'Save');
    await expect
      .poll(async () => (await admin.records()).all('preventivePlan'))
      .toMatchObject([{ targetId, title: 'Service', intervalMonths: 6 }]);
  });

  test('a due service is done', async () => {
    const { admin, unitA } = await foundTestTown(app.server);
    await admin.add('preventivePlan', {
      targetType: 'equipment',
      targetId: await admin.add('equipment', { name: 'Boiler', unitId: unitA }),
      title: 'Service',
      intervalDays: 30,
      nextDueAt: app.server.services.now().slice(0, 10),
      checklist: [{ text: 'Bleed the radiators', required: true }],
    });
    const person = await visit(await admin.invite('technician', [unitA]));
    await reach(person, /^Equipment/, 'Enter');
    await reach(person, /^Boiler/, 'Enter');
    await finishWith(person, /^Start/);
    await person.sees('Bleed the radiators');
    await reach(person, /Bleed the radiators/, 'Space');
    await finishWith(person, 'Finish');
    await type(person, 'Note', 'All well');
    await finishWith(person, 'Finish order');
    await expect
      .poll(async () => (await admin.records()).all('maintenanceRecord'))
      .toMatchObject([{ notes: 'All well' }]);
  });
});

test('the keyboard gets to what acts on a long list without passing its rows, and returns to its place', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const chair = (at: number) => ['asset create', newId(), { tag: `C${at}`, name: `Chair ${at}`, unitId: unitA }];
  await admin.must(...Array.from({ length: 300 }, (_, at) => chair(at)));
  const FEW_TABS = 25;

  const atDesk = await app.visit(admin, '/assets', { viewport: DESKTOP });
  await reach(atDesk, /^Chair 0C0/, 'ArrowDown');
  await reach(atDesk, /^Chair 1C1/, 'Enter');
  await reach(atDesk, 'Close details', 'Enter', FEW_TABS);
  await expect.poll(() => focusedName(atDesk)).toMatch(/^Chair 1C1/);

  const onPhone = await app.visit(admin, '/assets');
  await reach(onPhone, 'Add asset', undefined, FEW_TABS);
  await reach(onPhone, /^Chair 2C2/, 'Enter');
  await reach(onPhone, 'Back', 'Enter', FEW_TABS);
  await expect.poll(() => focusedName(onPhone)).toMatch(/^Chair 2C2/);
});

test('Tab and Shift+Tab visit every row of a long list in order, and Tab then leaves it', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  const names = Array.from({ length: 40 }, (_, at) => `Chair ${at + 10}`);
  await admin.must(...names.map((name, at) => ['asset create', newId(), { tag: `C${at + 10}`, name, unitId: unitA }]));
  const person = await app.visit(admin, '/assets');
  const rowsMetBy = async (key: string, last: string) => {
    const met = new Set<string>();
    for (let presses = 0; presses < 200; presses++) {
      met.add((await focusedName(person)).slice(0, last.length));
      if (met.has(last)) break;
      await person.page.keyboard.press(key);
    }
    return [...met];
  };
  await reach(person, /^Chair/);
  expect(await rowsMetBy('Tab', 'Chair 49')).toEqual(names);
  expect(await rowsMetBy('Shift+Tab', 'Chair 10')).toEqual([...names].reverse());
  expect(await rowsMetBy('Tab', 'Chair 49')).toEqual(names);
  await person.page.keyboard.press('Tab');
  expect(await focusedName(person)).not.toMatch(/^Chair/);
});
