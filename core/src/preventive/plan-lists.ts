import type { Reader } from '../records/types';
import type { CalendarDate } from '../values/dates';
import { compareKeys, textSearch } from '../values/text';
import type { PlanOccurrence, PreventivePlan } from './model';
import { DUE_STATES, planDue, type PlanDue } from './plan-due';
import { machineName, machineOf, meterOf, type Machine } from './plan-meter';

export interface PlanStanding {
  /** The plan's. */
  id: string;
  plan: PreventivePlan;
  machine: Machine;
  due: PlanDue;
}

const FAR_OFF = 1e6;

/** Where each plan stands today, the most pressing first. */
export function planStandings(db: Reader, plans: readonly PreventivePlan[], today: CalendarDate): PlanStanding[] {
  const standings: PlanStanding[] = [];
  for (const plan of plans) {
    const machine = machineOf(db, plan);
    if (machine) standings.push({ id: plan.id, plan, machine, due: planDue(plan, meterOf(machine), today) });
  }
  return standings.sort(
    (a, b) =>
      DUE_STATES.indexOf(a.due.state) - DUE_STATES.indexOf(b.due.state) ||
      (a.due.daysLeft ?? FAR_OFF) - (b.due.daysLeft ?? FAR_OFF) ||
      compareKeys(a.id, b.id),
  );
}

export const searchPlans = textSearch<PlanStanding>(({ plan, machine }) => [plan.title, machineName(machine)]);

/** What became of each time that a plan came due, the latest first. */
export const planHistory = (db: Reader, plan: PreventivePlan): PlanOccurrence[] =>
  db
    .find('planOccurrence', 'targetId', plan.targetId)
    .filter(({ planId, outcome }) => planId === plan.id && outcome !== 'open' && outcome !== 'withdrawn')
    .sort((a, b) => b.occurrence - a.occurrence || compareKeys(b.dueOn ?? '', a.dueOn ?? ''));
