export * from './machine-tables';
export * from './record-files';
export { collectIds, type NameOf } from './values-in-full';
export * from './workbook-columns';
export { distinctNames } from './workbook-headings';
