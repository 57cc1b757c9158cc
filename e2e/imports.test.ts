import { workbookOf } from '@fmm/server/testing';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';
import { upload } from './support/upload';

const app = setUpApp();

test('an administrator previews a register, answers its questions, imports it and downloads the rows left out', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.add('asset', { tag: '001', name: 'Desk', unitId: unitA });
  const person = await app.visit(admin, '/import/assets');
  await upload(person, 'Choose a file', 'empty.csv', '');
  await person.sees('The file is empty');

  const rows = [
    ['Register of 2026'],
    ['Tag', 'Name', 'Site', 'Purchase date', 'Kept in'],
    ['001', 'Desk', 'Unit B', '', 'Room 4'],
    ['002', 'Projector', 'Annexe', '01/02/2024', 'Room 9'],
    ['', 'Lamp', 'Unit A'],
  ];
  await upload(person, 'Choose another file', 'register.xlsx', workbookOf({ Notes: [['Read me']], Register: rows }));
  await person.sees('Does the day or the month come first?');
  await person.tap('Day first');
  await person.tap('Create 1 unit');
  await person.sees('Unit A → Unit B');
  await person.sees('Row 5: It has no tag');
  await person.sees('Those that are ticked are kept as your own fields');
  await person.tap('Change');
  await person.field('Room column').selectOption('Kept in');
  await person.stopsSeeing('Those that are ticked are kept as your own fields');
  expect((await admin.records()).all('asset')).toHaveLength(1);

  await person.tap('Import 2 rows');
  await person.sees('Imported 2 rows');
  const download = person.page.waitForEvent('download');
  await person.tap('Download these rows');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('5,It has no tag,,Lamp,Unit A');
  await person.tap('Show assets');
  await person.sees('Projector');
  expect((await admin.records()).find('asset', 'tag', '002')).toMatchObject([
    { acquiredAt: '2024-02-01', location: 'Room 9' },
  ]);
});

test('a manager imports a service list without units into a default one', async () => {
  const { admin, unitB } = await foundTestTown(app.server);
  const person = await app.visit(await admin.invite('manager'), '/import/equipment');
  await upload(person, 'Choose a file', 'services.csv', 'Equipment,Frequency\nBoiler,Yearly');
  await person.choose('Default unit', 'Unit B');
  await person.sees('Scheduled service (Every year)');
  await person.tap('Import 1 row');
  await person.sees('Imported 1 row');
  const db = await admin.records();
  expect(db.all('equipment')).toMatchObject([{ name: 'Boiler', unitId: unitB }]);
  expect(db.all('preventivePlan')).toMatchObject([{ intervalMonths: 12 }]);
});

test('the blank sheet, once filled, imports with every column, and the screen says how far it has got', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/import/assets');
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Download a blank sheet')]);
  const rows = Array.from(
    { length: 3000 },
    (_, at) => `T${at},Desk,Unit A,Attic,Furniture,In use,2024-02-01,9.5,S${at}`,
  );
  await person.page.evaluate(`window.shown = new Set(); new MutationObserver(() => {
    for (const bar of document.querySelectorAll('[role=progressbar]')) shown.add(bar.ariaLabel);
  }).observe(document, { subtree: true, childList: true, attributes: true })`);
  await upload(person, 'Choose a file', 'filled.csv', readFileSync(await download.path(), 'utf8') + rows.join('\r\n'));
  await person.tap('Import 3,000 rows');
  await person.sees('Imported 3,000 rows');
  expect(await person.page.evaluate('[...shown].join()')).toMatch(
    /Sending the file.*(Reading the file| of 3,000 rows)/,
  );
  expect((await admin.records()).find('asset', 'tag', 'T7')).toMatchObject([
    { location: 'Attic', category: 'Furniture', acquiredAt: '2024-02-01', valueCents: 950, serial: 'S7' },
  ]);
});

test('a register in strange words is imported by accepting what is proposed, without its personal data', async () => {
  const { admin } = await foundTestTown(app.server);
  const person = await app.visit(admin, '/import/assets');
  const file = [
    'Kennung;Bezeichnung;Haus;Status;Kontakt;Seit',
    'K-10;Desk;Unit A;Active;desk@example.org;2019-03-31',
    'K-11;Van;Unit A;Sold;van@example.org;2020-03-31',
    ';Lamp;Unit B;Active;;long ago',
  ];
  await upload(person, 'Choose a file', 'register.csv', file.join('\n'));
  await person.sees('K-10 · K-11');
  await person.field('Unit column').selectOption('Haus');
  await person.tap('Use these columns');
  await person.sees('Which status is meant by “Active”, “Sold”?');
  await person.tap('Use these statuses');
  await person.sees('Row 4: It has no tag');
  await person.tap('Make tags for rows that have none');
  await person.sees('Row 4: “long ago” under “Seit” is not a date');
  await person.sees('Looks like personal data');
  await person.tap('Import 3 rows');
  await person.sees('Imported 3 rows');
  const assets = (await admin.records()).all('asset');
  expect(assets.map(({ name, status, extra, notes }) => [name, status, extra, notes]).sort()).toEqual([
    ['Desk', 'in_use', null, null],
    ['Lamp', 'in_use', null, 'Seit: long ago'],
    ['Van', 'disposed', null, null],
  ]);
});
