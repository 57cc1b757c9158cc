import type { Context } from '../../commands/context';
import { longDate } from '../../language/formats';
import { t } from '../../language/translate';
import { addMonths, type CalendarDate } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { movementsOf } from './history';
import type { Asset } from './model';
import { DATE_OF_MOVE } from './perform-move';

const LONGEST_LIKELY_LOAN_MONTHS = 60;

export function doubtAcquisition(ctx: Context, assetId: string, acquiredAt: CalendarDate | null | undefined) {
  if (!acquiredAt) return null;
  if (acquiredAt > ctx.today) return t('The date acquired, {date}, is in the future.', { date: longDate(acquiredAt) });
  const [first] = movementsOf(ctx, assetId);
  const movedOn = first && dateIn(first.movedAt, ctx.organisation.timeZone);
  return movedOn && movedOn < acquiredAt
    ? t('The asset was moved on {movedOn}, before {acquiredOn}.', {
        movedOn: longDate(movedOn),
        acquiredOn: longDate(acquiredAt),
      })
    : null;
}

export function doubtMoveDate(ctx: Context, assets: readonly Asset[], typed?: string | null): string | null {
  const movedOn = dateIn(ctx.pastInstant(typed, DATE_OF_MOVE), ctx.organisation.timeZone);
  const early = assets.find(({ acquiredAt }) => acquiredAt && acquiredAt > movedOn);
  return early?.acquiredAt
    ? t('{tag} was acquired on {acquiredOn}, after this move on {movedOn}.', {
        tag: early.tag,
        acquiredOn: longDate(early.acquiredAt),
        movedOn: longDate(movedOn),
      })
    : null;
}

export const doubtReturnDate = (ctx: Context, returnBy: CalendarDate | null | undefined): string | null =>
  returnBy && returnBy > addMonths(ctx.today, LONGEST_LIKELY_LOAN_MONTHS)
    ? t('The return date, {date}, is more than five years away.', { date: longDate(returnBy) })
    : null;
