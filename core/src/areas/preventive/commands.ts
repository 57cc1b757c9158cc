import { applyTemplate } from './apply-template';
import { createPlan, deletePlan, updatePlan } from './define-plan';
import { recordPlanWork, unrecordPlanWork } from './paper-work';
import { pausePlan, resumePlan } from './pause-plan';
import { catchUpPlan, openPlan, postponePlan, skipPlan } from './steer-plan';
import { createTemplate, deleteTemplate, updateTemplate } from './templates';

export { preventiveReactions } from './reactions';

export const preventiveCommands = {
  'preventivePlan create': createPlan,
  'preventivePlan update': updatePlan,
  'preventivePlan delete': deletePlan,
  'preventivePlan open': openPlan,
  'preventivePlan catchUp': catchUpPlan,
  'preventivePlan skip': skipPlan,
  'preventivePlan postpone': postponePlan,
  'preventivePlan pause': pausePlan,
  'preventivePlan resume': resumePlan,
  'preventivePlan record': recordPlanWork,
  'preventivePlan unrecord': unrecordPlanWork,
  'planTemplate create': createTemplate,
  'planTemplate update': updateTemplate,
  'planTemplate delete': deleteTemplate,
  'planTemplate apply': applyTemplate,
};
