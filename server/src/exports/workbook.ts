import { read, utils, write, type WorkSheet } from '@e965/xlsx';
import { distinctNames, type Cell } from '@fmm/core';
import type { Readable } from 'node:stream';
import { NUMBER_FORMATS, SheetXml, wallClockIn, type SheetColumn } from './sheet-xml';
import { zipped, type ZipEntry } from './zip';

export interface LongTable {
  title: string;
  columns: readonly SheetColumn[];
  rows: AsyncGenerator<readonly Cell[]>;
}

export interface Workbook {
  /** The first sheet: these rows, and then each sheet's name and number of rows. */
  contents: { title: string; rows: Cell[][] };
  tables: readonly LongTable[];
  timeZone: string;
}

/** Excel's limit, with the headings. */
const MOST_ROWS = 1_048_576;
/** Keeps a sheet under 4 GB, past which it would need ZIP64, of which Excel reads only its own kind. */
const MOST_CHARACTERS = 1.2e9;
const CHARACTERS_AT_A_TIME = 256 * 1024;
/** Of 31, the rest being for a number. */
const LONGEST_SHEET_NAME = 27;

interface WrittenSheet {
  name: string;
  xml: SheetXml;
}

/** SheetJS numbers its sheets from 1, which is the contents. */
const pathOfSheet = (at: number): string => `xl/worksheets/sheet${at + 2}.xml`;

const sheetName = (title: string): string =>
  title
    .replace(/[\\/?*[\]:]/g, ' ')
    .replaceAll("'", '’')
    .slice(0, LONGEST_SHEET_NAME)
    .trim();

/** SheetJS writes the workbook with a stub for each long sheet. These are all of its parts but the stubs. */
function partsAround(sheets: readonly WrittenSheet[], contents: Workbook['contents']): ZipEntry[] {
  const listed = sheets.map(({ name, xml }) => [{ t: 's', v: name, l: { Target: `#'${name}'!A1` } }, xml.rows - 1]);
  const first: WorkSheet = {
    ...utils.aoa_to_sheet([...contents.rows, ...listed]),
    '!cols': [{ wch: 34 }, { wch: 34 }],
  };
  const book = utils.book_new(first, contents.title);
  const formats = utils.aoa_to_sheet([NUMBER_FORMATS.map((z) => ({ t: 'n', v: 0, z }))]);
  for (const { name, xml } of sheets)
    utils.book_append_sheet(book, { ...formats, '!autofilter': { ref: xml.range } }, name);
  const { keys, files } = read(write(book, { type: 'buffer' }), { bookFiles: true }) as unknown as {
    keys: string[];
    files: Record<string, { content: Uint8Array }>;
  };
  const stubs = sheets.map((_, at) => pathOfSheet(at));
  return keys
    .filter((name) => /\.(xml|rels)$/.test(name) && !stubs.includes(name))
    .map((name) => ({ name, content: Buffer.from(files[name]?.content as Uint8Array) }));
}

async function* partsOf({ contents, tables, timeZone }: Workbook, mostRows: number): AsyncGenerator<ZipEntry> {
  const [distinct, wallClock] = [distinctNames(), wallClockIn(timeZone)];
  const sheets: WrittenSheet[] = [];
  distinct(contents.title);
  for (const { title, columns, rows } of tables) {
    let next = await rows.next();
    async function* untilFull(xml: SheetXml): AsyncGenerator<string> {
      let piece = xml.start();
      for (let sent = 0; !next.done && xml.rows < mostRows && sent < MOST_CHARACTERS; next = await rows.next()) {
        piece += xml.row(next.value);
        if (piece.length < CHARACTERS_AT_A_TIME) continue;
        yield piece;
        [sent, piece] = [sent + piece.length, ''];
      }
      yield piece + xml.end();
    }
    do {
      const xml = new SheetXml(columns, wallClock);
      yield { name: pathOfSheet(sheets.length), content: untilFull(xml) };
      sheets.push({ name: distinct(sheetName(title)), xml });
    } while (!next.done);
  }
  yield* partsAround(sheets, contents);
}

/** An XLSX file that is made as it is read. A table with too many rows for a sheet goes on in the next. */
export const workbookFile = (workbook: Workbook, mostRows = MOST_ROWS): Readable => zipped(partsOf(workbook, mostRows));
