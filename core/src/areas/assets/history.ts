import type { Payload } from '../../commands/registry';
import type { Reader } from '../../records/types';
import type { QueuedOp } from '../../sync/device/queued-op';
import type { Instant } from '../../values/dates';
import { compareKeys } from '../../values/text';
import type { RoomChange } from '../rooms/model';
import { roomChangesOf } from '../rooms/room-lists';
import { custodyEvents, type CustodyEvent } from '../custody/history';
import type { MaintenanceRecord, StatusChange } from '../work-orders/model';
import type { MoveIntent } from './loans';
import type { AssetMovement, Transfer, TransferAnswer } from './model';

/** Oldest first. */
export const movementsOf = (db: Reader, assetId: string): AssetMovement[] =>
  [...db.find('assetMovement', 'assetId', assetId)].sort((a, b) => a.step - b.step);

export type AssetEvent = { at: Instant } & (
  | { kind: 'move'; movement: AssetMovement }
  | { kind: 'room'; change: RoomChange }
  | CustodyEvent
  | { kind: 'status'; change: StatusChange }
  | { kind: 'maintenance'; record: MaintenanceRecord }
  | { kind: 'turnedBack'; transfer: Transfer; answer: TransferAnswer }
);

/** All that has happened to an asset and its equipment, newest first. */
export function assetHistory(db: Reader, assetId: string): AssetEvent[] {
  const targetIds = [assetId, ...db.find('equipment', 'assetId', assetId).map(({ id }) => id)];
  const asset = db.get('asset', assetId);
  const movements = movementsOf(db, assetId);
  const events: AssetEvent[] = [
    ...roomChangesOf(db, assetId).map((change) => ({ kind: 'room' as const, at: change.createdAt, change })),
    ...movements.map((movement) => ({ kind: 'move' as const, at: movement.movedAt, movement })),
    ...(asset ? custodyEvents(db, asset, movements) : []),
    ...db
      .find('statusChange', 'parentId', assetId)
      .map((change) => ({ kind: 'status' as const, at: change.at, change })),
    ...targetIds
      .flatMap((id) => db.find('maintenanceRecord', 'targetId', id))
      .map((record) => ({ kind: 'maintenance' as const, at: record.doneAt, record })),
  ];
  for (const transfer of db.find('transfer', 'withReceipt', true)) {
    for (const answer of transfer.answers) {
      if (answer.outcome !== 'received' && answer.assetIds.includes(assetId)) {
        events.push({ kind: 'turnedBack', at: answer.at, transfer, answer });
      }
    }
  }
  // The sort is stable, so moves that share a time keep the order of their chain.
  return events.sort((a, b) => compareKeys(a.at, b.at)).reverse();
}

/** The units to which someone has sent assets, the latest first. */
export function recentDestinations(db: Reader, userId: string, of: 'moves' | 'transfers'): string[] {
  const latest = new Map<string, Instant>();
  const note = ({ createdBy, createdAt, toUnitId }: AssetMovement | Transfer) => {
    if (createdBy === userId && createdAt > (latest.get(toUnitId) ?? '')) latest.set(toUnitId, createdAt);
  };
  db.all('transfer').forEach(note);
  // A transfer speaks for its own movements, whose author may be the person who received it.
  if (of === 'moves') for (const movement of db.all('assetMovement')) if (!movement.transferId) note(movement);
  return [...latest].sort((a, b) => compareKeys(b[1], a[1])).map(([unitId]) => unitId);
}

/** For a move that lost to a later one: the same move made now, from where the asset has ended up. */
export function moveAnyway(db: Reader, { op, state }: QueuedOp): MoveIntent | undefined {
  const asset = state === 'conflict' && op.entity === 'asset' && op.op === 'move' && db.get('asset', op.entityId);
  if (!asset) return undefined;
  const { toUnitId, reason, reasonCode, location, custodianId, returnBy } = op.payload as Payload<'asset move'>;
  const from = { fromUnitId: asset.unitId, afterMovementId: asset.lastMovementId };
  return ['asset move', asset.id, { ...from, toUnitId, reason, reasonCode, location, custodianId, returnBy }];
}
