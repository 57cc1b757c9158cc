import { longDate, runsOfTheDay, t } from '@fmm/core';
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
  const mayAdd = useRoleMay()('routeRun create');
  return (
    <PageFrame title={t("Today's runs")} subtitle={longDate(today)}>
      {runs.map(({ route, run }) => (
        <RunCard
          key={run.id}
          route={route}
          run={run}
          title={route.name}
          action={{ label: t('Route'), onPress: () => nav.navigate('Route', { id: route.id }) }}
        />
      ))}
      {runs.length === 0 && (
        <EmptyState
          icon="today-outline"
          title={t('No runs today')}
          message={
            mayAdd
              ? t('No route is set for this weekday. To drive one anyway, open it and add a run.')
              : t('No route is set for this weekday.')
          }
          action={{ label: t('See the routes'), onPress: () => nav.popTo('RouteList') }}
        />
      )}
    </PageFrame>
  );
}
