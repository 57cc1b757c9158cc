import { query } from '../../records/query';
import { addMonths, type CalendarDate } from '../../values/dates';
import type { Viewpoint } from '../agenda/agenda';
import { complianceOf, type Score } from '../compliance/compliance';
import { unitName } from '../organisation/names';
import type { Period } from '../reports/period';

const MONTHS = 6;
const MOST_UNITS = 5;

/** This month and the five before it. */
export const recentMonths = (today: CalendarDate): Period => ({
  from: addMonths(`${today.slice(0, 7)}-01`, 1 - MONTHS),
  to: today,
});

const furthestBehindFirst = (a: Score, b: Score): number =>
  b.overdue - a.overdue || a.onTime / a.due - b.onTime / b.due;

/** Recent compliance by month, and the units with the most work still overdue, and then the least done on time. */
export const recentStanding = query((db, viewpoint: Viewpoint) => {
  const { total, months, units, shortfalls } = complianceOf(db, recentMonths(viewpoint.today), viewpoint);
  const behind = units.filter(({ onTime, due }) => onTime < due).sort(furthestBehindFirst);
  const unitIds = [...new Set(shortfalls.map(({ unitId }) => unitId))];
  const withId = (score: Score) => ({ ...score, unitId: unitIds.find((id) => unitName(db, id) === score.name) });
  return { total, months, behind: behind.slice(0, MOST_UNITS).map(withId) };
});
