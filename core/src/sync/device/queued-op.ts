import { reasonOf, type ReasonCode } from '../../language/reasons';
import type { Instant } from '../../values/dates';
import { FORMAT, formatOf } from '../format';
import type { LastChange, Mark, Op } from '../protocol';
import type { Subject } from './subject';

export const MAX_TRIES = 5;

export interface QueuedOp extends Partial<ReasonCode> {
  /** Read it with `formatOf`. */
  format?: number;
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
  /** Noted when it is made, as the record may have left the device by the time that the op is refused. */
  about?: Subject & { seenAt?: Instant };
  reason?: string;
  lastChange?: LastChange;
  /** Where the server applied it. It is replayed until the copy has come this far. */
  appliedAt?: Pick<Mark, 'epoch' | 'position'>;
}

/** The step that takes an entry from each earlier format to the next. Servers still accept the op as it was made. */
const UPGRADES: Record<number, (entry: QueuedOp) => QueuedOp> = {
  // A busy server used to count as a try.
  1: (entry) => (isUnsent(entry) ? { ...entry, state: 'pending', tries: 0, reason: undefined } : entry),
};

/** A stored entry in this build's format, or undefined for a later build's, which is left for that build. */
export function upgraded(stored: QueuedOp): QueuedOp | undefined {
  let entry = stored;
  for (let format = formatOf(stored); format < FORMAT; format++) {
    entry = { ...(UPGRADES[format]?.(entry) ?? entry), format: format + 1 };
  }
  return formatOf(entry) === FORMAT ? entry : undefined;
}

/** It ends its author's access, so everything else must arrive first. */
export const isLeaving = ({ op }: QueuedOp): boolean =>
  ['user leave', 'organisation close'].includes(`${op.entity} ${op.op}`);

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

/** The pending ops that build on these, however indirectly. */
export function waitingFor(entries: readonly QueuedOp[], keys: readonly string[]): QueuedOp[] {
  const held = new Set(keys);
  return entries.filter(
    ({ key, state, needs }) => state === 'pending' && needs.some((each) => held.has(each)) && held.add(key),
  );
}

/** Keys of the stuck ops and of every op that waits behind one. */
export function heldBack(entries: readonly QueuedOp[]): Set<string> {
  const stuck = entries.filter(isStuck).map(({ key }) => key);
  return new Set([...stuck, ...waitingFor(entries, stuck).map(({ key }) => key)]);
}

/** What the server said of a change, in the language being spoken. */
export const answerTo = ({ reason = '', ...entry }: QueuedOp): string => reasonOf({ ...entry, reason });
