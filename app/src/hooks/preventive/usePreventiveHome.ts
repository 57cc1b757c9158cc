import { countOf, OFFICE, PLAN_READERS, planCount, t } from '@fmm/core';
import { PLAN_ICON } from '../../components/preventive/plan-look';
import type { HomePart } from '../../types/home';
import { useRecords } from '../useRecords';

export function usePreventiveHome(): HomePart {
  const db = useRecords();
  const { role } = db.actor;
  return {
    tiles: [
      PLAN_READERS.includes(role) && {
        label: t('Plans'),
        detail: planCount(countOf(db, 'preventivePlan')),
        icon: PLAN_ICON,
        tone: 'green',
        group: 'maintenance',
        opens: 'Plans',
      },
      OFFICE.includes(role) && {
        label: t('Workload'),
        detail: t('People by week'),
        icon: 'people',
        tone: 'blue',
        group: 'maintenance',
        opens: 'Workload',
      },
    ],
  };
}
