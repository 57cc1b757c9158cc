import {
  addressedRows,
  coded,
  ENGLISH,
  HEADER_DEPTH,
  inLanguage,
  LARGEST_SHEET_BYTES,
  likeness,
  readBudget,
  readList,
  readPeople,
  UnreadableFile,
  vocabularyOf,
  type Language,
  type OwnHeadings,
  type Sheet,
  type SheetKind,
  type SheetOptions,
} from '@fmm/core/reading';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { DAMAGED, filledRows } from './rows';

const SEPARATORS = [',', ';', '\t', '|'];
const WORKBOOK_STARTS = ['504b', 'd0cf11e0'];
// A short file has too few accents to tell code pages apart, so only the Western one is offered.
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

function parseCsv(text: string, delimiter: string, preview = 0) {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, preview, newline: '\n' });
  return { sheet: { name: 'CSV', rows: filledRows(data) }, data, errors };
}

function openText(job: ReadingJob): Sheet {
  const { bytes } = job;
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: LARGEST_SHEET_BYTES });
  const text = iconv.decode(bytes, encoding ?? 'utf8').replace(/\r\n?/g, '\n');
  if (/^%PDF|^\s*<[!?a-z]|\0/i.test(text))
    throw new UnreadableFile(
      coded('sheet.wrongType', 'This is not a CSV, XLS or XLSX file, or it holds characters that are not text.'),
    );
  const sheet = splitText(text, job);
  // A spreadsheet that opened a CSV file as one column saves each line as one quoted cell.
  const isWrapped =
    job.kind !== 'people' && text.startsWith('"') && sheet.rows.every(({ cells }) => cells.length === 1);
  if (!isWrapped) return sheet;
  const lines: string[] = [];
  for (const { row, cells } of sheet.rows) lines[row - 1] = String(cells[0]);
  return SEPARATORS.some((separator) => lines[0]?.includes(separator)) ? splitText(lines.join('\n'), job) : sheet;
}

function splitText(text: string, { kind, options, ownHeadings }: ReadingJob): Sheet {
  const vocabulary = vocabularyOf(kind, ownHeadings);
  // Title rows and decimal commas mislead a count of separators, so take the one that reveals the header.
  const [best] = SEPARATORS.map((separator) => {
    const { sheet, data } = parseCsv(text, separator, HEADER_DEPTH * 2);
    const split = data.filter((cells) => cells.length > 1).length;
    const addressed = kind === 'people' ? addressedRows(sheet) : 0;
    return { separator, split, addressed, known: likeness(sheet, vocabulary, options) };
  }).sort((a, b) => b.addressed - a.addressed || b.known - a.known || b.split - a.split);
  const { sheet, errors } = parseCsv(text, best?.separator ?? ',');
  // A stray quotation mark swallows the rows after it.
  if (errors[0]) {
    throw new UnreadableFile(
      coded('sheet.openQuote', 'Row {row} has a quotation mark that is not closed properly.', {
        row: (errors[0].row ?? 0) + 1,
      }),
    );
  }
  return sheet;
}

async function openFile(job: ReadingJob): Promise<Sheet[]> {
  const { bytes, language = ENGLISH } = job;
  const start = bytes.toString('hex', 0, 4);
  try {
    if (!WORKBOOK_STARTS.some((known) => start.startsWith(known))) return [inLanguage(language, () => openText(job))];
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
  /** What questions and problems are worded in. */
  language?: Language;
  ownHeadings?: OwnHeadings;
}

/** Reads a CSV, XLS or XLSX file, told apart by content. The server does this through `readApart`. */
export async function readFile(job: ReadingJob) {
  const { kind, options, language = ENGLISH, ownHeadings } = job;
  const sheets = await openFile(job);
  return inLanguage(language, () => {
    if (kind === 'people') return readPeople(sheets, options);
    if (kind === 'budget') return readBudget(sheets, options);
    return readList(sheets, vocabularyOf(kind, ownHeadings), options, kind);
  });
}
