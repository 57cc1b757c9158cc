import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { MAX_CENTS } from '../../values/fields';
import { centsAsDecimal, toCents } from '../../values/money';
import { assignColumns } from './assign-columns';
import { saysNoNumber } from './column-profile';
import type { Vocabulary } from './field-rule';
import { findTable, frameReason, layoutOf, type SheetColumn } from './find-table';
import { readInterval } from './intervals';
import { ownColumnsOf, type OwnColumn } from './own-columns';
import {
  oneLine,
  quoted,
  textIn,
  type Sheet,
  type SheetLayout,
  type SheetOptions,
  type SheetQuestion,
  type SheetRow,
} from './sheet';
import { DATES, NUMBERS, spellColumn, type Spelling } from './spellings';
import { A_SUM, isTotalLabel } from './total-words';

export type ImportKind = 'assets' | 'equipment';

/** A row's filled cells by field. Dates are `YYYY-MM-DD`, amounts "1234.56" and intervals "90 days". */
export interface ListedRow {
  row: number;
  cells: Partial<Record<string, string>>;
  /** Its cell in each of the own columns that are kept. */
  own?: string[];
  unread?: UnreadCell[];
}

/** An optional cell that is not what its field needs. */
export interface UnreadCell {
  field: string;
  text: string;
  why: Message;
}

export interface RowProblem extends Omit<ListedRow, 'unread'> {
  reason: string;
  code: string;
}

/** All that a row held, with the cells that could not be read. */
export const asWritten = ({ cells, own, unread = [] }: ListedRow): Pick<ListedRow, 'cells' | 'own'> => ({
  cells: { ...cells, ...Object.fromEntries(unread.map(({ field, text }) => [field, text])) },
  own,
});

export const rowProblem = (listed: ListedRow, why: Message): RowProblem => ({
  row: listed.row,
  reason: t(why),
  code: why.code,
  ...asWritten(listed),
});

export const tooLong = (cell: Record<'text' | 'heading', string>): Message =>
  coded('row.tooLong', '{text} under {heading} is too long for its field', cell);

export interface ReadList {
  layout: SheetLayout;
  ownFields: OwnColumn[];
  rows: ListedRow[];
  problems: RowProblem[];
  questions: SheetQuestion[];
  notes: string[];
  guessed?: string[];
}

interface ColumnReader {
  /** Undefined where the cell is not what the field needs, and blank where it says "none". */
  value(text: string, at: number): string | undefined;
  complaint?(cell: Record<'text' | 'heading', string>): Message;
  question?: SheetQuestion;
}

const ROUNDED_BY_EXCEL = /^\d([.,]\d+)?E\+\d{2,}$/i;
const MUCH_LONGER = 10;
const POINT_ZERO = /^(\d+)[.,]0$/;

function readerFor(
  field: string,
  { place, heading }: SheetColumn,
  body: SheetRow[],
  options: SheetOptions,
): ColumnReader {
  const spelt = <Way extends string>(spelling: Spelling<Way>, chosen: Way | undefined) => {
    const column = spellColumn(spelling, body, place, heading);
    return { values: column.values(chosen), question: chosen ? undefined : column.question };
  };
  switch (field) {
    case 'value': {
      const { values, question } = spelt(NUMBERS, options.decimalMark);
      const isAmount = (digits: string) => Number(digits) >= 0 && Number(digits) * 100 <= MAX_CENTS;
      const value = (_: string, at: number) =>
        values[at] && isAmount(values[at]) ? centsAsDecimal(toCents(values[at])) : undefined;
      return {
        value,
        question,
        complaint: (cell) => coded('row.notAmount', '{text} under {heading} is not an amount', cell),
      };
    }
    case 'acquiredAt':
    case 'disposedOn':
    case 'warrantyEnd':
    case 'lastDone': {
      const { values, question } = spelt(DATES, options.dateOrder);
      return {
        value: (_, at) => values[at],
        question,
        complaint: (cell) => coded('row.notDate', '{text} under {heading} is not a date', cell),
      };
    }
    case 'interval':
      return {
        value(text) {
          const interval = readInterval(text, heading);
          return interval && `${interval.count} ${interval.unit}`;
        },
        complaint: (cell) =>
          coded(
            'row.notInterval',
            '{text} under {heading} is not an interval such as “90 days”, “6 months” or “250 hours”',
            cell,
          ),
      };
    case 'tag':
    case 'serial': {
      // Some programs write whole numbers as 29121.0, but among 1.1 and 1.2, 1.0 is a tag.
      const numbered = body.some(({ cells }) => /^\d+[.,][1-9]$/.test(textIn(cells[place])));
      return {
        value(text) {
          if (ROUNDED_BY_EXCEL.test(text)) return undefined;
          return saysNoNumber(text) ? '' : numbered ? text : text.replace(POINT_ZERO, '$1');
        },
        complaint: (cell) =>
          coded(
            'row.lostDigits',
            '{text} under {heading} has lost digits in the spreadsheet. Format the column as text and fill it in again',
            cell,
          ),
      };
    }
    case 'notes':
      return { value: (text) => text };
    default:
      return { value: oneLine };
  }
}

