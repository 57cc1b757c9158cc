import type { AnyRecord, Entity } from '../../records/types';
import { groupBy } from '../../values/collections';

/** What an import can make or change, in the order in which it is undone. Orders and histories follow these. */
export const UNDONE_IN_TURN = [
  'preventivePlan',
  'meterReading',
  'odometerReading',
  'equipment',
  'vehicle',
  'route',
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

/** A trace, with what has happened to its record since. */
export interface UndoStep extends Trace {
  /** The fields that people, or imports that still stand, have changed. */
  edited: string[];
  /** The last such import, if no person has changed any. */
  laterImport?: number;
}

/** One trace for each record, from its state before the import to its state after. */
function netTraces(traces: readonly Trace[]): Map<string, Trace> {
  const net = new Map<string, Trace>();
  for (const trace of traces) {
    const first = net.get(trace.id);
    const changes = first ? first.changes && { ...first.changes } : trace.changes;
    for (const [field, [before, after]] of Object.entries(trace.changes ?? {}))
      if (first && changes) changes[field] = [field in changes ? changes[field]?.[0] : before, after];
    net.set(trace.id, { ...trace, changes });
  }
  return net;
}

/**
 * An import's traces in the order of their undoing. A new asset or machine goes or stays with all that came as part
 * of it, so those are one family, with it last.
 */
export function familiesOf(traces: readonly Trace[]): Trace[][] {
  const net = netTraces(traces);
  const headOf = (trace: Trace): Trace => {
    const whole = net.get(trace.partOf ?? '');
    return whole && !whole.changes ? headOf(whole) : trace;
  };
  const turnOf = (trace: Trace | undefined) => UNDONE_IN_TURN.findIndex((entity) => entity === trace?.entity);
  const inTurn = [...net.values()].sort((a, b) => turnOf(a) - turnOf(b));
  return [...groupBy(inTurn, (trace) => headOf(trace).id).values()].sort((a, b) => turnOf(a.at(-1)) - turnOf(b.at(-1)));
}
