import { OFFICE, pressingCounts, t } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useRoundRows } from '../rounds/useRoundRows';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';
import { useViewpoint } from './useOutlooks';

export function useAgendaHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const { overdue, withinWeek } = pressingCounts(db, useViewpoint());
  return {
    counts: [
      {
        label: t('Preventive overdue'),
        count: overdue,
        icon: 'alarm',
        tone: 'red',
        onPress: () => nav.navigate('Agenda', { due: 'overdue' }),
      },
      {
        label: t('Due in 7 days'),
        count: withinWeek,
        icon: 'calendar',
        tone: 'green',
        onPress: () => nav.navigate('Agenda', { due: 'week' }),
      },
    ],
    rows: useRoundRows(),
    tiles: [
      {
        label: t('Agenda'),
        detail: t('Preventive work ahead'),
        icon: 'calendar',
        tone: 'green',
        group: 'maintenance',
        opens: 'Agenda',
        waiting: overdue,
      },
      OFFICE.includes(db.actor.role) && {
        label: t('Compliance'),
        detail: t('Done on time'),
        icon: 'ribbon',
        tone: 'blue',
        group: 'office',
        opens: 'Compliance',
      },
    ],
  };
}
