import { tripsOf, userName } from '@fmm/core';
import { useMemo } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { Section } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { kmText } from './fleet-look';

export function Trips({ vehicleId }: { vehicleId: string }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const entries = useMemo(
    () =>
      tripsOf(db, vehicleId)
        .reverse()
        .map(({ km, start, end }): TimelineEntry => ({
          key: end.id,
          icon: end.lat === null ? 'car' : 'location',
          tone: 'violet',
          title: dotted(kmText(km), end.note),
          detail: `${kmText(start.km)} → ${kmText(end.km)}`,
          byline: dotted(userName(db, end.userId), format.time(end.readAt)),
          pending: db.isPending('odometerReading', end.id),
        })),
    [db, vehicleId, format],
  );
  return (
    <Section
      title="Trips"
      icon="trail-sign"
      tone="violet"
      action={{ label: 'Map', icon: 'map-outline', onPress: () => nav.navigate('FleetMap', { vehicle: vehicleId }) }}
    >
      <Timeline entries={entries} empty="No trips yet. A trip is the stretch between two odometer readings." />
    </Section>
  );
}
