import { problemTable, registerTable, tablesAsCsv } from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { foundTestTown, sheetUpload, startStandIn } from '../testing';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

async function newTown() {
  const town = await foundTestTown(server);
  const { admin, unitA: defaultUnitId } = town;
  return {
    ...town,
    send: (file, options) =>
      admin.json('/imports/assets', sheetUpload(file, { commit: true, defaultUnitId, ...options })),
    assets: async () => [...(await admin.records()).all('asset')].sort((a, b) => a.tag.localeCompare(b.tag)),
  };
}

test('every column comes in, personal ones only when ticked, and the export imports back', async () => {
  const { admin, send, assets } = await newTown();
  const file = [
    'Nº;Tombo;Bem;Marca;Modelo;Fornecedor;Conservação;Responsável;Cor;COR;constructor;Contato;Documento',
    '1;A1;Mesa;Alfa;M-2;Loja Um;Bom;Pessoa Um;Azul;Verde;x;um@example.org;123.456.789-09',
    '2;A2;Sofá;;;;Ruim;PESSOA UM;;;;;',
  ].join('\n');
  const report = await send(file);
  expect(report).toMatchObject({ created: 2, problems: [], ignored: ['Nº', 'Contato', 'Documento'] });
  const db = await admin.records();
  const [{ id: custodianId }] = db.all('custodian');
  expect([db.all('custodian').length, db.all('handover').length]).toEqual([1, 1]);
  const [desk, sofa] = await assets();
  expect(desk).toMatchObject({ brand: 'Alfa', model: 'M-2', supplier: 'Loja Um', condition: 'good', custodianId });
  expect([desk.extra, desk.notes]).toEqual([{ Cor: 'Azul', constructor: 'x' }, 'COR: Verde']);
  expect(sofa).toMatchObject({ condition: 'poor', custodianId, extra: null });
  expect(await send(file)).toMatchObject({ unchanged: 2 });
  expect(await send(tablesAsCsv([registerTable(db, await assets())]))).toMatchObject({ unchanged: 2 });

  expect(await send(file, { ownFields: { Contato: true } })).toMatchObject({ updated: 1 });
  expect((await assets())[0].extra.Contato).toBe('um@example.org');
});

test('long and unreadable cells are kept as text, reported, and drop no row', async () => {
  const { send, assets } = await newTown();
  const long = `Swivel chair, ${'with one more feature, '.repeat(40)}in blue`;
  const file = `Tag;Name;Acquired;Value;Room\nA1;${long};2019;-5;${'R'.repeat(201)}\nA2;Desk;2020-01-31;10;`;
  const report = await send(file);
  expect(report).toMatchObject({ created: 2, problems: [] });
  expect(report.warnings.map(({ code }) => code)).toEqual(['row.notDate', 'row.notAmount', 'row.tooLong']);
  const [chair] = await assets();
  expect(chair.name).toMatch(/^Swivel chair.{0,110}…$/);
  expect(chair.notes).toBe(`${long}\nAcquired: 2019\nValue: -5\nRoom: ${'R'.repeat(201)}`);
  expect(await send(file)).toMatchObject({ unchanged: 2 });
});

test('tags and names are made on request, and only once', async () => {
  const { send, assets } = await newTown();
  const file = 'Tag,Name,Model,Category,Colour\n,Desk,,,Red\n,Desk,,,\nB1,,Slim 14,,\nB2,,,Chairs,';
  const report = await send(file);
  expect(report.problems.map(({ code }) => code)).toEqual(['row.noTag', 'row.noTag', 'row.noName']);
  const leftOut = tablesAsCsv([problemTable(report)]);
  const making = { makeTags: true, makeNames: true };
  expect(await send(leftOut, making)).toMatchObject({ created: 3, ignored: ['Row', 'Problem'] });
  expect(await send(file, making)).toMatchObject({ unchanged: 4 });
  expect((await assets()).map(({ name }) => name)).toEqual(['Slim 14', 'Chairs', 'Desk', 'Desk']);
});

test('no unit is made for a row that is left out', async () => {
  const { admin, send } = await newTown();
  await send('Tag,Name,Status\nA1,Van,Disposed');
  const file = `Tag,Name,Unit\nA1,Van,Yard\n${'T'.repeat(300)},Desk,Loft\nA3,Lamp,Annexe`;
  expect(await send(file, { createUnits: true, commit: false })).toMatchObject({ newUnits: ['Annexe'] });
  expect(await send(file, { createUnits: true })).toMatchObject({ created: 1, newUnits: ['Annexe'] });
  expect((await admin.records()).all('unit')).toHaveLength(3);
});

test('an unknown status is asked about once, and a disposal takes its date', async () => {
  const { send, assets } = await newTown();
  const header = 'Tag,Name,Status,Disposal date\n';
  expect(await send(`${header}A1,Desk,Active,`)).toMatchObject({ committed: true });
  const file = `${header}A2,Van,Sold,2015-06-30\nA3,Lamp,Spare part,\nA4,Saw,,2016-01-31\nA5,Vice,In use,2016-01-31`;
  const asked = await send(file);
  const proposed = { Sold: 'disposed', 'Spare part': 'storage' };
  expect(asked).toMatchObject({ committed: false, questions: [{ option: 'statuses', proposed }] });
  expect(await send(file, { statuses: proposed })).toMatchObject({ created: 4, warnings: [{ row: 5 }] });
  expect(await send('Tag,Name,Situation\nA6,Bus,SOLD')).toMatchObject({
    remembered: { statuses: { Sold: 'disposed' } },
  });
  expect((await assets()).map(({ status }) => status).join()).toBe('in_use,disposed,storage,disposed,in_use,disposed');
  expect((await assets()).slice(1, 5).map(({ disposedOn }) => disposedOn)).toEqual([
    '2015-06-30',
    null,
    '2016-01-31',
    null,
  ]);
  expect((await (await newTown()).send(file)).committed).toBe(false);
});

test('answers hold for the next file with the same headings, until others are given', async () => {
  const { send, assets } = await newTown();
  const fileWith = (tag) => `Foo,Bar,Baz,Qux\n${tag},Desk,Oak,Old`;
  const answers = { columns: { tag: 'Foo', name: 'Bar' }, ownFields: { Qux: false } };
  await send(fileWith('A1'), { ...answers, commit: false });
  expect((await send(fileWith('A1'))).committed).toBe(false);
  await send(fileWith('A1'), answers);
  expect(await send(fileWith('A2'))).toMatchObject({ created: 1, remembered: answers });
  await send(fileWith('A3'), { columns: { name: 'Baz' } });
  expect((await assets()).map(({ name, extra }) => [name, extra])).toEqual([
    ['Desk', { Baz: 'Oak' }],
    ['Desk', { Baz: 'Oak' }],
    ['Oak', { Bar: 'Desk' }],
  ]);
});

test.each([
  { statuses: { Sold: 'gone' } },
  { statuses: ['disposed'] },
  { ownFields: { Colour: 1 } },
  { columns: 'Tag' },
])('%j is refused', async (options) => {
  const { admin } = await foundTestTown(server);
  expect((await admin.request('/imports/assets', sheetUpload('Tag,Name', options))).status).toBe(400);
});
