import { t, type QueuedOp, type Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useSaving } from '../useSaving';

/** Sends a refused change again with other values, after the questions that its own form would have asked. */
export function useAmend({ key, op }: QueuedOp): (values: object) => Promise<Saved> {
  const { device } = useWorkspace();
  const { confirm, toast } = useFeedback();
  const saving = useSaving();
  return async (values) => {
    // A jump that was confirmed was that of the old reading.
    const asTyped = { ...op, payload: 'confirmJump' in values ? { ...values, confirmJump: false } : values };
    const asConfirmed = { ...op, payload: { ...values, confirmJump: true } };
    const jump = device.objection(asConfirmed) ? null : device.objection(asTyped);
    if (jump && !(await confirm({ title: t('Is this reading right?'), message: jump, confirm: t('Confirm reading') })))
      return { saved: false, reason: jump };
    const amended = jump ? asConfirmed : asTyped;
    const result = await saving([amended], () => device.amend(key, amended.payload));
    if (result.saved) toast(t('Change saved again'));
    return result;
  };
}
