import type { Context } from '../../commands/context';
import { coded } from '../../language/message';
import type { Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';
import type { MaintenanceRecord } from '../work-orders/model';
import { serviceReadingId } from './amendment';
import { meterValue, READING_ENTITIES, type Meter } from './meter';
import { readingProblem } from './reading-rules';
import { addReading, needLogFrom, voidReading } from './reading-writes';
import { onPresentMeter } from './replacements';

function logReading(ctx: Context, id: string, meter: Meter, value: number, readAt: Instant): void {
  needLogFrom(ctx, meter, readAt);
  const problem = readingProblem(ctx, meter, value, readAt);
  if (problem && problem.kind !== 'jump' && readAt < ctx.now) {
    const { timeZone } = ctx.organisation;
    // Work dated by its day alone may have come before that day's other readings.
    if (problem.kind === 'belowEarlier' && dateIn(problem.neighbourAt, timeZone) === dateIn(readAt, timeZone)) return;
    // A reading is dated when it was typed, which may be after the work. The meter has passed this one, so it stands.
    const counted = onPresentMeter(ctx.get(meter.targetType, meter.targetId), value, readAt);
    if (problem.kind === 'aboveLater' && counted <= (meterValue(ctx, meter) ?? 0)) return;
  }
  if (problem?.kind === 'jump')
    ctx.notice = coded(
      'reading.farAbove',
      'The reading is far above the last one. If it is wrong, a manager can correct it.',
    );
  addReading(ctx, id, { ...meter, value, readAt, confirmJump: true });
}

/** The reading given with a service, on an order or without one, joins the meter's log for as long as its record stands. */
export function logServiceReading(ctx: Context, record: MaintenanceRecord): void {
  const { targetType, targetId } = record;
  const value = targetType === 'vehicle' ? record.odometerKm : record.hours;
  if (targetType === 'asset' || value === null || !ctx.get(targetType, targetId)) return;
  logReading(ctx, serviceReadingId(record.id), { targetType, targetId }, value, record.doneAt);
}

export function voidServiceReading(ctx: Context, record: MaintenanceRecord): void {
  const { id, targetType, targetId, doneAt } = record;
  if (targetType !== 'asset' && (record.odometerKm ?? record.hours) !== null)
    needLogFrom(ctx, { targetType, targetId }, doneAt);
  const readingId = serviceReadingId(id);
  if (targetType !== 'asset' && ctx.get(READING_ENTITIES[targetType], readingId)) {
    voidReading(ctx, { targetType, targetId }, readingId);
  }
}
