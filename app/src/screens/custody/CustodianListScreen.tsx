import { everyCustodian, searchCustodians, t } from '@fmm/core';
import { useState } from 'react';
import { CustodianSheet } from '../../components/custody/CustodianSheet';
import { custodianListing } from '../../components/custody/custody-listing';
import { ListFrame } from '../../components/frames/ListFrame';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { CustodianDetail } from './CustodianScreen';

export function CustodianListScreen() {
  const address = useListAddress();
  const nav = useNav();
  const db = useRecords();
  const [adding, setAdding] = useState(false);
  const custodians = everyCustodian(db);
  const shown = searchCustodians(custodians, address.query);
  const hasAny = custodians.length > 0;
  const add = useRoleMay()('custodian create') && { label: t('Add custodian'), onPress: () => setAdding(true) };
  return (
    <>
      <ListFrame
        title={t('Custodians')}
        address={address}
        search={t('Search name or staff number')}
        isEmpty={!hasAny}
        listing={custodianListing}
        pane={{ Detail: CustodianDetail, openScreen: (id) => nav.navigate('Custodian', { id }) }}
        items={shown}
        empty={{
          icon: 'id-card-outline',
          title: t('No custodians yet'),
          message: t('A custodian is a person who answers for assets. They need no account.'),
          action: add,
        }}
        tools={[
          hasAny && { label: t('Handovers'), icon: 'documents-outline', onPress: () => nav.navigate('Handovers') },
        ]}
        add={hasAny && add}
      />
      {adding && <CustodianSheet onClose={() => setAdding(false)} />}
    </>
  );
}
