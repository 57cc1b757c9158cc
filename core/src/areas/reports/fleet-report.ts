import { coded } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { sumOf } from '../../values/money';
import { compareText } from '../../values/text';
import { endOfDay } from '../../values/zones';
import { byPlate } from '../fleet/lists';
import type { Vehicle } from '../fleet/model';
import { isMissed, runKm } from '../fleet/schedule';
import { tripsOf, vehicleStatusAt, vehicleUnitAt } from '../fleet/trips';
import { during, includesDate } from './period';
import {
  byUnitName,
  countFigure,
  largestBars,
  moneyFigure,
  Tallies,
  numberColumns,
  withTotals,
  type ComputeReport,
  type ReportFilter,
} from './report';

/** One line for each unit that had the vehicle, so that its past stays where it arose. */
function vehicleLines(db: Reader, vehicle: Vehicle, filter: ReportFilter, timeZone: string) {
  const inPeriod = during(filter, timeZone);
  const last = endOfDay(filter.to, timeZone);
  const tallies = new Tallies(() => ({ trips: 0, km: 0, jobs: 0, cents: 0 }));
  // A vehicle that stood idle is listed too.
  if (vehicle.createdAt <= last && vehicleStatusAt(vehicle, last) !== 'inactive')
    tallies.of(vehicleUnitAt(vehicle, last));
  for (const { km, end } of tripsOf(db, vehicle)) {
    if (!inPeriod(end.readAt)) continue;
    const tally = tallies.of(vehicleUnitAt(vehicle, end.readAt));
    tally.trips += 1;
    tally.km += km;
  }
  for (const { doneAt, unitId, costCents } of db.find('maintenanceRecord', 'targetId', vehicle.id)) {
    if (!inPeriod(doneAt)) continue;
    tallies.of(unitId).jobs += 1;
    tallies.of(unitId).cents += costCents;
  }
  return byUnitName(db, tallies, filter).map(([unit, tally]) => ({ vehicle, unit, ...tally }));
}

function routeLines(db: Reader, filter: ReportFilter, today: CalendarDate) {
  const inPeriod = db.all('routeRun').filter(({ date }) => includesDate(filter, date));
  return [...groupBy(inPeriod, ({ routeId }) => routeId)]
    .flatMap(([routeId, runs]) => {
      const name = db.get('route', routeId)?.name ?? runs[0]?.routeName ?? '';
      const tallies = new Tallies(() => ({ done: 0, skipped: 0, missed: 0, toDo: 0, km: 0 }));
      for (const run of runs) {
        const tally = tallies.of(run.unitId);
        const { status } = run;
        tally[status === 'done' || status === 'skipped' ? status : isMissed(run, today) ? 'missed' : 'toDo'] += 1;
        tally.km += runKm(run) ?? 0;
      }
      return byUnitName(db, tallies, filter).map(([unit, tally]) => ({ name, unit, ...tally }));
    })
    .sort((a, b) => compareText(a.name, b.name));
}

export const fleetReport: ComputeReport = (db, filter, { timeZone, currency, today }) => {
  const lines = [...db.all('vehicle')].sort(byPlate).flatMap((vehicle) => vehicleLines(db, vehicle, filter, timeZone));
  const routes = routeLines(db, filter, today);
  const kmByPlate = new Map<string, number>();
  for (const { vehicle, km } of lines) kmByPlate.set(vehicle.plate, (kmByPlate.get(vehicle.plate) ?? 0) + km);
  return {
    totals: [
      countFigure(
        t('Kilometres'),
        sumOf(lines, ({ km }) => km),
      ),
      countFigure(
        t('Trips'),
        sumOf(lines, ({ trips }) => trips),
      ),
      countFigure(
        t('Runs done'),
        sumOf(routes, ({ done }) => done),
      ),
      moneyFigure(
        t('Maintenance cost'),
        sumOf(lines, ({ cents }) => cents),
        currency,
      ),
    ],
    chart: { title: t('Kilometres by vehicle'), bars: largestBars([...kmByPlate], countFigure) },
    tables: [
      withTotals({
        title: t('Vehicles'),
        columns: [
          { title: t('Plate') },
          { title: t('Model') },
          { title: t('Unit') },
          ...numberColumns(t('Trips'), t('Kilometres'), t('Jobs done')),
          { title: t('Cost'), kind: 'money' },
        ],
        rows: lines.map(({ vehicle, unit, trips, km, jobs, cents }) => [
          vehicle.plate,
          vehicle.model,
          unit,
          trips,
          km,
          jobs,
          cents,
        ]),
      }),
      withTotals({
        title: t('Routes'),
        columns: [
          { title: t('Route') },
          { title: t('Unit') },
          ...numberColumns(
            t(coded('column.runsDone', 'Done')),
            t(coded('column.runsSkipped', 'Skipped')),
            t(coded('column.runsMissed', 'Missed')),
            t('To do'),
            t('Kilometres'),
          ),
        ],
        rows: routes.map(({ name, unit, done, skipped, missed, toDo, km }) => [
          name,
          unit,
          done,
          skipped,
          missed,
          toDo,
          km,
        ]),
      }),
    ],
  };
};
