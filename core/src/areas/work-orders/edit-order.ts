import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { EVERYONE_BUT_VIEWERS, MANAGERS } from '../../records/roles';
import type { Actor } from '../../records/types';
import { isCalendarDate, toInstant, type Instant } from '../../values/dates';
import * as field from '../../values/fields';
import { endOfDay } from '../../values/zones';
import { checkAssignment, isManager, isVehicleDefect } from './access';
import { PRIORITIES, TARGETS, WORK_KINDS, type Target, type WorkOrder } from './model';
import { isUnfinished, openOrder } from './order-writes';
import { LONGEST_TITLE } from './service-title';
import { storedDescription, storedTitle } from './system-text';
import { needTarget } from './targets';

const TITLE_LENGTH = coded('order.titleLength', 'Title must be 3 to 120 characters long');
const ONLY_DEFECTS = coded('order.onlyDefects', 'A driver can only report a defect on a vehicle');

const chooseTarget = (type: Target): Message =>
  coded(
    'order.chooseTarget',
    '{type, select, asset {Choose the asset} vehicle {Choose the vehicle} other {Choose the equipment}}',
    { type },
  );

const orderFields = {
  title: field
    .text('Title', Infinity)
    .test(
      'length',
      TITLE_LENGTH,
      (title) => title == null || (title.trim().length >= 3 && title.trim().length <= LONGEST_TITLE),
    ),
  description: field.text('Description', field.LONG_TEXT).nullable(),
  unitId: field.id('Unit'),
  location: field.text('Location', 200).nullable(),
  priority: field.choice('Priority', PRIORITIES),
  targetType: field.choice('Linked to', ['none', ...TARGETS] as const),
  targetId: field
    .id('Linked record')
    .nullable()
    .when('targetType', ([type], id) => (TARGETS.includes(type) ? id.nonNullable(chooseTarget(type)) : id)),
  contractId: field.id('Contract').nullable(),
  dueAt: field.dateOrInstant('Due date').nullable(),
};

type Place = Pick<WorkOrder, 'unitId' | 'targetType' | 'targetId'>;

/** An order on an asset, a machine or a vehicle is wherever that is, whichever unit was asked for. */
function placeOf(ctx: Context, { unitId, targetType = 'none', targetId }: Partial<Place>): Place {
  if (targetType === 'none') {
    if (targetId) reject('order.targetTypeMissing', 'Say whether the order is about an asset, equipment or a vehicle');
    return {
      targetType,
      targetId: null,
      unitId: ctx.needOwnUnit(unitId ?? reject('order.unitMissing', 'Unit is required')).id,
    };
  }
  const target = needTarget(ctx, targetType, targetId);
  return { targetType, targetId: target.id, unitId: ctx.needOwnUnit(target.unitId).id };
}

function dueInstant(ctx: Context, typed: string | null | undefined): Instant | null | undefined {
  if (!typed) return typed === undefined ? undefined : null;
  return isCalendarDate(typed) ? endOfDay(typed, ctx.organisation.timeZone) : toInstant(typed);
}

/**
 * Opens an order, which the server numbers. It needs a unit or a target, whose unit it then takes. `assigneeId`,
 * `contractId` and a preventive `type` are for managers. A driver can open orders only on vehicles.
 * @param dueAt A date means the end of that day, in the organisation's time zone.
 */
export const createOrder = command({
  act: phrase('open a work order'),
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.shape({
    ...orderFields,
    title: orderFields.title.required(),
    type: field.choice('Type', WORK_KINDS),
    status: field.choice('Status', ['open'] as const),
    assigneeId: field.id('Assignee').nullable(),
  }),
  run(ctx, id, payload) {
    const { type = 'corrective', targetType = 'none', assigneeId = null, contractId = null } = payload;
    if (ctx.actor.role === 'driver' && !isVehicleDefect({ type, targetType })) reject(ONLY_DEFECTS);
    if (type === 'preventive' && !isManager(ctx.actor))
      reject('order.managersOpenPreventive', 'Only a manager or a plan can open a preventive order');
    if (contractId) ctx.need('contract', contractId);
    const order = openOrder(ctx, id, {
      ...placeOf(ctx, payload),
      title: payload.title.trim(),
      description: payload.description ?? '',
      location: payload.location ?? null,
      priority: payload.priority ?? 'medium',
      dueAt: dueInstant(ctx, payload.dueAt) ?? null,
      type,
      assigneeId,
      contractId,
    });
    if (assigneeId) checkAssignment(ctx, order, assigneeId);
  },
});

