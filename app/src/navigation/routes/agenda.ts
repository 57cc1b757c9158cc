import { OFFICE, phrase } from '@fmm/core';
import type { AgendaParams } from '../../hooks/agenda/useAgenda';
import { AgendaScreen } from '../../screens/agenda/AgendaScreen';
import { ComplianceScreen } from '../../screens/compliance/ComplianceScreen';
import type { PaneParams, RouteTable } from '../route';

export type AgendaRoutes = {
  Agenda: (PaneParams & AgendaParams) | undefined;
  Compliance: { from?: string; to?: string; unit?: string; person?: string } | undefined;
};

export const agendaRoutes: RouteTable<AgendaRoutes> = {
  Agenda: { path: 'agenda', title: phrase('Agenda'), screen: () => AgendaScreen },
  Compliance: { path: 'compliance', title: phrase('Compliance'), screen: () => ComplianceScreen, roles: OFFICE },
};
