import { read, SSF, type CellObject } from '@e965/xlsx';
import { UnreadableFile, type Sheet, type SheetCell } from '@fmm/core/reading';
import { unzipSync } from 'fflate';
import { filledRows, MOST_COLUMNS, TOO_BIG_INSIDE } from './rows';

const LARGEST_UNPACKED = 400 * 1024 * 1024;
const PADS_WITH_ZEROS = /^00[0\\\-" ]*$/;

/** Reads only the archive's list of contents. One that lies about its sizes meets the memory cap instead. */
function refuseBomb(bytes: Buffer): void {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpacked += originalSize;
      if (unpacked > LARGEST_UNPACKED) throw new UnreadableFile(TOO_BIG_INSIDE);
      return false;
    },
  });
}

function valueOf(cell: CellObject | undefined, date1904: boolean | undefined): SheetCell {
  if (cell?.v === undefined) return undefined;
  if (cell.t === 'e') return '#ERROR';
  if (typeof cell.v !== 'number') return String(cell.v);
  const format = String(cell.z ?? 'General');
  if (format === 'General') return cell.v;
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 }) as string;
  // A tag of 123 that is shown as 00123 is 00123 on its label.
  return PADS_WITH_ZEROS.test(format) && Number.isInteger(cell.v) ? (SSF.format(format, cell.v) as string) : cell.v;
}

export function openWorkbook(bytes: Buffer): Sheet[] {
  if (bytes.toString('latin1', 0, 2) === 'PK') refuseBomb(bytes);
  const book = read(bytes, { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false });
  const date1904 = book.Workbook?.WBProps?.date1904;
  return book.SheetNames.map((name) => {
    const sheet = book.Sheets[name];
    // The library passes over a sheet that it can't parse.
    if (!sheet) throw new Error(`The sheet ${name} could not be parsed`);
    const grid = (sheet['!data'] ?? []).map((cells) =>
      cells.slice(0, MOST_COLUMNS).map((cell) => valueOf(cell, date1904)),
    );
    return { name, rows: filledRows(grid) };
  });
}
