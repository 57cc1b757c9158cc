import { leadUpsAmong } from '../../commands/registry';
import { NO_REASON_CODE } from '../../language/reasons';
import { t } from '../../language/translate';
import { compareKeys } from '../../values/text';
import { MAX_OPS_IN_BATCH, type PushReply } from '../protocol';
import type { KeyedTexts } from './ports';
import { heldBack, isLeaving, isUnsent, MAX_TRIES, upgraded, type QueuedOp } from './queued-op';

// Small enough to get through a weak signal within the time-out.
const BATCH_CHARACTERS = 1_000_000;

export interface QueueEdit {
  put: QueuedOp[];
  drop: string[];
}

const inOrderMade = (a: QueuedOp, b: QueuedOp): number =>
  compareKeys(a.op.createdAt, b.op.createdAt) || compareKeys(a.key, b.key);

/** The ops that a device has made and the server's copy doesn't hold yet. */
export class OpQueue {
  entries: readonly QueuedOp[] = [];

  constructor(private readonly storage: KeyedTexts) {}

  /** Gives false if what is stored is what it held already. */
  async load(): Promise<boolean> {
    const stored = await this.storage.readAll();
    const held = new Map(this.entries.map((entry) => [entry.key, JSON.stringify(entry)]));
    if (stored.length === held.size && stored.every(([key, text]) => held.get(key) === text)) return false;
    this.entries = stored.flatMap(([, text]) => upgraded(JSON.parse(text) as QueuedOp) ?? []).sort(inOrderMade);
    return true;
  }

  async save(edit: QueueEdit): Promise<void> {
    // "Applied" is not worth a write: after a restart the op is sent again, and its id makes that safe.
    const stored = edit.put.filter((entry) => entry.state !== 'applied');
    if (stored.length > 0) await this.storage.put(stored.map((entry) => [entry.key, JSON.stringify(entry)]));
    if (edit.drop.length > 0) await this.storage.remove(edit.drop);
    this.remember(edit);
  }

  remember({ put, drop }: QueueEdit): void {
    const replaced = new Set([...drop, ...put.map((entry) => entry.key)]);
    this.entries = [...this.entries.filter((entry) => !replaced.has(entry.key)), ...put].sort(inOrderMade);
  }

  nextBatch(filesAreWaiting: boolean): QueuedOp[] {
    const held = heldBack(this.entries);
    const mustStay = filesAreWaiting || this.entries.some((entry) => isUnsent(entry) && !isLeaving(entry));
    const batch: QueuedOp[] = [];
    let characters = 0;
    for (const entry of this.entries) {
      if (entry.state !== 'pending' || held.has(entry.key) || (mustStay && isLeaving(entry))) continue;
      characters += JSON.stringify(entry.op.payload).length;
      if (batch.length === MAX_OPS_IN_BATCH || (batch.length > 0 && characters > BATCH_CHARACTERS)) break;
      batch.push(entry);
    }
    return batch;
  }

  /** Those of a batch that nobody has discarded or answered while it was under way. */
  stillPending(batch: readonly QueuedOp[]): QueuedOp[] {
    const sent = new Set(batch.map((entry) => entry.op.opId));
    return this.entries.filter((entry) => entry.state === 'pending' && sent.has(entry.op.opId));
  }
}

export const afterFailedTry = (entry: QueuedOp, reason: string): QueuedOp =>
  entry.tries + 1 < MAX_TRIES
    ? { ...entry, tries: entry.tries + 1 }
    : { ...entry, tries: MAX_TRIES, state: 'failed', reason };

/** An op that the server has answered needs a new id, or it would get the same answer. */
export function forAnotherTry(entry: QueuedOp, newOpId: () => string): QueuedOp {
  const op = entry.state === 'failed' ? entry.op : { ...entry.op, opId: newOpId() };
  return { ...entry, op, state: 'pending', tries: 0, reason: undefined, ...NO_REASON_CODE, lastChange: undefined };
}

/** The queue's edit for the server's answers to a batch of it. */
export function afterReply(
  queue: readonly QueuedOp[],
  batch: readonly QueuedOp[],
  reply: PushReply,
  newOpId: () => string,
): QueueEdit {
  const results = new Map(reply.results.map((result) => [result.opId, result]));
  const appliedAt = { epoch: reply.epoch, position: reply.position };
  const leadUps = leadUpsAmong(queue.map(({ op }) => op));
  const isMoot = ({ op }: QueuedOp) => leadUps.has(op) && results.get(op.opId)?.result === 'conflict';
  const refused = new Set<string>();
  const answered = (entry: QueuedOp): QueuedOp => {
    const answer = results.get(entry.op.opId);
    if (!answer) return afterFailedTry(entry, t('The server gave no answer to this change'));
    const { result, reason, notice, lastChange, code: reasonCode, params: reasonParams } = answer;
    const told = { ...entry, reasonCode, reasonParams };
    if (result === 'applied') return { ...told, state: notice ? 'noticed' : 'applied', reason: notice, appliedAt };
    refused.add(entry.key);
    // It fell with the op that it builds on, so it waits for that one instead of raising a second alarm.
    if (entry.needs.some((key) => refused.has(key))) return forAnotherTry(entry, newOpId);
    return { ...told, state: result, reason, lastChange };
  };
  return {
    put: batch.filter((entry) => !isMoot(entry)).map(answered),
    drop: batch.filter(isMoot).map(({ key }) => key),
  };
}
