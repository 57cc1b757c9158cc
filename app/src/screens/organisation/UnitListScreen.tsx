import { coded, custodianName, seesUnit, t, textSearch, unitHoldings, unitList, type Unit } from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitSheet } from '../../components/organisation/UnitSheet';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { UnitDetail } from './UnitScreen';

const searchUnits = textSearch<Unit>((unit) => [unit.name, unit.address]);

export function UnitListScreen() {
  const db = useRecords();
  const [query, setQuery] = useState('');
  const nav = useNav();
  const [adding, setAdding] = useState(false);
  const { openId, open } = useRecordPane((id) => nav.navigate('Unit', { id }));
  const units = unitList(db).filter(({ id }) => seesUnit(db.actor, id));
  const add = useRoleMay()('unit create') && { label: t('Add unit'), onPress: () => setAdding(true) };
  return (
    <>
      <ListFrame
        title={t('Units')}
        subtitle={t('Your buildings, sites and departments')}
        count={{
          count: units.filter(({ archivedAt }) => !archivedAt).length,
          label: t(coded('units.inUse', 'In use')),
          icon: 'business',
          tone: 'green',
        }}
        search={{ placeholder: t('Search name or address'), value: query, onChange: setQuery }}
        onClearFilters={units.length > 0 && (() => setQuery(''))}
        items={searchUnits(units, query)}
        row={(unit) => ({
          icon: 'business',
          tone: unit.archivedAt ? 'grey' : 'blue',
          title: unit.name,
          subtitle: unit.address,
          facts: [
            t(unitHoldings(db, unit.id) ?? coded('unit.empty', 'Empty')),
            unit.headId && custodianName(db, unit.headId),
          ],
          badges: [unit.archivedAt && { label: t(coded('unit.archivedBadge', 'Archived')), tone: 'grey' }],
          pending: db.isPending('unit', unit.id),
          current: unit.id === openId,
          onPress: () => open(unit.id),
        })}
        empty={{
          icon: 'business-outline',
          title: t('No units yet'),
          message: add
            ? t('Add the places that you look after.')
            : t('Ask an administrator to give you some. Until then you see no records.'),
          action: add,
        }}
        add={add}
        pane={openId && <UnitDetail key={openId} id={openId} />}
      />
      {adding && <UnitSheet onClose={() => setAdding(false)} />}
    </>
  );
}
