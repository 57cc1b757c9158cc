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
  title: string;
  summary: string;
  /** How it counts. This is shown and printed with the figures. */
  basis: string;
  /** It takes one date, in place of a range. */
  oneDay?: boolean;
  byPerson?: boolean;
  compute: ComputeReport;
}

const ASSET_BASIS =
  'An asset counts from the day it was acquired, or else registered, until it is disposed of. In transit it stays with the sender. Values are those now in the register.';

export const REPORTS: Record<ReportKind, ReportType> = {
  maintenance: {
    title: 'Maintenance report',
    summary: 'Orders opened, work done and its cost',
    basis:
      'A job is a finished order, or maintenance recorded without one. It counts on the day and under the unit where it was done. An order counts under the unit that had it at the time.',
    compute: maintenanceReport,
  },
  inventory: {
    title: 'Inventory report',
    summary: 'Assets and their value, by unit and category',
    basis: `What is held is counted at the end of the last day. ${ASSET_BASIS}`,
    compute: inventoryReport,
  },
  financial: {
    title: 'Financial report',
    summary: 'Spending, and what is left of each contract',
    basis:
      "An expense belongs to the unit that had its order that day, or else is unallocated. A contract's value and balance are those at the end of the last day, for all units. Currencies are never added together, nor are job costs and expenses, which may be the same money.",
    compute: financialReport,
  },
  fleet: {
    title: 'Fleet report',
    summary: 'Kilometres, repairs and runs',
    basis:
      "A trip counts on the day of the reading that ends it, under the unit that had the vehicle then. A route's kilometres are part of its vehicle's.",
    compute: fleetReport,
  },
  holdings: {
    title: 'Holdings on a date',
    summary: 'Every asset that each unit held',
    basis: ASSET_BASIS,
    oneDay: true,
    compute: holdingsReport,
  },
  ledger: {
    title: 'Asset ledger',
    summary: 'From opening to closing, by count and value',
    basis: `Opening + added + moved in − moved out − disposed = closing. ${ASSET_BASIS}`,
    compute: ledgerReport,
  },
  movements: {
    title: 'Movement log',
    summary: 'Who moved what, where to and why',
    basis:
      'A transfer with receipt is logged when it is received, under the person who accepted it. An asset that moved twice counts twice, at its present value.',
    byPerson: true,
    compute: movementReport,
  },
};
