import type { Intent, Saved } from '@fmm/core';
import { useContext, useMemo } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { PastContext } from '../context/PastContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { useSaving } from './useSaving';

export interface Changes {
  /** Saves all of the changes or none, after asking about likely slips. For forms, which show a refusal themselves. */
  save(...intents: Intent[]): Promise<Saved>;
  /** Saves, and tells the person how it went. For buttons. */
  perform(done: string, ...intents: Intent[]): Promise<boolean>;
  /** Why the rules would refuse this change right now, or null. */
  objection(intent: Intent): string | null;
  allows(intent: Intent): boolean;
}

export function useChanges(): Changes {
  const workspace = useWorkspace();
  const { toast } = useFeedback();
  const saving = useSaving();
  const past = useContext(PastContext).records;
  return useMemo(() => {
    const save: Changes['save'] = (...intents) => saving(intents, () => workspace.device.submit(intents));
    return {
      save,
      async perform(done, ...intents) {
        const result = await save(...intents);
        toast(result.saved ? done : result.reason, { failure: !result.saved });
        return result.saved;
      },
      objection: (intent) => workspace.device.objection(intent, past),
      allows: (intent) => workspace.device.objection(intent, past) === null,
    };
  }, [workspace, toast, saving, past]);
}
