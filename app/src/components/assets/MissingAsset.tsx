import { answerTo, isStuck, seesEveryUnit, t } from '@fmm/core';
import { useAttention } from '../../hooks/sync/useAttention';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { NotFound } from '../frames/NotFound';
import { PageFrame } from '../frames/PageFrame';
import { EmptyState } from '../ui/EmptyState';

/** Says why an asset is not on this device: the server refused it, it was sent away, or it was never here. */
export function MissingAsset({ id, wasHere }: { id: string; wasHere: boolean }) {
  const nav = useNav();
  const db = useRecords();
  const refused = useAttention().problems.find((entry) => isStuck(entry) && entry.creates.includes(id));
  if (!refused && (!wasHere || seesEveryUnit(db.actor.role))) return <NotFound entity="asset" />;
  return (
    <PageFrame title={t('Asset')}>
      {refused ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('It was not registered')}
          message={answerTo(refused)}
          action={{ label: t('Review my change'), onPress: () => nav.navigate('NeedsAttention') }}
        />
      ) : (
        <EmptyState
          icon="paper-plane-outline"
          title={t('It has left your units')}
          message={t('This device keeps only the assets of the units where you work.')}
          action={{ label: t('Scan another'), onPress: () => nav.popTo('Scan') }}
        />
      )}
    </PageFrame>
  );
}
