import {
  compareKeys,
  mayCorrectRun,
  ROUTE_KIND_NAMES,
  runIdOf,
  runsOfTheDay,
  scheduleText,
  t,
  unitName,
  userName,
} from '@fmm/core';
import { useState } from 'react';
import { ROUTE_LOOKS, RUN_ICONS, runBadge, runKmText } from '../../components/fleet/fleet-look';
import { RunCard } from '../../components/fleet/RunCard';
import { RunCorrectionSheet } from '../../components/fleet/RunCorrectionSheet';
import { RunSheet } from '../../components/fleet/RunSheet';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { PastNotice } from '../../components/history/PastNotice';
import { PastOf } from '../../components/history/PastOf';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Timeline, type TimelineEntry } from '../../components/ui/Timeline';
import { useLacks } from '../../hooks/history/usePast';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const RouteScreen = ({ route }: ScreenProps<'Route'>) => (
  <RouteDetail key={route.params.id} id={route.params.id} />
);

export const RouteDetail = ({ id }: { id: string }) => (
  <PastOf entity="route" id={id}>
    <RoutePage id={id} />
  </PastOf>
);

function RoutePage({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const partial = useLacks('runs');
  const format = useFormat();
  const { perform } = useChanges();
  const [excusedId, excuse] = useState<string | null>(null);
  const [correctedId, correct] = useState<string | null>(null);
  const deleteTool = useDeleteTool('route', id, () => nav.popTo('RouteList'));
  const route = db.get('route', id);
  if (!route) return <NotFound entity="route" />;

  const vehicle = db.get('vehicle', route.vehicleId);
  const excused = db.get('routeRun', excusedId);
  const corrected = db.get('routeRun', correctedId);
  const current = runsOfTheDay(db, today).flatMap(({ run }) => (run.routeId === id ? [run] : []));
  const past = db
    .find('routeRun', 'routeId', id)
    .filter((run) => run.date < today && run.status !== 'running')
    .sort((a, b) => compareKeys(b.date, a.date))
    .map((run): TimelineEntry => {
      const { label, tone } = runBadge(run, today);
      return {
        key: run.id,
        icon: RUN_ICONS[run.status],
        tone,
        title: dotted(label, runKmText(run)),
        detail: run.reason,
        byline: dotted(
          format.date(run.date),
          run.driverId && userName(db, run.driverId),
          db.get('vehicle', run.vehicleId)?.plate,
        ),
        pending: db.isPending('routeRun', run.id),
        action:
          run.status === 'planned'
            ? may('routeRun status') && { label: t('Mark as skipped'), onPress: () => excuse(run.id) }
            : mayCorrectRun(db.actor, run, today) && { label: t('Correct odometer'), onPress: () => correct(run.id) },
      };
    });
  const addRun = () => perform(t('Run added'), ['routeRun create', runIdOf(id, today), { routeId: id, date: today }]);
  const edit = () => nav.navigate('RouteForm', { id });

  return (
    <DetailFrame
      icon={ROUTE_LOOKS[route.kind].icon}
      title={route.name}
      subtitle={dotted(t(ROUTE_KIND_NAMES[route.kind]), unitName(db, route.unitId))}
      pending={db.isPending('route', id)}
      tools={[may('route update') && { label: t('Edit'), icon: 'create-outline', onPress: edit }, deleteTool]}
      actions={[
        may('routeRun create') &&
          !current.some((run) => run.date === today) && { label: t('Add a run today'), icon: 'add', onPress: addRun },
      ]}
    >
      {current.map((run) => (
        <RunCard
          key={run.id}
          route={route}
          run={run}
          title={run.date === today ? t("Today's run") : t('Still running')}
        />
      ))}
      <Section title={t('Details')} icon="information">
        <InfoRow icon="calendar-outline" label={t('Weekdays')} value={scheduleText(route)} />
        <InfoRow
          icon="car-outline"
          label={t('Vehicle')}
          value={vehicle ? dotted(vehicle.plate, vehicle.model) : t('None')}
          onPress={vehicle && (() => nav.navigate('Vehicle', { id: vehicle.id }))}
        />
        <InfoRow icon="location-outline" label={t('Areas')} value={route.areas.join('\n')} />
      </Section>
      <Section
        title={t('Past runs')}
        icon="time"
        tone="green"
        action={{ label: t('Map'), icon: 'map-outline', onPress: () => nav.navigate('FleetMap', { route: id }) }}
      >
        <PastNotice gap="runs" />
        <Timeline entries={past} empty={partial ? '' : t('None yet. Each run is listed here once its day is over.')} />
      </Section>
      {excused && <RunSheet route={route} run={excused} to="skipped" onClose={() => excuse(null)} />}
      {corrected && <RunCorrectionSheet run={corrected} onClose={() => correct(null)} />}
    </DetailFrame>
  );
}
