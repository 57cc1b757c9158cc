import {
  awaitsApproval,
  contractStanding,
  formatMoney,
  formatPercent,
  t,
  type Contract,
  type ContractStanding,
} from '@fmm/core';
import type { Listing } from '../../types/listing';
import { AMOUNT, statusColumn } from '../lists/columns';
import { contractBadge, overrunBadge } from './contract-look';

const currencyOf = ({ currency }: Contract) => currency;

export const contractListing: Listing<Contract> = ({ db }) => {
  const known = new Map<Contract, ContractStanding>();
  const standing = (contract: Contract) => {
    if (!known.has(contract)) known.set(contract, contractStanding(db, contract));
    return known.get(contract) as ContractStanding;
  };
  const spent = (contract: Contract) => Math.floor(standing(contract).executionPercent);
  const balanceText = (contract: Contract) => {
    const { balanceCents, valueCents } = standing(contract);
    const [balance, value] = [Math.abs(balanceCents), valueCents].map((cents) =>
      formatMoney(cents, contract.currency),
    ) as [string, string];
    return balanceCents < 0
      ? t('{balance} over its {value}', { balance, value })
      : t('{balance} left of {value}', { balance, value });
  };
  return {
    name: 'contracts',
    entity: 'contract',
    columns: [
      { id: 'supplier', title: t('Supplier'), value: ({ supplierName }) => supplierName },
      { id: 'number', title: t('Number'), width: 110, onCard: true, value: ({ number }) => number },
      { id: 'start', title: t('Start date'), kind: 'date', optional: true, value: ({ startDate }) => startDate },
      { id: 'end', title: t('End date'), kind: 'date', value: ({ endDate }) => endDate },
      { id: 'currency', title: t('Currency'), width: 88, optional: true, value: currencyOf },
      { id: 'value', title: t('Value'), ...AMOUNT, currencyOf, value: (contract) => standing(contract).valueCents },
      {
        id: 'balance',
        title: t('Balance'),
        ...AMOUNT,
        currencyOf,
        stays: true,
        value: (contract) => standing(contract).balanceCents,
        onCard: balanceText,
      },
      {
        id: 'spent',
        title: t('Spent'),
        kind: 'percent',
        highestFirst: true,
        value: spent,
        onCard: (contract) => t('{percent} spent', { percent: formatPercent(spent(contract)) }),
      },
      statusColumn((contract) => {
        const waiting = db.find('budget', 'contractId', contract.id).filter(awaitsApproval).length;
        return [
          contractBadge(contract.status),
          standing(contract).overrunCents > 0 && overrunBadge(),
          waiting > 0 && { label: t('{count, number} to approve', { count: waiting }), tone: 'amber' },
        ];
      }, 160),
    ],
    card: () => ({ icon: 'document-text', tone: 'violet' }),
  };
};
