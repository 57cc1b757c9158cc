import { t, type AnswerValue, type ChecklistStep, type Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useAddPhoto } from '../attachments/useAddPhoto';
import { useChanges } from '../useChanges';

/** Asks what is wrong before a step is failed. Gives null if the person backs out. */
export function useFailureNote(): (step: ChecklistStep) => Promise<string | null> {
  const { ask } = useFeedback();
  return (step) =>
    ask({
      title: step.text,
      message: t('A failed step opens a corrective order.'),
      label: t('What is wrong? (optional)'),
      optional: true,
      confirm: t('Mark as failed'),
      danger: true,
    });
}

/** The ways to answer one step of an order's checklist. */
export function useAnswer(orderId: string, step: ChecklistStep) {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const askWhatIsWrong = useFailureNote();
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
      const note = await askWhatIsWrong(step);
      if (note !== null) await give('fail', note);
    },
    async photograph() {
      const photoId = await addPhoto();
      if (photoId) await give(photoId);
    },
  };
}
