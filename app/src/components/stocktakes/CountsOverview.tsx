import { campaignList, closedUnitsText, missingAssetCount, t, unitsOfCampaign } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useWidthClass } from '../../theme';
import { RecordRow, TableRows } from '../ui/RecordRow';
import { ShortList } from '../ui/ShortList';
import { progressBadge } from './campaign-rows';

/** What goes above the list of counts: the campaigns, and the assets that are still missing. */
export function CountsOverview() {
  const db = useRecords();
  const nav = useNav();
  const missing = missingAssetCount(db);
  const campaigns = campaignList(db)
    .map((campaign) => ({ campaign, units: unitsOfCampaign(db, campaign, db.actor) }))
    .filter(({ units }) => units.length > 0);
  const { rail } = useWidthClass();
  return (
    <TableRows value={rail}>
      {campaigns.length > 0 && (
        <ShortList items={campaigns} first={2}>
          {({ campaign: { id, name, closedAt }, units }) => (
            <RecordRow
              key={id}
              icon="flag"
              tone="violet"
              title={name}
              subtitle={closedUnitsText(units)}
              badges={[progressBadge(closedAt ? 'closed' : 'open')]}
              pending={db.isPending('campaign', id)}
              onPress={() => nav.navigate('Campaign', { id })}
            />
          )}
        </ShortList>
      )}
      {missing > 0 && (
        <RecordRow
          icon="search"
          tone="red"
          title={t('{count, plural, one {# asset is} other {# assets are}} still missing', { count: missing })}
          onPress={() => nav.navigate('Assets', { status: 'missing' })}
        />
      )}
    </TableRows>
  );
}
