import { coded, type Message } from '../../language/message';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { latestBefore, meterAmount, meterValue, READING_ENTITIES, readingsOf, type Logged, type Meter } from './meter';
import { meterNumberAt, meterShift, shifted } from './replacements';

const LONGEST_PLAIN_TRIP_KM = 2000;
const HOUR_MS = 3_600_000;
// Log sheets are often typed up weeks after they were written, so the clock alone would be too strict.
const GRACE_HOURS = 31 * 24;

export interface ReadingProblem {
  /** A `jump` can be confirmed; the others can't be saved. */
  kind: 'belowEarlier' | 'aboveLater' | 'jump';
  message: Message;
  /** When the reading that it clashes with was taken. */
  neighbourAt: Instant;
}

/** Which of the machine's meters a reading is of: a stored one knows, and a new one goes by its time. */
export function meterNumberOf(db: Reader, { targetType, targetId }: Meter, at: Instant, id?: string): number {
  const stored = db.get(READING_ENTITIES[targetType], id);
  return stored ? (stored.meterNumber ?? 0) : meterNumberAt(db.get(targetType, targetId), at);
}

function neighbours(db: Reader, meter: Meter, at: Instant, ownId?: string): { earlier?: Logged; later?: Logged } {
  const latest = latestBefore(db, meter, at);
  if (latest && !db.get(READING_ENTITIES[meter.targetType], ownId)) return { earlier: latest };
  const readings = readingsOf(db, meter);
  const own = readings.findIndex(({ id }) => id === ownId);
  if (own >= 0) return { earlier: readings[own - 1], later: readings[own + 1] };
  if (readings.length === 0) {
    const value = meterValue(db, meter);
    return value ? { earlier: { value, readAt: at } } : {};
  }
  const place = readings.filter((each) => each.readAt <= at).length;
  return { earlier: readings[place - 1], later: readings[place] };
}

/** Checks a reading against those taken just before and just after it, however late it arrives. A correction gives its `ownId`. */
export function readingProblem(
  db: Reader,
  meter: Meter,
  shown: number,
  at: Instant,
  ownId?: string,
): ReadingProblem | null {
  const { earlier, later } = neighbours(db, meter, at, ownId);
  const shift = meterShift(db.get(meter.targetType, meter.targetId), meterNumberOf(db, meter, at, ownId));
  const value = shifted(shown, shift);
  const amount = (figure: number): Message => meterAmount(meter.targetType, shifted(figure, -shift));
  if (earlier && value < earlier.value) {
    const message = coded('reading.belowEarlier', 'The reading must be at least the last one, {last}', {
      last: amount(earlier.value),
    });
    return { kind: 'belowEarlier', message, neighbourAt: earlier.readAt };
  }
  if (later && value > later.value) {
    const message = coded('reading.aboveLater', "The reading can't be more than the one taken after it, {next}", {
      next: amount(later.value),
    });
    return { kind: 'aboveLater', message, neighbourAt: later.readAt };
  }
  // A later reading that is as high already vouches for a jump.
  if (!earlier || later) return null;
  const gain = value - earlier.value;
  const hoursPassed = (Date.parse(at) - Date.parse(earlier.readAt)) / HOUR_MS;
  const plausible = meter.targetType === 'vehicle' ? LONGEST_PLAIN_TRIP_KM : hoursPassed + GRACE_HOURS;
  if (gain <= plausible) return null;
  const message = coded('reading.jump', 'That is a jump of {gain} since the last reading. Confirm it if it is right.', {
    gain: meterAmount(meter.targetType, gain),
  });
  return { kind: 'jump', message, neighbourAt: earlier.readAt };
}
