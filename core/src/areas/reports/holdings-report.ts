import { t } from '../../language/translate';
import { groupBy } from '../../values/collections';
import { sumOf } from '../../values/money';
import { compareText } from '../../values/text';
import { endOfDay } from '../../values/zones';
import { assetsByTag } from '../assets/register-columns';
import { holdersAt } from '../custody/history';
import { custodianName } from '../custody/names';
import { heldOn } from './asset-books';
import {
  byUnitName,
  countFigure,
  largestBars,
  listing,
  moneyColumns,
  moneyFigure,
  numberColumns,
  withTotals,
  type ComputeReport,
} from './report';

/** Every asset that each unit had on its books at the end of `filter.to`, and who answered for it then. */
export const holdingsReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const held = heldOn(db, assetsByTag(db.all('asset')), filter.to, timeZone);
  const holderThen = holdersAt(db, endOfDay(filter.to, timeZone));
  const withIds = new Map([...held].map(([id, assets]) => [id, { id, assets }]));
  const units = byUnitName(db, withIds, filter).map(([name, { id, assets }]) => ({
    id,
    name,
    assets,
    cents: sumOf(assets, (asset) => asset.valueCents),
    unvalued: sumOf(assets, (asset) => Number(asset.valueCents === null)),
  }));
  const holdings = units.flatMap(({ id, name, assets }) =>
    assets.map((asset) => ({ unit: name, asset, holderId: holderThen(asset.id, id) })),
  );
  const hasHolders = holdings.some(({ holderId }) => holderId);
  const ifHolders = <T>(part: () => T): T[] => (hasHolders ? [part()] : []);
  const cents = sumOf(units, (unit) => unit.cents);
  const unvalued = sumOf(units, (unit) => unit.unvalued);
  const amounts = [...numberColumns(t('Assets')), ...moneyColumns(t('Value'))];
  return {
    totals: [
      countFigure(t('Assets held'), holdings.length),
      moneyFigure(t('Value held'), cents, currency),
      countFigure(t('Units'), units.length),
      countFigure(t('Without a value'), unvalued),
    ],
    chart: {
      title: t('Assets by unit'),
      bars: largestBars(
        units.map(({ name, assets }) => [name, assets.length]),
        countFigure,
      ),
    },
    tables: [
      withTotals({
        title: t('By unit'),
        columns: [{ title: t('Unit') }, ...amounts],
        rows: units.map((unit) => [unit.name, unit.assets.length, unit.cents]),
      }),
      ...ifHolders(() =>
        withTotals({
          title: t('By custodian'),
          columns: [{ title: t('Custodian') }, ...amounts],
          rows: [...groupBy(holdings, ({ holderId }) => holderId)]
            .map(([id, own]): [string, number, number] => [
              id ? custodianName(db, id) : t("In nobody's care"),
              own.length,
              sumOf(own, ({ asset }) => asset.valueCents),
            ])
            .sort(([a], [b]) => compareText(a, b)),
        }),
      ),
      listing({
        title: t('Assets'),
        columns: [
          { title: t('Tag') },
          { title: t('Name') },
          { title: t('Unit') },
          ...ifHolders(() => ({ title: t('Custodian') })),
          { title: t('Category') },
          { title: t('Acquired'), kind: 'date' },
          { title: t('Value'), kind: 'money' },
        ],
        items: holdings,
        row: ({ unit, asset, holderId }) => [
          asset.tag,
          asset.name,
          unit,
          ...ifHolders(() => holderId && custodianName(db, holderId)),
          asset.category,
          asset.acquiredAt,
          asset.valueCents,
        ],
        totalCents: cents,
      }),
    ],
  };
};
