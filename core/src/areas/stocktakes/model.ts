import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import type { Actor, EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { Condition } from '../assets/model';

export interface Stocktake extends Stamped {
  /** Null until the server has given it one. */
  number: number | null;
  unitId: string;
  status: 'open' | 'closed';
  startedAt: Instant;
  startedBy: string;
  closedAt: Instant | null;
  closedBy: string | null;
}

/** An inventory of many units. Its counts are those that its units make while it is open. */
export interface Campaign extends Stamped {
  name: string;
  unitIds: string[];
  startedAt: Instant;
  closedAt: Instant | null;
}

/** `moved` came or went while the count was open. `unchecked` is a code that only the server can place. */
export const COUNT_OUTCOME_NAMES = {
  found: coded('countOutcome.found', 'Found'),
  missing: coded('countOutcome.missing', 'Missing'),
  misplaced: coded('countOutcome.misplaced', 'Misplaced'),
  unknown: coded('countOutcome.unknown', 'Unknown'),
  moved: coded('countOutcome.moved', 'Moved meanwhile'),
  unchecked: coded('countOutcome.unchecked', 'To be checked'),
} as const;
export type CountOutcome = keyof typeof COUNT_OUTCOME_NAMES;
export const COUNT_OUTCOMES = Object.keys(COUNT_OUTCOME_NAMES) as CountOutcome[];

/** What the register said about an asset. It is copied, since the unit may never see the asset itself. */
export interface Listing {
  assetId: string | null;
  tag: string | null;
  name: string | null;
  listedUnitId: string | null;
  listedLocation: string | null;
  valueCents: number | null;
}

export interface Finding extends Listing {
  id: string;
  outcome: CountOutcome;
  /** Like the rest of the scan, it is null for an asset that nobody scanned. */
  code: string | null;
  seenAt: Instant | null;
  seenBy: string | null;
  location: string | null;
  /** As noted by whoever scanned it. Closing the count puts it on the asset. */
  condition: Condition | null;
  /** The correction that a manager accepted. */
  movementId: string | null;
  /** When that move was undone. */
  undoneAt: Instant | null;
}

/** One record for each scanned code, so that people counting together never write the same one. Closing adds the rest. */
export interface StocktakeLine extends Stamped, Finding {
  stocktakeId: string;
}

export interface StocktakeRecords {
  campaign: Campaign;
  stocktake: Stocktake;
  stocktakeLine: StocktakeLine;
}

export const seesCounts = ({ role }: Pick<Actor, 'role'>): boolean => role !== 'driver';

export const stocktakeEntities: EntityTable<StocktakeRecords> = {
  campaign: { name: coded('entity.campaign', 'Campaign'), audience: seesCounts },
  stocktake: {
    name: coded('entity.stocktake', 'Count'),
    audience: seesCounts,
    units: ['unitId'],
    window: { open: { field: 'closedAt', value: null } },
  },
  stocktakeLine: {
    name: coded('entity.stocktakeLine', 'Count line'),
    onHome: NOT_ON_HOME,
    parents: [{ field: 'stocktakeId', entities: ['stocktake'] }],
    added: { undoneAt: null, condition: null },
    window: { follows: 'details' },
  },
};
