import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { longDate } from '../../language/formats';
import { coded, phrase, type Message } from '../../language/message';
import { citedReason } from '../../language/reasons';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { recordStatusChange } from '../work-orders/order-writes';
import { lastReversedAt, type Asset, type AssetStatus, type Disposal } from './model';

const DATE_OF_DISPOSAL = phrase('The date of a disposal');

/** When a disposal that is dated so takes effect. */
export const disposalTime = (ctx: Context, date?: CalendarDate | null): Instant =>
  ctx.pastInstant(date, DATE_OF_DISPOSAL);

/** The last time that the books put the asset anywhere, or nothing. */
function lastBookedAt(db: Reader, asset: Asset): Instant {
  const [movedAt, reversedAt] = [db.get('assetMovement', asset.lastMovementId)?.movedAt ?? '', lastReversedAt(asset)];
  return movedAt > reversedAt ? movedAt : reversedAt;
}

/** Why an asset can't be disposed of, or null. `pastDate` is the disposal's day, if that is before today. */
export function disposalObstacle(db: Reader, asset: Asset, timeZone: string, pastDate?: CalendarDate): Message | null {
  if (asset.status === 'disposed') return coded('disposal.already', 'The asset has been disposed of already');
  if (asset.transferId)
    return coded('disposal.inTransit', "An asset in transit can't be disposed of. Receive or recall it first.");
  const bookedAt = lastBookedAt(db, asset);
  const bookedOn = bookedAt && dateIn(bookedAt, timeZone);
  if (!pastDate || pastDate >= bookedOn) return null;
  const params = { date: { date: bookedOn } };
  return bookedAt === lastReversedAt(asset)
    ? coded('disposal.beforeReversal', "A disposal can't be dated before the last was reversed, on {date}", params)
    : coded('disposal.beforeMove', "A disposal can't be dated before the asset's last move, on {date}", params);
}

/** Today's date is no claim about the past: a disposal made offline follows whatever move came before it arrived. */
export const dateIfPast = (date: CalendarDate | null | undefined, today: CalendarDate): CalendarDate | undefined =>
  date && date < today ? date : undefined;

interface Grounds {
  at: Instant;
  reason: string | Message;
  writeOff?: { id: string; number: number | null };
}

/** Takes an asset off the books. The caller has checked `disposalObstacle`. */
export function disposeOf(ctx: Context, asset: Asset, { at, reason, writeOff }: Grounds): void {
  const { id, status, loan, missingSince } = asset;
  const bookedAt = lastBookedAt(ctx, asset);
  const disposedAt = bookedAt > at ? bookedAt : at;
  const step = recordStatusChange(ctx, { parentType: 'asset', parentId: id, from: status, to: 'disposed', reason });
  ctx.update(
    'asset',
    id,
    {
      status: 'disposed',
      disposedAt,
      disposedOn: dateIn(disposedAt, ctx.organisation.timeZone),
      loan: null,
      missingSince: null,
      disposal: { stepId: step.id, writeOffId: writeOff?.id ?? null, loan, missingSince, planIds: [], orderIds: [] },
    },
    { action: 'status', cite: { ...citedReason(reason), ...(writeOff && { writeOffNumber: writeOff.number }) } },
  );
}

/** The step of its timeline that disposed of an asset. One from before disposals were kept has only one such step. */
export const disposalStepOf = (db: Reader, { id, disposal }: Asset) =>
  disposal
    ? db.get('statusChange', disposal.stepId)
    : db.find('statusChange', 'parentId', id).find(({ to }) => to === 'disposed');

const loanToResume = (db: Reader, disposal: Disposal | null) =>
  disposal?.loan && !db.get('unit', disposal.loan.lenderUnitId)?.archivedAt ? disposal.loan : null;

/** Puts a disposed asset back on the books from now on, so that the periods in between stay as they were reported. */
export function putBack(ctx: Context, asset: Asset, reason: string): void {
  const { id, unitId, disposal, disposedAt } = asset;
  if (!disposedAt) reject('disposal.none', '{tag} is not disposed of', { tag: asset.tag });
  const disposing = disposalStepOf(ctx, asset);
  const status = (disposing?.from ?? 'in_use') as AssetStatus;
  const step = recordStatusChange(ctx, { parentType: 'asset', parentId: id, from: 'disposed', to: status, reason });
  const reversal = {
    unitId,
    disposedAt,
    reversedAt: disposedAt > ctx.now ? disposedAt : ctx.now,
    writeOffId: disposal?.writeOffId ?? null,
    disposalStepId: disposing?.id ?? null,
    stepId: step.id,
  };
  ctx.update(
    'asset',
    id,
    {
      status,
      disposedAt: null,
      disposedOn: null,
      loan: loanToResume(ctx, disposal),
      missingSince: disposal?.missingSince ?? null,
      disposal: null,
      reversals: [...(asset.reversals ?? []), reversal],
    },
    { action: 'status', cite: citedReason(reason) },
  );
}

export function doubtDisposalDate(assets: readonly Asset[], date: CalendarDate | null | undefined): string | null {
  const later = date ? assets.find(({ acquiredAt }) => acquiredAt && acquiredAt > date) : undefined;
  return date && later?.acquiredAt
    ? t('{tag} was acquired on {acquiredOn}, after this disposal on {disposedOn}.', {
        tag: later.tag,
        acquiredOn: longDate(later.acquiredAt),
        disposedOn: longDate(date),
      })
    : null;
}
