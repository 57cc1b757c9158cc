import { openCounts, seesCounts, t, unitName } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useNav } from '../useNav';
import { useRecords, useRoleMay } from '../useRecords';

export function useStocktakesHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const mayCount = useRoleMay()('stocktake scan');
  if (!seesCounts(db.actor)) return {};
  const open = openCounts(db);
  const only = open.length === 1 ? open[0] : undefined;
  const look = { icon: 'barcode', tone: 'green' } as const;
  const showAll = () => nav.navigate('Stocktakes');
  return {
    rows: [
      mayCount &&
        open.length > 0 && {
          ...look,
          label: t('{count, plural, one {# count} other {# counts}} under way', { count: open.length }),
          detail: open
            .map(({ unitId }) => unitName(db, unitId))
            .slice(0, 3)
            .join(', '),
          onPress: only ? () => nav.navigate('Stocktake', { id: only.id }) : showAll,
        },
    ],
    tiles: [
      {
        ...look,
        label: t('Counts'),
        detail: t('Check what a unit holds'),
        group: 'assets',
        opens: 'Stocktakes',
        waiting: mayCount ? open.length : 0,
      },
    ],
  };
}
