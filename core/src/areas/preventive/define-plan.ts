import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { dateIn } from '../../values/zones';
import { unitName, whoIs } from '../organisation/names';
import { setOrderStatus } from '../work-orders/order-writes';
import { ableAssignee } from './assignees';
import { bookThePast, countFromToday, keepAsMissed, unbookThePast } from './ledger';
import { isMachineDisposed, needMachine } from './machines';
import { PLAN_TARGETS, type PreventivePlan } from './model';
import { openOccurrenceOf, openOrderOf, plansOn } from './occurrences';
import { blankPlan, planFields, planWith, type TypedPlan } from './plan-draft';
import { originalDueDate } from './plan-due';
import { dueMeterOf } from './plan-meter';
import { isUntouched, orderTitleOf, withdrawOrder } from './plan-orders';
import { foldCoveredOrders, reviewMachine } from './review';
import { checkIntervals, COUNTS_HOURS, COUNTS_KM, coveredInTurn } from './routine';
import { withoutStamps } from './without-stamps';
import { workCalendarOf } from '../calendar/work-calendar';
import { passStepsUp } from './covered-steps';

export const PLAN_STOPPED = coded('plan.stopped', 'The plan was stopped');
export const PLAN_CHANGED = coded('plan.changed', 'The plan was changed');
export const PLAN_DELETED = coded('plan.deleted', 'The plan was deleted');

/** What decides on which days work is due, and whom it counts under. */
const TERMS = [
  'intervalDays',
  'intervalMonths',
  'monthlyOn',
  'weekdays',
  'workingDaysOnly',
  'schedule',
  'seasonMonths',
  'anchorDate',
  'nextDueAt',
  'nextDueKm',
  'nextDueHours',
  'assigneeId',
  'active',
] as const;

function checkCovers(ctx: Context, plan: PreventivePlan): void {
  for (const small of ctx.needAll('preventivePlan', plan.coversPlanIds)) {
    if (small.targetId !== plan.targetId)
      reject('plan.coversOtherMachine', 'A plan can only cover plans on the same equipment or vehicle');
  }
  if (coveredInTurn(plan.coversPlanIds, (id) => ctx.get('preventivePlan', id)?.coversPlanIds ?? []).has(plan.id)) {
    reject('plan.coversInCircle', "Plans can't cover each other in a circle");
  }
}

function checkedPlan(ctx: Context, before: PreventivePlan, typed: TypedPlan): PreventivePlan {
  const machine = needMachine(ctx, before);
  const { timeZone } = ctx.organisation;
  const sameDay = before.lastDoneAt && typed.lastDoneAt === dateIn(before.lastDoneAt, timeZone);
  const lastDoneAt = sameDay
    ? undefined
    : typed.lastDoneAt && ctx.pastInstant(typed.lastDoneAt, phrase('The last service'));
  const plan = planWith(
    before,
    { ...typed, lastDoneAt },
    { today: ctx.today, timeZone, machine, calendar: workCalendarOf(ctx) },
  );
  checkIntervals(plan, plan.targetType);
  if (typed.nextDueKm != null && !plan.intervalKm)
    reject('plan.kmNeedsInterval', 'A reading in km needs an interval in km');
  if (typed.nextDueHours != null && !plan.intervalHours)
    reject('plan.hoursNeedInterval', 'A reading in hours needs an interval in hours');
  if (plan.targetType === 'equipment' && plan.lastDoneKm !== null) reject(COUNTS_HOURS);
  if (plan.targetType === 'vehicle' && plan.lastDoneHours !== null) reject(COUNTS_KM);
  if (plan.active && isMachineDisposed(ctx, machine))
    reject('plan.machineDisposed', "Equipment that was disposed of can't have a running plan");
  if (typed.assigneeId && !ableAssignee(ctx, typed.assigneeId, machine.unitId)) {
    reject('plan.assigneeElsewhere', "{name} can't be given work in {unit}", {
      name: whoIs(ctx, ctx.need('user', typed.assigneeId).id),
      unit: unitName(ctx, machine.unitId),
    });
  }
  if (typed.contractId) ctx.need('contract', typed.contractId);
  if (typed.coversPlanIds) checkCovers(ctx, plan);
  return plan;
}

/** Stores a new plan. The caller reviews its machine, once all that may cover it is in place. */
export function addPlan(ctx: Context, blank: PreventivePlan, typed: TypedPlan): PreventivePlan {
  return ctx.create('preventivePlan', blank.id, withoutStamps(checkedPlan(ctx, blank, typed)));
}

