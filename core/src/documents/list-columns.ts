import { sumOf } from '../values/money';
import { naturalKey } from '../values/text';
import type { Cell, Column, Table } from './table';

/** One column of a list: what a table shows, sorts and adds up, and what an export holds. */
export interface ListColumn<Item> extends Column {
  /** Its name in an address, and in a remembered choice of columns. */
  id: string;
  value(item: Item): Cell | undefined;
  /** What it sorts by, where that is not its value. */
  rank?(item: Item): Cell | undefined;
  /** Its first sort is from high to low. */
  highestFirst?: boolean;
  summed?: boolean;
  /** For money that may not be in the organisation's currency. */
  currencyOf?(item: Item): string;
}

export interface ListOrder<Item> {
  column: ListColumn<Item>;
  descending: boolean;
}

/** An address names an order by a column's id, with a minus before it for the reverse. */
export function orderNamed<Item>(columns: readonly ListColumn<Item>[], sort = ''): ListOrder<Item> | undefined {
  const reversed = sort.startsWith('-');
  const column = columns.find(({ id }) => id === sort.slice(Number(reversed)));
  return column && { column, descending: reversed !== !!column.highestFirst };
}

type Key = string | number;

function rankOf<Item>(column: ListColumn<Item>, item: Item): Key | null {
  const rank = column.rank ? column.rank(item) : column.value(item);
  return rank === '' ? null : (rank ?? null);
}

const keyOf = ({ kind }: Column, rank: Key): Key =>
  typeof rank === 'number' || kind === 'date' ? rank : naturalKey(rank);

/** Blanks go last either way, and equals keep their order. */
export function sortedList<Item>(items: readonly Item[], { column, descending }: ListOrder<Item>): Item[] {
  // Rows share values, so only the distinct ones are sorted.
  const blanks: Item[] = [];
  const byRank = new Map<Key | null, Item[]>([[null, blanks]]);
  const byKey = new Map<Key, Item[]>();
  for (const item of items) {
    const rank = rankOf(column, item);
    let alike = byRank.get(rank);
    if (!alike) {
      const key = keyOf(column, rank as Key);
      alike = byKey.get(key) ?? [];
      byKey.set(key, alike);
      byRank.set(rank, alike);
    }
    alike.push(item);
  }
  const distinct = [...byKey.keys()];
  const keys = typeof distinct[0] === 'number' ? new Float64Array(distinct as number[]).sort() : distinct.sort();
  const sorted: Item[] = [];
  for (const key of descending ? keys.reverse() : keys) for (const item of byKey.get(key) as Item[]) sorted.push(item);
  return sorted.concat(blanks);
}

/** Agrees with `sortedList`. */
export function compareRows<Item>({ column, descending }: ListOrder<Item>, a: Item, b: Item): number {
  const [first, second] = [rankOf(column, a), rankOf(column, b)];
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  const [x, y] = [keyOf(column, first), keyOf(column, second)];
  return x === y ? 0 : x < y === descending ? 1 : -1;
}

/** The sum of each column that has one, by its id. Amounts in several currencies have none. */
export function listTotals<Item>(items: readonly Item[], columns: readonly ListColumn<Item>[]) {
  const totals = new Map<string, { sum: number; currency?: string }>();
  for (const { id, summed, value, currencyOf } of columns) {
    if (!summed) continue;
    const [currency, another] = new Set(currencyOf && items.map(currencyOf));
    if (!another) totals.set(id, { sum: sumOf(items, value as (item: Item) => number | null), currency });
  }
  return totals;
}

export const listTable = <Item>(items: readonly Item[], columns: readonly ListColumn<Item>[]): Table => ({
  columns,
  rows: items.map((item) => columns.map((column) => column.value(item) ?? null)),
});
