export * from './model';
export * from './steps';
