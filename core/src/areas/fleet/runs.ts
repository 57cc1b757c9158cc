import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { conflict, reject } from '../../commands/refusal';
import { longDate } from '../../language/formats';
import { coded, phrase } from '../../language/message';
import { t } from '../../language/translate';
import type { Actor, Fields } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import * as field from '../../values/fields';
import { choiceName } from '../describing/choice-names';
import { odometerField } from '../meters/reading-fields';
import { userName, whoIs } from '../organisation/names';
import { isManager } from '../work-orders/access';
import { RUN_STATUSES, RUNNERS, type Route, type RouteRun, type RunStatus } from './model';
import { checkDistance, logOdometer, replacedKmOf } from './run-readings';
import { plannedRun, type Run } from './schedule';

/** Stores a route's run for a day, unless it has one. Gives that day's run, whatever its id. */
export function planRun(ctx: Context, id: string, route: Route, date: CalendarDate): string {
  ctx.needPast('routeRun', date);
  // A withdrawn run still holds its route and day, so it is brought back.
  const stored = ctx.source.find('routeRun', 'date', date).find((run) => run.routeId === route.id);
  if (!stored) return ctx.create('routeRun', id, plannedRun(route, date)).id;
  if (stored.deletedAt) ctx.revive('routeRun', stored.id, plannedRun(route, date));
  return stored.id;
}

/**
 * Makes a route's run for a day, by default today. It changes nothing if that run exists, and is a `conflict` if the
 * day's run has another id.
 */
export const createRun = command({
  act: phrase('plan a run'),
  roles: RUNNERS,
  payload: field.shape({ routeId: field.id('Route').required(), date: field.date('Date') }),
  run(ctx, id, { routeId, date = ctx.today }) {
    const route = ctx.need('route', routeId);
    if (planRun(ctx, id, route, date) !== id)
      conflict('run.exists', '{name} already has a run on {date}', { name: route.name, date: { date } });
  },
});

const NEXT: Record<RunStatus, readonly RunStatus[]> = {
  planned: ['running', 'skipped'],
  running: ['done', 'skipped'],
  done: [],
  skipped: ['planned'],
};

/** The statuses that this person can give a run next. */
export function nextRunStatuses(actor: Actor, run: Run, today: CalendarDate): RunStatus[] {
  const theirs = isManager(actor) || run.status === 'planned' || run.driverId === actor.id;
  if (!RUNNERS.includes(actor.role) || !theirs) return [];
  return NEXT[run.status].filter((to) =>
    to === 'running' ? run.date <= today : to !== 'planned' || run.startedAt === null,
  );
}

function refuseStep(ctx: Context, run: RouteRun, to: RunStatus): never {
  if (!NEXT[run.status].includes(to))
    reject('run.wrongStep', "A run that is {from} can't become {to}", {
      from: choiceName(run.status),
      to: choiceName(to),
    });
  if (to === 'running') reject('run.notYet', 'This run is not until {date}', { date: { date: run.date } });
  if (to === 'planned' && run.startedAt) reject('run.wasStarted', "A run that was started can't be planned again");
  return reject('run.notYours', 'Only {user} or a manager can change this run', { user: whoIs(ctx, run.driverId) });
}

function secondRunDoubt(ctx: Context, vehicleId: string): string | null {
  const other = ctx.find('routeRun', 'vehicleId', vehicleId).find(({ status }) => status === 'running');
  if (!other) return null;
  const { plate } = ctx.need('vehicle', vehicleId);
  return t('{plate} is still out on a run that {user} started on {date}.', {
    plate,
    user: userName(ctx, other.driverId),
    date: longDate(other.date),
  });
}

/**
 * Starts, finishes or skips a run, or undoes the skip of one that never started. Whoever starts it becomes its driver.
 * @param from The status that the sender saw.
 * @param vehicleId On starting, another vehicle than the route's.
 * @param km The odometer. It becomes a reading, with `readAt`, `confirmJump`, `lat` and `lng` as in
 *   `odometerReading create`.
 * @param reason Why it is skipped.
 */
export const changeRunStatus = command({
  act: phrase('start, finish or skip a run'),
  roles: RUNNERS,
  payload: field.shape({
    from: field.choice('Current status', RUN_STATUSES).required(),
    to: field.choice('New status', RUN_STATUSES).required(),
    vehicleId: field.id('Vehicle').nullable(),
    km: odometerField.nullable(),
    readAt: field.dateOrInstant('Date read').nullable(),
    confirmJump: field.flag('Confirmation'),
    lat: field.decimal('Latitude', -90, 90).nullable(),
    lng: field.decimal('Longitude', -180, 180).nullable(),
    reason: field.text('Reason', 300).nullable(),
  }),
  run(ctx, id, { from, to, vehicleId: chosen, km = null, reason, readAt: typedDate, ...rest }) {
    const run = ctx.need('routeRun', id);
    const route = ctx.need('route', run.routeId);
    if (run.status !== from)
      conflict('run.statusChanged', 'This run of {name} is already {status}', {
        name: route.name,
        status: choiceName(run.status),
      });
    if (!nextRunStatuses(ctx.actor, run, ctx.today).includes(to)) refuseStep(ctx, run, to);
    const write = (changes: Partial<Fields<'routeRun'>>) =>
      ctx.update('routeRun', id, { ...changes, status: to }, { action: 'status' });
    const details = { km, readAt: ctx.pastInstant(typedDate, phrase('The date read')), ...rest };
    if (typedDate && typedDate < run.date)
      reject('run.readBefore', "The date read can't be before the run, on {date}", { date: { date: run.date } });
    const why = to === 'skipped' ? reason?.trim() || null : null;

    if (to === 'running') {
      const vehicleId = chosen === undefined ? route.vehicleId : chosen;
      if (vehicleId) ctx.need('vehicle', vehicleId);
      if (vehicleId && km === null) reject('run.noStartKm', 'Enter the odometer at the start');
      const started = write({ vehicleId, driverId: ctx.actor.id, startKm: km, startedAt: details.readAt });
      logOdometer(
        ctx,
        started,
        'startKm',
        details,
        coded('reading.runStart', 'Start of {route}', { route: route.name }),
      );
    } else if (from === 'running') {
      if (to === 'done' && run.vehicleId && km === null) reject('run.noEndKm', 'Enter the odometer at the end');
      const replacedKm = replacedKmOf(ctx, run, details.readAt);
      checkDistance(run.startKm, km, replacedKm);
      logOdometer(ctx, write({ endKm: km, replacedKm, reason: why }), 'endKm', details, route.name);
    } else {
      write({ driverId: to === 'skipped' ? ctx.actor.id : null, reason: why });
    }
  },
  doubt(ctx, id, { to, vehicleId: chosen }) {
    const vehicleId = chosen === undefined ? ctx.need('route', ctx.need('routeRun', id).routeId).vehicleId : chosen;
    return to === 'running' && vehicleId ? secondRunDoubt(ctx, vehicleId) : null;
  },
});
