import { command, reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { coded, phrase } from '../../language/message';
import { MANAGERS } from '../../records/roles';
import * as field from '../../values/fields';
import { unitName } from '../organisation/names';
import { ROUTE_KINDS, type Route } from './model';
import { planRun } from './runs';
import { isMissed, isScheduledOn, runIdOf } from './schedule';

const routeFields = {
  name: field.filledText('Name'),
  kind: field.choice('Kind', ROUTE_KINDS),
  unitId: field.id('Unit'),
  vehicleId: field.id('Vehicle').nullable(),
  areas: field.list('Areas', field.filledText('An area', 200).required(), 200),
  scheduleDays: field.list('Weekdays', field.whole('A weekday', 0, 6).required(), 7),
};

const inWeekOrder = (days: readonly number[]): number[] => [...new Set(days)].sort((a, b) => a - b);

// Drivers see only their own units, so they could not log kilometres on another unit's vehicle.
function checkVehicle(ctx: Context, { vehicleId, unitId }: Route): void {
  const vehicle = vehicleId ? ctx.need('vehicle', vehicleId) : undefined;
  if (vehicle && vehicle.unitId !== unitId)
    reject('route.strayVehicle', '{plate} is not a vehicle of {unit}', {
      plate: vehicle.plate,
      unit: unitName(ctx, unitId),
    });
}

/** Brings today's run into line with an edited route, unless someone has dealt with it. */
function replanToday(ctx: Context, route: Route, before?: Route): void {
  const { today } = ctx;
  const run = ctx.find('routeRun', 'date', today).find((each) => each.routeId === route.id);
  const scheduled = isScheduledOn(ctx, route, today);
  if (!run && scheduled) planRun(ctx, runIdOf(route.id, today), route, today);
  if (run?.status !== 'planned') return;
  if (!scheduled && before && isScheduledOn(ctx, before, today)) ctx.remove('routeRun', run.id);
  else ctx.update('routeRun', run.id, { unitId: route.unitId });
}

/**
 * Adds a transport or mowing route. The server plans a run for each of its weekdays.
 * @param unitId By default, the vehicle's.
 */
export const createRoute = command({
  act: phrase('add a route'),
  roles: MANAGERS,
  payload: field.shape({ ...routeFields, name: routeFields.name.required() }),
  run(ctx, id, { name, kind = 'transport', unitId, vehicleId = null, areas = [], scheduleDays = [] }) {
    const home =
      unitId ?? (vehicleId ? ctx.need('vehicle', vehicleId).unitId : reject('route.noUnit', 'Unit is required'));
    const route = ctx.create('route', id, {
      name: name.trim(),
      kind,
      unitId: ctx.needOpenUnit(home).id,
      vehicleId,
      areas: areas.map((area) => area.trim()),
      scheduleDays: inWeekOrder(scheduleDays),
      scheduledFrom: ctx.today,
    });
    checkVehicle(ctx, route);
    replanToday(ctx, route);
  },
});

/** Changes a route. New weekdays hold from today; with none, it is retired. */
export const updateRoute = command({
  act: phrase('edit a route'),
  roles: MANAGERS,
  payload: field.shape(routeFields),
  run(ctx, id, { name, areas, scheduleDays, ...changes }) {
    const before = ctx.need('route', id);
    const days = inWeekOrder(scheduleDays ?? before.scheduleDays);
    if (changes.unitId && changes.unitId !== before.unitId) ctx.needOpenUnit(changes.unitId);
    const route = ctx.update('route', id, {
      ...changes,
      name: name?.trim(),
      areas: areas?.map((area) => area.trim()),
      ...(days.join() !== before.scheduleDays.join() && { scheduleDays: days, scheduledFrom: ctx.today }),
    });
    checkVehicle(ctx, route);
    replanToday(ctx, route, before);
  },
});

/** Deletes a route that has never been run. */
export const deleteRoute = command({
  act: phrase('delete a route'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    const { name } = ctx.need('route', id);
    const runs = ctx.find('routeRun', 'routeId', id);
    if (runs.some((run) => run.status !== 'planned'))
      reject('route.hasHistory', '{name} has a history. Clear its weekdays instead.', { name });
    for (const run of runs) {
      if (isMissed(run, ctx.today)) ctx.update('routeRun', run.id, { routeName: name });
      else ctx.remove('routeRun', run.id);
    }
    ctx.remove('route', id);
  },
});

export const routesLoseMovedVehicles = reaction('vehicle', (ctx, vehicle, before) => {
  if (!before || before.unitId === vehicle.unitId) return;
  const routes = ctx.find('route', 'vehicleId', vehicle.id);
  for (const route of routes) ctx.update('route', route.id, { vehicleId: null });
  if (routes.length > 0) {
    const names = routes.map(({ name }) => name).join(', ');
    ctx.notice = coded('vehicle.takenOffRoutes', '{plate} was taken off {routes}', {
      plate: vehicle.plate,
      routes: names,
    });
  }
});
