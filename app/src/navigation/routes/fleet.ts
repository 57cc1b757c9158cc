import type { RouteTable } from '../route';

export type FleetRoutes = Record<never, never>;

export const fleetRoutes: RouteTable<FleetRoutes> = {};
