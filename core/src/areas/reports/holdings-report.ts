import { t } from '../../language/translate';
import { sumOf } from '../../values/money';
import { assetsByTag } from '../assets/asset-list';
import { heldOn } from './asset-books';
import { byUnitName, countFigure, largestBars, listing, moneyFigure, withTotals, type ComputeReport } from './report';

/** Every asset that each unit had on its books at the end of `filter.to`. */
export const holdingsReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const held = heldOn(db, assetsByTag(db.all('asset')), filter.to, timeZone);
  const units = byUnitName(db, held, filter).map(([name, assets]) => ({
    name,
    assets,
    cents: sumOf(assets, (asset) => asset.valueCents),
    unvalued: sumOf(assets, (asset) => Number(asset.valueCents === null)),
  }));
  const holdings = units.flatMap(({ name, assets }) => assets.map((asset) => ({ unit: name, asset })));
  const cents = sumOf(units, (unit) => unit.cents);
  const unvalued = sumOf(units, (unit) => unit.unvalued);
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
        columns: [{ title: t('Unit') }, { title: t('Assets'), kind: 'number' }, { title: t('Value'), kind: 'money' }],
        rows: units.map((unit) => [unit.name, unit.assets.length, unit.cents]),
      }),
      listing({
        title: t('Assets'),
        columns: [
          { title: t('Tag') },
          { title: t('Name') },
          { title: t('Unit') },
          { title: t('Category') },
          { title: t('Acquired'), kind: 'date' },
          { title: t('Value'), kind: 'money' },
        ],
        items: holdings,
        row: ({ unit, asset }) => [asset.tag, asset.name, unit, asset.category, asset.acquiredAt, asset.valueCents],
        totalCents: cents,
      }),
    ],
  };
};
