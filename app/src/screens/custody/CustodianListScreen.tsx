import { assetCount, everyCustodian, heldCounts, searchCustodians, t, unitsHeadedBy } from '@fmm/core';
import { useState } from 'react';
import { CustodianSheet } from '../../components/custody/CustodianSheet';
import { ListFrame } from '../../components/frames/ListFrame';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { CustodianDetail } from './CustodianScreen';

export function CustodianListScreen() {
  const nav = useNav();
  const db = useRecords();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const { openId, open } = useRecordPane((id) => nav.navigate('Custodian', { id }));
  const custodians = everyCustodian(db);
  const shown = searchCustodians(custodians, query);
  const held = heldCounts(db);
  const hasAny = custodians.length > 0;
  const add = useRoleMay()('custodian create') && { label: t('Add custodian'), onPress: () => setAdding(true) };
  return (
    <>
      <ListFrame
        title={t('Custodians')}
        subtitle={t('Who answers for what')}
        count={{ count: shown.length, label: t('Shown'), icon: 'id-card', tone: 'amber' }}
        search={
          hasAny ? { placeholder: t('Search name or staff number'), value: query, onChange: setQuery } : undefined
        }
        onClearFilters={hasAny && (() => setQuery(''))}
        items={shown}
        row={({ id, name, reference, retiredAt }) => {
          const units = unitsHeadedBy(db, id).map((unit) => unit.name);
          return {
            icon: 'person',
            tone: retiredAt ? 'grey' : 'amber',
            title: name,
            subtitle: reference,
            facts: [
              !retiredAt && assetCount(held.get(id) ?? 0),
              units.length > 0 && t('Head of {units}', { units: units.join(', ') }),
            ],
            badges: [retiredAt && { label: t('Retired'), tone: 'grey' }],
            pending: db.isPending('custodian', id),
            current: id === openId,
            onPress: () => open(id),
          };
        }}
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
        pane={openId && <CustodianDetail key={openId} id={openId} />}
      />
      {adding && <CustodianSheet onClose={() => setAdding(false)} />}
    </>
  );
}
