export * from './codes';
export * from './model';
export * from './register';
