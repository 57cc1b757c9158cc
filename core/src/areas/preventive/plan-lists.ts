import { paged, query } from '../../records/query';
import type { Reader } from '../../records/types';
import { countBy, groupBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { byTitle, compareKeys } from '../../values/text';
import { textSearch } from '../../values/text-search';
import { isRetired } from '../equipment/lookups';
import type { PlanOccurrence, PlanTarget, PlanTemplate, PreventivePlan } from './model';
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

/** The lower, the more pressing. */
export const dueRank = ({ state, daysLeft }: PlanDue): number =>
  DUE_STATES.indexOf(state) * 2 * FAR_OFF + (daysLeft ?? FAR_OFF);

/** Where each plan stands today, the most pressing first. */
export function planStandings(db: Reader, plans: readonly PreventivePlan[], today: CalendarDate): PlanStanding[] {
  const standings: PlanStanding[] = [];
  for (const plan of plans) {
    const machine = machineOf(db, plan);
    if (machine) standings.push({ id: plan.id, plan, machine, due: planDue(plan, meterOf(machine), today) });
  }
  // Thousands of plans share a few hundred ranks, so sorting the ranks is far less work than sorting the plans.
  return [...groupBy(standings, ({ due }) => dueRank(due))]
    .sort(([a], [b]) => a - b)
    .flatMap(([, alike]) => alike.sort((a, b) => compareKeys(a.id, b.id)));
}

export const searchPlans = textSearch<PlanStanding>(({ plan, machine }) => [plan.title, machineName(machine)]);

export const everyStanding = query((db, today: CalendarDate) => planStandings(db, db.all('preventivePlan'), today));

interface PlanFilters {
  state?: string;
  unit?: string;
  template?: string;
}

export const planList = query((db, words: string, { state, unit, template }: PlanFilters, today: CalendarDate) => {
  const standings = everyStanding(db, today);
  const found = searchPlans(standings, words).filter(
    ({ plan, machine }) => (!unit || machine.unitId === unit) && (!template || plan.templateId === template),
  );
  return {
    isEmpty: standings.length === 0,
    total: found.length,
    counts: countBy(found, ({ due }) => due.state),
    shown: paged(state ? found.filter(({ due }) => due.state === state) : found),
  };
});

export const templatesByTitle = (db: Reader): PlanTemplate[] => [...db.all('planTemplate')].sort(byTitle);

/** The machines that can be given a plan: those of one kind, or of both. */
export const plannableMachines = (db: Reader, kind?: PlanTarget): Machine[] => [
  ...(kind === 'vehicle' ? [] : db.all('equipment').filter((each) => !isRetired(db, each))),
  ...(kind === 'equipment' ? [] : db.all('vehicle')),
];

/** What became of each time that a plan came due, the latest first. */
export const planHistory = (db: Reader, plan: PreventivePlan): PlanOccurrence[] =>
  db
    .find('planOccurrence', 'targetId', plan.targetId)
    .filter(({ planId, outcome }) => planId === plan.id && outcome !== 'open' && outcome !== 'withdrawn')
    .sort((a, b) => b.occurrence - a.occurrence || compareKeys(b.dueOn ?? '', a.dueOn ?? ''));
