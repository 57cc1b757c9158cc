// Intl knows the zones, and is asked only what the date is at a moment. The small zone libraries ask it for
// offsets by name, which Hermes gets wrong on phones.
import { dateOfDay, DAY_MS, toInstant, type CalendarDate, type Instant } from './dates';

const MINUTE_MS = 60_000;

interface Zone {
  format: Intl.DateTimeFormat;
  /** When each day begins. Intl is too slow to ask for every row of a report. */
  starts: Map<number, number>;
  /** How long after midnight in UTC the day that was last worked out began. */
  usualLag: number;
}

const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  let zone = zones.get(timeZone);
  if (!zone) {
    const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' });
    zones.set(timeZone, (zone = { format, starts: new Map(), usualLag: 0 }));
  }
  return zone;
}

function findStart(zone: Zone, midnight: number): number {
  const hasBegun = (time: number) => {
    const [month, day, year] = (zone.format.format(time).match(/\d+/g) ?? []).map(Number) as [number, number, number];
    return Date.UTC(year, month - 1, day) >= midnight;
  };
  let after = midnight + zone.usualLag;
  let before = after - MINUTE_MS;
  if (hasBegun(after) && !hasBegun(before)) return after;
  // The clocks have changed, and may even have skipped midnight.
  [before, after] = [midnight - DAY_MS, midnight + DAY_MS];
  while (after - before > MINUTE_MS) {
    const middle = before + Math.floor((after - before) / 2 / MINUTE_MS) * MINUTE_MS;
    if (hasBegun(middle)) after = middle;
    else before = middle;
  }
  zone.usualLag = after - midnight;
  return after;
}

/** `day` counts from 1 January 1970. */
function startOf(day: number, zone: Zone): number {
  let start = zone.starts.get(day);
  if (start === undefined) zone.starts.set(day, (start = findStart(zone, day * DAY_MS)));
  return start;
}

export function isTimeZone(name: string): boolean {
  try {
    zoneNamed(name);
    return true;
  } catch {
    return false;
  }
}

export function dateIn(instant: Instant, timeZone: string): CalendarDate {
  const [time, zone] = [Date.parse(instant), zoneNamed(timeZone)];
  const day = Math.floor(time / DAY_MS);
  if (time < startOf(day, zone)) return dateOfDay(day - 1);
  return dateOfDay(time < startOf(day + 1, zone) ? day : day + 1);
}

export const startOfDay = (date: CalendarDate, timeZone: string): Instant =>
  toInstant(startOf(Date.parse(date) / DAY_MS, zoneNamed(timeZone)));

export const endOfDay = (date: CalendarDate, timeZone: string): Instant =>
  toInstant(startOf(Date.parse(date) / DAY_MS + 1, zoneNamed(timeZone)) - 1);
