export * from './attachments-of';
export * from './file-outbox';
export * from './file-types';
export * from './held-files';
export * from './model';
