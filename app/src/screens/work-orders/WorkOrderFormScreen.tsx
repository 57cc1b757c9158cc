import { commands, dateIn, isManager, isUnfinished, PRIORITY_NAMES, recordLabel, TARGETS } from '@fmm/core';
import { DraftFiles } from '../../components/attachments/DraftFiles';
import { ChoiceField, DateField, SelectField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Section } from '../../components/ui/Card';
import { PlaceFields } from '../../components/work-orders/PlaceFields';
import { useDraftFiles } from '../../hooks/attachments/useDraftFiles';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { formValues } from '../../utils/form-values';
import { optionsFrom } from '../../utils/lists';

const FIELDS = [
  'title',
  'description',
  'priority',
  'dueAt',
  'contractId',
  'targetType',
  'targetId',
  'unitId',
  'location',
] as const;
type Values = Record<(typeof FIELDS)[number], unknown>;

/** A linked order takes its unit from what it is linked to. */
const toPayload = ({ unitId, ...values }: Values): object =>
  values.targetType === 'none' ? { ...values, unitId } : values;

export function WorkOrderFormScreen({ route }: ScreenProps<'WorkOrderForm'>) {
  const { params = {} } = route;
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const draft = useDraftFiles();
  const { timeZone } = useOrganisation();
  const units = useUnitOptions('own');
  const driving = db.actor.role === 'driver';
  const {
    id,
    editing,
    record: order,
    initial,
    missing,
    intentFor,
  } = useRecordForm('workOrder', params.id, (stored) =>
    formValues(
      FIELDS,
      stored
        ? { ...stored, description: stored.description || null, dueAt: stored.dueAt && dateIn(stored.dueAt, timeZone) }
        : {
            priority: 'medium',
            targetType: driving ? 'vehicle' : (TARGETS.find((type) => type === params.targetType) ?? 'none'),
            targetId: params.targetId,
            unitId: onlyUnit(units),
          },
    ),
  );
  if (missing) return <NotFound what="Work order" />;

  const contracts = (isManager(db.actor) ? db.all('contract') : [])
    .filter((contract) => contract.status === 'active' || contract.id === initial.contractId)
    .map((contract) => ({ value: contract.id, label: recordLabel(db, 'contract', contract.id) ?? '' }));
  const place = (
    <Section title={driving ? 'Which vehicle' : 'Where'} icon={driving ? 'car' : 'location'} tone="green">
      {(!order || (isUnfinished(order) && !order.planId)) && <PlaceFields linkIsFixed={driving} />}
      <TextField name="location" label="Location" placeholder={driving ? 'Where it stands' : 'Floor, room or spot'} />
    </Section>
  );
  return (
    <FormFrame
      title={editing ? 'Edit work order' : driving ? 'Report a defect' : 'New work order'}
      initial={initial}
      schema={commands['workOrder create'].payload}
      toPayload={toPayload}
      onSave={(values) => {
        const intent = intentFor(values, toPayload);
        return editing ? save(intent) : draft.saveWith('workOrder', id, intent);
      }}
      holdsWork={draft.files.length > 0}
      onSaved={editing ? undefined : () => nav.replace('WorkOrder', { id })}
    >
      {driving && place}
      <Section title="What needs doing" icon="construct">
        <TextField name="title" label="Title" />
        <TextField name="description" label="Description" multiline />
        <SelectField name="priority" label="Priority" options={optionsFrom(PRIORITY_NAMES)} />
        {!order?.planId && !driving && <DateField name="dueAt" label="Due date" />}
        {contracts.length > 0 && <ChoiceField name="contractId" label="Contract" options={contracts} clearable />}
      </Section>
      {!driving && place}
      {!editing && <DraftFiles draft={draft} />}
    </FormFrame>
  );
}
