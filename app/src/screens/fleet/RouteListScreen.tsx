import { ROUTE_KIND_NAMES, routesByName, runsOfTheDay, scheduleText, searchRoutes, t, unitName } from '@fmm/core';
import { useMemo, useState } from 'react';
import { ROUTE_LOOKS, runBadge } from '../../components/fleet/fleet-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { PillBar, Pills } from '../../components/ui/Pills';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { countedOptions } from '../../utils/counted-options';
import { RouteDetail } from './RouteScreen';

export function RouteListScreen() {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Route', { id }));
  const routes = routesByName(db);
  const runs = useMemo(() => runsOfTheDay(db, today), [db, today]);
  const badges = new Map(runs.map(({ run }) => [run.routeId, runBadge(run, today)]));
  const found = searchRoutes(routes, query);
  const shown = found.filter((route) => !kind || route.kind === kind);
  const add = useRoleMay()('route create') && { label: t('Add route'), onPress: () => nav.navigate('RouteForm') };
  const showAll = () => {
    setQuery('');
    setKind('');
  };

  return (
    <ListFrame
      title={t('Routes')}
      subtitle={t('Transport and mowing')}
      count={{ count: shown.length, label: t('Shown'), icon: 'navigate' }}
      search={{ placeholder: t('Search name or area'), value: query, onChange: setQuery }}
      filters={
        routes.length > 0 && (
          <PillBar>
            <Pills
              options={countedOptions(ROUTE_KIND_NAMES, found, (each) => each.kind)}
              value={kind}
              onChange={setKind}
            />
          </PillBar>
        )
      }
      onClearFilters={routes.length > 0 && showAll}
      items={shown}
      row={(route) => ({
        ...ROUTE_LOOKS[route.kind],
        title: route.name,
        subtitle: scheduleText(route),
        facts: [unitName(db, route.unitId), db.get('vehicle', route.vehicleId)?.plate],
        badges: [badges.get(route.id)],
        pending: db.isPending('route', route.id),
        current: route.id === openId,
        onPress: () => open(route.id),
      })}
      empty={{
        icon: 'navigate-outline',
        title: t('No routes yet'),
        message: add
          ? t('Add a route, and its runs appear on the days you choose.')
          : t('Routes show here once a manager adds them.'),
        action: add,
      }}
      tools={[
        routes.length > 0 && { label: t("Today's runs"), icon: 'today-outline', onPress: () => nav.navigate('Runs') },
      ]}
      add={routes.length > 0 && add}
      pane={openId && <RouteDetail key={openId} id={openId} />}
    />
  );
}
