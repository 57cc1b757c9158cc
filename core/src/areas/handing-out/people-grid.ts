import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { addDays, daysBetween, type CalendarDate } from '../../values/dates';
import { sumOf } from '../../values/money';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
import { everyOutlook, type Job, type Viewpoint } from '../agenda/agenda';
import { forecastOf } from '../agenda/forecast';
import { MONDAY_TO_FRIDAY } from '../calendar/model';
import { workCalendarOf, workingDaysIn } from '../calendar/work-calendar';
import { everyUser } from '../organisation/lists';
import type { User } from '../organisation/model';
import { weeklyHoursOf } from '../organisation/working-hours';
import { canDoPlanWork } from '../preventive/assignees';
import { laterDate } from '../preventive/plan-calendar';
import type { WorkOrder } from '../work-orders/model';
import { isUnfinished } from '../work-orders/order-writes';

/** A plan's job, or an order that is no running plan's. */
export type Task = {
  id: string;
  assigneeId: string | null;
  /** Work that is overdue, and an order without a date, weigh on today. */
  day: CalendarDate;
  minutes: number | null;
} & ({ job: Job; order?: undefined } | { job?: undefined; order: WorkOrder });

export interface WeekCell {
  from: CalendarDate;
  tasks: Task[];
  hours: number;
  /** How many of the tasks have no estimated time, and so add nothing to `hours`. */
  untimed: number;
  /** Null for unassigned work. */
  available: number | null;
}

export interface PersonWeeks {
  /** Null on the row of unassigned work. */
  person: User | null;
  cells: WeekCell[];
}

function tasksUntil(db: Reader, viewpoint: Viewpoint, until: CalendarDate): Task[] {
  const { today, timeZone } = viewpoint;
  const outlooks = everyOutlook(db, viewpoint);
  const jobs = forecastOf(outlooks, today, until);
  const tasks = jobs.map((job): Task => ({
    id: job.id,
    assigneeId: job.assigneeId,
    day: laterDate(job.dueOn ?? today, today),
    minutes: job.outlook.plan.estimatedMinutes,
    job,
  }));
  const forecast = new Set(outlooks.map(({ orderId, dueOn }) => dueOn && orderId));
  for (const order of db.all('workOrder')) {
    if (!isUnfinished(order) || forecast.has(order.id)) continue;
    const day = laterDate(order.dueAt ? dateIn(order.dueAt, timeZone) : today, today);
    const minutes = db.get('preventivePlan', order.planId)?.estimatedMinutes ?? null;
    tasks.push({ id: order.id, assigneeId: order.assigneeId, day, minutes, order });
  }
  return tasks;
}

/** For each week, the part of a whole working week that is left after holidays and the days gone by. */
function workingShares(db: Reader, weeks: readonly CalendarDate[], today: CalendarDate): number[] {
  const calendar = workCalendarOf(db);
  const whole = (db.all('organisation')[0]?.workingDays ?? MONDAY_TO_FRIDAY).length;
  return weeks.map(
    (from) => workingDaysIn(calendar, from, addDays(from, 6)).filter((day) => day >= today).length / whole,
  );
}

const toTenths = (hours: number): number => Math.round(hours * 10) / 10;

/** Everyone who can be given work or still holds some, by name after the unassigned work, over some weeks. */
export function weeksOfPeople(db: Reader, viewpoint: Viewpoint, start: CalendarDate, count: number): PersonWeeks[] {
  const weeks = Array.from({ length: count }, (_, at) => addDays(start, at * 7));
  const shares = workingShares(db, weeks, viewpoint.today);
  const tasksOf = groupBy(tasksUntil(db, viewpoint, addDays(start, count * 7 - 1)), ({ assigneeId }) => assigneeId);
  const people = everyUser(db).filter((user) => canDoPlanWork(user) || tasksOf.has(user.id));
  return [null, ...people].map((person) => {
    const byWeek = groupBy(tasksOf.get(person?.id ?? null) ?? [], ({ day }) => Math.floor(daysBetween(start, day) / 7));
    const weeklyHours = person && (canDoPlanWork(person) ? weeklyHoursOf(person) : 0);
    const cells = weeks.map((from, at): WeekCell => {
      const tasks = byWeek.get(at) ?? [];
      return {
        from,
        tasks,
        hours: toTenths(sumOf(tasks, ({ minutes }) => minutes) / 60),
        untimed: tasks.filter(({ minutes }) => minutes === null).length,
        available: weeklyHours === null ? null : toTenths(weeklyHours * (shares[at] ?? 0)),
      };
    });
    return { person, cells };
  });
}

/** Office staff get a row only when they have work in these weeks, or hours of their own. */
export const peopleGrid = query((db, viewpoint: Viewpoint, start: CalendarDate, count: number) =>
  weeksOfPeople(db, viewpoint, start, count).filter(
    ({ person, cells }) =>
      !person ||
      cells.some(({ tasks }) => tasks.length > 0) ||
      (canDoPlanWork(person) && (person.role === 'technician' || !!person.weeklyHours)),
  ),
);

/** One cell of the grid, with its work by day. */
export const weekOfPerson = query((db, viewpoint: Viewpoint, from: CalendarDate, personId: string | null) => {
  const cell = weeksOfPeople(db, viewpoint, from, 1).find(({ person }) => (person?.id ?? null) === personId)?.cells[0];
  cell?.tasks.sort(
    (a, b) => compareKeys(a.day, b.day) || compareKeys(a.job?.outlook.machine ?? '', b.job?.outlook.machine ?? ''),
  );
  return cell;
});

export const isOverbooked = ({ hours, available }: WeekCell): boolean => available !== null && hours > available;
