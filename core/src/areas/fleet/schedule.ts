import { weekdayName } from '../../language/formats';
import { t } from '../../language/translate';
import type { Fields, Reader } from '../../records/types';
import { addDays, weekdayOf, type CalendarDate } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { byName } from '../../values/text';
import type { Route, RouteRun } from './model';

/** Monday first. The values are those of `Route.scheduleDays`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

/** "Mon, Wed, Fri". */
export function scheduleText({ scheduleDays }: Route): string {
  const days = WEEKDAYS.filter((day) => scheduleDays.includes(day));
  if (days.length === WEEKDAYS.length) return t('Every day');
  return days.map((day) => weekdayName(day, 'short')).join(', ') || t('No set days');
}

/** The server and every device arrive at this id, so a day's run exists once whoever makes it. */
export const runIdOf = (routeId: string, date: CalendarDate): string => derivedId('routeRun', routeId, date);

export const isScheduledOn = (db: Reader, route: Route, date: CalendarDate): boolean =>
  date >= route.scheduledFrom &&
  route.scheduleDays.includes(weekdayOf(date)) &&
  !db.get('unit', route.unitId)?.archivedAt;

export const plannedRun = (route: Route, date: CalendarDate): Fields<'routeRun'> => ({
  routeId: route.id,
  date,
  unitId: route.unitId,
  vehicleId: null,
  driverId: null,
  status: 'planned',
  startKm: null,
  endKm: null,
  startedAt: null,
  reason: null,
  routeName: null,
});

/** A stored run, or one that the schedule calls for and that this device has not heard of yet. */
export type Run = Fields<'routeRun'> & { id: string };

export interface RouteAndRun {
  route: Route;
  run: Run;
}

const unstoredRun = (route: Route, date: CalendarDate): Run => ({
  id: runIdOf(route.id, date),
  ...plannedRun(route, date),
});

function routesLackingRun(db: Reader, date: CalendarDate): Route[] {
  const covered = new Set(db.find('routeRun', 'date', date).map((run) => run.routeId));
  return db.all('route').filter((route) => isScheduledOn(db, route, date) && !covered.has(route.id));
}

const CATCH_UP_DAYS = 31;

/** The runs that should be stored by now but aren't, with those of days when the server was off. */
export const missingRuns = (db: Reader, today: CalendarDate): Run[] =>
  Array.from({ length: CATCH_UP_DAYS + 1 }, (_, at) => addDays(today, at - CATCH_UP_DAYS)).flatMap((date) =>
    routesLackingRun(db, date).map((route) => unstoredRun(route, date)),
  );

/** Today's runs by route name, after any that is still running from an earlier day. For devices. */
export function runsOfTheDay(db: Reader, today: CalendarDate): RouteAndRun[] {
  const withRoutes = (runs: readonly Run[]) =>
    runs
      .flatMap((run) => {
        const route = db.get('route', run.routeId);
        return route ? [{ route, run }] : [];
      })
      .sort((a, b) => byName(a.route, b.route));
  const unstored = routesLackingRun(db, today).map((route) => unstoredRun(route, today));
  return [
    ...withRoutes(db.find('routeRun', 'status', 'running').filter((run) => run.date < today)),
    ...withRoutes([...db.find('routeRun', 'date', today), ...unstored]),
  ];
}

export const isMissed = ({ status, date }: Pick<RouteRun, 'status' | 'date'>, today: CalendarDate): boolean =>
  status === 'planned' && date < today;

export const runKm = ({ startKm, endKm, replacedKm = 0 }: Run): number | null =>
  startKm === null || endKm === null ? null : endKm + replacedKm - startKm;
