export * from './kinds';
export { letterheadOf, LONGEST_CREST_SIDE } from './letterhead';
export * from './model';
export * from './papers';
