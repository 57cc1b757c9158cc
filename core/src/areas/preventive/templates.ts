import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import type { Reader } from '../../records/types';
import * as field from '../../values/fields';
import { editPlan } from './define-plan';
import type { PlanTemplate, PreventivePlan } from './model';
import { plansOn } from './occurrences';
import { BLANK_ROUTINE, checkIntervals, coveredInTurn, ROUTINE_FIELDS, routineFields, routineWith } from './routine';
import type { TypedRoutine } from './routine';
import { passStepsUp } from './covered-steps';
import { hasWeekdayRule } from './weekday-rules';

const templateFields = { ...routineFields, coversTemplateIds: field.ids('Covered templates', 20) };

function checkedCovers(ctx: Context, id: string, coveredIds: readonly string[]): string[] {
  ctx.needAll('planTemplate', coveredIds);
  if (coveredInTurn(coveredIds, (each) => ctx.get('planTemplate', each)?.coversTemplateIds ?? []).has(id)) {
    reject('template.coversInCircle', "Templates can't cover each other in a circle");
  }
  return [...new Set(coveredIds)];
}

export const plansFromTemplate = (db: Reader, templateId: string): readonly PreventivePlan[] =>
  db.find('preventivePlan', 'templateId', templateId);

/** Lets the plans of one machine cover each other as their templates do. Links made by hand stay. */
export function nestLikeTemplates(ctx: Context, plan: PreventivePlan): void {
  const link = (bigId: string, small: PreventivePlan) => {
    const big = ctx.need('preventivePlan', bigId);
    const wanted = ctx.get('planTemplate', big.templateId)?.coversTemplateIds.includes(small.templateId ?? '');
    const coveredBy = (id: string) => ctx.get('preventivePlan', id)?.coversPlanIds ?? [];
    if (!wanted || big.coversPlanIds.includes(small.id) || coveredInTurn([small.id], coveredBy).has(big.id)) return;
    passStepsUp(ctx, ctx.update('preventivePlan', big.id, { coversPlanIds: [...big.coversPlanIds, small.id] }), true);
  };
  for (const other of plansOn(ctx, plan.targetId)) {
    link(plan.id, other);
    link(other.id, plan);
  }
}

/** Adds a routine that can be applied to many machines. It needs a title and at least one interval. */
export const createTemplate = command({
  act: phrase('create a template'),
  roles: MANAGERS,
  payload: field.shape({
    ...templateFields,
    title: routineFields.title.required(),
    starterName: field.text('Starter template', 64).nullable(),
  }),
  run(ctx, id, { coversTemplateIds = [], starterName = null, ...typed }) {
    const routine = routineWith(BLANK_ROUTINE, typed);
    checkIntervals(routine);
    ctx.create('planTemplate', id, {
      ...routine,
      starterName,
      coversTemplateIds: checkedCovers(ctx, id, coversTemplateIds),
    });
  },
});

/** Only what was edited is passed on, so a plan keeps whatever else was changed on it alone. */
function passOnToPlans(ctx: Context, before: PlanTemplate, template: PlanTemplate): void {
  const edited = ROUTINE_FIELDS.filter((name) => JSON.stringify(template[name]) !== JSON.stringify(before[name]));
  // A weekday rule needs its interval, which a plan may have changed for itself.
  const ruleEdited = edited.includes('monthlyOn') || edited.includes('weekdays');
  if (ruleEdited && hasWeekdayRule(template)) edited.push('intervalDays', 'intervalMonths');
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

/**
 * Changes a template.
 * @param updatePlans Its plans take the fields that change, and keep the rest.
 */
export const updateTemplate = command({
  act: phrase('edit a template'),
  roles: MANAGERS,
  payload: field.shape({ ...templateFields, updatePlans: field.flag('Update its plans') }),
  run(ctx, id, { updatePlans, coversTemplateIds: covered, ...typed }) {
    const before = ctx.need('planTemplate', id);
    const routine = routineWith(before, typed);
    checkIntervals(routine);
    const coversTemplateIds = covered && checkedCovers(ctx, id, covered);
    const starterName = routine.title === before.title ? undefined : null;
    const template = ctx.update('planTemplate', id, { ...routine, coversTemplateIds, starterName });
    if (updatePlans) passOnToPlans(ctx, before, template);
  },
});

/** Deletes a template that no plan uses. */
export const deleteTemplate = command({
  act: phrase('delete a template'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.need('planTemplate', id);
    const { length } = plansFromTemplate(ctx, id);
    if (length > 0)
      reject('template.inUse', 'This template is in use by {count, plural, one {# plan} other {# plans}}', {
        count: length,
      });
    for (const big of ctx.all('planTemplate')) {
      ctx.update('planTemplate', big.id, { coversTemplateIds: big.coversTemplateIds.filter((each) => each !== id) });
    }
    ctx.remove('planTemplate', id);
  },
});
