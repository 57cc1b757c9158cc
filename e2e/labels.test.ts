import { LABEL_STOCKS, labelCorner, labelsPerSheet, qrValueOf } from '@fmm/core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { foundTestTown, newId, setUpApp } from './support/harness';

const app = setUpApp();

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
const codesIn = (png) => readBarcodes(png, { formats: ['QRCode'], maxNumberOfSymbols: 255 });

// An office printer's 300 dots to the inch.
const DOTS_PER_MM = 300 / 25.4;

async function townWithAssets(howMany) {
  const { admin, orgId, unitA } = await foundTestTown(app.server);
  const ids = Array.from({ length: howMany }, () => newId());
  const name = 'Height-adjustable desk with a very long description that cannot fit';
  await admin.must(...ids.map((id, at) => ['asset create', id, { tag: `T${at + 1}`, name, unitId: unitA }]));
  return { admin, unitA, ids, codes: ids.map((id) => qrValueOf(orgId, id)) };
}

/** Presses Print, and gives for each page its codes with the millimetres of their middles. */
async function printed(person) {
  await person.page.evaluate(() => document.getElementById('printed-page')?.remove());
  await person.tap('Print');
  const paper = await app.browser.newPage({ deviceScaleFactor: 300 / 96, javaScriptEnabled: false });
  await paper.setContent(await person.page.locator('#printed-page').getAttribute('srcdoc'));
  const pages = [];
  for (const sheet of await paper.locator('.sheet').all()) {
    const found = await codesIn(await sheet.screenshot());
    const middle = ({ topLeft, bottomRight }, axis) => (topLeft[axis] + bottomRight[axis]) / 2 / DOTS_PER_MM;
    pages.push(found.map(({ text, position }) => ({ text, x: middle(position, 'x'), y: middle(position, 'y') })));
  }
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pages.length);
  return pages;
}

/** The code that lies on each label of a sheet. */
const byPosition = (page, stock) =>
  Array.from({ length: labelsPerSheet(stock) }, (_, at) => {
    const { left, top } = labelCorner(stock, at);
    const isOnLabel = ({ x, y }) =>
      x > left && x < left + stock.label.width / 2 && Math.abs(y - top - stock.label.height / 2) < 0.5;
    return page.find(isOnLabel)?.text ?? null;
  });

test.each(Object.values(LABEL_STOCKS))(
  'a decoder reads every code of a full sheet of $name, each on its label',
  async (stock) => {
    const { admin, unitA, codes } = await townWithAssets(labelsPerSheet(stock) + 1);
    const person = await app.visit(admin, `/labels?unit=${unitA}`);
    await person.field('Label stock').selectOption({ label: stock.name });
    const pages = await printed(person);
    expect(pages).toHaveLength(2);
    expect(pages.flatMap((page) => byPosition(page, stock)).slice(0, codes.length)).toEqual(codes);
  },
);

test('20 labels from position 7 leave six blanks and run on to a second sheet, and an offset shifts them', async () => {
  const { admin, unitA, codes } = await townWithAssets(20);
  const person = await app.visit(admin, `/labels?unit=${unitA}`);
  await person.goOffline();
  await person.fill({ 'Start position': '22' });
  await person.sees('Start position can be at most 21');
  await person.fill({ 'Start position': '7' });
  await person.sees('20 labels on 2 sheets');
  const pages = await printed(person);
  expect(pages.map((page) => byPosition(page, LABEL_STOCKS.l7160))).toEqual([
    [...Array(6).fill(null), ...codes.slice(0, 15)],
    [...codes.slice(15), ...Array(16).fill(null)],
  ]);

  await person.fill({ 'Shift right, mm': '2', 'Shift down, mm': '-1.5' });
  const [before, after] = [pages, await printed(person)].map(([page]) => page.find(({ text }) => text === codes[0]));
  expect(Math.abs(after.x - before.x - 2)).toBeLessThan(0.3);
  expect(Math.abs(after.y - before.y + 1.5)).toBeLessThan(0.3);
});

test("an asset's own code is shared as a picture, which scans without a camera, and is printed as a label", async () => {
  const { admin, ids, codes } = await townWithAssets(2);
  const person = await app.visit(admin, `/assets/${ids[1]}`);
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Share code')]);
  expect(await codesIn(readFileSync(await download.path()))).toMatchObject([{ text: codes[1] }]);
  await person.tap('Print label');
  await person.sees('1 label on 1 sheet');
  await person.page.reload();
  await person.sees('1 label on 1 sheet');
  expect(await printed(person)).toMatchObject([[{ text: codes[1] }]]);

  await person.open('/scan');
  const [chooser] = await Promise.all([person.page.waitForEvent('filechooser'), person.tap('Choose a picture')]);
  await chooser.setFiles({ name: 'code.png', mimeType: 'image/png', buffer: readFileSync(await download.path()) });
  await person.page.waitForURL(`**/assets/${ids[1]}`);
});
