import { coded, openUnits, t, textSearch, unitHoldings, unitList, type Unit } from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitSheet } from '../../components/organisation/UnitSheet';
import { useRecords } from '../../hooks/useRecords';

const searchUnits = textSearch<Unit>((unit) => [unit.name, unit.address]);

export function UnitListScreen() {
  const db = useRecords();
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<{ unitId?: string }>();
  const units = unitList(db);
  const add = { label: t('Add unit'), onPress: () => setSheet({}) };
  return (
    <>
      <ListFrame
        title={t('Units')}
        subtitle={t('Your buildings, sites and departments')}
        count={{
          count: openUnits(db).length,
          label: t(coded('units.inUse', 'In use')),
          icon: 'business',
          tone: 'green',
        }}
        search={{ placeholder: t('Search name or address'), value: query, onChange: setQuery }}
        onClearFilters={() => setQuery('')}
        items={searchUnits(units, query)}
        row={(unit) => ({
          icon: 'business',
          tone: unit.archivedAt ? 'grey' : 'blue',
          title: unit.name,
          subtitle: unit.address,
          facts: [t(unitHoldings(db, unit.id) ?? coded('unit.empty', 'Empty'))],
          badges: [unit.archivedAt && { label: t(coded('unit.archivedBadge', 'Archived')), tone: 'grey' }],
          pending: db.isPending('unit', unit.id),
          onPress: () => setSheet({ unitId: unit.id }),
        })}
        empty={{
          icon: 'business-outline',
          title: t('No units yet'),
          message: t('Add the places that you look after.'),
          action: add,
        }}
        add={add}
      />
      {sheet && <UnitSheet unitId={sheet.unitId} onClose={() => setSheet(undefined)} />}
    </>
  );
}
