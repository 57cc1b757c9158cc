import type { Context } from '../../commands/context';
import type { Meter } from '../meters/meter';
import { shifted } from '../meters/replacements';
import type { PlanOccurrence, PlanPosition, PreventivePlan } from './model';
import { openOccurrenceOf, plansOn } from './occurrences';
import { positionOf } from './plan-position';

type LineFigures = Pick<PlanOccurrence, 'dueMeter' | 'onTimeMeter' | 'reading' | 'positionBefore'>;

const shiftedPosition = (position: PlanPosition, by: number): PlanPosition => ({
  ...positionOf(position),
  lastDoneKm: shifted(position.lastDoneKm, by),
  lastDoneHours: shifted(position.lastDoneHours, by),
  nextDueKm: shifted(position.nextDueKm, by),
  nextDueHours: shifted(position.nextDueHours, by),
});

/** A ledger line's readings, as another of the machine's meters counts. */
export const shiftedFigures = (line: LineFigures, by: number): LineFigures => ({
  dueMeter: shifted(line.dueMeter, by),
  onTimeMeter: shifted(line.onTimeMeter, by),
  reading: shifted(line.reading, by),
  positionBefore: line.positionBefore && shiftedPosition(line.positionBefore, by),
});

function shiftPlan(ctx: Context, plan: PreventivePlan, by: number): void {
  const line = openOccurrenceOf(ctx, plan);
  if (line) ctx.update('planOccurrence', line.id, shiftedFigures(line, by));
  ctx.update('preventivePlan', plan.id, shiftedPosition(plan, by));
}

/**
 * Plans count as their machine's present meter does. Settled services keep the figures of their own meter, unless that
 * is the `removed` one, whose fitting is being undone.
 */
export function shiftPlans(ctx: Context, { targetId }: Meter, by: number, removed?: number): void {
  for (const plan of plansOn(ctx, targetId)) shiftPlan(ctx, plan, by);
  for (const line of removed ? ctx.find('planOccurrence', 'targetId', targetId) : []) {
    if (line.outcome !== 'open' && line.meterNumber === removed)
      ctx.update('planOccurrence', line.id, { ...shiftedFigures(line, by), meterNumber: line.meterNumber - 1 });
  }
}

/** Plans that were waiting for their meter's first reading count from this one. */
export function startPlansAt(ctx: Context, { targetId }: Meter, reading: number): void {
  for (const plan of plansOn(ctx, targetId)) {
    if (!plan.awaitsReading) continue;
    shiftPlan(ctx, plan, reading);
    ctx.update('preventivePlan', plan.id, { awaitsReading: false });
  }
}
