import type { Op } from '../../sync/protocol';

/**
 * The ops that take, start or pause an order which a later op finishes. The server weighs a finish by itself, so a
 * conflict of one of these must neither hold it back nor raise an alarm of its own.
 */
export function stepsBeforeFinishing(ops: readonly Op[]): Set<Op> {
  const finished = new Set<string>();
  const steps = new Set<Op>();
  for (const op of [...ops].reverse()) {
    if (op.entity !== 'workOrder' || (op.op !== 'status' && op.op !== 'reassign')) continue;
    if ('to' in op.payload && op.payload.to === 'done') finished.add(op.entityId);
    else if (finished.has(op.entityId)) steps.add(op);
  }
  return steps;
}
