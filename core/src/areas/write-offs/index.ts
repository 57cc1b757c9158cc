export * from './model';
export * from './write-off-document';
export * from './write-offs';
