export * from './catalogue';
export { dayPresets, periodPresets, periodProblem, type PeriodPreset } from './period';
export type { Report, ReportFilter, ReportSetting } from './report';
export * from './report-document';
