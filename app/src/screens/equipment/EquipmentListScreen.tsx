import {
  countBy,
  equipmentByName,
  isManager,
  isRetired,
  meterText,
  searchEquipment,
  unitName,
  warrantyState,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import { EQUIPMENT_ICON, equipmentBadges } from '../../components/equipment/equipment-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { PillBar, Pills } from '../../components/ui/Pills';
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

const GROUPS = optionsFrom({
  expiring: 'Warranty expiring',
  valid: 'Under warranty',
  expired: 'Warranty expired',
  disposed: 'Disposed',
});

export function EquipmentListScreen({ route }: ScreenProps<'EquipmentList'>) {
  const { warranty, unit } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Equipment', { id }));

  const all = equipmentByName(db.all('equipment'));
  const { shown, counts, inService } = useMemo(() => {
    const found = searchEquipment(all, query)
      .filter(({ unitId }) => !unit || unitId === unit)
      .map((each) => ({ each, group: isRetired(db, each) ? 'disposed' : warrantyState(each, today) }));
    const counts = countBy(found, ({ group }) => group);
    return {
      shown: found
        .filter(({ group }) => (warranty ? group === warranty : group !== 'disposed'))
        .map(({ each }) => each),
      counts,
      inService: found.length - (counts.get('disposed') ?? 0),
    };
  }, [db, all, query, unit, warranty, today]);
  const groups = GROUPS.map((group) => ({ ...group, count: counts.get(group.value) ?? 0 }));
  const add = may('equipment create') && { label: 'Add equipment', onPress: () => nav.navigate('EquipmentForm') };
  const applyTemplateTo = (ids: string[], done: () => void): Action => ({
    label: 'Apply a template',
    icon: 'repeat',
    kind: 'primary',
    onPress: () => {
      nav.navigate('ApplyTemplate', { selection: handOff(ids) });
      done();
    },
  });
  const clear = () => {
    setQuery('');
    nav.setParams({ warranty: undefined, unit: undefined });
  };

  return (
    <ListFrame
      title="Equipment"
      subtitle="Machines, their plans and warranties"
      count={{ count: shown.length, label: 'Shown', icon: EQUIPMENT_ICON, tone: 'violet' }}
      search={{ placeholder: 'Search name, serial or maker', value: query, onChange: setQuery }}
      filters={
        <PillBar>
          <UnitFilter value={unit} onChange={(next) => nav.setParams({ unit: next })} />
          <Pills
            options={[{ value: '', label: 'In service', count: inService }, ...groups]}
            value={warranty ?? ''}
            onChange={(next) => nav.setParams({ warranty: next || undefined })}
          />
        </PillBar>
      }
      onClearFilters={all.length > 0 && !!(query || unit || warranty) && clear}
      items={shown}
      row={(equipment) => ({
        icon: EQUIPMENT_ICON,
        tone: 'violet',
        title: equipment.name,
        subtitle: dotted(db.get('asset', equipment.assetId)?.tag, equipment.serial),
        facts: [
          unitName(db, equipment.unitId),
          warranty
            ? equipment.warrantyEnd && `Warranty to ${format.date(equipment.warrantyEnd)}`
            : equipment.hours !== null && meterText('equipment', equipment.hours),
        ],
        badges: equipmentBadges(db, equipment, today),
        pending: db.isPending('equipment', equipment.id),
        current: equipment.id === openId,
        onPress: () => open(equipment.id),
      })}
      empty={{
        icon: 'hardware-chip-outline',
        title: 'No equipment yet',
        message: 'Add a machine, import a service list, or select assets and make them equipment.',
        action: add,
      }}
      tools={[
        { label: 'Scan', icon: 'scan', onPress: () => nav.navigate('Scan') },
        isManager(db.actor) && {
          label: 'Import',
          icon: 'cloud-upload-outline',
          onPress: () => nav.navigate('Import', { kind: 'equipment' }),
        },
      ]}
      selectionActions={may('planTemplate apply') && ((ids, done) => [applyTemplateTo(ids, done)])}
      add={all.length > 0 && add}
      pane={openId && <EquipmentDetail key={openId} id={openId} />}
    />
  );
}
