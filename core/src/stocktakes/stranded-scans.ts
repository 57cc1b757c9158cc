import type { Intent } from '../commands/make-op';
import type { Payload } from '../commands/registry';
import type { SourceReader } from '../records/reader';
import type { Op } from '../sync/protocol';
import { countedUnitId, countIdFor } from './findings';

/** For scans that found no count to join: a count of their unit, new or open, and the same scans in it. */
export function scansAnew(db: SourceReader, ops: readonly Op[]): Intent[] {
  const scans = ops.filter(({ entity, op }) => entity === 'stocktake' && op === 'scan');
  const payloads = scans.map(({ payload }) => payload as Payload<'stocktake scan'>);
  const unitId = scans[0] && (payloads[0]?.unitId ?? countedUnitId(db.source, scans[0].entityId));
  if (!unitId) return [];
  const id = countIdFor(db, unitId);
  return [
    ['stocktake create', id, { unitId, orJoin: true }],
    ...payloads.map((payload): Intent => ['stocktake scan', id, { ...payload, unitId }]),
  ];
}
