export * from './model';
export * from './requests';
export * from './way-to-move';
