import {
  coded,
  commands,
  countList,
  countOf,
  countTitle,
  t,
  unitName,
  type CountResult,
  type Stocktake,
} from '@fmm/core';
import { useState } from 'react';
import { ChoiceField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { ListFrame } from '../../components/frames/ListFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { CampaignSheet } from '../../components/stocktakes/CampaignSheet';
import { progressText } from '../../components/stocktakes/CountProgress';
import { CountsOverview } from '../../components/stocktakes/CountsOverview';
import { PillBar } from '../../components/ui/Pills';
import type { RecordRowProps } from '../../components/ui/RecordRow';
import { Text } from '../../components/ui/Text';
import { useCountResults } from '../../hooks/history/useFigures';
import { useStartCount } from '../../hooks/stocktakes/useStartCount';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';

function StartSheet({ onClose }: { onClose: () => void }) {
  const startCount = useStartCount();
  const units = useUnitOptions('own');
  return (
    <FormSheet
      title={t('Start a count')}
      saveLabel={t('Start counting')}
      initial={{ unitId: onlyUnit(units) }}
      schema={commands['stocktake create'].payload}
      onSave={({ unitId }) => startCount(unitId ?? '')}
      onClose={onClose}
    >
      <ChoiceField name="unitId" label={t('Unit')} options={units} />
      <Text tone="secondary">
        {t('Others can scan along with you. If the unit is being counted, you join that count.')}
      </Text>
    </FormSheet>
  );
}

function resultParts(
  count: Stocktake,
  totals: CountResult | undefined,
): Pick<RecordRowProps, 'tone' | 'facts' | 'badges'> {
  if (!totals) return { tone: 'green' };
  const { found, missing, misplaced, unknown } = totals;
  const facts = [progressText(totals)];
  if (count.status === 'open') return { tone: 'blue', facts, badges: [{ label: t('Under way'), tone: 'blue' }] };
  return {
    tone: 'green',
    facts,
    badges: [
      missing > 0 && { label: t('{count, plural, other {# missing}}', { count: missing }), tone: 'red' },
      misplaced > 0 && { label: t('{count, plural, other {# misplaced}}', { count: misplaced }), tone: 'amber' },
      unknown > 0 && { label: t('{count, plural, other {# unknown}}', { count: unknown }), tone: 'violet' },
      !totals.anyScanned && { label: t('Nothing scanned'), tone: 'grey' },
      found > 0 && missing + misplaced + unknown === 0 && { label: t('All found'), tone: 'green' },
    ],
  };
}

export function StocktakeListScreen({ route }: ScreenProps<'Stocktakes'>) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const unit = route.params?.unit;
  const setUnit = (next: string | undefined) => nav.setParams({ unit: next });
  const [starting, setStarting] = useState<'count' | 'campaign'>();
  const shown = countList(db, unit);
  const { past, resultOf } = useCountResults(shown);
  const hasAny = countOf(db, 'stocktake') > 0;
  const may = useRoleMay();
  const add = may('stocktake create') && { label: t('Start a count'), onPress: () => setStarting('count') };
  return (
    <>
      <ListFrame
        title={t('Counts')}
        subtitle={t('What each unit really holds')}
        count={{ count: shown.total, label: t('Shown'), icon: 'barcode', tone: 'green' }}
        filters={
          <>
            <CountsOverview />
            {hasAny && (
              <PillBar>
                <UnitFilter value={unit} onChange={setUnit} />
              </PillBar>
            )}
            <PastNotice gap="countResults" past={past} />
          </>
        }
        onClearFilters={!!unit && (() => setUnit(undefined))}
        items={shown}
        groupOf={({ status }) =>
          status === 'open' ? t(coded('counts.open', 'Open')) : t(coded('counts.closed', 'Closed'))
        }
        row={(count) => ({
          icon: 'barcode',
          title: unitName(db, count.unitId),
          subtitle: `${countTitle(count)}, ${format.date(count.closedAt ?? count.startedAt)}`,
          ...resultParts(count, resultOf(count)),
          pending: db.isPending('stocktake', count.id),
          onPress: () => nav.navigate('Stocktake', { id: count.id }),
        })}
        empty={{
          icon: 'barcode-outline',
          title: t('No counts yet'),
          message: add
            ? t('Scan everything in a unit to learn what is missing, misplaced or unknown.')
            : t('They show here once a manager or a technician counts a unit.'),
          action: add,
        }}
        tools={[
          may('campaign create') && {
            label: t('Start a campaign'),
            icon: 'flag-outline',
            onPress: () => setStarting('campaign'),
          },
          { label: t('Print labels'), icon: 'print-outline', onPress: () => nav.navigate('Labels', { unit }) },
        ]}
        add={hasAny && add}
      />
      {starting === 'count' && <StartSheet onClose={() => setStarting(undefined)} />}
      {starting === 'campaign' && <CampaignSheet onClose={() => setStarting(undefined)} />}
    </>
  );
}
