import { ROUTE_KIND_NAMES, runsOfTheDay, scheduleText, t, vehicleTable, type Route, type Vehicle } from '@fmm/core';
import type { Listing } from '../../types/listing';
import { statusColumn, unitColumn } from '../lists/columns';
import { kmText, ROUTE_LOOKS, runBadge, vehicleBadge } from './fleet-look';

export const vehicleListing: Listing<Vehicle> = ({ db }) => ({
  name: 'vehicles',
  entity: 'vehicle',
  columns: [
    { id: 'plate', title: t('Plate'), width: 120, value: ({ plate }) => plate },
    { id: 'model', title: t('Model'), width: 180, onCard: true, value: ({ model }) => model },
    { id: 'year', title: t('Year'), width: 70, optional: true, value: ({ year }) => year?.toString() },
    unitColumn(db, ({ unitId }) => unitId),
    {
      id: 'odometer',
      title: t('Odometer (km)'),
      kind: 'number',
      width: 140,
      highestFirst: true,
      value: ({ odometerKm }) => odometerKm,
      onCard: ({ odometerKm }) => kmText(odometerKm),
    },
    statusColumn(({ status }) => [vehicleBadge(status)]),
  ],
  card: () => ({ icon: 'car', tone: 'violet' }),
  sheet: (vehicles) => vehicleTable(db, vehicles),
});

export const routeListing: Listing<Route> = ({ db, today }) => {
  const badges = new Map(runsOfTheDay(db, today).map(({ run }) => [run.routeId, runBadge(run, today)]));
  return {
    name: 'routes',
    entity: 'route',
    columns: [
      { id: 'name', title: t('Name'), value: ({ name }) => name },
      { id: 'kind', title: t('Type'), value: ({ kind }) => t(ROUTE_KIND_NAMES[kind]) },
      { id: 'days', title: t('Days'), width: 170, onCard: true, value: scheduleText },
      unitColumn(db, ({ unitId }) => unitId),
      {
        id: 'vehicle',
        title: t('Vehicle'),
        onCard: true,
        value: ({ vehicleId }) => db.get('vehicle', vehicleId)?.plate,
      },
      statusColumn(({ id }) => [badges.get(id)]),
    ],
    card: ({ kind }) => ROUTE_LOOKS[kind],
  };
};
