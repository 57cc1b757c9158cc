import { byName, ROUTE_KIND_NAMES, runsOfTheDay, scheduleText, searchRoutes, unitName } from '@fmm/core';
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
  const stored = db.all('route');
  const routes = useMemo(() => [...stored].sort(byName), [stored]);
  const runs = useMemo(() => runsOfTheDay(db, today), [db, today]);
  const badges = new Map(runs.map(({ run }) => [run.routeId, runBadge(run, today)]));
  const found = searchRoutes(routes, query);
  const shown = found.filter((route) => !kind || route.kind === kind);
  const add = useRoleMay()('route create') && { label: 'Add route', onPress: () => nav.navigate('RouteForm') };
  const showAll = () => {
    setQuery('');
    setKind('');
  };

  return (
    <ListFrame
      title="Routes"
      subtitle="Transport and mowing"
      count={{ count: shown.length, label: 'Shown', icon: 'navigate' }}
      search={{ placeholder: 'Search name or area', value: query, onChange: setQuery }}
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
        title: 'No routes yet',
        message: add
          ? 'Add a route, and its runs appear on the days you choose.'
          : 'Routes show here once a manager adds them.',
        action: add,
      }}
      tools={[
        routes.length > 0 && { label: "Today's runs", icon: 'today-outline', onPress: () => nav.navigate('Runs') },
      ]}
      add={routes.length > 0 && add}
      pane={openId && <RouteDetail key={openId} id={openId} />}
    />
  );
}
