export * from './model';
export * from './work-calendar';
export * from './holidays';
