import {
  coded,
  commands,
  countIdFor,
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
import { progressText } from '../../components/stocktakes/CountProgress';
import { PillBar } from '../../components/ui/Pills';
import type { RecordRowProps } from '../../components/ui/RecordRow';
import { Text } from '../../components/ui/Text';
import { useCountResults } from '../../hooks/history/useFigures';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';

function StartSheet({ onClose }: { onClose: () => void }) {
  const db = useRecords();
  const nav = useNav();
  const { save } = useChanges();
  const units = useUnitOptions('own');
  const start = async ({ unitId }: { unitId: string | null }) => {
    const id = countIdFor(db, unitId ?? '');
    const result = await save(['stocktake create', id, { unitId: unitId ?? '', orJoin: true }]);
    if (result.saved) nav.navigate('Stocktake', { id });
    return result;
  };
  return (
    <FormSheet
      title={t('Start a count')}
      saveLabel={t('Start counting')}
      initial={{ unitId: onlyUnit(units) }}
      schema={commands['stocktake create'].payload}
      onSave={start}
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

export function StocktakeListScreen() {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const [unit, setUnit] = useState<string>();
  const [starting, setStarting] = useState(false);
  const shown = countList(db, unit);
  const { past, resultOf } = useCountResults(shown);
  const hasAny = countOf(db, 'stocktake') > 0;
  const add = useRoleMay()('stocktake create') && { label: t('Start a count'), onPress: () => setStarting(true) };
  return (
    <>
      <ListFrame
        title={t('Counts')}
        subtitle={t('What each unit really holds')}
        count={{ count: shown.total, label: t('Shown'), icon: 'barcode', tone: 'green' }}
        filters={
          hasAny && (
            <>
              <PillBar>
                <UnitFilter value={unit} onChange={setUnit} />
              </PillBar>
              <PastNotice gap="countResults" past={past} />
            </>
          )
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
        tools={[{ label: t('Print labels'), icon: 'print-outline', onPress: () => nav.navigate('Labels', { unit }) }]}
        add={hasAny && add}
      />
      {starting && <StartSheet onClose={() => setStarting(false)} />}
    </>
  );
}
