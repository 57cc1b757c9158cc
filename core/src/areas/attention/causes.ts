import { isStuck, waitingFor, type QueuedOp } from '../../sync/device/queued-op';

/** The changes that one thing has gone wrong with, or that have one thing to tell. */
export interface Cause {
  kind: 'refused' | 'failed' | 'noticed';
  entries: QueuedOp[];
  /** Later changes that build on those, and are held back. */
  waiting: QueuedOp[];
}

const kindOf = (entry: QueuedOp): Cause['kind'] | undefined =>
  entry.state === 'noticed' || entry.state === 'failed' ? entry.state : isStuck(entry) ? 'refused' : undefined;

/** Changes share a cause if they are about the same record, or were given the same reason. */
export function causesIn(queue: readonly QueuedOp[]): Cause[] {
  const bySign = new Map<string, Cause>();
  const causes = new Set<Cause>();
  for (const entry of queue) {
    const kind = kindOf(entry);
    if (!kind) continue;
    const signs = [entry.about?.id ?? entry.op.entityId, entry.reason].map((sign) => `${kind} ${sign}`);
    const cause = signs.map((sign) => bySign.get(sign)).find(Boolean) ?? { kind, entries: [], waiting: [] };
    cause.entries.push(entry);
    causes.add(cause);
    for (const sign of signs) bySign.set(sign, cause);
  }
  let unclaimed = queue.filter(({ state }) => state === 'pending');
  for (const cause of causes) {
    if (cause.kind === 'noticed') continue;
    const keys = cause.entries.map(({ key }) => key);
    const waiting = new Set((cause.waiting = waitingFor(unclaimed, keys)));
    unclaimed = unclaimed.filter((entry) => !waiting.has(entry));
  }
  return [...causes];
}
