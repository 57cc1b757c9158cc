import type { FeedScope, LinkWay, PastImport, SignInWay } from '@fmm/core';
import type { Generated, Kysely } from 'kysely';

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
  userTerm: number;
  opId: string;
  /** JSON, or null for a plain "applied". */
  answer: string | null;
}

/** Each term is the id of a row in `term`. */
interface AuditRow {
  id?: number;
  userTerm: number;
  entityTerm: number;
  entityId: string;
  actionTerm: number;
  /** With `diff`, a `PackedDiff`. */
  shapeTerm: number;
  diff: string;
  /** Milliseconds since 1970. */
  at: number;
}

/** A person who can sign in, whether or not they belong to an organisation. */
export interface AccountRow {
  id: string;
  /** Google's `sub`, `OWNER_SUBJECT`, or null for someone who has only used sign-in links. */
  subject: string | null;
  email: string | null;
  /** The address that Google vouched for at the last sign-in. */
  vouchedEmail: string | null;
  displayName: string;
  /** The membership that it entered last. */
  orgId: string | null;
  userId: string | null;
}

/** Whose a member's record is. It outlasts leaving and deactivation. */
interface MembershipRow {
  orgId: string;
  userId: string;
  accountId: string | null;
  /** When a link without an account last opened it. */
  linkUsedAt: string | null;
}

/** A secret that opens an account, a membership or both. */
interface SecretRow {
  hash: string;
  accountId: string | null;
  orgId: string | null;
  userId: string | null;
  /** The member's count when this was made. */
  deactivations: number | null;
  expiresAt: string;
}

export interface SessionRow extends SecretRow {
  way: SignInWay | null;
  device: string | null;
  startedAt: string | null;
  endedAt: string | null;
}

export interface SignInLinkRow extends SecretRow {
  way: LinkWay;
  madeBy: string | null;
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
  /** Its owner's count when it was made. */
  deactivations: number;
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
  /** `steps` is JSON. */
  checklist: { orgId: string; id: string; steps: string };
  pastImport: PastImport & { orgId: string };
  /** `journal` is JSON: a `JournalPiece`. */
  importPiece: { orgId: string; number: number; place: number; journal: string };
  /** What files last said of a record, and when one first did, in milliseconds since 1970. */
  importedRow: { orgId: string; id: string; since: number; said: string };
  counter: CounterRow;
  scopeChange: ScopeChangeRow;
  term: { id: Generated<number>; orgId: string; text: string };
  answeredOp: AnsweredOpRow;
  auditEntry: AuditRow;
  account: AccountRow;
  membership: MembershipRow;
  session: SessionRow;
  signInLink: SignInLinkRow;
  /** Mail that has gone, that a process is sending now, or that met a problem. */
  sentMail: { orgId: string; key: string; at: string; problem: 'failed' | 'refused' | null };
  calendarFeed: CalendarFeedRow;
}

/** The database or a transaction on it. Inside a transaction, using the database itself would hang. */
export type Db = Kysely<Schema>;

export type Row = Record<string, unknown>;
export const anyTables = (db: Db) => db as unknown as Kysely<Record<string, Row>>;
