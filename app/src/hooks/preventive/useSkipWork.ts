import type { PreventivePlan } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../useChanges';

export function useSkipWork(): (plan: PreventivePlan) => Promise<void> {
  const { ask } = useFeedback();
  const { perform } = useChanges();
  return async ({ id, occurrence }) => {
    const reason = await ask({
      title: 'Skip this service?',
      message: "The plan moves on with no work recorded. A skip counts against compliance and can't be undone.",
      label: 'Reason',
      suggestions: ['Not in use', 'No access', 'No parts'],
      confirm: 'Skip service',
      danger: true,
    });
    if (reason) await perform('Skipped', ['preventivePlan skip', id, { occurrence, reason }]);
  };
}
