export * from './catalogue';
export { dayPresets, periodPresets, periodProblem, type PeriodPreset } from './period';
export type { ReportFilter } from './report';
export * from './report-document';
