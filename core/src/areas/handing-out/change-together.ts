import type { Intent } from '../../commands/make-op';
import type { Payload } from '../../commands/registry';
import { t } from '../../language/translate';
import { groupBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { endOfDay } from '../../values/zones';
import { ALREADY_SETTLED } from '../preventive/late-opening';
import { isUnfinished } from '../work-orders/order-writes';
import { isWholePlan, type SelectedWork } from './selected-work';

export type PlanEdit = Payload<'preventivePlan update'>;

/** The ops for one piece of work, or why there can be none. */
export type WorkChange = (work: SelectedWork) => Intent[] | string;

const isLaterJob = ({ plan, occurrence = 0 }: SelectedWork): boolean => !!plan && occurrence > plan.occurrence;

/** A job that has no order yet can only change with its plan. */
const planReached = ({ plan, order }: SelectedWork, withPlans: boolean) => (withPlans || !order ? plan : undefined);

const isEmpty = (fields: object): boolean => Object.values(fields).every((value) => value === undefined);

export const assigning =
  (assigneeId: string | null, withPlans: boolean): WorkChange =>
  (work) => {
    const plan = planReached(work, withPlans);
    const forPlan: Intent[] = plan ? [['preventivePlan update', plan.id, { assigneeId }]] : [];
    if (!work.order) return forPlan;
    if (!assigneeId) return t('An order can only go to another person');
    return [['workOrder reassign', work.order.id, { assigneeId }], ...forPlan];
  };

export const postponing =
  (to: CalendarDate, reason: string, timeZone: string): WorkChange =>
  (work) => {
    const { plan, order } = work;
    if (isLaterJob(work)) return t("Only a plan's next job can be postponed");
    if (plan) return [['preventivePlan postpone', plan.id, { occurrence: plan.occurrence, to, reason }]];
    if (order?.dueAt && order.dueAt >= endOfDay(to, timeZone)) return t('It is not due before that date');
    return order ? [['workOrder update', order.id, { dueAt: to }]] : [];
  };

/** Stops plans, skips their jobs, and cancels other orders. */
export const stopping =
  (reason: string, withPlans: boolean): WorkChange =>
  (work) => {
    const { plan, order } = work;
    if (plan && (withPlans || isWholePlan(work))) return [['preventivePlan update', plan.id, { active: false }]];
    if (isLaterJob(work)) return t("Only a plan's next job can be skipped");
    if (plan) return [['preventivePlan skip', plan.id, { occurrence: plan.occurrence, reason }]];
    return order ? [['workOrder status', order.id, { from: order.status, to: 'cancelled', reason }]] : [];
  };

/** An order has only a priority and a contract. The other fields are its plan's. */
export const editing =
  ({ priority, contractId, ...ofPlan }: PlanEdit, withPlans: boolean): WorkChange =>
  (work) => {
    const { plan, order } = work;
    const ofOrder = { priority, contractId };
    const forPlan = planReached(work, withPlans) ? { ...ofPlan, ...ofOrder } : ofPlan;
    const intents: Intent[] = [];
    if (order && !isEmpty(ofOrder)) intents.push(['workOrder update', order.id, ofOrder]);
    if (plan && !isEmpty(forPlan)) intents.push(['preventivePlan update', plan.id, forPlan]);
    return intents.length > 0 ? intents : t('It belongs to no plan');
  };

function obstacleTo({ order, plan, occurrence }: SelectedWork): string | undefined {
  if (!order && !plan) return t('It has been deleted or withdrawn');
  if (order && !isUnfinished(order)) return t('It is closed already');
  return plan && (occurrence ?? plan.occurrence) < plan.occurrence ? t(ALREADY_SETTLED) : undefined;
}

export interface SortedOut {
  intents: Intent[];
  /** How many of the chosen these change in full. */
  changed: number;
  leftOut: { reason: string; names: string[] }[];
}

/**
 * Splits a change to many into the ops that can be saved, and the work that can't be changed, by reason.
 * `objections` tries the ops in turn, as one may stand in the way of the next.
 */
export function sortOut(
  chosen: readonly SelectedWork[],
  change: WorkChange,
  objections: (intents: readonly Intent[]) => (string | null)[],
): SortedOut {
  const wanted = chosen.map((work) => ({ work, steps: obstacleTo(work) ?? change(work) }));
  // Several jobs of one plan ask for the same op.
  const keyOf = (intent: Intent): string => JSON.stringify(intent);
  const tried = new Map(
    wanted.flatMap(({ steps }) => (typeof steps === 'string' ? [] : steps.map((step) => [keyOf(step), step] as const))),
  );
  const verdicts = objections([...tried.values()]);
  const refusals = new Map([...tried.keys()].map((key, at) => [key, verdicts[at]]));
  const refused = wanted.flatMap(({ work, steps }) => {
    const reason = typeof steps === 'string' ? steps : steps.map((step) => refusals.get(keyOf(step))).find(Boolean);
    return reason ? { name: work.name, reason } : [];
  });
  return {
    intents: [...tried.values()].filter((_, at) => !verdicts[at]),
    changed: chosen.length - refused.length,
    leftOut: [...groupBy(refused, ({ reason }) => reason)].map(([reason, alike]) => ({
      reason,
      names: [...new Set(alike.map(({ name }) => name))],
    })),
  };
}
