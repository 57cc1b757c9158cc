import { counted, expiringWarranties, warrantyText } from '@fmm/core';
import { useMemo } from 'react';
import { EQUIPMENT_ICON } from '../../components/equipment/equipment-look';
import type { HomePart } from '../../types/home';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

export function useEquipmentHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const expiring = useMemo(() => expiringWarranties(db, today), [db, today]);
  const [first] = expiring;
  const look = { icon: 'shield-checkmark', tone: 'amber' } as const;
  const minded = db.actor.role !== 'driver';
  return {
    counts: [
      minded && {
        ...look,
        label: 'Warranties expiring',
        count: expiring.length,
        onPress: () => nav.navigate('EquipmentList', { show: 'expiring' }),
      },
    ],
    rows: [
      minded &&
        first && {
          ...look,
          label: `Warranty expiring: ${first.name}`,
          detail: warrantyText(first, today),
          onPress: () => nav.navigate('Equipment', { id: first.id }),
        },
    ],
    tiles: [
      {
        label: 'Equipment',
        detail: counted(db.all('equipment').length, 'machine'),
        icon: EQUIPMENT_ICON,
        tone: 'violet',
        onPress: () => nav.navigate('EquipmentList'),
      },
    ],
  };
}
