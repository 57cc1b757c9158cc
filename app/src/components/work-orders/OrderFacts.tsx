import {
  coded,
  descriptionOf,
  entityName,
  formatNumber,
  orderTargetLabel,
  PRIORITY_NAMES,
  recordLabel,
  t,
  unitName,
  userName,
  type Target,
  type WorkOrder,
} from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';
import { METER_LABELS, TARGET_ICONS } from './order-look';

export function OrderFacts({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const { targetType, targetId, assigneeId, contractId } = order;
  const openTarget = (type: Target, id: string) =>
    type === 'asset'
      ? nav.navigate('Asset', { id })
      : type === 'vehicle'
        ? nav.navigate('Vehicle', { id })
        : nav.navigate('Equipment', { id });
  return (
    <Section title={t('Details')} icon="information">
      {!!order.description && <Text selectable>{descriptionOf(order)}</Text>}
      {targetType !== 'none' && targetId && (
        <InfoRow
          icon={TARGET_ICONS[targetType]}
          label={t(entityName(targetType))}
          value={orderTargetLabel(db, order)}
          onPress={() => openTarget(targetType, targetId)}
        />
      )}
      <InfoRow icon="business-outline" label={t('Unit')} value={unitName(db, order.unitId)} />
      <InfoRow icon="location-outline" label={t('Location')} value={order.location} />
      <InfoRow
        icon="person-outline"
        label={t('Assignee')}
        value={assigneeId ? userName(db, assigneeId) : t('Nobody')}
      />
      <InfoRow icon="flag-outline" label={t('Priority')} value={t(PRIORITY_NAMES[order.priority])} />
      <InfoRow icon="calendar-outline" label={t(coded('work.dueDate', 'Due'))} value={format.date(order.dueAt)} />
      {(targetType === 'vehicle' || targetType === 'equipment') && (
        <InfoRow
          icon="speedometer-outline"
          label={t(METER_LABELS[targetType])}
          value={order.reading === null ? null : formatNumber(order.reading)}
        />
      )}
      {contractId && (
        <InfoRow
          icon="document-text-outline"
          label={t('Contract')}
          value={recordLabel(db, 'contract', contractId)}
          onPress={() => nav.navigate('Contract', { id: contractId })}
        />
      )}
    </Section>
  );
}
