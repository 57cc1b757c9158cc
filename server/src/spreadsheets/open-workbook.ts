import { read, SSF, type CellObject } from '@e965/xlsx';
import { UnreadableFile, type Sheet, type SheetCell } from '@fmm/core/reading';
import { crc32 } from 'node:zlib';
import { fromBufferPromise } from 'yauzl';
import { filledRows, MOST_COLUMNS, TOO_BIG_INSIDE } from './rows';

const LARGEST_UNPACKED = 400 * 1024 * 1024;
const PADS_WITH_ZEROS = /^00[0\\\-" ]*$/;

/**
 * Unpacks an XLSX once without keeping it. The spreadsheet library checks neither sizes nor
 * checksums, so it would spend minutes on a bomb and misread a damaged file.
 */
async function checkArchive(bytes: Buffer): Promise<void> {
  const archive = await fromBufferPromise(bytes, { validateEntrySizes: true });
  let unpacked = 0;
  for await (const entry of archive.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > LARGEST_UNPACKED) throw new UnreadableFile(TOO_BIG_INSIDE);
    let checksum = 0;
    for await (const chunk of await archive.openReadStreamPromise(entry)) checksum = crc32(chunk as Buffer, checksum);
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} fails its checksum`);
  }
}

function valueOf(cell: CellObject | undefined, date1904: boolean | undefined): SheetCell {
  if (cell?.v === undefined) return undefined;
  if (cell.t === 'e') return '#ERROR';
  if (typeof cell.v !== 'number') return String(cell.v);
  const format = String(cell.z ?? '');
  if (/^(General)?$/.test(format)) return cell.v;
  if (SSF.is_date(format)) return SSF.format('yyyy-mm-dd', cell.v, { date1904 }) as string;
  // A tag of 123 that is shown as 00123 is 00123 on its label.
  return PADS_WITH_ZEROS.test(format) && Number.isInteger(cell.v) ? (SSF.format(format, cell.v) as string) : cell.v;
}

export async function openWorkbook(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.toString('latin1', 0, 2) === 'PK') await checkArchive(bytes);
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
