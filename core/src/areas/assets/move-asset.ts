import { command } from '../../commands/command';
import { conflict, reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { unitName } from '../organisation/names';
import { spellRoom } from '../rooms/spelling';
import { doubtMoveDate, doubtReturnDate } from './doubts';
import { conflictIfMovedAway, isOvertaken, wasLentUnseen, winRace } from './move-races';
import { checkApproval } from './move-rules';
import { moveObstacle, performMove } from './perform-move';
import { reasonCodeField, reasonGiven } from './system-reasons';

export const moveFields = {
  fromUnitId: field.id('Source unit').required(),
  toUnitId: field.id('Destination').required(),
  reason: field.filledText('Reason', 300).required(),
  reasonCode: reasonCodeField,
  location: field.text('Room', 200).nullable(),
  custodianId: field.id('Custodian').nullable(),
  returnBy: field.date('Return date').nullable(),
  movedAt: field.dateOrInstant('Date of the move').nullable(),
};

/**
 * Moves an asset to another unit and adds an `assetMovement`. Its equipment, plans and unfinished orders follow. Of two
 * people's moves, the one made later wins, whichever arrives first; an earlier one that arrives second is a `conflict`.
 * Where the organisation's moves need approval or a receipt, send `moveRequest create` or `transfer create` instead.
 * @param fromUnitId The unit in which the sender saw it.
 * @param afterMovementId The last movement that the sender saw, or null for none.
 * @param location The room at the destination. Without one, the old room is cleared.
 * @param custodianId Who answers for it there, if not the unit's head.
 * @param returnBy Makes the move a loan.
 * @param movedAt Dates the move back, as far as the asset's previous move.
 */
export const moveAsset = command({
  act: phrase('move an asset'),
  roles: MAINTAINERS,
  payload: field.shape({
    ...moveFields,
    afterMovementId: field.id('Last movement').nullable(),
  }),
  run(ctx, id, { fromUnitId, afterMovementId, reasonCode, ...typed }) {
    const move = { ...typed, reason: reasonGiven(typed.reason, reasonCode) };
    conflictIfMovedAway(ctx, id, 'move');
    const asset = ctx.need('asset', id);
    const obstacle = moveObstacle(ctx, asset);
    if (obstacle) reject(obstacle);
    if (fromUnitId === move.toUnitId)
      reject('asset.alreadyThere', 'The asset is already in {unit}', { unit: unitName(ctx, fromUnitId) });
    const missedAMove =
      afterMovementId === undefined ? isOvertaken(ctx, asset) : afterMovementId !== asset.lastMovementId;
    if (asset.unitId === fromUnitId && !missedAMove) return void performMove(ctx, asset, move);
    const endsLoan = !move.returnBy && wasLentUnseen(ctx, asset, fromUnitId);
    winRace(ctx, asset, move.toUnitId, endsLoan);
    if (asset.unitId !== move.toUnitId) return void performMove(ctx, asset, { ...move, endsLoan });
    checkApproval(ctx);
    ctx.update('asset', id, { loan: null, location: spellRoom(ctx, asset.unitId, move.location) ?? undefined });
  },
  doubt: (ctx, id, { movedAt, returnBy }) =>
    doubtMoveDate(ctx, [ctx.need('asset', id)], movedAt) ?? doubtReturnDate(ctx, returnBy),
});

/**
 * Undoes an asset's last movement by adding the reverse, which restores its room, loan and custodian.
 * @param movementId The asset's `lastMovementId`. No earlier one can be undone.
 */
export const reverseMove = command({
  act: phrase('undo a move'),
  roles: MANAGERS,
  payload: field.shape({
    movementId: field.id('Movement').required(),
    reason: field.text('Reason', 300).nullable(),
  }),
  run(ctx, id, { movementId, reason }) {
    const asset = ctx.need('asset', id);
    const movement = ctx.need('assetMovement', movementId);
    if (movement.assetId !== id) reject('movement.ofAnotherAsset', 'That movement belongs to another asset');
    if (asset.lastMovementId !== movementId)
      conflict('movement.notTheLast', '{tag} has moved since. Only its last move can be undone.', { tag: asset.tag });
    performMove(ctx, asset, {
      toUnitId: movement.fromUnitId,
      location: movement.fromLocation,
      reason: reason?.trim() || coded('reason.moveUndone', 'Move undone'),
      reverses: movement,
    });
  },
});
