export * from './figures';
export * from './gaps';
export * from './past-records';
export * from './questions';
