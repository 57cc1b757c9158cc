import { coded, type Message } from '../../language/message';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { sumOf } from '../../values/money';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
import { disposalStepOf } from '../assets/disposal';
import type { Asset } from '../assets/model';
import { unitName, userName } from '../organisation/names';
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

export const LEDGER_TITLES: Record<LedgerColumn, Message> = {
  opening: coded('ledger.opening', 'Opening'),
  added: coded('ledger.added', 'Added'),
  movedIn: coded('ledger.movedIn', 'Moved in'),
  movedOut: coded('ledger.movedOut', 'Moved out'),
  disposed: coded('ledger.disposed', 'Disposed'),
  reinstated: coded('ledger.reinstated', 'Reinstated'),
  closing: coded('ledger.closing', 'Closing'),
};

/** An asset leaving the books, or coming back. */
interface Entry {
  asset: Asset;
  at: Instant;
  unitId: string;
  stepId: string | null | undefined;
  writeOffId: string | null | undefined;
}

/** The assets behind the Disposed and Reinstated columns. */
function entriesIn(db: Reader, filter: ReportFilter, timeZone: string): Record<'disposals' | 'reversals', Entry[]> {
  const inPeriod = during(filter, timeZone);
  const disposals: Entry[] = [];
  const reversals: Entry[] = [];
  for (const asset of db.all('asset')) {
    const { disposedAt, disposal, unitId } = asset;
    if (disposedAt)
      disposals.push({ asset, at: disposedAt, unitId, stepId: disposal?.stepId, writeOffId: disposal?.writeOffId });
    if (!asset.reversals) continue;
    for (const reversal of asset.reversals) {
      disposals.push({ ...reversal, asset, at: reversal.disposedAt, stepId: reversal.disposalStepId });
      reversals.push({ ...reversal, asset, at: reversal.reversedAt });
    }
  }
  const listed = (entries: Entry[]) =>
    entries.filter(({ at, unitId }) => inPeriod(at) && inUnit(filter, unitId)).sort((a, b) => compareKeys(a.at, b.at));
  return { disposals: listed(disposals), reversals: listed(reversals) };
}

function entryTable(db: Reader, title: string, entries: Entry[], timeZone: string): ReportTable {
  const onPapers = entries.some(({ writeOffId }) => writeOffId);
  return listing({
    title,
    columns: [
      { title: t('Date'), kind: 'date' },
      ...textColumns(t('Tag'), t('Asset'), t('Unit'), t('Reason'), t(coded('column.doneBy', 'By'))),
      ...(onPapers ? textColumns(t('Write-off')) : []),
      { title: t('Value'), kind: 'money' },
    ],
    items: entries,
    row({ asset, at, unitId, stepId, writeOffId }) {
      const step = stepId ? db.get('statusChange', stepId) : disposalStepOf(db, asset);
      const [reason, by] = step ? [reasonOf(step), userName(db, step.userId)] : [null, null];
      const writeOff = db.get('writeOff', writeOffId);
      const paper = onPapers ? [writeOff ? `#${writeOff.number ?? '…'}` : null] : [];
      return [
        dateIn(at, timeZone),
        asset.tag,
        asset.name,
        unitName(db, unitId),
        reason,
        by,
        ...paper,
        asset.valueCents,
      ];
    },
    totalCents: sumOf(entries, ({ asset }) => asset.valueCents),
  });
}

/** Opening + added + moved in − moved out − disposed + reinstated = closing, for each unit. */
export const ledgerReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const ledgers = byUnitName(db, unitLedgers(db, filter, timeZone), filter);
  const total = (measure: keyof Amount, column: LedgerColumn) =>
    sumOf(ledgers, ([, ledger]) => ledger[column][measure]);
  const { disposals, reversals } = entriesIn(db, filter, timeZone);
  const columns = LEDGER_COLUMNS.filter((column) => column !== 'reinstated' || reversals.length > 0);
  const table = (title: string, measure: keyof Amount, kind: 'number' | 'money'): ReportTable =>
    withTotals({
      title,
      columns: [{ title: t('Unit') }, ...columns.map((column) => ({ title: t(LEDGER_TITLES[column]), kind }))],
      rows: ledgers.map(([name, ledger]) => [name, ...columns.map((column) => ledger[column][measure])]),
    });
  return {
    totals: [
      countFigure(t('Assets at opening'), total('count', 'opening')),
      countFigure(t('Assets at closing'), total('count', 'closing')),
      moneyFigure(t('Value at opening'), total('cents', 'opening'), currency),
      moneyFigure(t('Value at closing'), total('cents', 'closing'), currency),
    ],
    chart: filter.unitId
      ? {
          title: t('Assets in and out'),
          bars: columns.map((column) => countFigure(t(LEDGER_TITLES[column]), total('count', column))),
        }
      : {
          title: t('Closing value by unit'),
          bars: largestBars(
            ledgers.map(([name, { closing }]) => [name, closing.cents]),
            (name, cents) => moneyFigure(name, cents, currency),
          ),
        },
    tables: [
      table(t('By count'), 'count', 'number'),
      table(t('By value ({currency})', { currency }), 'cents', 'money'),
      entryTable(db, t('Disposals'), disposals, timeZone),
      ...(reversals.length > 0 ? [entryTable(db, t('Disposals reversed'), reversals, timeZone)] : []),
    ],
  };
};
