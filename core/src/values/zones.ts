import { addDays, dateOfDay, DAY_MS, toInstant, type CalendarDate, type Instant } from './dates';

const QUARTER_HOUR_MS = 900_000;
const zones = new Map<string, { format: Intl.DateTimeFormat; offsets: Map<number, number> }>();

function zoneNamed(timeZone: string) {
  let zone = zones.get(timeZone);
  if (!zone) {
    const numeric = 'numeric';
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: numeric,
      month: numeric,
      day: numeric,
      hour: numeric,
      minute: numeric,
    });
    zones.set(timeZone, (zone = { format, offsets: new Map() }));
  }
  return zone;
}

function offsetAtStep(timeZone: string, step: number): number {
  const { format, offsets } = zoneNamed(timeZone);
  let offset = offsets.get(step);
  if (offset === undefined) {
    const parts = format.formatToParts(step);
    const part = (type: string) => Number(parts.find((each) => each.type === type)?.value);
    offset = Date.UTC(part('year'), part('month') - 1, part('day'), part('hour') % 24, part('minute')) - step;
    offsets.set(step, offset);
  }
  return offset;
}

// Intl is too slow to ask for every row of a report, so it is asked once for each day,
// and once for each quarter of an hour on a day when the clocks change.
function offsetAt(time: number, timeZone: string): number {
  const day = Math.floor(time / DAY_MS) * DAY_MS;
  const offset = offsetAtStep(timeZone, day);
  return offset === offsetAtStep(timeZone, day + DAY_MS)
    ? offset
    : offsetAtStep(timeZone, Math.floor(time / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
}

function wallTime(instant: Instant, timeZone: string): number {
  const time = Date.parse(instant);
  return time + offsetAt(time, timeZone);
}

export function isTimeZone(name: string): boolean {
  try {
    zoneNamed(name);
    return true;
  } catch {
    return false;
  }
}

export const dateIn = (instant: Instant, timeZone: string): CalendarDate =>
  dateOfDay(Math.floor(wallTime(instant, timeZone) / DAY_MS));

function firstMomentOf(date: CalendarDate, timeZone: string): number {
  const wall = Date.parse(date);
  // Around a clock change either offset may hold at midnight, or midnight may be skipped.
  const moments = [wall - DAY_MS, wall + DAY_MS].map((near) => wall - offsetAt(near, timeZone));
  const early = Math.min(...moments);
  return early + offsetAt(early, timeZone) >= wall ? early : Math.max(...moments);
}

export const startOfDay = (date: CalendarDate, timeZone: string): Instant => toInstant(firstMomentOf(date, timeZone));

export const endOfDay = (date: CalendarDate, timeZone: string): Instant =>
  toInstant(firstMomentOf(addDays(date, 1), timeZone) - 1);
