export * from './compliance';
export * from './compliance-document';
export * from './service-history';
