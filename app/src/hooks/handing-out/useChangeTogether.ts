import { sortOut, t, type Saved, type SelectedWork, type SortedOut, type WorkChange } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useChanges } from '../useChanges';

const byReason = ({ leftOut }: SortedOut): string =>
  leftOut.map(({ reason, names }) => [reason, ...names.map((name) => `• ${name}`)].join('\n')).join('\n\n');

/** Saves a change for all of the work that can take it, once the person has seen what can't. */
export function useChangeTogether(): (work: readonly SelectedWork[], change: WorkChange) => Promise<Saved> {
  const { device } = useWorkspace();
  const { confirm, toast } = useFeedback();
  const { save } = useChanges();
  return async (work, change) => {
    const sorted = sortOut(work, change, (intents) => device.objections(intents));
    const { intents, changed, leftOut } = sorted;
    if (changed === 0) {
      const reasons = leftOut.map(({ reason }) => reason);
      return { saved: false, reason: [t('Nothing was changed.'), ...reasons.slice(0, 3)].join('\n') };
    }
    const goesOn =
      leftOut.length === 0 ||
      (await confirm({
        title: t("{count, plural, one {# can't be changed} other {# can't be changed}}", {
          count: work.length - changed,
        }),
        message: byReason(sorted),
        confirm: t('{count, plural, one {Change the other one} other {Change the other #}}', { count: changed }),
      }));
    if (!goesOn) return { saved: false, reason: t('Nothing was changed.') };
    const result = await save(...intents);
    if (result.saved) toast(t('Changed {changed, number} of {total, number}', { changed, total: work.length }));
    return result;
  };
}
