import { OFFICE, phrase } from '@fmm/core';
import { ReportScreen } from '../../screens/reports/ReportScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { RouteTable } from '../route';

export type ReportRoutes = {
  Reports: undefined;
  Report: { kind: string; from?: string; to?: string; unit?: string; person?: string };
};

export const reportRoutes: RouteTable<ReportRoutes> = {
  Reports: { path: 'reports', title: phrase('Reports'), screen: () => ReportsScreen, roles: OFFICE },
  Report: { path: 'reports/:kind', title: phrase('Report'), screen: () => ReportScreen, roles: OFFICE },
};
