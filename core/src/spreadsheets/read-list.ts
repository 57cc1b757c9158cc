import { centsAsDecimal, toCents } from '../values/money';
import { assignColumns, findTable, frameReason, layoutOf, type SheetColumn } from './find-table';
import { VOCABULARIES, type Vocabulary } from './headings';
import { readInterval } from './intervals';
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
}

export interface RowProblem extends ListedRow {
  reason: string;
}

export interface ReadList {
  layout: SheetLayout;
  rows: ListedRow[];
  problems: RowProblem[];
  questions: SheetQuestion[];
}

interface ColumnReader {
  /** Undefined where the cell is not what the field needs. */
  value(text: string, at: number): string | undefined;
  complaint: string;
  question?: SheetQuestion;
}

const ROUNDED_BY_EXCEL = /^\d([.,]\d+)?E\+\d+$/i;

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
      const value = (_: string, at: number) => values[at] && centsAsDecimal(toCents(values[at]));
      return { value, question, complaint: 'is not an amount' };
    }
    case 'acquiredAt':
    case 'warrantyEnd':
    case 'lastDone': {
      const { values, question } = spelt(DATES, options.dateOrder);
      return { value: (_, at) => values[at], question, complaint: 'is not a date' };
    }
    case 'interval':
      return {
        value(text) {
          const interval = readInterval(text, heading);
          return interval && `${interval.count} ${interval.unit}`;
        },
        complaint: 'is not an interval such as “90 days”, “6 months” or “250 hours”',
      };
    case 'tag':
    case 'serial':
      return {
        value: (text) => (ROUNDED_BY_EXCEL.test(text) ? undefined : text),
        complaint: 'has lost digits in the spreadsheet. Format the column as text and fill it in again',
      };
    default:
      return { value: oneLine, complaint: '' };
  }
}

/** Reads a register or a service list. Every row under the header comes back as a row or as a problem. */
export function readList(sheets: readonly Sheet[], kind: ImportKind, options: SheetOptions): ReadList {
  const vocabulary: Vocabulary = VOCABULARIES[kind];
  const table = findTable(sheets, vocabulary, options);
  const taken = assignColumns(table);
  const list: ReadList = { layout: layoutOf(sheets, table, taken), rows: [], problems: [], questions: [] };
  const missing = Object.entries(vocabulary).filter(([field, { needed }]) => needed && !taken[field]);
  if (missing.length > 0) {
    const labels = missing.map(([, { label }]) => label.toLowerCase()).join(' and the ');
    return { ...list, questions: [{ option: 'columns', message: `Choose the column that holds the ${labels}.` }] };
  }

  const columns = Object.values(taken);
  const readers = Object.entries(taken).map(([field, column]) => ({
    field,
    ...column,
    ...readerFor(field, column, table.body, options),
  }));
  for (const { question } of readers) {
    if (question && !list.questions.some(({ option }) => option === question.option)) list.questions.push(question);
  }
  table.body.forEach((sheetRow, at) => {
    const cells: ListedRow['cells'] = {};
    let reason = frameReason(sheetRow, table, columns);
    for (const { field, place, heading, value, complaint } of readers) {
      const text = textIn(sheetRow.cells[place]);
      if (!text) continue;
      const read = value(text, at);
      cells[field] = read ?? text;
      if (read === undefined) reason ??= `${quoted(text)} under ${quoted(heading)} ${complaint}`;
    }
    if (isTotalLabel(cells.tag ?? cells.name ?? '')) reason = A_SUM;
    if (reason) list.problems.push({ row: sheetRow.row, reason, cells });
    else list.rows.push({ row: sheetRow.row, cells });
  });
  return list;
}
