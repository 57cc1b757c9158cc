import type { AnyRecord } from '../../records/types';
import type { Mark, Op } from '../protocol';

export const MAX_TRIES = 5;

export interface QueuedOp {
  /** Stays the same when a retry gives the op a new id. */
  key: string;
  op: Op;
  /** `noticed` is applied, with something that its author should read. */
  state: 'pending' | 'applied' | 'noticed' | 'failed' | 'rejected' | 'conflict';
  tries: number;
  /** Ids of the records that it makes. */
  creates: string[];
  /** Keys of earlier ops that it builds on. */
  needs: string[];
  reason?: string;
  server?: AnyRecord;
  /** Where the server applied it. It is replayed until the copy has come this far. */
  appliedAt?: Pick<Mark, 'epoch' | 'position'>;
}

export const isStuck = ({ state }: QueuedOp): boolean =>
  state === 'failed' || state === 'rejected' || state === 'conflict';

export const needsAttention = (entry: QueuedOp): boolean => isStuck(entry) || entry.state === 'noticed';

export const isUnsent = ({ state }: QueuedOp): boolean => state === 'pending' || state === 'failed';

export const isReplayed = (entry: QueuedOp): boolean => isUnsent(entry) || entry.appliedAt !== undefined;

const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

// Steps of a status, and edits of one field, only make sense in their order.
function turnsTaken({ entityId, op, payload }: Op): string[] {
  if (op === 'update') return Object.keys(payload).map((field) => `${entityId} ${field}`);
  return 'from' in payload ? [`${entityId} ${op}`] : [];
}

/** Works out which earlier ops a new one builds on. */
export class Dependencies {
  private readonly providers = new Map<string, string>();

  constructor(entries: readonly QueuedOp[]) {
    for (const entry of entries) if (isUnsent(entry)) this.add(entry);
  }

  add({ key, op, creates }: QueuedOp): void {
    for (const provided of [...creates, ...turnsTaken(op)]) this.providers.set(provided, key);
  }

  of(op: Op): string[] {
    const wanted = [op.entityId, ...(JSON.stringify(op.payload).match(ANY_ID) ?? []), ...turnsTaken(op)];
    return [...new Set(wanted.flatMap((each) => this.providers.get(each) ?? []))];
  }
}

/** Keys of the stuck ops and of every op that waits behind one. */
export function heldBack(entries: readonly QueuedOp[]): Set<string> {
  const held = new Set<string>();
  for (const entry of entries) {
    const waits = entry.state === 'pending' && entry.needs.some((key) => held.has(key));
    if (waits || isStuck(entry)) held.add(entry.key);
  }
  return held;
}
