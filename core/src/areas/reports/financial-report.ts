import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { sumOf } from '../../values/money';
import { compareKeys, compareText } from '../../values/text';
import { dateIn, endOfDay } from '../../values/zones';
import type { Contract, Expense } from '../contracts/model';
import { contractStanding, type ContractStanding } from '../contracts/standing';
import { unitName } from '../organisation/names';
import { orderUnitAt } from '../work-orders/order-facts';
import { placesOfOrder } from './order-spells';
import { includesDate } from './period';
import {
  countFigure,
  inUnit,
  largestBars,
  listing,
  moneyColumns,
  moneyFigure,
  Tallies,
  textColumns,
  withTotals,
  type ComputeReport,
  type ReportFilter,
  type ReportTable,
} from './report';
import { jobsDone, type Job } from './work-done';

/** An expense with the unit that bears it. */
type Charge = Expense & { unitId: string | null };

interface Spending {
  contract: Contract;
  expenses: Charge[];
  cents: number;
  /** The whole contract's, at the end of the period. */
  standing: ContractStanding;
}

function charged(db: Reader, expense: Expense, timeZone: string): Charge {
  const order = expense.workOrderId && placesOfOrder(db, expense.workOrderId);
  return { unitId: order ? orderUnitAt(order, endOfDay(expense.date, timeZone)) : null, ...expense };
}

const unitLabel = (db: Reader, unitId: string | null): string => (unitId ? unitName(db, unitId) : t('Unallocated'));

const spent = (spending: readonly Spending[]): number => sumOf(spending, ({ cents }) => cents);

/** The contracts with spending that the filter asks for and, for all units, the others that ran in the period. */
function spendingByContract(db: Reader, filter: ReportFilter, timeZone: string): Spending[] {
  const end = { date: filter.to, at: endOfDay(filter.to, timeZone) };
  const ran = ({ startDate, endDate, createdAt }: Contract) =>
    (startDate ?? dateIn(createdAt, timeZone)) <= filter.to && (endDate ?? filter.from) >= filter.from;
  return db
    .all('contract')
    .map((contract) => {
      const expenses = db
        .find('expense', 'contractId', contract.id)
        .filter(({ date }) => includesDate(filter, date))
        .map((expense) => charged(db, expense, timeZone))
        .filter(({ unitId }) => inUnit(filter, unitId));
      const cents = sumOf(expenses, ({ valueCents }) => valueCents);
      return { contract, expenses, cents, standing: contractStanding(db, contract, end) };
    })
    .filter(({ contract, expenses }) => expenses.length > 0 || (!filter.unitId && ran(contract)))
    .sort((a, b) => compareText(a.contract.supplierName, b.contract.supplierName));
}

function contractTable(spending: readonly Spending[]): ReportTable {
  return withTotals({
    title: t('Contracts'),
    columns: [
      ...textColumns(t('Supplier'), t('Contract')),
      ...moneyColumns(t('Spent in period'), t('Value'), t('Spent in all'), t('Reserved'), t('Balance')),
      { title: t('Executed'), kind: 'percent' },
    ],
    rows: spending.map(({ contract, cents, standing }) => {
      const { valueCents, spentCents, reservedCents, balanceCents, executionPercent } = standing;
      const figures = [cents, valueCents, spentCents, reservedCents, balanceCents, Math.floor(executionPercent)];
      return [contract.supplierName, contract.number, ...figures];
    }),
  });
}

/** `jobCosts` are given only with the organisation's own currency, which they are kept in. */
function unitTable(db: Reader, spending: readonly Spending[], jobCosts?: readonly Job[]): ReportTable {
  const tallies = new Tallies<{ expenses: number; jobs: number }, string | null>(() => ({ expenses: 0, jobs: 0 }));
  for (const expense of spending.flatMap(({ expenses }) => expenses)) {
    tallies.of(expense.unitId).expenses += expense.valueCents;
  }
  for (const { unitId, costCents } of jobCosts ?? []) if (costCents > 0) tallies.of(unitId).jobs += costCents;
  return withTotals({
    title: t('By unit'),
    columns: [
      { title: t('Unit') },
      ...moneyColumns(t('Contract expenses'), ...(jobCosts ? [t('Cost of jobs done')] : [])),
    ],
    rows: [...tallies]
      .sort(([a], [b]) => Number(!a) - Number(!b) || compareText(unitLabel(db, a), unitLabel(db, b)))
      .map(([unitId, { expenses, jobs }]) => [unitLabel(db, unitId), expenses, ...(jobCosts ? [jobs] : [])]),
  });
}

function expenseTable(db: Reader, spending: readonly Spending[]): ReportTable {
  return listing({
    title: t('Spending history'),
    columns: [
      { title: t('Date'), kind: 'date' },
      ...textColumns(t('Supplier'), t('Contract'), t('Description'), t('Unit')),
      ...moneyColumns(t('Amount')),
    ],
    items: spending
      .flatMap(({ contract, expenses }) => expenses.map((expense) => ({ contract, expense })))
      .sort((a, b) => compareKeys(a.expense.date, b.expense.date)),
    row: ({ contract, expense }) => [
      expense.date,
      contract.supplierName,
      contract.number,
      expense.description,
      unitLabel(db, expense.unitId),
      expense.valueCents,
    ],
    totalCents: spent(spending),
  });
}

export const financialReport: ComputeReport = (db, filter, { timeZone, currency: home }) => {
  const jobs = jobsDone(db, filter, timeZone);
  const spending = spendingByContract(db, filter, timeZone);
  const byCurrency = groupBy(spending, ({ contract }) => contract.currency);
  const currencies = [home, ...[...byCurrency.keys()].filter((each) => each !== home).sort()];
  const inCurrency = (currency: string) => byCurrency.get(currency) ?? [];
  const balance = sumOf(inCurrency(home), ({ standing }) => standing.balanceCents);

  // Bars can only be compared within one currency: the first in which anything was spent.
  const charted = currencies.find((currency) => spent(inCurrency(currency)) > 0) ?? home;
  const suppliers = groupBy(inCurrency(charted), ({ contract }) => contract.supplierName);

  return {
    totals: [
      ...currencies.map((currency) =>
        moneyFigure(t('Spent ({currency})', { currency }), spent(inCurrency(currency)), currency),
      ),
      countFigure(
        t('Expenses'),
        sumOf(spending, ({ expenses }) => expenses.length),
      ),
      moneyFigure(t('Balance at the end ({currency})', { currency: home }), balance, home),
      moneyFigure(
        t('Cost of jobs done'),
        sumOf(jobs, ({ costCents }) => costCents),
        home,
      ),
    ],
    chart: {
      title: t('Spending by supplier ({currency})', { currency: charted }),
      bars: largestBars(
        [...suppliers].map(([name, some]) => [name, spent(some)]),
        (name, cents) => moneyFigure(name, cents, charted),
      ),
    },
    tables: currencies.flatMap((currency) => {
      const some = inCurrency(currency);
      const tables = [
        contractTable(some),
        unitTable(db, some, currency === home ? jobs : undefined),
        expenseTable(db, some),
      ];
      return tables.map((table) => ({ ...table, title: `${table.title} (${currency})`, currency }));
    }),
  };
};
