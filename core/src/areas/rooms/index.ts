export * from './model';
export * from './room-lists';
export { roomIdOf, roomKey, tidyRoom } from './spelling';
