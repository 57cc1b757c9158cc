import { endingWarranties, expiringWarranties, remembered, t, warrantyText } from '@fmm/core';
import { EQUIPMENT_ICON } from '../../components/equipment/equipment-look';
import type { HomePart } from '../../types/home';
import { useViewpoint } from '../planning/useOutlooks';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useAfterPaint } from '../useAfterPaint';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

const latestExpiring = remembered((db, { today }) => expiringWarranties(db, today));

export function useEquipmentHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const viewpoint = useViewpoint();
  const { complete } = useSyncStatus();
  const { today } = viewpoint;
  // Reading the whole asset register, for the rare machine that was disposed of, must not hold up the first paint or sync.
  const expiring = useAfterPaint() && complete ? latestExpiring(db, viewpoint) : endingWarranties(db, today);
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
        detail: t('{count, plural, one {# machine} other {# machines}}', { count: db.all('equipment').length }),
        icon: EQUIPMENT_ICON,
        tone: 'violet',
        onPress: () => nav.navigate('EquipmentList'),
      },
    ],
  };
}
