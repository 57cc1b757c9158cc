import { countIdFor, documentAsHtml, eventsSince, paperAsSeen, signedDocument } from '@fmm/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { foundTestTown, newId, sampleFiles, startStandIn, uploadForm } from '../testing';

const files = sampleFiles();
const PNG = `data:image/png;base64,${files.png.toString('base64')}`;
const JPEG = `data:image/jpeg;base64,${files.jpg.toString('base64')}`;
let server, admin, orgId, unitA, unitB, chair, desk;

beforeAll(async () => void (server = await startStandIn()));
afterAll(() => server.stop());
beforeEach(async () => {
  ({ admin, orgId, unitA, unitB } = await foundTestTown(server, { language: 'pt-BR' }));
  chair = await admin.add('asset', { tag: 'C1', name: 'Chair', unitId: unitA, valueCents: 1250 });
  desk = await admin.add('asset', { tag: 'D1', name: 'Desk', unitId: unitA });
  await admin.add('letterhead', { part: 'crest', image: PNG });
});

const signing = (kind, id, party = 0, name = 'Ana', seen = {}) => [
  'paper sign',
  id,
  { kind, party, signature: { name, drawing: 'M10 10l0 0 40 20' }, ...seen },
];
const load = (more) => ({ fromUnitId: unitA, toUnitId: unitB, reason: 'Spare', assetIds: [chair, desk], ...more });
const refusal = async (client, intent) => (await client.send(intent))[0].reason;

async function printed(id) {
  const db = await admin.records();
  const paper = db.get('paper', id);
  const page = documentAsHtml({ ...signedDocument(db, paper), annex: undefined }, paper.document.issuer);
  return { page, later: eventsSince(db, paper).map(({ what }) => what) };
}

async function closedCount() {
  const id = countIdFor(await admin.records(), unitB);
  await admin.must(
    ['stocktake create', id, { unitId: unitB }],
    ['stocktake scan', id, { codes: ['C1'] }],
    ['stocktake close', id, {}],
  );
  return id;
}

const handTo = async (name) =>
  admin.add('handover', { custodianId: await admin.add('custodian', { name }), assetIds: [chair, desk] });

const undoMove = async () =>
  admin.must(['asset reverse', chair, { movementId: (await admin.records()).get('asset', chair).lastMovementId }]);

test.each([
  ['transfer', () => admin.add('transfer', load()), undoMove, 'Move undone'],
  ['handover', () => handTo('Ana'), () => handTo('Bia'), 'Custody of 2 assets ended'],
  [
    'stocktake',
    closedCount,
    (id) => admin.must(['stocktake accept', id, { assetIds: [chair] }]),
    'Correction accepted',
  ],
  [
    'writeOff',
    () => admin.add('writeOff', { assetIds: [chair, desk], reason: 'Broken' }),
    (id) => admin.must(['writeOff reverse', id, { reason: 'Mistake' }]),
    '2 assets put back on the books',
  ],
])('a signed %s never changes, and what came later shows beside it', async (kind, make, goOn, event) => {
  await admin.add('letterhead', { part: kind, text: 'Our <own> words' });
  const id = await make();
  await admin.must(signing(kind, id));
  const { page } = await printed(id);
  for (const part of [PNG, 'Our &lt;own&gt; words', 'Test Town', 'Chair', 'Valor', 'M10 10l0 0 40 20'])
    expect(page).toContain(part);

  await goOn(id);
  await admin.must(
    ['letterhead create', newId(), { part: kind, text: 'Other words' }],
    ['letterhead create', newId(), { part: 'crest', image: JPEG }],
    ['organisation update', orgId, { name: 'City', language: 'es', currency: 'EUR', timeZone: 'Asia/Tokyo' }],
    ['unit update', unitA, { name: 'Annex', address: '1 New Road' }],
    ['unit update', unitB, { name: 'Depot' }],
    ['user rename', admin.user.id, { displayName: 'Someone Else' }],
    ['asset update', chair, { name: 'Stool', tag: 'S9', valueCents: 1 }],
  );
  expect(await printed(id)).toEqual({ page, later: [event] });
});

test('two parties sign while apart, and the paper is the one that the first had before them', async () => {
  await admin.add('letterhead', { part: 'transfer', text: 'First words' });
  const id = await admin.add('transfer', load({ withReceipt: true }));
  const [sender, receiver] = [await admin.invite('technician', [unitA]), await admin.invite('technician', [unitB])];
  const devices = [await sender.device(), await receiver.device()];
  for (const [party, device] of devices.entries()) {
    await device.sync();
    const seen = paperAsSeen(device.state.view, 'transfer', 'pt-BR');
    expect(await device.submit([signing('transfer', id, party, `Party ${party}`, seen)])).toEqual({ saved: true });
    expect(device.state.view.get('paper', id).signatures).toHaveLength(1);
  }
  await admin.must(
    ['letterhead create', newId(), { part: 'transfer', text: 'Second words' }],
    ['letterhead create', newId(), { part: 'crest' }],
    ['organisation update', orgId, { language: 'es' }],
    ['transfer refuse', id, { assetIds: [desk] }],
  );
  for (const device of [...devices, ...devices]) await device.sync();

  const { page, later } = await printed(id);
  for (const part of ['First words', PNG, 'Em trânsito', 'Party 0', 'Party 1']) expect(page).toContain(part);
  expect([page.includes('Recusado'), later]).toEqual([false, ['Refused 1 asset']]);
  for (const device of devices) expect(device.state.view.get('paper', id).signatures).toHaveLength(2);
});

