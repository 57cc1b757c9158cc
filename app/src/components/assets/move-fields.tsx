import { recentDestinations, type AssetMovement, type Transfer } from '@fmm/core';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { ChoiceField, DateField, TextField, useFormField } from '../form/fields';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';

export const USUAL_REASON = 'Relocation';
const REASONS = [USUAL_REASON, 'Loan', 'Repair', 'Storage'];
const SHORTCUTS = 4;

interface DestinationFieldProps {
  fromUnitId: string | null;
  /** Earlier moves or transfers, from which this person's latest destinations are taken. */
  sent: readonly (AssetMovement | Transfer)[];
}

/** Any unit from a list, with the latest destinations one tap away. */
export function DestinationField({ fromUnitId, sent }: DestinationFieldProps) {
  const db = useRecords();
  const units = useUnitOptions('all');
  const { value, onChange } = useFormField<string | null>('toUnitId');
  const [recent] = useState(() => recentDestinations(sent, db.actor.id));
  const rank = (unitId: string) => (recent.includes(unitId) ? recent.indexOf(unitId) : recent.length);
  const options = [...units].sort((a, b) => rank(a.value) - rank(b.value));
  const shortcuts = options.filter((unit) => unit.value !== fromUnitId).slice(0, SHORTCUTS);
  return (
    <>
      <ChoiceField name="toUnitId" label="Destination" options={options} />
      <Row wrap gap="sm">
        <Pills options={shortcuts} value={value ?? undefined} onChange={onChange} />
      </Row>
    </>
  );
}

export const ReturnField = () => (
  <DateField name="returnBy" label="Return by (optional)" hint="A return date makes this a loan." />
);

export const ReasonField = () => <TextField name="reason" label="Reason" suggestions={REASONS} selectTextOnFocus />;
