import { t, type AnswerValue, type ChecklistStep, type Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useAddPhoto } from '../attachments/useAddPhoto';
import { useChanges } from '../useChanges';

/** The ways to answer one step of an order's checklist. */
export function useAnswer(orderId: string, step: ChecklistStep) {
  const { save } = useChanges();
  const { ask, toast } = useFeedback();
  const addPhoto = useAddPhoto('workOrder', orderId);
  const submit = (value: AnswerValue | null, note?: string | null): Promise<Saved> =>
    save(['workOrder answer', orderId, { stepId: step.id, value, note, step }]);
  // The answer shows in its place, so only a failure needs a word.
  const give = async (value: AnswerValue | null, note?: string) => {
    const result = await submit(value, note);
    if (!result.saved) toast(result.reason, { failure: true });
  };
  return {
    submit,
    give,
    async fail() {
      const note = await ask({
        title: step.text,
        message: t('A failed step opens a corrective order.'),
        label: t('What is wrong? (optional)'),
        optional: true,
        confirm: t('Mark as failed'),
        danger: true,
      });
      if (note !== null) await give('fail', note);
    },
    async photograph() {
      const photoId = await addPhoto();
      if (photoId) await give(photoId);
    },
  };
}
