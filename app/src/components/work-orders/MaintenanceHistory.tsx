import {
  coded,
  doerOf,
  jobCount,
  maintenanceOf,
  meterText,
  sumOf,
  t,
  titleOf,
  WORK_KIND_NAMES,
  type MaintenanceRecord,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useLacks } from '../../hooks/history/usePast';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import type { Action } from '../../types/look';
import { dotted } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { PastNotice } from '../history/PastNotice';
import { PlanOrOtherWork } from '../preventive/PlanOrOtherWork';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { Timeline, type TimelineEntry } from '../ui/Timeline';
import { CancelledOrders } from './CancelledOrders';
import { RecordMaintenanceSheet } from './RecordMaintenanceSheet';
import type { TargetProps } from './TargetOrders';

/** All the work done on an asset, a machine or a vehicle, with its cost. */
export function MaintenanceHistory({ targetType, targetId }: TargetProps) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const { confirm } = useFeedback();
  const { allows, perform } = useChanges();
  const [recording, setRecording] = useState(false);
  const stopRecording = () => setRecording(false);
  const partial = useLacks('work');
  const records = maintenanceOf(db, targetId);

  const actionFor = (record: MaintenanceRecord): Action | false => {
    const { id, workOrderId } = record;
    const visit = db.get('visit', record.visitId);
    if (visit) return { label: t('Visit and certificate'), onPress: () => nav.navigate('Visit', { id: visit.id }) };
    const remove = ['maintenanceRecord delete', id, {}] as const;
    const question = { title: t('Delete this record?'), message: titleOf(record), confirm: t('Delete'), danger: true };
    const order = db.get('workOrder', workOrderId);
    const isOrderAway = partial && !!workOrderId && !order;
    if (!isOrderAway && order?.status !== 'done' && allows(remove)) {
      return {
        label: t('Delete record'),
        onPress: async () => (await confirm(question)) && perform(t('Deleted'), remove),
      };
    }
    return (
      !!order && {
        label: t(coded('order.show', 'Open order')),
        onPress: () => nav.navigate('WorkOrder', { id: order.id }),
      }
    );
  };
  const entries = records.map((record): TimelineEntry => ({
    key: record.id,
    icon: record.kind === 'preventive' ? 'calendar' : 'construct',
    tone: record.kind === 'preventive' ? 'green' : 'amber',
    title: titleOf(record),
    detail: record.notes,
    byline: dotted(
      format.date(record.doneAt),
      t(WORK_KIND_NAMES[record.kind]),
      doerOf(db, record),
      record.odometerKm !== null && meterText('vehicle', record.odometerKm),
      record.hours !== null && meterText('equipment', record.hours),
      record.costCents > 0 && format.money(record.costCents),
    ),
    pending: db.isPending('maintenanceRecord', record.id),
    action: actionFor(record),
  }));

  const mayRecord = allows(['maintenanceRecord create', newId(), { targetType, targetId }]);
  return (
    <Section
      title={t('Maintenance history')}
      icon="build"
      tone="green"
      action={mayRecord && { label: t('Record work'), icon: 'add', onPress: () => setRecording(true) }}
    >
      <PastNotice gap="work" />
      {records.length > 0 && !partial && (
        <Text variant="label" tone="secondary">
          {dotted(
            jobCount(records.length),
            t('{amount} in all', { amount: format.money(sumOf(records, (each) => each.costCents)) ?? '' }),
          )}
        </Text>
      )}
      <Timeline entries={entries} empty={partial ? '' : t('No work has been recorded. Finished orders appear here.')} />
      <CancelledOrders targetId={targetId} />
      {recording && (
        <PlanOrOtherWork targetId={targetId} onClose={stopRecording}>
          <RecordMaintenanceSheet targetType={targetType} targetId={targetId} onClose={stopRecording} />
        </PlanOrOtherWork>
      )}
    </Section>
  );
}
