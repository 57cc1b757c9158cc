export * from './memory-storage';
export * from './test-world';
export * from './plan-world';
export * from './pump-world';
