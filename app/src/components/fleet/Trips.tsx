import { readingNote, t, tripsAndNotes, userName, type Vehicle } from '@fmm/core';
import { useMemo } from 'react';
import { useLacks } from '../../hooks/history/usePast';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { PastNotice } from '../history/PastNotice';
import { Section } from '../ui/Card';
import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { kmText } from './fleet-look';

export function Trips({ vehicle }: { vehicle: Vehicle }) {
  const nav = useNav();
  const db = useRecords();
  const partial = useLacks('trips');
  const format = useFormat();
  const entries = useMemo(
    () =>
      tripsAndNotes(db, vehicle).map(({ reading, trip }): TimelineEntry => ({
        key: reading.id,
        icon: !trip ? 'chatbubble' : reading.lat === null ? 'car' : 'location',
        tone: trip ? 'violet' : 'grey',
        title: dotted(trip && kmText(trip.km), readingNote(reading)),
        detail: trip ? `${kmText(trip.start.km)} → ${kmText(reading.km)}` : t('At {km}', { km: kmText(reading.km) }),
        byline: dotted(userName(db, reading.userId), format.time(reading.readAt)),
        pending: db.isPending('odometerReading', reading.id),
      })),
    [db, vehicle, format],
  );
  return (
    <Section
      title={t('Trips')}
      icon="trail-sign"
      tone="violet"
      action={{
        label: t('Map'),
        icon: 'map-outline',
        onPress: () => nav.navigate('FleetMap', { vehicle: vehicle.id }),
      }}
    >
      <PastNotice gap="trips" />
      <Timeline
        entries={entries}
        empty={partial ? '' : t('No trips yet. A trip is the stretch between two odometer readings.')}
      />
    </Section>
  );
}
