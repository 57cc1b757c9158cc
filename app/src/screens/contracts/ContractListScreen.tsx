import { CONTRACT_STATUS_NAMES, contractsBySupplier, searchContracts, t } from '@fmm/core';
import { contractListing } from '../../components/contracts/contract-listing';
import { ListFrame } from '../../components/frames/ListFrame';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { countedOptions } from '../../utils/counted-options';
import { ContractDetail } from './ContractScreen';

export function ContractListScreen() {
  const address = useListAddress('status');
  const { status } = address.filters;
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();

  const contracts = contractsBySupplier(db);
  const found = searchContracts(contracts, address.query);
  const shown = found.filter((contract) => !status || contract.status === status);
  const add = may('contract create') && { label: t('Add contract'), onPress: () => nav.navigate('ContractForm') };

  return (
    <ListFrame
      title={t('Contracts')}
      address={address}
      search={t('Search supplier or number')}
      views={{
        options: countedOptions(CONTRACT_STATUS_NAMES, found, (each) => each.status),
        ...address.filter('status'),
      }}
      isEmpty={contracts.length === 0}
      listing={contractListing}
      pane={{ Detail: ContractDetail, openScreen: (id) => nav.navigate('Contract', { id }) }}
      items={shown}
      empty={{
        icon: 'document-text-outline',
        title: t('No contracts yet'),
        message: add
          ? t('Keep each supplier’s budgets, spending and balance here.')
          : t('Contracts show here once a manager adds them.'),
        action: add,
      }}
      add={contracts.length > 0 && add}
    />
  );
}
