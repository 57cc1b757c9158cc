export * from './agenda';
export * from './forecast';
export * from './month-grid';
export * from './reminders';
export * from './week';
export * from './workload';
