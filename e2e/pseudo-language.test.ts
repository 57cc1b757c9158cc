import { ENTITIES, REPORT_KINDS, type Reader } from '@fmm/core';
import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { clippedText, SMALL_PHONE } from './support/accessibility';
import { foundTestTown, Person, rememberedSession, setUpApp, TestClient } from './support/harness';
import { inPseudo, PSEUDO_LETTER, pseudoCatalogue, wordsOn } from './support/pseudo-language';
import { jumpTo, screenAddresses, SHEETS } from './support/screen-addresses';

const app = setUpApp({ demo: true });

/** The pseudo-language takes the place of this one, whose dates therefore show. */
const LOCALE = 'es-PE';
const A4_TEXT_WIDTH = { width: 673, height: 1000 };

const dateWords = Array.from({ length: 12 }, (_, month) =>
  (['long', 'short'] as const).map((length) =>
    [1, 2, 3, 4, 5, 6, 7].map((day) =>
      new Date(2027, month, day).toLocaleString(LOCALE, { weekday: length, month: length, day: 'numeric' }),
    ),
  ),
).join();
const wordsIn = (text: string): string[] => text.match(/(?<![\p{L}\d])[a-z]{2,}(?![\p{L}\d])/giu) ?? [];
const NO_WORDS_OF_OURS = new Set([
  ...wordsIn(dateWords.toLowerCase()),
  ...'english español brasil en es mm km'.split(' '),
]);
const FOUNDER = 'founder@example.org';

/** What people typed. Text that the system stored has a code beside it, and a choice is one word in lower case. */
function typedIn(value: unknown): string[] {
  if (typeof value === 'string') return /^[a-z][a-zA-Z]*$/.test(value) ? [] : [value, ...value.split('\n')];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, each]) => (value[`${name}Code`] ? [] : typedIn(each)));
}

function englishFinder(db: Reader | null) {
  const typed = [
    ...new Set([
      'Facility Maintenance',
      FOUNDER,
      app.server.url,
      ...typedIn(db && ENTITIES.map((entity) => db.all(entity))),
    ]),
  ]
    .filter((text) => wordsIn(text).length > 0)
    .sort((a, b) => b.length - a.length);
  // A round is named with the start of its machines' names, or with their category.
  const withoutMachines = (text: string) =>
    text.replace(/(?<=: \d+ (?:× )?)\p{L}.*$/u, (name) =>
      typed.some((theirs) => theirs.toLowerCase().startsWith(name.toLowerCase())) ? '' : name,
    );
  return (texts: string[]): string[] =>
    texts.flatMap((text) => {
      const ours = typed.reduce((rest, theirs) => rest.replaceAll(theirs, ' '), withoutMachines(text));
      const left = wordsIn(ours).filter((word) => !NO_WORDS_OF_OURS.has(word.toLowerCase()));
      return left.length > 0 ? [`English (${left.join(' ')}): ${text}`] : [];
    });
}

async function arrive(client: TestClient | null) {
  const storageState = client ? rememberedSession(client) : undefined;
  const options = { viewport: SMALL_PHONE, locale: LOCALE, storageState, serviceWorkers: 'block' } as const;
  const person = app.watch(await Person.arrive(app.browser, app.server.url, options));
  await person.page.route('**/languages/es.*', (route) => route.fulfill({ json: pseudoCatalogue }));
  await person.open('/no-such-page');
  const db = client?.user.orgId ? await client.records() : null;
  await person.page
    .getByRole(db ? 'button' : 'heading', db ? { name: inPseudo('Go back') } : {})
    .first()
    .waitFor();
  const english = englishFinder(db);
  const faults = new Map<string, string>();
  return {
    person,
    addresses: new Map(db ? screenAddresses(db) : []),
    english,
    async check(place: string, page: Page = person.page) {
      // What people typed may be shortened, as it is in any language.
      const clipped = (await clippedText({ page })).filter((fault) => PSEUDO_LETTER.test(fault));
      for (const fault of [...english(await wordsOn(page)), ...clipped]) faults.set(fault, place);
    },
    faults: () => [...faults].map(([fault, place]) => `${place} ${fault}`),
  };
}

