import { LABEL_STOCKS, labelsAsHtml, labelsPerSheet, qrValueOf } from '@fmm/core';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { launchBrowser } from './support/browser';
import { foundTestTown, newId, setUpApp, visitAs } from './support/harness';
import { byPosition, codesIn, DOTS_PER_INCH, dotsOffPaper } from './support/label-reading';

const app = setUpApp();

async function townWithAssets(howMany) {
  const { admin, orgId, unitA } = await foundTestTown(app.server);
  const ids = Array.from({ length: howMany }, () => newId());
  const name = 'Height-adjustable desk with a very long description that cannot fit';
  await admin.must(...ids.map((id, at) => ['asset create', id, { tag: `T${at + 1}`, name, unitId: unitA }]));
  return { admin, unitA, ids, codes: ids.map((id) => qrValueOf(orgId, id)) };
}

/** A picture of each page of a PDF, drawn by the app's own copy of pdf.js. */
async function picturesOf(pdf: Buffer): Promise<Buffer[]> {
  const page = await app.browser.newPage();
  await page.goto(app.server.url);
  const pictures = await page.evaluate<string[]>(`(async () => {
    const pdfJs = await import('/vendor/pdf.min.mjs');
    pdfJs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
    const pdf = await pdfJs.getDocument({ data: atob('${pdf.toString('base64')}'), isEvalSupported: false }).promise;
    return Promise.all(Array.from({ length: pdf.numPages }, async (_, at) => {
      const page = await pdf.getPage(at + 1);
      const viewport = page.getViewport({ scale: ${DOTS_PER_INCH} / 72 });
      const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
      await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
      return canvas.toDataURL().split(',')[1];
    }));
  })()`);
  await page.close();
  return pictures.map((picture) => Buffer.from(picture, 'base64'));
}

async function savedPdf(person): Promise<Buffer> {
  const [download] = await Promise.all([person.page.waitForEvent('download'), person.tap('Save as PDF')]);
  return readFileSync(await download.path());
}

const codesByPage = async (pdf: Buffer) => Promise.all((await picturesOf(pdf)).map(codesIn));
const printed = async (person) => codesByPage(await savedPdf(person));

test.each(Object.values(LABEL_STOCKS))(
  'a decoder reads every code of a full sheet of $name.text, each on its label',
  async (stock) => {
    const { admin, unitA, codes } = await townWithAssets(labelsPerSheet(stock) + 1);
    const person = await app.visit(admin, `/labels?unit=${unitA}`);
    await person.field('Label stock').selectOption({ label: stock.name.text });
    const pictures = await picturesOf(await savedPdf(person));
    expect(pictures.map((picture) => dotsOffPaper(picture, stock) <= 1)).toEqual([true, true]);
    const pages = await Promise.all(pictures.map(codesIn));
    expect(pages.flatMap((page) => byPosition(page, stock)).slice(0, codes.length)).toEqual(codes);
  },
);

test('the page that a phone prints has its codes on the labels too', async () => {
  const stock = LABEL_STOCKS.l7651;
  const codes = Array.from({ length: labelsPerSheet(stock) + 1 }, () => qrValueOf(newId(), newId()));
  const assets = codes.map((qrValue, at) => ({ tag: `T${at}`, name: 'Desk', qrValue }));
  const paper = await app.browser.newPage();
  await paper.setContent(await labelsAsHtml({ assets, owner: 'Town', setup: { stock, start: 1, right: 0, down: 0 } }));
  const pages = await codesByPage(await paper.pdf({ preferCSSPageSize: true }));
  await paper.close();
  expect(pages.flatMap((page) => byPosition(page, stock))).toEqual([...codes, ...Array(codes.length - 2).fill(null)]);
});

test('a selection is still there after a reload, and Print opens its PDF, with a stencil for a Greek name', async () => {
  const { admin, ids } = await townWithAssets(3);
  await admin.must(['asset update', ids[0], { name: 'Γραφείο' }]);
  const browser = await launchBrowser({ whole: true });
  onTestFinished(() => browser.close());
  const person = app.watch(await visitAs(browser, admin, '/assets'));
  for (const name of ['Select', 'T1', 'T3', 'Labels']) await person.tap(name);
  await person.sees('2 labels on 1 sheet');
  await person.page.reload();
  await person.sees('2 labels on 1 sheet');
  expect((await savedPdf(person)).toString('latin1').match(/ImageMask true/g)).toHaveLength(1);
  const [tab] = await Promise.all([person.page.waitForEvent('popup'), person.tap('Print')]);
  await expect.poll(() => tab.evaluate(() => document.contentType)).toBe('application/pdf');
});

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
