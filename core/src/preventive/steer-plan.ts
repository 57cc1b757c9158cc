import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { conflict, reject } from '../commands/refusal';
import { MAINTAINERS, MANAGERS, SERVER_ONLY } from '../organisation/model';
import { longDate } from '../values/dates';
import * as field from '../values/fields';
import { setOrderStatus } from '../work-orders/order-writes';
import { openForEarlierWork } from './late-opening';
import type { PreventivePlan } from './model';
import { openOccurrenceOf, openOrderOf, planOrderId } from './occurrences';
import { openPlanOrder, putOrder, reviewMachine, reviewPlan } from './plan-orders';

const occurrenceField = field.whole('Occurrence', 0, 1e9);
const ALREADY_SETTLED = 'This service has already been done or skipped';

/** The plan, if it still stands at the occurrence that the author saw. */
function needPlanAt(ctx: Context, id: string, occurrence: number | undefined): PreventivePlan {
  const plan = ctx.need('preventivePlan', id);
  if ((occurrence ?? plan.occurrence) < plan.occurrence) conflict(ALREADY_SETTLED);
  if ((occurrence ?? plan.occurrence) > plan.occurrence) conflict('The service before this one is not finished');
  if (!plan.active && !openOrderOf(ctx, plan)) conflict('This plan has been stopped');
  return plan;
}

export const openPlan = command({
  act: "open a plan's order",
  roles: MAINTAINERS,
  payload: field.shape({ occurrence: occurrenceField.required() }),
  run(ctx, id, { occurrence }) {
    const stored = ctx.get('preventivePlan', id);
    if (stored?.occurrence === occurrence && openForEarlierWork(ctx, stored)) return;
    const plan = ctx.need('preventivePlan', id);
    const line = ctx.get('planOccurrence', planOrderId(id, occurrence));
    if (occurrence >= plan.occurrence || !line) openPlanOrder(ctx, needPlanAt(ctx, id, occurrence));
    else if (!ctx.get('workOrder', line.id)) {
      // It was settled without an order while the author was offline. Their notes and photos still need one.
      setOrderStatus(ctx, putOrder(ctx, plan, line), 'cancelled', { reason: ALREADY_SETTLED });
      ctx.notice = `${plan.title} had already been settled, so its order was cancelled`;
    }
  },
});

export const catchUpPlan = command({
  act: 'run the scheduler',
  roles: SERVER_ONLY,
  payload: field.nothing(),
  run(ctx, id) {
    reviewPlan(ctx, ctx.need('preventivePlan', id));
  },
});

export const skipPlan = command({
  act: 'skip a service',
  roles: MANAGERS,
  payload: field.shape({ occurrence: occurrenceField, reason: field.filledText('Reason', 300).required() }),
  run(ctx, id, { occurrence, reason }) {
    setOrderStatus(ctx, openPlanOrder(ctx, needPlanAt(ctx, id, occurrence)), 'cancelled', { reason: reason.trim() });
  },
});

export const postponePlan = command({
  act: 'postpone a service',
  roles: MANAGERS,
  payload: field.shape({
    occurrence: occurrenceField,
    to: field.date('New date').required(),
    reason: field.filledText('Reason', 300).required(),
  }),
  run(ctx, id, { occurrence, to, reason }) {
    const plan = needPlanAt(ctx, id, occurrence);
    const order = openPlanOrder(ctx, plan);
    const line = openOccurrenceOf(ctx, plan);
    if (line?.postponeReason) reject('A service can be postponed only once. Do it, or skip it');
    if (to < ctx.today) reject("The new date can't be in the past");
    if (line?.dueOn && to <= line.dueOn) reject(`The new date must be after ${longDate(line.dueOn)}`);
    ctx.update('planOccurrence', order.id, { postponeReason: reason.trim() });
    ctx.update('preventivePlan', id, { postponedTo: to }, { cite: { reason: reason.trim() } });
    reviewMachine(ctx, plan.targetId);
  },
});
