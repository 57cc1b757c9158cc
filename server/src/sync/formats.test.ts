import { DAY_MS, DeviceWindow, fillAddedFields, FORMAT, packPage, TransportError, unpackPage } from '@fmm/core';
import { memoryStorage } from '@fmm/core/testing';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { moveToPostgres } from '../operations/move-to-postgres';
import { newId, TestClient } from '../testing';
import { KEPT_INSTALLATIONS, SAMPLE_KEY } from '../testing/kept-installations';
import { TestInstallation } from '../testing/test-installation';
import { readPage } from './read-page';

const keptFile = (release, name) => JSON.parse(readFileSync(join(KEPT_INSTALLATIONS, release, name), 'utf8'));

/** Today's server on a release's installation, and the copy and queue that its browser had stored. */
async function upgradedFrom(release, options) {
  const installation = await TestInstallation.make();
  const { settings } = installation;
  writeFileSync(settings.keyFile, SAMPLE_KEY);
  cpSync(join(KEPT_INSTALLATIONS, release, 'data'), settings.dataDir, { recursive: true });
  if (settings.databaseUrl) await moveToPostgres(settings, settings.databaseUrl);
  const server = await installation.serve(options);
  const admin = await TestClient.signIn(server, 'admin@example.org');

  const { stored, asset } = keptFile(release, 'browser.json');
  const log = stored.indexedDB.flatMap(({ stores }) => stores).find(({ name }) => name === 'page');
  const pages = log.records.map(({ value }) => value.text);
  const queued = stored.localStorage.filter(({ name }) => name.startsWith('queue:'));
  const storage = memoryStorage();
  await storage.pages.append(0, pages, true);
  await storage.queue.put(queued.map(({ name, value }) => [name.split(':')[2], value]));
  const assetOnServer = async () => (await admin.records()).get('asset', asset.id);
  return { server, admin, storage, pages, asset, assetOnServer };
}

const queueOf = (device) => device.state.queue.map(({ state, tries }) => `${state} ${tries}`);
const UNTRIED = ['pending 0', 'pending 0', 'pending 0'];

async function expectToWait(device, outdated) {
  for (let time = 0; time < 6; time++) await expect(device.sync()).rejects.toMatchObject({ kind: outdated });
  expect([device.outdated, queueOf(device)]).toEqual([outdated, UNTRIED]);
}

describe.each(readdirSync(KEPT_INSTALLATIONS))('a copy made by release %s', (release) => {
  test('reads no column of today as undefined', async () => {
    const { admin } = await upgradedFrom(release);
    const today = await admin.records();
    const undeclared = Object.entries(keptFile(release, 'contents.json').records).flatMap(([entity, { example }]) => {
      fillAddedFields(entity, [example]);
      const columns = Object.keys(today.get(entity, example.id));
      return columns.filter((column) => example[column] === undefined).map((column) => `${entity}.${column}`);
    });
    expect(undeclared, "Give each of these a value in its entity's `added` rule").toEqual([]);
  });

  test('becomes a windowed copy years later, and loses no unsent work', async () => {
    const now = () => new Date(Date.now() + 3 * 365 * DAY_MS).toISOString();
    const { admin, storage, asset, assetOnServer } = await upgradedFrom(release, { now });
    const device = await admin.device(storage);
    const whole = device.state.view;
    const closed = whole.all('workOrder').find(({ closedAt, planId }) => closedAt && !planId);
    expect([whole.wholeSince, whole.hasDetails('workOrder', closed.id)]).toEqual([null, true]);
    await device.submit([['comment create', newId(), { workOrderId: closed.id, text: 'Unsent, on old work' }]]);

    await device.sync();
    const { queue, view } = (await admin.device(storage)).state;
    expect([queue, view.wholeSince]).toEqual([[], expect.any(String)]);
    expect([view.get('workOrder', closed.id), view.get('asset', asset.id)]).toMatchObject([undefined, asset]);
    const stored = (await storage.pages.readAfter(0)).map(({ text }) => unpackPage(text));
    expect(stored.map(({ page }) => page.format)).not.toContain(undefined);
    expect(await assetOnServer()).toMatchObject(asset);
    expect((await admin.records()).find('comment', 'text', 'Unsent, on old work')).toHaveLength(1);
  });

  test('works offline, and then becomes the right copy with its unsent work in it', async () => {
    const { admin, storage, asset, assetOnServer } = await upgradedFrom(release);
    const device = await admin.device(storage);
    expect(device.state).toMatchObject({ complete: true });
    expect(device.state.view.get('asset', asset.id)).toMatchObject(asset);
    expect(await device.submit([['asset update', asset.id, { serial: 'S-1' }]])).toEqual({ saved: true });

    await device.sync();
    expect([queueOf(device), await assetOnServer()]).toMatchObject([[], { ...asset, serial: 'S-1' }]);
    const [{ view }, onServer] = [(await admin.device(storage)).state, await admin.records()];
    const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
    const window = new DeviceWindow(onServer.source, view.horizon);
    for (const entity of Object.keys(keptFile(release, 'contents.json').records)) {
      expect(byId(view.all(entity)), entity).toEqual(byId(window.keptOf(entity, onServer.all(entity))));
    }
  });
});

