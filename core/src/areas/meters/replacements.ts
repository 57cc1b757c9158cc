import { toInstant, type Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';

/** The fitting of a new meter: what the old one showed last, and what the new one showed first. */
export interface MeterReplacement {
  at: Instant;
  final: number;
  start: number;
}

/** A machine's meters are numbered from 0, in the order in which they were fitted. */
type Metered = { meterReplacements?: readonly MeterReplacement[] | null } | undefined;

/** Hours have decimals, and 0.1 + 0.2 must still reach 0.3. */
export const roundMeter = (value: number): number => Math.round(value * 1000) / 1000;

export const replacementsOf = (machine: Metered): readonly MeterReplacement[] => machine?.meterReplacements ?? [];

export const presentMeterNumber = (machine: Metered): number => replacementsOf(machine).length;

export const meterNumberAt = (machine: Metered, at: Instant): number =>
  replacementsOf(machine).filter((replacement) => replacement.at <= at).length;

/** What to add to a figure of one of the machine's meters, to have the same moment on another: by default its present one. */
export function meterShift(machine: Metered, from: number, to = presentMeterNumber(machine)): number {
  if (from > to) return -meterShift(machine, to, from);
  return roundMeter(
    replacementsOf(machine)
      .slice(from, to)
      .reduce((shift, { final, start }) => shift + start - final, 0),
  );
}

export const shifted = <Figure extends number | null>(figure: Figure, by: number): Figure =>
  (figure === null || by === 0 ? figure : roundMeter(figure + by)) as Figure;

/** A figure that was read at some time, as the present meter counts. One of an earlier meter may come out negative. */
export const onPresentMeter = <Figure extends number | null>(machine: Metered, figure: Figure, at: Instant): Figure =>
  shifted(figure, meterShift(machine, meterNumberAt(machine, at)));

/** The reverse: what the meter of that time showed. */
export const onMeterOfThen = <Figure extends number | null>(machine: Metered, figure: Figure, at: Instant): Figure =>
  shifted(figure, -meterShift(machine, meterNumberAt(machine, at)));

/**
 * A figure that is dated by its day alone, on which the meter was replaced, is the old meter's if it lies nearer to
 * that one's last. Gives a time just before the replacement then, and otherwise undefined.
 */
export function timeOnOldMeter(
  machine: Metered,
  typedDate: string | null | undefined,
  figure: number | null | undefined,
  timeZone: string,
): Instant | undefined {
  if (figure == null) return undefined;
  const replacement = replacementsOf(machine).find(
    ({ at, final, start }) =>
      dateIn(at, timeZone) === typedDate && figure <= final && final - figure < Math.abs(figure - start),
  );
  return replacement && toInstant(Date.parse(replacement.at) - 1);
}
