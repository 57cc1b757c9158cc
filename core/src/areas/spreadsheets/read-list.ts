import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { centsAsDecimal, toCents } from '../../values/money';
import { assignColumns, findTable, frameReason, layoutOf, type SheetColumn } from './find-table';
import type { Vocabulary } from './headings';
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
  code: string;
}

export const rowProblem = ({ row, cells }: ListedRow, why: Message): RowProblem => ({
  row,
  reason: t(why),
  code: why.code,
  cells,
});

export interface ReadList {
  layout: SheetLayout;
  rows: ListedRow[];
  problems: RowProblem[];
  questions: SheetQuestion[];
}

interface ColumnReader {
  /** Undefined where the cell is not what the field needs. */
  value(text: string, at: number): string | undefined;
  complaint?(cell: Record<'text' | 'heading', string>): Message;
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
      return {
        value,
        question,
        complaint: (cell) => coded('row.notAmount', '{text} under {heading} is not an amount', cell),
      };
    }
    case 'acquiredAt':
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
    case 'serial':
      return {
        value: (text) => (ROUNDED_BY_EXCEL.test(text) ? undefined : text),
        complaint: (cell) =>
          coded(
            'row.lostDigits',
            '{text} under {heading} has lost digits in the spreadsheet. Format the column as text and fill it in again',
            cell,
          ),
      };
    default:
      return { value: oneLine };
  }
}

/** Reads a register or a service list. Every row under the header comes back as a row or as a problem. */
export function readList(sheets: readonly Sheet[], vocabulary: Vocabulary, options: SheetOptions): ReadList {
  const table = findTable(sheets, vocabulary, options);
  const taken = assignColumns(table);
  const list: ReadList = { layout: layoutOf(sheets, table, taken), rows: [], problems: [], questions: [] };
  const missing = Object.entries(vocabulary).filter(([field, { needed }]) => needed && !taken[field]);
  if (missing.length > 0) {
    const fields = missing.map(([field]) => field).join('_');
    const message = t(
      'Choose the column that holds {fields, select, tag {the tag} name {the name} other {the tag and the name}}.',
      { fields },
    );
    return { ...list, questions: [{ option: 'columns', message }] };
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
      if (read === undefined) reason ??= complaint?.({ text: quoted(text), heading: quoted(heading) });
    }
    if (isTotalLabel(cells.tag ?? cells.name ?? '')) reason = A_SUM;
    if (reason) list.problems.push(rowProblem({ row: sheetRow.row, cells }, reason));
    else list.rows.push({ row: sheetRow.row, cells });
  });
  return list;
}