const signIn = (name: string) => TestClient.signIn(app.server, `${name}@example.org`);

beforeAll(async () => {
  const admin = await signIn('admin');
  await admin.must(['organisation update', admin.user.orgId, { language: 'es' }]);
});

test.each(['admin', 'technician', 'driver', 'newcomer'])(
  'no screen is left in English or clipped in a longer language: %s',
  async (role) => {
    const client = role === 'newcomer' ? (await foundTestTown(app.server)).admin : await signIn(role);
    const { person, addresses, check, faults } = await arrive(client);
    await jumpTo(person.page, '/');
    for (const [path, address] of addresses) {
      if (path !== '/') await jumpTo(person.page, address);
      await check(path);
      if (process.env.SCREENSHOTS) await person.screenshot(`pseudo-${role}${path.replace(/\W+/g, '-')}`);
      if (path !== '/') await jumpTo(person.page, '/');
    }
    expect(faults()).toEqual([]);
  },
  600_000,
);

test('nor is a sheet, a dialog, Sign-in or Create organisation', async () => {
  const { person, addresses, check, faults } = await arrive(await signIn('admin'));
  const sheet = person.page.getByRole('dialog');
  for (const [path, ...taps] of SHEETS) {
    await jumpTo(person.page, '/');
    await jumpTo(person.page, addresses.get(path));
    for (const name of taps) await person.tap(inPseudo(name));
    await sheet.waitFor();
    await check(`${path} ${taps}`);
    await person.page.keyboard.press('Escape');
    await sheet.waitFor({ state: 'detached' });
  }
  const stranger = await arrive(null);
  await stranger.person.sees(inPseudo('Driver'));
  await stranger.check('Sign-in');
  const founder = await arrive(await signIn('founder'));
  await founder.person.tap(inPseudo('Create organisation'));
  await founder.check('Create organisation');
  expect([...faults(), ...stranger.faults(), ...founder.faults()]).toEqual([]);
});

const PAPERS = [
  ...REPORT_KINDS.map((kind) => [`/reports/${kind}`, 'Export PDF']),
  ['/compliance', 'Export PDF'],
  ['/counts/:id', 'Export', 'Export PDF'],
  ['/transfers/:id', 'Print handover'],
  ['/equipment/:id', 'Print history'],
];

test('nor is a paper or a CSV heading, though the person who prints it reads English', async () => {
  const admin = await signIn('admin');
  const { person, addresses, english, check, faults } = await arrive(admin);
  const headings: string[] = [];
  for (const path of [...REPORT_KINDS.map((kind) => `/reports/${kind}`), '/compliance']) {
    await jumpTo(person.page, addresses.get(path));
    const [file] = await Promise.all([person.page.waitForEvent('download'), person.tap(inPseudo('Export CSV'))]);
    headings.push(
      ...readFileSync(await file.path(), 'utf8')
        .split('\r\n')
        .slice(0, 2),
    );
  }

  await admin.must(['user chooseLanguage', admin.user.id, { language: 'en' }]);
  await jumpTo(person.page, '/');
  await person.sees('Administrator');
  const paper = await app.browser.newPage({ viewport: A4_TEXT_WIDTH });
  onTestFinished(() => paper.close());
  for (const [path, ...taps] of PAPERS) {
    await person.open(addresses.get(path));
    for (const name of taps) await person.tap(name);
    const frame = person.page.locator('#printed-page');
    await paper.setContent(await frame.getAttribute('srcdoc'));
    await frame.evaluate((printed) => printed.remove());
    await check(`paper of ${path}`, paper);
    const overflowing = await paper.$$eval('body *', (all) =>
      all.filter((each) => each.getBoundingClientRect().right > innerWidth + 1).map((each) => each.textContent),
    );
    expect([await paper.getAttribute('html', 'lang'), ...overflowing], path).toEqual(['es']);
  }
  expect([...faults(), ...english(headings)]).toEqual([]);
});
