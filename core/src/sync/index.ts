export * from './device/device';
export type { DeviceView } from './device/device-view';
export type { QueueEdit } from './device/op-queue';
export * from './device/ports';
export { heldBack, isStuck, needsAttention, type QueuedOp } from './device/queued-op';
export * from './packed-page';
export * from './protocol';
