import { coded, holidaysByDate, shortDate, t, weekdayName, weekdayOf, WEEKDAYS, type Holiday } from '@fmm/core';
import { useState } from 'react';
import { AddHolidaySheet, DeleteHolidaySheet, WorkingDaysSheet } from '../../components/calendar/HolidaySheets';
import { PublicHolidaysSheet } from '../../components/calendar/PublicHolidaysSheet';
import { PageFrame } from '../../components/frames/PageFrame';
import { PendingBadge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Row } from '../../components/ui/Stack';
import { ShortList } from '../../components/ui/ShortList';
import { Text } from '../../components/ui/Text';
import { useOrganisation, useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { dotted } from '../../utils/lists';

export function WorkingDaysScreen() {
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const { workingDays } = useOrganisation();
  const [sheet, setSheet] = useState<'weekdays' | 'add' | 'public' | Holiday>();
  const close = () => setSheet(undefined);
  const coming = holidaysByDate(db).filter(({ date }) => date >= today);
  return (
    <PageFrame title={t('Working days')} subtitle={t('When planned work may fall due')}>
      <Section
        title={t('The week')}
        icon="calendar"
        action={may('organisation update') && { label: t('Edit'), onPress: () => setSheet('weekdays') }}
      >
        <Text>
          {WEEKDAYS.filter((day) => workingDays.includes(day))
            .map((day) => weekdayName(day))
            .join(', ')}
        </Text>
      </Section>
      <Section
        title={t('Holidays')}
        icon="sunny"
        tone="amber"
        action={may('holiday create') && { label: t('Add holiday'), icon: 'add', onPress: () => setSheet('add') }}
      >
        {coming.length === 0 && <Text tone="secondary">{t('No holidays ahead.')}</Text>}
        {may('holiday create') && (
          <Button
            kind="secondary"
            label={t('Choose public holidays')}
            icon="globe-outline"
            onPress={() => setSheet('public')}
          />
        )}
        <ShortList items={coming} first={20}>
          {(holiday) => (
            <InfoRow
              key={holiday.id}
              icon={holiday.rule ? 'repeat' : 'calendar-outline'}
              label={dotted(
                weekdayName(weekdayOf(holiday.date), 'short'),
                shortDate(holiday.date),
                !!holiday.rule && t(coded('holiday.yearly', 'Yearly')),
              )}
              value={holiday.name}
              trailing={
                <Row gap="sm">
                  {db.isPending('holiday', holiday.id) && <PendingBadge />}
                  {may('holiday delete') && (
                    <IconButton
                      label={t('Delete {name} on {date}', { name: holiday.name, date: shortDate(holiday.date) })}
                      icon="trash-outline"
                      onPress={() => setSheet(holiday)}
                    />
                  )}
                </Row>
              }
            />
          )}
        </ShortList>
      </Section>
      {sheet === 'weekdays' && <WorkingDaysSheet onClose={close} />}
      {sheet === 'add' && <AddHolidaySheet onClose={close} />}
      {sheet === 'public' && (
        <PublicHolidaysSheet lastRegion={coming.find(({ region }) => region)?.region ?? null} onClose={close} />
      )}
      {typeof sheet === 'object' && <DeleteHolidaySheet holiday={sheet} onClose={close} />}
    </PageFrame>
  );
}
