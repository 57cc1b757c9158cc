import { reaction, type Reaction } from '../../commands/command';
import type { Reader } from '../../records/types';
import type { AssetMovement } from './model';

/** The move that a reversal goes back to, and whether it is undone now: undoing a reversal makes it hold again. */
export function moveBehind(db: Reader, reversal: AssetMovement): { original: AssetMovement; undone: boolean } {
  const reversed = db.get('assetMovement', reversal.reversesId);
  if (!reversed) return { original: reversal, undone: false };
  const { original, undone } = moveBehind(db, reversed);
  return { original, undone: !undone };
}

const transferFollowsUndo = reaction('assetMovement', (ctx, movement) => {
  if (!movement.reversesId) return;
  const { original, undone } = moveBehind(ctx, movement);
  const transfer = ctx.get('transfer', original.transferId);
  if (!transfer) return;
  const { assetId, userId, movedAt: at } = movement;
  const others = transfer.undone.filter((line) => line.assetId !== assetId);
  ctx.update('transfer', transfer.id, { undone: undone ? [...others, { assetId, userId, at }] : others });
});

export const assetReactions: Reaction[] = [transferFollowsUndo];
