import { query } from '../../records/query';
import type { Reader } from '../../records/types';
import { compareKeys, compareText } from '../../values/text';
import { textSearch } from '../../values/text-search';
import type { Budget, Contract, ContractRecords } from './model';

export const searchContracts = textSearch<Contract>((each) => [each.supplierName, each.number, each.supplierTaxId]);

export const contractsBySupplier = query((db): readonly Contract[] =>
  [...db.all('contract')].sort(
    (a, b) => compareText(a.supplierName, b.supplierName) || compareText(a.number, b.number),
  ),
);

/** Those that can be chosen: the active ones, and the one that is chosen already. */
export const activeContracts = (db: Reader, chosenId?: string | null): Contract[] =>
  contractsBySupplier(db).filter(({ id, status }) => status === 'active' || id === chosenId);

/** The budgets that wait for a yes or no, the oldest first. */
export const budgetsToApprove = query((db): readonly Budget[] =>
  db
    .all('budget')
    .filter(({ status, contractId }) => status === 'draft' && db.get('contract', contractId)?.status === 'active')
    .sort((a, b) => compareKeys(a.createdAt, b.createdAt)),
);

/** A contract's adjustments, budgets or expenses, newest first. */
export function entriesOfContract<E extends 'contractAdjustment' | 'budget' | 'expense'>(
  db: Reader,
  entity: E,
  contractId: string,
): ContractRecords[E][] {
  const when = (entry: { createdAt: string; date?: string }) => `${entry.date ?? ''} ${entry.createdAt}`;
  const entries = db.find<'contractAdjustment' | 'budget' | 'expense'>(entity, 'contractId', contractId);
  return [...entries].sort((a, b) => compareKeys(when(b), when(a))) as ContractRecords[E][];
}
