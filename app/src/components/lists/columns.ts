import { assetCount, cellText, t, unitName, type CalendarDate, type Reader } from '@fmm/core';
import type { ListRows } from '../../hooks/lists/useListRows';
import type { ShownColumn } from '../../types/listing';
import type { BadgeLook, Optional } from '../../types/look';
import { dotted, present } from '../../utils/lists';

export const AMOUNT = { kind: 'money', highestFirst: true, summed: true } as const;
export const TALLY = { kind: 'number', highestFirst: true, summed: true } as const;
export const PAST_DAY = { kind: 'date', highestFirst: true } as const;
/** For words with a date in them, such as "Vence em 29 de mar. de 2027". */
export const DUE_WORDS = { fullWidth: 220 } as const;

export const statusColumn = <Item>(badges: (item: Item) => Optional<BadgeLook>, width = 150): ShownColumn<Item> => ({
  id: 'status',
  title: t('Status'),
  width,
  stays: true,
  badges,
  value: (item) => dotted(...present(badges(item)).map(({ label }) => label)),
});

export const unitColumn = <Item>(db: Reader, unitIdOf: (item: Item) => string): ShownColumn<Item> => ({
  id: 'unit',
  title: t('Unit'),
  width: 160,
  onCard: true,
  value: (item) => unitName(db, unitIdOf(item)),
});

/** A paper's number, which the server gives it. A card names the paper instead. */
export const numberColumn = <Item extends { number: number | null }>(
  onCard?: (item: Item) => string,
): ShownColumn<Item> => ({
  id: 'number',
  title: t('Number'),
  width: 88,
  highestFirst: true,
  onCard,
  value: ({ number }) => number,
  text: ({ number }) => (number === null ? null : `#${number}`),
});

export const mainColumn = <Item>(columns: readonly ShownColumn<Item>[]) =>
  (columns.find(({ main }) => main) ?? columns[0]) as ShownColumn<Item>;

export const textOf = <Item>(column: ShownColumn<Item>, item: Item, currency: string): string =>
  column.text
    ? (column.text(item) ?? '')
    : cellText(column.value(item) ?? null, column.kind, column.currencyOf?.(item) ?? currency);

export const isPending = <Item extends { id: string }>({ db, layout }: ListRows<Item>, { id }: Item): boolean =>
  !!layout.entity && db.isPending(layout.entity, id);

/** How many assets a paper lists. */
export const linesColumn = <Item extends { lines: readonly unknown[] }>(): ShownColumn<Item> => ({
  id: 'assets',
  title: t('Assets'),
  ...TALLY,
  value: ({ lines }) => lines.length,
  onCard: ({ lines }) => assetCount(lines.length),
});

export const dateColumn = <Item>(value: (item: Item) => CalendarDate | null): ShownColumn<Item> => ({
  id: 'date',
  title: t('Date'),
  ...PAST_DAY,
  onCard: true,
  value,
});
