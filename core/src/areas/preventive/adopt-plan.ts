import type { Context } from '../../commands/context';
import type { Reader } from '../../records/types';
import { compareKeys, foldText } from '../../values/text';
import { stepsOfService } from './covered-steps';
import { editPlan } from './define-plan';
import type { PlanTemplate, PreventivePlan, Routine } from './model';
import { openOrderOf, plansOn } from './occurrences';
import type { TypedPlan } from './plan-draft';
import { isUntouched } from './plan-orders';
import { nestLikeTemplates } from './templates';

const INTERVALS = ['intervalDays', 'intervalMonths', 'intervalKm', 'intervalHours'] as const;

/** The machine's running plan of the same interval that follows no template: the one of that title, or the oldest. */
export function likePlanOn(db: Reader, routine: Routine, targetId: string): PreventivePlan | undefined {
  const alike = plansOn(db, targetId)
    .filter((plan) => plan.active && !plan.templateId && INTERVALS.every((name) => plan[name] === routine[name]))
    .sort((a, b) => compareKeys(a.createdAt, b.createdAt) || compareKeys(a.id, b.id));
  return alike.find(({ title }) => foldText(title) === foldText(routine.title)) ?? alike[0];
}

/** The plan keeps its title, dates and history. It takes the template's steps, as does an order that nobody has begun. */
export function adoptPlan(
  ctx: Context,
  plan: PreventivePlan,
  template: PlanTemplate,
  responsible: Pick<TypedPlan, 'assigneeId' | 'contractId'>,
): void {
  nestLikeTemplates(ctx, ctx.update('preventivePlan', plan.id, { templateId: template.id }));
  editPlan(ctx, ctx.need('preventivePlan', plan.id), {
    checklist: template.checklist.length > 0 ? template.checklist : undefined,
    instructions: plan.instructions || template.instructions,
    estimatedMinutes: plan.estimatedMinutes ?? template.estimatedMinutes,
    ...responsible,
  });
  const adopted = ctx.need('preventivePlan', plan.id);
  const order = openOrderOf(ctx, adopted);
  if (order && isUntouched(ctx, order))
    ctx.update('planOccurrence', order.id, { checklist: stepsOfService(ctx, adopted) });
}
