import type { Context } from '../../commands/context';
import { coded, type Message } from '../../language/message';
import type { CalendarDate } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { waitToday } from './covering';
import { keepAsMissed, termsOfService, withMeterReached } from './ledger';
import type { PlanOccurrence, PreventivePlan } from './model';
import { openOccurrenceOf, openOrderOf, plansOn } from './occurrences';
import { laterDate } from './plan-calendar';
import { isPressing, openingDay, planDue } from './plan-due';
import { machineOf, meterOf } from './plan-meter';
import { isUntouched, openPlanOrder, orderDueAt, withdrawOrder } from './plan-orders';

/** Gives true if the order stays open, with its dates brought into line with the plan's. */
function keepOrder(ctx: Context, plan: PreventivePlan, line: PlanOccurrence, change: Message | undefined): boolean {
  const order = ctx.get('workOrder', line.orderId);
  if (!order) return true;
  // A change made offline may be older than the order, and must not withdraw what has come due since.
  const today = laterDate(ctx.today, dateIn(order.updatedAt, ctx.organisation.timeZone));
  const postponed = plan.active && plan.postponedTo !== null;
  const wanted = postponed || isPressing(planDue(plan, meterOf(machineOf(ctx, plan)), today));
  if (change && !wanted && isUntouched(ctx, order)) {
    keepAsMissed(ctx, plan, line);
    withdrawOrder(ctx, order, change);
    return false;
  }
  const terms = termsOfService(ctx, plan, order, line);
  ctx.update('planOccurrence', line.id, terms);
  ctx.update('workOrder', order.id, { dueAt: orderDueAt(ctx, plan, terms.dueOn) });
  return true;
}

/**
 * Opens the plan's order if its time has come, and otherwise notes when it will. After a `change` that may have put
 * the work off, an untouched order that is no longer due is withdrawn with that as the reason.
 */
export function reviewPlan(ctx: Context, stored: PreventivePlan, change?: Message): void {
  const plan = withMeterReached(ctx, stored);
  const line = openOccurrenceOf(ctx, plan);
  let opensOn: CalendarDate | null = null;
  if (!line || !keepOrder(ctx, plan, line, change)) {
    const { today } = ctx;
    opensOn = openingDay(plan, meterOf(machineOf(ctx, plan)), today);
    if (opensOn && opensOn <= today) {
      // A plan that waits is also looked at again whenever its meter or the plan that covers it changes.
      const wait = waitToday(ctx, plan, today);
      if (!wait) openPlanOrder(ctx, plan);
      opensOn = wait?.endsOn ?? null;
    }
  }
  ctx.update('preventivePlan', plan.id, { opensOn, meterReachedOn: plan.meterReachedOn });
}

/** Plans on one machine may wait for each other, so a change to one is a reason to look at all. */
export function reviewMachine(ctx: Context, targetId: string, changed?: { planId: string; change: Message }): void {
  const plan = ctx.get('preventivePlan', changed?.planId);
  if (plan) reviewPlan(ctx, plan, changed?.change);
  for (const other of plansOn(ctx, targetId)) if (other.id !== plan?.id) reviewPlan(ctx, other);
}

/** After a plan is made or edited: an untouched order that isn't overdue gives way to an open one that covers it and is due no later. */
export function foldCoveredOrders(ctx: Context, targetId: string): void {
  for (const big of plansOn(ctx, targetId)) {
    const visitDue = big.active && big.coversPlanIds.length > 0 && openOrderOf(ctx, big)?.dueAt;
    if (!visitDue) continue;
    for (const id of big.coversPlanIds) {
      const small = ctx.get('preventivePlan', id);
      const order = small && !small.postponedTo && openOrderOf(ctx, small);
      if (!order || !order.dueAt || order.dueAt < visitDue || order.dueAt < ctx.now || !isUntouched(ctx, order))
        continue;
      withdrawOrder(ctx, order, coded('plan.coveredBy', '{title} covers it', { title: big.title }));
      reviewPlan(ctx, small);
    }
  }
}
