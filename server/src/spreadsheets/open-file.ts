import {
  addressedRows,
  HEADER_DEPTH,
  likeness,
  readBudget,
  readList,
  readPeople,
  UnreadableFile,
  VOCABULARIES,
  type Sheet,
  type SheetKind,
  type SheetOptions,
} from '@fmm/core/reading';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { DAMAGED, filledRows } from './rows';

const SEPARATORS = [',', ';', '\t', '|'];
const WORKBOOK_STARTS = ['504b', 'd0cf11e0'];

function parseCsv(text: string, delimiter: string, preview = 0) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });
  return { sheet: { name: 'CSV', rows: filledRows(data) }, data, errors };
}

function openText(bytes: Buffer, kind: SheetKind, options: SheetOptions): Sheet {
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  if (/^%PDF|^\s*<[!?a-z]|\0/i.test(text))
    throw new UnreadableFile('This is not a CSV, XLS or XLSX file, or it holds characters that are not text.');
  // Title rows and decimal commas mislead a count of separators, so take the one that reveals the header.
  const [best] = SEPARATORS.map((separator) => {
    const { sheet, data } = parseCsv(text, separator, HEADER_DEPTH * 2);
    const split = data.filter((cells) => cells.length > 1).length;
    const addressed = kind === 'people' ? addressedRows(sheet) : 0;
    return { separator, split, addressed, known: likeness(sheet, VOCABULARIES[kind], options) };
  }).sort((a, b) => b.addressed - a.addressed || b.known - a.known || b.split - a.split);
  const { sheet, errors } = parseCsv(text, best?.separator ?? ',');
  // A stray quotation mark swallows the rows after it.
  if (errors[0]) {
    throw new UnreadableFile(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`);
  }
  return sheet;
}

async function openFile(bytes: Buffer, kind: SheetKind, options: SheetOptions): Promise<Sheet[]> {
  const start = bytes.toString('hex', 0, 4);
  try {
    if (!WORKBOOK_STARTS.some((known) => start.startsWith(known))) return [openText(bytes, kind, options)];
    const { openWorkbook } = await import('./open-workbook');
    return await openWorkbook(bytes);
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile(DAMAGED, { cause: error });
  }
}

export interface ReadingJob<Kind extends SheetKind = SheetKind> {
  bytes: Buffer;
  kind: Kind;
  options: SheetOptions;
}

/** Reads a CSV, XLS or XLSX file, told apart by content. The server does this through `readApart`. */
export async function readFile({ bytes, kind, options }: ReadingJob) {
  const sheets = await openFile(bytes, kind, options);
  if (kind === 'people') return readPeople(sheets, options);
  return kind === 'budget' ? readBudget(sheets, options) : readList(sheets, kind, options);
}
