import { sumOf } from '../values/money';
import { compareText } from '../values/text';
import { unitLedgers, type UnitLedger } from './asset-books';
import {
  byUnitName,
  numberColumns,
  countFigure,
  inUnit,
  largestBars,
  moneyFigure,
  Tallies,
  withTotals,
  type ComputeReport,
} from './report';

/** What is held at the end of the period, by unit and category, and what came and went during it. */
export const inventoryReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const tallies = new Tallies(() => ({ count: 0, cents: 0 }));
  const byUnit = unitLedgers(db, filter, timeZone, ({ category, valueCents }, unitId) => {
    if (!inUnit(filter, unitId)) return;
    const tally = tallies.of(category?.trim() || 'No category');
    tally.count += 1;
    tally.cents += valueCents ?? 0;
  });
  const ledgers = byUnitName(db, byUnit, filter);
  const total = (of: (ledger: UnitLedger) => number) => sumOf(ledgers, ([, ledger]) => of(ledger));
  const categories = [...tallies].sort((a, b) => compareText(a[0], b[0]));

  return {
    totals: [
      countFigure(
        'Assets held',
        total(({ count }) => count.closing),
      ),
      moneyFigure(
        'Value held',
        total(({ cents }) => cents.closing),
        currency,
      ),
      countFigure(
        'Added',
        total(({ count }) => count.added),
      ),
      countFigure(
        'Disposed',
        total(({ count }) => count.disposed),
      ),
    ],
    chart: {
      title: 'Assets by category',
      bars: largestBars(
        categories.map(([name, { count }]) => [name, count]),
        countFigure,
      ),
    },
    tables: [
      withTotals({
        title: 'By unit',
        columns: [
          { title: 'Unit' },
          { title: 'Assets held', kind: 'number' },
          { title: 'Value held', kind: 'money' },
          ...numberColumns('Added', 'Moved in', 'Moved out', 'Disposed'),
        ],
        rows: ledgers.map(([name, { count, cents }]) => [
          name,
          count.closing,
          cents.closing,
          count.added,
          count.movedIn,
          count.movedOut,
          count.disposed,
        ]),
      }),
      withTotals({
        title: 'By category',
        columns: [
          { title: 'Category' },
          { title: 'Assets held', kind: 'number' },
          { title: 'Value held', kind: 'money' },
        ],
        rows: categories.map(([name, { count, cents }]) => [name, count, cents]),
      }),
    ],
  };
};
