import type { Contract, Expense } from '../contracts/model';
import { contractStanding } from '../contracts/standing';
import type { Cell } from '../documents/table';
import { unitName } from '../organisation/names';
import type { Reader } from '../records/types';
import { groupBy } from '../values/collections';
import { sumOf } from '../values/money';
import { compareKeys, compareText } from '../values/text';
import { includesDate } from './period';
import {
  countFigure,
  inUnit,
  largestBars,
  moneyFigure,
  Tallies,
  textColumns,
  withTotals,
  type ComputeReport,
  type ReportFilter,
  type ReportTable,
} from './report';
import { jobsDone, type Job } from './work-done';

interface Spending {
  contract: Contract;
  expenses: Expense[];
  cents: number;
}

const unitOf = (db: Reader, { workOrderId }: Expense): string | null =>
  db.get('workOrder', workOrderId)?.unitId ?? null;

const unitLabel = (db: Reader, unitId: string | null): string => (unitId ? unitName(db, unitId) : 'Unallocated');

const moneyColumns = (...titles: string[]) => titles.map((title) => ({ title, kind: 'money' as const }));

/** The contracts with spending that the filter asks for and, for all units, the others that ran in the period. */
function spendingByContract(db: Reader, filter: ReportFilter): Spending[] {
  const ran = ({ startDate, endDate }: Contract) =>
    (startDate ?? filter.to) <= filter.to && (endDate ?? filter.from) >= filter.from;
  return db
    .all('contract')
    .map((contract) => {
      const expenses = db
        .find('expense', 'contractId', contract.id)
        .filter((expense) => includesDate(filter, expense.date) && inUnit(filter, unitOf(db, expense)));
      return { contract, expenses, cents: sumOf(expenses, ({ valueCents }) => valueCents) };
    })
    .filter(({ contract, expenses }) => expenses.length > 0 || (!filter.unitId && ran(contract)))
    .sort((a, b) => compareText(a.contract.supplierName, b.contract.supplierName));
}

function contractTable(db: Reader, spending: readonly Spending[]): ReportTable {
  return {
    title: 'Contracts',
    columns: [
      ...textColumns('Supplier', 'Contract'),
      ...moneyColumns('Spent in period', 'Value', 'Spent in all', 'Reserved', 'Balance'),
      { title: 'Executed', kind: 'percent' },
    ],
    rows: spending.map(({ contract, cents }) => {
      const { valueCents, spentCents, reservedCents, balanceCents, executionPercent } = contractStanding(db, contract);
      const figures = [cents, valueCents, spentCents, reservedCents, balanceCents, Math.floor(executionPercent)];
      return [contract.supplierName, contract.number, ...figures];
    }),
  };
}

/** `jobCosts` are given only with the organisation's own currency, which they are kept in. */
function unitTable(db: Reader, spending: readonly Spending[], jobCosts?: readonly Job[]): ReportTable {
  const tallies = new Tallies<{ spent: number; jobs: number }, string | null>(() => ({ spent: 0, jobs: 0 }));
  for (const expense of spending.flatMap(({ expenses }) => expenses)) {
    tallies.of(unitOf(db, expense)).spent += expense.valueCents;
  }
  for (const { unitId, costCents } of jobCosts ?? []) if (costCents > 0) tallies.of(unitId).jobs += costCents;
  return {
    title: 'By unit',
    columns: [{ title: 'Unit' }, ...moneyColumns('Contract expenses', ...(jobCosts ? ['Cost of jobs done'] : []))],
    rows: [...tallies]
      .sort(([a], [b]) => Number(!a) - Number(!b) || compareText(unitLabel(db, a), unitLabel(db, b)))
      .map(([unitId, { spent, jobs }]) => [unitLabel(db, unitId), spent, ...(jobCosts ? [jobs] : [])]),
  };
}

function expenseTable(db: Reader, spending: readonly Spending[]): ReportTable {
  const row = ({ supplierName, number }: Contract, expense: Expense): Cell[] => [
    expense.date,
    supplierName,
    number,
    expense.description,
    unitLabel(db, unitOf(db, expense)),
    expense.valueCents,
  ];
  return {
    title: 'Spending history',
    columns: [
      { title: 'Date', kind: 'date' },
      ...textColumns('Supplier', 'Contract', 'Description', 'Unit'),
      ...moneyColumns('Amount'),
    ],
    rows: spending
      .flatMap(({ contract, expenses }) => expenses.map((expense) => row(contract, expense)))
      .sort(([a], [b]) => compareKeys(String(a), String(b))),
  };
}

export const financialReport: ComputeReport = (db, filter, { timeZone, currency: home }) => {
  const jobs = jobsDone(db, filter, timeZone);
  const spending = spendingByContract(db, filter);
  const byCurrency = groupBy(spending, ({ contract }) => contract.currency);
  const currencies = [home, ...[...byCurrency.keys()].filter((each) => each !== home).sort()];
  const inCurrency = (currency: string) => byCurrency.get(currency) ?? [];
  const spent = (some: readonly Spending[]) => sumOf(some, ({ cents }) => cents);
  const balance = sumOf(inCurrency(home), ({ contract }) => contractStanding(db, contract).balanceCents);

  // Bars can only be compared within one currency: the first in which anything was spent.
  const charted = currencies.find((currency) => spent(inCurrency(currency)) > 0) ?? home;
  const suppliers = groupBy(inCurrency(charted), ({ contract }) => contract.supplierName);

  return {
    totals: [
      ...currencies.map((currency) => moneyFigure(`Spent (${currency})`, spent(inCurrency(currency)), currency)),
      countFigure(
        'Expenses',
        sumOf(spending, ({ expenses }) => expenses.length),
      ),
      moneyFigure(`Balance today (${home})`, balance, home),
      moneyFigure(
        'Cost of jobs done',
        sumOf(jobs, ({ costCents }) => costCents),
        home,
      ),
    ],
    chart: {
      title: `Spending by supplier (${charted})`,
      bars: largestBars(
        [...suppliers].map(([name, some]) => [name, spent(some)]),
        (name, cents) => moneyFigure(name, cents, charted),
      ),
    },
    tables: currencies.flatMap((currency) => {
      const some = inCurrency(currency);
      const tables = [
        contractTable(db, some),
        unitTable(db, some, currency === home ? jobs : undefined),
        expenseTable(db, some),
      ];
      return tables.map((table) => withTotals({ ...table, title: `${table.title} (${currency})`, currency }));
    }),
  };
};
