import { campaignList, closedUnitsText, openCounts, seesCounts, t, unitName, unitsOfCampaign } from '@fmm/core';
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
  const campaignRows = campaignList(db).map((campaign) => {
    const units = mayCount && !campaign.closedAt ? unitsOfCampaign(db, campaign, db.actor) : [];
    return (
      units.some(({ progress }) => progress !== 'closed') &&
      ({
        icon: 'flag',
        tone: 'violet',
        label: campaign.name,
        detail: closedUnitsText(units),
        onPress: () => nav.navigate('Campaign', { id: campaign.id }),
      } as const)
    );
  });
  return {
    rows: [
      ...campaignRows,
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
