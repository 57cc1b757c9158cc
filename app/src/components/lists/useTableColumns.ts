import { sumOf } from '@fmm/core';
import { useMemo } from 'react';
import { usePreference } from '../../hooks/usePreference';
import { useGrowth } from '../../theme';
import type { ListLayout, ShownColumn } from '../../types/listing';
import { mainColumn } from './columns';

const WIDTHS = { main: 190, text: 130, date: 150, money: 140, number: 100, percent: 90 };
const NO_CHOICE: string[] = [];

export type SizedColumn<Item> = ShownColumn<Item> & { width: number };

/**
 * The columns of a table with this much room. The usual ones give way from the right until the rest fit.
 * Those that a person chose all stay, and scroll sideways, unless the table is `squeezed` by an open record.
 */
export function useTableColumns<Item>({ name, columns }: ListLayout<Item>, room: number, squeezed: boolean) {
  const [chosen, choose] = usePreference<string[]>(`columns.${name}`, NO_CHOICE);
  const growth = useGrowth();
  const shown = useMemo((): SizedColumn<Item>[] => {
    const main = mainColumn(columns);
    const least = (column: ShownColumn<Item>) =>
      growth * (column.width ?? WIDTHS[column === main ? 'main' : (column.kind ?? 'text')]);
    let kept = columns.filter(
      (each) => each === main || (chosen.length > 0 ? chosen.includes(each.id) : !each.optional),
    );
    if (squeezed || chosen.length === 0) {
      const spare = kept.filter((each) => each !== main).sort((a, b) => Number(!a.stays) - Number(!b.stays));
      for (const last of spare.reverse()) if (sumOf(kept, least) > room) kept = kept.filter((each) => each !== last);
    }
    // Room to spare goes to words, which can be of any length.
    const share = (column: ShownColumn<Item>) => (column === main ? 3 : column.kind || column.id === 'number' ? 0 : 1);
    const extra = Math.max(0, room - sumOf(kept, least)) / sumOf(kept, share);
    return kept.map((column) => ({
      ...column,
      main: column === main,
      width: Math.floor(least(column) + extra * share(column)),
    }));
  }, [columns, chosen, room, squeezed, growth]);
  return { shown, choose, reset: chosen.length > 0 && (() => choose(NO_CHOICE)) };
}

export type TableColumns<Item> = ReturnType<typeof useTableColumns<Item>>;
