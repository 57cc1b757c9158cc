export * from './audit';
export * from './command';
export * from './context';
export * from './make-op';
export * from './refusal';
export * from './registry';
export * from './run-op';
