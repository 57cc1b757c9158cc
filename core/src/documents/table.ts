import { formatMoney, formatNumber, formatPercent, shortDate } from '../language/formats';

/** `money` cells hold cents, `date` cells a calendar date and `percent` cells 0 to 100. */
export type CellKind = 'text' | 'number' | 'money' | 'date' | 'percent';
export type Cell = string | number | null;

export interface Column {
  title: string;
  kind?: CellKind;
}

/** An array will do. A long table makes each row only when it is shown or exported. */
export interface Rows {
  readonly length: number;
  slice(start?: number, end?: number): (readonly Cell[])[];
}

/** Figures that a screen, a CSV file and a printed page all show alike. */
export interface Table {
  title?: string;
  columns: readonly Column[];
  /** How the printed width is shared among the columns, where tables that follow each other should line up. */
  shares?: readonly number[];
  /** It is printed in small type, as a table with many columns is. */
  small?: boolean;
  rows: Rows;
  /** How many rows there are in all, where `rows` may be only the first of them. */
  rowCount?: number;
  totals?: readonly Cell[];
  /** Where its money is not in the organisation's currency. */
  currency?: string;
}

export const isNumeric = ({ kind }: Column): boolean => kind === 'number' || kind === 'money' || kind === 'percent';

export function cellText(cell: Cell, kind: CellKind | undefined, currency: string): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return kind === 'date' && /^\d{4}-\d\d-\d\d$/.test(cell) ? shortDate(cell) : cell;
  if (kind === 'money') return formatMoney(cell, currency);
  return kind === 'percent' ? formatPercent(cell) : formatNumber(cell);
}
