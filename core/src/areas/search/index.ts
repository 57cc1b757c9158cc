export * from './find-anything';
export { SEARCH_KINDS, type SearchKind } from './kinds';
