export * from './machine-tables';
