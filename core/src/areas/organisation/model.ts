import { ENGLISH } from '../../language/language';
import { coded } from '../../language/message';
import { isAdmin, type Role } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import { MONDAY_TO_FRIDAY } from '../calendar/model';

export interface Organisation extends Stamped {
  name: string;
  timeZone: string;
  currency: string;
  /** For its papers, and for mail to people who haven't chosen one. */
  language: string;
  /** Weekdays; 0 is Sunday. */
  workingDays: number[];
  /** Whether a technician's move must be a request. */
  movesNeedApproval: boolean;
  /** Whether an asset changes unit only when its destination confirms it. */
  movesNeedReceipt: boolean;
  /** When its last member left. The records stay, and that person can reopen it. */
  closedAt: Instant | null;
}

export const NO_MOVE_RULES = { movesNeedApproval: false, movesNeedReceipt: false };

export interface Unit extends Stamped {
  name: string;
  address: string | null;
  archivedAt: Instant | null;
  /** The custodian who answers for whatever in it has no other. */
  headId?: string | null;
}

/** A member, or an invitation for as long as `joinedAt` is null. */
export interface User extends Stamped {
  /** Hidden from colleagues who are not administrators. */
  email: string | null;
  displayName: string;
  /** Null while they follow their device. */
  language: string | null;
  /** The hours that they have for maintenance in a week. Null is 40. */
  weeklyHours: number | null;
  /** Whether they get the morning summary by mail, while they are a manager or an administrator. */
  wantsSummary: boolean;
  role: Role;
  unitIds: string[];
  /** The units that they were last taken off, whose work their device may still hold. */
  pastUnits?: { unitId: string; until: Instant }[] | null;
  /** The units that they were last given, of whose earlier work their device knew nothing. */
  newUnits?: { unitId: string; since: Instant }[] | null;
  active: boolean;
  /** How often their access has ended. A session, link or calendar address holds only while this stays the same. */
  deactivations: number;
  invitedAt: Instant | null;
  joinedAt: Instant | null;
  leftAt: Instant | null;
  deletionRequestedAt: Instant | null;
  /** When the name, the address and the sign-in were removed. The id stays, for the history. */
  erasedAt: Instant | null;
}

export const NO_PREFERENCES = { language: null, weeklyHours: null, wantsSummary: true } as const;

/** A call for help, from its author to the administrators. */
export interface SupportMessage extends Stamped {
  text: string;
  handledAt: Instant | null;
}

export const DELETED_USER_NAME = coded('user.deleted', 'Deleted user');
/** What is stored in place of an erased name. */
export const DELETED_USER = DELETED_USER_NAME.text;

export interface OrganisationRecords {
  organisation: Organisation;
  unit: Unit;
  user: User;
  supportMessage: SupportMessage;
}

export const organisationEntities: EntityTable<OrganisationRecords> = {
  organisation: {
    name: coded('entity.organisation', 'Organisation'),
    added: { closedAt: null, language: ENGLISH.tag, workingDays: MONDAY_TO_FRIDAY, ...NO_MOVE_RULES },
  },
  unit: { name: coded('entity.unit', 'Unit'), added: { headId: null } },
  user: {
    name: coded('entity.user', 'User'),
    added: { pastUnits: null, newUnits: null, deactivations: 0, ...NO_PREFERENCES },
    personal: ['email', 'displayName'],
    redact: (actor, user) =>
      isAdmin(actor) || actor.id === user.id ? user : { ...user, email: null, deletionRequestedAt: null },
  },
  supportMessage: {
    name: coded('entity.supportMessage', 'Support message'),
    personal: ['text'],
    audience: (actor, message) => isAdmin(actor) || actor.id === message.createdBy,
  },
};
