import type { Cell } from '../../documents/table';
import { coded } from '../../language/message';
import { t } from '../../language/translate';
import { sumOf } from '../../values/money';
import { compareKeys } from '../../values/text';
import { dateIn, endOfDay } from '../../values/zones';
import { recordLabel } from '../describing/describe';
import { unitName, userName } from '../organisation/names';
import { WORK_KIND_NAMES } from '../work-orders/model';
import { orderLabel, orderUnitAt } from '../work-orders/order-facts';
import { titleOf } from '../work-orders/system-text';
import { orderSpells } from './order-spells';
import { during } from './period';
import {
  byUnitName,
  countFigure,
  largestBars,
  listing,
  moneyFigure,
  Tallies,
  numberColumns,
  textColumns,
  withTotals,
  type ComputeReport,
} from './report';
import { jobsDone, type Job } from './work-done';

export const maintenanceReport: ComputeReport = (db, filter, { timeZone, currency }) => {
  const inPeriod = during(filter, timeZone);
  const end = endOfDay(filter.to, timeZone);
  const tallies = new Tallies(() => ({ opened: 0, cancelled: 0, open: 0, preventive: 0, corrective: 0, cents: 0 }));
  for (const spell of orderSpells(db, timeZone)) {
    const { openedAt, endedAt } = spell;
    if (inPeriod(openedAt)) tallies.of(orderUnitAt(spell, openedAt)).opened += 1;
    if (spell.cancelled && inPeriod(endedAt)) tallies.of(spell.unitId).cancelled += 1;
    if (openedAt <= end && (endedAt === null || endedAt > end)) tallies.of(orderUnitAt(spell, end)).open += 1;
  }
  const jobs = jobsDone(db, filter, timeZone).sort((a, b) => compareKeys(a.doneAt, b.doneAt));
  for (const { unitId, kind, costCents } of jobs) {
    const tally = tallies.of(unitId);
    tally[kind] += 1;
    tally.cents += costCents;
  }
  const units = byUnitName(db, tallies, filter);
  const total = (name: 'opened' | 'open' | 'cents') => sumOf(units, ([, tally]) => tally[name]);

  const row = ({ id, onBuilding, doneAt, kind, unitId, costCents }: Job): Cell[] => {
    const record = onBuilding ? undefined : db.get('maintenanceRecord', id);
    const order = db.get('workOrder', onBuilding ? id : record?.workOrderId);
    const doneBy = onBuilding ? order?.assigneeId : record?.doneBy;
    return [
      dateIn(doneAt, timeZone),
      order ? orderLabel(order) : record ? titleOf(record) : null,
      t(WORK_KIND_NAMES[kind]),
      (record && recordLabel(db, record.targetType, record.targetId)) ?? null,
      unitName(db, unitId),
      doneBy ? userName(db, doneBy) : null,
      costCents,
    ];
  };
  return {
    totals: [
      countFigure(t('Orders opened'), total('opened')),
      countFigure(t('Jobs done'), jobs.length),
      countFigure(t('Open at the end'), total('open')),
      moneyFigure(t('Cost of jobs done'), total('cents'), currency),
    ],
    chart: {
      title: t('Jobs done by unit'),
      bars: largestBars(
        units.map(([name, { preventive, corrective }]) => [name, preventive + corrective]),
        countFigure,
      ),
    },
    tables: [
      withTotals({
        title: t('By unit'),
        columns: [
          { title: t('Unit') },
          ...numberColumns(
            t(coded('column.ordersOpened', 'Opened')),
            t('Preventive done'),
            t('Corrective done'),
            t(coded('column.ordersCancelled', 'Cancelled')),
            t('Open at the end'),
          ),
          { title: t('Cost'), kind: 'money' },
        ],
        rows: units.map(([name, each]) => [
          name,
          each.opened,
          each.preventive,
          each.corrective,
          each.cancelled,
          each.open,
          each.cents,
        ]),
      }),
      listing({
        title: t('Jobs done'),
        columns: [
          { title: t('Date'), kind: 'date' },
          ...textColumns(
            t('Work'),
            t('Kind'),
            t(coded('column.workedOn', 'On')),
            t('Unit'),
            t(coded('column.doneBy', 'By')),
          ),
          { title: t('Cost'), kind: 'money' },
        ],
        items: jobs,
        row,
        totalCents: total('cents'),
      }),
    ],
  };
};
