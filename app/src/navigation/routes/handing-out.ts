import { OFFICE, phrase } from '@fmm/core';
import { WeekOfWorkScreen } from '../../screens/handing-out/WeekOfWorkScreen';
import { WorkloadScreen } from '../../screens/handing-out/WorkloadScreen';
import type { PaneParams, RouteTable } from '../route';

export type HandingOutRoutes = {
  Workload: { week?: string } | undefined;
  WeekOfWork: (PaneParams & { week?: string; person?: string }) | undefined;
};

export const handingOutRoutes: RouteTable<HandingOutRoutes> = {
  Workload: { path: 'workload', title: phrase('Workload'), screen: () => WorkloadScreen, roles: OFFICE },
  WeekOfWork: { path: 'workload/week', title: phrase("A week's work"), screen: () => WeekOfWorkScreen, roles: OFFICE },
};
