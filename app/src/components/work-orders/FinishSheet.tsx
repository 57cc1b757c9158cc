import {
  checklistObstacle,
  commands,
  field,
  hasEvidence,
  meterText,
  meterValue,
  t,
  type Meter,
  type Reader,
  type WorkOrder,
} from '@fmm/core';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useFinishOrder, type Finishing } from '../../hooks/work-orders/useFinishOrder';
import { Attachments } from '../attachments/Attachments';
import { DateField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Sheet } from '../ui/Sheet';
import { METER_LABELS } from './order-look';

const SCHEMA = commands['workOrder status'].payload
  .pick(['doneAt', 'reading'])
  .shape({ note: field.text('Note', field.LONG_TEXT).nullable() });
const METER_SCHEMA = SCHEMA.shape({ reading: field.decimal('Reading', 0, Infinity).required() });

/** The meter that the order's plan goes by, if any. */
function meterToRead(db: Reader, { planId }: WorkOrder): Meter | undefined {
  const plan = db.get('preventivePlan', planId);
  return plan && (plan.intervalKm || plan.intervalHours)
    ? { targetType: plan.targetType, targetId: plan.targetId }
    : undefined;
}

function ReadingField({ meter }: { meter: Meter }) {
  const { targetType } = meter;
  const last = meterValue(useRecords(), meter);
  return (
    <NumberField
      name="reading"
      label={t(METER_LABELS[targetType])}
      kind={targetType === 'vehicle' ? 'whole' : 'decimal'}
      hint={last === null ? undefined : t('The last was {meter}.', { meter: meterText(targetType, last) })}
    />
  );
}

interface FinishSheetProps {
  order: WorkOrder;
  onFinished: () => void;
  onClose: () => void;
}

export function FinishSheet({ order, onFinished, onClose }: FinishSheetProps) {
  const db = useRecords();
  const today = useToday();
  const [initial] = useState<Finishing>({ note: null, doneAt: today, reading: null });
  // Taken once, so that a colleague's change to the checklist can't take away a half-written note.
  const [obstacle] = useState(() => checklistObstacle(db, order));
  const meter = meterToRead(db, order);
  const finish = useFinishOrder(order, meter);
  const save = async (typed: Finishing) => {
    const result = await finish(typed);
    if (result.saved) onFinished();
    return result;
  };

  if (obstacle) {
    return (
      <Sheet
        title={t('Not finished yet')}
        onClose={onClose}
        footer={<Button kind="primary" label={t('Back to the checklist')} onPress={onClose} />}
      >
        <Callout tone="amber">{t(obstacle)}</Callout>
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={t('Finish the job')}
      saveLabel={t('Finish order')}
      initial={initial}
      schema={meter ? METER_SCHEMA : SCHEMA}
      onSave={save}
      onClose={onClose}
    >
      {meter && <ReadingField meter={meter} />}
      <TextField
        name="note"
        label={t('Note')}
        hint={hasEvidence(db, order.id) ? t('Optional.') : t('Say what was done, or add a photo.')}
        multiline
      />
      <DateField name="doneAt" label={t('Date done')} />
      <Attachments parentType="workOrder" parentId={order.id} />
    </FormSheet>
  );
}
