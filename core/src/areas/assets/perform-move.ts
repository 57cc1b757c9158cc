import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase, type Message } from '../../language/message';
import { citedReason, storedReason } from '../../language/reasons';
import type { Reader } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import { dateIn } from '../../values/zones';
import { changeCustody, stillServing } from '../custody/chains';
import { unitName } from '../organisation/names';
import { spellRoom } from '../rooms/spelling';
import { lastReversedAt, type Asset, type AssetMovement, type Loan, type Transfer } from './model';
import { checkMoveRules } from './move-rules';

export const DATE_OF_MOVE = phrase('The date of a move');

export interface Move {
  toUnitId: string;
  reason: string | Message;
  /** The new room. Without one the old room is cleared, and a loan that comes home gets its own back. */
  location?: string | null;
  /** Who answers for it from now on. Without one, the head of the new unit does. */
  custodianId?: string | null;
  /** A date or time, only if a person typed one. */
  movedAt?: string | null;
  returnBy?: CalendarDate | null;
  stocktakeId?: string;
  transfer?: Pick<Transfer, 'id' | 'number' | 'createdAt' | 'keepRooms'>;
  /** The destination confirms a transfer, which met the organisation's rules when it was sent. */
  received?: true;
  reverses?: AssetMovement;
  /** It was made for good, by someone who did not know of the loan that the asset is now on. */
  endsLoan?: boolean;
}

/** Why an asset can't go to this unit, or anywhere if none is named. Null if it can. */
export function moveObstacle(db: Reader, asset: Asset, toUnitId?: string | null): Message | null {
  if (asset.status === 'disposed') return coded('asset.disposed', "A disposed asset can't be moved");
  if (asset.transferId)
    return coded('asset.inTransit', 'The asset is in transit to {unit}', { unit: unitName(db, asset.transitToUnitId) });
  return asset.unitId === toUnitId
    ? coded('asset.alreadyThere', 'The asset is already in {unit}', { unit: unitName(db, toUnitId) })
    : null;
}

/** One checked move, for any command that moves an asset. It refuses the op if the move isn't allowed. */
export function performMove(ctx: Context, asset: Asset, move: Move): AssetMovement {
  const obstacle = moveObstacle(ctx, asset, move.toUnitId);
  if (obstacle) reject(obstacle);
  if (!ctx.worksIn(asset.unitId)) reject('asset.notYoursToMove', 'Only the unit that holds an asset can move it');
  const movement = writeMove(ctx, asset, move);
  // Checked last, so that the server loads the unit together with what the move reads.
  ctx.needOpenUnit(move.toUnitId);
  if (move.returnBy) checkReturnDate(ctx, move.returnBy, movement.movedAt);
  return movement;
}

export function checkReturnDate(ctx: Context, returnBy: CalendarDate, lentAt: Instant): void {
  if (returnBy < dateIn(lentAt, ctx.organisation.timeZone))
    reject('loan.returnBeforeMove', "The return date can't be before the move");
}

/** A move follows the one before it, and never falls in a time that the asset was off the books. */
function timeOfMove(ctx: Context, typed: Move['movedAt'], asset: Asset, last: AssetMovement | undefined): Instant {
  const movedAt = ctx.pastInstant(typed, DATE_OF_MOVE);
  const reversedAt = lastReversedAt(asset);
  const earliest = last && last.movedAt > reversedAt ? last.movedAt : reversedAt;
  if (movedAt >= earliest) return movedAt;
  const { timeZone } = ctx.organisation;
  const date = { date: dateIn(earliest, timeZone) };
  if (typed && dateIn(movedAt, timeZone) < date.date) {
    if (earliest === reversedAt)
      reject('move.beforeReversal', "A move can't be dated before the disposal was reversed, on {date}", { date });
    reject('move.beforePrevious', "A move can't be dated before the previous one, on {date}", { date });
  }
  return earliest;
}

/** A loan lasts until the asset is back with its lender, whichever units it passes through. */
function loanAfter({ loan, unitId, location }: Asset, { toUnitId, returnBy, reverses, endsLoan }: Move): Loan | null {
  if (reverses) return reverses.priorLoan;
  if (endsLoan) return null;
  if (loan && loan.lenderUnitId !== toUnitId) return returnBy ? { ...loan, returnBy } : loan;
  return returnBy ? { lenderUnitId: unitId, lenderLocation: location, returnBy } : null;
}

function roomAfter(ctx: Context, asset: Asset, move: Move, last: AssetMovement | undefined): string | null {
  const { toUnitId, location, reverses, transfer } = move;
  const comesHome = !reverses && asset.loan?.lenderUnitId === toUnitId;
  return (
    (transfer?.keepRooms ? spellRoom(ctx, toUnitId, asset.location) : null) ??
    spellRoom(ctx, toUnitId, location, (reverses ?? transfer)?.createdAt) ??
    (comesHome ? spellRoom(ctx, toUnitId, asset.loan?.lenderLocation, last?.createdAt) : null)
  );
}

/** Adds the next link to an asset's chain. The organisation's rules are held here; the rest is for the caller to check. */
export function writeMove(ctx: Context, asset: Asset, move: Move): AssetMovement {
  const { toUnitId, transfer, stocktakeId } = move;
  const last = ctx.get('assetMovement', asset.lastMovementId);
  if (!move.received) checkMoveRules(ctx, { withReceipt: false });
  const location = roomAfter(ctx, asset, move, last);
  const reason = storedReason(move.reason);
  const movement = ctx.create('assetMovement', ctx.newId('assetMovement', asset.id), {
    assetId: asset.id,
    step: (last?.step ?? 0) + 1,
    fromUnitId: asset.unitId,
    toUnitId,
    fromLocation: asset.location,
    toLocation: location,
    ...reason,
    userId: ctx.actor.id,
    movedAt: timeOfMove(ctx, move.movedAt, asset, last),
    transferId: transfer?.id ?? null,
    transferNumber: transfer?.number ?? null,
    stocktakeId: stocktakeId ?? null,
    reversesId: move.reverses?.id ?? null,
    returnBy: move.returnBy ?? null,
    priorLoan: asset.loan,
    priorCustodianId: asset.custodianId,
    assetVersion: asset.version + 1,
  });
  ctx.update(
    'asset',
    asset.id,
    {
      unitId: toUnitId,
      location,
      lastMovementId: movement.id,
      transferId: null,
      transitToUnitId: null,
      loan: loanAfter(asset, move),
    },
    {
      action: 'move',
      cite: {
        ...citedReason(move.reason),
        ...(transfer && { transferNumber: transfer.number }),
        ...(stocktakeId && { stocktakeId }),
      },
    },
  );
  const custodianId = stillServing(ctx, move.reverses ? move.reverses.priorCustodianId : move.custodianId);
  changeCustody(ctx, asset, custodianId, { at: movement.movedAt, movementId: movement.id });
  return movement;
}
