import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { t } from '../../language/translate';
import { DAY_MS } from '../../values/dates';
import { isMachineDisposed } from '../preventive/machines';
import { shiftPlans } from '../preventive/meter-changes';
import { machineName } from '../preventive/plan-meter';
import { READING_ENTITIES, readingsOf, type Meter, type Reading } from './meter';
import { readingProblem } from './reading-rules';
import { addReading, showLatest, voidReading } from './reading-writes';
import { replacementsOf, roundMeter, type MeterReplacement } from './replacements';

const SAME_FIGURE = 0.01;
const UNHEARD_OF_DAYS = 30;

type Figures = Omit<MeterReplacement, 'at'>;

/**
 * Two people may report one replacement. The second report is then older than the first, or its figure lies near the
 * old meter's last and is out of the new one's reach.
 */
function isReported(
  ctx: Context,
  meter: Meter,
  latest: MeterReplacement | undefined,
  { final, start }: Figures,
): boolean {
  if (!latest) return false;
  if (latest.at > ctx.now) return true;
  const isOfOldMeter = Math.abs(final - latest.final) <= latest.final * SAME_FIGURE;
  const isRecent = Date.parse(ctx.now) - Date.parse(latest.at) < UNHEARD_OF_DAYS * DAY_MS;
  const isUnused = readingsOf(ctx, meter).at(-1)?.bound === 'start';
  const isOutOfReach = readingProblem(ctx, meter, final, ctx.now) !== null;
  return isOfOldMeter && isRecent && (isOutOfReach || (isUnused && final === latest.final && start === latest.start));
}

/** Logs the old meter's last reading and the new one's first, and moves the plans' readings to the new one. */
export function replaceMeter(ctx: Context, meter: Meter, { final, start }: Figures): void {
  const { targetType, targetId } = meter;
  const machine = ctx.need(targetType, targetId);
  if (isMachineDisposed(ctx, machine))
    reject('order.targetDisposed', '{name} has been disposed of', { name: machineName(machine) });
  const known = replacementsOf(machine);
  if (isReported(ctx, meter, known.at(-1), { final, start }))
    reject('meter.alreadyReplaced', 'This meter has already been replaced. Add a reading of the new one instead.');
  // A change that was made offline may be older than readings which others have taken from the old meter.
  const lastReadAt = readingsOf(ctx, meter).at(-1)?.readAt ?? '';
  const at = lastReadAt > ctx.now ? lastReadAt : ctx.now;
  const log = (value: number, part: keyof Figures) =>
    addReading(ctx, ctx.newId(READING_ENTITIES[targetType], part), { ...meter, value, readAt: at, confirmJump: true });

  log(final, 'final');
  const shown = targetType === 'vehicle' ? { odometerKm: start } : { hours: start };
  ctx.update(targetType, targetId, { ...shown, meterReplacements: [...known, { at, final, start }] });
  shiftPlans(ctx, meter, roundMeter(start - final));
  log(start, 'start');
}

export function replacementDoubt(ctx: Context, meter: Meter, final: number): string | null {
  const problem = readingProblem(ctx, meter, final, ctx.now);
  return problem && t(problem.message);
}

function undoReplacement(ctx: Context, meter: Meter, reading: Reading): void {
  const { targetType, targetId } = meter;
  const known = replacementsOf(ctx.need(targetType, targetId));
  const undone = known.at(-1);
  if (!undone || readingsOf(ctx, meter).at(-1)?.id !== reading.id)
    reject('meter.readSince', "Void the new meter's later readings first");
  ctx.needPast('planOccurrence', undone.at);
  shiftPlans(ctx, meter, roundMeter(undone.final - undone.start), known.length);
  ctx.remove(READING_ENTITIES[targetType], reading.id);
  ctx.update(targetType, targetId, { meterReplacements: known.slice(0, -1) });
  showLatest(ctx, meter);
}

/** Voiding a new meter's first reading undoes the replacement. The old meter's last then stands as any other. */
export function voidOrUndo(ctx: Context, meter: Meter, id: string): void {
  const reading = readingsOf(ctx, meter).find((each) => each.id === id);
  if (reading?.bound === 'start') undoReplacement(ctx, meter, reading);
  else voidReading(ctx, meter, id);
}
