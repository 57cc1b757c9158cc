import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { reject } from '../commands/refusal';
import { MANAGERS } from '../organisation/model';
import type { Reader } from '../records/types';
import { addDays, type CalendarDate } from '../values/dates';
import * as field from '../values/fields';
import { counted } from '../values/text';
import { ableAssignee } from './assignees';
import { addPlan, editPlan, isMachineDisposed } from './define-plan';
import { PLAN_TARGETS, type PlanTemplate, type PreventivePlan } from './model';
import { plansOn } from './occurrences';
import { hasDateInterval } from './plan-calendar';
import { blankPlan } from './plan-draft';
import type { Machine } from './plan-meter';
import { foldCoveredOrders, reviewMachine } from './plan-orders';
import { BLANK_ROUTINE, checkIntervals, coveredInTurn, ROUTINE_FIELDS, routineFields, routineWith } from './routine';
import type { TypedRoutine } from './routine';

export const MOST_MACHINES_AT_ONCE = 2000;

const templateFields = { ...routineFields, coversTemplateIds: field.ids('Covered templates', 20) };

function checkedCovers(ctx: Context, id: string, coveredIds: readonly string[]): string[] {
  ctx.needAll('planTemplate', coveredIds);
  if (coveredInTurn(coveredIds, (each) => ctx.get('planTemplate', each)?.coversTemplateIds ?? []).has(id)) {
    reject("Templates can't cover each other in a circle");
  }
  return [...new Set(coveredIds)];
}

export const plansFromTemplate = (db: Reader, templateId: string): readonly PreventivePlan[] =>
  db.find('preventivePlan', 'templateId', templateId);

/** Why a template can't be applied to a machine, if it can't. */
export function templateObstacle(db: Reader, templateId: string, machine: Machine): string | undefined {
  if (isMachineDisposed(db, machine)) return 'Disposed of';
  return plansOn(db, machine.id).some((plan) => plan.templateId === templateId) ? 'Has this plan already' : undefined;
}

/** The first due date of the machine at `place` among `count`, spread evenly over some days. */
export const spreadDate = (first: CalendarDate, spreadDays: number, place: number, count: number): CalendarDate =>
  addDays(first, Math.floor((place * spreadDays) / count));

/** Lets the plans of one machine cover each other as their templates do. Links made by hand stay. */
function nestLikeTemplates(ctx: Context, plan: PreventivePlan): void {
  const link = (bigId: string, small: PreventivePlan) => {
    const big = ctx.need('preventivePlan', bigId);
    const wanted = ctx.get('planTemplate', big.templateId)?.coversTemplateIds.includes(small.templateId ?? '');
    const coveredBy = (id: string) => ctx.get('preventivePlan', id)?.coversPlanIds ?? [];
    if (!wanted || big.coversPlanIds.includes(small.id) || coveredInTurn([small.id], coveredBy).has(big.id)) return;
    ctx.update('preventivePlan', big.id, { coversPlanIds: [...big.coversPlanIds, small.id] });
  };
  for (const other of plansOn(ctx, plan.targetId)) {
    link(plan.id, other);
    link(other.id, plan);
  }
}

export const createTemplate = command({
  act: 'create a template',
  roles: MANAGERS,
  payload: field.shape({ ...templateFields, title: routineFields.title.required() }),
  run(ctx, id, { coversTemplateIds = [], ...typed }) {
    const routine = routineWith(BLANK_ROUTINE, typed);
    checkIntervals(routine);
    ctx.create('planTemplate', id, { ...routine, coversTemplateIds: checkedCovers(ctx, id, coversTemplateIds) });
  },
});

