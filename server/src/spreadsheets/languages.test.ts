import {
  ASSET_STATUS_NAMES,
  ENGLISH,
  inLanguage,
  ownHeadingsOf,
  planAssetImport,
  registerTable,
  tablesAsCsv,
  VOCABULARIES,
} from '@fmm/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { everyLanguage } from '../language/languages';
import { foundTestTown, sheetUpload, startStandIn } from '../testing';
import { readFile } from './open-file';
import { runImport } from './run-import';

let server, register;

async function registerOf(client, language = ENGLISH) {
  const db = await client.records();
  const assets = [...db.all('asset')].sort((a, b) => a.tag.localeCompare(b.tag));
  return inLanguage(language, () => registerTable(db, assets));
}

beforeAll(async () => {
  server = await startStandIn();
  const { admin, unitA: unitId } = await foundTestTown(server);
  const details = { unitId, category: 'Desks', serial: '007', acquiredAt: '2020-03-04', valueCents: 123450 };
  for (const status of ['in_use', 'storage', 'repair']) {
    await admin.add('asset', { tag: status, name: 'Desk', location: 'Loft', status, ...details });
  }
  const gone = await admin.add('asset', { tag: '0042', name: 'Lamp', unitId });
  await admin.must(['asset status', gone, { from: 'in_use', to: 'disposed', reason: 'Broken' }]);
  register = (language) => registerOf(admin, language);
});
afterAll(() => server.stop());

async function posted(path, client, file, language, options = {}) {
  const headers = { authorization: `Bearer ${client.token}`, ...(language && { 'accept-language': language }) };
  return (await fetch(server.url + path, { method: 'POST', headers, body: sheetUpload(file, options) })).json();
}

test.each(everyLanguage())('an export in $tag rebuilds the register for a caller in English', async (language) => {
  const { admin } = await foundTestTown(server);
  const file = tablesAsCsv([await register(language)], ',');
  const report = await posted('/imports/assets', admin, file, undefined, { commit: true });
  expect(report).toMatchObject({ created: 4, ignored: [], notes: [], problems: [] });
  expect(await registerOf(admin)).toEqual(await register());
});

test('so does one in a language that is added later, even if its words mean other things elsewhere', async () => {
  const { tag, name, unit, location, category, status, acquiredAt, value, serial } = VOCABULARIES.assets;
  const messages = [tag, name, unit, location, category, status, acquiredAt, value, serial]
    .map(({ label }) => label)
    .concat(Object.values(ASSET_STATUS_NAMES));
  const words = 'Номер Название Room Site Вид Статус Дата Цена Серия Выдан Склад Ремонт Списан'.split(' ');
  const catalogue = Object.fromEntries(messages.map(({ code }, at) => [code, words[at]]));
  const added = { tag: 'ru', locale: 'ru', catalogue };
  const [languages, options] = [[...everyLanguage(), added], { commit: true }];
  const bytes = Buffer.from(tablesAsCsv([await register(added)], ','));
  const list = await readFile({ bytes, kind: 'assets', options, ownHeadings: ownHeadingsOf('assets', languages) });

  const { admin } = await foundTestTown(server);
  const job = {
    actor: admin.user,
    kind: 'assets',
    list,
    options,
    language: ENGLISH,
    languages,
    planner: planAssetImport,
  };
  await runImport(server.services, { ...job, tell: () => undefined });
  expect(await registerOf(admin)).toEqual(await register());
});

test('the importer answers in the language asked for, and stores its reasons in English', async () => {
  const { admin, unitA: unitId } = await foundTestTown(server);
  await admin.add('asset', { tag: 'A1', name: 'Desk', unitId });
  const gone = await admin.add('asset', { tag: 'A2', name: 'Lamp', unitId });
  await admin.must(['asset status', gone, { from: 'in_use', to: 'disposed', reason: 'Broken' }]);
  const file = 'Tag,Name,Unit,Value\nA1,Desk,Unit B,\nA2,Lamp,Unit B,\nA3,Stool,,\nA4,Bench,Unit A,dear';
  async function reasonsIn(language, options) {
    const { problems, warnings } = await posted('/imports/assets', admin, file, language, options);
    return [...problems, ...warnings].map(({ reason }) => reason);
  }

  expect(await reasonsIn(undefined)).toEqual([
    "A disposed asset can't be moved",
    'It has no unit',
    '“dear” under “Value” is not an amount',
  ]);
  expect(await reasonsIn('es-PE')).toEqual([
    expect.stringContaining('dado de baja'),
    'No tiene sede',
    '“dear” en “Value” no es un monto',
  ]);
  expect(await reasonsIn('pt-BR', { commit: true })).toEqual([
    expect.stringContaining('baixado'),
    'Não tem unidade',
    '“dear” em “Value” não é um valor',
  ]);
  expect((await admin.records()).all('assetMovement')).toMatchObject([
    { reason: 'Imported from a spreadsheet', reasonCode: 'reason.imported' },
  ]);
  expect((await posted('/budgets/extract', admin, '%PDF-1.7', 'es')).error.message).toMatch(/^Este no es un archivo/);
});
