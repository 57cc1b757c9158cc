import { startStandIn } from '@fmm/server/testing';
import { appendFileSync, cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { KEPT_INSTALLATIONS } from '../server/src/testing/kept-installations';
import { WEB_ROOT } from './support/browser';
import { foundTestTown, Person, setUpApp } from './support/harness';
import { serveKept } from './support/serve-kept';

const app = setUpApp();

test.each(readdirSync(KEPT_INSTALLATIONS))(
  'what a browser of release %s stored opens offline, and its work arrives',
  async (release) => {
    const { stored, asset, pending } = JSON.parse(readFileSync(join(KEPT_INSTALLATIONS, release, 'browser.json')));
    const { admin, stop } = await serveKept(release);
    onTestFinished(stop);
    const { url } = admin.server;
    const session = stored.localStorage.find(({ name }) => name === 'session');
    session.value = JSON.stringify({ ...JSON.parse(session.value), server: url, token: admin.token });
    const storageState = { cookies: [], origins: [{ ...stored, origin: url }] };
    const person = app.watch(await Person.arrive(app.browser, url, { storageState, serviceWorkers: 'block' }));
    await person.page.route(/\/(sync|health|events|auth)\b/, (route) => route.abort());
    await person.open('/');
    await person.sees(`Offline · ${pending} changes pending`);
    await person.tap(/^Assets/);
    await person.tap(asset.name);
    await person.sees('→ Central Library');

    await person.page.unrouteAll();
    await person.page.reload();
    await person.sees('Uploaded');
    await person.stopsSeeing(/changes? pending/);
    const records = await admin.records();
    expect(records.get('asset', asset.id)).toMatchObject(asset);
    const photo = records.find('attachment', 'parentId', asset.id).find(({ fileName }) => fileName === 'Photo.jpg');
    const download = await admin.request(`/attachments/${photo.id}`);
    expect((await download.arrayBuffer()).byteLength).toBe(photo.sizeBytes);
  },
);

test('a new version is offered once it is ready, and an app that is too old says so and keeps its queue', async () => {
  const webRoot = mkdtempSync(join(tmpdir(), 'facility-maintenance-'));
  cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (path) => !/service-worker\.js\./.test(path) });
  let upgraded = false;
  const prepare = (server) =>
    server.addHook('onRequest', async ({ headers }) => void (upgraded && (headers['app-format'] &&= '0')));
  const server = await startStandIn({ webRoot, prepare });
  onTestFinished(() => server.stop().then(() => rmSync(webRoot, { recursive: true })));
  const { admin } = await foundTestTown(server);
  const person = await app.visit(admin, '/units');
  await person.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  expect(await person.text('A new version').count()).toBe(0);

  appendFileSync(join(webRoot, 'service-worker.js'), '\n// The next release');
  await person.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await person.sees('A new version is ready');
  upgraded = true;
  await person.tap('Add unit');
  await person.fill({ Name: 'Depot' });
  await person.tap('Save');
  await person.sees('This app needs updating · 1 change pending');
  await person.screenshot('app-outdated');

  await Promise.all([person.page.waitForEvent('load').then(() => (upgraded = false)), person.tap('Reload')]);
  await expect.poll(async () => (await admin.records()).find('unit', 'name', 'Depot').length).toBe(1);
  await person.sees('Depot');
  expect(await person.text(/A new version|needs updating/).count()).toBe(0);
});
