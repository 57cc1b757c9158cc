import axe from 'axe-core';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, setUpApp, TestClient, type Person } from './support/harness';
import { jumpTo, screenAddresses } from './support/screen-addresses';

const app = setUpApp({ demo: true });
const SMALL_PHONE = { width: 360, height: 740 };

async function faultsOn({ page }: Person): Promise<string[]> {
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const words = await page.locator('body').innerText();
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    ...(words.match(/Something went wrong|undefined|NaN|\[object Object\]/g) ?? []),
  ];
}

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
    await person.page.evaluate(axe.source);
    const faults: string[] = [];
    for (const [path, address] of screenAddresses(await client.records())) {
      if (path !== '/') await jumpTo(person.page, '/');
      await jumpTo(person.page, address);
      faults.push(...(await faultsOn(person)).map((fault) => `${path} ${fault}`));
      if (process.env.SCREENSHOTS) await person.screenshot(`${role}${path.replace(/\W+/g, '-')}`);
    }
    expect(faults).toEqual([]);
  },
  600_000,
);

test('Sign-in has no serious fault of accessibility', async () => {
  const person = await app.visit(await TestClient.signIn(app.server, 'viewer@example.org'));
  await person.page.evaluate(() => localStorage.clear());
  await person.page.reload();
  await person.sees('Choose a role');
  await person.page.evaluate(axe.source);
  expect(await faultsOn(person)).toEqual([]);
});
