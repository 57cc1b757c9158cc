import type { Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import { biggestFirst, isSettledBy, waitOf, type Turn } from './covering';
import type { PreventivePlan } from './model';
import { openOccurrenceOf, plansOn } from './occurrences';
import { dateAfterWork, dueDateFor, hasDateInterval, laterDate } from './plan-calendar';
import { dueDateOf } from './plan-due';
import { workCalendarOf, type WorkCalendar } from '../calendar/work-calendar';

export interface PlannedVisit {
  plan: PreventivePlan;
  dueOn: CalendarDate;
  /** The due date, or today for overdue work, or the day of the visit that covers it. */
  doneOn: CalendarDate;
  /** The plan whose visit settles this one, so that it opens no order. */
  coveredBy: PreventivePlan | null;
}

interface Cursor {
  plan: PreventivePlan;
  /** `dueOn` before any postponement. */
  scheduled: CalendarDate;
  dueOn: CalendarDate;
  /** The first day on which its order could open. */
  opensOn: CalendarDate;
  /** Its order is open already, so it waits for nothing. */
  opened: boolean;
  ended: boolean;
}

function advance(cursor: Cursor, doneOn: CalendarDate, calendar: WorkCalendar): void {
  const { plan } = cursor;
  cursor.ended = !hasDateInterval(plan);
  if (cursor.ended) return;
  cursor.scheduled = cursor.dueOn = dueDateFor(plan, dateAfterWork(plan, cursor.scheduled, doneOn), calendar);
  cursor.opened = false;
  cursor.opensOn = doneOn;
}

const openingOf = ({ plan, dueOn, opensOn }: Cursor): CalendarDate =>
  laterDate(addDays(dueOn, -plan.leadDays), opensOn);

function turnOn(cursor: Cursor, day: CalendarDate): Turn {
  const { plan, dueOn, scheduled, opened } = cursor;
  return { plan, dueOn, scheduled, meter: null, opened, pressing: openingOf(cursor) <= day };
}

function isWaiting(small: Cursor, cursors: readonly Cursor[]): boolean {
  const day = openingOf(small);
  const turns = cursors.flatMap((cursor) => {
    if (cursor.ended) return [];
    const turn = turnOn(cursor, day);
    const isAbove = cursor.plan.coversPlanIds.includes(small.plan.id);
    return isAbove && turn.pressing && !isWaiting(cursor, cursors) ? { ...turn, opened: true } : turn;
  });
  return waitOf(turnOn(small, day), turns, day) !== undefined;
}

/**
 * What the plans of one machine will bring up to a date, by the calendar alone, if each job is done on its due day
 * and overdue work today. `hasOpenOrder` tells which plans' orders are open already.
 */
export function plannedVisits(
  plans: readonly PreventivePlan[],
  calendar: WorkCalendar,
  today: CalendarDate,
  until: CalendarDate,
  hasOpenOrder: (plan: PreventivePlan) => boolean = () => false,
): PlannedVisit[] {
  const nested = plans.some((plan) => plan.coversPlanIds.length > 0);
  // Of two that are due on one day, the bigger is done first and settles the other.
  const cursors = (nested ? biggestFirst(plans) : plans).flatMap((plan): Cursor[] => {
    const dueOn = plan.active && dueDateOf(plan);
    if (!dueOn) return [];
    const opened = nested && hasOpenOrder(plan);
    return [{ plan, scheduled: plan.nextDueAt ?? dueOn, dueOn, opensOn: today, opened, ended: false }];
  });
  const visits: PlannedVisit[] = [];
  const visit = (cursor: Cursor, doneOn: CalendarDate, coveredBy: PreventivePlan | null, settled: Set<Cursor>) => {
    visits.push({ plan: cursor.plan, dueOn: cursor.dueOn, doneOn, coveredBy });
    settled.add(cursor);
    for (const small of nested ? cursors : []) {
      if (small.ended || settled.has(small) || !isSettledBy(turnOn(small, doneOn), turnOn(cursor, doneOn))) continue;
      visit(small, doneOn, cursor.plan, settled);
    }
    advance(cursor, doneOn, calendar);
  };
  for (;;) {
    let next: Cursor | undefined;
    for (const cursor of cursors) {
      if (cursor.ended || (next && next.dueOn <= cursor.dueOn)) continue;
      if (!nested || !isWaiting(cursor, cursors)) next = cursor;
    }
    if (!next || next.dueOn > until) return visits;
    const doneOn = laterDate(next.dueOn, today);
    // An order that has opened by then stays open, whatever this visit does to the plans above it.
    const opening = nested ? cursors.filter((each) => openingOf(each) <= doneOn && !isWaiting(each, cursors)) : [];
    for (const cursor of opening) cursor.opened = true;
    visit(next, doneOn, null, new Set());
  }
}

/** The bigger plan that will settle this one's next service, if all work is done on time. */
export function expectedCover(db: Reader, plan: PreventivePlan, today: CalendarDate): PreventivePlan | undefined {
  const dueOn = dueDateOf(plan);
  const plans = plansOn(db, plan.targetId);
  if (!dueOn || !plans.some(({ coversPlanIds }) => coversPlanIds.includes(plan.id))) return undefined;
  const longestWait = Math.max(...plans.map(({ leadDays }) => leadDays));
  const visits = plannedVisits(
    plans,
    workCalendarOf(db),
    today,
    addDays(dueOn, longestWait),
    (each) => !!openOccurrenceOf(db, each),
  );
  return visits.find((visit) => visit.plan.id === plan.id)?.coveredBy ?? undefined;
}

/** A plan's next due dates on its own, if work is done on time. */
export function followingDates(
  plan: PreventivePlan,
  calendar: WorkCalendar,
  today: CalendarDate,
  count: number,
): CalendarDate[] {
  const dueOn = dueDateOf(plan);
  if (!dueOn) return [];
  const cursor = { plan, scheduled: plan.nextDueAt ?? dueOn, dueOn, opensOn: today, opened: false, ended: false };
  const dates: CalendarDate[] = [];
  for (; !cursor.ended && dates.length < count; advance(cursor, laterDate(cursor.dueOn, today), calendar)) {
    dates.push(cursor.dueOn);
  }
  return dates;
}
