import { sumOf } from '@fmm/core';
import type { ShownColumn } from '../../types/listing';
import { mainColumn } from './columns';

const WIDTHS = { main: 190, text: 130, date: 150, money: 140, number: 100, percent: 90 };
/** How much of its width a column of words gives up before another column has to go. */
const SLACK = 0.2;

export type SizedColumn<Item> = ShownColumn<Item> & { width: number; fullWidth: number };

/** Each column at its usual width, for text that is `growth` times the usual size. */
export function sizedColumns<Item>(columns: readonly ShownColumn<Item>[], growth: number): SizedColumn<Item>[] {
  return columns.map((column) => {
    const main = column === mainColumn(columns);
    const width = column.width ?? WIDTHS[main ? 'main' : (column.kind ?? 'text')];
    return { ...column, main, width: growth * width, fullWidth: growth * (column.fullWidth ?? width) };
  });
}

const holdsWords = <Item>({ kind, badges, id }: SizedColumn<Item>) =>
  !kind && !badges && id !== 'number' && id !== 'tag';
const slackOf = <Item>(column: SizedColumn<Item>) => (holdsWords(column) && !column.main ? SLACK * column.width : 0);
const lackOf = <Item>({ width, fullWidth }: SizedColumn<Item>) => fullWidth - width;
const shareOf = <Item>(column: SizedColumn<Item>) => (column.main ? 3 : column.kind || column.id === 'number' ? 0 : 1);

/** Those that fit: the main one, the one sorted by, those that stay (badges first), then the rest. */
export function fitting<Item>(columns: readonly SizedColumn<Item>[], room: number, sortedBy?: string) {
  const turn = ({ main, id, stays, badges }: SizedColumn<Item>) =>
    [main, id === sortedBy, stays && badges, stays, true].findIndex(Boolean);
  const taken = new Set<SizedColumn<Item>>();
  for (const column of [...columns].sort((a, b) => turn(a) - turn(b))) {
    const least = column.width - slackOf(column);
    if (least > room && !column.main) continue;
    room -= least;
    taken.add(column);
  }
  return columns.filter((column) => taken.has(column));
}

function sharing<Item>(columns: readonly SizedColumn<Item>[], spare: number, weightOf: typeof slackOf) {
  const each = spare && spare / sumOf(columns, weightOf);
  return columns.map((column) => ({ ...column, width: Math.floor(column.width + each * weightOf(column)) }));
}

/** Widens or narrows the columns towards this room. */
export function stretched<Item>(columns: readonly SizedColumn<Item>[], room: number): SizedColumn<Item>[] {
  const spare = Math.max(room - sumOf(columns, ({ width }) => width), -sumOf(columns, slackOf));
  if (spare < 0) return sharing(columns, spare, slackOf);
  const lacking = Math.min(spare, sumOf(columns, lackOf));
  return sharing(sharing(columns, lacking, lackOf), spare - lacking, shareOf);
}
