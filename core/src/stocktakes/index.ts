export * from './count-document';
export * from './findings';
export * from './model';
export { LONGEST_CODE, MOST_CODES_AT_ONCE } from './scan';
