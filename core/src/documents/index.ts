export * from './csv';
export * from './html';
export * from './printed-document';
export * from './table';
