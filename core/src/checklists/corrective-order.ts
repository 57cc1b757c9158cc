import type { Context } from '../commands/context';
import { isRetired } from '../equipment/register';
import { isUntouched } from '../preventive/plan-orders';
import { derivedId } from '../values/ids';
import type { WorkOrder } from '../work-orders/model';
import { orderLabel } from '../work-orders/order-facts';
import { openOrder } from '../work-orders/order-writes';
import { answerText, limitsText, type Verdict } from './answers';
import type { ChecklistStep } from './steps';

const LONGEST_TITLE = 120;

const correctiveId = (order: WorkOrder, stepId: string): string => derivedId('failed step', order.id, stepId);

const nobodyTookUp = (ctx: Context, order: WorkOrder): boolean => order.status === 'open' && isUntouched(ctx, order);

function titleFor({ text }: ChecklistStep): string {
  const title = `Failed check: ${text}`;
  if (title.length <= LONGEST_TITLE) return title;
  // The cut may fall within an emoji, whose half can't be stored.
  return `${title.slice(0, LONGEST_TITLE - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

/** Opens the one order of a failed step, however often it is failed. Null if there is nothing left to repair. */
export function openCorrective(
  ctx: Context,
  order: WorkOrder,
  step: ChecklistStep,
  verdict: Verdict,
  note: string | null,
): string | null {
  const { targetType, targetId, location, priority } = order;
  const id = correctiveId(order, step.id);
  const existing = ctx.get('workOrder', id);
  const target = targetType === 'none' ? undefined : ctx.get(targetType, targetId);
  if (!target || ('assetId' in target && isRetired(ctx, target))) return existing?.id ?? null;

  const measurement = step.kind === 'number' && `Measured ${answerText({ ...step, ...verdict })}. ${limitsText(step)}.`;
  const description = [`Found during ${orderLabel(order)}: ${step.text}`, measurement, note].filter(Boolean).join('\n');
  const fields = { unitId: target.unitId, title: titleFor(step), description };
  if (existing) {
    if (nobodyTookUp(ctx, existing)) ctx.update('workOrder', id, { description });
  } else if (!ctx.revive('workOrder', id, fields)) {
    openOrder(ctx, id, { ...fields, targetType, targetId, location, priority });
  }
  return id;
}

/** A step failed by a slip of the thumb takes its order back, unless someone has taken it up. Gives what is left. */
export function withdrawCorrective(ctx: Context, order: WorkOrder, stepId: string): string | null {
  const corrective = ctx.get('workOrder', correctiveId(order, stepId));
  if (!corrective) return null;
  if (!nobodyTookUp(ctx, corrective)) return corrective.id;
  ctx.remove('workOrder', corrective.id);
  return null;
}
