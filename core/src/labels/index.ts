export * from './label-html';
export * from './layout';
export * from './stocks';
