import type { Context } from '../../commands/context';
import { addDays } from '../../values/dates';
import { PLAN_CHANGED } from '../preventive/define-plan';
import { bookThePast, unbookedDates } from '../preventive/ledger';
import { positionOf, redated } from '../preventive/plan-position';
import { reviewMachine } from '../preventive/review';
import { workCalendarOf } from './work-calendar';

/** Makes a change to the working days or holidays. Dates that are still to come follow it, and the past stays. */
export function changeCalendar(ctx: Context, change: () => void): void {
  const { today } = ctx;
  const plans = ctx.all('preventivePlan').filter(({ workingDaysOnly }) => workingDaysOnly);
  for (const plan of plans) if (unbookedDates(ctx, plan, addDays(today, -1)).length > 0) bookThePast(ctx, plan);
  change();
  const calendar = workCalendarOf(ctx);
  const moves = plans.flatMap((plan) => {
    const moved = redated(plan, calendar, today);
    return moved.nextDueAt === plan.nextDueAt ? [] : [moved];
  });
  // Asking for all machines first lets the server load them together.
  for (const plan of moves) ctx.get(plan.targetType, plan.targetId);
  for (const plan of moves) ctx.update('preventivePlan', plan.id, positionOf(plan));
  for (const { id, targetType, targetId } of moves) {
    if (ctx.get(targetType, targetId)) reviewMachine(ctx, targetId, { planId: id, change: PLAN_CHANGED });
  }
}
