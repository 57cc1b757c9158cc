import { cellText, type Cell, type CellKind, type Column, type Table } from '../../documents/table';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import { sumOf } from '../../values/money';
import { compareText } from '../../values/text';
import type { Organisation } from '../organisation/model';
import { unitName } from '../organisation/names';
import type { Period } from './period';

export interface ReportFilter extends Period {
  unitId?: string;
  /** Only the movement log narrows by person. */
  userId?: string;
}

interface ReportSetting extends Pick<Organisation, 'timeZone' | 'currency'> {
  today: CalendarDate;
}

/** A number with its name. `text` is the number as people read it. */
export interface Figure {
  label: string;
  value: number;
  text: string;
}

export interface Report {
  totals: Figure[];
  chart: { title: string; bars: Figure[] };
  tables: (Table & { title: string })[];
}

export type ReportTable = Report['tables'][number];
export type ComputeReport = (db: Reader, filter: ReportFilter, setting: ReportSetting) => Report;

const figure = (label: string, value: number, kind: CellKind, currency = ''): Figure => ({
  label,
  value,
  text: cellText(value, kind, currency),
});

export const countFigure = (label: string, count: number): Figure => figure(label, count, 'number');

export const moneyFigure = (label: string, cents: number, currency: string): Figure =>
  figure(label, cents, 'money', currency);

export const inUnit = ({ unitId }: ReportFilter, candidate: string | null): boolean => !unitId || candidate === unitId;

const MOST_BARS = 8;

/** The largest bars, with the rest as one, so that the chart still adds up to the whole. */
export function largestBars(
  values: readonly (readonly [label: string, value: number])[],
  toFigure: (label: string, value: number) => Figure,
): Figure[] {
  const ranked = values.filter(([, value]) => value > 0).sort((a, b) => b[1] - a[1]);
  const shown = ranked.length > MOST_BARS ? ranked.slice(0, MOST_BARS - 1) : ranked;
  const rest = ranked.slice(shown.length);
  const others = toFigure(
    t('{count, plural, one {# other} other {# others}}', { count: rest.length }),
    sumOf(rest, ([, value]) => value),
  );
  return [...shown.map(([label, value]) => toFigure(label, value)), ...(rest.length > 0 ? [others] : [])];
}

/** Adds a row of totals under every column of numbers or money. */
export function withTotals(table: ReportTable & { rows: readonly Cell[][] }): ReportTable {
  const totals = table.columns.map(({ kind }, at): Cell => {
    if (kind === 'number' || kind === 'money') return sumOf(table.rows, (row) => row[at] as number | null);
    return at === 0 ? t('Total') : null;
  });
  return { ...table, totals };
}

interface Listing<Item> extends Pick<ReportTable, 'title' | 'columns'> {
  items: readonly Item[];
  row: (item: Item) => Cell[];
  /** The sum of the last column. */
  totalCents: number;
}

/** A table with a row for each of very many records, of which a screen shows only the first. */
export const listing = <Item>({ items, row, totalCents, ...table }: Listing<Item>): ReportTable => ({
  ...table,
  rows: { length: items.length, slice: (start, end) => items.slice(start, end).map(row) },
  totals: [t('Total'), ...table.columns.slice(2).map(() => null), totalCents],
});

/** Keeps one running tally for each key. */
export class Tallies<Tally, Key = string> extends Map<Key, Tally> {
  constructor(private readonly start: () => Tally) {
    super();
  }

  of(key: Key): Tally {
    let tally = this.get(key);
    if (!tally) this.set(key, (tally = this.start()));
    return tally;
  }
}

/** Values kept by unit id, in the order of the units' names. A filter keeps only its own unit. */
export const byUnitName = <T>(
  db: Reader,
  values: ReadonlyMap<string, T>,
  filter?: ReportFilter,
): [name: string, value: T][] =>
  [...values]
    .filter(([id]) => !filter || inUnit(filter, id))
    .map(([id, value]): [string, T] => [unitName(db, id), value])
    .sort((a, b) => compareText(a[0], b[0]));

export const textColumns = (...titles: string[]): Column[] => titles.map((title) => ({ title }));

export const moneyColumns = (...titles: string[]): Column[] => titles.map((title) => ({ title, kind: 'money' }));

export const numberColumns = (...titles: string[]): Column[] => titles.map((title) => ({ title, kind: 'number' }));
