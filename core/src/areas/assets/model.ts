import { coded, type Message } from '../../language/message';
import { NO_REASON_CODE, type ReasonCode } from '../../language/reasons';
import { t } from '../../language/translate';
import { NOT_ON_HOME } from '../../records/entities';
import type { EntityTable, Stamped } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';

/** Those of an asset that is on the books. */
export const KEPT_STATUSES = ['in_use', 'storage', 'repair'] as const;
export type KeptStatus = (typeof KEPT_STATUSES)[number];

export const ASSET_STATUSES = [...KEPT_STATUSES, 'disposed'] as const;
export type AssetStatus = (typeof ASSET_STATUSES)[number];

export const ASSET_STATUS_NAMES: Record<AssetStatus, Message> = {
  in_use: coded('assetStatus.in_use', 'In use'),
  storage: coded('assetStatus.storage', 'In storage'),
  repair: coded('assetStatus.repair', 'In repair'),
  disposed: coded('assetStatus.disposed', 'Disposed'),
};

export const CONDITIONS = ['new', 'good', 'fair', 'poor', 'unserviceable'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_NAMES: Record<Condition, Message> = {
  new: coded('condition.new', 'New'),
  good: coded('condition.good', 'Good'),
  fair: coded('condition.fair', 'Fair'),
  poor: coded('condition.poor', 'Poor'),
  unserviceable: coded('condition.unserviceable', 'Unserviceable'),
};

export const assetCount = (count: number): string => t('{count, plural, one {# asset} other {# assets}}', { count });

export interface Loan {
  lenderUnitId: string;
  /** The room that it goes back to. */
  lenderLocation: string | null;
  returnBy: CalendarDate;
}

/** What an asset's disposal ended, which a reversal brings back. */
export interface Disposal {
  /** Its step in the asset's timeline, which has the reason and the author. */
  stepId: string;
  writeOffId: string | null;
  loan: Loan | null;
  missingSince: Instant | null;
  planIds: string[];
  orderIds: string[];
}

/** A time for which an asset was off the books, until a manager reversed its disposal. */
export interface Reversal {
  unitId: string;
  disposedAt: Instant;
  reversedAt: Instant;
  writeOffId: string | null;
  /** The timeline's steps for the disposal and for its reversal. */
  disposalStepId: string | null;
  stepId: string;
}

export interface Asset extends Stamped {
  tag: string;
  /** The tag without case or outer spaces, unique in the organisation. */
  tagKey: string;
  /** Its `tagKey` without leading zeros, if it has any. */
  unpaddedTag: string | null;
  name: string;
  category: string | null;
  /** Whose books it is on. In transit, that is still the sender. */
  unitId: string;
  /** The room. */
  location: string | null;
  serial: string | null;
  status: AssetStatus;
  qrValue: string;
  acquiredAt: CalendarDate | null;
  valueCents: number | null;
  lastMovementId: string | null;
  /** When it left the books, which is never before its last movement or reversal. */
  disposedAt: Instant | null;
  /** Null too for a disposal that was made before these were kept. */
  disposal: Disposal | null;
  /** Oldest first. */
  reversals: Reversal[] | null;
  /** The transfer that it is in transit on, and where that goes. */
  transferId: string | null;
  transitToUnitId: string | null;
  loan: Loan | null;
  condition: Condition | null;
  brand: string | null;
  model: string | null;
  supplier: string | null;
  notes: string | null;
  /** The organisation's own fields, by their names. */
  extra: Record<string, string> | null;
  /** Who answers for it. With nobody here, the head of its unit does. */
  custodianId: string | null;
  /** The day on which it left the books. */
  disposedOn: CalendarDate | null;
  /** When a count last saw it. */
  lastSeenAt: Instant | null;
  /** When a count failed to find it, unless it has been seen since. */
  missingSince: Instant | null;
}

/** What an asset starts without. */
export const BLANK_ASSET_FIELDS = {
  condition: null,
  brand: null,
  model: null,
  supplier: null,
  notes: null,
  extra: null,
  custodianId: null,
  disposedOn: null,
  disposal: null,
  reversals: null,
  lastSeenAt: null,
  missingSince: null,
  unpaddedTag: null,
} satisfies Partial<Asset>;

/** Nothing in the books may be dated before this. It is empty if no disposal was ever reversed. */
export const lastReversedAt = ({ reversals }: Asset): Instant => reversals?.at(-1)?.reversedAt ?? '';

/** A column that the organisation has added to its register. Assets hold its values in `extra`, under its name. */
export interface AssetField extends Stamped {
  name: string;
  nameKey: string;
  /** The keys of the names that it had, which a device or a spreadsheet may still use. */
  formerKeys: string[];
  position: number;
}

export interface AssetMovement extends Stamped, ReasonCode {
  assetId: string;
  /** Its place in the asset's chain, from 1. */
  step: number;
  fromUnitId: string;
  toUnitId: string;
  fromLocation: string | null;
  toLocation: string | null;
  reason: string;
  /** Who moved it or, on a transfer with receipt, who accepted it. */
  userId: string;
  /** Never earlier than the step before. `createdAt` is when the move was entered. */
  movedAt: Instant;
  transferId: string | null;
  /** Kept here because not everyone who sees the asset sees the transfer. */
  transferNumber: number | null;
  /** The count whose correction this is. */
  stocktakeId: string | null;
  /** The movement that this one undoes. */
  reversesId: string | null;
  returnBy: CalendarDate | null;
  /** The loan as it stood before, which a reversal restores. */
  priorLoan: Loan | null;
  /** Its own custodian before, which a reversal restores too. */
  priorCustodianId: string | null;
  /** The version that it gave the asset. An edit made on an earlier one did not know of it. */
  assetVersion: number | null;
}

/** An asset as it was when it was sent, since either unit may lose sight of it. */
export interface TransferLine {
  assetId: string;
  tag: string;
  name: string;
  serial: string | null;
  valueCents: number | null;
}

export interface LeftOutLine extends Partial<ReasonCode> {
  assetId: string;
  /** Tag and name, unless the sender couldn't see the asset. */
  label: string | null;
  reason: string;
}

export type TransitOutcome = 'received' | 'refused' | 'recalled';

export interface TransferAnswer {
  outcome: TransitOutcome;
  assetIds: string[];
  note: string | null;
  userId: string;
  at: Instant;
}

/** A line whose move a manager has undone. */
export interface UndoneLine {
  assetId: string;
  userId: string;
  at: Instant;
}

export interface Transfer extends Stamped, ReasonCode {
  number: number | null;
  fromUnitId: string;
  toUnitId: string;
  reason: string;
  /** The room at the destination. */
  location: string | null;
  /** Who answers for the assets there, if not its head. */
  custodianId: string | null;
  returnBy: CalendarDate | null;
  /** Each asset goes into a room with the name of the one that it leaves. */
  keepRooms: boolean;
  withReceipt: boolean;
  status: 'in_transit' | 'closed';
  lines: TransferLine[];
  leftOut: LeftOutLine[];
  answers: TransferAnswer[];
  undone: UndoneLine[];
}

/** A tag that an asset once had. No other asset may take it. */
interface FormerTag extends Stamped {
  assetId: string;
  tagKey: string;
  unpaddedTag: string | null;
}

/** Tells someone that their move did not hold: a later one overtook it, or their transfer was refused. */
export interface MoveNotice extends Stamped {
  userId: string;
  assetId: string;
  label: string;
  /** Where they had put it. */
  fromUnitId: string;
  toUnitId: string;
  /** The transfer that was refused. `assetId` and `label` then name the first asset that came back. */
  transferId: string | null;
}

export interface AssetRecords {
  asset: Asset;
  assetField: AssetField;
  transfer: Transfer;
  assetMovement: AssetMovement;
  formerTag: FormerTag;
  moveNotice: MoveNotice;
}

const itsAsset = [{ field: 'assetId', entities: ['asset'] }] as const;

export const assetEntities: EntityTable<AssetRecords> = {
  asset: {
    name: coded('entity.asset', 'Asset'),
    // The first tells Home that there is a register.
    onHome: (db) =>
      db
        .all('asset')
        .filter(
          ({ id, loan, status }, at) =>
            at === 0 || loan || (status === 'disposed' && db.find('equipment', 'assetId', id).length > 0),
        ),
    units: ['unitId', 'transitToUnitId'],
    added: BLANK_ASSET_FIELDS,
  },
  assetField: { name: coded('entity.assetField', 'Own field'), onHome: NOT_ON_HOME },
  transfer: {
    name: coded('entity.transfer', 'Transfer'),
    onHome: (db) =>
      db
        .all('transfer')
        .filter(
          ({ id, status }) => status === 'in_transit' || db.all('moveNotice').some((each) => each.transferId === id),
        ),
    units: ['fromUnitId', 'toUnitId'],
    added: { undone: [], keepRooms: false, custodianId: null, ...NO_REASON_CODE },
  },
  assetMovement: {
    name: coded('entity.assetMovement', 'Movement'),
    onHome: NOT_ON_HOME,
    parents: itsAsset,
    historyOnly: true,
    added: { assetVersion: null, priorCustodianId: null, ...NO_REASON_CODE },
  },
  formerTag: {
    name: coded('entity.formerTag', 'Former tag'),
    parents: itsAsset,
    historyOnly: true,
    added: { unpaddedTag: null },
  },
  moveNotice: {
    name: coded('entity.moveNotice', 'Notice'),
    audience: (actor, notice) => actor.id === notice.userId,
    historyOnly: true,
    added: { transferId: null },
  },
};
