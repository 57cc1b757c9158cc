import { command, reaction } from '../commands/command';
import type { Context } from '../commands/context';
import { conflict, reject } from '../commands/refusal';
import { meterText } from '../meters/meter';
import { kmField } from '../meters/reading-fields';
import { addReading, type NewReading } from '../meters/reading-writes';
import { MANAGERS, type Role } from '../organisation/model';
import { userName } from '../organisation/names';
import type { Actor, Fields, Reader } from '../records/types';
import { longDate, type CalendarDate } from '../values/dates';
import * as field from '../values/fields';
import { derivedId } from '../values/ids';
import { isManager } from '../work-orders/access';
import {
  RUN_STATUS_NAMES,
  RUN_STATUSES,
  type OdometerReading,
  type Route,
  type RouteRun,
  type RunStatus,
} from './model';
import { plannedRun, type Run } from './schedule';

const RUNNERS: readonly Role[] = [...MANAGERS, 'driver'];

/** Stores a route's run for a day, unless it has one. Gives that day's run, whatever its id. */
export function planRun(ctx: Context, id: string, route: Route, date: CalendarDate): string {
  // A withdrawn run still holds its route and day, so it is brought back.
  const stored = ctx.source.find('routeRun', 'date', date).find((run) => run.routeId === route.id);
  if (!stored) return ctx.create('routeRun', id, plannedRun(route, date)).id;
  if (stored.deletedAt) ctx.revive('routeRun', stored.id, plannedRun(route, date));
  return stored.id;
}

export const createRun = command({
  act: 'plan a run',
  roles: RUNNERS,
  payload: field.shape({ routeId: field.id('Route').required(), date: field.date('Date') }),
  run(ctx, id, { routeId, date = ctx.today }) {
    const route = ctx.need('route', routeId);
    if (planRun(ctx, id, route, date) !== id) conflict(`${route.name} already has a run on ${longDate(date)}`);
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

const inWords = (status: RunStatus): string => RUN_STATUS_NAMES[status].toLowerCase();

function refuseStep(ctx: Context, run: RouteRun, to: RunStatus): never {
  if (!NEXT[run.status].includes(to)) reject(`A run that is ${inWords(run.status)} can't become ${inWords(to)}`);
  if (to === 'running') reject(`This run is not until ${longDate(run.date)}`);
  if (to === 'planned' && run.startedAt) reject("A run that was started can't be planned again");
  return reject(`Only ${userName(ctx, run.driverId)} or a manager can change this run`);
}

const ENDS = ['startKm', 'endKm'] as const;
type End = (typeof ENDS)[number];
type Odometer = Pick<NewReading, 'confirmJump' | 'lat' | 'lng'> & { km: number | null };

const readingIdOf = (runId: string, end: End): string => derivedId('run reading', runId, end);

function logOdometer(ctx: Context, run: Run, end: End, { km, ...details }: Odometer, note: string): void {
  // A device may have lost sight of the vehicle since the start. The server then takes the reading.
  if (km === null || !run.vehicleId || !ctx.get('vehicle', run.vehicleId)) return;
  const reading = { targetId: run.vehicleId, value: km, note, ...details };
  addReading(ctx, readingIdOf(run.id, end), { targetType: 'vehicle', ...reading });
}

function secondRunDoubt(ctx: Context, vehicleId: string): string | null {
  const other = ctx.find('routeRun', 'vehicleId', vehicleId).find(({ status }) => status === 'running');
  if (!other) return null;
  const { plate } = ctx.need('vehicle', vehicleId);
  return `${plate} is still out on a run that ${userName(ctx, other.driverId)} started on ${longDate(other.date)}.`;
}

export const changeRunStatus = command({
  act: 'start, finish or skip a run',
  roles: RUNNERS,
  payload: field.shape({
    from: field.choice('Current status', RUN_STATUSES).required(),
    to: field.choice('New status', RUN_STATUSES).required(),
    vehicleId: field.id('Vehicle').nullable(),
    km: kmField('Odometer').nullable(),
    confirmJump: field.flag('Confirmation'),
    lat: field.decimal('Latitude', -90, 90).nullable(),
    lng: field.decimal('Longitude', -180, 180).nullable(),
    reason: field.text('Reason', 300).nullable(),
  }),
  run(ctx, id, { from, to, vehicleId: chosen, km = null, reason, ...details }) {
    const run = ctx.need('routeRun', id);
    const route = ctx.need('route', run.routeId);
    if (run.status !== from) conflict(`This run of ${route.name} is already ${inWords(run.status)}`);
    if (!nextRunStatuses(ctx.actor, run, ctx.today).includes(to)) refuseStep(ctx, run, to);
    const write = (changes: Partial<Fields<'routeRun'>>) =>
      ctx.update('routeRun', id, { ...changes, status: to }, { action: 'status' });
    const why = to === 'skipped' ? reason?.trim() || null : null;

    if (to === 'running') {
      const vehicleId = chosen === undefined ? route.vehicleId : chosen;
      if (vehicleId) ctx.need('vehicle', vehicleId);
      if (vehicleId && km === null) reject('Enter the odometer at the start');
      const started = write({ vehicleId, driverId: ctx.actor.id, startKm: km, startedAt: ctx.now });
      logOdometer(ctx, started, 'startKm', { km, ...details }, `Start of ${route.name}`);
    } else if (from === 'running') {
      if (to === 'done' && run.vehicleId && km === null) reject('Enter the odometer at the end');
      if (km !== null && run.startKm !== null && km < run.startKm) {
        reject(`The run started at ${meterText('vehicle', run.startKm)}, so it can't end below that`);
      }
      logOdometer(ctx, write({ endKm: km, reason: why }), 'endKm', { km, ...details }, route.name);
    } else {
      write({ driverId: to === 'skipped' ? ctx.actor.id : null, reason: why });
    }
  },
  doubt(ctx, id, { to, vehicleId: chosen }) {
    const vehicleId = chosen === undefined ? ctx.need('route', ctx.need('routeRun', id).routeId).vehicleId : chosen;
    return to === 'running' && vehicleId ? secondRunDoubt(ctx, vehicleId) : null;
  },
});

/** The odometer readings that a route's runs gave. */
export const readingsOfRoute = (db: Reader, routeId: string): OdometerReading[] =>
  db
    .find('routeRun', 'routeId', routeId)
    .flatMap((run) =>
      run.vehicleId ? ENDS.flatMap((end) => db.get('odometerReading', readingIdOf(run.id, end)) ?? []) : [],
    );

/** A voided reading was wrong, so the run that gave it loses that figure too. */
export const runsLoseVoidedReadings = reaction('odometerReading', (ctx, { id, vehicleId, km, deletedAt }) => {
  if (!deletedAt) return;
  for (const run of ctx.find('routeRun', 'vehicleId', vehicleId)) {
    for (const end of ENDS) {
      if (run[end] === km && readingIdOf(run.id, end) === id) ctx.update('routeRun', run.id, { [end]: null });
    }
  }
});
