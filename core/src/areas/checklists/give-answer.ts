import { mixed } from 'yup';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import * as field from '../../values/fields';
import type { WorkOrder } from '../work-orders/model';
import { answerId, judge, numberAnswer, textAnswer, type AnswerValue } from './answers';
import { openCorrective, withdrawCorrective } from './corrective-order';
import { stepsOfOrder } from './order-checklist';
import { stepSchema, withStepDefaults, type ChecklistStep, type TypedStep } from './steps';

const answerValue = mixed<AnswerValue>()
  .label(phrase('Answer').code)
  .test(
    'answer',
    coded('checklist.badAnswer', 'An answer is a tick, a number, or a text of up to 2,000 characters'),
    (value) =>
      value == null ||
      value === true ||
      [textAnswer, numberAnswer].some((kind) => kind.isValidSync(value, { strict: true })),
  );

/** A device that opened the order offline may have had another edition of the plan. Its answer keeps the step that it saw. */
export function stepAnswered(
  ctx: Context,
  order: WorkOrder,
  stepId: string,
  seen: TypedStep | undefined,
): ChecklistStep {
  const listed = stepsOfOrder(ctx, order).find(({ id }) => id === stepId);
  const [shown] = seen && order.planId ? withStepDefaults([{ ...seen, id: stepId }]) : [];
  const same = !shown || (shown.text === listed?.text && shown.kind === listed.kind);
  return (same ? listed : shown) ?? reject('checklist.noSuchStep', "This step is not on the order's checklist");
}

export const givenAnswer = field.shape({
  stepId: field.filledText('Step', 64).required(),
  /** Null takes the answer back. */
  value: answerValue.nullable().defined(),
  note: field.text('Note', 1000).nullable(),
  step: stepSchema.optional().default(undefined),
});

/** Writes or takes back a step's answer, with its corrective order. Whether it may be changed is for the caller to check. */
export function putAnswer(
  ctx: Context,
  order: WorkOrder,
  step: ChecklistStep,
  { value, note: typedNote }: { value: AnswerValue | null; note?: string | null },
): void {
  const [orderId, stepId] = [order.id, step.id];
  const id = answerId(orderId, stepId);
  if (value === null) {
    withdrawCorrective(ctx, order, stepId);
    if (ctx.get('checklistAnswer', id)) ctx.remove('checklistAnswer', id);
    return;
  }

  const verdict = judge(step, value);
  if (step.kind === 'photo') {
    const photo = ctx.get('attachment', verdict.value);
    if (photo?.parentId !== orderId || !photo.mime.startsWith('image/'))
      reject('checklist.needsOwnPhoto', '"{step}" needs a photo on this order', { step: step.text });
  }
  const note = typedNote?.trim() || null;
  const answer = {
    ...verdict,
    workOrderId: orderId,
    stepId,
    stepText: step.text,
    kind: step.kind,
    unit: step.unit,
    note,
    correctiveOrderId: verdict.failed
      ? openCorrective(ctx, order, step, verdict, note)
      : withdrawCorrective(ctx, order, stepId),
    userId: ctx.actor.id,
    answeredAt: ctx.now,
  };
  if (!ctx.revive('checklistAnswer', id, answer)) ctx.create('checklistAnswer', id, answer);
}
