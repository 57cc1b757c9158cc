import { isWholePlan, t, type Saved, type SelectedWork, type WorkChange } from '@fmm/core';
import { CheckField } from '../form/fields';
import { Callout } from '../ui/Callout';

export interface WorkSheetProps {
  work: readonly SelectedWork[];
  apply: (change: WorkChange) => Promise<Saved>;
  onClose: () => void;
}

/** Tells how far a change reaches into the plans of the selected jobs, and offers the form's `withPlans`. */
export function PlanReach({ work }: Pick<WorkSheetProps, 'work'>) {
  const unopened = work.filter((each) => each.plan && !each.order && !isWholePlan(each)).length;
  return (
    <>
      {work.some(({ plan, order }) => plan && order) && (
        <CheckField name="withPlans" label={t('Their plans too')} hint={t('So that later jobs follow.')} />
      )}
      {unopened > 0 && (
        <Callout>
          {t(
            '{count, plural, one {# job has no order yet, so its plan changes, with all of its jobs.} other {# jobs have no order yet, so their plans change, with all of their jobs.}}',
            { count: unopened },
          )}
        </Callout>
      )}
    </>
  );
}
