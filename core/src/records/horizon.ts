import { addDays, addMonths, type CalendarDate, type Instant } from '../values/dates';

/** How far back a device keeps each kind of record: figures, the hour readings that estimates use, and the rest. */
export type Reach = 'results' | 'readings' | 'details';

/** For each reach, the day from which a device holds every record, or null if it has dropped none. */
export type Horizon = Record<Reach, CalendarDate | null>;

export const WHOLE_PAST: Horizon = { results: null, readings: null, details: null };

/** The window moves once a month. It is named by that month's first day. */
export const windowMonthAt = (now: Instant): CalendarDate => `${now.slice(0, 7)}-01`;

/** Nothing is dropped for being older than a day on which the organisation did not exist yet. */
export function horizonOf(month: CalendarDate, foundedAt: Instant): Horizon {
  const from = (day: CalendarDate) => (foundedAt < day ? day : null);
  return {
    results: from(addMonths(month, -13)),
    readings: from(addDays(month, -92)),
    details: from(addDays(month, -14)),
  };
}

/** What dates and instants are compared with. It is a day early, since a day begins at other times in other zones. */
export function cutoffOf(horizon: Horizon, reach: Reach): CalendarDate | null {
  const day = horizon[reach];
  return day && addDays(day, -1);
}
