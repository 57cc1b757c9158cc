import { assetCount, countList, countTitle, everyItem, paged, t, type Stocktake } from '@fmm/core';
import { useMemo } from 'react';
import { useCountResults } from '../../hooks/history/useFigures';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { dotted, present } from '../../utils/lists';
import { progressText } from '../stocktakes/CountProgress';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

/** A unit's last count, the one under way, and what is still missing. */
export function UnitCounts({ unitId: unit, missing }: { unitId: string; missing: number }) {
  const nav = useNav();
  const format = useFormat();
  const counts = countList(useRecords(), unit);
  const latest = useMemo(() => {
    const all = everyItem(counts);
    return paged(present<Stocktake>([all.find(({ closedAt }) => !closedAt), all.find(({ closedAt }) => closedAt)]));
  }, [counts]);
  const { resultOf } = useCountResults(latest);
  return (
    <Section
      title={t('Last count')}
      icon="barcode"
      tone="green"
      action={{ label: t('Counts'), onPress: () => nav.push('Stocktakes', { unit }) }}
    >
      {latest.total === 0 && <Text tone="secondary">{t('This unit has not been counted yet.')}</Text>}
      {everyItem(latest).map((count) => {
        const result = resultOf(count);
        return (
          <InfoRow
            key={count.id}
            icon="barcode-outline"
            label={countTitle(count)}
            value={dotted(format.date(count.closedAt) ?? t('Under way'), result && progressText(result))}
            onPress={() => nav.push('Stocktake', { id: count.id })}
          />
        );
      })}
      <InfoRow
        icon="help-circle-outline"
        label={t('Still missing')}
        value={missing > 0 ? assetCount(missing) : null}
        onPress={() => nav.push('Assets', { unit, status: 'missing' })}
      />
    </Section>
  );
}
