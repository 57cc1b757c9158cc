import { registerTable, tablesAsCsv } from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn } from '../testing';
import { importingTown } from '../testing/importing-town';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

const register = (unit = 'Unit A', name = 'Desk') =>
  `Tag,Name,Unit,Room,Custodian,Colour\nA1,${name},${unit},Loft,First Keeper,Red`;

async function afterAMove(terms = {}) {
  const town = await importingTown(server);
  await town.send(register());
  const { id } = await town.asset('A1');
  await town.admin.must([
    'asset move',
    id,
    { fromUnitId: town.unitA, toUnitId: town.unitB, reason: 'Needed', ...terms },
  ]);
  return { ...town, id };
}

test('a stale file leaves a later loan alone, and still brings its own changes', async () => {
  const { send, asset, unitA, unitB } = await afterAMove({ returnBy: '2099-01-01' });
  const report = await send(register());
  expect(report).toMatchObject({ unchanged: 1, conflicts: { count: 0 }, number: undefined });
  expect(report.outdated.listed).toMatchObject([{ field: 'Unit', inApp: 'Unit B', inFile: 'Unit A' }]);
  expect(await send(register('Unit A', 'Oak desk'))).toMatchObject({ updated: 1 });
  const lent = { unitId: unitB, location: null, custodianId: null, loan: { lenderUnitId: unitA } };
  expect(await asset('A1')).toMatchObject({ name: 'Oak desk', ...lent });
});

test("what both have changed is listed, and the person's change stays unless they say otherwise", async () => {
  const { send, asset, unitB } = await afterAMove();
  const { conflicts, newUnits } = await send(register('Annexe'));
  expect([conflicts.listed, newUnits]).toMatchObject([[{ row: 2, inApp: 'Unit B', inFile: 'Annexe' }], []]);
  expect((await asset('A1')).unitId).toBe(unitB);
  const overwrite = { [conflicts.listed[0].key]: true };
  expect(await send(register('Annexe'), { overwrite })).toMatchObject({ moved: 1, newUnits: ['Annexe'] });
  expect(await asset('A1')).toMatchObject({ location: 'Loft', custodianId: expect.any(String) });
});

test('an asset from before rows were remembered keeps its later move too', async () => {
  for (const unit of ['Unit A', 'Annexe']) {
    const { send, asset, id, unitB } = await afterAMove();
    await server.services.db.updateTable('importedRow').set({ since: 0, said: '' }).where('id', '=', id).execute();
    expect(await send(register(unit, 'Oak desk'))).toMatchObject({ updated: 1, conflicts: { count: 1 } });
    expect(await asset('A1')).toMatchObject({ name: 'Oak desk', unitId: unitB });
  }
});

test('an edited export applies, and does not open the way for the stale file', async () => {
  const { admin, send, asset, unitB } = await afterAMove();
  const db = await admin.records();
  const edited = tablesAsCsv([registerTable(db, db.all('asset'))]).replace('Red', 'Blue');
  expect(await send(edited)).toMatchObject({ updated: 1, conflicts: { count: 0 }, outdated: { count: 0 } });
  expect((await asset('A1')).extra).toEqual({ Colour: 'Blue' });
  await send(register());
  expect((await asset('A1')).unitId).toBe(unitB);
});

test('a stale file brings back no former tag, unit, custodian or field', async () => {
  const { admin, send, asset, unitA } = await importingTown(server);
  await send(register());
  const { id, custodianId } = await asset('A1');
  await admin.must(
    ['asset update', id, { tag: 'Z9' }],
    ['unit update', unitA, { name: 'Town hall' }],
    ['custodian update', custodianId, { name: 'Renamed Keeper' }],
    ['assetField delete', (await admin.records()).all('assetField')[0].id, {}],
  );
  expect(await send(register())).toMatchObject({ unchanged: 1, newUnits: [], problems: [], number: undefined });
});

test('a tag that has lost its zeros is the same asset, unless the row says otherwise', async () => {
  const { send, asset } = await importingTown(server);
  await send('Tag,Name\n00450,Desk\n007,Lamp\n008,Saw');
  expect(await send('Tag,Name,Brand\n450,Desk,Alfa\n8,Vice,\n008,Saw,')).toMatchObject({ updated: 1, created: 1 });
  expect((await asset('00450')).brand).toBe('Alfa');
  expect((await send('Tag,Name\n7,Boiler')).questions).toMatchObject([{ option: 'sameAssets' }]);
  expect(await send('Tag,Name\n7,Boiler', { sameAssets: { 7: false } })).toMatchObject({ created: 1 });
});

test('a known serial under a new tag is a question', async () => {
  const { send, asset, undo } = await importingTown(server);
  await send('Tag,Name,Serial\nOLD,Laptop,SN-81');
  const { id } = await asset('OLD');
  const file = 'Tag,Name,Serial\nNEW,Laptop,sn-81';
  const asked = await send(file);
  expect(asked).toMatchObject({ committed: false, lookalikes: [{ tag: 'NEW', asset: 'OLD Laptop' }] });
  const { number } = await send(file, { sameAssets: asked.questions[0].proposed });
  expect((await asset('NEW')).id).toBe(id);
  await undo(number);
  expect((await asset('OLD')).id).toBe(id);
  await undo((await send(file, { sameAssets: { NEW: true } })).number);
  expect(await send(file, { sameAssets: { NEW: false } })).toMatchObject({ created: 1 });
});

test('tags and one more column are an update, and never rename in silence', async () => {
  const { send, asset } = await importingTown(server);
  await send('Tag,Name\nA1,Desk');
  expect(await send('Tag,Status\nA1,In storage\nA2,In use')).toMatchObject({
    updated: 1,
    problems: [{ row: 3, code: 'row.noName' }],
  });
  const file = 'Tag,Finish\nA1,Dark oak veneer';
  const { questions } = await send(file);
  expect(await send(file, { columns: questions[0].proposed })).toMatchObject({ updated: 1 });
  expect(await asset('A1')).toMatchObject({ name: 'Desk', status: 'storage', extra: { Finish: 'Dark oak veneer' } });
});

test('an import does what its preview said, unless the register has changed in between', async () => {
  const { admin, send, unitA } = await importingTown(server);
  const file = `Tag,Name\nA1,Desk\n${'T'.repeat(99)},Lamp`;
  const { problems } = await send(file, { commit: false });
  expect(problems).toHaveLength(1);
  expect(await send(file)).toMatchObject({ created: 1, problems: [problems[0]] });

  await send('Tag,Name\nB1,Saw', { commit: false });
  await admin.add('asset', { tag: 'B1', name: 'Saw', unitId: unitA });
  expect(await send('Tag,Name\nB1,Saw')).toMatchObject({ unchanged: 1, problems: [] });
});
