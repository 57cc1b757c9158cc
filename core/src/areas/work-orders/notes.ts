import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { EVERYONE_BUT_VIEWERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { mayAddNotes } from './access';
import { needHeldOrder, tellManagers } from './late-work';
import type { WorkOrder } from './model';

/**
 * The order for a comment, a photo or an answer. What someone made offline while they could work
 * on the order is kept even if it has since been cancelled, withdrawn or moved out of their sight,
 * and the managers are told. So the order that this gives may be a deleted one.
 */
export function needOrderForNote(ctx: Context, orderId: string): WorkOrder {
  const { order, lost } = needHeldOrder(ctx, orderId);
  if (!mayAddNotes(ctx.actor, order))
    reject('order.notesOnlyOnDefects', 'A driver can only add to defects on vehicles');
  // Anyone in the unit may add notes to a colleague's order.
  if (lost && lost !== 'reassigned') tellManagers(ctx, order, lost);
  return order;
}

/** Adds a comment to an order. */
export const createComment = command({
  act: phrase('comment'),
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.shape({
    workOrderId: field.id('Work order').required(),
    text: field.filledText('Comment', field.LONG_TEXT).required(),
  }),
  run(ctx, id, { workOrderId, text }) {
    needOrderForNote(ctx, workOrderId);
    ctx.create('comment', id, { workOrderId, userId: ctx.actor.id, text: text.trim() });
  },
});

/** Clears the managers' notice that someone's work reached an order late. */
export const dismissNotice = command({
  act: phrase('dismiss a notice'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    // Two managers may dismiss the same one.
    if (!ctx.source.get('notice', id)?.deletedAt) ctx.remove('notice', id);
  },
});
