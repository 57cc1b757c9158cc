import type { Asset } from '../assets/model';
import { unitName, userName } from '../organisation/names';
import type { Reader } from '../records/types';
import type { Instant } from '../values/dates';
import { sumOf } from '../values/money';
import { compareKeys } from '../values/text';
import { dateIn } from '../values/zones';
import { LEDGER_COLUMNS, unitLedgers, type LedgerColumn, type UnitLedger } from './asset-books';
import { during } from './period';
import {
  byUnitName,
  countFigure,
  inUnit,
  largestBars,
  moneyFigure,
  textColumns,
  withTotals,
  type ComputeReport,
  type ReportFilter,
  type ReportTable,
} from './report';

const TITLES: Record<LedgerColumn, string> = {
  opening: 'Opening',
  added: 'Added',
  movedIn: 'Moved in',
  movedOut: 'Moved out',
  disposed: 'Disposed',
  closing: 'Closing',
};

/** The assets behind the Disposed column. */
function disposalTable(db: Reader, filter: ReportFilter, timeZone: string): ReportTable {
  const inPeriod = during(filter, timeZone);
  const rows = db
    .all('asset')
    .filter(
      (asset): asset is Asset & { disposedAt: Instant } => inPeriod(asset.disposedAt) && inUnit(filter, asset.unitId),
    )
    .sort((a, b) => compareKeys(a.disposedAt, b.disposedAt))
    .map(({ id, disposedAt, tag, name, unitId, valueCents }) => {
      const step = db.find('statusChange', 'parentId', id).find(({ to }) => to === 'disposed');
      const [reason, by] = step ? [step.reason, userName(db, step.userId)] : [null, null];
      return [dateIn(disposedAt, timeZone), tag, name, unitName(db, unitId), reason, by, valueCents];
    });
  return withTotals({
    title: 'Disposals',
    columns: [
      { title: 'Date', kind: 'date' },
      ...textColumns('Tag', 'Asset', 'Unit', 'Reason', 'By'),
      { title: 'Value', kind: 'money' },
    ],
    rows,
  });
}

/** Opening + added + moved in − moved out − disposed = closing, for each unit. */
export const ledgerReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const ledgers = byUnitName(db, unitLedgers(db, filter, timeZone), filter);
  const total = (measure: keyof UnitLedger, column: LedgerColumn) =>
    sumOf(ledgers, ([, ledger]) => ledger[measure][column]);
  const table = (title: string, measure: keyof UnitLedger, kind: 'number' | 'money'): ReportTable =>
    withTotals({
      title,
      columns: [{ title: 'Unit' }, ...LEDGER_COLUMNS.map((column) => ({ title: TITLES[column], kind }))],
      rows: ledgers.map(([name, ledger]) => [name, ...LEDGER_COLUMNS.map((column) => ledger[measure][column])]),
    });
  return {
    totals: [
      countFigure('Assets at opening', total('count', 'opening')),
      countFigure('Assets at closing', total('count', 'closing')),
      moneyFigure('Value at opening', total('cents', 'opening'), currency),
      moneyFigure('Value at closing', total('cents', 'closing'), currency),
    ],
    chart: filter.unitId
      ? {
          title: 'Assets in and out',
          bars: LEDGER_COLUMNS.map((column) => countFigure(TITLES[column], total('count', column))),
        }
      : {
          title: 'Closing value by unit',
          bars: largestBars(
            ledgers.map(([name, { cents }]) => [name, cents.closing]),
            (name, cents) => moneyFigure(name, cents, currency),
          ),
        },
    tables: [
      table('By count', 'count', 'number'),
      table(`By value (${currency})`, 'cents', 'money'),
      disposalTable(db, filter, timeZone),
    ],
  };
};
