import { coded } from '../../language/message';
import { t } from '../../language/translate';
import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { addDays, type CalendarDate } from '../../values/dates';
import { compareKeys } from '../../values/text';
import { textSearch } from '../../values/text-search';
import { userName } from '../organisation/names';
import { ableAssignee } from '../preventive/assignees';
import { awaitedPlan } from '../preventive/covering';
import type { PreventivePlan } from '../preventive/model';
import { openOccurrenceOf } from '../preventive/occurrences';
import { dueDateOf, planDue, type PlanDue } from '../preventive/plan-due';
import { dueMeterOf, machineName, machineOf, meterOf, type Machine } from '../preventive/plan-meter';
import { estimatedDay, recentUse, type RecentUse } from './meter-estimate';
import { workCalendarOf, type WorkCalendar } from '../calendar/work-calendar';

export const AGENDA_GROUP_NAMES = {
  overdue: coded('agendaGroup.overdue', 'Overdue'),
  today: coded('agendaGroup.today', 'Today'),
  week: coded('agendaGroup.week', 'Next 7 days'),
  later: coded('agendaGroup.later', 'Later'),
} as const;
type AgendaGroup = keyof typeof AGENDA_GROUP_NAMES;

/** Today and the zone that it is in. */
export interface Viewpoint {
  today: CalendarDate;
  timeZone: string;
}

/** A running plan with the next work that it brings. */
export interface Outlook {
  plan: PreventivePlan;
  machine: string;
  unitId: string;
  assigneeId: string | null;
  /** Who gets the orders that are yet to open. */
  plannedAssigneeId: string | null;
  orderId: string | null;
  due: PlanDue;
  /** Null for a meter plan whose machine has too few readings for an estimate. */
  dueOn: CalendarDate | null;
  estimated: boolean;
  use: RecentUse | null;
  group: AgendaGroup;
  /** A bigger service is about to settle it, so it is no job of its own. */
  covered: boolean;
  calendar: WorkCalendar;
}

type Timing = Pick<Outlook, 'due' | 'dueOn' | 'estimated' | 'use' | 'group' | 'covered'>;

const endOfWeekAhead = (today: CalendarDate): CalendarDate => addDays(today, 7);

const hasReachedReading = ({ by, state }: PlanDue): boolean =>
  by === 'meter' && (state === 'overdue' || state === 'due');

function timingOf(
  db: Reader,
  plan: PreventivePlan,
  machine: Machine,
  { today, timeZone }: Viewpoint,
  weekEnd: CalendarDate,
): Timing {
  const due = planDue(plan, meterOf(machine), today);
  const use = due.meterLeft === null ? null : recentUse(db, plan, today, timeZone);
  const reached = hasReachedReading(due);
  const expected = use && !reached && !plan.postponedTo ? estimatedDay(plan, due.meterLeft ?? 0, use, today) : null;
  const estimated = expected !== null && (due.dueOn === null || expected < due.dueOn);
  const dueOn = reached ? today : estimated ? expected : due.dueOn;
  const nearWithoutDate = due.by === 'meter' && due.state === 'soon' && expected === null;

  let group: AgendaGroup = 'later';
  if (due.state === 'overdue') group = 'overdue';
  else if (dueOn !== null && dueOn <= today) group = 'today';
  else if (nearWithoutDate || (dueOn !== null && dueOn <= weekEnd)) group = 'week';
  return { due, dueOn, estimated, use, group, covered: awaitedPlan(db, plan, due, today) !== undefined };
}

function outlookOf(
  db: Reader,
  plan: PreventivePlan,
  viewpoint: Viewpoint,
  weekEnd: CalendarDate,
  calendar: WorkCalendar,
): Outlook | null {
  const machine = plan.active && machineOf(db, plan);
  if (!machine) return null;
  const { due, dueOn, estimated, use, group, covered } = timingOf(db, plan, machine, viewpoint, weekEnd);
  // A plan that awaits its opening day has no order, which spares looking for one.
  const line = plan.opensOn ? undefined : openOccurrenceOf(db, plan);
  const plannedAssigneeId = ableAssignee(db, plan.assigneeId, machine.unitId);
  return {
    plan,
    machine: machineName(machine),
    unitId: machine.unitId,
    assigneeId: line ? (db.get('workOrder', line.orderId)?.assigneeId ?? null) : plannedAssigneeId,
    plannedAssigneeId,
    orderId: line?.orderId ?? null,
    due,
    dueOn: (hasReachedReading(due) && line?.meterReachedOn) || dueOn,
    estimated,
    use,
    group,
    covered,
    calendar,
  };
}

