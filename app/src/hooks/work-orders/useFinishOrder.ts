import { t, type Intent, type Meter, type Saved, type WorkOrder } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { newId } from '../../utils/new-id';
import { useJumpQuestion } from '../meters/useJumpQuestion';
import { useChanges } from '../useChanges';
import { useToday } from '../useToday';

export interface Finishing {
  note: string | null;
  doneAt: string | null;
  reading: number | null;
}

/** Saves the closing note and the status together, or neither. */
export function useFinishOrder(
  { id, status }: WorkOrder,
  meter: Meter | undefined,
): (typed: Finishing) => Promise<Saved> {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const today = useToday();
  const askAboutJump = useJumpQuestion();
  return async ({ note, doneAt, reading }) => {
    const refusal = meter && reading !== null && (await askAboutJump(meter, reading, doneAt)).refusal;
    if (refusal) return { saved: false, reason: refusal };
    const comment: Intent[] = note?.trim() ? [['comment create', newId(), { workOrderId: id, text: note }]] : [];
    const step = { from: status, to: 'done', doneAt: doneAt === today ? null : doneAt, reading } as const;
    const result = await save(...comment, ['workOrder status', id, step]);
    if (result.saved) toast(t('Order finished'));
    return result;
  };
}
