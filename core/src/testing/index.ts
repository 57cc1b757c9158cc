export * from './memory-storage';
export * from './test-world';