/** It needs no open order, so a device that has been offline for a week shows what has come due. */
export function outlooksOf(db: Reader, viewpoint: Viewpoint, plans = db.all('preventivePlan')): Outlook[] {
  const weekEnd = endOfWeekAhead(viewpoint.today);
  const calendar = workCalendarOf(db);
  return plans.map((plan) => outlookOf(db, plan, viewpoint, weekEnd, calendar)).filter((outlook) => outlook !== null);
}

export const everyOutlook = query((db, viewpoint: Viewpoint) => outlooksOf(db, viewpoint));

/** One visit to a machine: a plan's next, or one that follows it. */
export interface Job {
  id: string;
  outlook: Outlook;
  /** How many of the plan's occurrences come before it. */
  ahead: number;
  unitId: string;
  assigneeId: string | null;
  dueOn: CalendarDate | null;
  estimated: boolean;
}

export const isJobOverdue = ({ ahead, outlook }: Job): boolean => ahead === 0 && outlook.group === 'overdue';

export const jobOf = (outlook: Outlook, ahead: number, dueOn: CalendarDate | null, estimated: boolean): Job => ({
  id: `${outlook.plan.id}-${outlook.plan.occurrence + ahead}`,
  outlook,
  ahead,
  unitId: outlook.unitId,
  // Whoever took the open order has not taken those that follow.
  assigneeId: ahead === 0 ? outlook.assigneeId : outlook.plannedAssigneeId,
  dueOn,
  estimated,
});

export const byDueDate = (a: Job, b: Job): number =>
  compareKeys(a.dueOn ?? '9', b.dueOn ?? '9') || compareKeys(a.outlook.machine, b.outlook.machine);

export const searchJobs = textSearch<Job>(({ outlook }) => [outlook.plan.title, outlook.machine]);

const GROUP_ORDER: Record<AgendaGroup, number> = { overdue: 0, today: 1, week: 2, later: 3 };

/** Each plan's next job, the most pressing first. */
export const agendaOf = (outlooks: readonly Outlook[]): Job[] =>
  outlooks
    .filter(({ covered }) => !covered)
    .map((outlook) => jobOf(outlook, 0, outlook.dueOn, outlook.estimated))
    .sort((a, b) => GROUP_ORDER[a.outlook.group] - GROUP_ORDER[b.outlook.group] || byDueDate(a, b));

export const isDueWithinWeek = ({ group }: Timing): boolean => group === 'today' || group === 'week';

/** How many of the agenda's jobs are overdue, and how many more fall within a week. It reads as little as it can. */
export const pressingCounts = query((db, viewpoint: Viewpoint) => {
  const weekEnd = endOfWeekAhead(viewpoint.today);
  const counts = { overdue: 0, withinWeek: 0 };
  for (const plan of db.all('preventivePlan')) {
    const mayPress = plan.active && (dueMeterOf(plan) !== null || (dueDateOf(plan) ?? weekEnd) <= weekEnd);
    const machine = mayPress && machineOf(db, plan);
    const timing = machine && timingOf(db, plan, machine, viewpoint, weekEnd);
    if (!timing || timing.covered) continue;
    if (timing.group === 'overdue') counts.overdue++;
    else if (isDueWithinWeek(timing)) counts.withinWeek++;
  }
  return counts;
});

/** Work that is this person's, or that anyone may take. */
export const fallsTo = ({ assigneeId }: Job, userId: string): boolean => assigneeId === null || assigneeId === userId;

export const NOBODY = 'nobody';

export interface WorkFilter {
  unit?: string;
  /** A user's id, or `NOBODY`. */
  person?: string;
}

export const passesWorkFilter = (work: Pick<Job, 'unitId' | 'assigneeId'>, { unit, person }: WorkFilter): boolean =>
  (!unit || work.unitId === unit) && (!person || (work.assigneeId ?? NOBODY) === person);

export const assigneeName = (db: Reader, id: string | null): string =>
  id === null ? t(coded('work.unassigned', 'Unassigned')) : userName(db, id);
