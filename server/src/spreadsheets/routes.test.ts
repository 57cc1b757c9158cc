import {
  dateIn,
  describeImportProgress,
  ENGLISH,
  IMPORT_PROGRESS_TYPE,
  planEquipmentImport,
  problemTable,
  registerTable,
  tablesAsCsv,
} from '@fmm/core';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { constants, deflateRawSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { applyOps, opsFor } from '../sync/apply-ops';
import { foundTestTown, newId, sheetUpload, startStandIn } from '../testing';
import { readFile } from './open-file';
import { readApart } from './read-apart';
import { runImport } from './run-import';

let server;
beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());

const importing = (kind) => (client, file, options) =>
  client.json(`/imports/${kind}`, sheetUpload(file, { commit: true, ...options }));
const [importAssets, importEquipment] = ['assets', 'equipment'].map(importing);
const assetsOf = async (client) => (await client.records()).all('asset');
const longRegister = ['Tag,Name,Unit', ...Array.from({ length: 2100 }, (_, at) => `T${at},Desk,Annexe`)].join('\n');
const withProgress = (client, file, options) =>
  fetch(`${server.url}/imports/assets`, {
    method: 'POST',
    headers: { authorization: `Bearer ${client.token}`, accept: IMPORT_PROGRESS_TYPE },
    body: sheetUpload(file, { createUnits: true, ...options }),
  });
const refusal = async (pending) => {
  const response = await pending;
  return `${response.status} ${(await response.json()).error.message}`;
};

