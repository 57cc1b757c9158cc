import type { Cell, Table } from '../../documents/table';
import type { DeviceView } from '../../sync/device/device-view';
import type { Compliance } from '../compliance/compliance';
import { REPORTS, type ReportKind } from '../reports/catalogue';
import { placesOfOrder } from '../reports/order-spells';
import { includesDate, type Period } from '../reports/period';
import type { Report } from '../reports/report';
import { totalsOf, type CountTotals } from '../stocktakes/findings';
import type { Finding } from '../stocktakes/model';
import type { RowsWanted } from './questions';

/** Ten rows, and ten presses of "Show more". */
const FIRST_ROWS = 1010;

/** A report as plain data. */
export interface SentReport extends Omit<Report, 'tables'> {
  tables: (Omit<Table, 'title' | 'rows'> & { title: string; rows: (readonly Cell[])[] })[];
}

export const reportToSend = (report: Report, wanted: RowsWanted): SentReport => ({
  ...report,
  tables: report.tables.map(({ rows, ...table }) => ({
    ...table,
    rows: rows.slice(0, wanted === 'all' ? undefined : FIRST_ROWS),
    rowCount: rows.length,
  })),
});

/** The scores count every shortfall, however many are listed. */
export const complianceToSend = (compliance: Compliance, wanted: RowsWanted): Compliance =>
  wanted === 'all' ? compliance : { ...compliance, shortfalls: compliance.shortfalls.slice(-FIRST_ROWS) };

export type CountResult = CountTotals & { anyScanned: boolean };

export const countResult = (findings: readonly Finding[]): CountResult => ({
  ...totalsOf(findings),
  anyScanned: findings.some(({ seenAt }) => seenAt),
});

export const holdsPeriod = ({ wholeSince }: DeviceView, { from }: Period): boolean =>
  wholeSince === null || from >= wholeSince;

/** Whether this device has all that goes into a report. */
export function holdsReport(db: DeviceView, kind: ReportKind, period: Period): boolean {
  if (db.wholeSince === null || REPORTS[kind].ofAssets) return true;
  if (!holdsPeriod(db, period)) return false;
  // An expense is charged to its order's unit, and may be paid long after that order was closed.
  return (
    kind !== 'financial' ||
    db
      .all('expense')
      .every(({ date, workOrderId }) => !workOrderId || !includesDate(period, date) || placesOfOrder(db, workOrderId))
  );
}
