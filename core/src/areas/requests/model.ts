import { coded, type Message } from '../../language/message';
import type { ReasonCode } from '../../language/reasons';
import type { EntityTable, Stamped } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import type { TransferLine } from '../assets/model';

export const REQUEST_STATUS_NAMES = {
  waiting: coded('requestStatus.waiting', 'Waiting'),
  approved: coded('requestStatus.approved', 'Approved'),
  declined: coded('requestStatus.declined', 'Declined'),
  withdrawn: coded('requestStatus.withdrawn', 'Withdrawn'),
} satisfies Record<string, Message>;
export type RequestStatus = keyof typeof REQUEST_STATUS_NAMES;

/** The rest of the transfer's payload, as it was asked for. */
export interface RequestTerms {
  location?: string | null;
  keepRooms?: boolean;
  custodianId?: string | null;
  returnBy?: CalendarDate | null;
  movedAt?: string | null;
  withReceipt?: boolean;
}

/**
 * A transfer that a manager has yet to make, and that then takes this id. With lines, its unit wants to send those
 * away. Without any, it wants what `reason` describes.
 */
export interface MoveRequest extends Stamped, ReasonCode {
  number: number | null;
  /** The unit that asks. */
  unitId: string;
  /** Null where the manager is to choose. */
  toUnitId: string | null;
  reason: string;
  lines: TransferLine[];
  terms: RequestTerms;
  status: RequestStatus;
  /** Why it was declined. */
  note: string | null;
  closedAt: Instant | null;
  closedBy: string | null;
  /** Whether the answer is still on the asker's Home. */
  unread: boolean;
}

export interface RequestRecords {
  moveRequest: MoveRequest;
}

export const requestEntities: EntityTable<RequestRecords> = {
  moveRequest: {
    name: coded('entity.moveRequest', 'Request'),
    units: ['unitId'],
    onHome: (db) =>
      db.all('moveRequest').filter(({ status, unread }, at) => at === 0 || status === 'waiting' || unread),
  },
};
