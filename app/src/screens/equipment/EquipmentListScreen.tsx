import {
  dueText,
  EQUIPMENT_GROUP_NAMES,
  equipmentList,
  isManager,
  plansOn,
  planStandings,
  t,
  unitName,
  type ListedEquipment,
} from '@fmm/core';
import { useState } from 'react';
import { conditionBadge } from '../../components/assets/asset-look';
import { EQUIPMENT_ICON, equipmentBadges } from '../../components/equipment/equipment-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { PillBar, Pills } from '../../components/ui/Pills';
import type { RecordRowProps } from '../../components/ui/RecordRow';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import type { Action } from '../../types/look';
import { handOff } from '../../utils/hand-off';
import { dotted, optionsFrom } from '../../utils/lists';
import { EquipmentDetail } from './EquipmentScreen';

const WARRANTY_GROUPS = ['expiring', 'valid', 'expired'];

export function EquipmentListScreen({ route }: ScreenProps<'EquipmentList'>) {
  const { show, unit } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Equipment', { id }));

  const group = show ?? 'inService';
  const { isEmpty, shown, counts } = equipmentList(db, query, { unit, group }, today);

  const groups = optionsFrom<string>(EQUIPMENT_GROUP_NAMES).map((each) => ({
    ...each,
    count: counts.get(each.value) ?? 0,
  }));
  const row = ({ id, equipment, asset, tag }: ListedEquipment): RecordRowProps => {
    const next = planStandings(db, plansOn(db, id), today).find(({ plan }) => plan.active);
    const overdue = next?.due.state === 'overdue';
    const service = next ? dueText(next.plan, next.due, today) : group !== 'disposed' && t('No plan');
    return {
      icon: EQUIPMENT_ICON,
      tone: 'violet',
      title: equipment.name,
      subtitle: dotted(tag, asset?.brand, asset?.model, equipment.serial),
      facts: [
        dotted(unitName(db, equipment.unitId), asset?.location),
        WARRANTY_GROUPS.includes(group)
          ? t('Warranty to {date}', { date: format.date(equipment.warrantyEnd) ?? '' })
          : service,
      ],
      badges: [
        overdue && { label: t('Service overdue'), tone: 'red' },
        ...equipmentBadges(db, equipment, today),
        asset && conditionBadge(asset),
      ],
      pending: db.isPending('equipment', id),
      current: id === openId,
      onPress: () => open(id),
    };
  };
  const add = may('equipment create') && { label: t('Add equipment'), onPress: () => nav.navigate('EquipmentForm') };
  const applyTemplateTo = (ids: string[], done: () => void): Action => ({
    label: t('Apply a template'),
    icon: 'repeat',
    kind: 'primary',
    onPress: () => {
      nav.navigate('ApplyTemplate', { selection: handOff(ids) });
      done();
    },
  });
  const clear = () => {
    setQuery('');
    nav.setParams({ show: undefined, unit: undefined });
  };

  return (
    <ListFrame
      title={t('Equipment')}
      subtitle={t('Machines, their plans and warranties')}
      count={{ count: shown.total, label: t('Shown'), icon: EQUIPMENT_ICON, tone: 'violet' }}
      search={{ placeholder: t('Search name, tag or serial'), value: query, onChange: setQuery }}
      filters={
        <PillBar>
          <UnitFilter value={unit} onChange={(next) => nav.setParams({ unit: next })} />
          <Pills
            options={groups}
            value={group}
            onChange={(next) => nav.setParams({ show: next === 'inService' ? undefined : next })}
          />
        </PillBar>
      }
      onClearFilters={!isEmpty && !!(query || unit || show) && clear}
      items={shown}
      row={row}
      empty={{
        icon: 'hardware-chip-outline',
        title: !isEmpty ? t('No equipment in service') : t('No equipment yet'),
        message: isManager(db.actor)
          ? t('Add a machine, import a service list, or select assets and make them equipment.')
          : add
            ? t('Add a machine, or select assets and make them equipment.')
            : t('Machines show here once they have been registered.'),
        action: add,
      }}
      tools={[
        { label: t('Scan'), icon: 'scan', onPress: () => nav.navigate('Scan') },
        isManager(db.actor) && {
          label: t('Import'),
          icon: 'cloud-upload-outline',
          onPress: () => nav.navigate('Import', { kind: 'equipment' }),
        },
      ]}
      selectionActions={may('planTemplate apply') && ((ids, done) => [applyTemplateTo(ids, done)])}
      add={!isEmpty && add}
      pane={openId && <EquipmentDetail key={openId} id={openId} />}
    />
  );
}
