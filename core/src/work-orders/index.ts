export * from './model';
export { isUnfinished } from './order-writes';
