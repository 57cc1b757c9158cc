import { byCategory } from '../assets/register';
import { sumOf } from '../values/money';
import { addTo, noAmount, unitLedgers, type Amount, type LedgerColumn } from './asset-books';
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
  const tallies = new Tallies<Amount, string | null>(noAmount);
  const byUnit = unitLedgers(db, filter, timeZone, (asset, unitId) => {
    if (inUnit(filter, unitId)) addTo(tallies.of(asset.category), asset);
  });
  const ledgers = byUnitName(db, byUnit, filter);
  const total = (column: LedgerColumn, measure: keyof Amount) =>
    sumOf(ledgers, ([, ledger]) => ledger[column][measure]);
  const categories = byCategory(tallies).map(([name, amounts]) => ({
    name: name || 'No category',
    count: sumOf(amounts, ({ count }) => count),
    cents: sumOf(amounts, ({ cents }) => cents),
  }));

  return {
    totals: [
      countFigure('Assets held', total('closing', 'count')),
      moneyFigure('Value held', total('closing', 'cents'), currency),
      countFigure('Added', total('added', 'count')),
      countFigure('Disposed', total('disposed', 'count')),
    ],
    chart: {
      title: 'Assets by category',
      bars: largestBars(
        categories.map(({ name, count }) => [name, count]),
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
        rows: ledgers.map(([name, { closing, added, movedIn, movedOut, disposed }]) => [
          name,
          closing.count,
          closing.cents,
          ...[added, movedIn, movedOut, disposed].map(({ count }) => count),
        ]),
      }),
      withTotals({
        title: 'By category',
        columns: [
          { title: 'Category' },
          { title: 'Assets held', kind: 'number' },
          { title: 'Value held', kind: 'money' },
        ],
        rows: categories.map(({ name, count, cents }) => [name, count, cents]),
      }),
    ],
  };
};
