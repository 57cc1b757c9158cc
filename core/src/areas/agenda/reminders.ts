import { t } from '../../language/translate';
import type { Actor, Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { addDays, toInstant, type Instant } from '../../values/dates';
import { dateIn, endOfDay } from '../../values/zones';
import { fallsTo, outlooksOf, type Job } from './agenda';
import { forecastOf } from './forecast';

/** Which jobs a calendar feed holds: all that its owner sees, or theirs and the unassigned. */
export const FEED_SCOPES = ['all', 'mine'] as const;
export type FeedScope = (typeof FEED_SCOPES)[number];

export interface FeedStatus {
  feed: { scope: FeedScope; createdAt: Instant } | null;
}

export interface Reminder {
  at: Instant;
  title: string;
  body: string;
}

// One for each day stays well within the 64 that iOS keeps.
const DAYS_AHEAD = 30;
// Counted back from the day's end, since clocks change in the small hours.
const EIGHT_TO_MIDNIGHT_MS = 16 * 3_600_000 - 1;
const JOBS_NAMED = 3;

export const jobTitle = ({ outlook }: Job): string => `${outlook.plan.title}: ${outlook.machine}`;

/** One reminder at 8 in the morning for each coming day with work for this person. Overdue work joins the first morning. */
export function remindersFor(db: Reader, actor: Actor, now: Instant): Reminder[] {
  const timeZone = db.get('organisation', actor.orgId)?.timeZone ?? 'UTC';
  const today = dateIn(now, timeZone);
  const morningOf = (day: string): Instant => toInstant(Date.parse(endOfDay(day, timeZone)) - EIGHT_TO_MIDNIGHT_MS);
  const firstDay = morningOf(today) > now ? today : addDays(today, 1);
  const jobs = forecastOf(outlooksOf(db, { today, timeZone }), today, addDays(today, DAYS_AHEAD));
  const byDay = groupBy(
    jobs.filter((job) => fallsTo(job, actor.id)),
    ({ dueOn }) => (dueOn && dueOn > firstDay ? dueOn : firstDay),
  );
  return [...byDay.keys()].sort().map((day) => {
    const due = byDay.get(day) ?? [];
    const more = due.length > JOBS_NAMED ? [t('and {count, number} more', { count: due.length - JOBS_NAMED })] : [];
    return {
      at: morningOf(day),
      title: t('{count, plural, one {# preventive job} other {# preventive jobs}} due', { count: due.length }),
      body: [...due.slice(0, JOBS_NAMED).map(jobTitle), ...more].join('\n'),
    };
  });
}
