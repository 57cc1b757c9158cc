import { MANAGERS, PLAN_READERS } from '@fmm/core';
import { ApplyTemplateScreen } from '../../screens/preventive/ApplyTemplateScreen';
import { PlanFormScreen } from '../../screens/preventive/PlanFormScreen';
import { PlanListScreen } from '../../screens/preventive/PlanListScreen';
import { PlanScreen } from '../../screens/preventive/PlanScreen';
import { TemplateFormScreen } from '../../screens/preventive/TemplateFormScreen';
import { TemplateListScreen } from '../../screens/preventive/TemplateListScreen';
import { TemplateScreen } from '../../screens/preventive/TemplateScreen';
import type { PaneParams, RouteTable } from '../route';

export type PreventiveRoutes = {
  Plans: (PaneParams & { state?: string; unit?: string; template?: string }) | undefined;
  Plan: { id: string };
  PlanForm: { id?: string; targetType?: string; targetId?: string } | undefined;
  Templates: PaneParams | undefined;
  Template: { id: string };
  TemplateForm: { id?: string; starter?: string } | undefined;
  ApplyTemplate: { selection?: string; template?: string } | undefined;
};

export const preventiveRoutes: RouteTable<PreventiveRoutes> = {
  Plans: { path: 'plans', title: 'Plans', screen: () => PlanListScreen, roles: PLAN_READERS },
  Plan: { path: 'plans/:id', title: 'Plan', screen: () => PlanScreen },
  PlanForm: { path: 'plans/form', title: 'Plan form', screen: () => PlanFormScreen, roles: MANAGERS },
  Templates: { path: 'templates', title: 'Templates', screen: () => TemplateListScreen, roles: PLAN_READERS },
  Template: { path: 'templates/:id', title: 'Template', screen: () => TemplateScreen, roles: PLAN_READERS },
  TemplateForm: { path: 'templates/form', title: 'Template form', screen: () => TemplateFormScreen, roles: MANAGERS },
  ApplyTemplate: {
    path: 'templates/apply',
    title: 'Apply a template',
    screen: () => ApplyTemplateScreen,
    roles: MANAGERS,
  },
};
