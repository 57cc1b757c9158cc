import { counted, nextRunStatuses, runsOfTheDay } from '@fmm/core';
import type { HomePart } from '../../types/home';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

export function useFleetHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const { role } = db.actor;
  const runs = role === 'driver' ? runsOfTheDay(db, today) : [];
  const toFinish = runs.filter(({ run }) => nextRunStatuses(db.actor, run, today).includes('done'));
  const toStart = runs.filter(({ run }) => run.status === 'planned');
  const names = (some: typeof runs) =>
    some
      .slice(0, 3)
      .map(({ route }) => route.name)
      .join(', ') + (some.length > 3 ? '…' : '');
  const openRuns = () => nav.navigate('Runs');
  return {
    rows: [
      toFinish.length > 0 && {
        label: `${counted(toFinish.length, 'run')} to finish`,
        detail: names(toFinish),
        icon: 'flag',
        tone: 'violet',
        onPress: openRuns,
      },
      toStart.length > 0 && {
        label: `${counted(toStart.length, 'run')} to start today`,
        detail: names(toStart),
        icon: 'play-circle',
        tone: 'blue',
        onPress: openRuns,
      },
    ],
    tiles: [
      {
        label: 'Fleet',
        detail: role === 'driver' ? 'Readings and defects' : counted(db.all('vehicle').length, 'vehicle'),
        icon: 'car',
        tone: 'violet',
        onPress: () => nav.navigate('Fleet'),
      },
      role !== 'technician' && {
        label: 'Routes',
        detail: 'Transport and mowing',
        icon: 'navigate',
        tone: 'green',
        onPress: () => nav.navigate('RouteList'),
      },
    ],
  };
}
