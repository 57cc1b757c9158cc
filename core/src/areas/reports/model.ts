import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import { OFFICE } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { WorkOrder } from '../work-orders/model';

/** What reports keep of an order that its plan took back at `createdAt`. The order itself is then deleted. */
export interface Withdrawal extends Stamped, Pick<WorkOrder, 'unitId' | 'departures'> {
  workOrderId: string;
  openedAt: Instant;
  /** When the plan opened the same order again. */
  restoredAt: Instant | null;
}

export interface ReportRecords {
  withdrawal: Withdrawal;
}

export const reportEntities: EntityTable<ReportRecords> = {
  withdrawal: {
    name: coded('entity.withdrawal', 'Withdrawal'),
    onHome: NOT_ON_HOME,
    audience: (actor) => OFFICE.includes(actor.role),
    historyOnly: true,
  },
};
