import { readingProblem, type Meter } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useRecords } from '../useRecords';

interface JumpAnswer {
  confirmJump: boolean;
  /** Why the reading must not be saved, if the person backed out. */
  refusal?: string;
}

/** Asks about a reading that is far above the last one, as most of those are slips of the thumb. */
export function useJumpQuestion(): (meter: Meter, value: number) => Promise<JumpAnswer> {
  const db = useRecords();
  const { clock } = useWorkspace().device;
  const { confirm } = useFeedback();
  return async (meter, value) => {
    const problem = readingProblem(db, meter, value, clock.now());
    if (problem?.kind !== 'jump') return { confirmJump: false };
    const { message } = problem;
    const confirmJump = await confirm({ title: 'Is this reading right?', message, confirm: 'Confirm reading' });
    return confirmJump ? { confirmJump } : { confirmJump, refusal: message };
  };
}