describe('importing a register', () => {
  test('keeps zeros, lists the blank and the repeat, and changes nothing the second time', async () => {
    const { admin } = await foundTestTown(server);
    const file = 'Tag,Name,Unit\n00123,Desk,Unit A\n00124,Chair,unit a\n,Lamp,Unit A\n00124,Stool,Unit A';
    const problems = [
      { row: 4, reason: 'It has no tag' },
      { row: 5, reason: 'Tag 00124 is already in row 3' },
    ];
    const preview = await importAssets(admin, file, { commit: false });
    expect(preview).toMatchObject({ created: 2, problems, committed: false });
    expect(tablesAsCsv([problemTable(preview)])).toContain('Row,Problem,Tag,Name,Unit\r\n4,It has no tag,,Lamp,Unit A');
    expect(await assetsOf(admin)).toEqual([]);
    expect(await importAssets(admin, file)).toMatchObject({ created: 2, problems, committed: true });
    const assets = await assetsOf(admin);
    expect(assets.map(({ tag }) => tag).sort()).toEqual(['00123', '00124']);
    expect(await importAssets(admin, file)).toMatchObject({ created: 0, unchanged: 2 });
    expect(await assetsOf(admin)).toEqual(assets);
  });

  test('in Windows-1252 lands in the existing unit, and only an administrator who asks gets a new one', async () => {
    const { admin } = await foundTestTown(server);
    const [unitId, manager] = [await admin.add('unit', { name: 'Escola São João' }), await admin.invite('manager')];
    const file = iconv.encode(
      'Patrimônio;Descrição;Unidade;Valor\n0451;Cadeira;Escola São João;1.234,56\n0452;Mesa;Depósito;10',
      'win1252',
    );
    expect(
      await refusal(manager.request('/imports/assets', sheetUpload(file, { commit: true, createUnits: true }))),
    ).toMatch(/^403 Only an administrator/);
    expect(await importAssets(manager, file)).toMatchObject({
      created: 1,
      newUnits: ['Depósito'],
      problems: [{ row: 3 }],
    });
    expect(await assetsOf(admin)).toMatchObject([{ tag: '0451', unitId, valueCents: 123456 }]);
    expect((await admin.records()).all('unit')).toHaveLength(3);
    expect(await importAssets(admin, file, { createUnits: true })).toMatchObject({
      created: 1,
      unchanged: 1,
      problems: [],
    });
    expect((await admin.records()).all('unit')).toHaveLength(4);
  });

  test('updates and moves, and neither a blank nor a condition erases anything', async () => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const add = (tag) => admin.add('asset', { tag, name: 'Desk', unitId: unitA, serial: 'S1', status: 'storage' });
    const [kept, renamed, moved, gone] = [await add('A1'), await add('A2'), await add('A3'), await add('A4')];
    await admin.must(['asset status', gone, { from: 'storage', to: 'disposed', reason: 'Broken' }]);
    const file =
      'Tag,Name,Unit,Room,Serial,Status\na1,,,,,Good\nA2,Table,Unit A,,,In use\nA3,Desk,Unit B,12,,\nA4,Renamed,Unit B,,,';
    expect(await importAssets(admin, file)).toMatchObject({
      ...{ created: 0, unchanged: 0, updated: 2, moved: 1 },
      problems: [{ row: 5, reason: expect.stringMatching(/disposed/i) }],
    });
    const db = await admin.records();
    expect(db.get('asset', kept)).toMatchObject({ name: 'Desk', serial: 'S1', status: 'storage', condition: 'good' });
    expect(db.get('asset', renamed)).toMatchObject({ name: 'Table', serial: 'S1', status: 'in_use' });
    expect(db.get('asset', gone)).toMatchObject({ name: 'Desk', unitId: unitA });
    expect(db.all('assetMovement')).toMatchObject([
      { assetId: moved, fromUnitId: unitA, toUnitId: unitB, toLocation: '12' },
    ]);
  });

  test('leaves a row out whole when the rules refuse a part of it, and stores the others', async () => {
    const { admin, unitA, unitB } = await foundTestTown(server);
    const sent = await admin.add('asset', { tag: 'A1', name: 'Desk', unitId: unitA });
    await admin.add('transfer', {
      fromUnitId: unitA,
      toUnitId: unitB,
      reason: 'Needed',
      assetIds: [sent],
      withReceipt: true,
    });
    const file = 'Tag,Name,Unit\nA1,Table,Annexe\nA2,Lamp,Annexe';
    const expected = { created: 1, moved: 0, problems: [{ row: 2, reason: expect.stringMatching(/transit/i) }] };
    expect(await importAssets(admin, file, { createUnits: true, commit: false })).toMatchObject(expected);
    expect(await importAssets(admin, file, { createUnits: true })).toMatchObject(expected);
    const db = await admin.records();
    expect(db.get('asset', sent)).toMatchObject({ name: 'Desk', unitId: unitA });
    expect([db.all('asset').length, db.all('unit').length]).toEqual([2, 3]);
  });

  test('writes nothing while a question is open', async () => {
    const { admin, unitB } = await foundTestTown(server);
    const file = 'Tag,Name,Acquired\nA1,Desk,01/02/2024';
    const asked = await importAssets(admin, file, { dateOrder: 'dmy' });
    expect(asked).toMatchObject({ committed: false, questions: [{ option: 'defaultUnitId' }] });
    expect(await importAssets(admin, file, { defaultUnitId: unitB })).toMatchObject({
      questions: [{ option: 'dateOrder' }],
    });
    expect(await assetsOf(admin)).toEqual([]);
    await importAssets(admin, file, { defaultUnitId: unitB, dateOrder: 'dmy' });
    expect(await assetsOf(admin)).toMatchObject([{ unitId: unitB, acquiredAt: '2024-02-01' }]);
  });

  test('reads the same file afresh when the answer to a question changes', async () => {
    const { admin } = await foundTestTown(server);
    const file = 'Tag,Name,Unit,Acquired\nA1,Desk,Unit A,03/04/2024';
    await importAssets(admin, file, { dateOrder: 'dmy', commit: false });
    await importAssets(admin, file, { dateOrder: 'mdy' });
    expect(await assetsOf(admin)).toMatchObject([{ acquiredAt: '2024-03-04' }]);
  });

  test('takes back its own export unchanged, and rebuilds the register elsewhere', async () => {
    const { admin, unitA } = await foundTestTown(server);
    const details = { category: '@risk', location: '-1', serial: '007', acquiredAt: '2020-03-04', valueCents: 123400 };
    await admin.add('asset', { tag: '=1+1', name: 'Desk; "oak", 2 m', unitId: unitA, status: 'repair', ...details });
    const gone = await admin.add('asset', { tag: '0042', name: "'+Lamp", unitId: unitA });
    await admin.must(['asset status', gone, { from: 'in_use', to: 'disposed', reason: 'Broken' }]);
    const tableOf = (db) =>
      registerTable(
        db,
        [...db.all('asset')].sort((a, b) => a.tag.localeCompare(b.tag)),
      );
    const table = tableOf(await admin.records());
    expect(await importAssets(admin, tablesAsCsv([table], ','))).toMatchObject({
      unchanged: 2,
      problems: [],
      questions: [],
    });
    const other = (await foundTestTown(server)).admin;
    await importAssets(other, tablesAsCsv([table], '.'));
    expect(tableOf(await other.records())).toEqual(table);
  });

  test('says what it has stored if the database fails part of the way, and is finished by importing again', async () => {
    const { admin } = await foundTestTown(server);
    const { tables } = server.services;
    const { write } = tables;
    let writes = 0;
    tables.write = (...all) => (++writes > 2 ? Promise.reject(new Error('Disk full')) : write.apply(tables, all));
    const upload = sheetUpload(longRegister, { commit: true, createUnits: true });
    const answer = await refusal(admin.request('/imports/assets', upload));
    tables.write = write;
    expect(answer).toMatch(/^500 .* 1,000 rows had been stored by then. Import the same file again/);
    expect(await assetsOf(admin)).toHaveLength(1000);
    expect(await admin.json('/imports/assets', upload)).toMatchObject({ created: 1100, unchanged: 1000, problems: [] });
    const db = await admin.records();
    expect([db.all('asset').length, db.all('unit').length]).toEqual([2100, 3]);
  });

  test("lets a colleague's change in before its last rows are stored", async () => {
    const { admin, unitA } = await foundTestTown(server);
    const { tables } = server.services;
    const { write } = tables;
    let colleague;
    tables.write = (...all) => {
      colleague ??= applyOps(server.services, admin.user, opsFor([ownDesk], server.services.now()));
      return write.apply(tables, all);
    };
    const ownDesk = ['asset create', newId(), { tag: 'T2099', name: 'My desk', unitId: unitA }];
    const report = await importAssets(admin, longRegister, { createUnits: true });
    tables.write = write;
    expect(await colleague).toMatchObject([{ result: 'applied' }]);
    expect(report).toMatchObject({ created: 2099, problems: [{ row: 2101, reason: expect.stringMatching(/tag/i) }] });
  });

  test('goes on to the end when the person who follows it closes the screen', async () => {
    const { admin } = await foundTestTown(server);
    const response = await withProgress(admin, longRegister, { commit: true });
    await response.body.cancel();
    await expect.poll(async () => (await assetsOf(admin)).length, { timeout: 100_000, interval: 500 }).toBe(2100);
  });

  test('tells a caller who asks how far it has come, and ends with the report or the refusal', async () => {
    const { admin } = await foundTestTown(server);
    async function linesFor(file, options) {
      const response = await withProgress(admin, file, options);
      expect(response.headers.get('content-encoding')).toBeNull();
      const lines = (await response.text())
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
      return lines.map((line) => (line.progress ? describeImportProgress(line.progress) : line));
    }
    expect(await linesFor(longRegister)).toMatchObject([
      'Reading the file…',
      ...['1,000', '2,000', '2,100'].map((done) => `Comparing with your records: ${done} of 2,100 rows`),
      ...['0', '1,000', '2,000'].map((done) => `Checking: ${done} of 2,100 rows`),
      { report: { created: 2100, committed: false } },
    ]);
    // Nothing has changed since the preview, so the rows aren't compared again.
    expect(await linesFor(longRegister, { commit: true })).toMatchObject([
      'Reading the file…',
      ...['0', '1,000', '2,000'].map((done) => `Storing: ${done} of 2,100 rows`),
      { report: { created: 2100, committed: true } },
    ]);
    expect((await linesFor('')).at(-1)).toEqual({ error: { code: 'unreadable_file', message: 'The file is empty.' } });
  });
});

