import type { Context } from '../../commands/context';
import { conflict } from '../../commands/refusal';
import { coded } from '../../language/message';
import { unitName } from '../organisation/names';
import { assetLabel } from './codes';
import { movementsOf } from './history';
import type { Asset } from './model';

/** Whether the asset has left this unit of the actor's, so that they knew it although they can't see it now. */
export const hasLeftOwnUnit = (ctx: Context, assetId: string, unitId: string): boolean =>
  ctx.worksIn(unitId) && ctx.find('assetMovement', 'assetId', assetId).some(({ fromUnitId }) => fromUnitId === unitId);

/** Explains a change to an asset that its author has lost sight of, which would otherwise be "not found". */
export function conflictIfMovedAway(ctx: Context, assetId: string, change: 'move' | 'edit'): void {
  const asset = ctx.get('asset', assetId);
  if (!asset || ctx.sees('asset', asset)) return;
  if (ctx.actor.unitIds.some((unitId) => hasLeftOwnUnit(ctx, assetId, unitId))) {
    conflict(
      'asset.movedOutOfSight',
      'Someone else has moved {tag} out of your units, so your {change, select, move {move} other {edit}} was not recorded',
      { tag: asset.tag, change },
    );
  }
}

/** Whether someone else moved the asset after this op was made. */
export function isOvertaken(ctx: Context, { lastMovementId }: Asset): boolean {
  const last = ctx.get('assetMovement', lastMovementId);
  return !!last && last.userId !== ctx.actor.id && last.createdAt > ctx.now;
}

/** Whether this edit was made without knowing of the asset's last move. */
export function missedLastMove(ctx: Context, asset: Asset): boolean {
  const last = ctx.get('assetMovement', asset.lastMovementId);
  if (!last || last.userId === ctx.actor.id) return false;
  return isOvertaken(ctx, asset) || (last.assetVersion ?? 0) > (ctx.baseVersion ?? Infinity);
}

/** Whether the asset was lent only by moves that someone who last saw it in this unit has missed. */
export function wasLentUnseen(ctx: Context, { id, loan }: Asset, fromUnitId: string): boolean {
  const firstMissed = loan && movementsOf(ctx, id).findLast((each) => each.fromUnitId === fromUnitId);
  return !!firstMissed && !firstMissed.priorLoan;
}

/** The asset moved while this move waited to be sent. The one that was made later wins, and both authors are told. */
export function winRace(ctx: Context, asset: Asset, toUnitId: string, endsLoan: boolean): void {
  const last = ctx.get('assetMovement', asset.lastMovementId);
  const place = { tag: asset.tag, unit: unitName(ctx, asset.unitId) };
  const news = last
    ? coded('asset.wasMovedTo', '{tag} was moved to {unit}', place)
    : coded('asset.isIn', '{tag} is in {unit}', place);
  const isLater = !last || last.createdAt <= ctx.now;
  const isThere = asset.unitId === toUnitId;
  if (isThere && !(endsLoan && isLater)) conflict('move.madeAlready', '{news} already', { news });
  if (!isLater) conflict('move.overtaken', '{news} after you made this move', { news });
  if (!ctx.worksIn(asset.unitId)) conflict('move.outOfReach', "{news}, where you don't work", { news });
  ctx.notice = isThere
    ? coded('move.endsLoan', '{news} on loan, and now stays there', { news })
    : coded('move.startsElsewhere', '{news}, so your move starts from there', { news });
  if (ctx.onServer && last && last.userId !== ctx.actor.id) {
    ctx.create('moveNotice', ctx.newId('moveNotice'), {
      userId: last.userId,
      assetId: asset.id,
      label: assetLabel(asset),
      fromUnitId: asset.unitId,
      toUnitId,
      transferId: null,
    });
  }
}
