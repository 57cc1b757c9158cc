import {
  activeContracts,
  commands,
  dateIn,
  descriptionOf,
  isManager,
  isUnfinished,
  PRIORITY_NAMES,
  recordLabel,
  t,
  TARGETS,
  titleOf,
} from '@fmm/core';
import { useState } from 'react';
import { DraftFiles } from '../../components/attachments/DraftFiles';
import { ChoiceField, DateField, SelectField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { PastOf } from '../../components/history/PastOf';
import { Section } from '../../components/ui/Card';
import { PlaceFields } from '../../components/work-orders/PlaceFields';
import { useDraftFiles } from '../../hooks/attachments/useDraftFiles';
import { useLacks } from '../../hooks/history/usePast';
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

export function WorkOrderFormScreen(props: ScreenProps<'WorkOrderForm'>) {
  const id = props.route.params?.id;
  const db = useRecords();
  // Decided once, so that a form stays, with what was typed, if its order leaves the device meanwhile.
  const [isAway] = useState(() => !db.get('workOrder', id));
  if (!id || !isAway) return <OrderForm {...props} />;
  return (
    <PastOf entity="workOrder" id={id}>
      <FetchedOrderForm {...props} />
    </PastOf>
  );
}

const FetchedOrderForm = (props: ScreenProps<'WorkOrderForm'>) =>
  useLacks('orders') ? <NotFound entity="workOrder" /> : <OrderForm {...props} />;

function OrderForm({ route }: ScreenProps<'WorkOrderForm'>) {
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
        ? {
            ...stored,
            title: titleOf(stored),
            description: descriptionOf(stored) || null,
            dueAt: stored.dueAt && dateIn(stored.dueAt, timeZone),
          }
        : {
            priority: 'medium',
            targetType: driving ? 'vehicle' : (TARGETS.find((type) => type === params.targetType) ?? 'none'),
            targetId: params.targetId,
            unitId: onlyUnit(units),
          },
    ),
  );
  if (missing) return <NotFound entity="workOrder" />;

  const contracts = (isManager(db.actor) ? activeContracts(db, order?.contractId) : []).map((contract) => ({
    value: contract.id,
    label: recordLabel(db, 'contract', contract.id) ?? '',
  }));
  const place = (
    <Section title={driving ? t('Which vehicle') : t('Where')} icon={driving ? 'car' : 'location'} tone="green">
      {(!order || (isUnfinished(order) && !order.planId)) && <PlaceFields linkIsFixed={driving} />}
      <TextField
        name="location"
        label={t('Location')}
        placeholder={driving ? t('Where it stands') : t('Floor, room or spot')}
      />
    </Section>
  );
  return (
    <FormFrame
      title={editing ? t('Edit work order') : driving ? t('Report a defect') : t('New work order')}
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
      <Section title={t('What needs doing')} icon="construct">
        <TextField name="title" label={t('Title')} />
        <TextField name="description" label={t('Description')} multiline />
        <SelectField name="priority" label={t('Priority')} options={optionsFrom(PRIORITY_NAMES)} />
        {!order?.planId && !driving && <DateField name="dueAt" label={t('Due date')} />}
        {contracts.length > 0 && <ChoiceField name="contractId" label={t('Contract')} options={contracts} clearable />}
      </Section>
      {!driving && place}
      {!editing && <DraftFiles draft={draft} />}
    </FormFrame>
  );
}
