export * from './catalogue';
export { dayPresets, periodPresets, periodProblem, periodText, type Period, type PeriodPreset } from './period';
export type { Report, ReportFilter } from './report';
export * from './report-document';