test('a paper made and signed offline gets its number, and the same signature counts once', async () => {
  const device = await admin.device();
  await device.sync();
  const id = newId();
  await device.submit([['transfer create', id, load()], signing('transfer', id)]);
  await device.sync();
  await admin.must(signing('transfer', id));
  const { document, signatures } = (await admin.records()).get('paper', id);
  expect([document.title, signatures.length]).toEqual([expect.stringMatching(/ 1$/), 1]);
});

test('a scan fixes the paper and stays, but one that never arrived can be taken back', async () => {
  const id = await closedCount();
  const parent = { parentType: 'paper', parentId: id };
  await admin.must(['paper keep', id, { kind: 'stocktake' }]);
  const unsent = await admin.add('attachment', { ...parent, mime: 'application/pdf', sizeBytes: 9 });
  expect(await refusal(await admin.invite('manager'), ['attachment delete', unsent, {}])).toMatch(/can't be removed/);
  await admin.must(['attachment withdraw', unsent, {}]);
  expect((await admin.records()).get('paper', id)).toBeUndefined();

  await admin.must(['paper keep', id, { kind: 'stocktake' }]);
  const scan = await admin.json('/attachments', uploadForm(parent, 'signed.pdf', files.pdf));
  expect(await refusal(admin, ['attachment delete', scan.id, {}])).toMatch(/can't be removed/);
  expect(await refusal(admin, ['attachment withdraw', scan.id, {}])).toMatch(/has been uploaded/);
  expect(await refusal(admin, ['stocktake delete', id, {}])).toMatch(/paper is signed/);
  expect((await admin.request(scan.url)).status).toBe(200);
});

test('a paper and its scan are seen and signed only by those who see its record', async () => {
  const lamp = await admin.add('asset', { tag: 'L1', name: 'Lamp', unitId: unitA });
  const [insider, outsider] = [await admin.invite('technician', [unitA]), await admin.invite('technician', [unitB])];
  const live = await outsider.device();
  await live.sync();
  const handover = await handTo('Ana');
  const writeOff = await admin.add('writeOff', { assetIds: [lamp], reason: 'Broken' });
  await admin.must(signing('handover', handover), signing('writeOff', writeOff));
  const scan = await admin.json(
    '/attachments',
    uploadForm({ parentType: 'paper', parentId: handover }, 'a.pdf', files.pdf),
  );

  for (const [client, papers] of [
    [insider, [handover]],
    [outsider, []],
  ]) {
    const device = await client.device();
    await device.sync();
    for (const db of [await client.records(), device.state.view]) {
      expect(db.all('paper').map(({ id }) => id)).toEqual(papers);
      expect(db.all('attachment')).toHaveLength(papers.length);
    }
  }
  await live.sync();
  expect(live.state.view.all('paper')).toEqual([]);
  expect((await outsider.request(scan.url)).status).toBe(404);
  expect(await refusal(outsider, signing('handover', handover))).toMatch(/not found/);
  expect(await refusal(insider, signing('writeOff', writeOff))).toMatch(/not found/);
});

test('an open count, a line that is not there, and a crest that is no picture are refused', async () => {
  const open = countIdFor(await admin.records(), unitA);
  await admin.must(['stocktake create', open, { unitId: unitA }]);
  expect(await refusal(admin, signing('stocktake', open))).toBe('Close the count first');
  expect(await refusal(admin, signing('transfer', await admin.add('transfer', load()), 2))).toMatch(/no such line/);
  for (const image of ['data:image/svg+xml;base64,PHN2Zy8+', 'crest.png', `${PNG}" onerror="`])
    expect(await refusal(admin, ['letterhead create', newId(), { part: 'crest', image }])).toMatch(/JPEG or PNG/);
  expect((await admin.records()).all('paper')).toEqual([]);
});

test('a paper of thousands of lines is written in the organisation’s language too', async () => {
  const assetIds = Array.from({ length: 4000 }, () => newId());
  for (let at = 0; at < assetIds.length; at += 500)
    await admin.must(
      ...assetIds.slice(at, at + 500).map((id) => ['asset create', id, { tag: id, name: 'Chair', unitId: unitA }]),
    );
  const id = newId();
  await admin.must(['transfer create', id, load({ assetIds })], signing('transfer', id));
  const [table] = (await admin.records()).get('paper', id).document.tables;
  expect([table.rows.length, table.columns.at(-1).title]).toEqual([4000, 'Valor']);
});
