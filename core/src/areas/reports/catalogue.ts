import { coded, phrase, type Message } from '../../language/message';
import { financialReport } from './financial-report';
import { fleetReport } from './fleet-report';
import { holdingsReport } from './holdings-report';
import { inventoryReport } from './inventory-report';
import { ledgerReport } from './ledger-report';
import { maintenanceReport } from './maintenance-report';
import { movementReport } from './movement-report';
import type { ComputeReport } from './report';

export const REPORT_KINDS = [
  'maintenance',
  'inventory',
  'financial',
  'fleet',
  'holdings',
  'ledger',
  'movements',
] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const isReportKind = (kind: string): kind is ReportKind => REPORT_KINDS.some((each) => each === kind);

export interface ReportType {
  title: Message;
  /** What its files are called. */
  fileName: Message;
  summary: Message;
  /** How it counts. This is shown and printed with the figures. */
  basis: Message;
  /** It takes one date, in place of a range. */
  oneDay?: boolean;
  byPerson?: boolean;
  /** It goes by assets and their moves alone, which a device keeps for all time. */
  ofAssets?: boolean;
  compute: ComputeReport;
}

const ASSET_BASIS = phrase(
  'An asset counts from the day it was acquired, or else registered, until it is disposed of. In transit it stays with the sender. Values are those now in the register.',
);

export const REPORTS: Record<ReportKind, ReportType> = {
  maintenance: {
    title: phrase('Maintenance report'),
    summary: phrase('Orders opened, work done and its cost'),
    basis: phrase(
      'A job is a finished order, or maintenance recorded without one. It counts on the day and under the unit where it was done. An order counts under the unit that had it at the time.',
    ),
    fileName: coded('fileName.maintenance', 'maintenance'),
    compute: maintenanceReport,
  },
  inventory: {
    title: phrase('Inventory report'),
    summary: phrase('Assets and their value, by unit and category'),
    basis: phrase('What is held is counted at the end of the last day. {basis}', { basis: ASSET_BASIS }),
    fileName: coded('fileName.inventory', 'inventory'),
    ofAssets: true,
    compute: inventoryReport,
  },
  financial: {
    title: phrase('Financial report'),
    summary: phrase('Spending, and what is left of each contract'),
    basis: phrase(
      "An expense belongs to the unit that had its order that day, or else is unallocated. A contract's value and balance are those at the end of the last day, for all units. Currencies are never added together, nor are job costs and expenses, which may be the same money.",
    ),
    fileName: coded('fileName.financial', 'financial'),
    compute: financialReport,
  },
  fleet: {
    title: phrase('Fleet report'),
    summary: phrase('Kilometres, repairs and runs'),
    basis: phrase(
      "A trip counts on the day of the reading that ends it, under the unit that had the vehicle then. A route's kilometres are part of its vehicle's.",
    ),
    fileName: coded('fileName.fleet', 'fleet'),
    compute: fleetReport,
  },
  holdings: {
    title: phrase('Holdings on a date'),
    summary: phrase('Every asset that each unit held'),
    basis: ASSET_BASIS,
    oneDay: true,
    fileName: coded('fileName.holdings', 'holdings'),
    ofAssets: true,
    compute: holdingsReport,
  },
  ledger: {
    title: phrase('Asset ledger'),
    summary: phrase('From opening to closing, by count and value'),
    basis: phrase('Opening + added + moved in − moved out − disposed + any reinstated = closing. {basis}', {
      basis: ASSET_BASIS,
    }),
    fileName: coded('fileName.ledger', 'ledger'),
    ofAssets: true,
    compute: ledgerReport,
  },
  movements: {
    title: phrase('Movement log'),
    summary: phrase('Who moved what, where to and why'),
    basis: phrase(
      'A transfer with receipt is logged when it is received, under the person who accepted it. An asset that moved twice counts twice, at its present value.',
    ),
    byPerson: true,
    fileName: coded('fileName.movements', 'movements'),
    ofAssets: true,
    compute: movementReport,
  },
};
