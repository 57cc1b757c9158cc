import { assetsByTag } from '../assets/register';
import { sumOf } from '../values/money';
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
      countFigure('Assets held', holdings.length),
      moneyFigure('Value held', cents, currency),
      countFigure('Units', units.length),
      countFigure('Without a value', unvalued),
    ],
    chart: {
      title: 'Assets by unit',
      bars: largestBars(
        units.map(({ name, assets }) => [name, assets.length]),
        countFigure,
      ),
    },
    tables: [
      withTotals({
        title: 'By unit',
        columns: [{ title: 'Unit' }, { title: 'Assets', kind: 'number' }, { title: 'Value', kind: 'money' }],
        rows: units.map((unit) => [unit.name, unit.assets.length, unit.cents]),
      }),
      listing({
        title: 'Assets',
        columns: [
          { title: 'Tag' },
          { title: 'Name' },
          { title: 'Unit' },
          { title: 'Category' },
          { title: 'Acquired', kind: 'date' },
          { title: 'Value', kind: 'money' },
        ],
        items: holdings,
        row: ({ unit, asset }) => [asset.tag, asset.name, unit, asset.category, asset.acquiredAt, asset.valueCents],
        totalCents: cents,
      }),
    ],
  };
};
