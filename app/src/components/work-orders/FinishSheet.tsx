import {
  checklistObstacle,
  commands,
  counted,
  field,
  hasEvidence,
  type Intent,
  type Reader,
  type WorkOrder,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { newId } from '../../utils/new-id';
import { Attachments } from '../attachments/Attachments';
import { DateField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Callout } from '../ui/Callout';

interface Finishing {
  note: string | null;
  doneAt: string | null;
  reading: number | null;
}

const SCHEMA = commands['workOrder status'].payload
  .pick(['doneAt', 'reading'])
  .shape({ note: field.text('Note', field.LONG_TEXT).nullable() });
const METER_SCHEMA = SCHEMA.shape({ reading: field.decimal('Reading', 0, Infinity).required() });

function meterOf(db: Reader, { planId, targetId }: WorkOrder) {
  const plan = db.get('preventivePlan', planId);
  if (plan?.intervalKm)
    return {
      label: 'Odometer (km)',
      kind: 'whole',
      unit: 'km',
      last: db.get('vehicle', targetId)?.odometerKm,
    } as const;
  if (plan?.intervalHours)
    return { label: 'Hour meter', kind: 'decimal', unit: 'h', last: db.get('equipment', targetId)?.hours } as const;
  return undefined;
}

export function FinishSheet({ order, onClose }: { order: WorkOrder; onClose: () => void }) {
  const db = useRecords();
  const { save } = useChanges();
  const { toast } = useFeedback();
  const today = useToday();
  const [initial] = useState<Finishing>({ note: null, doneAt: today, reading: null });
  const meter = meterOf(db, order);
  const obstacle = checklistObstacle(db, order);

  const finish = async ({ note, doneAt, reading }: Finishing) => {
    const comment: Intent[] = note?.trim() ? [['comment create', newId(), { workOrderId: order.id, text: note }]] : [];
    const typedDate = doneAt === today ? null : doneAt;
    const result = await save(...comment, [
      'workOrder status',
      order.id,
      { from: order.status, to: 'done', doneAt: typedDate, reading },
    ]);
    if (result.saved) toast('Order finished');
    return result;
  };
  return (
    <FormSheet
      title="Finish the job"
      saveLabel="Finish order"
      initial={initial}
      schema={meter ? METER_SCHEMA : SCHEMA}
      onSave={finish}
      onClose={onClose}
    >
      {obstacle && <Callout tone="amber">{obstacle}</Callout>}
      <TextField
        name="note"
        label="Note"
        hint={hasEvidence(db, order.id) ? 'Optional.' : 'Say what was done, or add a photo.'}
        multiline
      />
      <DateField name="doneAt" label="Date done" />
      {meter && (
        <NumberField
          name="reading"
          label={meter.label}
          kind={meter.kind}
          hint={
            typeof meter.last === 'number' ? `Last reading: ${counted(meter.last, meter.unit, meter.unit)}` : undefined
          }
        />
      )}
      <Attachments parentType="workOrder" parentId={order.id} />
    </FormSheet>
  );
}
