import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import type { Entity, Fields } from '../records/types';
import type { Instant } from '../values/dates';
import { readingsOf, type Meter } from './meter';
import { readingProblem } from './reading-rules';

export interface NewReading extends Meter {
  /** In the meter's km or hours. */
  value: number;
  /** Now, unless the reading was taken earlier. */
  readAt?: Instant;
  confirmJump?: boolean;
  /** These three are kept for vehicles only. */
  lat?: number | null;
  lng?: number | null;
  note?: string | null;
}

export const READING_ENTITIES = { equipment: 'meterReading', vehicle: 'odometerReading' } as const;

function showLatest(ctx: Context, meter: Meter): void {
  const latest = readingsOf(ctx, meter).at(-1)?.value ?? null;
  if (meter.targetType === 'vehicle') ctx.update('vehicle', meter.targetId, { odometerKm: latest ?? 0 });
  else ctx.update('equipment', meter.targetId, { hours: latest });
}

function createOrRevive<E extends Entity>(ctx: Context, entity: E, id: string, fields: Fields<E>): void {
  if (ctx.source.get(entity, id)?.deletedAt) ctx.revive(entity, id, fields);
  else ctx.create(entity, id, fields);
}

function checkReading(ctx: Context, reading: NewReading, readAt: Instant, ownId?: string): void {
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
  const taken = { readAt, userId: ctx.actor.id };
  if (reading.targetType === 'vehicle') {
    if (!Number.isInteger(value)) reject('An odometer reading must be a whole number of km');
    createOrRevive(ctx, 'odometerReading', id, { vehicleId: targetId, km: value, lat, lng, note, ...taken });
  } else {
    createOrRevive(ctx, 'meterReading', id, { equipmentId: targetId, hours: value, ...taken });
  }
  showLatest(ctx, reading);
}

/** A reading as a person types it, perhaps with the day on which it was taken. */
export function enterReading(
  ctx: Context,
  id: string,
  typed: Omit<NewReading, 'readAt'> & { readAt?: string | null },
): void {
  ctx.need(typed.targetType, typed.targetId);
  addReading(ctx, id, { ...typed, readAt: ctx.pastInstant(typed.readAt, 'The date read') });
}

/** Puts the right figure in the place of a wrong one. The reading keeps its time and its author. */
export function correctReading(ctx: Context, id: string, right: Omit<NewReading, 'readAt'>): void {
  checkReading(ctx, right, ctx.need(READING_ENTITIES[right.targetType], id).readAt, id);
  if (right.targetType === 'vehicle') ctx.update('odometerReading', id, { km: right.value });
  else ctx.update('meterReading', id, { hours: right.value });
  showLatest(ctx, right);
}

/** The meter falls back to the latest reading that is left. */
export function voidReading(ctx: Context, meter: Meter, id: string): void {
  ctx.remove(READING_ENTITIES[meter.targetType], id);
  showLatest(ctx, meter);
}

export function voidedValues(ctx: Context, { targetType, targetId }: Meter): number[] {
  const [parent, value] = targetType === 'vehicle' ? ['vehicleId', 'km'] : ['equipmentId', 'hours'];
  const readings = ctx.source.find(READING_ENTITIES[targetType], parent, targetId);
  return readings.filter(({ deletedAt }) => deletedAt).map((reading) => Number(reading[value]));
}
