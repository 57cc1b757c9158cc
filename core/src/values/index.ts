export * from './collections';
export * from './dates';
export * as field from './fields';
export * from './ids';
export * from './listeners';
export * from './money';
export * from './text';
export * from './typed-numbers';
export * from './zones';
