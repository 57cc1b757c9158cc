import type { RouteTable } from '../route';

export type ContractRoutes = Record<never, never>;

export const contractRoutes: RouteTable<ContractRoutes> = {};
