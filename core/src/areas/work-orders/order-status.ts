import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { refuseIfStatusChanged } from '../../commands/status-marks';
import { coded, phrase, type Message } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import type { Actor } from '../../records/types';
import * as field from '../../values/fields';
import { checkAssignment, isManager, MANAGERS_ASSIGN, mayCarryOut } from './access';
import { cancelOrder, checkedWork, finishingDoubt, finishOrder, reopenOrder } from './closing';
import { finishLate, isLateFinish } from './late-finish';
import { needHeldOrder, orderInSight, whatBecameOf } from './late-work';
import { ORDER_STATUS_NAMES, ORDER_STATUSES, type OrderStatus, type WorkOrder } from './model';
import { isUnfinished, recordStatusChange, setOrderStatus } from './order-writes';

export type OrderMove = 'assign' | 'start' | 'pause' | 'resume' | 'finish' | 'cancel' | 'reopen';

const MOVES: Record<OrderStatus, Partial<Record<OrderStatus, OrderMove>>> = {
  open: { assigned: 'assign', cancelled: 'cancel' },
  assigned: { in_progress: 'start', cancelled: 'cancel' },
  in_progress: { waiting: 'pause', done: 'finish', cancelled: 'cancel' },
  waiting: { in_progress: 'resume', done: 'finish', cancelled: 'cancel' },
  done: { in_progress: 'reopen' },
  cancelled: {},
};

const mayTake = (actor: Actor, order: WorkOrder): boolean =>
  actor.role === 'technician' && order.type === 'preventive' && !order.assigneeId;

function whyNot(actor: Actor, order: WorkOrder, move: OrderMove): Message | undefined {
  if (isManager(actor)) return undefined;
  if (move === 'assign') return mayTake(actor, order) ? undefined : MANAGERS_ASSIGN;
  if (move === 'cancel') return coded('order.managersCancel', 'Only a manager can cancel an order');
  if (move === 'reopen') return coded('order.managersReopen', 'Only a manager can reopen an order');
  if (mayCarryOut(actor, order)) return undefined;
  return coded(
    'order.notYours',
    'Only its assignee or a manager can {move, select, start {start} pause {pause} resume {resume} other {finish}} this order',
    { move },
  );
}

/** The status moves that this person may make now. */
export const movesFor = (actor: Actor, order: WorkOrder): OrderMove[] =>
  Object.values(MOVES[order.status]).filter((move) => !whyNot(actor, order, move));

/** Whether this person may hand over, or take over, an order that is already approved. */
export const mayReassign = (actor: Actor, order: WorkOrder): boolean =>
  order.status !== 'open' && isUnfinished(order) && (isManager(actor) || mayTake(actor, order));

const statusWord = (status: OrderStatus): Message =>
  coded(
    'orderStatus.inSentence',
    '{status, select, open {open} assigned {assigned} in_progress {in progress} waiting {waiting} done {done} other {cancelled}}',
    { status },
  );

function needMove(ctx: Context, order: WorkOrder, from: OrderStatus, to: OrderStatus): OrderMove {
  if (order.status !== from) {
    conflict(
      'order.changedBefore',
      'This order was changed to "{status}" before your change to "{wanted}" arrived, so it keeps that status',
      { status: ORDER_STATUS_NAMES[order.status], wanted: ORDER_STATUS_NAMES[to] },
    );
  }
  const move =
    MOVES[from][to] ??
    reject('order.noSuchMove', "An order can't go from {from} to {to}", { from: statusWord(from), to: statusWord(to) });
  const refusal = whyNot(ctx.actor, order, move);
  if (refusal) reject(refusal);
  refuseIfStatusChanged(ctx, order);
  return move;
}

/**
 * Takes an order from `open` to `assigned`, on to `in_progress`, to `waiting` and back, and from either to `done`.
 * Managers assign it, cancel it before it is done, and reopen it to `in_progress`. A technician works on their own
 * orders, and can take an open preventive one. Finishing needs a comment or a photo, and an answer to each required
 * step. It adds a `maintenanceRecord` to the order's target, and moves its plan on.
 * @param from The status that the sender saw. If the order has another, the answer is `conflict`.
 * @param assigneeId On assigning; by default, the sender.
 * @param reason Needed for `waiting`, and to cancel a preventive order.
 * @param doneAt When the work was done, if not at the op's `createdAt`.
 * @param reading The meter at finishing, which joins its log. Without it, the meter is taken as it stands.
 */
export const changeOrderStatus = command({
  act: phrase("change an order's status"),
  roles: MAINTAINERS,
  payload: field.shape({
    from: field.choice('Current status', ORDER_STATUSES).required(),
    to: field.choice('New status', ORDER_STATUSES).required(),
    assigneeId: field.id('Assignee').nullable(),
    reason: field.text('Reason', 500).nullable(),
    doneAt: field.dateOrInstant('Date done').nullable(),
    reading: field.decimal('Reading', 0, 100_000_000).nullable(),
  }),
  weighsOwnConflicts: true,
  run(ctx, id, { from, to, assigneeId: chosen, ...details }) {
    const held = needHeldOrder(ctx, id);
    const reason = details.reason?.trim() || null;
    if (to === 'done' && isLateFinish(ctx, held, from)) return finishLate(ctx, held, { ...details, reason });

    const order = orderInSight(ctx, held);
    if (held.lost === 'reassigned' && !isManager(ctx.actor)) conflict(whatBecameOf(ctx, held));
    const move = needMove(ctx, order, from, to);
    if (move === 'finish') {
      finishOrder(ctx, order, checkedWork(ctx, order, order.assigneeId ?? ctx.actor.id, details), reason);
    } else if (move === 'cancel') {
      cancelOrder(ctx, order, reason);
    } else if (move === 'reopen') {
      reopenOrder(ctx, order, reason);
    } else if (move === 'assign') {
      const assigneeId = chosen ?? ctx.actor.id;
      checkAssignment(ctx, order, assigneeId);
      setOrderStatus(ctx, order, to, { reason, assigneeId });
    } else {
      if (!reason && move === 'pause') reject('order.pauseNeedsReason', 'Give a reason for pausing');
      setOrderStatus(ctx, order, to, { reason });
    }
  },
  doubt: (ctx, id, { to, doneAt }) =>
    to === 'done' ? finishingDoubt(ctx, needHeldOrder(ctx, id).order, { doneAt }) : null,
});

/**
 * Hands an unfinished order to an active technician of its unit, or to a manager. An open order becomes `assigned`, and
 * any other keeps its status. A technician can only take a preventive order that nobody has.
 */
export const reassignOrder = command({
  act: phrase('hand over a work order'),
  roles: MAINTAINERS,
  payload: field.shape({ assigneeId: field.id('Assignee').required() }),
  run(ctx, id, { assigneeId }) {
    const held = needHeldOrder(ctx, id);
    const order = orderInSight(ctx, held);
    const { status } = order;
    if (!isUnfinished(order))
      conflict('order.alreadyClosed', 'This order is already {status}', { status: statusWord(status) });
    if (held.lost && order.assigneeId && !isManager(ctx.actor)) conflict(whatBecameOf(ctx, held));
    checkAssignment(ctx, order, assigneeId);
    if (status === 'open') {
      setOrderStatus(ctx, order, 'assigned', { assigneeId });
    } else if (assigneeId !== order.assigneeId) {
      recordStatusChange(ctx, { parentType: 'workOrder', parentId: id, from: status, to: status, assigneeId });
      ctx.update('workOrder', id, { assigneeId });
    }
  },
});