/** An order that nobody has begun takes over what was edited. Its checklist stays as it was. */
export function passOnToOrder(ctx: Context, before: PreventivePlan, plan: PreventivePlan): void {
  const order = openOrderOf(ctx, plan);
  if (!order || !isUntouched(ctx, order)) return;
  const edited = <Name extends keyof PreventivePlan>(name: Name) =>
    plan[name] === before[name] ? undefined : plan[name];
  ctx.update('workOrder', order.id, {
    title: edited('title') && orderTitleOf(ctx, plan),
    priority: edited('priority'),
    contractId: edited('contractId'),
  });
  ctx.update('planOccurrence', order.id, { title: plan.title });
  const assigneeId = edited('assigneeId');
  if (assigneeId !== undefined && assigneeId !== order.assigneeId) {
    setOrderStatus(ctx, order, assigneeId ? 'assigned' : 'open', { assigneeId });
  }
}

export function editPlan(ctx: Context, before: PreventivePlan, typed: TypedPlan, dateWasWrong = false): void {
  const { countsFrom, ...edited } = withoutStamps(checkedPlan(ctx, before, typed));
  const differs = (name: keyof typeof edited) => JSON.stringify(edited[name]) !== JSON.stringify(before[name]);
  const newTerms = TERMS.some(differs);
  if (dateWasWrong) unbookThePast(ctx, before);
  else if (newTerms) bookThePast(ctx, before);

  const briefChangedAt = differs('assigneeId') ? ctx.now : undefined;
  let plan = ctx.update('preventivePlan', before.id, { ...edited, briefChangedAt });
  // A date that the edit works out may lie in the past, when nobody could have known of it. A typed one is meant.
  const overdue = (originalDueDate(plan) ?? ctx.today) < ctx.today;
  if (newTerms && overdue && !typed.nextDueAt && !dateWasWrong) plan = countFromToday(ctx, plan);

  const coversMore = plan.coversPlanIds.some((id) => !before.coversPlanIds.includes(id));
  const restarted = plan.active && !before.active;
  if (coversMore || restarted || differs('checklist')) passStepsUp(ctx, plan, coversMore || restarted);
  passOnToOrder(ctx, before, plan);
  const putOff =
    plan.nextDueAt !== before.nextDueAt || dueMeterOf(plan) !== dueMeterOf(before) || plan.leadDays < before.leadDays;
  const change = !plan.active ? PLAN_STOPPED : putOff && PLAN_CHANGED;
  reviewMachine(ctx, plan.targetId, change ? { planId: plan.id, change } : undefined);
  foldCoveredOrders(ctx, plan.targetId);
}

/**
 * Gives a machine or vehicle a plan, whose orders then open by themselves. It needs a title and at least one interval;
 * with a period and a meter, the first to arrive counts.
 * @param nextDueAt The first due date. Without it, one interval after `lastDoneAt`, or else from today.
 * @param nextDueKm The first due reading. Without it, one interval after `lastDoneKm`, or else from the odometer.
 * @param nextDueHours The same for an hour meter.
 */
export const createPlan = command({
  act: phrase('create a plan'),
  roles: MANAGERS,
  payload: field.shape({
    targetType: field.choice('Kind of target', PLAN_TARGETS).required(),
    targetId: field.id('Equipment or vehicle').required(),
    ...planFields,
    title: planFields.title.required(),
    imported: field.flag('imported'),
  }),
  run(ctx, id, { targetType, targetId, imported = false, ...typed }) {
    ctx.need(targetType, targetId);
    addPlan(ctx, { ...blankPlan(id, { targetType, targetId }), imported }, typed);
    reviewMachine(ctx, targetId);
    foldCoveredOrders(ctx, targetId);
  },
});

/**
 * Changes a plan, but not its target. An order that nobody has begun follows, and is withdrawn if it is no longer due.
 * Due dates that have gone by stay in compliance as missed.
 * @param dateWasWrong Says that the old date or reading was mistyped, which drops the current service's missed dates.
 * @param active False stops the plan.
 */
export const updatePlan = command({
  act: phrase('edit a plan'),
  roles: MANAGERS,
  payload: field.shape({ ...planFields, dateWasWrong: field.flag('The old date was a mistake') }),
  run: (ctx, id, { dateWasWrong, ...typed }) => editPlan(ctx, ctx.need('preventivePlan', id), typed, dateWasWrong),
});

/** Deletes a plan, unless its order is under way. Its past services and missed dates stay. */
export const deletePlan = command({
  act: phrase('delete a plan'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const plan = ctx.need('preventivePlan', id);
    const order = openOrderOf(ctx, plan);
    if (order && !isUntouched(ctx, order))
      reject('plan.workBegun', 'Work on this plan has begun. Finish or cancel its order first');
    const line = openOccurrenceOf(ctx, plan);
    const booked = bookThePast(ctx, plan);
    if (line) keepAsMissed(ctx, booked, line);
    if (order) withdrawOrder(ctx, order, PLAN_DELETED);
    for (const big of plansOn(ctx, plan.targetId)) {
      ctx.update('preventivePlan', big.id, { coversPlanIds: big.coversPlanIds.filter((each) => each !== id) });
    }
    ctx.update('preventivePlan', id, { opensOn: null });
    ctx.remove('preventivePlan', id);
    reviewMachine(ctx, plan.targetId);
  },
});
