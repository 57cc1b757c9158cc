import { custodianName, handoverTitle, t, unitName, userName, type CustodyEvent } from '@fmm/core';
import type { TimelineEntry } from '../../components/ui/Timeline';
import { dotted, present } from '../../utils/lists';
import { useFormat } from '../useFormat';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

/** Gives the line in a history for a change of custodian or of head. */
export function useCustodyEntry(): (event: Omit<CustodyEvent, 'kind' | 'at'>) => TimelineEntry {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  return ({ change, holderId, headOfUnitId, formerId }) => {
    const handover = db.get('handover', change.handoverId);
    const isOwn = 'assetId' in change;
    return {
      key: change.id,
      icon: 'id-card',
      tone: holderId ? 'amber' : 'grey',
      title: holderId ? t('In the care of {name}', { name: custodianName(db, holderId) }) : t("In nobody's care"),
      detail: present([
        headOfUnitId && t('As head of {unit}', { unit: unitName(db, headOfUnitId) }),
        formerId && t('Until then with {name}', { name: custodianName(db, formerId) }),
        isOwn && change.handoverId && !handover && handoverTitle({ number: change.handoverNumber }),
      ]).join('\n'),
      byline: dotted(userName(db, change.createdBy), format.time(change.at)),
      pending: db.isPending(isOwn ? 'custodyChange' : 'headChange', change.id),
      action: handover && { label: handoverTitle(handover), onPress: () => nav.push('Handover', { id: handover.id }) },
    };
  };
}
