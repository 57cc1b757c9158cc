import { DAY_MS, toInstant } from '@fmm/core';
import { longLivedTown } from '@fmm/server/testing';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { WEB_ROOT } from './support/browser';
import { DESKTOP, foundTestTown, setUpApp } from './support/harness';

const app = setUpApp();

test('a technician chooses, empties and merges rooms offline, and the unit is moved with its rooms', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  for (const [tag, location] of [
    ['A1', 'Sala 3'],
    ['A2', 'Hall'],
    ['A3', 'Attic'],
  ])
    await admin.add('asset', { tag, name: 'Desk', unitId: unitA, location });
  const places = async () =>
    Object.fromEntries((await admin.records()).all('asset').map(({ tag, location }) => [tag, location]));
  const person = await app.visit(await admin.invite('technician', [unitA]), '/assets/form');
  await person.fill({ Tag: 'A4', Name: 'Lamp', Room: 'sala' });
  await person.tap('Sala 3');
  await person.tap('Save');
  await person.sees('Registered');

  await person.open(`/units/${unitA}`);
  await person.sees('Attic');
  await person.goOffline();
  for (const name of ['Attic', 'Move its contents', 'Hall', 'Move 1 asset', 'Hall', 'Rename or merge'])
    await person.tap(name);
  await person.fill({ 'New name': 'sala  3' });
  await person.tap('Save');
  await person.sees('The two will become one');
  await person.tap('Yes, save it');
  for (const name of ['Sala 3', 'See its assets', 'A3']) await person.tap(name);
  await person.sees('Attic → Hall');
  await person.sees('Room renamed');
  await person.goOnline();
  await expect.poll(places).toEqual({ A1: 'Sala 3', A2: 'Sala 3', A3: 'Sala 3', A4: 'Sala 3' });

  await person.open(`/transfers/form?from=${unitA}&start=everything`);
  for (const name of ['All of Unit A', 'Unit B', 'Keep the rooms', 'Send transfer']) await person.tap(name);
  await expect.poll(async () => (await admin.records()).find('asset', 'unitId', unitB)).toHaveLength(4);
  expect(await places()).toMatchObject({ A1: 'Sala 3' });
});

test("a unit's figures lead to lists of just what they counted", async () => {
  const { admin, unitA: unitId } = await foundTestTown(app.server);
  await admin.add('asset', { tag: 'A1', name: 'Desk', unitId });
  await admin.add('writeOff', {
    assetIds: [await admin.add('asset', { tag: 'A2', name: 'Gone', unitId })],
    reason: 'Sold',
  });
  await admin.add('workOrder', { title: 'Leak', unitId });
  const cancelled = await admin.add('workOrder', { title: 'Gone', unitId });
  await admin.must(['workOrder status', cancelled, { from: 'open', to: 'cancelled', reason: 'A twin' }]);
  const person = await app.visit(admin, `/units/${unitId}`);
  for (const [figure, row] of Object.entries({ 'Assets held': 'Desk', 'Unfinished work orders': 'Leak' })) {
    await person.tap(figure);
    await person.sees(row);
    expect(await person.text('Gone').count()).toBe(0);
    await person.tap('Back');
  }
});

test('a campaign is started, counted and exported offline, and its missing asset is found', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  for (const [tag, location] of [
    ['001', 'Hall'],
    ['002', 'Attic'],
    ['003', 'Hall'],
  ])
    await admin.add('asset', { tag, name: 'Desk', unitId: unitA, location });
  const manager = await app.visit(admin, '/counts', { viewport: DESKTOP });
  const countId = await admin.add('stocktake', { unitId: unitB });
  await admin.must(['stocktake scan', countId, { codes: ['002'] }]);
  await manager.sees('Unit B');
  await manager.goOffline();
  for (const name of ['Start a campaign', 'Start the campaign']) await manager.tap(name);
  await manager.sees('0 of 2 units closed');
  for (const name of ['Unit A', 'Start counting', 'Scan', 'Attic']) await manager.tap(name);
  await manager.fill({ 'Tag or code': '1\n' });
  for (const name of ['001 Desk', 'Poor', 'Correct its room', 'See result', 'Close count']) await manager.tap(name);
  await manager.sees('2 assets will be listed as missing');
  await manager.tap('Close count');
  await manager.tap('Back');
  await manager.sees('2 of 3 found');

  await manager.tap('Export');
  const [download] = await Promise.all([manager.page.waitForEvent('download'), manager.tap('Export CSV')]);
  expect(readFileSync(await download.path(), 'utf8')).toMatch(/Unit A,Closed,2,1,1.*Missing,003.*Found elsewhere,002/s);
  for (const name of ['Close', 'Missing 1', '003 Desk', 'It has been found']) await manager.tap(name);
  await manager.stopsSeeing('Missing since');
  await manager.goOnline();
  const stored = async (tag) => (await admin.records()).find('asset', 'tag', tag)[0];
  await expect.poll(() => stored('003')).toMatchObject({ missingSince: null, lastSeenAt: expect.any(String) });
  expect(await stored('001')).toMatchObject({ location: 'Attic', condition: 'poor', lastSeenAt: expect.any(String) });
});

test("once a count's lines have left the device, its campaign's result comes from the server", async () => {
  const town = await longLivedTown(toInstant(Date.now() - 90 * DAY_MS), WEB_ROOT);
  onTestFinished(town.server.stop);
  const { admin, unitA, unitB } = town;
  await admin.add('campaign', { name: 'Long inventory', unitIds: [unitA, unitB] });
  const countId = await admin.add('stocktake', { unitId: unitA });
  await admin.must(['stocktake scan', countId, { codes: ['M0', 'M1', 'M2', 'D1'] }], ['stocktake close', countId, {}]);
  await town.pass(90);
  const person = await app.visit(admin, '/counts');
  await person.sees('1 asset is still missing');
  await person.goOffline();
  await person.tap('Long inventory');
  await person.sees('1 of 2 units closed');
  await person.sees(/^The results of counts closed before/);
  await person.goOnline();
  await person.sees('4 of 5 found');
});
