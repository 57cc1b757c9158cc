import type { Context } from '../../commands/context';
import { DAY_MS, type Instant } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { compareKeys } from '../../values/text';
import type { Logged, Meter } from './meter';
import { onPresentMeter } from './replacements';

/** A change to a meter's past: a reading that was corrected, voided, or entered after its time. */
export interface Amendment {
  readAt: Instant;
  /** The figure that stood at that time and no longer does. Null if a reading was only added. */
  wrong: number | null;
  /** The log, oldest first. If a reading was only added, it may begin with the last one before that. */
  before: readonly Logged[];
  after: readonly Logged[];
}

/** Before its first reading, a meter is taken to have stood there. One that has none stands at zero. */
export const shownAt = (log: readonly Logged[], at: Instant): number =>
  (log.filter(({ readAt }) => readAt <= at).at(-1) ?? log[0])?.value ?? 0;

const holds = (log: readonly Logged[], figure: number | null): boolean => log.some(({ value }) => value === figure);

/** No other reading has the wrong figure, so wherever it appears it came from this one. */
const isGone = ({ wrong, before, after }: Amendment): boolean => holds(before, wrong) && !holds(after, wrong);

/** What a figure that was taken from the meter at some time would have been with the amended log. */
export function figureTaken(amendment: Amendment, figure: number, at: Instant): number {
  const { wrong, readAt, after } = amendment;
  if (figure !== wrong) return figure;
  if (at >= readAt) return shownAt(after, at);
  return isGone(amendment) ? shownAt(after, readAt) : figure;
}

export const serviceReadingId = (recordId: string): string => derivedId('service reading', recordId);

/** The maintenance records that gave these readings, and their orders, show the right figure or none. */
export function amendRecords(
  ctx: Context,
  { targetType, targetId }: Meter,
  amendment: Amendment,
  readingIds: readonly string[],
  right: number | null,
): void {
  const name = targetType === 'vehicle' ? 'odometerKm' : 'hours';
  for (const record of ctx.find('maintenanceRecord', 'targetId', targetId)) {
    const copied =
      onPresentMeter(ctx.get(targetType, targetId), record[name], record.doneAt) === amendment.wrong &&
      isGone(amendment);
    if (!copied && !readingIds.includes(serviceReadingId(record.id))) continue;
    ctx.update('maintenanceRecord', record.id, { [name]: right });
    const order = ctx.get('workOrder', record.workOrderId);
    if (order?.status === 'done') ctx.update('workOrder', order.id, { reading: right });
  }
}

const SAME_OCCASION_MS = 3 * DAY_MS;

/** The readings that are left, and those that have been voided with no other entered since. */
export function freshVoids(ctx: Context, { targetType, targetId }: Meter) {
  const [entity, parent] =
    targetType === 'vehicle' ? (['odometerReading', 'vehicleId'] as const) : (['meterReading', 'equipmentId'] as const);
  const stored = ctx.source
    .find(entity, parent, targetId)
    .map(({ id, createdAt, deletedAt, readAt }) => ({ id, createdAt, deletedAt, readAt: String(readAt) }));
  const live = stored.filter(({ deletedAt }) => !deletedAt);
  const voids = stored.filter(({ deletedAt }) => deletedAt && live.every(({ createdAt }) => createdAt <= deletedAt));
  return { live, voids };
}

/**
 * The voided readings that a new one makes up for, oldest first: it is the first entered since they were voided, and
 * was taken within days of them with no other in between, or the meter has no other reading at all.
 */
export function voidedBefore(ctx: Context, meter: Meter, readAt: Instant) {
  const { live, voids } = freshVoids(ctx, meter);
  return voids
    .filter((voided) => {
      const near = Math.abs(Date.parse(readAt) - Date.parse(voided.readAt)) <= SAME_OCCASION_MS;
      const between = (other: Instant) => other > voided.readAt !== other > readAt;
      return (voided.deletedAt ?? '') <= ctx.now && live.every((other) => near && !between(other.readAt));
    })
    .sort((a, b) => compareKeys(a.readAt, b.readAt));
}
