import { dayAndMonth, isHolidayKnown, opsToAddHolidays, t, type OfferedHoliday, type Region } from '@fmm/core';
import { useState } from 'react';
import { useHolidayOffer } from '../../hooks/calendar/useHolidayOffer';
import { useChanges } from '../../hooks/useChanges';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { CheckRow } from '../ui/CheckRow';
import { Loading } from '../ui/Loading';
import { Select } from '../ui/Select';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const optionsOf = (regions: readonly Region[]) => regions.map(({ code, name }) => ({ value: code, label: name }));

export function PublicHolidaysSheet({ lastRegion, onClose }: { lastRegion: string | null; onClose: () => void }) {
  const db = useRecords();
  const { perform } = useChanges();
  const [region, setRegion] = useState(lastRegion);
  const [ticks, setTicks] = useState(new Map<string, boolean>());
  const { countries, states, holidays, unreachable, retry } = useHolidayOffer(region);
  const country = region?.split('-')[0] ?? '';
  const isAdded = ({ days }: OfferedHoliday) => days.every((day) => isHolidayKnown(db, day));
  const isTicked = (each: OfferedHoliday) => isAdded(each) || (ticks.get(each.rule) ?? each.isPublic);
  const chosen = holidays?.filter((each) => isTicked(each) && !isAdded(each)) ?? [];
  const add = async () => {
    const days = chosen.flatMap(({ rule, days }) => days.map((day) => ({ ...day, rule, region })));
    if (await perform(t('Holidays added'), ...opsToAddHolidays(db, days, newId))) onClose();
  };
  const addLabel = t('Add {count, plural, one {# holiday} other {# holidays}}', { count: chosen.length });
  return (
    <Sheet
      title={t('Public holidays')}
      onClose={onClose}
      footer={chosen.length > 0 && <Button kind="primary" label={addLabel} onPress={add} />}
    >
      {countries.length > 0 && (
        <Select
          label={t('Country')}
          options={[{ value: '', label: t('Choose a country') }, ...optionsOf(countries)]}
          value={country}
          onChange={(code) => setRegion(code || null)}
        />
      )}
      {states.length > 0 && (
        <Select
          label={t('State or province')}
          options={[{ value: country, label: t('National holidays only') }, ...optionsOf(states)]}
          value={region ?? ''}
          onChange={setRegion}
        />
      )}
      {unreachable && (
        <>
          <Callout tone="amber">{t('This list needs a connection. You can still add a holiday by hand.')}</Callout>
          <Button kind="quiet" label={t('Try again')} onPress={retry} />
        </>
      )}
      {!holidays && !unreachable && <Loading message={t('Fetching the list')} />}
      {holidays?.map((each) => (
        <CheckRow
          key={each.rule}
          label={each.days[0]?.name ?? ''}
          detail={dotted(
            each.days[0] && dayAndMonth(each.days[0].date),
            isAdded(each) ? t('Already added') : !each.isPublic && t('Not a day off for everyone'),
          )}
          checked={isTicked(each)}
          disabled={isAdded(each)}
          onChange={(checked) => setTicks(new Map(ticks).set(each.rule, checked))}
        />
      ))}
      <Text variant="small" tone="secondary">
        {t(
          'Those that you add return every year by themselves. Check them against your official calendar. The list is from date-holidays (CC BY-SA 4.0).',
        )}
      </Text>
    </Sheet>
  );
}
