import { t } from '../../language/translate';
import { sumOf } from '../../values/money';
import { byCategory } from '../assets/asset-list';
import { addTo, noAmount, unitLedgers, type Amount, type LedgerColumn } from './asset-books';
import { LEDGER_TITLES } from './ledger-report';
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
  const flows = (['added', 'movedIn', 'movedOut', 'disposed', 'reinstated'] as const).filter(
    (column) => column !== 'reinstated' || total(column, 'count') > 0,
  );
  const categories = byCategory(tallies).map(([name, amounts]) => ({
    name: name || t('No category'),
    count: sumOf(amounts, ({ count }) => count),
    cents: sumOf(amounts, ({ cents }) => cents),
  }));

  return {
    totals: [
      countFigure(t('Assets held'), total('closing', 'count')),
      moneyFigure(t('Value held'), total('closing', 'cents'), currency),
      countFigure(t(LEDGER_TITLES.added), total('added', 'count')),
      countFigure(t(LEDGER_TITLES.disposed), total('disposed', 'count')),
    ],
    chart: {
      title: t('Assets by category'),
      bars: largestBars(
        categories.map(({ name, count }) => [name, count]),
        countFigure,
      ),
    },
    tables: [
      withTotals({
        title: t('By unit'),
        columns: [
          { title: t('Unit') },
          { title: t('Assets held'), kind: 'number' },
          { title: t('Value held'), kind: 'money' },
          ...numberColumns(...flows.map((column) => t(LEDGER_TITLES[column]))),
        ],
        rows: ledgers.map(([name, { closing, ...ledger }]) => [
          name,
          closing.count,
          closing.cents,
          ...flows.map((column) => ledger[column].count),
        ]),
      }),
      withTotals({
        title: t('By category'),
        columns: [
          { title: t('Category') },
          { title: t('Assets held'), kind: 'number' },
          { title: t('Value held'), kind: 'money' },
        ],
        rows: categories.map(({ name, count, cents }) => [name, count, cents]),
      }),
    ],
  };
};
