import type { Asset } from '../assets/model';
import { unitName, userName } from '../organisation/names';
import type { Reader } from '../records/types';
import type { Instant } from '../values/dates';
import { sumOf } from '../values/money';
import { compareKeys } from '../values/text';
import { dateIn } from '../values/zones';
import { LEDGER_COLUMNS, unitLedgers, type LedgerColumn, type Amount } from './asset-books';
import { during } from './period';
import {
  byUnitName,
  countFigure,
  inUnit,
  largestBars,
  listing,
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

type DisposedAsset = Asset & { disposedAt: Instant };

/** The assets behind the Disposed column. */
function disposalTable(db: Reader, filter: ReportFilter, timeZone: string): ReportTable {
  const inPeriod = during(filter, timeZone);
  const disposed = db
    .all('asset')
    .filter((asset): asset is DisposedAsset => inPeriod(asset.disposedAt) && inUnit(filter, asset.unitId))
    .sort((a, b) => compareKeys(a.disposedAt, b.disposedAt));
  return listing({
    title: 'Disposals',
    columns: [
      { title: 'Date', kind: 'date' },
      ...textColumns('Tag', 'Asset', 'Unit', 'Reason', 'By'),
      { title: 'Value', kind: 'money' },
    ],
    items: disposed,
    row({ id, disposedAt, tag, name, unitId, valueCents }) {
      const step = db.find('statusChange', 'parentId', id).find(({ to }) => to === 'disposed');
      const [reason, by] = step ? [step.reason, userName(db, step.userId)] : [null, null];
      return [dateIn(disposedAt, timeZone), tag, name, unitName(db, unitId), reason, by, valueCents];
    },
    totalCents: sumOf(disposed, ({ valueCents }) => valueCents),
  });
}

/** Opening + added + moved in − moved out − disposed = closing, for each unit. */
export const ledgerReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const ledgers = byUnitName(db, unitLedgers(db, filter, timeZone), filter);
  const total = (measure: keyof Amount, column: LedgerColumn) =>
    sumOf(ledgers, ([, ledger]) => ledger[column][measure]);
  const table = (title: string, measure: keyof Amount, kind: 'number' | 'money'): ReportTable =>
    withTotals({
      title,
      columns: [{ title: 'Unit' }, ...LEDGER_COLUMNS.map((column) => ({ title: TITLES[column], kind }))],
      rows: ledgers.map(([name, ledger]) => [name, ...LEDGER_COLUMNS.map((column) => ledger[column][measure])]),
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
            ledgers.map(([name, { closing }]) => [name, closing.cents]),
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
