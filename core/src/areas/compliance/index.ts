export * from './compliance';
export * from './compliance-document';
export * from './contract-plans';
export { machineKinds, type PlanFilter } from './plan-filter';
export * from './proof';
export * from './proof-document';
export * from './service-history';
