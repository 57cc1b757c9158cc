import { OFFICE, t } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useMe } from '../useRecords';

export function useReportsHome(): HomePart {
  const { role } = useMe();
  return {
    tiles: [
      OFFICE.includes(role) && {
        label: t('Reports'),
        detail: t('PDF and CSV'),
        icon: 'bar-chart',
        tone: 'blue',
        group: 'office',
        opens: 'Reports',
      },
    ],
  };
}
