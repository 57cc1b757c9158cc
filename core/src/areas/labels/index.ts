export * from './label-code';
export * from './label-html';
export * from './label-run';
export * from './layout';
export * from './stocks';
export * from './wrap-text';
