import { sumOf } from '../values/money';
import { LEDGER_COLUMNS, unitLedgers, type LedgerColumn, type UnitLedger } from './asset-books';
import {
  byUnitName,
  countFigure,
  largestBars,
  moneyFigure,
  withTotals,
  type ComputeReport,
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
    tables: [table('By count', 'count', 'number'), table(`By value (${currency})`, 'cents', 'money')],
  };
};
