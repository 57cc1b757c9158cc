import { assetCount, t, type RegisterFilters, type UnitSummary } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import type { IconName } from '../../types/look';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';

/** What is on its way to or from a unit, and what it has borrowed or lent. */
export function UnitTraffic({ unitId, summary }: { unitId: string; summary: UnitSummary }) {
  const nav = useNav();
  const ways: [count: number, icon: IconName, label: string, filters: RegisterFilters][] = [
    [summary.coming, 'enter-outline', t('On the way here'), { boundFor: unitId }],
    [summary.going, 'exit-outline', t('Sent, and not yet received'), { unit: unitId, status: 'in_transit' }],
    [summary.borrowed, 'hourglass-outline', t('Borrowed'), { unit: unitId, status: 'on_loan' }],
    [summary.lent, 'return-down-back-outline', t('Lent out'), { lentBy: unitId }],
  ];
  const inUse = ways.filter(([count]) => count > 0);
  return (
    <Section title={t('Coming and going')} icon="paper-plane" tone="violet">
      {inUse.length === 0 && <Text tone="secondary">{t('Nothing is in transit or on loan.')}</Text>}
      {inUse.map(([count, icon, label, filters]) => (
        <InfoRow
          key={icon}
          icon={icon}
          label={label}
          value={assetCount(count)}
          onPress={() => nav.push('Assets', filters)}
        />
      ))}
    </Section>
  );
}
