export { choiceName } from './choice-names';
export * from './describe';
export * from './field-names';
