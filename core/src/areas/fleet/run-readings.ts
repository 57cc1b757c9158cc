import { command, reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';
import type { Actor, Reader } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import * as field from '../../values/fields';
import { derivedId } from '../../values/ids';
import { HIGHEST_READING } from '../meters/reading-fields';
import { meterNumberOf, readingProblem } from '../meters/reading-rules';
import { addReading, correctReading, type NewReading } from '../meters/reading-writes';
import { isManager } from '../work-orders/access';
import { RUNNERS, type OdometerReading, type RouteRun } from './model';
import type { Run } from './schedule';
import { meterNumberAt, meterShift } from '../meters/replacements';

const ENDS = ['startKm', 'endKm'] as const;
type End = (typeof ENDS)[number];
type Odometer = Pick<NewReading, 'confirmJump' | 'lat' | 'lng' | 'readAt'> & { km: number | null };

const readingIdOf = (runId: string, end: End): string => derivedId('run reading', runId, end);

export function logOdometer(
  ctx: Context,
  run: Run,
  end: End,
  { km, ...details }: Odometer,
  note: string | Message,
): void {
  // A device may have lost sight of the vehicle since the start. The server then takes the reading.
  if (km === null || !run.vehicleId || !ctx.get('vehicle', run.vehicleId)) return;
  const reading = { targetId: run.vehicleId, value: km, note, ...details };
  addReading(ctx, readingIdOf(run.id, end), { targetType: 'vehicle', ...reading });
}

/** The `replacedKm` of a run that ends at this time. */
export function replacedKmOf(db: Reader, { id, vehicleId, startedAt }: RouteRun, endedAt: Instant): number {
  const vehicle = db.get('vehicle', vehicleId);
  if (!vehicle?.meterReplacements) return 0;
  const first = meterNumberOf(
    db,
    { targetType: 'vehicle', targetId: vehicle.id },
    startedAt ?? endedAt,
    readingIdOf(id, 'startKm'),
  );
  return meterShift(vehicle, meterNumberAt(vehicle, endedAt), first);
}

export function checkDistance(startKm: number | null, endKm: number | null, replacedKm = 0): void {
  if (startKm !== null && endKm !== null && endKm + replacedKm < startKm) {
    reject('run.endsBelowStart', "The run started at {km, number} km, so it can't end below that", { km: startKm });
  }
}

/** The odometer readings that a route's runs gave. */
export const readingsOfRoute = (db: Reader, routeId: string): OdometerReading[] =>
  db
    .find('routeRun', 'routeId', routeId)
    .flatMap((run) =>
      run.vehicleId ? ENDS.flatMap((end) => db.get('odometerReading', readingIdOf(run.id, end)) ?? []) : [],
    );

/** A manager can correct any run that took a vehicle, and its driver can until its day is over or while it runs. */
export const mayCorrectRun = (actor: Actor, run: Run, today: CalendarDate): boolean =>
  run.vehicleId !== null &&
  RUNNERS.includes(actor.role) &&
  (isManager(actor) || (run.driverId === actor.id && (run.status === 'running' || run.date === today)));

/** A reading that was voided still has its time, though only on the server. */
const timeOf = (ctx: Context, run: RouteRun, end: End): Instant =>
  (ctx.source.get('odometerReading', readingIdOf(run.id, end)) as OdometerReading | undefined)?.readAt ??
  run.startedAt ??
  ctx.now;

/**
 * Corrects a run's odometer figures, whose readings keep their times. A driver can correct their own run, on its day or
 * while it runs.
 */
export const correctRun = command({
  act: phrase("correct a run's odometer"),
  roles: RUNNERS,
  payload: field.shape({
    startKm: field.whole('Odometer at the start', 0, HIGHEST_READING),
    endKm: field.whole('Odometer at the end', 0, HIGHEST_READING),
  }),
  run(ctx, id, right) {
    const run = ctx.need('routeRun', id);
    const { name } = ctx.need('route', run.routeId);
    const targetId = ctx.need('vehicle', run.vehicleId ?? reject('run.noVehicle', 'This run took no vehicle')).id;
    if (!mayCorrectRun(ctx.actor, run, ctx.today)) reject('run.managerCorrects', 'Only a manager can correct this run');
    if (run.status === 'running' && right.endKm !== undefined) reject('run.notEnded', 'This run has not ended yet');
    checkDistance(right.startKm ?? run.startKm, right.endKm ?? run.endKm, run.replacedKm);
    // Each figure is checked against the other, so the end makes room for a start that rises past it.
    const endFirst = (right.startKm ?? 0) > (run.endKm ?? Infinity) + (run.replacedKm ?? 0);
    for (const end of endFirst ? [...ENDS].reverse() : ENDS) {
      const km = right[end];
      if (km === undefined) continue;
      const readingId = readingIdOf(id, end);
      if (ctx.get('odometerReading', readingId)) {
        correctReading(ctx, readingId, { targetType: 'vehicle', targetId, value: km, confirmJump: true });
      } else {
        logOdometer(ctx, run, end, { km, readAt: timeOf(ctx, run, end), confirmJump: true }, name);
      }
    }
    ctx.update('routeRun', id, right);
  },
  doubt(ctx, id, right) {
    const run = ctx.need('routeRun', id);
    const meter = { targetType: 'vehicle', targetId: ctx.need('vehicle', run.vehicleId ?? '').id } as const;
    const problems = ENDS.map((end) => {
      const km = right[end];
      return km === undefined ? null : readingProblem(ctx, meter, km, timeOf(ctx, run, end), readingIdOf(id, end));
    });
    const jump = problems.find((problem) => problem?.kind === 'jump');
    return jump ? t(jump.message) : null;
  },
});

/** A run's figures are those of its readings, wherever one is corrected or voided. */
export const runsFollowReadings = reaction('odometerReading', (ctx, { id, vehicleId, km, deletedAt }, before) => {
  if (!before) return;
  for (const run of ctx.find('routeRun', 'vehicleId', vehicleId)) {
    for (const end of ENDS) {
      if (run[end] !== before.km || readingIdOf(run.id, end) !== id) continue;
      ctx.update('routeRun', run.id, { [end]: deletedAt ? null : km });
    }
  }
});
