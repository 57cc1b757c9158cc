export * from './model';
export * from './work-calendar';
