import {
  commands,
  counted,
  maintenanceOf,
  sumOf,
  userName,
  WORK_KIND_NAMES,
  type MaintenanceRecord,
  type Payload,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import type { Action } from '../../types/look';
import { dotted, optionsFrom } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { DateField, NumberField, SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { PlanOrOtherWork } from '../preventive/PlanOrOtherWork';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { Timeline, type TimelineEntry } from '../ui/Timeline';
import type { TargetProps } from './TargetOrders';

const BLANK = {
  title: null,
  kind: 'corrective',
  doneAt: null,
  odometerKm: null,
  hours: null,
  costCents: null,
  notes: null,
};

function RecordMaintenanceSheet({ onClose, ...target }: TargetProps & { onClose: () => void }) {
  const { save } = useChanges();
  const { currency } = useOrganisation();
  const toPayload = (values: object) => ({ ...values, ...target }) as Payload<'maintenanceRecord create'>;
  return (
    <FormSheet
      title="Record maintenance"
      initial={BLANK}
      schema={commands['maintenanceRecord create'].payload}
      toPayload={toPayload}
      onSave={(values) => save(['maintenanceRecord create', newId(), toPayload(values)])}
      onClose={onClose}
    >
      <TextField name="title" label="What was done" hint="For work that had no order. It does not move any plan." />
      <SelectField name="kind" label="Kind" options={optionsFrom(WORK_KIND_NAMES)} />
      <DateField name="doneAt" label="Date done" hint="Leave it empty for today." />
      {target.targetType === 'vehicle' && <NumberField name="odometerKm" label="Odometer (km)" kind="whole" />}
      {target.targetType === 'equipment' && <NumberField name="hours" label="Hour meter" />}
      <NumberField name="costCents" label={`Cost (${currency})`} kind="money" />
      <TextField name="notes" label="Notes" multiline />
    </FormSheet>
  );
}

/** All the work done on an asset, a machine or a vehicle, with its cost. */
export function MaintenanceHistory({ targetType, targetId }: TargetProps) {
  const db = useRecords();
  const nav = useNav();
  const format = useFormat();
  const { confirm } = useFeedback();
  const { allows, perform } = useChanges();
  const [recording, setRecording] = useState(false);
  const stopRecording = () => setRecording(false);
  const records = maintenanceOf(db, targetId);

  const actionFor = ({ id, workOrderId, title }: MaintenanceRecord): Action | false => {
    if (workOrderId) return { label: 'Open order', onPress: () => nav.navigate('WorkOrder', { id: workOrderId }) };
    const remove = ['maintenanceRecord delete', id, {}] as const;
    const question = { title: 'Delete this record?', message: title, confirm: 'Delete', danger: true };
    return (
      allows(remove) && {
        label: 'Delete record',
        onPress: async () => (await confirm(question)) && perform('Deleted', remove),
      }
    );
  };
  const entries = records.map((record): TimelineEntry => ({
    key: record.id,
    icon: record.kind === 'preventive' ? 'calendar' : 'construct',
    tone: record.kind === 'preventive' ? 'green' : 'amber',
    title: record.title,
    detail: record.notes,
    byline: dotted(
      format.date(record.doneAt),
      WORK_KIND_NAMES[record.kind],
      userName(db, record.doneBy),
      record.odometerKm !== null && counted(record.odometerKm, 'km', 'km'),
      record.hours !== null && counted(record.hours, 'hour'),
      record.costCents > 0 && format.money(record.costCents),
    ),
    pending: db.isPending('maintenanceRecord', record.id),
    action: actionFor(record),
  }));

  const mayRecord = allows(['maintenanceRecord create', newId(), { targetType, targetId }]);
  return (
    <Section
      title="Maintenance history"
      icon="build"
      tone="green"
      action={mayRecord && { label: 'Record work', icon: 'add', onPress: () => setRecording(true) }}
    >
      {records.length > 0 && (
        <Text variant="label" tone="secondary">
          {dotted(counted(records.length, 'job'), `${format.money(sumOf(records, (each) => each.costCents))} in all`)}
        </Text>
      )}
      <Timeline entries={entries} empty="No work has been recorded. Finished orders appear here." />
      {recording && (
        <PlanOrOtherWork targetId={targetId} onClose={stopRecording}>
          <RecordMaintenanceSheet targetType={targetType} targetId={targetId} onClose={stopRecording} />
        </PlanOrOtherWork>
      )}
    </Section>
  );
}
