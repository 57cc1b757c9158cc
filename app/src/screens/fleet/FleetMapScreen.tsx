import { fleetReadings, locatedReadings, readingNote, readingsOfRoute, t, userName } from '@fmm/core';
import { lazy, Suspense, useMemo } from 'react';
import { kmText } from '../../components/fleet/fleet-look';
import type { MapPoint } from '../../components/fleet/map-points';
import { PageFrame } from '../../components/frames/PageFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { Section } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loading } from '../../components/ui/Loading';
import { Timeline, type TimelineEntry } from '../../components/ui/Timeline';
import { useEarlierLocations } from '../../hooks/history/usePast';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

const ClusteredMap = lazy(() => import('../../components/fleet/ClusteredMap'));

const asEntry = ({ id, lat, lng, title, detail }: MapPoint): TimelineEntry => ({
  key: id,
  icon: 'location',
  tone: 'blue',
  title,
  detail: `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
  byline: detail,
});

export function FleetMapScreen({ route: { params } }: ScreenProps<'FleetMap'>) {
  const { vehicle: vehicleId, route: routeId } = params ?? {};
  const own = useRecords();
  const past = useEarlierLocations(routeId, vehicleId);
  const db = past.view ?? own;
  const format = useFormat();
  const points = useMemo(() => {
    const readings = routeId ? readingsOfRoute(db, routeId) : fleetReadings(db, vehicleId);
    return locatedReadings(readings).map(({ id, lat, lng, ...reading }): MapPoint => ({
      id,
      lat,
      lng,
      title: dotted(db.get('vehicle', reading.vehicleId)?.plate, kmText(reading.km), readingNote(reading)),
      detail: dotted(userName(db, reading.userId), format.time(reading.readAt)),
    }));
  }, [db, routeId, vehicleId, format]);
  const entries = useMemo(() => points.map(asEntry), [points]);
  const subject = db.get('route', routeId)?.name ?? db.get('vehicle', vehicleId)?.plate ?? t('All vehicles');

  return (
    <PageFrame
      title={t('Map')}
      subtitle={dotted(subject, t('{count, plural, one {# location} other {# locations}}', { count: points.length }))}
      width="page"
    >
      <PastNotice gap="locations" past={past} />
      {points.length === 0 ? (
        past.state === 'whole' && (
          <EmptyState
            icon="map-outline"
            title={t('No locations yet')}
            message={t('A place shows here when someone ticks "Record where I am" with an odometer reading or a run.')}
          />
        )
      ) : (
        <>
          <Suspense fallback={<Loading message={t('Opening the map…')} />}>
            <ClusteredMap key={routeId ?? vehicleId} points={points} />
          </Suspense>
          <Section title={t('Locations')} icon="location">
            <Timeline entries={entries} empty="" />
          </Section>
        </>
      )}
    </PageFrame>
  );
}
