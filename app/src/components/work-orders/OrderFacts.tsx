import { orderTargetLabel, PRIORITY_NAMES, recordLabel, unitName, userName, type WorkOrder } from '@fmm/core';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { Section } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { Text } from '../ui/Text';
import { METER_LABELS, TARGET_LOOKS } from './order-look';

const TARGET_SCREENS = { asset: 'Asset', equipment: 'Equipment', vehicle: 'Vehicle' } as const;

export function OrderFacts({ order }: { order: WorkOrder }) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const { targetType, targetId, assigneeId, contractId } = order;
  return (
    <Section title="Details" icon="information">
      {!!order.description && <Text selectable>{order.description}</Text>}
      {targetType !== 'none' && targetId && (
        <InfoRow
          {...TARGET_LOOKS[targetType]}
          value={orderTargetLabel(db, order)}
          onPress={() => nav.navigate(TARGET_SCREENS[targetType], { id: targetId })}
        />
      )}
      <InfoRow icon="business-outline" label="Unit" value={unitName(db, order.unitId)} />
      <InfoRow icon="location-outline" label="Location" value={order.location} />
      <InfoRow icon="person-outline" label="Assignee" value={assigneeId ? userName(db, assigneeId) : 'Nobody'} />
      <InfoRow icon="flag-outline" label="Priority" value={PRIORITY_NAMES[order.priority]} />
      <InfoRow icon="calendar-outline" label="Due" value={format.date(order.dueAt)} />
      {(targetType === 'vehicle' || targetType === 'equipment') && (
        <InfoRow icon="speedometer-outline" label={METER_LABELS[targetType]} value={order.reading?.toLocaleString()} />
      )}
      {contractId && (
        <InfoRow
          icon="document-text-outline"
          label="Contract"
          value={recordLabel(db, 'contract', contractId)}
          onPress={() => nav.navigate('Contract', { id: contractId })}
        />
      )}
    </Section>
  );
}
