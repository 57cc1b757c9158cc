import type { RouteTable } from '../route';

export type PlanningRoutes = Record<never, never>;

export const planningRoutes: RouteTable<PlanningRoutes> = {};
