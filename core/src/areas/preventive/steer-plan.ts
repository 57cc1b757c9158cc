import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { MAINTAINERS, MANAGERS, SERVER_ONLY } from '../../records/roles';
import * as field from '../../values/fields';
import { cancelOrder } from '../work-orders/closing';
import { ALREADY_SETTLED, claimOrder, openForOfflineWork, orderOfPastWork } from './late-opening';
import { needMachine } from './machines';
import type { PreventivePlan } from './model';
import { currentOrderId, openOccurrenceOf, openOrderOf, plansOn, postponeReasonOf } from './occurrences';
import { originalDueDate } from './plan-due';
import { openPlanOrder } from './plan-orders';
import { reviewMachine, reviewPlan } from './review';

const occurrenceField = field.whole('Occurrence', 0, 1e9);

/** The plan, if it still stands at the occurrence that the author saw. */
function needPlanAt(ctx: Context, id: string, occurrence: number | undefined): PreventivePlan {
  const plan = ctx.need('preventivePlan', id);
  if ((occurrence ?? plan.occurrence) < plan.occurrence) conflict(ALREADY_SETTLED);
  if ((occurrence ?? plan.occurrence) > plan.occurrence)
    conflict('plan.earlierUnfinished', 'The service before this one is not finished');
  if (!plan.active && !openOrderOf(ctx, plan)) conflict('plan.isStopped', 'This plan has been stopped');
  return plan;
}

/**
 * Opens the order of a plan's current occurrence, also before it is due. It succeeds if the order exists, and revives a
 * withdrawn one. If the op was made before the plan was stopped or deleted, or before the sender lost sight of its
 * machine, their work still gets an order: a cancelled one, or one in the new unit.
 * @param occurrence The plan's `occurrence`.
 * @param starting Someone is starting the work. They then get an order for up to 30 days after such a change too.
 */
export const openPlan = command({
  act: phrase("open a plan's order"),
  roles: MAINTAINERS,
  payload: field.shape({ occurrence: occurrenceField.required(), starting: field.flag('Starting') }),
  run(ctx, id, opening) {
    const { occurrence, starting } = opening;
    const order =
      openForOfflineWork(ctx, id, opening) ??
      orderOfPastWork(ctx, ctx.need('preventivePlan', id), occurrence) ??
      openPlanOrder(ctx, needPlanAt(ctx, id, occurrence));
    if (starting) claimOrder(ctx, order.id);
  },
});

/** Asking first for all that an order is made from lets the server load it before the rules run, and not between runs. */
function askForOrderParts(ctx: Context, plan: PreventivePlan): void {
  plansOn(ctx, plan.targetId);
  openOccurrenceOf(ctx, plan);
  ctx.get('workOrder', currentOrderId(plan));
  ctx.get('user', plan.assigneeId);
  ctx.get('contract', plan.contractId);
  const machine = needMachine(ctx, plan);
  if ('assetId' in machine && machine.assetId) ctx.need('asset', machine.assetId);
}

export const catchUpPlan = command({
  act: phrase('run the scheduler'),
  roles: SERVER_ONLY,
  payload: field.nothing(),
  run(ctx, id) {
    const plan = ctx.need('preventivePlan', id);
    askForOrderParts(ctx, plan);
    reviewPlan(ctx, plan);
  },
});

/**
 * Leaves out a plan's next service, which counts against compliance and can't be undone.
 * @param occurrence The plan's `occurrence`. If the plan has moved past it, the answer is `conflict`.
 */
export const skipPlan = command({
  act: phrase('skip a service'),
  roles: MANAGERS,
  payload: field.shape({ occurrence: occurrenceField, reason: field.filledText('Reason', 300).required() }),
  run(ctx, id, { occurrence, reason }) {
    cancelOrder(ctx, openPlanOrder(ctx, needPlanAt(ctx, id, occurrence)), reason.trim());
  },
});

/**
 * Moves a plan's next service to the date `to`, once for each service. Compliance keeps the original date.
 * @param occurrence The plan's `occurrence`. If the plan has moved past it, the answer is `conflict`.
 */
export const postponePlan = command({
  act: phrase('postpone a service'),
  roles: MANAGERS,
  payload: field.shape({
    occurrence: occurrenceField,
    to: field.date('New date').required(),
    reason: field.filledText('Reason', 300).required(),
  }),
  run(ctx, id, { occurrence, to, reason }) {
    const plan = needPlanAt(ctx, id, occurrence);
    const line = openOccurrenceOf(ctx, plan);
    const dueOn = line?.dueOn ?? originalDueDate(plan);
    if (postponeReasonOf(ctx, plan))
      reject('plan.postponedOnce', 'A service can be postponed only once. Do it, or skip it');
    if (to < ctx.today) reject('plan.newDateInPast', "The new date can't be in the past");
    if (dueOn && to <= dueOn)
      reject('plan.newDateTooEarly', 'The new date must be after {date}', { date: { date: dueOn } });
    const postponeReason = reason.trim();
    if (line) ctx.update('planOccurrence', line.id, { postponeReason });
    ctx.update('preventivePlan', id, { postponedTo: to, postponeReason }, { cite: { reason: postponeReason } });
    reviewMachine(ctx, plan.targetId);
  },
});
