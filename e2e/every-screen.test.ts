import { expect, test } from 'vitest';
import { clippedText, doubleTextSize, faultsOn, SMALL_PHONE } from './support/accessibility';
import { DESKTOP, foundTestTown, Person, setUpApp, TestClient } from './support/harness';
import { jumpTo, screenAddresses, SHEETS } from './support/screen-addresses';

const app = setUpApp({ demo: true });

test.each([
  ['admin', SMALL_PHONE, 'light'],
  ['manager', DESKTOP, 'dark'],
  ['technician', SMALL_PHONE, 'dark'],
  ['driver', SMALL_PHONE, 'light'],
  ['viewer', { width: 820, height: 1100 }, 'light'],
  ['newcomer', DESKTOP, 'light'],
] as const)(
  'every screen opens and has no serious fault of accessibility: %s',
  async (role, viewport, colorScheme) => {
    const client =
      role === 'newcomer'
        ? (await foundTestTown(app.server)).admin
        : await TestClient.signIn(app.server, `${role}@example.org`);
    const person = await app.visit(client, '/no-such-page', { viewport, colorScheme });
    await jumpTo(person.page, '/');
    const faults: string[] = [];
    for (const [path, address] of screenAddresses(await client.records())) {
      if (path !== '/') await jumpTo(person.page, address);
      faults.push(...(await faultsOn(person)).map((fault) => `${path} ${fault}`));
      if (process.env.SCREENSHOTS) await person.screenshot(`${role}${path.replace(/\W+/g, '-')}`);
      if (path !== '/') await jumpTo(person.page, '/');
    }
    expect(faults).toEqual([]);
  },
  600_000,
);

test('a list that barely overflows holds still beside its scrollbar, and a jump that shows no screen fails', async () => {
  const admin = await TestClient.signIn(app.server, 'admin@example.org');
  const person = await app.visit(admin, '/contracts');
  await person.sees('Sample Roofing');
  // Which heights would loop depends on the machine's fonts, but the cause doesn't: a width that follows the scrollbar.
  const widths = new Set<number>();
  for (let height = 700; height <= 1000; height += 20) {
    await person.page.setViewportSize({ width: 390, height });
    await jumpTo(person.page, '/');
    await jumpTo(person.page, '/contracts');
    expect(await person.text('Something went wrong').count()).toBe(0);
    widths.add((await person.page.getByRole('searchbox').boundingBox()).width);
  }
  expect(widths.size).toBe(1);
  await jumpTo(person.page, '/');
  await expect(jumpTo(person.page, '/', 500)).rejects.toThrow('No screen appeared at /');
});

test('no screen cuts off or breaks its words on a small phone with text at 200%', async () => {
  const admin = await TestClient.signIn(app.server, 'admin@example.org');
  const person = await app.visit(admin, '/no-such-page', { viewport: SMALL_PHONE });
  await doubleTextSize(person);
  const faults: string[] = [];
  for (const [path, address] of screenAddresses(await admin.records())) {
    await jumpTo(person.page, address);
    faults.push(...(await clippedText(person)).map((fault) => `${path} ${fault}`));
  }
  expect(faults).toEqual([]);
}, 600_000);

test.each([
  [SMALL_PHONE, 'light'],
  [DESKTOP, 'dark'],
] as const)('open sheets and dialogs have no serious fault of accessibility: %o, %s', async (viewport, colorScheme) => {
  const admin = await TestClient.signIn(app.server, 'admin@example.org');
  const addresses = new Map(screenAddresses(await admin.records()));
  const person = await app.visit(admin, '/no-such-page', { viewport, colorScheme });
  const sheet = person.page.getByRole('dialog');
  const faults: string[] = [];
  for (const [path, ...taps] of SHEETS) {
    await jumpTo(person.page, '/');
    await jumpTo(person.page, addresses.get(path));
    for (const name of taps) await person.tap(name);
    await sheet.waitFor();
    faults.push(...(await faultsOn(person)).map((fault) => `${path} ${taps} ${fault}`));
    await person.page.keyboard.press('Escape');
    await sheet.waitFor({ state: 'detached' });
  }
  expect(faults).toEqual([]);
});

test.each(['light', 'dark'] as const)(
  'Sign-in and Create organisation have no serious fault of accessibility: %s',
  async (colorScheme) => {
    const stranger = app.watch(await Person.arrive(app.browser, app.server.url, { colorScheme }));
    await stranger.open('/');
    await stranger.sees('Choose a role');
    expect(await faultsOn(stranger)).toEqual([]);

    const founder = await app.visit(await TestClient.signIn(app.server, 'founder@example.org'), '/', { colorScheme });
    await founder.tap('Create organisation');
    await founder.sees('First unit is required');
    expect(await faultsOn(founder)).toEqual([]);
  },
);
