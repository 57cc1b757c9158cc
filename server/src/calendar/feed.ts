import {
  addDays,
  assigneeName,
  byDueDate,
  canSee,
  dateIn,
  fallsTo,
  forecastOf,
  groupBy,
  inChunks,
  inLanguage,
  intervalText,
  isJobOverdue,
  jobTitle,
  longDate,
  outlooksOf,
  SourceReader,
  t,
  unitName,
  type FeedScope,
  type Instant,
  type Job,
  type Reader,
  type Source,
  type User,
} from '@fmm/core';
import ical, { ICalEventTransparency, type ICalEventData } from 'ical-generator';
import { languageFor } from '../language/languages';

const DAYS_AHEAD = 182;
// Calendar programs refuse or cut feeds that are too large.
const MOST_EVENTS = 2000;
const MACHINES_AT_A_TIME = 500;
const REFRESH_SECONDS = 3600;

function eventOf(db: Reader, job: Job, today: string, now: Instant): ICalEventData {
  const overdue = isJobOverdue(job);
  const dueOn = job.dueOn ?? today;
  const day = overdue ? today : dueOn;
  const notes = [
    overdue && t('Due since {date}', { date: longDate(dueOn) }),
    job.estimated && t('The date is estimated from recent use'),
    intervalText(job.outlook.plan),
    assigneeName(db, job.assigneeId),
  ];
  return {
    id: job.id,
    stamp: now,
    allDay: true,
    start: `${day}T00:00:00Z`,
    end: `${addDays(day, 1)}T00:00:00Z`,
    transparency: ICalEventTransparency.TRANSPARENT,
    summary: overdue ? t('Overdue: {title}', { title: jobTitle(job) }) : jobTitle(job),
    location: unitName(db, job.unitId),
    description: notes.filter(Boolean).join('\n'),
  };
}

/** The coming half year of the preventive work that this person may see. Overdue work stands on today. */
export function calendarOf(
  source: Source,
  user: User,
  scope: FeedScope,
  now: Instant,
): { name: string; events: ICalEventData[] } {
  const db = new SourceReader(source);
  const { name = '', timeZone = 'UTC', language } = db.get('organisation', user.orgId) ?? {};
  const today = dateIn(now, timeZone);
  const plans = db.all('preventivePlan').filter((plan) => canSee(source, user, 'preventivePlan', plan));
  const machines = groupBy(outlooksOf(db, { today, timeZone }, plans), ({ plan }) => plan.targetId);
  let soonest: Job[] = [];
  // Daily plans make millions of jobs in half a year, so only the soonest are ever held.
  for (const some of inChunks([...machines.values()], MACHINES_AT_A_TIME)) {
    const jobs = forecastOf(some.flat(), today, addDays(today, DAYS_AHEAD));
    const wanted = jobs.filter((job) => scope === 'all' || fallsTo(job, user.id));
    soonest = soonest.concat(wanted).sort(byDueDate).slice(0, MOST_EVENTS);
  }
  return inLanguage(languageFor(user.language, language), () => ({
    name: t('Maintenance, {organisation}', { organisation: name }),
    events: soonest.map((job) => eventOf(db, job, today, now)),
  }));
}

export const calendarText = (calendar: ReturnType<typeof calendarOf>): string =>
  ical({ ...calendar, prodId: '//Facility Maintenance//Agenda//EN', ttl: REFRESH_SECONDS }).toString();
