import { commands, t, WORK_KIND_NAMES, type Payload, type Saved } from '@fmm/core';
import { useJumpQuestion } from '../../hooks/meters/useJumpQuestion';
import { useChanges } from '../../hooks/useChanges';
import { useOrganisation } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { optionsFrom } from '../../utils/lists';
import { newId } from '../../utils/new-id';
import { DateField, NumberField, SelectField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { METER_LABELS } from './order-look';
import type { TargetProps } from './TargetOrders';

const BLANK = {
  title: null,
  kind: 'corrective',
  odometerKm: null,
  hours: null,
  costCents: null,
  notes: null,
};

export function RecordMaintenanceSheet({ onClose, ...target }: TargetProps & { onClose: () => void }) {
  const { save } = useChanges();
  const { currency } = useOrganisation();
  const doneAt = useToday();
  const toPayload = (values: object) => ({ ...values, ...target }) as Payload<'maintenanceRecord create'>;
  const askAboutJump = useJumpQuestion();
  const record = async (work: Payload<'maintenanceRecord create'>): Promise<Saved> => {
    const { targetType, targetId } = target;
    const reading = work.odometerKm ?? work.hours;
    const asked =
      targetType !== 'asset' && reading != null && (await askAboutJump({ targetType, targetId }, reading, work.doneAt));
    return asked && asked.refusal
      ? { saved: false, reason: asked.refusal }
      : save(['maintenanceRecord create', newId(), work]);
  };
  return (
    <FormSheet
      title={t('Record maintenance')}
      initial={{ ...BLANK, doneAt }}
      schema={commands['maintenanceRecord create'].payload}
      toPayload={toPayload}
      onSave={(values) => record(toPayload(values))}
      onClose={onClose}
    >
      <TextField
        name="title"
        label={t('What was done')}
        hint={t('For work that had no order. It does not move any plan.')}
      />
      <SelectField name="kind" label={t('Kind')} options={optionsFrom(WORK_KIND_NAMES)} />
      <DateField name="doneAt" label={t('Date done')} />
      {target.targetType === 'vehicle' && (
        <NumberField name="odometerKm" label={t(METER_LABELS.vehicle)} kind="whole" />
      )}
      {target.targetType === 'equipment' && <NumberField name="hours" label={t(METER_LABELS.equipment)} />}
      <NumberField name="costCents" label={t('Cost ({currency})', { currency })} kind="money" />
      <TextField name="notes" label={t('Notes')} multiline />
    </FormSheet>
  );
}
