import { coded, type Message } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import { OFFICE } from '../../records/roles';
import type { Actor, EntityTable, Stamped } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';

export const CONTRACT_STATUSES = ['active', 'suspended', 'closed'] as const;
export type ContractStatus = (typeof CONTRACT_STATUSES)[number];
export const CONTRACT_STATUS_NAMES: Record<ContractStatus, Message> = {
  active: coded('contractStatus.active', 'Active'),
  suspended: coded('contractStatus.suspended', 'Suspended'),
  closed: coded('contractStatus.closed', 'Closed'),
};

export const BUDGET_STATUSES = ['draft', 'approved', 'rejected'] as const;
export type BudgetStatus = (typeof BUDGET_STATUSES)[number];

export interface Contract extends Stamped {
  supplierName: string;
  supplierTaxId: string;
  number: string;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  originalValueCents: number;
  currency: string;
  status: ContractStatus;
}

export interface ContractAdjustment extends Stamped {
  contractId: string;
  kind: 'addendum' | 'subtraction';
  valueCents: number;
  reason: string;
  date: CalendarDate;
}

export interface BudgetLine {
  description: string;
  qty: number;
  unitPriceCents: number;
  totalCents: number;
}

export interface Budget extends Stamped {
  contractId: string;
  workOrderId: string | null;
  sourceAttachmentId: string | null;
  totalCents: number;
  status: BudgetStatus;
  lines: BudgetLine[];
  /** A key for each line, so that two people's edits can be merged. While it is null, they are "0", "1" and so on. */
  lineKeys: string[] | null;
  /** Null too for a budget that was approved before this was kept. */
  approvedAt: Instant | null;
  /** From then on an approved budget reserves nothing. */
  closedAt: Instant | null;
}

export interface Expense extends Stamped {
  contractId: string;
  budgetId: string | null;
  workOrderId: string | null;
  valueCents: number;
  date: CalendarDate;
  description: string;
}

export interface ContractRecords {
  contract: Contract;
  contractAdjustment: ContractAdjustment;
  budget: Budget;
  expense: Expense;
}

const audience = (actor: Actor): boolean => OFFICE.includes(actor.role);

export const contractEntities: EntityTable<ContractRecords> = {
  contract: { name: coded('entity.contract', 'Contract'), audience },
  contractAdjustment: { name: coded('entity.contractAdjustment', 'Adjustment'), audience },
  budget: {
    name: coded('entity.budget', 'Budget'),
    onHome: (db) => db.all('budget').filter(({ status }) => status === 'draft'),
    audience,
    added: { lineKeys: null, approvedAt: null, closedAt: null },
  },
  expense: { name: coded('entity.expense', 'Expense'), onHome: NOT_ON_HOME, audience },
};
