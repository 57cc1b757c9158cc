import type { RouteTable } from '../route';

export type WorkOrderRoutes = Record<never, never>;

export const workOrderRoutes: RouteTable<WorkOrderRoutes> = {};
