import { t } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useRecords } from '../useRecords';

export function useCustodyHome(): HomePart {
  const { role } = useRecords().actor;
  return {
    tiles: [
      role !== 'driver' && {
        label: t('Custodians'),
        detail: t('Who answers for what'),
        icon: 'id-card',
        tone: 'amber',
        group: 'assets',
        opens: 'Custodians',
      },
    ],
  };
}
