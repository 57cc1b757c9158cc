import type { Context } from '../commands/context';
import { meterText } from '../meters/meter';
import { voidedValues } from '../meters/reading-writes';
import type { PreventivePlan } from './model';
import { planOrderId } from './occurrences';
import { dueMeterOf, lastMeterOf, meterInterval, roundMeter } from './plan-meter';
import { positionOf, withDueMeter } from './plan-position';

function corrected(ctx: Context, plan: PreventivePlan, meter: number): PreventivePlan | undefined {
  const [due, interval] = [dueMeterOf(plan), meterInterval(plan)];
  if (due === null || interval === null) return undefined;
  const previous = ctx.get('planOccurrence', planOrderId(plan.id, plan.occurrence - 1));
  if (previous?.outcome === 'skipped' && previous.meterReachedOn && meter < (previous.dueMeter ?? 0)) {
    return withDueMeter(plan, previous.dueMeter);
  }
  const countedFrom = lastMeterOf(plan) ?? roundMeter(due - interval);
  if (countedFrom <= meter || !voidedValues(ctx, plan).includes(countedFrom)) return undefined;
  const lastDone = { lastDoneKm: plan.lastDoneKm && meter, lastDoneHours: plan.lastDoneHours && meter };
  return withDueMeter({ ...plan, ...lastDone }, meter + interval);
}

/** A plan that was moved on by a mistyped reading would wait for a figure that the meter may never reach. */
export function dropVoidedReading(ctx: Context, plan: PreventivePlan, meter: number): PreventivePlan {
  const next = corrected(ctx, plan, meter);
  const due = next ? dueMeterOf(next) : null;
  if (!next || due === null || due === dueMeterOf(plan)) return plan;
  const told = `${plan.title} went by the voided reading, and is now due at ${meterText(plan.targetType, due)}.`;
  ctx.notice = ctx.notice ? `${ctx.notice} ${told}` : told;
  return ctx.update('preventivePlan', plan.id, positionOf(next));
}
