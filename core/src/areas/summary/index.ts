export * from './morning-summary';
export * from './standing';
