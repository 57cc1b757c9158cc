import { coded } from '../../language/message';
import { t } from '../../language/translate';
import { addMonths, type CalendarDate } from '../../values/dates';
import { foldText } from '../../values/text';
import { namesWork } from './cell-kinds';
import { FIT, headingKey } from './field-rule';
import { fitOf, type FoundTable, type SheetColumn } from './find-table';
import { intervalKey } from './intervals';
import type { ListedRow } from './read-list';
import { narrowed, quoted, textIn, type SheetRow } from './sheet';
import { monthCalled } from './spellings';
import { isNoTick, isTick } from './ticks';

/** A column that says in which months the work falls: by their names, or by ticks under one month's. */
export interface MonthColumn {
  column: SheetColumn;
  /** The month that heads it, from 1. */
  month?: number;
}

const MONTHS_IN_YEAR = 12;
/** The last day that every month has. */
const DUE_DAY = 28;
const PLANNED =
  /\b([qt][1-4]|quarter|trimestre|semestre|due|schedul\w+|plan\w*|program\w+|previs\w+|cronograma|visit\w*|months|meses)\b/;
const NOT_PLANNED =
  /\b(next|prox|last|ultim|previous|anterior|done|realiza|purchas|compra|a[cd]?quis|instal|warrant|garant)/;

function monthsIn(text: string): number[] | undefined {
  const words = foldText(narrowed(text)).split(/[\s,;/&+]+/);
  const months = words.filter((word) => !/^(and|e|y)?$/.test(word)).map(monthCalled);
  return months.length > 0 && months.every((month) => month !== undefined) ? months : undefined;
}

const listsMonths = (text: string): boolean => monthsIn(text) !== undefined;
const isMark = (text: string): boolean => isTick(text) || isNoTick(text);
const monthOver = ({ names }: SheetColumn) => names.map(monthCalled).find(Boolean);

export function monthColumnsOf(table: FoundTable): MonthColumn[] {
  const chosen = [...table.chosen.values()];
  const exported = Object.values(table.vocabulary).filter((rule) => rule.exportOnly);
  return table.columns.flatMap((column): MonthColumn | [] => {
    if (chosen.includes(column) || exported.some((rule) => fitOf(rule, column) > FIT.like)) return [];
    const [month, key, profile] = [monthOver(column), headingKey(column.heading), table.profileOf(column)];
    if (month) return profile.mostly(isMark) ? { column, month } : [];
    const isPlanned = (PLANNED.test(key) || namesWork(key)) && !NOT_PLANNED.test(key);
    return isPlanned && profile.mostly(listsMonths) ? { column } : [];
  });
}

/** Says which columns of months are read, and which are not although no field has them. */
export function notesOnMonths(table: FoundTable, read: readonly MonthColumn[], used: readonly SheetColumn[]): string[] {
  const listed = (columns: SheetColumn[]) => ({ headings: columns.map(({ heading }) => quoted(heading)).join(', ') });
  const unread = table.columns.filter((column) => {
    const profile = table.profileOf(column);
    return !used.includes(column) && profile.filled > 0 && (monthOver(column) ?? profile.mostly(listsMonths));
  });
  const notes: string[] = [];
  if (read.length > 0)
    notes.push(t('The months of service are read from {headings}.', listed(read.map(({ column }) => column))));
  if (unread.length > 0) notes.push(t('No plan is made from the months in {headings}.', listed(unread)));
  return notes;
}

/** Gives a row its `months`, and the interval between them if it has none of its own. */
export function gatherMonths(listed: ListedRow, { cells }: SheetRow, columns: readonly MonthColumn[]): void {
  const found = new Set<number>();
  const written: string[] = [];
  let isWhole = true;
  for (const { column, month } of columns) {
    const text = textIn(cells[column.place]);
    if (!text || isNoTick(text)) continue;
    const ticked = month && isTick(text);
    const named = ticked ? [month] : monthsIn(text);
    named?.forEach((each) => found.add(each));
    isWhole &&= !!named;
    written.push(ticked ? column.heading : month ? `${column.heading}: ${text}` : text);
  }
  if (written.length === 0) return;
  const months = [...found].sort((a, b) => a - b);
  const step = MONTHS_IN_YEAR / months.length;
  const interval = intervalKey({ intervalDays: null, intervalMonths: step, intervalHours: null, intervalKm: null });
  const isEven = isWhole && months.every((month, at) => month === (months[0] ?? 0) + at * step);
  if (isEven && (listed.cells.interval ?? interval) === interval) {
    Object.assign(listed.cells, { interval, months: months.join() });
    return;
  }
  const text = written.join(', ');
  const why = coded('row.unevenMonths', 'The months {text} do not fit one interval, so no plan follows them', {
    text: quoted(text),
  });
  (listed.unread ??= []).push({ field: 'interval', text, why });
}

/** When work is next due in one of a row's `months`. */
export function dueInMonths(months: string, today: CalendarDate): CalendarDate | undefined {
  const wanted = months.split(',').map(Number);
  const dates = Array.from({ length: MONTHS_IN_YEAR + 1 }, (_, at) => addMonths(`${today.slice(0, 8)}${DUE_DAY}`, at));
  return dates.find((date) => date >= today && wanted.includes(Number(date.slice(5, 7))));
}
