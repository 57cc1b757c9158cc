import { t, type MadeLink } from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { makeSignInLink } from '../../services/people';
import { shareText } from '../../services/share-text';

/** A one-time link for a member. It is kept only while it is shown. */
export function useSignInLink(userId: string) {
  const workspace = useWorkspace();
  const { toast } = useFeedback();
  const [made, setMade] = useState<MadeLink>();
  return {
    made,
    async make() {
      // The invitation may still be in the queue.
      await workspace.syncNow();
      setMade(await makeSignInLink(userId));
    },
    async share() {
      if (made && (await shareText(made.link)) === 'copied') toast(t('Link copied'));
    },
    hide: () => setMade(undefined),
  };
}
