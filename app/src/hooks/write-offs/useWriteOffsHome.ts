import { countOf, t } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useRecords } from '../useRecords';

export function useWriteOffsHome(): HomePart {
  const used = countOf(useRecords(), 'writeOff') > 0;
  return {
    tiles: [
      used && {
        label: t('Write-offs'),
        detail: t('What has left the books'),
        icon: 'archive',
        tone: 'grey',
        group: 'assets',
        opens: 'WriteOffs',
      },
    ],
  };
}
