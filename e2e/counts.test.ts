import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

test('two technicians count one unit offline, and a manager closes it and accepts the misplaced asset', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  for (const tag of ['A1', 'A2', 'A3', 'A4', 'A5']) await admin.add('asset', { tag, name: 'Desk', unitId: unitA });
  const stray = await admin.add('asset', { tag: 'B1', name: 'Projector', unitId: unitB });
  const countOffline = async (...codes) => {
    const person = await app.visit(await admin.invite('technician', [unitA]));
    await person.goOffline();
    await person.tap('Counts');
    await person.tap('Start a count');
    await person.tap('Start counting');
    await person.sees('0 of 5 found');
    await person.tap('Scan');
    for (const code of codes) {
      await person.field('Tag or code').pressSequentially(`${code}\n`);
      await person.sees(new RegExp(`^${code}`));
    }
    return person;
  };
  const first = await countOffline('A1', 'A2', 'A1');
  await first.sees('Scanned before');
  const second = await countOffline('A2', 'A3', 'B1', 'Mystery-7');
  await second.sees('To be checked');
  await first.goOnline();
  await second.goOnline();
  await second.sees('Listed under Unit B');
  await second.sees('No asset has this code');
  await first.sees('3 of 5 found');
  expect((await admin.records()).all('stocktake')).toHaveLength(1);

  const manager = await app.visit(await admin.invite('manager'), '/', { viewport: DESKTOP });
  await manager.tap('1 count under way');
  await manager.tap('Close count');
  await manager.sees('2 assets will be listed as missing');
  await manager.tap('Close count');
  for (const name of ['Found 3', 'Missing 2', 'Misplaced 1', 'Unknown 1']) {
    await manager.page.getByRole('button', { name, exact: true }).waitFor();
  }
  await first.sees('A manager has closed this count');
  expect((await admin.records()).get('asset', stray).unitId).toBe(unitB);

  await manager.tap('Accept 1 correction');
  await manager.sees('Move 1 asset to Unit A?');
  await manager.tap('Accept');
  await expect.poll(async () => (await admin.records()).get('asset', stray).unitId).toBe(unitA);
  await manager.tap('Export');
  const [download] = await Promise.all([manager.page.waitForEvent('download'), manager.tap('Export CSV')]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/Missing,A4.*Misplaced,B1.*Unknown,Mystery-7.*Found,A1/s);
  await manager.open(`/assets/${stray}`);
  await manager.sees('Found in count #1 of Unit A');
});

test('the room and the latest scans outlive a reload, and an unknown code is registered on the spot', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('asset', { tag: 'A1', name: 'Desk', unitId: unitA });
  const person = await app.visit(admin, `/counts/${await admin.add('stocktake', { unitId: unitA })}/scan`);
  await person.fill({ 'Room you are in': 'Attic', 'Tag or code': 'A1\nOLD-7\n' });
  await person.sees('1 of 1 found');
  await person.page.reload();
  await person.sees('A1 Desk');
  expect(await person.field('Room you are in').inputValue()).toBe('Attic');
  for (const name of ['OLD-7', 'Register it']) await person.tap(name);
  await person.fill({ Name: 'Lamp' });
  await person.tap('Save');
  await person.sees('2 of 2 found');
  await expect
    .poll(async () => (await admin.records()).find('asset', 'tag', 'OLD-7'))
    .toMatchObject([{ unitId: unitA, location: 'Attic' }]);
});

test('a hand scanner works straight after a room is typed, with or without Enter', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  for (const tag of ['A101', 'A102']) await admin.add('asset', { tag, name: 'Desk', unitId: unitA, location: 'Attic' });
  const id = await admin.add('stocktake', { unitId: unitA });
  const person = await app.visit(admin, `/counts/${id}/scan`, { viewport: DESKTOP });
  const { keyboard } = person.page;
  await person.fill({ 'Room you are in': 'Room 1' });
  await keyboard.type('\nA101\n');
  await person.sees('Scanned in Room 1');
  await person.fill({ 'Room you are in': 'Room 2' });
  // A scanner doesn't wait for one key to be handled before it sends the next.
  await Promise.all([...'A102', 'Enter'].map((key) => keyboard.press(key)));
  await person.sees('Scanned in Room 2');
  await person.sees('Listed in Attic');
  await person.sees('2 of 2 found');
  await person.screenshot('count-rooms');
});

test('scans made offline in a count that was deleted are put into a new one', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('asset', { tag: 'A1', name: 'Desk', unitId: unitA });
  const id = await admin.add('stocktake', { unitId: unitA });
  const person = await app.visit(await admin.invite('technician', [unitA]), `/counts/${id}/scan`);
  await person.goOffline();
  await admin.must(['stocktake delete', id, {}]);
  await person.fill({ 'Tag or code': 'A1\n' });
  await person.sees('1 of 1 found');
  await person.goOnline();
  await person.tap(/needs attention/);
  await person.sees('This count has been deleted');
  await person.screenshot('stranded-scans');
  await person.tap('Put into a count');
  await person.sees('All clear');
  await expect.poll(async () => (await admin.records()).all('stocktakeLine')).toMatchObject([{ outcome: 'found' }]);
});