describe('across formats', () => {
  test("an app that is newer than the first release's server sends it nothing, and catches up once it is upgraded", async () => {
    const { admin, storage, pages, asset, assetOnServer } = await upgradedFrom('0.1.0');
    const firstServer = { pull: async () => pages[0], push: () => expect.unreachable('It would refuse good ops') };
    await expectToWait(await admin.device(storage, firstServer), 'server_outdated');
    await (await admin.device(storage)).sync();
    expect(await assetOnServer()).toMatchObject(asset);
  });

  test.each([
    [FORMAT - 1, 'app_outdated'],
    [FORMAT + 1, 'server_outdated'],
  ])('an app of format %i is told "%s", keeps its queue and spends no tries', async (format, outdated) => {
    const { admin, storage, asset, assetOnServer } = await upgradedFrom('0.1.0');
    // With a copy of its own format, a device starts by sending.
    await storage.pages.append(1, [await admin.transport.pull(null)], true);
    await expectToWait(await admin.device(storage, admin.transportOf(format)), outdated);
    expect((await assetOnServer()).name).toBe('Ladder');
    expect((await admin.request('/auth/me', undefined, { 'app-format': String(format) })).status).toBe(200);
    await (await admin.device(storage)).sync();
    expect(await assetOnServer()).toMatchObject(asset);
  });

  test("the first release's app gets no page but its ops are taken, and an integration goes on from its cursor", async () => {
    const { admin, storage, pages, asset } = await upgradedFrom('0.1.0');
    const { cursor } = unpackPage(pages[0]).page;
    const refusal = await admin.request(`/sync?form=packed&since=${cursor}`);
    expect([refusal.status, (await refusal.json()).error.message]).toEqual([409, expect.stringMatching(/updating/)]);

    const ops = (await storage.queue.readAll()).map(([, text]) => JSON.parse(text).op);
    const { results } = await admin.json('/sync/ops', { ops: ops.sort((a, b) => a.opId.localeCompare(b.opId)) });
    expect(results.map(({ result }) => result)).toEqual(['applied', 'applied', 'applied']);
    const page = await admin.json(`/sync?since=${cursor}`);
    expect([page.reset, page.changes.unit, page.changes.asset]).toMatchObject([false, undefined, [asset]]);

    // That app keeps applied ops until it has seen their results, so the new one sends them again.
    const device = await admin.device(storage);
    await device.sync();
    const moves = device.state.view.find('assetMovement', 'toUnitId', asset.unitId);
    expect([queueOf(device), moves.length]).toEqual([[], 1]);
  });

  test('the old copy stays in use, also after a restart, until the new one is whole', async () => {
    const { server, admin, storage, asset } = await upgradedFrom('0.1.0');
    let pagesLeft = 2;
    const weakSignal = {
      ...admin.transport,
      async pull(since) {
        if (pagesLeft-- <= 0) throw new TransportError('offline', 'No signal');
        return packPage(await readPage(server.services, admin.user, since, { inBlocks: true, span: 4 }));
      },
    };
    await expect((await admin.device(storage, weakSignal)).sync()).rejects.toThrow('No signal');
    const device = await admin.device(storage, weakSignal);
    expect([device.state.complete, device.state.view.get('asset', asset.id)]).toMatchObject([true, asset]);

    pagesLeft = Infinity;
    await device.sync();
    const formats = (await storage.pages.readAfter(0)).map(({ text }) => unpackPage(text).page.format);
    expect([queueOf(device), new Set(formats)]).toEqual([[], new Set([FORMAT])]);
    expect((await admin.device(storage)).state.view.get('asset', asset.id)).toMatchObject(asset);
  });

  test('ops that the first release gave up on get new tries, and what a later build stored is left for it', async () => {
    const { admin, storage, pages, asset } = await upgradedFrom('0.1.0');
    const [first, second] = (await storage.queue.readAll()).map(([, text]) => JSON.parse(text));
    const later = [second.key, JSON.stringify({ ...second, format: FORMAT + 1 })];
    await storage.queue.put([[first.key, JSON.stringify({ ...first, state: 'failed', tries: 5 })], later]);
    const { page, blocks } = unpackPage(pages[0]);
    await storage.pages.append(1, [packPage({ page: { ...page, format: FORMAT + 1 }, blocks })], true);

    const device = await admin.device(storage);
    expect([queueOf(device), device.state.complete]).toEqual([['pending 0', 'pending 0'], false]);
    await device.sync();
    expect(await storage.queue.readAll()).toEqual([later]);
    expect((await admin.device(storage)).state.view.get('asset', asset.id)).toBeDefined();
  });
});
