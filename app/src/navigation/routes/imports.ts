import type { RouteTable } from '../route';

export type ImportRoutes = Record<never, never>;

export const importRoutes: RouteTable<ImportRoutes> = {};
