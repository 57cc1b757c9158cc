import type { Context } from '../../commands/context';
import { NO_REASON_CODE } from '../../language/reasons';
import type { Fields, Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { dateIn } from '../../values/zones';
import { ableAssignee } from './assignees';
import { lastKnownMachine } from './machines';
import type { PlanOccurrence, PreventivePlan } from './model';
import { currentOrderId, openOccurrenceOf, openOrderOf } from './occurrences';
import { datesPassedOver, firstActiveDay, lastDayOnTime, laterDate } from './plan-calendar';
import { originalDueDate } from './plan-due';
import { dueMeterOf, machineOf, meterMark, meterOf } from './plan-meter';
import { withoutStamps } from './without-stamps';
import { workCalendarOf } from '../calendar/work-calendar';
import { presentMeterNumber } from '../meters/replacements';

export type Line = Fields<'planOccurrence'>;

/** The unit and the person that a service counts under. */
export type Holder = Pick<Line, 'unitId' | 'assigneeId'>;

export const UNSETTLED = {
  outcome: 'open',
  onTime: null,
  settledAt: null,
  settledBy: null,
  reading: null,
  reason: null,
  ...NO_REASON_CODE,
  positionBefore: null,
} as const;

export const holderOf = ({ unitId, assigneeId }: Holder): Holder => ({ unitId, assigneeId });

/** Who gets the plan's next order, with its machine in this unit. */
export const plannedHolder = (
  ctx: Context,
  plan: PreventivePlan,
  unitId = lastKnownMachine(ctx, plan).unitId,
): Holder => ({
  unitId,
  assigneeId: ableAssignee(ctx, plan.assigneeId, unitId),
});

export const currentHolder = (ctx: Context, plan: PreventivePlan): Holder =>
  holderOf(openOrderOf(ctx, plan) ?? plannedHolder(ctx, plan));

/** Whether the day lies in the part of the plan's past that the ledger holds in full. */
export const isBooked = ({ countsFrom }: PreventivePlan, day: CalendarDate | null): boolean =>
  day !== null && countsFrom !== null && day < countsFrom;

/** Dates that were written down as missed by a change to the plan, and not by a late service. */
export const missedByChanges = (db: Reader, plan: PreventivePlan): PlanOccurrence[] =>
  db
    .find('planOccurrence', 'targetId', plan.targetId)
    .filter(({ planId, outcome, settledWithId }) => planId === plan.id && outcome === 'missed' && !settledWithId);

/** The line that stands for the plan's current service, if that was written down as missed while it had no order. */
function standIn(db: Reader, plan: PreventivePlan): PlanOccurrence | undefined {
  const day = originalDueDate(plan);
  return isBooked(plan, day) ? missedByChanges(db, plan).find(({ dueOn }) => dueOn === day) : undefined;
}

/** The fixed dates that went by behind the current service, up to a day, and are not in the ledger yet. */
export const unbookedDates = (db: Reader, plan: PreventivePlan, until: CalendarDate): CalendarDate[] =>
  plan.active && plan.nextDueAt
    ? datesPassedOver(plan, plan.nextDueAt, until, workCalendarOf(db)).filter((day) => !isBooked(plan, day))
    : [];

/** The day of the plan's current service, if it has gone by and has no line in the ledger yet. */
export function unbookedDueDate(db: Reader, plan: PreventivePlan, today: CalendarDate): CalendarDate | null {
  const original = plan.active && originalDueDate(plan);
  const day = original && laterDate(original, plan.countsFrom ?? original);
  return day && day < today && !openOccurrenceOf(db, plan) && !standIn(db, plan) ? day : null;
}

/** The plan, knowing the day on which its meter reached the due reading. A day that has come never moves. */
export function withMeterReached(ctx: Context, plan: PreventivePlan): PreventivePlan {
  const reached = meterOf(machineOf(ctx, plan)) >= (dueMeterOf(plan) ?? Infinity);
  if (!reached) return plan.meterReachedOn ? { ...plan, meterReachedOn: null } : plan;
  const known = plan.meterReachedOn ?? openOccurrenceOf(ctx, plan)?.meterReachedOn;
  // A change made offline may be older than what the plan knows.
  const today = known ? laterDate(ctx.today, dateIn(plan.updatedAt, ctx.organisation.timeZone)) : ctx.today;
  return { ...plan, meterReachedOn: known && known <= today ? known : firstActiveDay(plan, today) };
}

export const putOccurrence = (ctx: Context, id: string, fields: Line): PlanOccurrence =>
  ctx.revive('planOccurrence', id, fields) ?? ctx.create('planOccurrence', id, fields);

function deadlines(plan: PreventivePlan) {
  const counted = (day: CalendarDate | null) => day && laterDate(day, plan.countsFrom ?? day);
  const date = counted(plan.nextDueAt);
  return {
    dueOn: counted(originalDueDate(plan)),
    dueMeter: dueMeterOf(plan),
    meterReachedOn: plan.meterReachedOn,
    onTimeUntil: date && lastDayOnTime(plan, date),
    onTimeMeter: meterMark(plan, 1),
  };
}

const blankLine = (plan: PreventivePlan, holder: Holder): Line => ({
  planId: plan.id,
  targetType: plan.targetType,
  targetId: plan.targetId,
  occurrence: plan.occurrence,
  title: plan.title,
  orderId: null,
  checklist: [],
  postponeReason: plan.postponedTo && plan.postponeReason,
  recordId: null,
  settledWithId: null,
  meterNumber: 0,
  ...holderOf(holder),
  ...UNSETTLED,
  ...deadlines(plan),
});

/** The line for a fixed date that went by behind the current service. */
export const passedLine = (plan: PreventivePlan, holder: Holder, day: CalendarDate): Line => ({
  ...blankLine(plan, holder),
  dueOn: day,
  dueMeter: null,
  meterReachedOn: null,
  onTimeUntil: lastDayOnTime(plan, day),
  onTimeMeter: null,
  postponeReason: null,
});

function bookAsMissed(ctx: Context, plan: PreventivePlan, line: Line, kind: 'due' | 'passed' = 'due'): void {
  const meterNumber = presentMeterNumber(machineOf(ctx, plan));
  const missed = { outcome: 'missed', orderId: null, settledAt: ctx.now, settledBy: ctx.actor.id } as const;
  putOccurrence(ctx, derivedId(currentOrderId(plan), line.dueOn ?? '', kind), {
    ...line,
    ...missed,
    checklist: [],
    meterNumber,
  });
}

/** What a service that is already overdue keeps, whatever is changed afterwards. */
const pastOf = ({ dueOn, onTimeUntil, unitId, assigneeId }: Line) => ({ dueOn, onTimeUntil, unitId, assigneeId });

/** If the line's day is in the booked past, it stays in the ledger as missed when its work is put off or given up. */
export function keepAsMissed(ctx: Context, plan: PreventivePlan, line: PlanOccurrence): void {
  if (isBooked(plan, line.dueOn)) bookAsMissed(ctx, plan, withoutStamps(line));
}

/** When the plan's current service is due and whom it counts under, given its open line if it has one. */
export function termsOfService(ctx: Context, plan: PreventivePlan, holder: Holder, line?: PlanOccurrence) {
  const terms = { ...deadlines(plan), ...holderOf(holder) };
  if (line && isBooked(plan, line.dueOn) && isBooked(plan, originalDueDate(plan))) return { ...terms, ...pastOf(line) };
  if (line) keepAsMissed(ctx, plan, line);
  const missed = standIn(ctx, plan);
  if (missed) {
    ctx.remove('planOccurrence', missed.id);
    return { ...terms, ...pastOf(missed) };
  }
  const staysOverdue = line?.dueOn && line.dueOn === terms.dueOn && line.dueOn < ctx.today;
  return staysOverdue ? { ...terms, ...holderOf(line) } : terms;
}

/** The line of the plan's current service: the open one, or else a new one for the caller to store. */
export function currentLine(ctx: Context, plan: PreventivePlan): Line {
  const open = openOccurrenceOf(ctx, plan);
  if (open) return withoutStamps(open);
  const holder = plannedHolder(ctx, plan);
  // Nothing falls due while a plan is stopped.
  const counting = withMeterReached(ctx, plan.active ? plan : { ...plan, countsFrom: ctx.today });
  return { ...blankLine(plan, holder), ...termsOfService(ctx, counting, holder) };
}

/**
 * Compliance works out from a plan which of its dates have gone by. So before its dates, its unit or its person
 * change, those dates are written down, and the plan counts from today.
 */
export function bookThePast(ctx: Context, plan: PreventivePlan, holder = currentHolder(ctx, plan)): PreventivePlan {
  const { today } = ctx;
  const dueOn = openOccurrenceOf(ctx, plan)?.dueOn ?? (plan.active ? originalDueDate(plan) : null);
  if (!dueOn || dueOn >= today) return plan;
  if (unbookedDueDate(ctx, plan, today)) bookAsMissed(ctx, plan, blankLine(plan, holder));
  for (const day of unbookedDates(ctx, plan, addDays(today, -1)))
    bookAsMissed(ctx, plan, passedLine(plan, holder, day), 'passed');
  return { ...plan, countsFrom: countFromToday(ctx, plan).countsFrom };
}

export const countFromToday = (ctx: Context, { id, countsFrom }: PreventivePlan): PreventivePlan =>
  ctx.update('preventivePlan', id, { countsFrom: laterDate(ctx.today, countsFrom ?? '') });

/** For a due date that was a mistake: nothing was missed because of it. */
export function unbookThePast(ctx: Context, plan: PreventivePlan): void {
  for (const { id, occurrence } of missedByChanges(ctx, plan)) {
    if (occurrence === plan.occurrence) ctx.remove('planOccurrence', id);
  }
  ctx.update('preventivePlan', plan.id, { countsFrom: null });
}
