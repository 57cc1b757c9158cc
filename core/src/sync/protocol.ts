import type { AuditEntry } from '../commands/audit';
import type { Params } from '../language/message';
import type { Role } from '../records/roles';
import type { AnyRecord, Entity, Records } from '../records/types';
import type { CalendarDate, Instant } from '../values/dates';

export const MAX_OPS_IN_BATCH = 1000;

export interface Op {
  opId: string;
  entity: Entity;
  entityId: string;
  op: string;
  payload: object;
  baseVersion?: number;
  createdAt: Instant;
}

export type LastChange = Pick<AuditEntry, 'userId' | 'action' | 'at'>;

export interface OpResult {
  opId: string;
  result: 'applied' | 'conflict' | 'rejected';
  reason?: string;
  notice?: string;
  /** Names the reason or the notice in every language. */
  code?: string;
  params?: Params;
  /** The record as it now stands. */
  server?: AnyRecord;
  /** With a refusal that goes to the app: who else last changed the record that the op is about. */
  lastChange?: LastChange;
}

/** A point in an organisation's history. A restore from backup starts a new epoch. */
export interface Mark {
  epoch: string;
  position: number;
  serverTime: Instant;
}

export interface PushReply extends Mark {
  results: OpResult[];
}

export interface Page extends Mark {
  /** Read it with `formatOf`. */
  format?: number;
  changes: Partial<Record<Entity, AnyRecord[]>>;
  removed: Partial<Record<Entity, string[]>>;
  /** The cursor that this page continues from. */
  follows: string | null;
  cursor: string;
  more: boolean;
  reset: boolean;
  /** More pages of a first sync are to come, so the copy is not whole yet. */
  filling: boolean;
  /** While filling: the position at which the copy will be whole. */
  fillsAt?: number;
  /** For the app: the month whose window its copy keeps. */
  windowMonth?: CalendarDate;
  /** In an app's first sync: whether all that is current has come, and how much of that, from 0 to 1. */
  usable?: boolean;
  progress?: number;
}

/** An event holds the page itself when that is small, and otherwise only the cursor to catch up to. */
export type ChangeEvent = Page | { cursor: string; changes?: undefined };

export interface SessionUser {
  id: string;
  orgId: string | null;
  email: string | null;
  displayName: string;
  role: Role | null;
  unitIds: string[];
}

export interface Invitation {
  id: string;
  orgId: string;
  organisationName: string;
  role: Role;
}

export interface Membership {
  user: SessionUser;
  organisation: Records['organisation'] | null;
  /** Other organisations that wait for this person, whether or not they belong to one now. */
  invitations: Invitation[];
  /** An invitation waits at their address, but Google doesn't vouch for it. The invitation's link opens it. */
  needsLink: boolean;
  /** Organisations that they closed, and can reopen by joining. */
  closed: Invitation[];
  /** The organisation that has turned off their access, while they belong to no other. */
  deactivatedIn: string | null;
  mayCreate: boolean;
}

export interface SignInReply extends Membership {
  token: string;
}

/** What the app may know of a server before anyone signs in. */
export interface ServerInfo {
  googleClientId: string | null;
  /** The web map's tile address and its credit, where the operator has set them. */
  mapTileUrl?: string;
  mapAttribution?: string;
  /** Whether the server can mail invitations and support messages. */
  sendsMail?: boolean;
  supportEmail?: string;
  sentryDsn?: string;
  /** The people to choose from on a demo server. */
  demoUsers?: { email: string; displayName: string; role: Role }[];
}
