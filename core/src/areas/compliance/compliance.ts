import { monthAndYear } from '../../language/formats';
import { coded } from '../../language/message';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { addDays, type CalendarDate } from '../../values/dates';
import { byName, compareKeys } from '../../values/text';
import { assigneeName, outlooksOf, passesWorkFilter, type Viewpoint, type WorkFilter } from '../agenda/agenda';
import { unitName } from '../organisation/names';
import { unbookedDates, unbookedDueDate } from '../preventive/ledger';
import type { PlanOccurrence } from '../preventive/model';
import { originalDueDate } from '../preventive/plan-due';
import { includesDate, type Period } from '../reports/period';
import { planFilterOf, type PlanFilter } from './plan-filter';

export const COMPLIANCE_RESULT_NAMES = {
  onTime: coded('compliance.onTime', 'On time'),
  late: coded('compliance.late', 'Late'),
  skipped: coded('compliance.skipped', 'Skipped'),
  missed: coded('compliance.missed', 'Missed'),
  overdue: coded('compliance.overdue', 'Still open'),
} as const;
export type ComplianceResult = keyof typeof COMPLIANCE_RESULT_NAMES;

/** A time that a plan came due. */
export interface Duty extends Pick<
  PlanOccurrence,
  'planId' | 'orderId' | 'title' | 'targetType' | 'targetId' | 'unitId' | 'assigneeId' | 'settledAt' | 'reason'
> {
  dueOn: CalendarDate;
  result: ComplianceResult;
}

export interface Score extends Record<ComplianceResult, number> {
  name: string;
  due: number;
}

export type ComplianceQuery = Period & WorkFilter & PlanFilter;

export interface Compliance {
  total: Score;
  months: Score[];
  units: Score[];
  people: Score[];
  /** All that was not done on time, oldest first. */
  shortfalls: Duty[];
}

function dutyOf(line: PlanOccurrence, today: CalendarDate): Duty | null {
  const { outcome, dueOn, planId, title, targetType, targetId, unitId, settledAt } = line;
  if (outcome === 'withdrawn' || dueOn === null || (outcome === 'open' && dueOn >= today)) return null;
  const done = outcome === 'done' || outcome === 'covered';
  const result = done ? (line.onTime ? 'onTime' : 'late') : outcome === 'open' ? 'overdue' : outcome;
  const assigneeId = done ? line.settledBy : line.assigneeId;
  const reason = reasonOf(line) ?? (line.postponeReason && t('Postponed: {reason}', { reason: line.postponeReason }));
  return {
    planId,
    orderId: line.orderId,
    title,
    targetType,
    targetId,
    unitId,
    assigneeId,
    dueOn,
    result,
    settledAt: done ? settledAt : null,
    reason,
  };
}

/** What the ledger will hold but doesn't yet: orders not opened so far, and fixed dates going by behind a late one. */
function unwrittenDuties(db: Reader, viewpoint: Viewpoint): Duty[] {
  const { today } = viewpoint;
  const late = db.all('preventivePlan').filter((plan) => (originalDueDate(plan) ?? today) < today);
  return outlooksOf(db, viewpoint, late).flatMap(({ plan, unitId, assigneeId }) => {
    const { id: planId, title, targetType, targetId } = plan;
    const shared = {
      planId,
      title,
      targetType,
      targetId,
      unitId,
      assigneeId,
      orderId: null,
      settledAt: null,
      reason: null,
    };
    const passed = unbookedDates(db, plan, addDays(today, -1)).map((dueOn): Duty => ({
      ...shared,
      dueOn,
      result: 'missed',
    }));
    const dueOn = unbookedDueDate(db, plan, today);
    return dueOn ? [{ ...shared, dueOn, result: 'overdue' } as const, ...passed] : passed;
  });
}

export function scoreOf(name: string, duties: readonly Duty[]): Score {
  const counts = { onTime: 0, late: 0, skipped: 0, missed: 0, overdue: 0 };
  for (const { result } of duties) counts[result]++;
  return { name, due: duties.length, ...counts };
}

/** All that came due in a period, oldest first. Open work counts once its day has passed. */
export const dutiesOf = (db: Reader, query: ComplianceQuery, viewpoint: Viewpoint): Duty[] =>
  [...db.all('planOccurrence').map((line) => dutyOf(line, viewpoint.today)), ...unwrittenDuties(db, viewpoint)]
    .filter((duty) => duty !== null)
    .filter((duty) => includesDate(query, duty.dueOn) && passesWorkFilter(duty, query))
    .filter(planFilterOf(db, query))
    .sort((a, b) => compareKeys(a.dueOn, b.dueOn));

/** Occurrences done on time ÷ all that were due in the period. */
export function complianceOf(db: Reader, query: ComplianceQuery, viewpoint: Viewpoint): Compliance {
  const duties = dutiesOf(db, query, viewpoint);
  const scoresBy = <Key>(keyOf: (duty: Duty) => Key, nameOf: (key: Key) => string): Score[] =>
    [...groupBy(duties, keyOf)].map(([key, group]) => scoreOf(nameOf(key), group));
  return {
    total: scoreOf(t('Total'), duties),
    months: scoresBy(({ dueOn }) => `${dueOn.slice(0, 7)}-01`, monthAndYear),
    units: scoresBy(
      ({ unitId }) => unitId,
      (id) => unitName(db, id),
    ).sort(byName),
    people: scoresBy(
      ({ assigneeId }) => assigneeId,
      (id) => assigneeName(db, id),
    ).sort(byName),
    shortfalls: duties.filter(({ result }) => result !== 'onTime'),
  };
}
