import { command, reaction, type Reaction } from '../../commands/command';
import { conflict } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import { needOrderForNote } from '../work-orders/notes';
import { answerId } from './answers';
import { givenAnswer, putAnswer, stepAnswered } from './give-answer';

/**
 * Answers one step of the order's checklist. A failed step opens a corrective order, and null takes an answer back. It
 * writes one `checklistAnswer` for each order and step. It is a `conflict` once the order is done, or if a colleague
 * has given a later answer.
 * @param stepId A step in the `checklist` of the `planOccurrence` that has the order's id.
 * @param value `true` for a tick, `"pass"` or `"fail"`, a number, a text, or the id of an image attached to the order.
 * @param step The step as the sender saw it. It is used only if the order has no step with that id, text and kind.
 */
const answerStep = command({
  act: phrase('answer a checklist step'),
  roles: MAINTAINERS,
  payload: givenAnswer,
  run(ctx, orderId, given) {
    const earlier = ctx.get('checklistAnswer', answerId(orderId, given.stepId));
    const order = needOrderForNote(ctx, orderId);
    const step = stepAnswered(ctx, order, given.stepId, given.step);
    if (earlier && order.status === 'done')
      conflict('checklist.orderFinished', 'This order is finished. A manager must reopen it to change an answer.');
    if (earlier && earlier.userId !== ctx.actor.id && earlier.answeredAt > ctx.now)
      conflict('checklist.answeredSince', 'Someone else has answered "{step}" since, so their answer stands', {
        step: earlier.stepText,
      });
    putAnswer(ctx, order, step, given);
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
