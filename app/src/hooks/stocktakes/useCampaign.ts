import {
  campaignDocument,
  campaignResult,
  seesEveryUnit,
  unitsOfCampaign,
  type Campaign,
  type CampaignResult,
} from '@fmm/core';
import { useMemo } from 'react';
import type { PastInView } from '../../context/PastContext';
import { askHistory } from '../../services/history';
import { useAsked } from '../history/useAsked';
import { useOrganisation, useRecords } from '../useRecords';

/**
 * A campaign's units, and for those who see them all its combined result. That is worked out here while the device
 * has every count's lines, and by the server once some have left.
 */
export function useCampaign(campaign: Campaign) {
  const db = useRecords();
  const organisation = useOrganisation();
  const { id, version } = campaign;
  const units = useMemo(() => unitsOfCampaign(db, campaign, db.actor), [db, campaign]);
  const seesAll = seesEveryUnit(db.actor.role);
  const needed = seesAll && units.some(({ count }) => count && !db.hasDetails('stocktake', count.id));
  const here = useMemo(
    () => (seesAll && !needed ? campaignResult(db, campaign) : undefined),
    [db, campaign, seesAll, needed],
  );
  const { answer, ...fetching } = useAsked({
    key: ['campaign', id, version, units.map(({ count }) => [count?.id, count?.version])],
    ask: () => askHistory('campaign', { id }),
    needed,
  });
  const past: PastInView = { ...fetching, gaps: ['countResults'], leftOut: 0 };
  const result: CampaignResult | undefined = here ?? answer;
  return { units, result, past, paper: result && (() => campaignDocument(db, campaign, result, organisation)) };
}
