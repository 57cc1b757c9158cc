export * from './causes';
export * from './describe-change';
export * from './typed-values';
