import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded } from '../../language/message';
import type { CalendarDate, Instant } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { dateIn } from '../../values/zones';
import { isSettledBy, turnAt, type Turn } from './covering';
import {
  currentHolder,
  currentLine,
  isBooked,
  passedLine,
  putOccurrence,
  unbookedDates,
  UNSETTLED,
  type Line,
} from './ledger';
import type { PlanOccurrence, PreventivePlan } from './model';
import { currentOrderId, openOrderOf } from './occurrences';
import { hasDateInterval } from './plan-calendar';
import { originalDueDate } from './plan-due';
import { isMeterUnread, machineOf, meterOf } from './plan-meter';
import { isUntouched, withdrawOrder } from './plan-orders';
import { afterSkip, afterWork, positionOf, withStart } from './plan-position';
import { workCalendarOf } from '../calendar/work-calendar';
import { meterNumberAt, meterShift, onPresentMeter } from '../meters/replacements';
import { shiftedFigures, startPlansAt } from './meter-changes';

const DONE_WITHOUT_IT = coded('plan.doneWithoutOrder', 'The work was done without it');
const EARLIER_WORK_REOPENED = coded('plan.earlierWorkReopened', 'The work before it was reopened');

export interface Service {
  at: Instant;
  by: string;
  /** Where the machine was then. */
  unitId: string;
  /** As the meter of that time showed it. Without one, the meter is taken as it stands. */
  reading: number | null;
}

export const isOnTime = (line: Pick<Line, 'onTimeUntil' | 'onTimeMeter'>, on: CalendarDate, reading: number): boolean =>
  on <= (line.onTimeUntil ?? on) && reading <= (line.onTimeMeter ?? reading);

/** Closes the current line of the ledger, adds those for the dates passed over, and moves the plan on. */
function close(ctx: Context, plan: PreventivePlan, next: PreventivePlan, line: Line, on: CalendarDate) {
  const { settledAt, settledBy } = line;
  const holder = currentHolder(ctx, plan);
  const dueOn = line.dueOn ?? on;
  const machine = machineOf(ctx, plan);
  // The history shows the figures of the meter that the machine had when the work was done.
  const meterNumber = meterNumberAt(machine, settledAt ?? ctx.now);
  const figures = shiftedFigures({ ...line, positionBefore: positionOf(plan) }, -meterShift(machine, meterNumber));
  const closed = putOccurrence(ctx, currentOrderId(plan), { ...line, ...figures, dueOn, meterNumber });
  for (const day of unbookedDates(ctx, plan, on)) {
    putOccurrence(ctx, derivedId(closed.id, day), {
      ...passedLine(plan, holder, day),
      outcome: 'missed',
      settledAt,
      settledBy,
      settledWithId: closed.id,
    });
  }
  ctx.update('preventivePlan', plan.id, { ...positionOf(next), meterReachedOn: null, occurrence: plan.occurrence + 1 });
  return closed;
}

/** Takes an order that nobody has begun out of the way, for work that was done without it. */
function withoutOrder(ctx: Context, plan: PreventivePlan): Line {
  const line = currentLine(ctx, plan);
  const order = openOrderOf(ctx, plan);
  if (order) withdrawOrder(ctx, order, DONE_WITHOUT_IT);
  return { ...line, orderId: null, checklist: [] };
}

/** Settles the plan as done, and then each smaller plan that it covers. `done` holds those settled by this visit. */
function settleDone(ctx: Context, plan: PreventivePlan, line: Line, service: Service, done: Set<string>) {
  const on = dateIn(service.at, ctx.organisation.timeZone);
  const machine = machineOf(ctx, plan);
  const given = onPresentMeter(machine, service.reading, service.at);
  const reading = given ?? meterOf(machine);
  const settled = {
    ...line,
    unitId: line.dueOn && line.dueOn < on ? line.unitId : service.unitId,
    onTime: isOnTime(line, on, reading),
    settledAt: service.at,
    settledBy: service.by,
    reading: line.dueMeter === null ? given : reading,
  };
  const visit = close(ctx, plan, afterWork(plan, { at: service.at, on, reading }, workCalendarOf(ctx)), settled, on);
  done.add(plan.id);
  const big = turnAt(plan, reading, on);
  for (const id of plan.coversPlanIds) settleCovered(ctx, id, { visit, big, reading }, service, done);
}

interface Cover {
  visit: PlanOccurrence;
  /** The bigger plan as it stood before the visit. */
  big: Turn;
  /** As the present meter counts. */
  reading: number;
}

