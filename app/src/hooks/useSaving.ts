import { phrase, t, type Intent, type Op, type Saved } from '@fmm/core';
import { useCallback } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useWorkspace } from '../context/WorkspaceContext';

const NOT_STORED = phrase(
  'This device could not store the change. Free some space, or sync what is waiting, and try again.',
);

/** What every save does, with files or without: it asks about likely slips, stores, and starts a sync. */
export function useSaving(): (intents: readonly (Intent | Op)[], store: () => Promise<Saved>) => Promise<Saved> {
  const workspace = useWorkspace();
  const { confirm } = useFeedback();
  return useCallback(
    async (intents, store) => {
      if (workspace.device.state.homeOnly) await workspace.device.readWhole();
      for (const message of workspace.device.doubts(intents)) {
        const meant = await confirm({ title: t('Is this right?'), message, confirm: t('Yes, save it') });
        if (!meant) return { saved: false, reason: message };
      }
      const result = await store().catch((): Saved => ({ saved: false, reason: t(NOT_STORED) }));
      if (result.saved) workspace.syncAfterChange();
      return result;
    },
    [workspace, confirm],
  );
}
