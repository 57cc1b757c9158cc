import { isStuck, seesEveryUnit } from '@fmm/core';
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
  if (!refused && (!wasHere || seesEveryUnit(db.actor.role))) return <NotFound what="Asset" />;
  return (
    <PageFrame title="Asset">
      {refused ? (
        <EmptyState
          icon="alert-circle-outline"
          title="It was not registered"
          message={refused.reason ?? ''}
          action={{ label: 'Review my change', onPress: () => nav.navigate('NeedsAttention') }}
        />
      ) : (
        <EmptyState
          icon="paper-plane-outline"
          title="It has left your units"
          message="This device keeps only the assets of the units where you work."
          action={{ label: 'Scan another', onPress: () => nav.popTo('Scan') }}
        />
      )}
    </PageFrame>
  );
}
