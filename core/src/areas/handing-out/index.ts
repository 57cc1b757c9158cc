export * from './change-together';
export * from './selected-work';
export * from './people-grid';
