import { startDemo, startStandIn, type StandIn, type TestClient } from '@fmm/server/testing';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { launchBrowser, Person, WEB_ROOT } from './browser';

export { foundTestTown, newId, TestClient } from '@fmm/server/testing';
export { DESKTOP, Person } from './browser';

export function rememberedSession({ server: { url }, token, user }: TestClient): BrowserContextOptions['storageState'] {
  const session = JSON.stringify({ server: url, token, user });
  return { cookies: [], origins: [{ origin: url, localStorage: [{ name: 'session', value: session }] }] };
}

/** Opens the app for someone who is already signed in, as a browser that remembers its session would. */
export async function visitAs(
  browser: Browser,
  client: TestClient,
  path = '/',
  options?: BrowserContextOptions,
): Promise<Person> {
  const person = await Person.arrive(browser, client.server.url, {
    storageState: rememberedSession(client),
    ...options,
  });
  await person.open(path);
  await person.page
    .getByRole('heading', { level: 1 })
    .filter({ hasNotText: 'Getting ready' })
    .or(person.text(/not found/))
    .first()
    .waitFor();
  return person;
}

/** The real server with the web build, and a browser, for the tests of one file. */
export function setUpApp({ demo = false } = {}) {
  const people: Person[] = [];
  const app = {
    server: undefined as unknown as StandIn,
    browser: undefined as unknown as Browser,
    async visit(client: TestClient, path?: string, options?: BrowserContextOptions): Promise<Person> {
      return app.watch(await visitAs(app.browser, client, path, options));
    },
    watch(person: Person): Person {
      people.push(person);
      return person;
    },
  };
  beforeAll(async () => {
    [app.server, app.browser] = await Promise.all([
      demo ? startDemo('0', WEB_ROOT) : startStandIn({ webRoot: WEB_ROOT }),
      launchBrowser(),
    ]);
  });
  afterEach(async ({ task }) => {
    const done = people.splice(0);
    app.server.faults.clear();
    for (const [at, person] of done.entries()) {
      if (task.result?.state === 'fail' && !person.page.isClosed())
        await person.screenshot(`failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${at}`);
      await person.page.context().close();
    }
    expect(done.flatMap((person) => person.errors)).toEqual([]);
  });
  afterAll(async () => {
    await app.browser.close();
    await app.server.stop();
  });
  return app;
}
