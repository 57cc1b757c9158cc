import type { QueuedOp, Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';

/** Sends a refused change again with other values, after the questions that its own form would have asked. */
export function useAmend({ key, op }: QueuedOp): (values: object) => Promise<Saved> {
  const workspace = useWorkspace();
  const { device } = workspace;
  const { confirm, toast } = useFeedback();
  return async (values) => {
    // A jump that was confirmed was that of the old reading.
    const asTyped = { ...op, payload: 'confirmJump' in values ? { ...values, confirmJump: false } : values };
    const asConfirmed = { ...op, payload: { ...values, confirmJump: true } };
    const objection = device.objection(asTyped);
    const jump = objection && !device.objection(asConfirmed) ? [objection] : [];
    const amended = jump.length > 0 ? asConfirmed : asTyped;
    for (const message of [...jump, ...device.doubts([amended])]) {
      const meant = await confirm({ title: 'Is this right?', message, confirm: 'Yes, save it' });
      if (!meant) return { saved: false, reason: message };
    }
    const result = await device.amend(key, amended.payload);
    if (result.saved) {
      toast('Change saved again');
      void workspace.syncNow();
    }
    return result;
  };
}
