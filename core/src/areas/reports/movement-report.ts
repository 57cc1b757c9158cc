import type { Cell } from '../../documents/table';
import { coded } from '../../language/message';
import { reasonOf } from '../../language/reasons';
import { t } from '../../language/translate';
import { countBy, oncePerList } from '../../values/collections';
import { sumOf } from '../../values/money';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
import type { AssetMovement } from '../assets/model';
import { unitName, userName } from '../organisation/names';
import { during } from './period';
import {
  byUnitName,
  countFigure,
  inUnit,
  largestBars,
  listing,
  moneyFigure,
  textColumns,
  type ComputeReport,
} from './report';

const oldestFirst = oncePerList((movements: readonly AssetMovement[]) =>
  [...movements].sort((a, b) => compareKeys(a.movedAt, b.movedAt) || a.step - b.step),
);

/** Every movement of the period that left or reached the unit. */
export const movementReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const inPeriod = during(filter, timeZone);
  const movements = oldestFirst(db.all('assetMovement')).filter(
    ({ movedAt, fromUnitId, toUnitId, userId, assetId }) =>
      inPeriod(movedAt) &&
      // An undone import leaves the movements of the assets that it took away.
      db.get('asset', assetId) &&
      (inUnit(filter, fromUnitId) || inUnit(filter, toUnitId)) &&
      (!filter.userId || filter.userId === userId),
  );
  const row = (movement: AssetMovement): Cell[] => {
    const asset = db.get('asset', movement.assetId);
    const date = dateIn(movement.movedAt, timeZone);
    const entered = dateIn(movement.createdAt, timeZone);
    return [
      date,
      asset?.tag ?? null,
      asset?.name ?? null,
      unitName(db, movement.fromUnitId),
      unitName(db, movement.toUnitId),
      reasonOf(movement),
      userName(db, movement.userId),
      movement.transferNumber === null ? null : `#${movement.transferNumber}`,
      entered > date ? entered : null,
      asset?.valueCents ?? null,
    ];
  };
  const totalCents = sumOf(movements, ({ assetId }) => db.get('asset', assetId)?.valueCents ?? null);
  const table = listing({
    title: t('Movements'),
    columns: [
      { title: t('Date'), kind: 'date' },
      ...textColumns(
        t('Tag'),
        t('Asset'),
        t(coded('column.fromUnit', 'From')),
        t(coded('column.toUnit', 'To')),
        t('Reason'),
        t(coded('column.doneBy', 'By')),
        t(coded('column.transfer', 'Transfer')),
      ),
      { title: t('Entered later'), kind: 'date' },
      { title: t('Value'), kind: 'money' },
    ],
    items: movements,
    row,
    totalCents,
  });
  const arrivals = countBy(movements, ({ toUnitId }) => toUnitId);
  const undone = sumOf(movements, ({ reversesId }) => Number(reversesId !== null));
  return {
    totals: [
      countFigure(t('Movements'), movements.length),
      countFigure(t('Assets moved'), new Set(movements.map(({ assetId }) => assetId)).size),
      moneyFigure(t('Value moved'), totalCents, currency),
      countFigure(t('Reversals'), undone),
    ],
    chart: { title: t('Movements by destination'), bars: largestBars(byUnitName(db, arrivals), countFigure) },
    tables: [table],
  };
};
