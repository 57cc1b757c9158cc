import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import { unitName } from '../organisation/names';
import { assigneeName, type Job } from './agenda';
import { weekStartOf } from './week';

const FORECAST_WEEKS = 52;

export interface Workload {
  jobs: number;
  /** From the plans' estimated times. A plan without one adds nothing. */
  minutes: number;
}

export interface WeekLoad extends Workload {
  /** Its first day. */
  from: CalendarDate;
  work: Job[];
}

export interface NamedLoad extends Workload {
  name: string;
}

export interface YearLoad {
  weeks: WeekLoad[];
  units: NamedLoad[];
  people: NamedLoad[];
  total: Workload;
}

/** The day that ends the 52nd week, counting this one. */
export const forecastEnd = (today: CalendarDate): CalendarDate => addDays(weekStartOf(today), FORECAST_WEEKS * 7 - 1);

export const jobCount = (count: number): string => t('{count, plural, one {# job} other {# jobs}}', { count });

/** "12 jobs, 7.5 hours". */
export function loadText({ jobs, minutes }: Workload): string {
  const hours = Math.round(minutes / 6) / 10;
  return hours > 0
    ? t('{jobs, plural, one {# job} other {# jobs}}, {hours, plural, one {# hour} other {# hours}}', { jobs, hours })
    : jobCount(jobs);
}

function addTo(load: Workload, job: Job): void {
  load.jobs++;
  load.minutes += job.outlook.plan.estimatedMinutes ?? 0;
}

function tally<Id>(nameOf: (id: Id) => string) {
  const loads = new Map<Id, NamedLoad>();
  const add = (id: Id, job: Job): void => {
    if (!loads.has(id)) loads.set(id, { name: nameOf(id), jobs: 0, minutes: 0 });
    addTo(loads.get(id) as Workload, job);
  };
  return { add, loads };
}

/** Sorts a forecast that ends by `forecastEnd` into weeks. Overdue work weighs on this week. */
export function yearLoadOf(db: Reader, jobs: readonly Job[], today: CalendarDate): YearLoad {
  const start = weekStartOf(today);
  const weeks = Array.from({ length: FORECAST_WEEKS }, (_, at): WeekLoad => ({
    from: addDays(start, at * 7),
    jobs: 0,
    minutes: 0,
    work: [],
  }));
  const weekOfDay = new Map(
    weeks.flatMap((week) => [0, 1, 2, 3, 4, 5, 6].map((day) => [addDays(week.from, day), week])),
  );
  const units = tally((id: string) => unitName(db, id));
  const people = tally((id: string | null) => assigneeName(db, id));
  const total = { jobs: 0, minutes: 0 };
  for (const job of jobs) {
    const week = job.dueOn === null ? undefined : weekOfDay.get(job.dueOn < start ? start : job.dueOn);
    if (!week) continue;
    week.work.push(job);
    addTo(week, job);
    addTo(total, job);
    units.add(job.outlook.unitId, job);
    people.add(job.assigneeId, job);
  }
  return { weeks, units: [...units.loads.values()], people: [...people.loads.values()], total };
}
