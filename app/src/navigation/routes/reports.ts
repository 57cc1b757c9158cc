import type { RouteTable } from '../route';

export type ReportRoutes = Record<never, never>;

export const reportRoutes: RouteTable<ReportRoutes> = {};
