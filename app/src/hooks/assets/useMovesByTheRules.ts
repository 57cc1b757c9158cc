import { moveIn, NEEDS_APPROVAL, NEEDS_RECEIPT, permittedMove, t, wayToMove, type QueuedOp } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { Action } from '../../types/look';
import { newId } from '../../utils/new-id';
import { useAttention } from '../sync/useAttention';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';
import { moveOutcome } from './useMove';

const BY_THE_RULES = [NEEDS_APPROVAL.code, NEEDS_RECEIPT.code];

/** For moves that met a rule which their device had not heard of: the button that sends them all as it asks. */
export function useMovesByTheRules(entries: readonly QueuedOp[]): Action | false {
  const db = useRecords();
  const { device } = useWorkspace();
  const { save } = useChanges();
  const { toast } = useFeedback();
  const { discard } = useAttention();
  const way = wayToMove(db);
  const moves = entries.flatMap((entry) => {
    const move = BY_THE_RULES.includes(entry.reasonCode ?? '') && moveIn(entry.op);
    return move ? { key: entry.key, move } : [];
  });
  if (way === 'direct' || moves.length === 0) return false;

  const onPress = async () => {
    const [replaced, problems]: [string[], string[]] = [[], []];
    let outcome = '';
    for (const { key, move } of moves) {
      const intent = permittedMove(db, move, newId());
      // A transfer keeps its place in the queue, ahead of the signatures that wait for it.
      const isSameOp = intent[0] === move[0];
      const result = await (isSameOp ? device.amend(key, intent[2]) : save(intent));
      if (!result.saved) problems.push(result.reason);
      else if (!isSameOp) replaced.push(key);
      outcome = moveOutcome(intent, t('Asset moved'));
    }
    await discard(...replaced);
    toast(problems[0] ?? outcome, { failure: problems.length > 0 });
  };
  return { label: way === 'request' ? t('Send request') : t('Send with receipt'), kind: 'primary', onPress };
}
