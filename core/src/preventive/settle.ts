import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import type { Fields } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';
import { derivedId } from '../values/ids';
import { dateIn } from '../values/zones';
import type { PlanOccurrence, PreventivePlan } from './model';
import { currentOrderId, openOccurrenceOf, openOrderOf } from './occurrences';
import { datesPassedOver, hasDateInterval, lastDayOnTime } from './plan-calendar';
import { isPressing, planDue } from './plan-due';
import { machineOf, meterOf } from './plan-meter';
import { freshOccurrence, isUntouched, putOccurrence, UNSETTLED, withdrawOrder } from './plan-orders';
import { afterSkip, afterWork, positionOf, withStart } from './plan-position';
import { withoutStamps } from './without-stamps';

export interface Service {
  at: Instant;
  by: string;
  /** Without one, the meter is taken as it stands. */
  reading: number | null;
  recordId?: string;
}

type Line = Fields<'planOccurrence'>;

function currentLine(ctx: Context, plan: PreventivePlan): Line {
  const open = openOccurrenceOf(ctx, plan);
  return open ? withoutStamps(open) : freshOccurrence(ctx, plan);
}

/** Closes the current line of the ledger, adds those for the dates passed over, and moves the plan on. */
function close(
  ctx: Context,
  plan: PreventivePlan,
  next: PreventivePlan,
  line: Line,
  on: CalendarDate,
  excused = false,
) {
  const dueOn = line.dueOn ?? on;
  const closed = putOccurrence(ctx, currentOrderId(plan), { ...line, dueOn, positionBefore: positionOf(plan) });
  for (const date of plan.nextDueAt ? datesPassedOver(plan, plan.nextDueAt, on) : []) {
    putOccurrence(ctx, derivedId(closed.id, date), {
      ...freshOccurrence(ctx, plan),
      assigneeId: line.assigneeId,
      dueOn: date,
      dueMeter: null,
      meterReachedOn: null,
      onTimeUntil: lastDayOnTime(plan, date),
      onTimeMeter: null,
      outcome: excused ? 'covered' : 'missed',
      onTime: excused || null,
      settledAt: line.settledAt,
      settledBy: line.settledBy,
      settledWithId: closed.id,
    });
  }
  ctx.update('preventivePlan', plan.id, { ...positionOf(next), occurrence: plan.occurrence + 1 });
  return closed;
}

/** Takes an order that nobody has begun out of the way, for work that was done without it. */
function withoutOrder(ctx: Context, plan: PreventivePlan): Line {
  const line = currentLine(ctx, plan);
  const order = openOrderOf(ctx, plan);
  if (order) withdrawOrder(ctx, order, 'The work was done without it');
  return { ...line, orderId: null, checklist: [] };
}

function settleCovered(ctx: Context, big: PreventivePlan, visit: PlanOccurrence, service: Service, done: Set<string>) {
  const meter = meterOf(machineOf(ctx, big));
  for (const id of big.coversPlanIds) {
    const small = ctx.get('preventivePlan', id);
    if (!small?.active || done.has(id) || service.at <= (small.lastDoneAt ?? '')) continue;
    const order = openOrderOf(ctx, small);
    const doneOn = dateIn(service.at, ctx.organisation.timeZone);
    const due = planDue(small, service.reading ?? meter, doneOn);
    const belongsToVisit = isPressing(due) || (!!due.dueOn && !!big.nextDueAt && due.dueOn <= big.nextDueAt);
    if (!belongsToVisit || (order && !isUntouched(ctx, order))) continue;
    const line = { ...withoutOrder(ctx, small), outcome: 'covered', settledWithId: visit.id } as const;
    // It was made to wait for the bigger visit, so it is not late if that was on time.
    const excused = !order && visit.onTime === true;
    settleDone(ctx, small, { ...line, assigneeId: visit.assigneeId }, service, done, excused);
  }
}

function settleDone(
  ctx: Context,
  plan: PreventivePlan,
  line: Line,
  service: Service,
  done: Set<string>,
  excused = false,
) {
  const on = dateIn(service.at, ctx.organisation.timeZone);
  const reading = service.reading ?? meterOf(machineOf(ctx, plan));
  const onTime = excused || (on <= (line.onTimeUntil ?? on) && reading <= (line.onTimeMeter ?? reading));
  const settled = {
    ...line,
    onTime,
    settledAt: service.at,
    settledBy: service.by,
    reading: line.dueMeter === null ? service.reading : reading,
  };
  const closed = close(ctx, plan, afterWork(plan, { at: service.at, on, reading }), settled, on, excused);
  settleCovered(ctx, plan, closed, service, done.add(plan.id));
}

export function settleByOrder(ctx: Context, plan: PreventivePlan, service: Service): void {
  settleDone(ctx, plan, { ...currentLine(ctx, plan), outcome: 'done' }, service, new Set());
}

export function settleByRecord(ctx: Context, plan: PreventivePlan, service: Required<Service>): void {
  const order = openOrderOf(ctx, plan);
  if (order && !isUntouched(ctx, order)) reject("Work on this plan's order has begun. Finish that order instead");
  const line = { ...withoutOrder(ctx, plan), outcome: 'done', recordId: service.recordId } as const;
  settleDone(ctx, plan, line, service, new Set());
}

export function settleAsSkipped(ctx: Context, plan: PreventivePlan, reason: string): void {
  const { today, now, actor } = ctx;
  const line = { ...currentLine(ctx, plan), outcome: 'skipped', reason, settledAt: now, settledBy: actor.id } as const;
  close(ctx, plan, afterSkip(plan, meterOf(machineOf(ctx, plan)), today), line, today);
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
  if (nextOrder) withdrawOrder(ctx, nextOrder, 'The work before it was reopened');
  // The plan may have been edited since, so its old position is fitted to the intervals that it has now.
  const restored = { ...plan, ...line.positionBefore };
  const lostItsDates = !hasDateInterval(plan) && line.occurrence > 1;
  const fitted = withStart(
    lostItsDates ? { ...restored, scheduledFor: null } : restored,
    ctx.today,
    meterOf(machineOf(ctx, plan)),
  );
  ctx.update('preventivePlan', plan.id, { ...positionOf(fitted), occurrence: line.occurrence });

  for (const other of ctx.find('planOccurrence', 'targetId', line.targetId)) {
    if (other.settledWithId !== line.id) continue;
    if (!other.positionBefore) ctx.remove('planOccurrence', other.id);
    else if (isLatest(ctx, other)) unsettle(ctx, other);
  }
  if (!line.orderId) return ctx.remove('planOccurrence', line.id);
  ctx.update('planOccurrence', line.id, UNSETTLED);
}
