import type { FeedScope } from '@fmm/core';
import type { Kysely } from 'kysely';

/** An organisation's row that every write locks. It orders changes and hands out numbers. */
export interface CounterRow {
  orgId: string;
  epoch: string;
  position: number;
  /** JSON: the last number given to each numbered entity. */
  numbers: string;
  restoredAt?: string | null;
  /** The operator's first organisation, another of the operator's own, or a guest. Its first write settles it. */
  standing?: 'first' | 'own' | 'guest' | 'removing' | null;
  /** What a guest's records and files take up. The operator's own are not counted. */
  storedBytes?: number | null;
}

/** A record came into or left the sight of some units. */
interface ScopeChangeRow {
  orgId: string;
  seq: number;
  entity: string;
  entityId: string;
  /** JSON: unit ids, or "every". */
  units: string;
}

interface AnsweredOpRow {
  orgId: string;
  userId: string;
  opId: string;
  /** JSON, or null for a plain "applied". */
  answer: string | null;
}

interface AuditRow {
  id?: number;
  orgId: string;
  userId: string;
  entity: string;
  entityId: string;
  action: string;
  /** JSON. */
  diff: string;
  at: string;
}

/** A person who can sign in, whether or not they belong to an organisation. */
export interface AccountRow {
  id: string;
  /** Google's `sub`, `OWNER_SUBJECT`, or null for someone who has only used sign-in links. */
  subject: string | null;
  email: string | null;
  displayName: string;
  orgId: string | null;
  userId: string | null;
}

interface SecretRow {
  hash: string;
  accountId: string;
  expiresAt: string;
}

/** The one row about the installation as a whole. */
interface InstallationRow {
  keyFingerprint: string;
  backupTriedAt: string | null;
  /** Why the last backup failed, in words for an administrator. */
  backupProblem: string | null;
}

/** How far the running copy in BACKUP_DIR has come. There is one row, or none before its first backup. */
export interface CopyHeadRow {
  history: string;
  position: number;
  /** The newest file of the copy, as a path within BACKUP_DIR. */
  lastFile: string;
  copiedAt: string;
}

/** A person's private calendar address. Only the hash of its token is kept. */
interface CalendarFeedRow {
  hash: string;
  orgId: string;
  userId: string;
  scope: FeedScope;
  createdAt: string;
}

/** The server's own tables. Each entity has one more, reached through `RecordTables`. */
export interface Schema {
  installation: InstallationRow;
  copyHead: CopyHeadRow;
  /** Rows that have changed since the last copy. `keys` is JSON: a list of values for each row. */
  uncopied: { id: number; tableName: string; keys: string };
  /** Since a restore: when each field of a record was last edited. */
  editTime: { orgId: string; entityId: string; field: string; at: string };
  purgedFile: { fileKey: string };
  keyCopy: { orgId: string; confirmedAt: string };
  counter: CounterRow;
  scopeChange: ScopeChangeRow;
  answeredOp: AnsweredOpRow;
  auditEntry: AuditRow;
  account: AccountRow;
  session: SecretRow;
  signInLink: SecretRow;
  /** Mail that has gone, or that a process is sending now. */
  sentMail: { orgId: string; key: string; at: string };
  calendarFeed: CalendarFeedRow;
}

/** The database or a transaction on it. Inside a transaction, using the database itself would hang. */
export type Db = Kysely<Schema>;

export type Row = Record<string, unknown>;
export const anyTables = (db: Db) => db as unknown as Kysely<Record<string, Row>>;