test('a service list that is sent twice at once makes its equipment once', async () => {
  const { admin } = await foundTestTown(server);
  const bytes = Buffer.from(
    `Equipment,Site\n${Array.from({ length: 1100 }, (_, at) => `Pump ${at},Unit A`).join('\n')}`,
  );
  const [options, stages] = [{ commit: true }, []];
  const list = await readFile({ bytes, kind: 'equipment', options });
  const job = {
    actor: admin.user,
    kind: 'equipment',
    list,
    options,
    language: ENGLISH,
    languages: [ENGLISH],
    planner: planEquipmentImport,
    tell: ({ stage }) => stages.push(stage),
  };
  expect(await Promise.all([runImport(server.services, job), runImport(server.services, job)])).toMatchObject([
    { created: 1100 },
    { created: 0, unchanged: 1100 },
  ]);
  expect(stages).toContain('waiting');
});

test('a service list makes equipment and plans once, and later moves and updates them', async () => {
  const { admin, unitB } = await foundTestTown(server);
  const header = 'Equipment,Site,Serial,Service interval,Last serviced\n';
  const file = `${header}Fridge,Unit A,F-1,6 months,2025-08-31\nCompressor,Unit A,,500 hours,\nLadder,Unit B,,,\nLadder,Unit B,,,`;
  expect(await importEquipment(admin, file)).toMatchObject({ created: 3, problems: [{ row: 5 }] });
  expect(await importEquipment(admin, file)).toMatchObject({ created: 0, unchanged: 3 });
  const planOf = (db) => db.find('preventivePlan', 'targetId', db.find('equipment', 'serial', 'F-1')[0].id);
  let db = await admin.records();
  expect(planOf(db)).toMatchObject([{ intervalMonths: 6, nextDueAt: '2026-02-28' }]);
  expect(db.all('preventivePlan').map((plan) => plan.intervalHours)).toEqual(expect.arrayContaining([null, 500]));

  const later = `${header}Fridge,Unit B,F-1,90 days,2025-10-01`;
  expect(await importEquipment(admin, later)).toMatchObject({ moved: 1, problems: [] });
  expect(await importEquipment(admin, later.replace('2025-10-01', '2025-01-01'))).toMatchObject({ unchanged: 1 });
  db = await admin.records();
  expect(db.find('equipment', 'serial', 'F-1')).toMatchObject([{ unitId: unitB }]);
  expect(planOf(db)).toMatchObject([{ intervalDays: 90, intervalMonths: null, nextDueAt: '2025-12-30' }]);
  expect(dateIn(planOf(db)[0].lastDoneAt, 'UTC')).toBe('2025-10-01');
});

