import { addDays, dayAndMonth, NOBODY, peopleGrid, shortDate, t, type User } from '@fmm/core';
import { useState } from 'react';
import { Stepper } from '../../components/agenda/Stepper';
import { PageFrame } from '../../components/frames/PageFrame';
import { HoursSheet } from '../../components/handing-out/HoursSheet';
import { PersonRow, WeekHeadings } from '../../components/handing-out/PersonRow';
import { Loading } from '../../components/ui/Loading';
import { ShortList } from '../../components/ui/ShortList';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useViewpoint } from '../../hooks/agenda/useOutlooks';
import { useWeek } from '../../hooks/handing-out/useWeek';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';

const FIRST_ROWS = 25;

export function WorkloadScreen({ route }: ScreenProps<'Workload'>) {
  const nav = useNav();
  const setsHours = useRoleMay()('user setHours');
  const { complete } = useSyncStatus();
  const { cramped, tablet, desktop } = useWidthClass();
  const [edited, setEdited] = useState<User>();
  const start = useWeek(route.params?.week);
  const count = desktop ? 6 : tablet ? 4 : cramped ? 1 : 3;
  const rows = peopleGrid(useRecords(), useViewpoint(), start, count);
  return (
    <PageFrame title={t('Workload')} subtitle={t("Each person's hours, week by week")} width="page">
      <Stepper
        title={`${dayAndMonth(start)} – ${shortDate(addDays(start, count * 7 - 1))}`}
        step="week"
        onStep={(by) => nav.setParams({ week: addDays(start, by * 7) })}
      />
      {complete ? (
        <Stack gap="sm">
          <WeekHeadings weeks={rows[0]?.cells.map(({ from }) => from) ?? []} />
          <ShortList items={rows} first={FIRST_ROWS}>
            {({ person, cells }) => (
              <PersonRow
                key={person?.id ?? NOBODY}
                person={person}
                cells={cells}
                onOpen={({ from }) => nav.navigate('WeekOfWork', { week: from, person: person?.id ?? NOBODY })}
                onSetHours={person && setsHours ? () => setEdited(person) : undefined}
              />
            )}
          </ShortList>
        </Stack>
      ) : (
        <Loading message={t('Fetching your records…')} />
      )}
      <Text variant="small" tone="secondary">
        {t(
          "Hours come from the plans' estimated times, so untimed work adds none. Holidays are taken off. This week counts from today, and holds all that is overdue or has no date.",
        )}
      </Text>
      {edited && <HoursSheet person={edited} onClose={() => setEdited(undefined)} />}
    </PageFrame>
  );
}
