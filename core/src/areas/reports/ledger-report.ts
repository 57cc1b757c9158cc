import { coded, type Message } from '../../language/message';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { Instant } from '../../values/dates';
import { sumOf } from '../../values/money';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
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
  closing: coded('ledger.closing', 'Closing'),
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
    title: t('Disposals'),
    columns: [
      { title: t('Date'), kind: 'date' },
      ...textColumns(t('Tag'), t('Asset'), t('Unit'), t('Reason'), t(coded('column.doneBy', 'By'))),
      { title: t('Value'), kind: 'money' },
    ],
    items: disposed,
    row({ id, disposedAt, tag, name, unitId, valueCents }) {
      const step = db.find('statusChange', 'parentId', id).find(({ to }) => to === 'disposed');
      const [reason, by] = step ? [reasonOf(step), userName(db, step.userId)] : [null, null];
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
      columns: [{ title: t('Unit') }, ...LEDGER_COLUMNS.map((column) => ({ title: t(LEDGER_TITLES[column]), kind }))],
      rows: ledgers.map(([name, ledger]) => [name, ...LEDGER_COLUMNS.map((column) => ledger[column][measure])]),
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
          bars: LEDGER_COLUMNS.map((column) => countFigure(t(LEDGER_TITLES[column]), total('count', column))),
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
      disposalTable(db, filter, timeZone),
    ],
  };
};
