import { OFFICE } from '../organisation/model';
import type { Actor, EntityTable, Stamped } from '../records/types';
import type { CalendarDate } from '../values/dates';

export interface Contract extends Stamped {
  supplierName: string;
  supplierTaxId: string;
  number: string;
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  originalValueCents: number;
  currency: string;
  status: 'active' | 'closed' | 'suspended';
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
  status: 'draft' | 'approved' | 'rejected';
  lines: BudgetLine[];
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
  contract: { noun: 'contract', audience },
  contractAdjustment: { noun: 'adjustment', audience },
  budget: { noun: 'budget', audience },
  expense: { noun: 'expense', audience },
};
