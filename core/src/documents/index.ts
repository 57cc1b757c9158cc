export * from './csv';
export * from './export-name';
export * from './html';
export * from './printed-document';
export * from './signature';
export * from './table';
export * from './list-columns';
