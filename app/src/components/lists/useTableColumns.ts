import { useMemo } from 'react';
import type { ListRows } from '../../hooks/lists/useListRows';
import { usePreference } from '../../hooks/usePreference';
import { useGrowth } from '../../theme';
import { fitting, sizedColumns, stretched } from './fit-columns';

const NO_CHOICE: string[] = [];

/**
 * The columns of a table with this much room: those of the usual ones that fit, or else all that the person chose,
 * which may scroll sideways. While it is `squeezed` by an open record, those too must fit.
 */
export function useTableColumns<Item>(
  { layout: { name, columns }, order }: ListRows<Item>,
  room: number,
  squeezed: boolean,
) {
  const [chosen, choose] = usePreference(`columns.${name}`, NO_CHOICE);
  const growth = useGrowth();
  const isChosen = chosen.length > 0;
  const sortedBy = order?.column.id;
  const shown = useMemo(() => {
    const wanted = sizedColumns(columns, growth).filter(
      ({ id, main, optional }) => main || (isChosen ? chosen.includes(id) : !optional || id === sortedBy),
    );
    return stretched(isChosen && !squeezed ? wanted : fitting(wanted, room, sortedBy), room);
  }, [columns, chosen, isChosen, sortedBy, room, squeezed, growth]);
  return { all: columns, shown, choose, reset: isChosen && (() => choose(NO_CHOICE)) };
}

export type TableColumns<Item> = ReturnType<typeof useTableColumns<Item>>;
