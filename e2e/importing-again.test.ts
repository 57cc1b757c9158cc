import { sheetUpload } from '@fmm/server/testing';
import { expect, test } from 'vitest';
import { foundTestTown, setUpApp } from './support/harness';
import { upload } from './support/upload';

const app = setUpApp();

test('an administrator imports a register over later work, chooses what the file may change, and undoes it', async () => {
  const { admin, unitA, unitB } = await foundTestTown(app.server);
  const first = 'Tag,Name,Unit,Serial\nA1,Desk,Unit A,\nA2,Laptop,Unit A,SN-81';
  await admin.json('/imports/assets', sheetUpload(first, { commit: true }));
  const assets = async () => (await admin.records()).all('asset').toSorted((a, b) => a.tag.localeCompare(b.tag));
  const [{ id }] = await assets();
  await admin.must(
    ['asset move', id, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }],
    ['asset update', id, { name: 'Pine desk' }],
  );

  const person = await app.visit(admin, '/import/assets');
  const second = `${first.replace('Desk', 'Oak desk').replace('A2', 'B2')}\nC3,Lamp,Unit A,\nC4,Saw,Unit A,`;
  await upload(person, 'Choose a file', 'register.csv', second);
  await person.sees('B2 Laptop is A2 Laptop');
  await person.tap('Use these answers');
  await person.sees('Here: Unit B · File: Unit A');
  await person.tap(/Here: Pine desk · File: Oak desk/);
  await person.tap('Import 4 rows');
  await person.sees('Imported 4 rows');
  const [desk, laptop, lamp] = await assets();
  expect([desk, laptop]).toMatchObject([{ name: 'Oak desk', unitId: unitB }, { tag: 'B2' }]);

  await admin.must(['asset update', lamp.id, { brand: 'Alfa' }]);
  await person.tap('Past imports');
  await person.sees('#1 sheet');
  await person.tap(/#2 register.csv/);
  await person.sees('1 record stays');
  await person.tap('Undo this import');
  await person.tap('Undo');
  await person.sees('The import is undone');
  expect(await assets()).toMatchObject([{ name: 'Pine desk', unitId: unitB }, { tag: 'A2' }, { tag: 'C3' }]);
});
