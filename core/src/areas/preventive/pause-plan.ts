import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { PLAN_CHANGED } from './define-plan';
import type { PlanPause, PreventivePlan } from './model';
import { firstActiveDay } from './plan-calendar';
import { positionOf, redated } from './plan-position';
import { reviewMachine } from './review';
import { workCalendarOf } from '../calendar/work-calendar';

const MOST_PAUSES = 50;
const PLAN_PAUSED = coded('plan.paused', 'The plan was paused');

function setPauses(ctx: Context, plan: PreventivePlan, pauses: PlanPause[], change: Message): void {
  const paused = redated({ ...plan, pauses }, workCalendarOf(ctx), ctx.today);
  const postponedTo = plan.postponedTo && firstActiveDay({ ...paused, seasonMonths: [] }, plan.postponedTo);
  ctx.update('preventivePlan', plan.id, { ...positionOf(paused), postponedTo, pauses });
  reviewMachine(ctx, plan.targetId, { planId: plan.id, change });
}

/**
 * Lets no work fall due for a time, which doesn't count against compliance.
 * @param from Its first day: today by default, and never in the past.
 * @param resumesOn The first day after it.
 */
export const pausePlan = command({
  act: phrase('pause a plan'),
  roles: MANAGERS,
  payload: field.shape({
    from: field.date('First day of the pause').nullable(),
    resumesOn: field.date('The day that work resumes').required(),
  }),
  run(ctx, id, { from: typedStart, resumesOn }) {
    const plan = ctx.need('preventivePlan', id);
    const { today } = ctx;
    const from = typedStart ?? today;
    // A pause in the past would wipe overdue work from the record.
    if (from < today) reject('plan.pauseInPast', "A pause can't start in the past");
    if (resumesOn <= from) reject('plan.pauseEndsTooEarly', 'Work must resume after the pause starts');
    const oldestNeeded = plan.scheduledFor && plan.scheduledFor < today ? plan.scheduledFor : today;
    const kept = plan.pauses.filter(
      (pause) => pause.resumesOn > oldestNeeded && (pause.from < from || pause.resumesOn > resumesOn),
    );
    if (kept.length >= MOST_PAUSES)
      reject('plan.tooManyPauses', 'A plan can have at most {max} pauses ahead', { max: MOST_PAUSES });
    setPauses(ctx, plan, [...kept, { from, resumesOn }], PLAN_PAUSED);
  },
});

/**
 * Ends a plan's pause.
 * @param from Names a pause by its first day. Without it, the current one ends.
 */
export const resumePlan = command({
  act: phrase('resume a plan'),
  roles: MANAGERS,
  payload: field.shape({ from: field.date('First day of the pause').nullable() }),
  run(ctx, id, { from }) {
    const plan = ctx.need('preventivePlan', id);
    const { today } = ctx;
    const pauses = plan.pauses.flatMap((pause) => {
      const ends = pause.resumesOn > today && (from ? pause.from === from : pause.from <= today);
      return !ends ? [pause] : pause.from < today ? [{ from: pause.from, resumesOn: today }] : [];
    });
    setPauses(ctx, plan, pauses, PLAN_CHANGED);
  },
});
