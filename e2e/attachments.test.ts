import { sampleFiles } from '@fmm/server/testing';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { foundTestTown, Person, setUpApp, TestClient } from './support/harness';

const app = setUpApp();
const files = sampleFiles();
const file = (name, content) => ({ name, mimeType: '', buffer: Buffer.from(content) });
const photo = { name: 'photo.png', mimeType: 'image/png', buffer: files.png };

async function pick(person, button, ...chosen) {
  const [chooser] = await Promise.all([person.page.waitForEvent('filechooser'), person.tap(button)]);
  await chooser.setFiles(chosen);
}

async function fromPage(markup, take, viewport?) {
  const page = await app.browser.newPage({ viewport });
  await page.setContent(markup);
  return take(page).finally(() => page.close());
}

async function technicianWithOrder() {
  const town = await foundTestTown(app.server);
  const technician = await town.admin.invite('technician', [town.unitA]);
  const order = await technician.add('workOrder', { title: 'Leaking tap', unitId: town.unitA });
  const attachments = async () => (await town.admin.records()).all('attachment');
  const uploaded = async () => (await attachments()).filter(({ uploadState }) => uploadState === 'uploaded').length;
  return { ...town, technician, order, attachments, uploaded, path: `/work-orders/${order}` };
}

const filesOnDisk = () =>
  readdirSync(app.server.services.settings.dataDir, { recursive: true, withFileTypes: true }).filter(
    (entry) => entry.isFile() && entry.parentPath.includes(join('files', '')),
  ).length;

test('acceptance check 3: a photo added in airplane mode is 1 pending change, and is uploaded on reconnecting', async () => {
  const { admin, technician, path, attachments } = await technicianWithOrder();
  const buffer = await fromPage('<h1>Tap</h1>', (page) => page.screenshot(), { width: 3200, height: 2400 });
  const person = await app.visit(technician, path);
  await person.goOffline();
  await pick(person, 'Take photo', { ...photo, buffer });
  await person.sees('Offline · 1 change pending');
  await person.page.reload();
  await person.sees('Offline · 1 change pending');
  await person.page.context().setOffline(false);
  await person.sees('Uploaded');
  await person.stopsSeeing(/change pending/);

  const [{ id, mime, uploadState }] = await attachments();
  expect([mime, uploadState]).toEqual(['image/jpeg', 'uploaded']);
  const manager = await app.visit(admin, path);
  await manager.tap('Open Photo.jpg');
  const picture = manager.page.locator('[aria-modal="true"] img');
  await expect.poll(() => picture.evaluate((image) => [image.naturalWidth, image.naturalHeight])).toEqual([1600, 1200]);
  expect((await admin.request(`/attachments/${id}`)).status).toBe(200);
});

test('when the replies to a move and to a photo are both lost, there is one movement and one photo', async () => {
  const { admin, unitA, attachments, uploaded } = await technicianWithOrder();
  const id = await admin.add('asset', { tag: 'T1', name: 'Projector', unitId: unitA });
  const before = filesOnDisk();
  const person = await app.visit(admin, `/assets/${id}`);
  await person.goOffline();
  await pick(person, 'Take photo', photo);
  await person.sees('1 change pending');
  await person.tap('Move');
  await person.choose('Destination', 'Unit B');
  await person.fill({ Reason: 'Needed there' });
  await person.tap('Move asset');
  await person.sees('2 changes pending');
  // Chromium itself repeats a request once if its connection breaks, so each reply is lost twice.
  app.server.faults.force('lostReply', '/sync/ops', 2);
  app.server.faults.force('lostReply', '/attachments', 2);
  await person.goOnline();
  await expect.poll(uploaded).toBe(1);
  await person.page.getByTestId('sync-banner').waitFor({ state: 'detached' });
  expect((await admin.records()).all('assetMovement')).toHaveLength(1);
  expect([(await attachments()).length, filesOnDisk() - before]).toEqual([1, 1]);
});

test('12 changes and 3 photos outlive a 401: another person neither sees nor sends them, and their author does', async () => {
  const { admin, technician, path, attachments, uploaded } = await technicianWithOrder();
  const comments = async () => (await admin.records()).all('comment');
  const person = await app.visit(technician, path);
  const signInAs = async ({ user: { email } }) => {
    const { token, user } = await TestClient.signIn(app.server, email);
    const session = JSON.stringify({ server: app.server.url, token, user });
    await person.page.evaluate((text) => localStorage.setItem('session', text), session);
    await person.open(path);
    await person.sees('Leaking tap');
  };
  await person.goOffline();
  for (let count = 1; count <= 12; count++) {
    await person.tap('Add comment');
    await person.fill({ Comment: `Note ${count}` });
    await person.tap('Post comment');
    await person.sees(new RegExp(`· ${count} changes? pending`));
  }
  await pick(person, 'Add files', photo, photo, photo);
  await person.sees('15 changes pending');
  await technician.request('/auth/logout', {});
  await person.page.context().setOffline(false);
  await person.sees('Your session has ended');

  await signInAs(admin);
  await person.sees('Nothing is attached yet');
  expect(await person.text(/Note 1|pending/).count()).toBe(0);
  expect([...(await comments()), ...(await attachments())]).toEqual([]);

  await signInAs(technician);
  await expect.poll(uploaded).toBe(3);
  expect(await comments()).toHaveLength(12);
});

