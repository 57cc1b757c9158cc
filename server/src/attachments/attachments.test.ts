import { LARGEST_FILE_BYTES } from '@fmm/core';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { foundTestTown, newId, sampleFiles, startStandIn, uploadForm } from '../testing';

const files = sampleFiles();
let server, admin, unitA, unitB, asset;

beforeEach(async () => {
  server = await startStandIn();
  ({ admin, unitA, unitB } = await foundTestTown(server));
  asset = { parentType: 'asset', parentId: await admin.add('asset', { tag: 'T1', name: 'Boiler', unitId: unitA }) };
});
afterEach(() => server.stop());

function onDisk(folder) {
  const path = join(server.services.settings.dataDir, folder);
  const entries = existsSync(path) ? readdirSync(path, { recursive: true, withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}
const upload = (client, fields, name = 'manual.pdf', bytes = files.pdf) =>
  client.request('/attachments', uploadForm(fields, name, bytes));
const attach = async (...what) => (await upload(...what)).json();
const announce = (client, parent = asset) =>
  client.add('attachment', { ...parent, mime: 'application/pdf', sizeBytes: files.pdf.length });
const attachments = async () => (await admin.records()).all('attachment');
const pdfOfSize = (size) => Buffer.concat([files.pdf, Buffer.alloc(size - files.pdf.length, ' ')]);

test('every allowed kind of file comes back as it was sent, as a download that a browser never runs', async () => {
  for (const [ending, bytes] of Object.entries(files)) {
    const reply = await attach(admin, { ...asset, caption: 'Front' }, `São João's.${ending}`, bytes);
    expect(reply, ending).toEqual({ id: expect.any(String), fileKey: expect.any(String), url: expect.any(String) });
    const download = await admin.request(reply.url);
    expect(Buffer.from(await download.arrayBuffer())).toEqual(bytes);
    expect(Object.fromEntries(download.headers)).toMatchObject({
      'content-disposition': `attachment; filename*=UTF-8''S%C3%A3o%20Jo%C3%A3o%27s.${ending}`,
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  }
  expect((await attachments()).map(({ uploadState, caption }) => [uploadState, caption])).toEqual(
    Object.keys(files).map(() => ['uploaded', 'Front']),
  );
});

test('a stored file is encrypted, and one that was altered on disk is not served', async () => {
  const { url } = await attach(admin, asset);
  const [path] = onDisk('files');
  const stored = readFileSync(path);
  expect(stored.includes('Boiler manual')).toBe(false);
  stored[20] ^= 1;
  writeFileSync(path, stored);
  expect((await admin.request(url)).status).toBe(500);
});

test('the same id, sent three times at once and again later, stores one file', async () => {
  const id = await announce(admin);
  const replies = await Promise.all([1, 2, 3].map(() => attach(admin, { ...asset, id })));
  replies.push(await attach(admin, { id }, 'other.png', files.png));
  expect(new Set(replies.map((reply) => reply.fileKey))).toEqual(new Set([(await attachments())[0].fileKey]));
  expect([onDisk('files').length, onDisk('incoming').length]).toEqual([1, 0]);
});

test('an op that arrives after its upload is applied, and changes nothing', async () => {
  const { id } = await attach(admin, { ...asset, id: newId() });
  await admin.must(['attachment create', id, { ...asset, mime: 'application/pdf', sizeBytes: 9 }]);
  expect(await attachments()).toMatchObject([{ uploadState: 'uploaded', sizeBytes: files.pdf.length }]);
});

test('bad files get a clear error and leave nothing behind', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>';
  const half = (bytes) => bytes.subarray(0, bytes.length / 2);
  const before = (await admin.records()).get('asset', asset.parentId);
  for (const [name, bytes, status, message] of [
    ['big.pdf', pdfOfSize(LARGEST_FILE_BYTES + 1), 413, /at most 25 MB/],
    ['empty.pdf', '', 422, /empty/],
    ['logo.svg', svg, 415, /Only images, PDF/],
    ['page.html', '<!doctype html><script>alert(1)</script>', 415, /Only images, PDF/],
    ['blob', svg, 415, /Only images, PDF/],
    ['setup.exe', files.pdf, 415, /Only images, PDF/],
    ['logo.png', svg, 415, /not what its name says/],
    ['page.csv', '\ufeff <html><script>alert(1)</script>', 415, /not what its name says/],
    ['photo.jpg', files.pdf, 415, /not what its name says/],
    ['sheet.csv', files.xlsx, 415, /not what its name says/],
    ['report.doc', files.xls, 415, /not what its name says/],
    ...['pdf', 'png', 'jpg', 'xlsx', 'docx'].map((ending) => [`half.${ending}`, half(files[ending]), 422, /cut short/]),
  ]) {
    const response = await upload(admin, asset, name, bytes);
    expect([name, response.status, (await response.json()).error.message]).toEqual([
      name,
      status,
      expect.stringMatching(message),
    ]);
  }
  expect([...(await attachments()), ...onDisk('files'), ...onDisk('incoming')]).toEqual([]);
  expect((await admin.records()).get('asset', asset.parentId)).toEqual(before);
  expect((await upload(admin, asset, 'largest.pdf', pdfOfSize(LARGEST_FILE_BYTES))).status).toBe(200);
});

test('an upload that breaks off, or a form that is not one file for one record, stores nothing', async () => {
  const whole = new Response(uploadForm(asset, 'manual.pdf', pdfOfSize(200_000)));
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': whole.headers.get('content-type') };
  const body = (await whole.arrayBuffer()).slice(0, 100_000);
  const twoFiles = uploadForm(asset, 'one.pdf', files.pdf);
  twoFiles.append('file', new Blob([files.pdf]), 'two.pdf');
  const noFile = uploadForm(asset, 'one.pdf', files.pdf);
  noFile.delete('file');
  const responses = [
    await fetch(`${server.url}/attachments`, { method: 'POST', headers, body }),
    await admin.request('/attachments', twoFiles),
    await admin.request('/attachments', noFile),
    await admin.request('/attachments', asset),
    await upload(admin, {}),
    await upload(admin, { ...asset, parentType: 'user' }),
    await upload(admin, { ...asset, id: '../../records.db' }),
  ];
  expect(responses.map(({ status }) => status)).toEqual(responses.map(() => 400));
  expect([...(await attachments()), ...onDisk('files'), ...onDisk('incoming')]).toEqual([]);
});

test('a refused file marks its pending attachment failed, and a good one mends it', async () => {
  const id = await announce(admin);
  expect((await upload(admin, { id }, 'manual.pdf', 'not a PDF')).status).toBe(415);
  expect(await attachments()).toMatchObject([{ uploadState: 'failed', fileKey: null }]);
  await attach(admin, { id });
  expect(await attachments()).toMatchObject([{ uploadState: 'uploaded', fileName: 'manual.pdf' }]);
});

test('the twenty-first file of a record is refused', async () => {
  for (let count = 0; count < 20; count++) await announce(admin);
  expect((await attach(admin, asset)).error.message).toBe('A record can have at most 20 attachments');
  expect([...onDisk('files'), ...onDisk('incoming')]).toEqual([]);
});

test('only those who see a record get its files, and only those who work on it add any', async () => {
  const { url } = await attach(admin, asset);
  const people = {
    technician: await admin.invite('technician', [unitA]),
    elsewhere: await admin.invite('technician', [unitB]),
    driver: await admin.invite('driver', [unitA]),
    viewer: await admin.invite('viewer'),
    stranger: (await foundTestTown(server)).admin,
  };
  const statuses = {};
  for (const [name, person] of Object.entries(people)) {
    statuses[name] = [(await person.request(url)).status, (await upload(person, asset)).status];
  }
  expect(statuses).toEqual({
    technician: [200, 200],
    elsewhere: [404, 422],
    driver: [200, 422],
    viewer: [200, 403],
    stranger: [404, 422],
  });
  expect((await fetch(server.url + url)).status).toBe(401);
  expect((await upload(people.technician, { id: await announce(admin) })).status).toBe(403);
});

test('a driver adds a photo to a defect on a vehicle', async () => {
  const driver = await admin.invite('driver', [unitA]);
  const targetId = await admin.add('vehicle', { plate: 'AB 123', model: 'Van', unitId: unitA });
  const parentId = await driver.add('workOrder', {
    title: 'Flat tyre',
    unitId: unitA,
    targetType: 'vehicle',
    targetId,
  });
  expect((await upload(driver, { parentType: 'workOrder', parentId }, 'tyre.jpg', files.jpg)).status).toBe(200);
});

test('its author finishes an upload after the asset has left their unit', async () => {
  const technician = await admin.invite('technician', [unitA]);
  const id = await announce(technician);
  await technician.must(['asset move', asset.parentId, { fromUnitId: unitA, toUnitId: unitB, reason: 'Needed' }]);
  const { url } = await attach(technician, { id });
  expect([(await admin.request(url)).status, (await technician.request(url)).status]).toEqual([200, 404]);
});

test("a deleted record's files go with it", async () => {
  const { url } = await attach(admin, asset);
  const waiting = await announce(admin);
  await admin.must(['asset delete', asset.parentId, {}]);
  expect(await attachments()).toEqual([]);
  expect((await admin.request(url)).status).toBe(404);
  expect((await attach(admin, { id: waiting })).error.code).toBe('attachment_gone');
});
