import { MAINTAINERS, seesEveryUnit } from '../organisation/model';
import { userName } from '../organisation/names';
import type { PreventivePlan } from '../preventive/model';
import { coveringPlan, openOccurrenceOf } from '../preventive/occurrences';
import { isPressing, planDue, type PlanDue } from '../preventive/plan-due';
import { machineName, machineOf, meterOf } from '../preventive/plan-meter';
import type { Reader } from '../records/types';
import { addDays, type CalendarDate } from '../values/dates';
import { compareKeys, textSearch } from '../values/text';
import { estimatedDay, recentUse, type RecentUse } from './meter-estimate';

export const AGENDA_GROUP_NAMES = { overdue: 'Overdue', today: 'Today', week: 'Next 7 days', later: 'Later' } as const;
export type AgendaGroup = keyof typeof AGENDA_GROUP_NAMES;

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
}

/** A plan keeps its assignee through a deactivation or a move, but its orders then open unassigned. */
function ableAssignee(db: Reader, { assigneeId }: PreventivePlan, unitId: string): string | null {
  const user = db.get('user', assigneeId);
  if (!user?.active || !MAINTAINERS.includes(user.role)) return null;
  return seesEveryUnit(user.role) || user.unitIds.includes(unitId) ? user.id : null;
}

function outlookOf(
  db: Reader,
  plan: PreventivePlan,
  { today, timeZone }: Viewpoint,
  weekEnd: CalendarDate,
): Outlook | null {
  const machine = plan.active && machineOf(db, plan);
  if (!machine) return null;
  const due = planDue(plan, meterOf(machine), today);
  // A plan that awaits its opening day has no order, which spares looking for one.
  const line = plan.opensOn ? undefined : openOccurrenceOf(db, plan);
  const use = due.meterLeft === null ? null : recentUse(db, plan, today, timeZone);
  const reached = due.by === 'meter' && (due.state === 'overdue' || due.state === 'due');
  const expected = use && !reached && !plan.postponedTo ? estimatedDay(plan, due.meterLeft ?? 0, use, today) : null;
  const estimated = expected !== null && (due.dueOn === null || expected < due.dueOn);
  const dueOn = reached ? (line?.meterReachedOn ?? today) : estimated ? expected : due.dueOn;
  const nearWithoutDate = due.by === 'meter' && due.state === 'soon' && expected === null;
  const plannedAssigneeId = ableAssignee(db, plan, machine.unitId);

  let group: AgendaGroup = 'later';
  if (due.state === 'overdue') group = 'overdue';
  else if (dueOn !== null && dueOn <= today) group = 'today';
  else if (nearWithoutDate || (dueOn !== null && dueOn <= weekEnd)) group = 'week';
  return {
    plan,
    machine: machineName(machine),
    unitId: machine.unitId,
    assigneeId: line ? line.assigneeId : plannedAssigneeId,
    plannedAssigneeId,
    orderId: line?.orderId ?? null,
    due,
    dueOn,
    estimated,
    use,
    group,
    covered: !line && isPressing(due) && coveringPlan(db, plan, today) !== undefined,
  };
}

/** It needs no open order, so a device that has been offline for a week shows what has come due. */
export function outlooksOf(db: Reader, viewpoint: Viewpoint): Outlook[] {
  const weekEnd = addDays(viewpoint.today, 7);
  return db
    .all('preventivePlan')
    .map((plan) => outlookOf(db, plan, viewpoint, weekEnd))
    .filter((outlook) => outlook !== null);
}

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

export const isDueWithinWeek = ({ group }: Outlook): boolean => group === 'today' || group === 'week';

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

export const assigneeName = (db: Reader, id: string | null): string => (id === null ? 'Unassigned' : userName(db, id));
