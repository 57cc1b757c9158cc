import { coded, type Message } from '../../language/message';
import type { Reader } from '../../records/types';
import { occurrenceOfOrder } from '../preventive/occurrences';
import type { WorkOrder } from '../work-orders/model';
import type { ChecklistAnswer } from './model';
import { withStepDefaults, type ChecklistStep } from './steps';

export interface ChecklistLine {
  step: ChecklistStep;
  answer: ChecklistAnswer | undefined;
}

/** The steps that the plan had when the order opened. */
export const stepsOfOrder = (db: Reader, order: WorkOrder): readonly ChecklistStep[] =>
  occurrenceOfOrder(db, order)?.checklist ?? [];

/** The order's steps with their answers, and then any answers to steps from another edition of the plan. */
export function checklistOf(db: Reader, order: WorkOrder): ChecklistLine[] {
  const answers = new Map(db.find('checklistAnswer', 'workOrderId', order.id).map((each) => [each.stepId, each]));
  const steps = stepsOfOrder(db, order);
  const others = [...answers.values()]
    .filter(({ stepId }) => !steps.some(({ id }) => id === stepId))
    .map(({ stepId, stepText, kind, unit }) => ({ id: stepId, text: stepText, kind, unit }));
  return [...steps, ...withStepDefaults(others)].map((step) => ({ step, answer: answers.get(step.id) }));
}

/** Why the order can't be finished yet, or null. */
export function checklistObstacle(db: Reader, order: WorkOrder): Message | null {
  const [first, ...rest] = checklistOf(db, order).filter(({ step, answer }) => step.required && !answer);
  if (!first) return null;
  const step = first.step.text;
  return rest.length === 0
    ? coded('checklist.stepUnanswered', 'Answer the required step "{step}" first', { step })
    : coded('checklist.stepsUnanswered', 'Answer the required steps first: "{step}" and {more, number} more', {
        step,
        more: rest.length,
      });
}