/** Whether this person, who sees the order, may change its details. */
export const mayEditOrder = (actor: Actor, order: WorkOrder): boolean =>
  isManager(actor) ||
  actor.role === 'technician' ||
  (actor.role === 'driver' && isVehicleDefect(order) && order.createdBy === actor.id);

/**
 * Changes an order's details. A plan's order keeps its target and due date. A driver can edit only their own defects.
 */
export const updateOrder = command({
  act: phrase('edit a work order'),
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.shape(orderFields),
  run(ctx, id, { title, description, dueAt: typedDue, location, priority, contractId, ...asked }) {
    const order = ctx.need('workOrder', id);
    if (!mayEditOrder(ctx.actor, order))
      reject('order.defectNotYours', 'A driver can only edit a defect that they reported');
    const { unitId = order.unitId, targetType = order.targetType } = asked;
    const { targetId = targetType === order.targetType ? order.targetId : null } = asked;
    const relinked = targetType !== order.targetType || targetId !== order.targetId;
    const displaced = relinked || unitId !== order.unitId;
    const dueAt = dueInstant(ctx, typedDue);

    if (displaced && !isUnfinished(order))
      reject('order.closedStays', "A closed order can't be moved or linked to something else");
    if (displaced && !relinked && order.targetId)
      reject(
        'order.staysWithTarget',
        '{type, select, asset {This order stays with its asset} vehicle {This order stays with its vehicle} other {This order stays with its equipment}}',
        { type: order.targetType },
      );
    if (relinked && order.planId) reject('order.planOrderStays', "A plan's order can't be linked to something else");
    if (order.planId && dueAt !== undefined && dueAt !== order.dueAt)
      reject('order.dateNeedsPostponing', 'Postpone this order to change its date');
    if (ctx.actor.role === 'driver' && targetType !== 'vehicle') reject(ONLY_DEFECTS);
    if (contractId !== undefined && contractId !== order.contractId) {
      if (!isManager(ctx.actor)) reject('order.managersChangeContract', 'Only a manager can change the contract');
      if (contractId) ctx.need('contract', contractId);
    }
    ctx.update('workOrder', id, {
      ...(displaced && placeOf(ctx, { unitId, targetType, targetId })),
      ...(title !== undefined && title.trim() !== order.title && storedTitle(title.trim())),
      ...(description !== undefined && description !== order.description && storedDescription(description ?? '')),
      location,
      priority,
      contractId,
      dueAt,
    });
  },
});

/**
 * Deletes an order, unless it belongs to a plan, has a maintenance record, or is named by a budget or an expense. Its
 * number is not used again.
 */
export const deleteOrder = command({
  act: phrase('delete a work order'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const order = ctx.need('workOrder', id);
    const [records, budgets, expenses] = (['maintenanceRecord', 'budget', 'expense'] as const).map(
      (entity) => ctx.find(entity, 'workOrderId', id).length,
    );
    if (order.planId)
      reject('order.belongsToPlan', "This order belongs to a plan, so it can be cancelled but can't be deleted");
    if (records)
      reject(
        'order.inHistory',
        "This order is part of a maintenance history, so it can't be deleted unless it is reopened",
      );
    if (budgets) reject('order.inBudget', "A budget names this order, so it can't be deleted");
    if (expenses) reject('order.inExpense', "An expense names this order, so it can't be deleted");
    ctx.remove('workOrder', id);
  },
});
