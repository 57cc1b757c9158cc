import type { Intent } from '../../commands/make-op';
import type { Payload } from '../../commands/registry';
import type { SourceReader } from '../../records/reader';
import type { QueuedOp } from '../../sync/device/queued-op';
import type { Op } from '../../sync/protocol';
import { groupBy } from '../../values/collections';
import { countedUnitId, countIdFor } from './findings';

export const isStrandedScan = ({ op, state }: QueuedOp): boolean =>
  state === 'conflict' && op.entity === 'stocktake' && op.op === 'scan';

/** For scans that found no count to join: a count of their unit, new or open, and the same scans in it. */
export function scansAnew(db: SourceReader, scans: readonly Op[]): Intent[] {
  const payloadOf = ({ payload }: Op) => payload as Payload<'stocktake scan'>;
  const byUnit = groupBy(scans, (op) => payloadOf(op).unitId ?? countedUnitId(db.source, op.entityId));
  return [...byUnit].flatMap(([unitId, ofUnit]): Intent[] => {
    if (!unitId) return [];
    const id = countIdFor(db, unitId);
    return [
      ['stocktake create', id, { unitId, orJoin: true }],
      ...ofUnit.map((op): Intent => ['stocktake scan', id, { ...payloadOf(op), unitId }]),
    ];
  });
}
