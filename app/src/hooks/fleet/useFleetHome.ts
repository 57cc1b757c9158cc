import { countOf, nextRunStatuses, runsOfTheDay, t } from '@fmm/core';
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
        label: t('{count, plural, one {# run} other {# runs}} to finish', { count: toFinish.length }),
        detail: names(toFinish),
        icon: 'flag',
        tone: 'violet',
        onPress: openRuns,
      },
      toStart.length > 0 && {
        label: t('{count, plural, one {# run} other {# runs}} to start today', { count: toStart.length }),
        detail: names(toStart),
        icon: 'play-circle',
        tone: 'blue',
        onPress: openRuns,
      },
    ],
    tiles: [
      {
        label: t('Fleet'),
        detail:
          role === 'driver'
            ? t('Readings and defects')
            : t('{count, plural, one {# vehicle} other {# vehicles}}', { count: countOf(db, 'vehicle') }),
        icon: 'car',
        tone: 'violet',
        group: 'fleet',
        opens: 'Fleet',
      },
      role !== 'technician' && {
        label: t('Routes'),
        detail: t('Transport and mowing'),
        icon: 'navigate',
        tone: 'green',
        group: 'fleet',
        opens: 'RouteList',
        waiting: toFinish.length + toStart.length,
      },
    ],
  };
}
