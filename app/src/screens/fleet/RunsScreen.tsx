import { longDate, runsOfTheDay } from '@fmm/core';
import { RunCard } from '../../components/fleet/RunCard';
import { PageFrame } from '../../components/frames/PageFrame';
import { EmptyState } from '../../components/ui/EmptyState';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

export function RunsScreen() {
  const nav = useNav();
  const today = useToday();
  const runs = runsOfTheDay(useRecords(), today);
  const extra = useRoleMay()('routeRun create') ? ' To drive one anyway, open it and add a run.' : '';
  return (
    <PageFrame title="Today's runs" subtitle={longDate(today)}>
      {runs.map(({ route, run }) => (
        <RunCard
          key={run.id}
          route={route}
          run={run}
          title={route.name}
          action={{ label: 'Route', onPress: () => nav.navigate('Route', { id: route.id }) }}
        />
      ))}
      {runs.length === 0 && (
        <EmptyState
          icon="today-outline"
          title="No runs today"
          message={`No route is set for this weekday.${extra}`}
          action={{ label: 'See the routes', onPress: () => nav.popTo('RouteList') }}
        />
      )}
    </PageFrame>
  );
}
