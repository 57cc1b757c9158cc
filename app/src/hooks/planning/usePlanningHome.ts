import { isDueWithinWeek, OFFICE } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useNav } from '../useNav';
import { useMe } from '../useRecords';
import { useOutlooks } from './useOutlooks';
import { useKeepReminders } from './useReminders';

export function usePlanningHome(): HomePart {
  const nav = useNav();
  const { role } = useMe();
  const work = useOutlooks().filter(({ covered }) => !covered);
  // Home lies under every other screen, so this runs for as long as someone is signed in.
  useKeepReminders();
  return {
    counts: [
      {
        label: 'Preventive overdue',
        count: work.filter(({ group }) => group === 'overdue').length,
        icon: 'alarm',
        tone: 'red',
        onPress: () => nav.navigate('Agenda', { due: 'overdue' }),
      },
      {
        label: 'Due in 7 days',
        count: work.filter(isDueWithinWeek).length,
        icon: 'calendar',
        tone: 'green',
        onPress: () => nav.navigate('Agenda', { due: 'week' }),
      },
    ],
    tiles: [
      {
        label: 'Agenda',
        detail: 'Preventive work ahead',
        icon: 'calendar',
        tone: 'green',
        onPress: () => nav.navigate('Agenda'),
      },
      OFFICE.includes(role) && {
        label: 'Compliance',
        detail: 'Done on time',
        icon: 'ribbon',
        tone: 'blue',
        onPress: () => nav.navigate('Compliance'),
      },
    ],
  };
}
