import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { addMonths, type CalendarDate } from '../../values/dates';
import type { Viewpoint } from '../agenda/agenda';
import { complianceOf, type Compliance, type Score } from '../compliance/compliance';
import { unitName } from '../organisation/names';
import type { Period } from '../reports/period';

const MONTHS = 6;
const MOST_UNITS = 5;

/** This month and the five before it. */
export const recentMonths = (today: CalendarDate): Period => ({
  from: addMonths(`${today.slice(0, 7)}-01`, 1 - MONTHS),
  to: today,
});

export const recentCompliance = query((db, viewpoint: Viewpoint) =>
  complianceOf(db, recentMonths(viewpoint.today), viewpoint),
);

const furthestBehindFirst = (a: Score, b: Score): number =>
  b.overdue - a.overdue || a.onTime / a.due - b.onTime / b.due;

/** The units with the most work still overdue, and then those with the least done on time. */
export const unitsBehind = (db: Reader, { units }: Compliance): (Score & { unitId?: string })[] =>
  units
    .filter(({ onTime, due }) => onTime < due)
    .sort(furthestBehindFirst)
    .slice(0, MOST_UNITS)
    .map((score) => ({ ...score, unitId: db.all('unit').find(({ id }) => unitName(db, id) === score.name)?.id }));
