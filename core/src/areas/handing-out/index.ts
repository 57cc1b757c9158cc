export * from './change-together';
export * from './forms';
export * from './people-grid';
export * from './selected-work';
