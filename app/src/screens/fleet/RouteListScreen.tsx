import { ROUTE_KIND_NAMES, routesByName, searchRoutes, t } from '@fmm/core';
import { routeListing } from '../../components/fleet/fleet-listing';
import { ListFrame } from '../../components/frames/ListFrame';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { countedOptions } from '../../utils/counted-options';
import { RouteDetail } from './RouteScreen';

export function RouteListScreen() {
  const address = useListAddress('kind');
  const { kind } = address.filters;
  const nav = useNav();
  const db = useRecords();
  const routes = routesByName(db);
  const found = searchRoutes(routes, address.query);
  const shown = found.filter((route) => !kind || route.kind === kind);
  const add = useRoleMay()('route create') && { label: t('Add route'), onPress: () => nav.navigate('RouteForm') };

  return (
    <ListFrame
      title={t('Routes')}
      address={address}
      search={t('Search name or area')}
      views={{ options: countedOptions(ROUTE_KIND_NAMES, found, (each) => each.kind), ...address.filter('kind') }}
      isEmpty={routes.length === 0}
      listing={routeListing}
      pane={{ Detail: RouteDetail, openScreen: (id) => nav.navigate('Route', { id }) }}
      items={shown}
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
    />
  );
}
