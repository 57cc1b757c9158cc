import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import { seesEveryUnit } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { Condition, LeftOutLine, TransferLine } from '../assets/model';

/** A person who answers for assets. They need no login. */
export interface Custodian extends Stamped {
  name: string;
  /** A staff number, or whatever the organisation's papers know them by. */
  reference: string | null;
  userId: string | null;
  retiredAt: Instant | null;
  /** When their account was deleted. The name then stays only until they are retired. */
  accountErasedAt: Instant | null;
}

/** An asset as it was when it was handed over. */
export interface HandoverLine extends TransferLine {
  unitId: string;
  location: string | null;
  condition: Condition | null;
}

/** A person as a paper names them, whatever they are called later. */
export type Party = Pick<Custodian, 'name' | 'reference'>;

export interface Handover extends Stamped {
  number: number | null;
  custodianId: string;
  receiver: Party;
  /** Who answered for it all before, if one person did. */
  fromCustodianId: string | null;
  giver: Party | null;
  note: string | null;
  /** Every unit that the paper speaks of. */
  unitIds: string[];
  /** The units whose headship passed with it. */
  headOfUnitIds: string[];
  lines: HandoverLine[];
  leftOut: LeftOutLine[];
}

/** A link in an asset's chain of custodians. Null at either end stands for the head of its unit. */
export interface CustodyChange extends Stamped {
  assetId: string;
  /** The version that it gave the asset, which orders the chain without a look at the links before. */
  step: number;
  fromCustodianId: string | null;
  toCustodianId: string | null;
  /** Never earlier than the step before. */
  at: Instant;
  handoverId: string | null;
  /** Kept here because not everyone who sees the asset sees the paper. */
  handoverNumber: number | null;
  movementId: string | null;
}

/** A link in a unit's chain of heads. */
export interface HeadChange extends Stamped {
  unitId: string;
  step: number;
  headId: string | null;
  /** Never earlier than the step before. */
  at: Instant;
  handoverId: string | null;
}

export interface CustodyRecords {
  custodian: Custodian;
  handover: Handover;
  custodyChange: CustodyChange;
  headChange: HeadChange;
}

export const custodyEntities: EntityTable<CustodyRecords> = {
  custodian: {
    name: coded('entity.custodian', 'Custodian'),
    onHome: NOT_ON_HOME,
    personal: ['name', 'reference', 'userId'],
    // Drivers make no papers.
    redact: (actor, custodian) => (actor.role === 'driver' ? { ...custodian, reference: null } : custodian),
  },
  handover: {
    name: coded('entity.handover', 'Handover'),
    onHome: NOT_ON_HOME,
    personal: ['receiver', 'giver'],
    // A paper is seen whole or not at all.
    audience: (actor, { unitIds }) => seesEveryUnit(actor.role) || unitIds.every((id) => actor.unitIds.includes(id)),
  },
  custodyChange: {
    name: coded('entity.custodyChange', 'Change of custodian'),
    onHome: NOT_ON_HOME,
    parents: [{ field: 'assetId', entities: ['asset'] }],
    historyOnly: true,
  },
  headChange: { name: coded('entity.headChange', 'Change of head'), onHome: NOT_ON_HOME, historyOnly: true },
};
