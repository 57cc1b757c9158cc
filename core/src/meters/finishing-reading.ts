import { reaction } from '../commands/command';
import { derivedId } from '../values/ids';
import { dateIn } from '../values/zones';
import { readingProblem } from './reading-rules';
import { addReading, READING_ENTITIES, voidReading } from './reading-writes';

/** The reading given when an order is finished joins the meter's log. Reopening takes it out again. */
export const logFinishingReading = reaction('workOrder', (ctx, order, before) => {
  const { targetType, targetId, reading: value } = order;
  const finished = order.status === 'done';
  if (finished === (before?.status === 'done')) return;
  if (!targetId || (targetType !== 'equipment' && targetType !== 'vehicle')) return;
  const meter = { targetType, targetId };
  const id = derivedId('finishing reading', order.id);
  if (!finished) {
    if (ctx.get(READING_ENTITIES[targetType], id)) voidReading(ctx, meter, id);
    return;
  }
  if (value === null || !ctx.get(targetType, targetId)) return;

  const readAt = order.doneAt ?? ctx.now;
  const problem = readingProblem(ctx, meter, value, readAt);
  const { timeZone } = ctx.organisation;
  // Work dated by its day alone may have come before that day's other readings.
  const overtakenThatDay =
    problem?.kind === 'belowEarlier' &&
    readAt < ctx.now &&
    dateIn(problem.neighbourAt, timeZone) === dateIn(readAt, timeZone);
  if (overtakenThatDay) return;
  if (problem?.kind === 'jump')
    ctx.notice = 'The reading is far above the last one. If it is wrong, a manager can reopen the order.';
  addReading(ctx, id, { ...meter, value, readAt, confirmJump: true });
});
