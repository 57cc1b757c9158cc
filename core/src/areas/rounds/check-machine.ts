import type { InferType } from 'yup';
import { command } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS } from '../../records/roles';
import * as field from '../../values/fields';
import { answerId, judge } from '../checklists/answers';
import { openCorrective, withdrawCorrective } from '../checklists/corrective-order';
import { givenAnswer, putAnswer, stepAnswered } from '../checklists/give-answer';
import type { ChecklistAnswer } from '../checklists/model';
import { checklistObstacle, stepsOfOrder } from '../checklists/order-checklist';
import { HIGHEST_READING } from '../meters/reading-fields';
import { readingProblem } from '../meters/reading-rules';
import type { PreventivePlan } from '../preventive/model';
import { planOrderId } from '../preventive/occurrences';
import { openPlan } from '../preventive/steer-plan';
import { needHeldOrder } from '../work-orders/late-work';
import type { WorkOrder } from '../work-orders/model';
import { stopIdOf, stopIdOfOrder, type JobKey, type RoundStop } from './model';

export const occurrenceField = field.whole('Occurrence', 0, 1e9).required();

const CHECKED_FIRST = coded(
  'round.checkedFirst',
  'A colleague had already checked this machine, so their answers stand. Any fault that you found has its corrective order.',
);

function putStop(ctx: Context, job: JobKey, found: Pick<RoundStop, 'outcome' | 'workOrderId' | 'reading'>): void {
  // The plan may have been deleted while the author was offline.
  const { targetType, targetId } = ctx.source.get('preventivePlan', job.planId) as unknown as PreventivePlan;
  const stop = { ...job, targetType, targetId, ...found, userId: ctx.actor.id, at: ctx.now, roundId: null };
  if (!ctx.revive('roundStop', stopIdOf(job), stop)) ctx.create('roundStop', stopIdOf(job), stop);
}

/** The job is finished, or a colleague has checked its machine. */
function isSpokenFor(ctx: Context, order: WorkOrder): boolean {
  const stop = ctx.get('roundStop', stopIdOfOrder(order.id));
  return order.status === 'done' || (stop?.outcome === 'checked' && stop.userId !== ctx.actor.id);
}

/** Takes back the corrective order that the author opened beside someone else's answer. */
function withdrawOwnFault(ctx: Context, order: WorkOrder, stepId: string, standing?: ChecklistAnswer): void {
  if (standing?.failed || ctx.get('workOrder', standing?.correctiveOrderId)?.createdBy !== ctx.actor.id) return;
  if (standing)
    ctx.update('checklistAnswer', standing.id, { correctiveOrderId: withdrawCorrective(ctx, order, stepId) });
}

/** The first check of a machine stands, and so does a colleague's failure. A fault is never lost to either. */
function answerInRound(ctx: Context, order: WorkOrder, given: InferType<typeof givenAnswer>, second: boolean): void {
  const step = stepAnswered(ctx, order, given.stepId, given.step);
  const standing = ctx.get('checklistAnswer', answerId(order.id, step.id));
  const stands = standing && (second || (standing.failed && standing.userId !== ctx.actor.id));
  if (!stands) return putAnswer(ctx, order, step, given);
  const verdict = given.value === null ? undefined : judge(step, given.value);
  if (!verdict?.failed) return withdrawOwnFault(ctx, order, step.id, standing);
  if (standing.correctiveOrderId) return;
  const correctiveOrderId = openCorrective(ctx, order, step, verdict, given.note?.trim() || null);
  ctx.update('checklistAnswer', standing.id, { correctiveOrderId });
}

/** Why the meter can't have stood at this reading then. A jump is asked about on the screen. */
export function readingObstacle(ctx: Context, { targetType, targetId }: WorkOrder, reading: number | null, at: string) {
  if (reading === null || !targetId || (targetType !== 'equipment' && targetType !== 'vehicle')) return undefined;
  if (targetType === 'vehicle' && !Number.isInteger(reading))
    return coded('reading.notWhole', 'An odometer reading must be a whole number');
  const problem = readingProblem(ctx, { targetType, targetId }, reading, at);
  return problem && problem.kind !== 'jump' ? problem.message : undefined;
}

/**
 * Answers the steps of a plan's job in a round, and marks its machine as checked unless `partly` is set. It opens the
 * order if need be, which `round create` then finishes. Anyone who works in the unit may do it, whoever has the job.
 */
export const checkMachine = command({
  act: phrase('check a machine in a round'),
  roles: MAINTAINERS,
  payload: field.shape({
    occurrence: occurrenceField,
    answers: field.list('Answers', givenAnswer.required(), 500),
    reading: field.decimal('Reading', 0, HIGHEST_READING).nullable(),
    partly: field.flag('More answers follow'),
  }),
  run(ctx, planId, { occurrence, answers = [], reading = null, partly }) {
    openPlan.run(ctx, planId, { occurrence, starting: true });
    const { order } = needHeldOrder(ctx, planOrderId(planId, occurrence));
    const second = isSpokenFor(ctx, order);
    for (const given of answers) answerInRound(ctx, order, given, second);
    if (partly) return;
    if (second) return void (ctx.notice = CHECKED_FIRST);

    const wrongReading = readingObstacle(ctx, order, reading, ctx.now);
    if (wrongReading) reject(wrongReading);
    // The plan may have gained a step that the author's device never showed. Their answers are kept.
    const obstacle = checklistObstacle(ctx, order);
    if (obstacle) ctx.notice = obstacle;
    else putStop(ctx, { planId, occurrence }, { outcome: 'checked', workOrderId: order.id, reading });
  },
});

/** Notes that a round did not find the plan's machine. Its job stays due. */
export const markNotFound = command({
  act: phrase('mark a machine as not found'),
  roles: MAINTAINERS,
  payload: field.shape({ occurrence: occurrenceField }),
  run(ctx, planId, { occurrence }) {
    const job = { planId, occurrence };
    const stop = ctx.get('roundStop', stopIdOf(job));
    // A colleague may have found it meanwhile, or it may have gone from the author's units.
    const plan = ctx.get('preventivePlan', planId);
    if (plan?.occurrence !== occurrence || !ctx.sees('preventivePlan', plan) || stop?.outcome === 'checked') return;
    putStop(ctx, job, { outcome: 'notFound', workOrderId: null, reading: null });
  },
});

/** Takes back the author's own check with its answers, or a "not found", until the round is finished. */
export const uncheckMachine = command({
  act: phrase('take back a check in a round'),
  roles: MAINTAINERS,
  payload: field.shape({ occurrence: occurrenceField }),
  run(ctx, planId, { occurrence }) {
    const stop = ctx.get('roundStop', stopIdOf({ planId, occurrence }));
    if (stop?.outcome === 'notFound') return ctx.remove('roundStop', ctx.need('roundStop', stop.id).id);
    const orderId = planOrderId(planId, occurrence);
    if (!ctx.source.get('workOrder', orderId)) return;

    const { order } = needHeldOrder(ctx, orderId);
    const second = isSpokenFor(ctx, order);
    for (const step of stepsOfOrder(ctx, order)) {
      const standing = ctx.get('checklistAnswer', answerId(orderId, step.id));
      if (!second && standing?.userId === ctx.actor.id) putAnswer(ctx, order, step, { value: null });
      else withdrawOwnFault(ctx, order, step.id, standing);
    }
    if (stop && !second) ctx.remove('roundStop', stop.id);
    if (order.status === 'done' && order.assigneeId === ctx.actor.id)
      ctx.notice = coded(
        'round.finishedMeanwhile',
        'A colleague had finished the round with your check in it. A manager can reopen the order.',
      );
  },
});
