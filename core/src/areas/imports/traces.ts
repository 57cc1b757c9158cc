import type { AnyRecord, Entity } from '../../records/types';

/** What an import can make or change, in the order in which it is undone. Orders and histories follow these. */
export const UNDONE_IN_TURN = [
  'preventivePlan',
  'meterReading',
  'odometerReading',
  'equipment',
  'vehicle',
  'asset',
  'handover',
  'custodian',
  'assetField',
  'planTemplate',
  'unit',
] as const satisfies readonly Entity[];
export type Undoable = (typeof UNDONE_IN_TURN)[number];

/** What an import did to one record. */
export interface Trace {
  entity: Undoable;
  id: string;
  /** A plan's or reading's machine, or a machine's asset. */
  partOf?: string;
  /** Without these, it made the record. */
  changes?: Record<string, [before: unknown, after: unknown]>;
}

const STAMPS = ['version', 'updatedAt', 'statusMark'];

const isUndoable = (entity: Entity): entity is Undoable => UNDONE_IN_TURN.some((each) => each === entity);

export function traceOf(entity: Entity, before: AnyRecord | undefined, after: AnyRecord): Trace | undefined {
  if (!isUndoable(entity)) return undefined;
  const partOf = (after.targetId ??
    after.equipmentId ??
    after.vehicleId ??
    after.assetId ??
    undefined) as Trace['partOf'];
  const trace: Trace = { entity, id: after.id, partOf };
  if (!before || before.deletedAt) return trace;
  trace.changes = {};
  for (const field in after) {
    if (after[field] !== before[field] && !STAMPS.includes(field)) trace.changes[field] = [before[field], after[field]];
  }
  return trace;
}
