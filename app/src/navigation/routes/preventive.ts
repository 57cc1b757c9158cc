import { MANAGERS, phrase, PLAN_READERS } from '@fmm/core';
import { WorkingDaysScreen } from '../../screens/calendar/WorkingDaysScreen';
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
  WorkingDays: undefined;
  Templates: PaneParams | undefined;
  Template: { id: string };
  TemplateForm: { id?: string; starter?: string } | undefined;
  ApplyTemplate: { selection?: string; template?: string } | undefined;
};

export const preventiveRoutes: RouteTable<PreventiveRoutes> = {
  Plans: { path: 'plans', title: phrase('Plans'), screen: () => PlanListScreen, roles: PLAN_READERS },
  Plan: { path: 'plans/:id', title: phrase('Plan'), screen: () => PlanScreen },
  PlanForm: { path: 'plans/form', title: phrase('Plan form'), screen: () => PlanFormScreen, roles: MANAGERS },
  WorkingDays: {
    path: 'working-days',
    title: phrase('Working days'),
    screen: () => WorkingDaysScreen,
    roles: PLAN_READERS,
  },
  Templates: { path: 'templates', title: phrase('Templates'), screen: () => TemplateListScreen, roles: PLAN_READERS },
  Template: { path: 'templates/:id', title: phrase('Template'), screen: () => TemplateScreen, roles: PLAN_READERS },
  TemplateForm: {
    path: 'templates/form',
    title: phrase('Template form'),
    screen: () => TemplateFormScreen,
    roles: MANAGERS,
  },
  ApplyTemplate: {
    path: 'templates/apply',
    title: phrase('Apply a template'),
    screen: () => ApplyTemplateScreen,
    roles: MANAGERS,
  },
};
