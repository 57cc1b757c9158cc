import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { assignColumns, columnsQuestion, noteOnGuesses, type Taken } from './assign-columns';
import { isDate } from './cell-kinds';
import { columnReaders } from './column-readers';
import type { Vocabulary } from './field-rule';
import { findTable, frameReason, layoutOf, type FoundTable } from './find-table';
import { BETWEEN_INTERVALS, intervalKey, readInterval } from './intervals';
import { assignMachineColumns } from './machine-columns';
import { listsTasksOnly, outlineNamer } from './outlines';
import { ownColumnsOf, type OwnColumn } from './own-columns';
import { gatherMonths, notesOnMonths } from './service-months';
import {
  quoted,
  textIn,
  type Sheet,
  type SheetLayout,
  type SheetOptions,
  type SheetQuestion,
  type SheetRow,
} from './sheet';
import { mayMeanDisposed } from './status-words';
import { ticksIn } from './ticks';
import { A_SUM, isTotalLabel } from './total-words';

export type ImportKind = 'assets' | 'equipment' | 'vehicles';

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

export const notInterval = (cell: Record<'text' | 'heading', string>): Message =>
  coded(
    'row.notInterval',
    '{text} under {heading} is not an interval such as “90 days”, “6 months” or “250 hours”',
    cell,
  );

export interface ReadList {
  layout: SheetLayout;
  ownFields: OwnColumn[];
  rows: ListedRow[];
  problems: RowProblem[];
  questions: SheetQuestion[];
  notes: string[];
  guessed?: string[];
}

const MUCH_LONGER = 10;

/** Puts a row's count, period and ticks together as its `interval`. */
function gatherIntervals(listed: ListedRow, taken: Taken, marks: ReturnType<typeof ticksIn>): void {
  const { interval, period, ...cells } = listed.cells;
  const text = [interval, period].filter(Boolean).join(' ');
  const heading = (taken.interval ?? taken.period)?.heading ?? '';
  const keys = new Set<string>();
  for (const mark of text ? [{ text, heading, intervals: readInterval(text, heading) }, ...marks] : marks) {
    if (mark.intervals) keys.add(intervalKey(mark.intervals));
    else {
      const why = notInterval({ text: quoted(mark.text), heading: quoted(mark.heading) });
      (listed.unread ??= []).push({ field: 'interval', text: mark.text, why });
    }
  }
  listed.cells = keys.size > 0 ? { ...cells, interval: [...keys].join(BETWEEN_INTERVALS) } : cells;
}

/** "TOTAL" can be a tag, but not beside a count or a blank where the name should be. */
function isTotalRow({ plate, tag = plate, name }: ListedRow['cells'], { cells }: SheetRow): boolean {
  if (tag) return isTotalLabel(tag) && (!name || /^\d/.test(name) || isTotalLabel(name));
  return name ? isTotalLabel(name) : cells.some((cell) => isTotalLabel(textIn(cell)));
}

/** A disposal without its date falls in this year's books, so the dates that may be it are named. */
function noteOnDisposalDates(table: FoundTable, taken: Taken): string[] {
  const rule = table.vocabulary.disposedOn;
  if (!rule || taken.disposedOn || table.chosen.has('disposedOn')) return [];
  if (!taken.status || table.profileOf(taken.status).share(mayMeanDisposed) === 0) return [];
  const used = Object.values(taken);
  const dates = table.columns.filter((column) => !used.includes(column) && table.profileOf(column).mostly(isDate));
  return noteOnGuesses(table, rule, dates);
}

/** The needed fields that the options say how to make. */
const madeOnRequest = ({ makeTags, makeNames }: SheetOptions): string[] => [
  ...(makeTags ? ['tag'] : []),
  ...(makeNames ? ['name'] : []),
];

/** Reads a register or a list of machines. Every row under the header comes back as a row or as a problem. */
export function readList(
  sheets: readonly Sheet[],
  vocabulary: Vocabulary,
  options: SheetOptions,
  kind: ImportKind,
): ReadList {
  const table = findTable(sheets, vocabulary, options);
  const { taken, notes, questions, guessed, ticks, months } =
    kind === 'assets'
      ? { ...assignColumns(table, madeOnRequest(options)), ticks: [], months: [] }
      : assignMachineColumns(table, options);
  const columns = Object.values(taken);
  const ticked = ticks.map(({ column }) => column);
  const used = [...columns, ...ticked, ...months.map(({ column }) => column)];
  const own = ownColumnsOf(table, used, options);
  const kept = own.filter((column) => column.kept);
  const layout = layoutOf(sheets, table, taken);
  layout.ignored = layout.ignored.filter((heading) => ![...kept, ...used].some((each) => each.heading === heading));
  if (ticked.length > 0) {
    const headings = ticked.map(({ names }) => quoted(names.at(-1) ?? '')).join(', ');
    notes.push(t('Intervals are read from the ticks under {headings}.', { headings }));
  }
  if (kind !== 'assets') notes.push(...notesOnMonths(table, months, used));
  const ownFields = own.map(({ place: _place, ...column }) => column);
  const longer = sheets.find(({ rows }) => rows.length > (table.body.length + 1) * MUCH_LONGER);
  if (longer && longer.name !== table.sheet && !options.sheet) {
    notes.push(t('The sheet {name} is much longer, and is not read.', { name: quoted(longer.name) }));
    // Codes without names beside a long sheet are more likely its legend than an update.
    if (!(taken.name ?? taken.plate ?? options.columns) && questions.length === 0)
      questions.push(columnsQuestion(table, ['name'], taken));
  }
  const list: ReadList = { layout, ownFields, rows: [], problems: [], questions, notes, guessed };
  if (questions.length > 0) return list;
  notes.push(...noteOnDisposalDates(table, taken));

  const readers = columnReaders(taken, table.body, options);
  for (const { question } of readers) {
    if (question && !list.questions.some(({ option }) => option === question.option)) list.questions.push(question);
  }
  const nameInOutline = listsTasksOnly(taken) && outlineNamer();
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
    if (kind !== 'assets') gatherIntervals(listed, taken, ticksIn(sheetRow, ticks));
    if (months.length > 0) gatherMonths(listed, sheetRow, months);
    if (nameInOutline) reason ??= nameInOutline(listed.cells, sheetRow);
    if (kept.length > 0) listed.own = kept.map(({ place }) => textIn(sheetRow.cells[place]));
    if (isTotalRow(listed.cells, sheetRow)) reason = A_SUM;
    if (reason) list.problems.push(rowProblem(listed, reason));
    else list.rows.push(listed);
  });
  return list;
}
