export * from './agenda';
export * from './compliance';
export * from './compliance-document';
export * from './forecast';
export * from './month-grid';
export * from './reminders';
export * from './service-history';
export * from './workload';
