import { EQUIPMENT_GROUP_NAMES, equipmentList, isManager, t } from '@fmm/core';
import { equipmentListing, warrantyListing } from '../../components/equipment/equipment-listing';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { Action } from '../../types/look';
import { handOff } from '../../utils/hand-off';
import { optionsFrom } from '../../utils/lists';
import { EquipmentDetail } from './EquipmentScreen';

const WARRANTY_GROUPS = ['expiring', 'valid', 'expired'];

export function EquipmentListScreen() {
  const address = useListAddress('show', 'unit');
  const { show, unit } = address.filters;
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();

  const group = show ?? 'inService';
  const { isEmpty, shown, counts } = equipmentList(db, address.query, { unit, group }, today);

  const groups = optionsFrom<string>(EQUIPMENT_GROUP_NAMES).map((each) => ({
    ...each,
    count: counts.get(each.value) ?? 0,
  }));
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

  return (
    <ListFrame
      title={t('Equipment')}
      address={address}
      search={t('Search name, tag or serial')}
      views={{
        options: groups,
        name: 'show',
        value: group,
        onChange: (next) => address.setFilters({ show: next === 'inService' ? undefined : next }),
      }}
      filters={<UnitFilter {...address.filter('unit')} />}
      isEmpty={isEmpty}
      listing={WARRANTY_GROUPS.includes(group) ? warrantyListing : equipmentListing}
      pane={{ Detail: EquipmentDetail, openScreen: (id) => nav.navigate('Equipment', { id }) }}
      items={shown}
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
    />
  );
}
