import type { InferType } from 'yup';
import { isCalendarDate, type CalendarDate } from '../../values/dates';
import * as field from '../../values/fields';
import { dateIn } from '../../values/zones';
import type { PreventivePlan } from './model';
import { addIntervals, hasDateInterval, seriesDateAfter, unmovedDate } from './plan-calendar';
import { dueMeterOf, isMeterUnread, meterInterval, meterOf, type Machine, type OnMachine } from './plan-meter';
import { redated, withDate, withDueMeter, withStart } from './plan-position';
import { BLANK_ROUTINE, routineFields, routineWith } from './routine';
import type { WorkCalendar } from '../calendar/work-calendar';
import { nearestRuleDay, ruleDayFrom } from './weekday-rules';
import { onPresentMeter } from '../meters/replacements';

export const planFields = {
  ...routineFields,
  nextDueAt: field.date('Next due date').nullable(),
  nextDueKm: field.whole('Next due reading', 0, 1e8).nullable(),
  nextDueHours: field.decimal('Next due reading', 0, 1e8).nullable(),
  lastDoneAt: field.dateOrInstant('Last done').nullable(),
  lastDoneKm: field.whole('Reading when last done', 0, 1e8).nullable(),
  lastDoneHours: field.decimal('Reading when last done', 0, 1e8).nullable(),
  assigneeId: field.id('Assignee').nullable(),
  contractId: field.id('Contract').nullable(),
  coversPlanIds: field.ids('Covered plans', 50),
  active: field.flag('Active'),
};

export type TypedPlan = InferType<ReturnType<typeof field.shape<typeof planFields>>>;

export interface PlanSetting {
  today: CalendarDate;
  timeZone: string;
  machine: Machine | undefined;
  calendar: WorkCalendar;
}

export const blankPlan = (id: string, { targetType, targetId }: OnMachine): PreventivePlan => ({
  id,
  orgId: '',
  version: 0,
  createdAt: '',
  createdBy: '',
  updatedAt: '',
  deletedAt: null,
  targetType,
  targetId,
  templateId: null,
  imported: false,
  assigneeId: null,
  contractId: null,
  coversPlanIds: [],
  pauses: [],
  lastDoneAt: null,
  lastDoneKm: null,
  lastDoneHours: null,
  anchorDate: null,
  scheduledFor: null,
  nextDueAt: null,
  nextDueKm: null,
  nextDueHours: null,
  postponedTo: null,
  occurrence: 1,
  opensOn: null,
  active: true,
  meterReachedOn: null,
  awaitsReading: false,
  postponeReason: null,
  countsFrom: null,
  briefChangedAt: null,
  ...BLANK_ROUTINE,
});

const orKept = <T>(typed: T | undefined, kept: T): T => (typed === undefined ? kept : typed);

/** The plan's next date under a new routine. A shorter interval brings a distant one in, on the same rhythm. */
function keptDate(before: PreventivePlan, next: PreventivePlan, today: CalendarDate): CalendarDate | null {
  const nextDueAt = unmovedDate(before);
  const shorter = hasDateInterval(next) && addIntervals(next, today) < addIntervals(before, today);
  // A date that someone typed is given more room than one that the old interval gave.
  const reach = addIntervals(next, today, before.scheduledFor === before.anchorDate ? 2 : 1);
  const tooFar = shorter && nextDueAt && nextDueAt > reach;
  return tooFar ? seriesDateAfter(next, nextDueAt, today) : nextDueAt;
}

/** A date that is still to come goes to the nearest day of the plan's rule that is too. */
function onRuleDay(plan: PreventivePlan, date: CalendarDate | null, today: CalendarDate): CalendarDate | null {
  if (!date || date < today) return date;
  const nearest = nearestRuleDay(plan, date);
  return nearest < today ? ruleDayFrom(plan, today) : nearest;
}

/**
 * The plan as it would stand after an edit; the form's preview and the commands both ask this. A typed due date or
 * reading is taken as it is. Otherwise a new interval counts from the last service, where one is known.
 */
export function planWith(plan: PreventivePlan, typed: TypedPlan, setting: PlanSetting): PreventivePlan {
  const { today, calendar, machine } = setting;
  const lastDoneAt = orKept(typed.lastDoneAt, plan.lastDoneAt);
  // The last service's reading is typed as the meter of that day showed it.
  const counted = (figure?: number | null) =>
    figure != null && lastDoneAt ? onPresentMeter(machine, figure, lastDoneAt) : figure;
  let next: PreventivePlan = {
    ...plan,
    ...routineWith(plan, typed),
    assigneeId: orKept(typed.assigneeId, plan.assigneeId),
    contractId: orKept(typed.contractId, plan.contractId),
    coversPlanIds: [...new Set(typed.coversPlanIds ?? plan.coversPlanIds)],
    active: typed.active ?? plan.active,
    lastDoneAt,
    lastDoneKm: orKept(counted(typed.lastDoneKm), plan.lastDoneKm),
    lastDoneHours: orKept(counted(typed.lastDoneHours), plan.lastDoneHours),
  };
  const differs = (...names: (keyof PreventivePlan)[]) =>
    names.some((name) => JSON.stringify(next[name]) !== JSON.stringify(plan[name]));

  const newInterval = differs('intervalDays', 'intervalMonths');
  if (typed.nextDueAt !== undefined && typed.nextDueAt !== plan.nextDueAt) {
    next = { ...next, scheduledFor: typed.nextDueAt, anchorDate: typed.nextDueAt, postponedTo: null };
  } else if (newInterval && !hasDateInterval(next)) {
    next = { ...next, scheduledFor: null, anchorDate: null };
  } else if (
    !typed.nextDueAt &&
    next.lastDoneAt &&
    next.schedule === 'floating' &&
    (newInterval || differs('lastDoneAt'))
  ) {
    next = { ...next, scheduledFor: null };
  } else if (newInterval || differs('schedule', 'monthlyOn', 'weekdays')) {
    const kept = keptDate(plan, next, today);
    const scheduledFor = differs('monthlyOn', 'weekdays') ? onRuleDay(next, kept, today) : kept;
    next = withDate(
      { ...next, anchorDate: scheduledFor === kept ? unmovedDate(plan) : scheduledFor },
      scheduledFor,
      calendar,
    );
  }

  const typedMeter = next.intervalKm === null ? typed.nextDueHours : typed.nextDueKm;
  const oldMeter = dueMeterOf(plan);
  if (typedMeter !== undefined) next = withDueMeter(next, typedMeter);
  else if (differs('lastDoneKm', 'lastDoneHours')) next = withDueMeter(next, null);
  else if (oldMeter !== null) {
    next = withDueMeter(next, oldMeter - (meterInterval(plan) ?? 0) + (meterInterval(next) ?? 0));
  }
  const hasOwnStart =
    (typedMeter != null && typedMeter !== oldMeter) || (typed.lastDoneKm ?? typed.lastDoneHours ?? null) !== null;
  const startsNow = dueMeterOf(next) === null && isMeterUnread(machine);
  next.awaitsReading = meterInterval(next) !== null && !hasOwnStart && (plan.awaitsReading || startsNow);
  const start = next.lastDoneAt ?? today;
  next = withStart(next, isCalendarDate(start) ? start : dateIn(start, setting.timeZone), meterOf(machine), calendar);
  const onlyDaysOff = plan.scheduledFor && !differs('scheduledFor', 'schedule', 'seasonMonths');
  return onlyDaysOff ? redated({ ...next, nextDueAt: plan.nextDueAt }, calendar, today) : next;
}
