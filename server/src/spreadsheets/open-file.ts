import {
  addressedRows,
  coded,
  ENGLISH,
  HEADER_DEPTH,
  inLanguage,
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

function openText({ bytes, kind, options, ownHeadings }: ReadingJob): Sheet {
  const vocabulary = vocabularyOf(kind, ownHeadings);
  const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8').replace(/\r\n?/g, '\n');
  if (/^%PDF|^\s*<[!?a-z]|\0/i.test(text))
    throw new UnreadableFile(
      coded('sheet.wrongType', 'This is not a CSV, XLS or XLSX file, or it holds characters that are not text.'),
    );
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
    return kind === 'budget' ? readBudget(sheets, options) : readList(sheets, vocabularyOf(kind, ownHeadings), options);
  });
}
