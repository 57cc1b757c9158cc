import { read, utils } from '@e965/xlsx';
import fc from 'fast-check';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { newId } from '../testing';
import { workbookFile } from './workbook';
import { zipped } from './zip';

async function* given(items) {
  yield* items;
}

function fileOf(columns, rows, { title = 'Sheet', mostRows } = {}) {
  const tables = [{ title, columns, rows: given(rows) }];
  return workbookFile({ contents: { title: 'Contents', rows: [] }, tables, timeZone: 'Europe/Lisbon' }, mostRows);
}

const written = async (...table) => read(await buffer(fileOf(...table)));
const rowsIn = (sheet, raw = true) => utils.sheet_to_json(sheet, { header: 1, raw });

test('any text comes back as the same text, and never as a formula, a number or a date', async () => {
  const odd = fc.string({ unit: fc.constantFrom(...'a<>&"\' \n\t\x01\x1f\uffffé😀', '_x0041_'), minLength: 1 });
  const texts = ['=1+1', '+A1', '007', '1E5', '2027-01-06', ...fc.sample(odd, { seed: 7, numRuns: 200 })];
  const { Sheet } = (
    await written(
      [{ title: '=Name' }],
      texts.map((text) => [text]),
    )
  ).Sheets;
  expect(rowsIn(Sheet).flat()).toEqual(['=Name', ...texts]);
  expect(Object.values(Sheet).filter((cell) => cell.f)).toEqual([]);
});

test("money and dates are figures, and times are those of the organisation's clocks", async () => {
  const columns = [
    { title: 'Cost', kind: 'money' },
    { title: 'When', kind: 'time' },
  ];
  const rows = [
    [123_450, '2027-03-04'],
    [-5, '2027-03-28T00:59:59.000Z'],
    [0, '2027-03-28T01:00:00.000Z'],
    [1, '1888-05-13'],
  ];
  expect(rowsIn((await written(columns, rows)).Sheets.Sheet, false).slice(1)).toEqual([
    ['1,234.50', '2027-03-04'],
    ['-0.05', '2027-03-28 00:59:59'],
    ['0.00', '2027-03-28 02:00:00'],
    ['0.01', '1888-05-13'],
  ]);
});

test('rows that a sheet has no room for go on in the next, and the contents count them', async () => {
  const rows = [[1], [2], [3], [4]];
  const { Sheets } = await written([{ title: 'N' }], rows, { title: "Who's in/out", mostRows: 3 });
  expect(rowsIn(Sheets.Contents)).toEqual([
    ['Who’s in out', 2],
    ['Who’s in out 2', 2],
  ]);
  expect(rowsIn(Sheets['Who’s in out 2']).flat()).toEqual(['N', 3, 4]);
});

test('a text that a cell has no room for goes on in the cells that it names', async () => {
  const texts = [`a${'😀'.repeat(40_000)}`, 'short', 'b'.repeat(32_768)];
  const [, cells] = rowsIn(
    (
      await written(
        texts.map(() => ({ title: 'T' })),
        [texts],
      )
    ).Sheets.Sheet,
  );
  const whole = (text) => text.replace(/ \[→ (\w+)\]$/, (_, letters) => whole(cells[utils.decode_col(letters)]));
  expect(cells.slice(0, 3).map(whole)).toEqual(texts);
  expect(Math.max(...cells.map(({ length }) => length))).toBeLessThanOrEqual(32_767);
});

test('an endless table is read no further than its file is', async () => {
  let taken = 0;
  function* endless() {
    for (;;) yield [taken++, newId()];
  }
  const file = fileOf([{ title: 'N' }, { title: 'Id' }], endless());
  await once(file, 'readable');
  let seen;
  await vi.waitUntil(() => seen === (seen = taken), { timeout: 20_000 });
  expect(taken).toBeLessThan(200_000);
  file.destroy();
});

test('a failure halfway fails the file, and a reader who leaves lets go of the source', async () => {
  function* failing() {
    yield [1];
    throw new Error('The database has gone');
  }
  await expect(written([{ title: 'N' }], failing())).rejects.toThrow('The database has gone');

  const letGo = vi.fn();
  async function* entries() {
    try {
      for (;;) yield { name: newId(), content: Buffer.alloc(100_000), store: true };
    } finally {
      letGo();
    }
  }
  const zip = zipped(entries());
  await once(zip, 'readable');
  zip.destroy();
  await vi.waitFor(() => expect(letGo).toHaveBeenCalled());
});
