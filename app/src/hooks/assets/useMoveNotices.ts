import { assetCount, countLines, groupBy, t, transferTitle, unitName, type Intent, type MoveNotice } from '@fmm/core';
import type { HomeRow } from '../../types/home';
import { dotted } from '../../utils/lists';
import { useChanges } from '../useChanges';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

/** Home's rows for this person's moves that did not hold: one for each asset overtaken, and each transfer refused. */
export function useMoveNotices(): HomeRow[] {
  const nav = useNav();
  const db = useRecords();
  const { perform } = useChanges();

  const rowOf = ({ assetId, label, fromUnitId, toUnitId, transferId }: MoveNotice): Omit<HomeRow, 'tone'> => {
    const [from, to] = [unitName(db, fromUnitId), unitName(db, toUnitId)];
    const transfer = db.get('transfer', transferId);
    if (transferId) {
      return {
        label: t('{unit} refused {assets}', {
          unit: to,
          assets: transfer ? assetCount(countLines(transfer).refused) : label,
        }),
        detail: dotted(transfer && transferTitle(transfer), t('What was refused stays with {from}', { from })),
        icon: 'hand-left-outline',
        onPress: () => nav.navigate('Transfer', { id: transferId }),
      };
    }
    return {
      label: t('Your move of {label} was overtaken', { label }),
      detail:
        from === to
          ? t('You lent it to {from}. A later move left it there for good.', { from })
          : t('You moved it to {from}. A later move took it to {to}.', { from, to }),
      icon: 'git-compare-outline',
      onPress: () => nav.navigate('Asset', { id: assetId }),
    };
  };

  const bySubject = groupBy(db.find('moveNotice', 'userId', db.actor.id), (each) => each.transferId ?? each.assetId);
  return [...bySubject.values()].map((notices) => {
    const dismissals = notices.map(({ id }): Intent => ['moveNotice delete', id, {}]);
    const action = { label: t('Got it'), onPress: () => perform(t('Notice cleared'), ...dismissals) };
    return { ...rowOf(notices.at(-1) as MoveNotice), tone: 'amber', action };
  });
}
