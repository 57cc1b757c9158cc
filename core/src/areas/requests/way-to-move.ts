import type { Intent } from '../../commands/make-op';
import type { Payload } from '../../commands/registry';
import type { Actor, Reader } from '../../records/types';
import type { Op } from '../../sync/protocol';
import type { MoveIntent } from '../assets/loans';
import { needsApproval } from '../assets/move-rules';

export type WayToMove = 'direct' | 'receipt' | 'request';

type Mover = Reader & { actor: Actor };

/** The least that this person must go through to move an asset. */
export function wayToMove(db: Mover): WayToMove {
  const organisation = db.get('organisation', db.actor.orgId);
  if (organisation && needsApproval(organisation, db.actor)) return 'request';
  return organisation?.movesNeedReceipt ? 'receipt' : 'direct';
}

function asTransfer(move: MoveIntent, newId: string): [id: string, payload: Payload<'transfer create'>] {
  if (move[0] === 'transfer create') return [move[1], move[2]];
  const { afterMovementId: _, ...details } = move[2];
  return [newId, { ...details, assetIds: [move[1]] }];
}

/** A move as this person may make it: as it is, with a receipt, or as a request. `newId` is for what it becomes. */
export function permittedMove(db: Mover, move: MoveIntent, newId: string, wantsReceipt = false): Intent {
  const way = wayToMove(db);
  if (way === 'direct' && !wantsReceipt) return move;
  const [id, transfer] = asTransfer(move, newId);
  const withReceipt = way === 'receipt' || wantsReceipt || !!transfer.withReceipt;
  return [way === 'request' ? 'moveRequest create' : 'transfer create', id, { ...transfer, withReceipt }];
}

/** The move that a queued op makes, if it is one. */
export function moveIn({ entity, op, entityId, payload }: Op): MoveIntent | undefined {
  if (entity === 'asset' && op === 'move') return ['asset move', entityId, payload as Payload<'asset move'>];
  if (entity === 'transfer' && op === 'create')
    return ['transfer create', entityId, payload as Payload<'transfer create'>];
  return undefined;
}
