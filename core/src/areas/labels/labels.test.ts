import { expect, test } from 'vitest';
import { TestWorld } from '../../testing';
import { assetByCode } from '../assets/codes';
import {
  assetsToLabel,
  LABEL_STOCKS,
  labelCode,
  labelCorner,
  labelFace,
  labelsAsHtml,
  labelSheets,
  labelsPerSheet,
  wrapText,
} from '.';

const setup = { stock: LABEL_STOCKS.l7160, start: 1, right: 0, down: 0 };

test('20 labels on a 21-up sheet from position 7 are six blanks and 15 labels, then 5 on the next page', () => {
  const tags = Array.from({ length: 20 }, (_, at) => `T${at}`);
  expect(labelSheets(tags, { ...setup, start: 7 })).toEqual([
    [...Array(6).fill(null), ...tags.slice(0, 15)],
    tags.slice(15),
  ]);
});

test.each(Object.values(LABEL_STOCKS))('on $name.text every label fits the paper, with modules of 0.4 mm', (stock) => {
  const { left, top } = labelCorner(stock, labelsPerSheet(stock) - 1);
  expect(left + stock.label.width).toBeLessThan(stock.paper.width);
  expect(top + stock.label.height).toBeLessThan(stock.paper.height);
  const world = new TestWorld();
  const asset = world.add('asset', { tag: 'T1', name: 'Desk', unitId: world.unitA });
  expect(labelFace(stock, 'T1').code / labelCode(asset.qrValue).modules).toBeGreaterThanOrEqual(0.4);
});

test('what people typed stays text on a label', async () => {
  const assets = [{ tag: '<img src=x>', name: '</div><script>', qrValue: 'x' }];
  const page = await labelsAsHtml({ assets, owner: '<iframe>', setup });
  expect(page).not.toMatch(/<(img|script|iframe)/);
  expect(page).toContain('&lt;img src=x&gt;');
});

test("a unit's labels come room by room, without what was disposed of", () => {
  const world = new TestWorld();
  const add = (tag, location) => world.add('asset', { tag, name: 'Desk', unitId: world.unitA, location });
  add('T1', 'Room 10');
  add('T2', 'Room 2');
  world.must(['asset status', add('T3', 'Room 1').id, { from: 'in_use', to: 'disposed', reason: 'Broken' }]);
  expect(assetsToLabel(world, world.unitA).map(({ tag }) => tag)).toEqual(['T2', 'T1']);
});

test("a label still opens its asset after a new tag and a move, and another organisation's opens nothing", () => {
  const world = new TestWorld();
  const { id, qrValue } = world.add('asset', { tag: 'T1', name: 'Desk', unitId: world.unitA });
  world.must(['asset update', id, { tag: 'T9' }]);
  world.must(['asset move', id, { fromUnitId: world.unitA, toUnitId: world.unitB, reason: 'Needed' }]);
  expect(assetByCode(world, qrValue)).toMatchObject({ id, tag: 'T9', qrValue });
  expect(assetByCode(world, `${world.newId()}:asset:${id}`)).toBeUndefined();
});

test('a long run of labels says how far it has got, and a short one says nothing', async () => {
  const reports = async (count: number) => {
    const said: number[] = [];
    const assets = Array.from({ length: count }, (_, at) => ({ tag: `T${at}`, name: 'Desk', qrValue: `code ${at}` }));
    await labelsAsHtml({ assets, owner: 'Town', setup, onProgress: async (done) => void said.push(done) });
    return said;
  };
  expect([await reports(120), await reports(20)]).toEqual([[50, 100], []]);
});

test.each([
  ['Desk', ['Desk']],
  ['Office chair', ['Office', 'chair']],
  ['Tall oak filing cabinet', ['Tall oak', 'filing…']],
  ['会議室用折りたたみ式テーブル', ['会議室用折りたた', 'み式テーブル']],
  [' ', []],
])('"%s" is set in two lines of eight letters', (text, lines) => {
  expect(wrapText([...text], (line) => line.length <= 8, 2)).toEqual(lines);
});
