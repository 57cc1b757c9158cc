import type { Context } from '../../commands/context';
import type { Reader } from '../../records/types';
import { derivedId } from '../../values/ids';
import { foldText } from '../../values/text';
import type { ChecklistStep } from '../checklists/steps';
import type { PreventivePlan } from './model';
import { openOccurrenceOf, plansOn } from './occurrences';
import { coveredInTurn } from './routine';

/** Steps that ask the same thing are one step, on whichever plans they stand. */
const questionOf = ({ text, kind, min, max }: ChecklistStep): string =>
  JSON.stringify([foldText(text), kind, min, max]);

function coveredPlans(db: Reader, { coversPlanIds }: PreventivePlan): PreventivePlan[] {
  const running = (id: string) => [db.get('preventivePlan', id)].filter((plan) => plan?.active) as PreventivePlan[];
  const ids = coveredInTurn(coversPlanIds, (id) => running(id)[0]?.coversPlanIds ?? []);
  return [...ids].flatMap(running);
}

/** All that a plan's order asks: its own steps, and then those of the smaller plans that finishing it may settle. */
export function stepsOfService(db: Reader, plan: PreventivePlan, own = plan.checklist): ChecklistStep[] {
  if (plan.coversPlanIds.length === 0) return own;
  const steps = [...own];
  for (const step of coveredPlans(db, plan).flatMap(({ checklist }) => checklist)) {
    const question = questionOf(step);
    const at = steps.findIndex((each) => questionOf(each) === question);
    const twin = steps[at];
    if (!twin) steps.push({ ...step, id: derivedId('covered step', question) });
    else if (step.required) steps[at] = { ...twin, required: true };
  }
  return steps;
}

/**
 * After a plan got other steps or began to cover another. The plans above it are briefed anew, and an order that has
 * just come to cover more gains the steps that it lacks.
 */
export function passStepsUp(ctx: Context, changed: PreventivePlan, coversMore: boolean): void {
  for (const plan of plansOn(ctx, changed.targetId)) {
    if (plan.id !== changed.id && !coveredPlans(ctx, plan).some(({ id }) => id === changed.id)) continue;
    ctx.update('preventivePlan', plan.id, { briefChangedAt: ctx.now });
    const line = coversMore && openOccurrenceOf(ctx, plan);
    if (line) ctx.update('planOccurrence', line.id, { checklist: stepsOfService(ctx, plan, line.checklist) });
  }
}
