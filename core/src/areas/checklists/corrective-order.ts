import type { Context } from '../../commands/context';
import { lines } from '../../language/joined';
import { coded, type Message } from '../../language/message';
import { inEnglish } from '../../language/translate';
import { derivedId } from '../../values/ids';
import { isRetired } from '../equipment/lookups';
import { isUntouched } from '../preventive/plan-orders';
import type { WorkOrder } from '../work-orders/model';
import { orderLabel } from '../work-orders/order-facts';
import { openOrder } from '../work-orders/order-writes';
import { storedDescription, storedTitle } from '../work-orders/system-text';
import { limitsOf, measurement, type Verdict } from './answers';
import type { ChecklistStep } from './steps';

const LONGEST_TITLE = 120;

const correctiveId = (order: WorkOrder, stepId: string): string => derivedId('failed step', order.id, stepId);

const nobodyTookUp = (ctx: Context, order: WorkOrder): boolean => order.status === 'open' && isUntouched(ctx, order);

const failedCheck = (step: string): Message => coded('order.failedCheck', 'Failed check: {step}', { step });

function titleFor({ text }: ChecklistStep): Message {
  const room = LONGEST_TITLE - inEnglish(failedCheck('')).length;
  // The cut may fall within an emoji, whose half can't be stored.
  return failedCheck(text.length <= room ? text : `${text.slice(0, room - 1).replace(/\p{Surrogate}$/u, '')}…`);
}

function descriptionFor(order: WorkOrder, step: ChecklistStep, { measured }: Verdict, note: string | null): Message {
  const limits = limitsOf(step);
  return lines(
    coded('order.foundDuring', 'Found during {order}: {step}', { order: orderLabel(order), step: step.text }),
    measured !== null &&
      limits &&
      coded('order.measured', 'Measured {value}. {limits}.', { value: measurement(measured, step.unit), limits }),
    note,
  );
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

  const description = storedDescription(descriptionFor(order, step, verdict, note));
  const fields = { unitId: target.unitId, ...storedTitle(titleFor(step)), ...description };
  if (existing) {
    if (nobodyTookUp(ctx, existing)) ctx.update('workOrder', id, description);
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
