export { isManager, mayAddNotes, mayCarryOut, possibleAssignees } from './access';
export { orderCostCents } from './costs';
export { mayEditOrder } from './edit-order';
export * from './model';
export * from './order-facts';
export { hasEvidence, mayReassign, movesFor, type OrderMove } from './order-status';
export { isUnfinished } from './order-writes';
export * from './order-lists';
