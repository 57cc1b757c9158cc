import { mixed } from 'yup';
import { command, reaction, type Reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import type { WorkOrder } from '../work-orders/model';
import { needOrderForNote } from '../work-orders/notes';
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
function stepAnswered(ctx: Context, order: WorkOrder, stepId: string, seen: TypedStep | undefined): ChecklistStep {
  const listed = stepsOfOrder(ctx, order).find(({ id }) => id === stepId);
  const [shown] = seen && order.planId ? withStepDefaults([{ ...seen, id: stepId }]) : [];
  const same = !shown || (shown.text === listed?.text && shown.kind === listed.kind);
  return (same ? listed : shown) ?? reject('checklist.noSuchStep', "This step is not on the order's checklist");
}

const answerStep = command({
  act: phrase('answer a checklist step'),
  roles: MAINTAINERS,
  payload: field.shape({
    stepId: field.filledText('Step', 64).required(),
    /** Null takes the answer back. */
    value: answerValue.nullable().defined(),
    note: field.text('Note', 1000).nullable(),
    step: stepSchema.optional().default(undefined),
  }),
  run(ctx, orderId, { stepId, value, note: typedNote, step: seen }) {
    const id = answerId(orderId, stepId);
    const earlier = ctx.get('checklistAnswer', id);
    const order = needOrderForNote(ctx, orderId);
    const step = stepAnswered(ctx, order, stepId, seen);
    if (earlier && order.status === 'done')
      conflict('checklist.orderFinished', 'This order is finished. A manager must reopen it to change an answer.');
    if (earlier && earlier.userId !== ctx.actor.id && earlier.answeredAt > ctx.now)
      conflict('checklist.answeredSince', 'Someone else has answered "{step}" since, so their answer stands', {
        step: earlier.stepText,
      });
    if (value === null) {
      withdrawCorrective(ctx, order, stepId);
      if (earlier) ctx.remove('checklistAnswer', id);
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
  },
});

export const checklistCommands = { 'workOrder answer': answerStep };

const answerGoesWithItsPhoto = reaction('attachment', (ctx, photo, before) => {
  if (photo.parentType !== 'workOrder' || !photo.deletedAt || before?.deletedAt) return;
  const answers = ctx.find('checklistAnswer', 'workOrderId', photo.parentId);
  if (ctx.get('workOrder', photo.parentId)?.status === 'done') return;
  for (const { id, kind, value } of answers)
    if (kind === 'photo' && value === photo.id) ctx.remove('checklistAnswer', id);
});

export const checklistReactions: Reaction[] = [answerGoesWithItsPhoto];
