import { moveAnyway, permittedMove, t, type QueuedOp } from '@fmm/core';
import type { Action } from '../../types/look';
import { newId } from '../../utils/new-id';
import { useAttention } from '../sync/useAttention';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';
import { moveOutcome } from './useMove';

/** Gives the button that makes a lost move again, if the asset can still go there. */
export function useMoveAnyway(): (entry: QueuedOp) => Action | undefined {
  const db = useRecords();
  const { allows, perform } = useChanges();
  const { discard } = useAttention();
  return (entry) => {
    const again = moveAnyway(db, entry);
    const move = again && permittedMove(db, again, newId());
    if (!move || !allows(move)) return undefined;
    const onPress = async () => {
      if (await perform(moveOutcome(move, t('Asset moved')), move)) await discard(entry.key);
    };
    return { label: t('Move anyway'), icon: 'swap-horizontal', kind: 'primary', onPress };
  };
}
