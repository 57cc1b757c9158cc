import {
  agendaOf,
  byBuilding,
  byDueDate,
  forecastEnd,
  forecastOf,
  groupBy,
  isCalendarDate,
  isDueWithinWeek,
  lastOfMonth,
  passesWorkFilter,
  searchJobs,
  weekStartOf,
  yearLoadOf,
  type BuildingJob,
  type Job,
  type WeekLoad,
  type WorkFilter,
} from '@fmm/core';
import { useMemo } from 'react';
import { useRecords } from '../useRecords';
import { useOutlooks, useViewpoint } from './useOutlooks';

export interface AgendaParams extends WorkFilter {
  /** "buildings", "list", "month" or "year". */
  view?: string;
  /** One of `DUE_FILTERS`. */
  due?: string;
  day?: string;
}

export const DUE_FILTERS: Record<string, (job: Job) => boolean> = {
  overdue: ({ outlook }) => outlook.group === 'overdue',
  week: ({ outlook }) => isDueWithinWeek(outlook),
};

/** What the agenda shows for the view, the filters and the day in its URL. */
export function useAgenda({ view, due, unit, person, day: typedDay }: AgendaParams, query: string) {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const { today } = viewpoint;
  const outlooks = useOutlooks();
  const day = typedDay && isCalendarDate(typedDay) ? typedDay : today;
  const until = view === 'month' ? lastOfMonth(day) : view === 'year' ? forecastEnd(today) : null;
  const all = useMemo(
    () => (until ? forecastOf(outlooks, today, until) : agendaOf(outlooks)),
    [outlooks, today, until],
  );
  const jobs = useMemo(
    () => searchJobs(all, query).filter((job) => passesWorkFilter(job, { unit, person })),
    [all, query, unit, person],
  );

  return useMemo(() => {
    const shared = { day, jobs, hasPlans: outlooks.length > 0 };
    if (view === 'month') {
      // Overdue work from earlier months has no day on this month's page, so it stands on today.
      const onThisMonth = lastOfMonth(day) === lastOfMonth(today);
      const isFromEarlierMonth = (dueOn: string | null) => onThisMonth && !!dueOn && lastOfMonth(dueOn) < today;
      const jobsByDay = groupBy(jobs, ({ dueOn }) => (isFromEarlierMonth(dueOn) ? today : dueOn));
      return { ...shared, view, shown: jobsByDay.get(day)?.sort(byDueDate) ?? [], jobsByDay } as const;
    }
    if (view === 'year') {
      const load = yearLoadOf(db, jobs, today);
      const start = weekStartOf(day);
      const week = (load.weeks.find(({ from }) => from === start) ?? load.weeks[0]) as WeekLoad;
      return { ...shared, view, shown: week.work.sort(byDueDate), load, week } as const;
    }
    const wanted = Object.entries(DUE_FILTERS).find(([name]) => name === due)?.[1];
    const shown: BuildingJob[] = wanted ? jobs.filter(wanted) : jobs;
    return view === 'buildings'
      ? ({ ...shared, view, shown: byBuilding(db, db.actor, shown, viewpoint) } as const)
      : ({ ...shared, view: 'list', shown } as const);
  }, [db, outlooks, jobs, view, due, day, today, viewpoint]);
}
