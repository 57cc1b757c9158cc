export * from './count-document';
export * from './findings';
export * from './missing';
export * from './model';
export { MOST_CODES_AT_ONCE } from './scan';
export * from './stranded-scans';
