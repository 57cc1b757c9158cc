import type { Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import type { PreventivePlan } from './model';
import { openOccurrenceOf, plansOn } from './occurrences';
import { lastDayOnTime, laterDate } from './plan-calendar';
import { isPressing, planDue, type PlanDue } from './plan-due';
import { dueMeterOf, isMeterNear, machineOf, meterMark, meterOf } from './plan-meter';
import { coveredInTurn } from './routine';

/** A plan's next service as it stands on some day, in fact or in a forecast. */
export interface Turn {
  plan: PreventivePlan;
  dueOn: CalendarDate | null;
  /** `dueOn` before any postponement. */
  scheduled: CalendarDate | null;
  /** Null in a forecast, which goes by dates alone. */
  meter: number | null;
  /** Its order is open. */
  opened: boolean;
  /** It has come near enough for its order to be open. */
  pressing: boolean;
}

export interface Wait {
  big: PreventivePlan;
  /** The day on which the smaller plan opens its own order after all. Null if only its meter can end the wait. */
  endsOn: CalendarDate | null;
}

const covers = (big: Turn, small: Turn): boolean => big.plan.coversPlanIds.includes(small.plan.id);

/** The last day on which the service is on time, or the day that it was postponed to if that is later. */
const limitOf = ({ plan, scheduled, dueOn }: Turn): CalendarDate | null =>
  scheduled && dueOn ? laterDate(lastDayOnTime(plan, scheduled), dueOn) : dueOn;

/** The latest day on which the service is done if all goes to plan, since it may wait for a bigger one in turn. */
function visitDay(turn: Turn, turns: readonly Turn[], today: CalendarDate): CalendarDate | null {
  let day = turn.dueOn;
  const goesAlone = turn.opened || (turn.pressing && !waitOf(turn, turns, today));
  for (const big of goesAlone ? [] : turns.filter((each) => covers(each, turn))) {
    const bigDay = visitDay(big, turns, today);
    if (day && bigDay && bigDay <= (limitOf(turn) ?? bigDay)) day = laterDate(day, bigDay);
  }
  return day;
}

/** Whether the smaller service's meter is still within its limit, and the bigger one falls due before it won't be. */
function meterAllowsWait({ plan, meter }: Turn, big: Turn): boolean {
  const limit = plan.postponedTo ? null : meterMark(plan, 1);
  if (meter === null || limit === null) return true;
  return meter < limit && (big.dueOn !== null || (dueMeterOf(big.plan) ?? limit) <= limit);
}

/**
 * What the smaller service, whose order would open on this day, waits for instead. It waits only for a visit that
 * keeps it on time, and stops while it can still be done on time by itself.
 */
export function waitOf(small: Turn, turns: readonly Turn[], day: CalendarDate): Wait | undefined {
  for (const big of small.opened ? [] : turns) {
    if (!covers(big, small)) continue;
    const isNear = big.opened || big.pressing || (big.dueOn !== null && big.dueOn <= addDays(day, small.plan.leadDays));
    if (!isNear || !meterAllowsWait(small, big)) continue;
    const limit = limitOf(small);
    const byMeter = big.meter !== null && !big.plan.postponedTo && isMeterNear(big.plan, big.meter);
    const visitOn = visitDay(big, turns, day);
    if (limit && visitOn && visitOn > limit && !byMeter) continue;
    const endsOn = limit && visitOn === limit ? addDays(limit, 1) : limit;
    if (!endsOn || day < endsOn) return { big: big.plan, endsOn };
  }
  return undefined;
}

/** Whether doing the bigger service settles the smaller one too. */
export const isSettledBy = (small: Turn, big: Turn): boolean =>
  covers(big, small) &&
  (small.opened || small.pressing || (small.dueOn !== null && big.dueOn !== null && small.dueOn <= big.dueOn));

export function turnAt(plan: PreventivePlan, meter: number, day: CalendarDate, opened = false): Turn {
  const due = planDue(plan, meter, day);
  return { plan, dueOn: due.dueOn, scheduled: plan.nextDueAt, meter, opened, pressing: isPressing(due) };
}

export function biggestFirst(plans: readonly PreventivePlan[]): PreventivePlan[] {
  const coveredBy = (id: string) => plans.find((plan) => plan.id === id)?.coversPlanIds ?? [];
  const sizes = new Map(plans.map((plan) => [plan, coveredInTurn(plan.coversPlanIds, coveredBy).size]));
  return [...plans].sort((a, b) => (sizes.get(b) ?? 0) - (sizes.get(a) ?? 0));
}

/** What this plan would wait for, if its order were to open today. */
export function waitToday(db: Reader, plan: PreventivePlan, today: CalendarDate): Wait | undefined {
  const bigger = plansOn(db, plan.targetId).filter((each) => each.active && each.coversPlanIds.length > 0);
  if (bigger.length === 0) return undefined;
  const meter = meterOf(machineOf(db, plan));
  const turns = bigger.map((big) => turnAt(big, meter, today, !!openOccurrenceOf(db, big)));
  return waitOf(turnAt(plan, meter, today), turns, today);
}

/** The bigger plan that this one is waiting for: its time has come, but it opens no order of its own. */
export function awaitedPlan(
  db: Reader,
  plan: PreventivePlan,
  due: PlanDue,
  today: CalendarDate,
): PreventivePlan | undefined {
  const big = isPressing(due) ? waitToday(db, plan, today)?.big : undefined;
  return big && !openOccurrenceOf(db, plan) ? big : undefined;
}
