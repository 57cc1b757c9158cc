export { startDemo } from '../demo/start-demo';
export { startStandIn, type StandIn } from '../stand-in/stand-in';
export * from './test-client';
export * from './sample-files';
export * from './sheet-files';
export { longLivedTown } from './long-lived-town';