/** "TOTAL" can be a tag, but not beside a count or a blank where the name should be. */
function isTotalRow({ tag, name }: ListedRow['cells'], { cells }: SheetRow): boolean {
  if (tag) return isTotalLabel(tag) && (!name || /^\d/.test(name) || isTotalLabel(name));
  return name ? isTotalLabel(name) : cells.some((cell) => isTotalLabel(textIn(cell)));
}

/** The needed fields that the options say how to make. */
const madeOnRequest = ({ makeTags, makeNames }: SheetOptions): string[] => [
  ...(makeTags ? ['tag'] : []),
  ...(makeNames ? ['name'] : []),
];

/**
 * Reads a register or a service list. Every row under the header comes back as a row or as a problem.
 * `keepsOwn` says that its records can hold the organisation's own fields.
 */
export function readList(
  sheets: readonly Sheet[],
  vocabulary: Vocabulary,
  options: SheetOptions,
  keepsOwn: boolean,
): ReadList {
  const table = findTable(sheets, vocabulary, options);
  const { taken, notes, questions, guessed } = assignColumns(table, madeOnRequest(options));
  const columns = Object.values(taken);
  const own = keepsOwn ? ownColumnsOf(table, columns, options) : [];
  const kept = own.filter((column) => column.kept);
  const layout = layoutOf(sheets, table, taken);
  layout.ignored = layout.ignored.filter((heading) => !kept.some((column) => column.heading === heading));
  const ownFields = own.map(({ place: _place, ...column }) => column);
  const longer = sheets.find(({ rows }) => rows.length > (table.body.length + 1) * MUCH_LONGER);
  if (longer && longer.name !== table.sheet && !options.sheet)
    notes.push(t('The sheet {name} is much longer, and is not read.', { name: quoted(longer.name) }));
  const list: ReadList = { layout, ownFields, rows: [], problems: [], questions, notes, guessed };
  if (questions.length > 0) return list;

  const readers = Object.entries(taken).map(([field, column]) => ({
    field,
    ...column,
    ...readerFor(field, column, table.body, options),
  }));
  for (const { question } of readers) {
    if (question && !list.questions.some(({ option }) => option === question.option)) list.questions.push(question);
  }
  table.body.forEach((sheetRow, at) => {
    const listed: ListedRow = { row: sheetRow.row, cells: {} };
    let reason = frameReason(sheetRow, table, columns);
    for (const { field, place, heading, value, complaint } of readers) {
      const text = textIn(sheetRow.cells[place]);
      if (!text) continue;
      const read = value(text, at);
      const why = read === undefined && complaint?.({ text: quoted(text), heading: quoted(heading) });
      if (why && !vocabulary[field]?.needed) (listed.unread ??= []).push({ field, text, why });
      else if (read !== '') listed.cells[field] = read ?? text;
      if (why && vocabulary[field]?.needed) reason ??= why;
    }
    if (kept.length > 0) listed.own = kept.map(({ place }) => textIn(sheetRow.cells[place]));
    if (isTotalRow(listed.cells, sheetRow)) reason = A_SUM;
    if (reason) list.problems.push(rowProblem(listed, reason));
    else list.rows.push(listed);
  });
  return list;
}
