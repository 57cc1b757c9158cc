export * from './meter';
export * from './reading-fields';
export * from './reading-rules';
export * from './reading-writes';
