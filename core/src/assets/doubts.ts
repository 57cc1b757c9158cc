import type { Context } from '../commands/context';
import { longDate } from '../language/formats';
import { addMonths, type CalendarDate } from '../values/dates';
import { dateIn } from '../values/zones';
import { movementsOf } from './history';
import type { Asset } from './model';

const LONGEST_LIKELY_LOAN_MONTHS = 60;

export function doubtAcquisition(ctx: Context, assetId: string, acquiredAt: CalendarDate | null | undefined) {
  if (!acquiredAt) return null;
  if (acquiredAt > ctx.today) return `The date acquired, ${longDate(acquiredAt)}, is in the future.`;
  const [first] = movementsOf(ctx, assetId);
  const movedOn = first && dateIn(first.movedAt, ctx.organisation.timeZone);
  return movedOn && movedOn < acquiredAt
    ? `The asset was moved on ${longDate(movedOn)}, before ${longDate(acquiredAt)}.`
    : null;
}

export function doubtMoveDate(ctx: Context, assets: readonly Asset[], typed?: string | null): string | null {
  const movedOn = dateIn(ctx.pastInstant(typed, 'The date of a move'), ctx.organisation.timeZone);
  const early = assets.find(({ acquiredAt }) => acquiredAt && acquiredAt > movedOn);
  return early?.acquiredAt
    ? `${early.tag} was acquired on ${longDate(early.acquiredAt)}, after this move on ${longDate(movedOn)}.`
    : null;
}

export const doubtReturnDate = (ctx: Context, returnBy: CalendarDate | null | undefined): string | null =>
  returnBy && returnBy > addMonths(ctx.today, LONGEST_LIKELY_LOAN_MONTHS)
    ? `The return date, ${longDate(returnBy)}, is more than five years away.`
    : null;
