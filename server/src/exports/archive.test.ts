import { read, utils } from '@e965/xlsx';
import { ENTITIES, toInstant } from '@fmm/core';
import { strFromU8, unzipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { hashOf } from '../accounts/secrets';
import { FileVault } from '../attachments/file-vault';
import { foundSampleTown } from '../demo/sample-town';
import { foundTestTown, startStandIn, TestClient } from '../testing';
import { addOneOfEach } from '../testing/one-of-each';
import { sampleFiles, uploadForm } from '../testing/sample-files';
import { TestInstallation } from '../testing/test-installation';

const { pdf, png } = sampleFiles();
let server, admin, other, secrets, archive;

async function addressFor(client, language = 'en') {
  const { path } = await (await client.request('/exports', {}, { 'accept-language': language })).json();
  return client.server.url + path;
}

async function opened(response) {
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const [workbook] = Object.values(files);
  const { Sheets, SheetNames } = read(workbook);
  return { files, workbook, SheetNames, rows: (name, options) => utils.sheet_to_json(Sheets[name], options) };
}

const download = async (client, language) => opened(await fetch(await addressFor(client, language)));

async function attach(client, unitId, name, bytes = pdf) {
  const parentId = await client.add('workOrder', { title: 'Read the manual', unitId });
  return (await client.json('/attachments', uploadForm({ parentType: 'workOrder', parentId }, name, bytes))).id;
}

beforeAll(async () => {
  server = await startStandIn({ fill: async (services) => addOneOfEach(await foundSampleTown(services)) });
  admin = await TestClient.signIn(server, 'admin@example.org');
  const [{ id: unitId }] = (await admin.records()).all('unit');
  await admin.add('asset', { tag: '007', name: '=SUM(A1)', unitId, valueCents: 1999, extra: { Colour: 'Red' } });
  await admin.add('letterhead', {
    part: 'crest',
    image: `data:image/png;base64,${Buffer.from(png).toString('base64')}`,
  });
  for (const name of ['..\\..\\CON: ação?.pdf', '..\\..\\CON: ação?.pdf']) await attach(admin, unitId, name);
  await admin.must(['attachment delete', await attach(admin, unitId, 'Wrong.pdf'), {}]);

  const invited = await admin.add('user', { email: 'invited@example.org', role: 'viewer' });
  const made = [await admin.json(`/users/${invited}/link`, {}), await admin.json('/calendar/feed', {})];
  secrets = [admin.token, ...made.map((reply) => /[\w-]{43}/.exec(JSON.stringify(reply))[0])];
  other = await foundTestTown(server);
  await other.admin.add('asset', { tag: 'THEIRS', name: 'Desk', unitId: other.unitA });
  await attach(other.admin, other.unitA, 'THEIRS.pdf');
  archive = await download(admin);
});
afterAll(() => server.stop());

test('every record of every entity has its row, and so has every entry of the log', async () => {
  const { db, tables } = server.services;
  for (const [at, entity] of ENTITIES.entries()) {
    const stored = (await tables.load(db, admin.user.orgId, entity)).map(({ id }) => id);
    const listed = archive.rows(archive.SheetNames[at + 1]).map(({ Id }) => Id);
    expect(listed.sort(), entity).toEqual(stored.sort());
  }
  const logged = [];
  for (let page = { cursor: '' }; page.cursor !== null; logged.push(...page.entries))
    page = await admin.json(page.cursor ? `/audit?cursor=${page.cursor}` : '/audit');
  const log = archive.rows('Audit log');
  expect(log).toHaveLength(logged.length);
  expect(log.at(-1)).toMatchObject({ Who: admin.user.displayName, What: 'Downloaded everything' });
  expect(log).toContainEqual(
    expect.objectContaining({ Record: '00123 Ladder', Changes: expect.stringContaining('Tag: OLD-1 → 00123') }),
  );
});

test('names stand beside ids, and words and headings are in the language asked for', async () => {
  const [unit] = (await admin.records()).all('unit');
  expect(archive.rows('Asset').find(({ Tag }) => Tag === '007')).toMatchObject({
    Name: '=SUM(A1)',
    Unit: unit.name,
    'Unit (id)': unit.id,
    Status: 'in use',
    Value: 19.99,
    Colour: 'Red',
    'Created by': admin.user.displayName,
  });
  expect(archive.rows('Cost line')[0]['Work order']).toMatch(/^#\d+ .*Service/);
  expect(archive.rows('Template')[0].Checklist).toBe('Check the oil');

  const { rows } = await download(admin, 'pt-BR');
  expect(rows('Bem').find(({ Plaqueta }) => Plaqueta === '007')).toMatchObject({ Situação: 'em uso', Valor: 19.99 });
});

test('each file lies under a safe name of its own, which its row gives', () => {
  const { files, rows } = archive;
  const [first, second, deleted] = rows('Attachment').map(({ File }) => File);
  expect([files[first], files[second], deleted]).toEqual([new Uint8Array(pdf), new Uint8Array(pdf), undefined]);
  expect(files[rows('Letterhead').at(-1).Crest]).toEqual(new Uint8Array(png));
  const [paper] = rows('Signed paper');
  expect(strFromU8(files[paper.Paper])).toMatch(/SIGNED-1.*Received in good order.*Sample Signer/s);
  expect(strFromU8(files[/\S+\.svg/.exec(paper.Signatures)[0]])).toMatch(/^<svg xmlns=.*M9 9l0 0 50 20/);
  expect(Object.keys(files)).toEqual(Array(6).fill(expect.stringMatching(/^([\p{L}-]+\/)?[\p{L}\d-]+\.[a-z]+$/u)));
});

test('it holds no secret, and nothing of another organisation', async () => {
  const parts = Object.entries({ ...archive.files, ...unzipSync(archive.workbook) });
  const all = parts.map(([name, bytes]) => name + strFromU8(bytes)).join();
  const fileKeys = (await admin.records()).all('attachment').map(({ fileKey }) => fileKey);
  const foreign = ['THEIRS', other.orgId, other.unitA, other.admin.user.id, other.admin.user.email];
  expect(all).toContain('invited@example.org');
  expect([...secrets, ...secrets.map(hashOf), ...fileKeys, ...foreign].filter((each) => all.includes(each))).toEqual(
    [],
  );
});

test('a file that the server has lost is listed, and the rest still comes', async () => {
  await new FileVault(server.services).purge((await other.admin.records()).all('attachment')[0].fileKey);
  const { files, rows } = await download(other.admin);
  expect(strFromU8(files['Missing-files.txt'])).toContain(rows('Attachment')[0].File);
});

test('an address works for a minute, and only while its maker is a signed-in administrator', async () => {
  let ahead = 0;
  const timed = await startStandIn({ now: () => toInstant(Date.now() + ahead) });
  onTestFinished(timed.stop);
  const { admin: first } = await foundTestTown(timed);
  const [demoted, signedOut] = [await first.invite('admin'), await first.invite('admin')];
  const addresses = await Promise.all([first, demoted, signedOut].map((each) => addressFor(each)));
  const statusOf = async (address) => (await fetch(address)).status;
  await first.must(['user update', demoted.user.id, { role: 'manager' }]);
  await signedOut.json('/auth/logout', {});
  expect([await statusOf(addresses[1]), await statusOf(addresses[2])]).toEqual([403, 401]);
  expect(await statusOf(addresses[0].replace('..', '..A'))).toBe(404);
  ahead = 61_000;
  expect(await statusOf(addresses[0])).toBe(404);
});

test('on a real installation, people save while a download waits for its reader, and one that is given up frees its turn', async () => {
  const { admin: owner, unitA } = await foundTestTown(await (await TestInstallation.make()).serve());
  const large = Buffer.concat([pdf, randomBytes(20e6)]);
  await attach(owner, unitA, 'Large.pdf', large);
  const waiting = await fetch(await addressFor(owner));
  await owner.add('asset', { tag: 'LATER', name: 'Desk', unitId: unitA });
  expect((await owner.request('/exports', {})).status).toBe(429);
  await waiting.body.cancel();
  await vi.waitFor(() => owner.json('/exports', {}), 10_000);

  const { files, rows } = await download(owner);
  expect(rows('Asset')).toMatchObject([{ Tag: 'LATER' }]);
  expect(large.equals(files[rows('Attachment')[0].File])).toBe(true);
}, 120_000);
