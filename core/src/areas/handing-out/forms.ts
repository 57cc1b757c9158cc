import * as field from '../../values/fields';
import { planFields } from '../preventive/plan-draft';

const { priority, contractId, estimatedMinutes, leadDays, workingDaysOnly } = planFields;

/** Not every selection needs a reason, so the form says whether this one does. */
const reasonFields = {
  needsReason: field.flag('Reason'),
  reason: field
    .filledText('Reason', 300)
    .when('needsReason', ([needed], reason) => (needed ? reason.required() : reason.nullable())),
};

/** What the sheets that change many things at once ask for. Each op that comes of it is checked again by itself. */
export const TOGETHER_FORMS = {
  assign: field.shape({ assigneeId: field.text('Assignee').required(), withPlans: field.flag('Their plans too') }),
  postpone: field.shape({ to: field.date('New date').required(), ...reasonFields }),
  stop: field.shape(reasonFields),
  edit: field.shape({ priority, contractId, estimatedMinutes, leadDays, workingDaysOnly }),
};