test('files that cannot be attached are named with the reason, and the good ones beside them are kept', async () => {
  const { technician, path, attachments } = await technicianWithOrder();
  const script = '<script>window.top.hacked = true</script>';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${script}</svg>`;
  const person = await app.visit(technician, path);
  await pick(
    person,
    'Add files',
    file('logo.svg', svg),
    file('drawing.png', svg),
    file('huge.pdf', Buffer.alloc(26 * 1024 * 1024)),
    file('page.pdf', `<html>${script}</html>`),
    file('parts.xlsx', files.xlsx),
  );
  await person.sees('logo.svg was not added. Only images, PDF, Excel, CSV and Word files can be attached');
  await person.sees("drawing.png was not added. It can't be read as a picture");
  await person.sees('huge.pdf was not added. A file can be at most 25 MB');
  await person.sees('1 needs attention');
  await person.tap('Open page.pdf');
  await person.sees("The file's content is not what its name says");
  await person.sees("This file can't be shown here");
  await person.tap('Discard');
  await person.sees('Discard this file?');
  await person.tap('Discard');
  await expect.poll(attachments).toMatchObject([{ fileName: 'parts.xlsx', uploadState: 'uploaded' }]);
  await person.stopsSeeing('needs attention');
  expect(await person.page.evaluate(() => window.hacked)).toBeUndefined();
});

test('a viewer reads a PDF in the app and saves it, but can add or change nothing', async () => {
  const { admin, technician, path, uploaded } = await technicianWithOrder();
  const manual = await fromPage('<h1>Manual</h1><h1 style="break-before: page">Parts</h1>', (page) => page.pdf());
  await pick(await app.visit(technician, path), 'Add files', file('manual.pdf', manual));
  await expect.poll(uploaded).toBe(1);

  const viewer = await app.visit(await admin.invite('viewer'), path);
  await viewer.tap('Open manual.pdf');
  const isInked = (canvas) =>
    canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, 200)
      .data.some((value, at, all) => value < 50 && all[at | 3] > 0);
  await expect.poll(() => viewer.page.getByRole('img', { name: 'Page 1' }).evaluate(isInked)).toBe(true);
  expect(await viewer.page.getByRole('img', { name: /^Page \d/ }).count()).toBe(2);
  const pageWidth = async () => (await viewer.page.getByRole('img', { name: 'Page 1' }).boundingBox()).width;
  const fitted = await pageWidth();
  await viewer.doubleTap('Zoom in');
  await expect.poll(pageWidth).toBeCloseTo(2 * fitted);
  expect(await viewer.page.getByRole('button', { name: /Take photo|Add files|Caption|Delete/ }).count()).toBe(0);
  const [download] = await Promise.all([viewer.page.waitForEvent('download'), viewer.tap('Share')]);
  expect(readFileSync(await download.path()).equals(manual)).toBe(true);
});

test('a photo taken in a second tab is uploaded by the one that syncs', async () => {
  const { technician, path, uploaded } = await technicianWithOrder();
  const first = await app.visit(technician, path);
  const second = new Person(await first.page.context().newPage(), first.url);
  await second.open(path);
  await pick(second, 'Take photo', photo);
  await second.sees('Uploaded');
  expect([await uploaded(), second.errors]).toEqual([1, []]);
});

test('a caption is changed without being typed again', async () => {
  const { technician, path, attachments } = await technicianWithOrder();
  const person = await app.visit(technician, path);
  await pick(person, 'Take photo', photo);
  for (const name of ['Open Photo.jpg', 'Caption']) await person.tap(name);
  await person.fill({ 'What does it show?': 'The valve' });
  await person.tap('Save');
  await person.stopsSeeing('What does it show?');
  await person.tap('Caption');
  expect(await person.field('What does it show?').inputValue()).toBe('The valve');
  await person.fill({ 'What does it show?': 'The valve, shut' });
  await person.tap('Save');
  await expect.poll(attachments).toMatchObject([{ caption: 'The valve, shut' }]);
});
