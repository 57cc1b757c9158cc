import type { Intent } from '../../commands/make-op';
import type { Reader } from '../../records/types';
import type { AnswerValue } from '../checklists/answers';
import { checklistOf, type ChecklistLine } from '../checklists/order-checklist';
import type { ChecklistStep } from '../checklists/steps';
import { stepsOfService } from '../preventive/covered-steps';
import type { PreventivePlan } from '../preventive/model';
import { openOrderOf } from '../preventive/occurrences';

export interface StepAnswer {
  step: ChecklistStep;
  value: AnswerValue | null;
  note?: string | null;
}

/** The steps of a plan's current job, also before its order has opened. */
export function linesOfJob(db: Reader, plan: PreventivePlan): ChecklistLine[] {
  const order = openOrderOf(db, plan);
  return order ? checklistOf(db, order) : stepsOfService(db, plan).map((step) => ({ step, answer: undefined }));
}

/** A tick or a verdict. "All pass" never makes up a number, a text or a photo. */
export const isPassable = ({ kind }: ChecklistStep): boolean => kind === 'tick' || kind === 'passFail';

export const passOf = (step: ChecklistStep): StepAnswer => ({ step, value: step.kind === 'tick' || 'pass' });

/** What "All pass" answers: every tick and verdict that has no answer yet. */
export const passesFor = (lines: readonly ChecklistLine[]): StepAnswer[] =>
  lines.filter(({ step, answer }) => !answer && isPassable(step)).map(({ step }) => passOf(step));

/** What must be asked for before the next machine comes up. */
export const stepsToAsk = (lines: readonly ChecklistLine[]): ChecklistStep[] =>
  lines
    .filter(({ step, answer }) => !answer && !isPassable(step) && (step.required || step.kind !== 'text'))
    .map(({ step }) => step);

// The queue lives in a few megabytes, so an answer carries no more of its step than it needs.
const asSeen = ({ text, kind, min, max, unit }: ChecklistStep) =>
  kind === 'number' ? { text, kind, min, max, unit } : { text, kind };

export const checkOf = (
  { id, occurrence }: PreventivePlan,
  answers: readonly StepAnswer[],
  rest: { partly?: true; reading?: number | null } = {},
): Intent => [
  'preventivePlan check',
  id,
  {
    occurrence,
    answers: answers.map(({ step, value, note }) => ({ stepId: step.id, value, note, step: asSeen(step) })),
    ...rest,
  },
];
