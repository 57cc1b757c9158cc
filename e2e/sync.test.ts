import type { Intent } from '@fmm/core';
import { expect, test } from 'vitest';
import { DESKTOP, foundTestTown, newId, Person, rememberedSession, setUpApp } from './support/harness';

const app = setUpApp();

async function townWithAsset() {
  const town = await foundTestTown(app.server);
  const id = await town.admin.add('asset', { tag: 'T1', name: 'Projector', unitId: town.unitA });
  return { ...town, id, nameOnServer: async () => (await town.admin.records()).get('asset', id)?.name };
}

async function rename(person: Person, name: string) {
  await person.tap('Edit');
  await person.fill({ Name: name });
  await person.tap('Save');
  await person.page.getByRole('heading', { name }).waitFor();
}

test('two tabs both write offline, see each other, and the second takes over syncing', async () => {
  const { admin, id, nameOnServer } = await townWithAsset();
  const first = await app.visit(admin, `/assets/${id}`);
  const second = app.watch(new Person(await first.page.context().newPage(), app.server.url));
  await first.goOffline();
  await second.open(`/assets/${id}`);
  await rename(first, 'Beamer');
  await second.sees('Beamer');
  await rename(second, 'Big beamer');
  await first.sees('Offline · 2 changes pending');
  await first.sees(/^Pending$/);
  await first.page.close();
  await second.goOnline();
  expect(await nameOnServer()).toBe('Big beamer');
  await admin.must(['asset update', id, { name: 'Renamed at the office' }]);
  await second.sees('Renamed at the office');
});

test('if the browser clears the stored records under an open tab, they are fetched and stored again', async () => {
  const { admin, id } = await townWithAsset();
  const person = await app.visit(admin, `/assets/${id}`);
  await person.sees('Projector');
  await person.page.evaluate(`new Promise((cleared) => {
    indexedDB.open('copy-${admin.user.id}').onsuccess = ({ target }) =>
      (target.result.transaction('page', 'readwrite').objectStore('page').clear().onsuccess = cleared);
  }).then(() => true)`);
  await admin.must(['asset update', id, { name: 'Beamer' }]);
  await person.sees('Beamer');
  await person.goOffline();
  await person.page.reload();
  await person.sees('Beamer');
  await person.sees('Unit A');
});

test('a conflict is kept under Needs attention with what was typed, and can be retried', async () => {
  const { admin, id, nameOnServer } = await townWithAsset();
  const person = await app.visit(admin, `/assets/${id}`);
  await person.goOffline();
  await rename(person, 'Beamer');
  app.server.faults.force('conflict');
  await person.goOnline();
  await person.tap('1 needs attention');
  await person.sees('Someone else changed this first');
  await person.sees('Name: Beamer');
  await person.tap('Retry');
  await person.sees('All clear');
  expect(await nameOnServer()).toBe('Beamer');
});

test('a time-out and server errors are retried with backoff, and the fifth failure is shown', async () => {
  const { admin, id, nameOnServer } = await townWithAsset();
  const person = await app.visit(admin, `/assets/${id}`);
  await person.page.clock.install();
  app.server.faults.force('timeout');
  app.server.faults.force('serverError', '/sync/ops', 4);
  await rename(person, 'Beamer');
  const needsAttention = async () => {
    await person.page.clock.fastForward(3000);
    return person.text('1 needs attention').count();
  };
  await expect.poll(needsAttention, { interval: 300, timeout: 60_000 }).toBe(1);
  expect(await nameOnServer()).toBe('Projector');
  await person.tap('1 needs attention');
  await person.tap('Retry');
  await expect.poll(nameOnServer).toBe('Beamer');
});

test('where the event stream does not get through, changes arrive by polling', async () => {
  const { admin, id } = await townWithAsset();
  app.server.faults.force('serverError', '/events', 100);
  const person = await app.visit(admin, `/assets/${id}`);
  await person.page.clock.install();
  await Promise.all([person.page.waitForResponse('**/events'), person.page.reload()]);
  await person.sees('Projector');
  await admin.must(['asset update', id, { name: 'Beamer' }]);
  await person.page.clock.fastForward(31_000);
  await person.sees('Beamer');
  expect(await person.text(/^Offline/).count()).toBe(0);
});

test('a 401 signs the person out and removes the records from the browser', async () => {
  const { admin, id } = await townWithAsset();
  const person = await app.visit(admin, `/assets/${id}`);
  await admin.json('/auth/logout', {});
  await person.sees('Your session has ended');
  const pagesLeft = await person.page.evaluate(`new Promise((counted) => {
    indexedDB.open('copy-${admin.user.id}').onsuccess = ({ target }) =>
      (target.result.transaction('page').objectStore('page').count().onsuccess = (event) => counted(event.target.result));
  })`);
  expect(pagesLeft).toBe(0);
});

test('every screen has a URL, Back works, and typed text is not lost without a question', async () => {
  const { admin, id } = await townWithAsset();
  const person = await app.visit(admin, '/');
  const path = () => person.page.url().replace(app.server.url, '');
  await person.tap(/^Assets/);
  await person.tap('Projector');
  await expect.poll(path).toBe(`/assets/${id}`);
  await person.tap('Edit');
  await person.fill({ Name: 'Half typed' });
  await person.page.goBack();
  await person.sees('Discard your changes?');
  await person.tap('Go back');
  expect(await person.field('Name').inputValue()).toBe('Half typed');
  await person.tap('Back');
  await person.tap('Discard');
  await expect.poll(path).toBe(`/assets/${id}`);
  await person.page.goBack();
  await expect.poll(path).toBe('/assets');

  await person.page.setViewportSize(DESKTOP);
  await person.tap('Projector');
  await expect.poll(path).toBe(`/assets?open=${id}`);
  await person.page.reload();
  await person.sees('History');
  await person.tap('Back');
  await person.sees('Administrator · Test Town');
});

test('a first sync opens Home on what is current, and says that the rest is still coming', async () => {
  const { admin, unitA } = await foundTestTown(app.server);
  await admin.must(
    ...Array.from({ length: 700 }, (_, at): Intent => [
      'asset create',
      newId(),
      { tag: `T${at}`, name: 'Desk', unitId: unitA },
    ]),
  );
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  const storageState = rememberedSession(admin);
  const person = app.watch(await Person.arrive(app.browser, app.server.url, { storageState, serviceWorkers: 'block' }));
  await person.page.context().route(/\/sync\?.*since=[^&]/, (route) => released.then(() => route.continue()));
  await person.open('/');
  await person.page.getByLabel(/Open orders$/).waitFor();
  await person.sees('Fetching your records');
  await person.screenshot('first-sync-home');
  release();
  await person.page.getByTestId('sync-banner').waitFor({ state: 'hidden' });
  await person.sees('700 assets');
});
