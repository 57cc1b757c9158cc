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
import type { Asset, AssetStatus, Disposal, Reversal } from './model';

const DATE_OF_DISPOSAL = phrase('The date of a disposal');

/** When a disposal that is dated so takes effect. */
export const disposalTime = (ctx: Context, date?: CalendarDate | null): Instant =>
  ctx.pastInstant(date, DATE_OF_DISPOSAL);

const lastMovedAt = (db: Reader, asset: Asset): Instant => db.get('assetMovement', asset.lastMovementId)?.movedAt ?? '';

const laterOf = (a: Instant, b: Instant): Instant => (a > b ? a : b);

/** Why an asset can't be disposed of, or null. `pastDate` is the disposal's day, if that is before today. */
export function disposalObstacle(db: Reader, asset: Asset, timeZone: string, pastDate?: CalendarDate): Message | null {
  if (asset.status === 'disposed') return coded('disposal.already', 'The asset has been disposed of already');
  if (asset.transferId)
    return coded('disposal.inTransit', "An asset in transit can't be disposed of. Receive or recall it first.");
  const movedAt = lastMovedAt(db, asset);
  const movedOn = movedAt && dateIn(movedAt, timeZone);
  if (!pastDate || pastDate >= movedOn) return null;
  return coded('disposal.beforeMove', "A disposal can't be dated before the asset's last move, on {date}", {
    date: { date: movedOn },
  });
}

/** Today's date is no claim about the past: a disposal made offline follows whatever move came before it arrived. */
export const dateIfPast = (date: CalendarDate | null | undefined, today: CalendarDate): CalendarDate | undefined =>
  date && date < today ? date : undefined;

interface Grounds {
  at: Instant;
  reason: string | Message;
  writeOff?: { id: string; number: number | null };
}

/** A disposal that is made again with an earlier date takes the reversal back with it, so that none overlaps another. */
const reversedBy = (at: Instant, reversal: Reversal): Reversal =>
  reversal.reversedAt > at ? { ...reversal, reversedAt: laterOf(at, reversal.disposedAt) } : reversal;

/** Takes an asset off the books. The caller has checked `disposalObstacle`. */
export function disposeOf(ctx: Context, asset: Asset, { at, reason, writeOff }: Grounds): void {
  const { id, status, loan, missingSince } = asset;
  const disposedAt = laterOf(at, lastMovedAt(ctx, asset));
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
      reversals: asset.reversals?.map((reversal) => reversedBy(disposedAt, reversal)),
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

/** A count may have come across it while it was written off. */
const stillMissingSince = ({ disposal, lastSeenAt }: Asset): Instant | null =>
  disposal?.missingSince && disposal.missingSince > (lastSeenAt ?? '') ? disposal.missingSince : null;

/** Puts a disposed asset back on the books from now on, so that the periods in between stay as they were reported. */
export function putBack(ctx: Context, asset: Asset, reason: string | Message): void {
  const { id, unitId, disposal, disposedAt } = asset;
  if (!disposedAt) reject('disposal.none', '{tag} is not disposed of', { tag: asset.tag });
  const disposing = disposalStepOf(ctx, asset);
  const status = (disposing?.from ?? 'in_use') as AssetStatus;
  const step = recordStatusChange(ctx, { parentType: 'asset', parentId: id, from: 'disposed', to: status, reason });
  const reversal = {
    unitId,
    disposedAt,
    reversedAt: laterOf(disposedAt, ctx.now),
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
      missingSince: stillMissingSince(asset),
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
