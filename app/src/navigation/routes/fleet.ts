import { MANAGERS, phrase } from '@fmm/core';
import { FleetMapScreen } from '../../screens/fleet/FleetMapScreen';
import { FleetScreen } from '../../screens/fleet/FleetScreen';
import { RouteFormScreen } from '../../screens/fleet/RouteFormScreen';
import { RouteListScreen } from '../../screens/fleet/RouteListScreen';
import { RouteScreen } from '../../screens/fleet/RouteScreen';
import { RunsScreen } from '../../screens/fleet/RunsScreen';
import { VehicleFormScreen } from '../../screens/fleet/VehicleFormScreen';
import { VehicleScreen } from '../../screens/fleet/VehicleScreen';
import type { PaneParams, RouteTable } from '../route';

export type FleetRoutes = {
  Fleet: PaneParams | undefined;
  Vehicle: { id: string };
  VehicleForm: { id?: string } | undefined;
  FleetMap: { vehicle?: string; route?: string } | undefined;
  RouteList: PaneParams | undefined;
  Route: { id: string };
  RouteForm: { id?: string } | undefined;
  Runs: undefined;
};

export const fleetRoutes: RouteTable<FleetRoutes> = {
  Fleet: { path: 'fleet', title: phrase('Fleet'), screen: () => FleetScreen },
  Vehicle: { path: 'fleet/:id', title: phrase('Vehicle'), screen: () => VehicleScreen },
  VehicleForm: { path: 'fleet/form', title: phrase('Vehicle form'), screen: () => VehicleFormScreen, roles: MANAGERS },
  FleetMap: { path: 'fleet/map', title: phrase('Map'), screen: () => FleetMapScreen },
  RouteList: { path: 'routes', title: phrase('Routes'), screen: () => RouteListScreen },
  Route: { path: 'routes/:id', title: phrase('Route'), screen: () => RouteScreen },
  RouteForm: { path: 'routes/form', title: phrase('Route form'), screen: () => RouteFormScreen, roles: MANAGERS },
  Runs: { path: 'runs', title: phrase("Today's runs"), screen: () => RunsScreen },
};
