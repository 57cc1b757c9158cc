import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded } from '../../language/message';
import type { SourceReader } from '../../records/reader';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import { canSee } from '../../records/scope';
import type { Actor, Source } from '../../records/types';
import { compareText } from '../../values/text';
import type { User } from '../organisation/model';
import type { WorkOrder } from './model';

export const isManager = (actor: Actor): boolean => MANAGERS.includes(actor.role);

export const isVehicleDefect = (order: Pick<WorkOrder, 'type' | 'targetType'>): boolean =>
  order.targetType === 'vehicle' && order.type === 'corrective';

/** Whether this person, who sees the order, may add comments and files to it. */
export const mayAddNotes = (actor: Actor, order: WorkOrder): boolean =>
  MAINTAINERS.includes(actor.role) || (actor.role === 'driver' && isVehicleDefect(order));

/** Whether this person may start, pause and finish the order. */
export const mayCarryOut = (actor: Actor, order: WorkOrder): boolean =>
  isManager(actor) || (actor.role === 'technician' && order.assigneeId === actor.id);

export const canBeAssigned = (source: Source, user: User, order: WorkOrder): boolean =>
  user.active && MAINTAINERS.includes(user.role) && canSee(source, user, 'workOrder', order);

export const MANAGERS_ASSIGN = coded('order.managersAssign', 'Only a manager can assign this order');

/** Assigning is the approval, which a plan has already given to its own orders. */
export function checkAssignment(ctx: Context, order: WorkOrder, assigneeId: string): void {
  if (!isManager(ctx.actor)) {
    if (order.type !== 'preventive') reject(MANAGERS_ASSIGN);
    if (assigneeId !== ctx.actor.id) reject('order.takeForYourself', 'You can only take an order for yourself');
    if (order.assigneeId && order.assigneeId !== assigneeId) reject('order.taken', 'Someone else has taken this order');
  }
  const user = ctx.need('user', assigneeId);
  if (!canBeAssigned(ctx.source, user, order)) {
    reject(
      'order.badAssignee',
      'An order can only go to an active technician of its unit, a manager or an administrator',
    );
  }
}

/** The people whom this order can go to, by name. */
export const possibleAssignees = (db: SourceReader, order: WorkOrder): User[] =>
  db
    .all('user')
    .filter((user) => user.joinedAt && canBeAssigned(db.source, user, order))
    .sort((a, b) => compareText(a.displayName, b.displayName));
