import { coded, type Message, type Params } from '../language/message';
import { retold } from '../language/translate';
import { rulesOf } from '../records/entities';
import type { Instant } from '../values/dates';
import type { AuditAction, Write } from './context';

export const AUDIT_ACTION_NAMES: Record<AuditAction, Message> = {
  create: coded('auditAction.create', 'Created'),
  update: coded('auditAction.update', 'Edited'),
  delete: coded('auditAction.delete', 'Deleted'),
  status: coded('auditAction.status', 'Status'),
  move: coded('auditAction.move', 'Moved'),
  login: coded('auditAction.login', 'Signed in'),
  export: coded('auditAction.export', 'Downloaded everything'),
};

/** A field before and after. A personal field is marked `hidden` and carries no values. */
export interface FieldChange {
  from?: unknown;
  to?: unknown;
  hidden?: true;
}

export interface AuditEntry {
  id: number;
  orgId: string;
  userId: string;
  entity: string;
  entityId: string;
  action: AuditAction;
  diff: Record<string, FieldChange>;
  at: Instant;
  /** The record that this one belongs to, such as a comment's order. */
  partOf?: string;
}

export interface AuditPage {
  entries: AuditEntry[];
  /** Asks for the next page. Null on the last. */
  cursor: string | null;
}

export type AuditedChange = Pick<AuditEntry, 'entity' | 'entityId' | 'action' | 'diff'>;

const BOOKKEEPING = new Set([
  'id',
  'orgId',
  'version',
  'createdAt',
  'createdBy',
  'updatedAt',
  'statusMark',
  'meterReadAt',
  // A count stamps every asset that it saw, and its own lines have their entries.
  'lastSeenAt',
  'unpaddedTag',
]);

/** One write for each record that an op touched, from its first state to its last. */
export function netWrites(writes: readonly Write[]): readonly Write[] {
  if (writes.length < 2) return writes;
  const net = new Map<string, Write>();
  for (const write of writes) {
    const key = write.entity + write.after.id;
    const first = net.get(key);
    net.set(
      key,
      first
        ? { ...first, after: write.after, action: first.action ?? write.action, cite: { ...first.cite, ...write.cite } }
        : write,
    );
  }
  return [...net.values()];
}

export function auditedChange({ entity, before, after, action, cite }: Write): AuditedChange | undefined {
  const { historyOnly, personal } = rulesOf(entity);
  if (historyOnly) return undefined;
  const diff: AuditedChange['diff'] = {};
  for (const field in after) {
    const to = after[field];
    if (to === (before ? before[field] : null) || BOOKKEEPING.has(field)) continue;
    diff[field] = personal?.includes(field) ? { hidden: true } : before ? { from: before[field], to } : { to };
  }
  for (const fact in cite) diff[fact] = { to: cite[fact] };
  if (before && !action && Object.keys(diff).length === 0) return undefined;
  return { entity, entityId: after.id, action: before ? (action ?? 'update') : 'create', diff };
}

/** An entry's changes, with each text that the system wrote in the language being spoken. */
export function diffInWords(diff: AuditEntry['diff']): AuditEntry['diff'] {
  const inWords = (field: string, change: FieldChange): FieldChange => {
    const [code, params] = [diff[`${field}Code`]?.to, diff[`${field}Params`]?.to];
    if (typeof change.to !== 'string' || typeof code !== 'string') return change;
    return { ...change, to: retold(change.to, code, params as Params | undefined) };
  };
  return Object.fromEntries(Object.entries(diff).map(([field, change]) => [field, inWords(field, change)]));
}
