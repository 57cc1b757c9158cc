import { startDemo, TestClient } from '@fmm/server/testing';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium, type BrowserContextOptions } from 'playwright-core';
import { DESKTOP, Person, WEB_ROOT } from './browser';
import { findBrowser } from './find-browser.js';
import { rememberedSession } from './harness';

const DOCS = new URL('../../docs/', import.meta.url);
// Lists and charts measure their room before they fill it.
const LAYOUT_MS = 1000;
const HEIGHT = DESKTOP.height;
const PHONE = { viewport: { width: 390, height: HEIGHT } };
const DESK = { viewport: DESKTOP };

// A bare Linux has none of the fonts that the app names, and falls back on one much wider than any device's.
const ADD_FONTS = Object.entries({ Regular: '100 500', Bold: '600 900' })
  .map(([face, weight]) => {
    const font = readFileSync(new URL(import.meta.resolve(`pdfjs-dist/standard_fonts/LiberationSans-${face}.ttf`)));
    return `document.fonts.add(new FontFace('Arial', new Uint8Array([${font.join()}]), { weight: '${weight}' }))`;
  })
  .join(';');

interface Shot {
  as: 'manager' | 'technician';
  at: string;
  on: BrowserContextOptions;
  /** Text that the finished screen has, so that a screen that has changed fails and isn't pictured half drawn. */
  shows: string | RegExp;
  after?: (person: Person) => Promise<void>;
}

const [demo, browser] = await Promise.all([
  startDemo('0', WEB_ROOT),
  chromium.launch({ executablePath: findBrowser(), args: ['--font-render-hinting=none'] }),
]);
const signIn = (role: Shot['as']): Promise<TestClient> => TestClient.signIn(demo, `${role}@example.org`);

const records = await (await signIn('manager')).records();
const asset = `/assets/${records.all('asset').find(({ tag }) => tag === '00104')?.id}`;
const transfer = `/transfers/${records.all('transfer').find(({ location }) => location === 'Hall')?.id}`;
const plan = `/plans/${records.all('preventivePlan').find(({ title }) => title === 'Lift inspection')?.id}`;

/** Each file under `docs`, and the screens that stand side by side in it. */
const PICTURES: Record<string, Shot[]> = {
  'screenshot.png': [
    { as: 'manager', at: '/assets', on: DESK, shows: 'Projector' },
    { as: 'technician', at: '/', on: PHONE, shows: 'Due in 7 days' },
    {
      as: 'technician',
      at: '/agenda',
      on: { ...PHONE, colorScheme: 'dark' },
      after: (person) => person.goOffline().then(() => person.tap(/40 extinguishers/)),
      shows: 'All pass',
    },
  ],
  'pictures/table.png': [
    { as: 'manager', at: '/assets', on: DESK, after: (person) => person.tap(person.text('00104')), shows: 'Details' },
  ],
  'pictures/moving.png': [
    { as: 'manager', at: asset, on: PHONE, shows: 'Details' },
    { as: 'manager', at: asset, on: PHONE, after: (person) => person.tap('Move'), shows: 'Move asset' },
    { as: 'technician', at: transfer, on: PHONE, shows: 'Stacking chair' },
  ],
  'pictures/plans.png': [{ as: 'manager', at: plan, on: DESK, shows: 'Postpone' }],
  'pictures/rounds.png': [
    { as: 'technician', at: '/agenda', on: PHONE, shows: /40 extinguishers/ },
    {
      as: 'technician',
      at: '/agenda',
      on: PHONE,
      after: (person) => person.tap(/40 extinguishers/),
      shows: 'All pass',
    },
  ],
  'pictures/compliance.png': [{ as: 'manager', at: '/compliance', on: DESK, shows: /\d%/ }],
  'pictures/workload.png': [{ as: 'manager', at: '/workload', on: DESK, shows: 'Sample Technician' }],
};

async function take({ as, at, on, after, shows }: Shot): Promise<Buffer> {
  const person = await Person.arrive(browser, demo.url, { ...on, storageState: rememberedSession(await signIn(as)) });
  await person.page.addInitScript(ADD_FONTS);
  await person.open(at);
  await after?.(person);
  await person.sees(shows);
  await person.stopsSeeing('Fetching your records');
  await person.page.mouse.move(0, 0);
  await person.page.waitForTimeout(LAYOUT_MS);
  const picture = await person.page.screenshot({ animations: 'disabled' });
  await person.page.context().close();
  return picture;
}

async function write(file: string, screens: Buffer[]): Promise<void> {
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      figure { width: max-content; margin: 0; padding: 8px; background: white }
      div { display: flex; gap: 16px }
      img { border: 1px solid #CBD5E1; border-radius: 12px }
      figcaption { padding-top: 6px; font: 15px system-ui; color: #4B5563 }
    </style>
    <figure>
      <div>${screens.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`).join('')}</div>
      <figcaption>Sample data</figcaption>
    </figure>`);
  await page.locator('figure').screenshot({ path: fileURLToPath(new URL(file, DOCS)) });
  await page.close();
}

try {
  for (const [file, shots] of Object.entries(PICTURES)) {
    await write(file, await Promise.all(shots.map(take)));
    console.log(`docs/${file}`);
  }
} finally {
  await browser.close();
  await demo.stop();
}
