import { OFFICE, phrase } from '@fmm/core';
import type { AgendaParams } from '../../hooks/planning/useAgenda';
import { AgendaScreen } from '../../screens/planning/AgendaScreen';
import { ComplianceScreen } from '../../screens/planning/ComplianceScreen';
import type { PaneParams, RouteTable } from '../route';

export type PlanningRoutes = {
  Agenda: (PaneParams & AgendaParams) | undefined;
  Compliance: { from?: string; to?: string; unit?: string; person?: string } | undefined;
};

export const planningRoutes: RouteTable<PlanningRoutes> = {
  Agenda: { path: 'agenda', title: phrase('Agenda'), screen: () => AgendaScreen },
  Compliance: { path: 'compliance', title: phrase('Compliance'), screen: () => ComplianceScreen, roles: OFFICE },
};