/** Settles a smaller plan by a bigger one's visit, if that calls for it and nobody has begun its own order. */
export function settleCovered(
  ctx: Context,
  planId: string,
  { visit, big, reading }: Cover,
  service: Service,
  done: Set<string>,
): void {
  const small = ctx.get('preventivePlan', planId);
  if (!small?.active || done.has(planId) || service.at <= (small.lastDoneAt ?? '')) return;
  const order = openOrderOf(ctx, small);
  const on = dateIn(service.at, ctx.organisation.timeZone);
  if (!isSettledBy(turnAt(small, reading, on, !!order), big) || (order && !isUntouched(ctx, order))) return;
  const covered = { outcome: 'covered', settledWithId: visit.id, assigneeId: visit.assigneeId } as const;
  settleDone(ctx, small, { ...withoutOrder(ctx, small), ...covered }, service, done);
}

/** A service may bring the meter's first reading, from which the plan counts before the service is judged. */
function readyFor(ctx: Context, plan: PreventivePlan, { reading }: Service): PreventivePlan {
  if (reading === null || !isMeterUnread(machineOf(ctx, plan))) return plan;
  startPlansAt(ctx, plan, reading);
  return ctx.get('preventivePlan', plan.id) ?? plan;
}

export function settleByOrder(ctx: Context, stored: PreventivePlan, service: Service): void {
  const plan = readyFor(ctx, stored, service);
  settleDone(ctx, plan, { ...currentLine(ctx, plan), outcome: 'done' }, service, new Set());
}

export function settleByRecord(ctx: Context, stored: PreventivePlan, service: Service, recordId: string): void {
  const plan = readyFor(ctx, stored, service);
  const order = openOrderOf(ctx, plan);
  if (order && !isUntouched(ctx, order))
    reject('plan.orderBegun', "Work on this plan's order has begun. Finish that order instead");
  settleDone(ctx, plan, { ...withoutOrder(ctx, plan), outcome: 'done', recordId }, service, new Set());
}

export function settleAsSkipped(ctx: Context, plan: PreventivePlan, reason: string): void {
  const { today, now, actor } = ctx;
  const line = { ...currentLine(ctx, plan), outcome: 'skipped', reason, settledAt: now, settledBy: actor.id } as const;
  close(ctx, plan, afterSkip(plan, meterOf(machineOf(ctx, plan)), today, workCalendarOf(ctx)), line, today);
}

/** Whether the occurrence is its plan's last settled one, and nobody has begun the next. */
export function isLatest(ctx: Context, line: PlanOccurrence): boolean {
  const plan = ctx.get('preventivePlan', line.planId);
  const nextOrder = plan && openOrderOf(ctx, plan);
  return plan?.occurrence === line.occurrence + 1 && (!nextOrder || isUntouched(ctx, nextOrder));
}

/** Puts the plan back to where it stood before its latest occurrence was settled, with all that this covered. */
export function unsettle(ctx: Context, line: PlanOccurrence): void {
  const plan = ctx.get('preventivePlan', line.planId);
  if (!plan || !line.positionBefore) return;
  const nextOrder = openOrderOf(ctx, plan);
  if (nextOrder) withdrawOrder(ctx, nextOrder, EARLIER_WORK_REOPENED);
  // The plan may have been edited since, so its old position is fitted to the intervals that it has now.
  const figures = shiftedFigures(line, meterShift(machineOf(ctx, plan), line.meterNumber));
  const restored = { ...plan, ...figures.positionBefore, meterReachedOn: line.meterReachedOn };
  const lostItsDates = !hasDateInterval(plan) && line.occurrence > 1;
  const started = withStart(
    lostItsDates ? { ...restored, scheduledFor: null } : restored,
    ctx.today,
    meterOf(machineOf(ctx, plan)),
    workCalendarOf(ctx),
  );
  // Days off that were declared since don't move a date that has gone by.
  const staysPut = plan.workingDaysOnly && !lostItsDates && (restored.nextDueAt ?? ctx.today) < ctx.today;
  const fitted = staysPut ? { ...started, nextDueAt: restored.nextDueAt } : started;
  ctx.update('preventivePlan', plan.id, {
    ...positionOf(fitted),
    meterReachedOn: line.meterReachedOn,
    occurrence: line.occurrence,
  });

  for (const other of ctx.find('planOccurrence', 'targetId', line.targetId)) {
    if (other.settledWithId !== line.id) continue;
    if (other.positionBefore) {
      if (isLatest(ctx, other)) unsettle(ctx, other);
    } else if (other.outcome === 'missed' && isBooked(plan, other.dueOn)) {
      ctx.update('planOccurrence', other.id, { settledWithId: null });
    } else ctx.remove('planOccurrence', other.id);
  }
  if (line.orderId)
    ctx.update('planOccurrence', line.id, { ...figures, ...UNSETTLED, dueOn: originalDueDate(fitted) && line.dueOn });
  else ctx.remove('planOccurrence', line.id);
}
