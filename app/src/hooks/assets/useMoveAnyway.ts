import { moveAnyway, t, type QueuedOp } from '@fmm/core';
import type { Action } from '../../types/look';
import { useAttention } from '../sync/useAttention';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

/** Gives the button that makes a lost move again, if the asset can still go there. */
export function useMoveAnyway(): (entry: QueuedOp) => Action | undefined {
  const db = useRecords();
  const { allows, perform } = useChanges();
  const { discard } = useAttention();
  return (entry) => {
    const move = moveAnyway(db, entry);
    if (!move || !allows(move)) return undefined;
    const onPress = async () => {
      if (await perform(t('Asset moved'), move)) await discard(entry.key);
    };
    return { label: t('Move anyway'), icon: 'swap-horizontal', kind: 'primary', onPress };
  };
}
