import { countOf, endingWarranties, expiringWarranties, t, warrantyText } from '@fmm/core';
import { EQUIPMENT_ICON } from '../../components/equipment/equipment-look';
import type { HomePart } from '../../types/home';
import { useDeviceState } from '../sync/useDeviceState';
import { useAfterPaint } from '../useAfterPaint';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

export function useEquipmentHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const usable = useDeviceState((state) => state.usable);
  const today = useToday();
  // Reading the whole asset register, for the rare machine that was disposed of, must not hold up the first paint or sync.
  const expiring = useAfterPaint() && usable ? expiringWarranties(db, today) : endingWarranties(db, today);
  const [first] = expiring;
  const look = { icon: 'shield-checkmark', tone: 'amber' } as const;
  const minded = db.actor.role !== 'driver';
  return {
    counts: [
      minded && {
        ...look,
        label: t('Warranties expiring'),
        count: expiring.length,
        onPress: () => nav.navigate('EquipmentList', { show: 'expiring' }),
      },
    ],
    rows: [
      minded &&
        first && {
          ...look,
          label: t('Warranty expiring: {name}', { name: first.name }),
          detail: warrantyText(first, today),
          onPress: () => nav.navigate('Equipment', { id: first.id }),
        },
    ],
    tiles: [
      {
        label: t('Equipment'),
        detail: t('{count, plural, one {# machine} other {# machines}}', { count: countOf(db, 'equipment') }),
        icon: EQUIPMENT_ICON,
        tone: 'violet',
        group: 'maintenance',
        opens: 'EquipmentList',
        waiting: minded ? expiring.length : 0,
      },
    ],
  };
}
