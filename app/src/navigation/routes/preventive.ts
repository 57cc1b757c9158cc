import type { RouteTable } from '../route';

export type PreventiveRoutes = Record<never, never>;

export const preventiveRoutes: RouteTable<PreventiveRoutes> = {};
