import { coded, t, type PreventivePlan } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../useChanges';

export function useSkipWork(): (plan: PreventivePlan) => Promise<void> {
  const { ask } = useFeedback();
  const { perform } = useChanges();
  return async ({ id, occurrence }) => {
    const reason = await ask({
      title: t('Skip this service?'),
      message: t("The plan moves on with no work recorded. A skip counts against compliance and can't be undone."),
      label: t('Reason'),
      suggestions: [t('Not in use'), t('No access'), t('No parts')],
      confirm: t('Skip service'),
      danger: true,
    });
    if (reason)
      await perform(t(coded('compliance.skipped', 'Skipped')), ['preventivePlan skip', id, { occurrence, reason }]);
  };
}
