import {
  awaitsApproval,
  CONTRACT_STATUS_NAMES,
  contractsBySupplier,
  contractStanding,
  formatMoney,
  formatPercent,
  searchContracts,
  t,
  type Contract,
} from '@fmm/core';
import { useState } from 'react';
import { contractBadge, overrunBadge } from '../../components/contracts/contract-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { PillBar, Pills } from '../../components/ui/Pills';
import type { RecordRowProps } from '../../components/ui/RecordRow';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { countedOptions } from '../../utils/counted-options';
import { ContractDetail } from './ContractScreen';

export function ContractListScreen() {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Contract', { id }));

  const contracts = contractsBySupplier(db);
  const found = searchContracts(contracts, query);
  const shown = found.filter((contract) => !status || contract.status === status);
  const add = may('contract create') && { label: t('Add contract'), onPress: () => nav.navigate('ContractForm') };
  const row = (contract: Contract): RecordRowProps => {
    const { balanceCents, valueCents, executionPercent, overrunCents } = contractStanding(db, contract);
    const { id, currency } = contract;
    const amounts = {
      balance: formatMoney(Math.abs(balanceCents), currency),
      value: formatMoney(valueCents, currency),
    };
    const waiting = db.find('budget', 'contractId', id).filter(awaitsApproval).length;
    return {
      icon: 'document-text',
      tone: 'violet',
      title: contract.supplierName,
      subtitle: contract.number,
      facts: [
        balanceCents < 0 ? t('{balance} over its {value}', amounts) : t('{balance} left of {value}', amounts),
        t('{percent} spent', { percent: formatPercent(Math.floor(executionPercent)) }),
      ],
      badges: [
        contractBadge(contract.status),
        overrunCents > 0 && overrunBadge(),
        waiting > 0 && { label: t('{count, number} to approve', { count: waiting }), tone: 'amber' },
      ],
      pending: db.isPending('contract', id),
      current: id === openId,
      onPress: () => open(id),
    };
  };

  return (
    <ListFrame
      title={t('Contracts')}
      subtitle={t('Budgets and spending')}
      count={{ count: shown.length, label: t('Shown'), icon: 'document-text', tone: 'violet' }}
      search={{ placeholder: t('Search supplier or number'), value: query, onChange: setQuery }}
      filters={
        contracts.length > 0 && (
          <PillBar>
            <Pills
              options={countedOptions(CONTRACT_STATUS_NAMES, found, (each) => each.status)}
              value={status}
              onChange={setStatus}
            />
          </PillBar>
        )
      }
      onClearFilters={
        contracts.length > 0 &&
        (() => {
          setQuery('');
          setStatus('');
        })
      }
      items={shown}
      row={row}
      empty={{
        icon: 'document-text-outline',
        title: t('No contracts yet'),
        message: add
          ? t('Keep each supplier’s budgets, spending and balance here.')
          : t('Contracts show here once a manager adds them.'),
        action: add,
      }}
      add={contracts.length > 0 && add}
      pane={openId && <ContractDetail key={openId} id={openId} />}
    />
  );
}
