import type { ReactNode } from 'react';
import type { ListAddress } from '../../hooks/lists/useListAddress';
import type { ListRows } from '../../hooks/lists/useListRows';
import type { Selection } from '../../hooks/useSelection';
import type { PillsProps } from '../ui/Pills';

/** What stands between a list's title and its rows, from top to bottom. */
export interface ListControls {
  /** How the record that the list belongs to stands. */
  summary?: ReactNode;
  address?: Pick<ListAddress, 'query' | 'setQuery' | 'filters' | 'clear'>;
  /** The search field's placeholder. */
  search?: string;
  /** The list's main division, as a rule by status. `name` is its filter in the address. */
  views?: PillsProps<string> & { name?: string };
  /** Pills. */
  filters?: ReactNode;
  /** Notices, or a calendar. */
  children?: ReactNode;
}

/** What the frame gives to its table, or to its cards. */
export interface ListBody<Item> {
  title: string;
  rows: ListRows<Item>;
  groupOf?: (item: Item) => string;
  /** Given where rows can be selected. */
  selection?: Selection;
  /** What pressing an item does, if anything. */
  opener: (item: Item) => (() => void) | undefined;
  empty: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

export function headingOver<Item>({ rows: { items }, groupOf }: ListBody<Item>, index: number): string | undefined {
  const [before, item] = [items[index - 1], items[index]];
  const group = item && groupOf?.(item);
  return before && groupOf?.(before) === group ? undefined : group;
}

/** Makes a `LongList` take more rows as it is scrolled. */
export const scrolledRows = <Item extends { id: string }>({ rows, onEndReached }: ListBody<Item>) => ({
  data: rows.items,
  keyExtractor: ({ id }: Item) => id,
  onEndReached: rows.showMore ?? onEndReached,
  onEndReachedThreshold: rows.showMore && 5,
});