test('extracted lines can be sent as a budget as they come', async () => {
  const { admin } = await foundTestTown(server);
  const { lines } = await admin.json(
    '/budgets/extract',
    sheetUpload('Description,Qty,Unit price,Total\nCable,2.5,10.05,25.13'),
  );
  const contractId = await admin.add('contract', { supplierName: 'Sparks', originalValueCents: 10000 });
  const id = await admin.add('budget', { contractId, lines });
  expect((await admin.records()).get('budget', id).lines).toEqual([
    { description: 'Cable', qty: 2.5, unitPriceCents: 1005, totalCents: 2513 },
  ]);
});

describe('the guards', () => {
  test('let only managers and administrators in', async () => {
    const { admin, unitA } = await foundTestTown(server);
    for (const client of [await admin.invite('technician', [unitA]), await admin.invite('viewer')]) {
      for (const path of ['/imports/assets', '/imports/equipment', '/budgets/extract']) {
        expect((await client.request(path, sheetUpload('Tag,Name'))).status).toBe(403);
      }
    }
  });

  test('say what is wrong with a request', async () => {
    const { admin } = await foundTestTown(server);
    const { unitA: foreign } = await foundTestTown(server);
    const send = (body) => refusal(admin.request('/imports/assets', body));
    expect(await send({})).toMatch(/^400 .*multipart/);
    expect(await send(sheetUpload('Tag,Name', { dateOrder: 'ymd' }))).toMatch(/^400 dateOrder/);
    expect(await send(sheetUpload('Tag,Name\nA,Desk', { defaultUnitId: foreign }))).toBe('400 Unit not found');
    expect(await send(sheetUpload(''))).toBe('422 The file is empty.');
    expect(await send(sheetUpload(Buffer.alloc(25 * 1024 * 1024 + 1, 'a')))).toMatch(/^413 .*25 MB/);
  });

  function archiveOfThreeGigabytes(declaredSize) {
    const megabyte = deflateRawSync(Buffer.alloc(1e6), { finishFlush: constants.Z_FULL_FLUSH });
    const packed = Buffer.concat([...Array(3000).fill(megabyte), deflateRawSync('')]);
    const archive = Buffer.from(zipSync({ 'xl/sharedStrings.xml': packed }, { level: 0 }));
    for (const methodAt of [8, archive.lastIndexOf('PK\x01\x02') + 10]) {
      archive.writeUInt16LE(8, methodAt);
      archive.writeUInt32LE(declaredSize, methodAt + 14);
    }
    return archive;
  }

  test('refuse a small file that unpacks to gigabytes, even if it lies about its size', async () => {
    const { admin } = await foundTestTown(server);
    const honest = admin.request('/budgets/extract', sheetUpload(archiveOfThreeGigabytes(3e9)));
    expect((await admin.request('/sync')).status).toBe(200);
    expect(await refusal(honest)).toMatch(/^422 The file holds too much/);
    const lying = admin.request('/imports/assets', sheetUpload(archiveOfThreeGigabytes(1000)));
    expect(await refusal(lying)).toMatch(/^422 The file is damaged/);
  });

  test.each([
    ['memory', { megabytes: 150, seconds: 100 }],
    ['time', { megabytes: 2048, seconds: 0.05 }],
  ])('stop a reading that takes too much %s', async (_, caps) => {
    const bytes = Buffer.from(`Tag,Name\n${'A,B\n'.repeat(3_000_000)}`);
    await expect(readApart({ bytes, kind: 'assets', options: {} }, caps)).rejects.toThrow('The file holds too much');
  });
});
