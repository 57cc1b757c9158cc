import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase, type Message } from '../../language/message';
import type { Entity, Fields } from '../../records/types';
import { toInstant, type Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { storedNote } from '../fleet/reading-notes';
import { amendPlans } from '../preventive/amended-readings';
import { disposedAt, unitBeforeLosing } from '../preventive/machines';
import { machineName, machineOf } from '../preventive/plan-meter';
import { amendRecords, freshVoids, shownAt, voidedBefore } from './amendment';
import { latestBefore, READING_ENTITIES, readingsOf, type Meter, type Reading } from './meter';
import { meterNumberOf, readingProblem } from './reading-rules';
import { startPlansAt } from '../preventive/meter-changes';
import { onPresentMeter, timeOnOldMeter } from './replacements';

export interface NewReading extends Meter {
  /** In km or hours, as the meter of that time showed it. */
  value: number;
  /** Now, unless the reading was taken earlier. */
  readAt?: Instant;
  confirmJump?: boolean;
  /** These three are kept for vehicles only. */
  lat?: number | null;
  lng?: number | null;
  note?: string | Message | null;
}

type TypedReading = Omit<NewReading, 'readAt'> & { readAt?: string | null };

function show(ctx: Context, { targetType, targetId }: Meter, value: number | null, meterReadAt: Instant | null): void {
  if (targetType === 'vehicle') ctx.update('vehicle', targetId, { odometerKm: value ?? 0, meterReadAt });
  else ctx.update('equipment', targetId, { hours: value, meterReadAt });
}

/** Gives the log. While the next reading may make up for a voided one, the machine doesn't vouch for its latest. */
export function showLatest(ctx: Context, meter: Meter): Reading[] {
  const log = readingsOf(ctx, meter);
  const latest = log.at(-1);
  show(ctx, meter, latest?.value ?? null, latest && freshVoids(ctx, meter).voids.length === 0 ? latest.readAt : null);
  return log;
}

function createOrRevive<E extends Entity>(ctx: Context, entity: E, id: string, fields: Fields<E>): void {
  if (ctx.source.get(entity, id)?.deletedAt) ctx.revive(entity, id, fields);
  else ctx.create(entity, id, fields);
}

/** A device keeps a meter's last reading before its horizon, so its log is whole from that one on. */
export function needLogFrom(ctx: Context, meter: Meter, at: Instant): void {
  const entity = READING_ENTITIES[meter.targetType];
  if (!ctx.mayLack(entity, at)) return;
  ctx.needPast('planOccurrence', at);
  const older = readingsOf(ctx, meter).filter(({ readAt }) => ctx.mayLack(entity, readAt));
  if (older.some(({ readAt }) => readAt >= at)) ctx.needPast(entity, at);
}

function checkReading(ctx: Context, reading: NewReading, readAt: Instant, ownId?: string): void {
  needLogFrom(ctx, reading, readAt);
  const problem = readingProblem(ctx, reading, reading.value, readAt, ownId);
  if (problem && !(problem.kind === 'jump' && reading.confirmJump)) reject(problem.message);
}

/**
 * Checks a reading, stores it and brings the meter up to date. Whether the actor may see the
 * target is for the caller to check. A new vehicle's first odometer value comes through here too.
 */
export function addReading(ctx: Context, id: string, reading: NewReading): void {
  const { targetId, value, readAt = ctx.now, lat = null, lng = null, note = null } = reading;
  checkReading(ctx, reading, readAt);
  const latest = latestBefore(ctx, reading, readAt);
  const before = latest ? [latest] : readingsOf(ctx, reading);
  const taken = { readAt, userId: ctx.actor.id, meterNumber: meterNumberOf(ctx, reading, readAt) };
  if (reading.targetType === 'vehicle') {
    if (!Number.isInteger(value)) reject('reading.notWholeKm', 'An odometer reading must be a whole number of km');
    createOrRevive(ctx, 'odometerReading', id, {
      vehicleId: targetId,
      km: value,
      lat,
      lng,
      ...storedNote(note),
      ...taken,
    });
  } else {
    createOrRevive(ctx, 'meterReading', id, { equipmentId: targetId, hours: value, ...taken });
  }
  if (before.length === 0) startPlansAt(ctx, reading, value);
  if (latest) show(ctx, reading, value, readAt);
  const after = latest ? [latest, { value, readAt }] : showLatest(ctx, reading);
  // One that comes after its time may show that a service fell due earlier than was known.
  if (readAt < ctx.now || readAt < (before.at(-1)?.readAt ?? '')) {
    amendPlans(ctx, reading, { readAt, wrong: null, before, after });
  }
}

/** A reading that is dated by its day alone comes before that day's higher ones. */
function beforeHigherOnes(ctx: Context, log: readonly Reading[], { value, readAt }: TypedReading): Instant | undefined {
  const { timeZone } = ctx.organisation;
  const higher = log.find((each) => each.value > value && dateIn(each.readAt, timeZone) === readAt);
  return higher && toInstant(Date.parse(higher.readAt) - 1);
}

/** A reading as a person types it, perhaps with the day on which it was taken. It may make up for a voided one. */
export function enterReading(ctx: Context, id: string, typed: TypedReading): void {
  const machine = (unitBeforeLosing(ctx, typed) && machineOf(ctx, typed)) || ctx.need(typed.targetType, typed.targetId);
  const dated =
    timeOnOldMeter(machine, typed.readAt, typed.value, ctx.organisation.timeZone) ??
    ctx.pastInstant(typed.readAt, phrase('The date read'));
  const follows = (latestBefore(ctx, typed, dated)?.value ?? Infinity) <= typed.value;
  const before = follows ? [] : readingsOf(ctx, typed);
  const readAt =
    beforeHigherOnes(ctx, before, { ...typed, value: onPresentMeter(machine, typed.value, dated) }) ?? dated;
  const disposal = disposedAt(ctx, machine);
  if (disposal && disposal <= readAt)
    reject('order.targetDisposed', '{name} has been disposed of', { name: machineName(machine) });
  const voided = follows ? [] : voidedBefore(ctx, typed, readAt);
  addReading(ctx, id, { ...typed, readAt });

  const since = voided[0]?.readAt;
  if (!since) return;
  const after = readingsOf(ctx, typed).map((each) => (each.id === id ? { ...each, readAt: since } : each));
  const amendment = { readAt: since, wrong: shownAt(before, since), before, after };
  amendRecords(
    ctx,
    typed,
    amendment,
    voided.map((each) => each.id),
    typed.value,
  );
  amendPlans(ctx, typed, amendment);
}

/** Changes a reading or, given null, voids it. The meter, the histories and the plans that went by it all follow. */
function amendReading(ctx: Context, meter: Meter, id: string, right: number | null): void {
  const before = readingsOf(ctx, meter);
  const {
    value: wrong,
    readAt,
    bound,
  } = before.find((each) => each.id === id) ?? reject('reading.notFound', 'Reading not found');
  if (bound)
    reject(
      'reading.ofReplacement',
      "This reading belongs to a replacement of the meter. Void the new meter's first reading, and replace it again.",
    );
  // Whatever went by this figure is put right, however long the meter had stood at it.
  needLogFrom(ctx, meter, before.find(({ value }) => value === wrong)?.readAt ?? readAt);
  if (right === null) ctx.remove(READING_ENTITIES[meter.targetType], id);
  else if (meter.targetType === 'vehicle') ctx.update('odometerReading', id, { km: right });
  else ctx.update('meterReading', id, { hours: right });
  const amendment = { readAt, wrong, before, after: showLatest(ctx, meter) };
  amendRecords(ctx, meter, amendment, [id], right);
  amendPlans(ctx, meter, amendment);
}

/** Puts the right figure in the place of a wrong one. The reading keeps its time and its author. */
export function correctReading(ctx: Context, id: string, right: Omit<NewReading, 'readAt'>): void {
  checkReading(ctx, right, ctx.need(READING_ENTITIES[right.targetType], id).readAt, id);
  amendReading(ctx, right, id, right.value);
}

/** The meter falls back to the latest reading that is left. */
export const voidReading = (ctx: Context, meter: Meter, id: string): void => amendReading(ctx, meter, id, null);
