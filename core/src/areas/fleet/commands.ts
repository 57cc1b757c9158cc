import type { Reaction } from '../../commands/command';
import { createRoute, deleteRoute, routesLoseMovedVehicles, updateRoute } from './routes';
import { correctRun, runsFollowReadings } from './run-readings';
import { changeRunStatus, createRun } from './runs';
import { createVehicle, deleteVehicle, updateVehicle } from './vehicles';

export const fleetCommands = {
  'vehicle create': createVehicle,
  'vehicle update': updateVehicle,
  'vehicle delete': deleteVehicle,
  'route create': createRoute,
  'route update': updateRoute,
  'route delete': deleteRoute,
  'routeRun create': createRun,
  'routeRun status': changeRunStatus,
  'routeRun correct': correctRun,
};

export const fleetReactions: Reaction[] = [routesLoseMovedVehicles, runsFollowReadings];
