import { searchUnits, seesUnit, t, unitList } from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { unitListing } from '../../components/organisation/organisation-listing';
import { UnitSheet } from '../../components/organisation/UnitSheet';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { UnitDetail } from './UnitScreen';

export function UnitListScreen() {
  const db = useRecords();
  const address = useListAddress();
  const nav = useNav();
  const [adding, setAdding] = useState(false);
  const units = unitList(db).filter(({ id }) => seesUnit(db.actor, id));
  const add = useRoleMay()('unit create') && { label: t('Add unit'), onPress: () => setAdding(true) };
  return (
    <>
      <ListFrame
        title={t('Units')}
        address={address}
        search={t('Search name or address')}
        isEmpty={units.length === 0}
        listing={unitListing}
        pane={{ Detail: UnitDetail, openScreen: (id) => nav.navigate('Unit', { id }) }}
        items={searchUnits(units, address.query)}
        empty={{
          icon: 'business-outline',
          title: t('No units yet'),
          message: add
            ? t('Add the places that you look after.')
            : t('Ask an administrator to give you some. Until then you see no records.'),
          action: add,
        }}
        add={add}
      />
      {adding && <UnitSheet onClose={() => setAdding(false)} />}
    </>
  );
}