/** Only what was edited is passed on, so a plan keeps whatever else was changed on it alone. */
function passOnToPlans(ctx: Context, before: PlanTemplate, template: PlanTemplate): void {
  const edited = ROUTINE_FIELDS.filter((name) => JSON.stringify(template[name]) !== JSON.stringify(before[name]));
  const changes: TypedRoutine = Object.fromEntries(edited.map((name) => [name, template[name]]));
  const uncovered = before.coversTemplateIds.filter((id) => !template.coversTemplateIds.includes(id));
  const plans = plansFromTemplate(ctx, template.id);
  // Asking for all machines first lets the server load them together.
  for (const plan of plans) ctx.get(plan.targetType, plan.targetId);
  for (const { id, coversPlanIds } of plans) {
    const kept = coversPlanIds.filter(
      (small) => !uncovered.includes(ctx.get('preventivePlan', small)?.templateId ?? ''),
    );
    const plan = ctx.update('preventivePlan', id, { coversPlanIds: kept });
    if (!ctx.get(plan.targetType, plan.targetId)) continue;
    if (template.coversTemplateIds !== before.coversTemplateIds) nestLikeTemplates(ctx, plan);
    editPlan(ctx, ctx.need('preventivePlan', id), changes);
  }
}

export const updateTemplate = command({
  act: 'edit a template',
  roles: MANAGERS,
  payload: field.shape({ ...templateFields, updatePlans: field.flag('Update its plans') }),
  run(ctx, id, { updatePlans, coversTemplateIds: covered, ...typed }) {
    const before = ctx.need('planTemplate', id);
    const routine = routineWith(before, typed);
    checkIntervals(routine);
    const coversTemplateIds = covered && checkedCovers(ctx, id, covered);
    const template = ctx.update('planTemplate', id, { ...routine, coversTemplateIds });
    if (updatePlans) passOnToPlans(ctx, before, template);
  },
});

export const deleteTemplate = command({
  act: 'delete a template',
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.need('planTemplate', id);
    const { length } = plansFromTemplate(ctx, id);
    if (length > 0) reject(`This template is in use by ${counted(length, 'plan')}`);
    for (const big of ctx.all('planTemplate')) {
      ctx.update('planTemplate', big.id, { coversTemplateIds: big.coversTemplateIds.filter((each) => each !== id) });
    }
    ctx.remove('planTemplate', id);
  },
});

export const applyTemplate = command({
  act: 'apply a template',
  roles: MANAGERS,
  payload: field.shape({
    targetType: field.choice('Kind of target', PLAN_TARGETS),
    targetIds: field.ids('Machines', MOST_MACHINES_AT_ONCE).min(1, 'Choose at least one machine').required(),
    firstDueAt: field.date('First due date').nullable(),
    spreadDays: field.whole('Days to spread over', 0, 3660).nullable(),
    assigneeId: field.id('Assignee').nullable(),
    contractId: field.id('Contract').nullable(),
  }),
  run(ctx, id, { targetType = 'equipment', targetIds, firstDueAt, spreadDays, assigneeId = null, contractId }) {
    const named = ctx.needAll(targetType, [...new Set(targetIds)]);
    const routine = routineWith(ctx.need('planTemplate', id));
    if (assigneeId) ctx.need('user', assigneeId);
    if (spreadDays && !firstDueAt) reject('Give the first due date to spread the others from');
    const machines = named.filter((machine) => !templateObstacle(ctx, id, machine));
    let unassigned = 0;
    machines.forEach(({ id: targetId, unitId }, place) => {
      const blank = { ...blankPlan(ctx.newId('preventivePlan', targetId), { targetType, targetId }), templateId: id };
      const able = ableAssignee(ctx, assigneeId, unitId);
      if (assigneeId && !able) unassigned++;
      const dated = firstDueAt && hasDateInterval(routine);
      const nextDueAt = dated ? spreadDate(firstDueAt, spreadDays ?? 0, place, machines.length) : undefined;
      const typed = { ...routine, nextDueAt, contractId, assigneeId: able };
      nestLikeTemplates(ctx, addPlan(ctx, blank, typed));
      reviewMachine(ctx, targetId);
      foldCoveredOrders(ctx, targetId);
    });
    const leftOut = named.length - machines.length;
    const notes = [
      leftOut > 0 && `Left out: ${counted(leftOut, 'machine')} with this plan already, or disposed of.`,
      unassigned > 0 && `Left unassigned: ${counted(unassigned, 'plan')} outside the assignee's units.`,
    ];
    ctx.notice = notes.filter(Boolean).join(' ') || undefined;
  },
});
