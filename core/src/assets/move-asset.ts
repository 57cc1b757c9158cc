import { command } from '../commands/command';
import type { Context } from '../commands/context';
import { conflict, reject } from '../commands/refusal';
import { MAINTAINERS, MANAGERS, ROLES } from '../organisation/model';
import { unitName } from '../organisation/names';
import * as field from '../values/fields';
import { assetLabel } from './codes';
import type { Asset } from './model';
import { moveObstacle, performMove } from './perform-move';
import { needHeldAsset } from './register-asset';

export const moveFields = {
  fromUnitId: field.id('Source unit').required(),
  toUnitId: field.id('Destination').required(),
  reason: field.filledText('Reason', 300).required(),
  location: field.text('Room', 200).nullable(),
  returnBy: field.date('Return date').nullable(),
};

/** Whether the asset has left this unit of the actor's, so that they knew it although they can't see it now. */
export const hasLeftOwnUnit = (ctx: Context, assetId: string, unitId: string): boolean =>
  ctx.worksIn(unitId) && ctx.find('assetMovement', 'assetId', assetId).some(({ fromUnitId }) => fromUnitId === unitId);

/** Whether someone else moved the asset after this op was made. */
export function isOvertaken(ctx: Context, { lastMovementId }: Asset): boolean {
  const last = ctx.get('assetMovement', lastMovementId);
  return !!last && last.userId !== ctx.actor.id && last.createdAt > ctx.now;
}

/** The asset moved while this move waited to be sent. The one that was made later wins. */
function settleRace(ctx: Context, asset: Asset, toUnitId: string): void {
  const last = ctx.get('assetMovement', asset.lastMovementId);
  const news = `${asset.tag} ${last ? 'was moved to' : 'is in'} ${unitName(ctx, asset.unitId)}`;
  if (asset.unitId === toUnitId) conflict(`${news} already`);
  if (last && last.createdAt > ctx.now) conflict(`${news} after you made this move`);
  if (!ctx.worksIn(asset.unitId)) conflict(`${news}, where you don't work`);
  ctx.notice = `${news}, so your move starts from there`;
  if (ctx.onServer && last && last.userId !== ctx.actor.id) {
    ctx.create('moveNotice', ctx.newId('moveNotice'), {
      userId: last.userId,
      assetId: asset.id,
      label: assetLabel(asset),
      fromUnitId: asset.unitId,
      toUnitId,
    });
  }
}

export const moveAsset = command({
  act: 'move an asset',
  roles: MAINTAINERS,
  payload: field.shape({
    ...moveFields,
    afterMovementId: field.id('Last movement').nullable(),
    movedAt: field.dateOrInstant('Date of the move').nullable(),
  }),
  run(ctx, id, { fromUnitId, afterMovementId, ...move }) {
    const known = ctx.get('asset', id);
    if (known && !ctx.sees('asset', known) && hasLeftOwnUnit(ctx, id, fromUnitId)) {
      conflict(`Someone else has moved ${known.tag} out of your units, so your move was not recorded`);
    }
    const asset = ctx.need('asset', id);
    const obstacle = moveObstacle(ctx, asset);
    if (obstacle) reject(obstacle);
    if (fromUnitId === move.toUnitId) reject(`The asset is already in ${unitName(ctx, fromUnitId)}`);
    const missedAMove =
      afterMovementId === undefined ? isOvertaken(ctx, asset) : afterMovementId !== asset.lastMovementId;
    if (asset.unitId !== fromUnitId || missedAMove) settleRace(ctx, asset, move.toUnitId);
    performMove(ctx, asset, move);
  },
});

export const reverseMove = command({
  act: 'undo a move',
  roles: MANAGERS,
  payload: field.shape({
    movementId: field.id('Movement').required(),
    reason: field.text('Reason', 300).nullable(),
  }),
  run(ctx, id, { movementId, reason }) {
    const asset = ctx.need('asset', id);
    const movement = ctx.need('assetMovement', movementId);
    if (movement.assetId !== id) reject('That movement belongs to another asset');
    if (asset.lastMovementId !== movementId)
      conflict(`${asset.tag} has moved since. Only its last move can be undone.`);
    performMove(ctx, asset, {
      toUnitId: movement.fromUnitId,
      location: movement.fromLocation,
      reason: reason?.trim() || 'Move undone',
      reverses: movement,
    });
  },
});

/** Gives a loan another return date or, with none, lets the borrower keep the asset. */
export const changeLoan = command({
  act: 'change a loan',
  roles: MAINTAINERS,
  payload: field.shape({ returnBy: moveFields.returnBy }),
  run(ctx, id, { returnBy }) {
    const { loan, tag } = needHeldAsset(ctx, id);
    if (!loan) conflict(`${tag} is not on loan`);
    if (returnBy && returnBy < ctx.today) reject("The return date can't be in the past");
    ctx.update('asset', id, { loan: returnBy ? { ...loan, returnBy } : null });
  },
});

export const dismissMoveNotice = command({
  act: 'dismiss a notice',
  roles: ROLES,
  payload: field.nothing(),
  run(ctx, id) {
    ctx.remove('moveNotice', ctx.need('moveNotice', id).id);
  },
});
