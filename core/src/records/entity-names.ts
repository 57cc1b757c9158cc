import { coded, type Message } from '../language/message';
import type { Entity } from './types';

/** What a person calls each kind of record. */
export const ENTITY_NAMES: Record<Entity, Message> = {
  asset: coded('entity.asset', 'Asset'),
  assetMovement: coded('entity.assetMovement', 'Movement'),
  attachment: coded('entity.attachment', 'Attachment'),
  budget: coded('entity.budget', 'Budget'),
  checklistAnswer: coded('entity.checklistAnswer', 'Checklist answer'),
  comment: coded('entity.comment', 'Comment'),
  contract: coded('entity.contract', 'Contract'),
  contractAdjustment: coded('entity.contractAdjustment', 'Adjustment'),
  costLine: coded('entity.costLine', 'Cost line'),
  equipment: coded('entity.equipment', 'Equipment'),
  expense: coded('entity.expense', 'Expense'),
  formerTag: coded('entity.formerTag', 'Former tag'),
  maintenanceRecord: coded('entity.maintenanceRecord', 'Maintenance record'),
  meterReading: coded('entity.meterReading', 'Hour reading'),
  moveNotice: coded('entity.moveNotice', 'Notice'),
  notice: coded('entity.notice', 'Notice'),
  odometerReading: coded('entity.odometerReading', 'Odometer reading'),
  organisation: coded('entity.organisation', 'Organisation'),
  planOccurrence: coded('entity.planOccurrence', 'Occurrence'),
  planTemplate: coded('entity.planTemplate', 'Template'),
  preventivePlan: coded('entity.preventivePlan', 'Plan'),
  route: coded('entity.route', 'Route'),
  routeRun: coded('entity.routeRun', 'Run'),
  statusChange: coded('entity.statusChange', 'Status change'),
  stocktake: coded('entity.stocktake', 'Count'),
  stocktakeLine: coded('entity.stocktakeLine', 'Count line'),
  supportMessage: coded('entity.supportMessage', 'Support message'),
  transfer: coded('entity.transfer', 'Transfer'),
  unit: coded('entity.unit', 'Unit'),
  user: coded('entity.user', 'User'),
  vehicle: coded('entity.vehicle', 'Vehicle'),
  withdrawal: coded('entity.withdrawal', 'Withdrawal'),
  workOrder: coded('entity.workOrder', 'Work order'),
};

/** The message names the entity too, so that a language can make "found" agree with it. */
export const recordNotFound = (entity: Entity): Message =>
  coded('record.notFound', '{entity, select, other {{name} not found}}', { entity, name: ENTITY_NAMES[entity] });
