import { expect, test } from 'vitest';
import { faultsOn } from './support/accessibility';
import { DESKTOP, foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

test('one search works offline by keys and by hand scanner, and leaves a half-filled form as it was', async () => {
  const { admin, unitA: unitId } = await foundTestTown(app.server);
  await admin.add('asset', { tag: '00120', name: 'Upright piano', unitId });
  await admin.add('asset', { tag: '7/12', name: 'Harp', unitId });
  await admin.add('workOrder', { title: 'Tune the pianos', unitId });
  const person = await app.visit(admin, '/assets/form', { viewport: DESKTOP });
  const { page } = person;
  const { keyboard } = page;
  const isAt = (name) => page.getByRole('heading', { level: 1, name }).waitFor();
  await person.fill({ Name: 'Half' });
  await person.goOffline();

  await keyboard.press('Control+k');
  await keyboard.type('piano');
  await person.sees('2 matches');
  expect(await faultsOn(person)).toEqual([]);
  await keyboard.press('Escape');
  await keyboard.type('/typed');
  await keyboard.press('Meta+k');
  await keyboard.type('piano');
  await person.sees('2 matches');
  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await isAt('Tune the pianos');

  await keyboard.type('/000000120\n');
  await isAt('Upright piano');
  // A scan that only looks like a tag opens nothing, and the next one replaces it.
  await keyboard.type('/0012\n');
  await person.sees(/^No single record/);
  await keyboard.type(`${(await admin.records()).find('asset', 'tagKey', '7/12')[0].qrValue}\n`);
  await isAt('Harp');
  await keyboard.type('7/120\n');
  expect(await page.getByRole('dialog').count()).toBe(0);
  await isAt('Harp');

  for (let back = 0; back < 3; back++) await person.tap('Back');
  expect(await page.getByRole('textbox', { name: 'Name', exact: true }).inputValue()).toBe('Half/typed');
});

test('on a phone a technician finds only what they may open, and goes on to the whole list', async () => {
  const { admin, unitA: unitId } = await foundTestTown(app.server);
  const technician = await admin.invite('technician', [unitId]);
  for (const name of ["Technician's bench", 'Harp']) await admin.add('asset', { tag: name, name, unitId });
  const person = await app.visit(technician, '/units');
  await person.tap('Find anything');
  await person.page.keyboard.type('technician');
  await person.sees('1 match');
  await person.tap(/^Assets/);
  await person.sees("Technician's bench");
  expect(await person.page.getByRole('searchbox').inputValue()).toBe('technician');
});
