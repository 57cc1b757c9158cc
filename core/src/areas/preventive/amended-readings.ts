import type { Context } from '../../commands/context';
import { sentences } from '../../language/joined';
import { coded } from '../../language/message';
import type { CalendarDate, Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { figureTaken, shownAt, type Amendment } from '../meters/amendment';
import { meterAmount, type Logged, type Meter } from '../meters/meter';
import { biggestFirst, isSettledBy, turnAt } from './covering';
import { missedByChanges } from './ledger';
import type { PlanOccurrence, PlanPosition, PreventivePlan } from './model';
import { openOccurrenceOf, plansOn } from './occurrences';
import { firstActiveDay, lastDayOnTime } from './plan-calendar';
import { originalDueDate } from './plan-due';
import { dueMeterOf, lastMeterOf, machineOf, meterInterval, meterMark } from './plan-meter';
import { afterSkip, afterWork, positionOf, withDueMeter } from './plan-position';
import { reviewPlan } from './review';
import { isOnTime, settleCovered } from './settle';
import { workCalendarOf } from '../calendar/work-calendar';
import { meterShift, onMeterOfThen, roundMeter } from '../meters/replacements';
import { shiftedFigures } from './meter-changes';
import { compareKeys } from '../../values/text';

const WRONG_READING = coded('plan.wrongReading', 'The reading that opened it was wrong');

type SettledLine = PlanOccurrence & { positionBefore: PlanPosition; settledAt: Instant };

/** The plan at one point of its past: as it stood, and as it would have stood with the right readings. */
interface Both {
  was: PreventivePlan;
  is: PreventivePlan;
  /** When it came to stand there. */
  since: Instant;
}

const at = (plan: PreventivePlan, position: PlanPosition): PreventivePlan => ({
  ...plan,
  ...positionOf(position),
  active: true,
  meterReachedOn: null,
});

const shiftOf = (ctx: Context, line: PlanOccurrence): number => meterShift(machineOf(ctx, line), line.meterNumber);

/** The log counts as the present meter does, so the replay must too. */
const withPresentFigures = (ctx: Context, line: PlanOccurrence): PlanOccurrence => ({
  ...line,
  ...shiftedFigures(line, shiftOf(ctx, line)),
});

/** The services that were settled while the wrong figure stood, and all since, oldest first. */
function linesToReplay(ctx: Context, plan: PreventivePlan, { readAt, wrong }: Amendment): SettledLine[] {
  const lines = ctx
    .find('planOccurrence', 'targetId', plan.targetId)
    .flatMap((line) => (line.planId === plan.id ? withPresentFigures(ctx, line) : []))
    .filter((line): line is SettledLine => !!line.positionBefore)
    .sort((a, b) => a.occurrence - b.occurrence);
  const first = lines.findIndex(
    ({ settledAt, reading }) => settledAt >= readAt || (wrong !== null && reading === wrong),
  );
  return first < 0 ? [] : lines.slice(first);
}

/** A plan that was set up to count from the wrong figure counts from the right one. */
function withRightStart(plan: PreventivePlan, amendment: Amendment): PreventivePlan {
  const [due, interval, last] = [dueMeterOf(plan), meterInterval(plan), lastMeterOf(plan)];
  if (due === null || interval === null) return plan;
  const start = last ?? roundMeter(due - interval);
  const right = figureTaken(amendment, start, last === null ? plan.createdAt : (plan.lastDoneAt ?? ''));
  if (right === start) return plan;
  const restarted = {
    ...plan,
    lastDoneKm: plan.lastDoneKm === null ? null : right,
    lastDoneHours: plan.lastDoneHours === null ? null : right,
  };
  return due === roundMeter(start + interval) ? withDueMeter(restarted, right + interval) : restarted;
}

/** The day on which the meter reached the due reading, or undefined if the amendment makes no difference to it. */
function reachedAnew(ctx: Context, { was, is, since }: Both, { before, after }: Amendment, until?: Instant) {
  const reachedOn = (plan: PreventivePlan, log: readonly Logged[]): CalendarDate | null => {
    const first = log.find(({ value }) => value >= (dueMeterOf(plan) ?? Infinity));
    if (!first || (until && first.readAt >= until)) return null;
    return firstActiveDay(plan, dateIn(first.readAt > since ? first.readAt : since, ctx.organisation.timeZone));
  };
  const day = reachedOn(is, after);
  return day === reachedOn(was, before) ? undefined : day;
}

/** Judges a settled service again, and gives where it left the plan, both ways. */
function replayLine(ctx: Context, line: SettledLine, both: Both, amendment: Amendment): Both {
  const { was, is } = both;
  const { settledAt } = line;
  const on = dateIn(settledAt, ctx.organisation.timeZone);
  const covering = ctx.get('planOccurrence', line.settledWithId);
  const visit = covering && withPresentFigures(ctx, covering);
  const kind = line.outcome === 'done' ? 'done' : line.settledWithId ? 'covered' : 'skipped';
  const oldMeter = line.reading ?? shownAt(amendment.before, settledAt);
  const meter =
    line.reading === null ? shownAt(amendment.after, settledAt) : figureTaken(amendment, oldMeter, settledAt);

  const big = visit?.positionBefore && ctx.get('preventivePlan', visit.planId);
  const calledFor = (plan: PreventivePlan, reading: number): boolean => {
    const turn = turnAt(plan, reading, on);
    return big && visit.positionBefore
      ? isSettledBy(turn, turnAt(at(big, visit.positionBefore), reading, on))
      : turn.pressing;
  };
  const counted = line.outcome !== 'withdrawn';
  const counts = kind === 'done' || calledFor(is, meter) || (counted && !calledFor(was, oldMeter));

  const reached = reachedAnew(ctx, both, amendment, settledAt);
  const meterReachedOn = reached === undefined ? line.meterReachedOn : reached;
  const redated = is.nextDueAt !== was.nextDueAt;
  const limits = {
    onTimeUntil: redated ? is.nextDueAt && lastDayOnTime(is, is.nextDueAt) : line.onTimeUntil,
    onTimeMeter: dueMeterOf(is) === dueMeterOf(was) ? line.onTimeMeter : meterMark(is, 1),
  };
  // 0.1.0 let a plan wait past its limit, and counted it as on time.
  const excused = line.onTime === true && !isOnTime(line, on, oldMeter);
  ctx.update('planOccurrence', line.id, {
    outcome: counts ? kind : 'withdrawn',
    dueOn: redated || reached !== undefined ? (originalDueDate({ ...is, meterReachedOn }) ?? on) : line.dueOn,
    meterReachedOn,
    onTime: kind === 'skipped' ? null : excused || isOnTime(limits, on, meter),
    onTimeUntil: limits.onTimeUntil,
    ...shiftedFigures(
      { ...limits, reading: line.reading === null ? null : meter, dueMeter: dueMeterOf(is), positionBefore: is },
      -shiftOf(ctx, line),
    ),
  });

  const calendar = workCalendarOf(ctx);
  const moved = (plan: PreventivePlan, reading: number) =>
    kind === 'skipped'
      ? afterSkip(plan, reading, on, calendar)
      : afterWork(plan, { at: settledAt, on, reading }, calendar);
  return { was: counted ? moved(was, oldMeter) : was, is: counts ? moved(is, meter) : is, since: settledAt };
}

/** Where the plan next stood. What a manager typed in between stays; what followed from the service is put right. */
function carriedTo(stood: PreventivePlan, { was, is, since }: Both): Both {
  const fields = Object.keys(positionOf(stood)) as (keyof PlanPosition)[];
  const right = fields.filter((name) => stood[name] === was[name]).map((name) => [name, is[name]]);
  return { was: stood, is: { ...stood, ...Object.fromEntries(right) }, since };
}

function replayPlan(ctx: Context, plan: PreventivePlan, amendment: Amendment): void {
  const lines = linesToReplay(ctx, plan, amendment);
  const stoodBefore = (place: number) => at(plan, lines[place]?.positionBefore ?? plan);
  const was = stoodBefore(0);
  const since = was.lastDoneAt && was.lastDoneAt > plan.createdAt ? was.lastDoneAt : plan.createdAt;
  const now = lines.reduce(
    (both, line, place) => carriedTo(stoodBefore(place + 1), replayLine(ctx, line, both, amendment)),
    { was, is: withRightStart(was, amendment), since },
  );

  // A reading that was only added lowers nothing.
  const missed = plan.countsFrom && amendment.wrong !== null ? missedByChanges(ctx, plan) : [];
  for (const { id, dueOn, meterReachedOn, dueMeter, settledAt } of missed.map((line) =>
    withPresentFigures(ctx, line),
  )) {
    const neverDue = dueOn === meterReachedOn && shownAt(amendment.after, settledAt ?? '') < (dueMeter ?? 0);
    if (neverDue) ctx.remove('planOccurrence', id);
  }
  const meterReachedOn = reachedAnew(ctx, now, amendment);
  // It counted from the meter's only reading, which is gone.
  const awaitsReading = (amendment.after.length === 0 && dueMeterOf(now.is) !== dueMeterOf(plan)) || undefined;
  const amended = ctx.update('preventivePlan', plan.id, { ...positionOf(now.is), meterReachedOn, awaitsReading });
  const open = meterReachedOn !== undefined && openOccurrenceOf(ctx, amended);
  if (open) ctx.update('planOccurrence', open.id, { meterReachedOn, dueOn: originalDueDate(amended) });
}

/** A bigger service that left the plan alone, only because a wrong figure had put it far off, settles it after all. */
function coverAnew(ctx: Context, plan: PreventivePlan, amendment: Amendment): void {
  const lastTurn = linesToReplay(ctx, plan, amendment).at(-1)?.settledAt ?? plan.createdAt;
  const visits = plansOn(ctx, plan.targetId)
    .filter(({ coversPlanIds }) => coversPlanIds.includes(plan.id))
    .flatMap((big) => linesToReplay(ctx, big, amendment).map((visit) => ({ big, visit })))
    // A plan that was briefed anew since may not have covered this one then.
    .filter(
      ({ big, visit }) =>
        visit.onTime !== null && visit.settledAt > lastTurn && visit.settledAt >= (big.briefChangedAt ?? ''),
    )
    .sort((a, b) => compareKeys(a.visit.settledAt, b.visit.settledAt));
  for (const { big, visit } of visits) {
    const { settledAt, settledBy, unitId } = visit;
    const reading = visit.reading ?? shownAt(amendment.after, settledAt);
    const turn = turnAt(at(big, visit.positionBefore), reading, dateIn(settledAt, ctx.organisation.timeZone));
    const service = {
      at: settledAt,
      by: settledBy ?? ctx.actor.id,
      unitId,
      reading: onMeterOfThen(machineOf(ctx, plan), reading, settledAt),
    };
    settleCovered(ctx, plan.id, { visit, big: turn, reading }, service, new Set([big.id]));
  }
}

/** Leaves the machine's plans, and its services since the reading, as if its log had always been the amended one. */
export function amendPlans(ctx: Context, meter: Meter, amendment: Amendment): void {
  const plans = biggestFirst(plansOn(ctx, meter.targetId));
  for (const plan of plans) replayPlan(ctx, plan, amendment);
  const amended = (plan: PreventivePlan) => ctx.get('preventivePlan', plan.id) ?? plan;
  for (const plan of plans)
    if (dueMeterOf(amended(plan)) !== dueMeterOf(plan)) coverAnew(ctx, amended(plan), amendment);
  for (const before of plans) {
    const plan = amended(before);
    const due = dueMeterOf(plan);
    if (due !== null && due !== dueMeterOf(before)) {
      const told = coded('plan.redated', '{title} went by the wrong reading, and is now due at {due}.', {
        title: plan.title,
        due: meterAmount(plan.targetType, due),
      });
      ctx.notice = sentences(ctx.notice, told);
    }
    reviewPlan(ctx, plan, due !== null && amendment.wrong !== null ? WRONG_READING : undefined);
  }
}
