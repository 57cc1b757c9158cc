import { coded, MAINTAINERS, OFFICE, phrase, type ComplianceQuery, type ProofQuery, type RoundKey } from '@fmm/core';
import type { AgendaParams } from '../../hooks/agenda/useAgenda';
import { AgendaScreen } from '../../screens/agenda/AgendaScreen';
import { ComplianceScreen } from '../../screens/compliance/ComplianceScreen';
import { ProofScreen } from '../../screens/compliance/ProofScreen';
import { FinishedRoundScreen } from '../../screens/rounds/FinishedRoundScreen';
import { RoundScreen } from '../../screens/rounds/RoundScreen';
import { VisitFormScreen } from '../../screens/visits/VisitFormScreen';
import { VisitScreen } from '../../screens/visits/VisitScreen';
import type { PaneParams, RouteTable } from '../route';

export type AgendaRoutes = {
  Agenda: (PaneParams & AgendaParams) | undefined;
  Round: Partial<RoundKey> | undefined;
  FinishedRound: { id: string };
  /** `plans` is the key of a selection that was handed off. */
  VisitForm: { plans?: string } | undefined;
  Visit: { id: string };
  Compliance: Partial<ComplianceQuery> | undefined;
  Proof: Partial<ProofQuery> | undefined;
};

const ROUND = coded('entity.round', 'Round');
const VISIT = coded('entity.visit', "Contractor's visit");

export const agendaRoutes: RouteTable<AgendaRoutes> = {
  Agenda: { path: 'agenda', title: phrase('Agenda'), screen: () => AgendaScreen },
  Round: { path: 'agenda/round', title: ROUND, screen: () => RoundScreen, roles: MAINTAINERS },
  FinishedRound: { path: 'rounds/:id', title: ROUND, screen: () => FinishedRoundScreen },
  VisitForm: { path: 'visits/form', title: VISIT, screen: () => VisitFormScreen, roles: MAINTAINERS },
  Visit: { path: 'visits/:id', title: VISIT, screen: () => VisitScreen },
  Compliance: { path: 'compliance', title: phrase('Compliance'), screen: () => ComplianceScreen, roles: OFFICE },
  Proof: { path: 'compliance/proof', title: phrase('Maintenance proof'), screen: () => ProofScreen, roles: OFFICE },
};
