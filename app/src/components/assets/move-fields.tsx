import { recentDestinations } from '@fmm/core';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { ChoiceField, TextField, useFormField } from '../form/fields';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';

export const USUAL_REASON = 'Relocation';
const REASONS = [USUAL_REASON, 'Loan', 'Repair', 'Storage'];
const SHORTCUTS = 4;

/** Any unit from a list, with the latest destinations one tap away. */
export function DestinationField({ fromUnitId }: { fromUnitId: string | null }) {
  const db = useRecords();
  const units = useUnitOptions('all');
  const { value, onChange } = useFormField<string | null>('toUnitId');
  const [recent] = useState(() => recentDestinations(db, db.actor.id));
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

export const ReasonField = () => <TextField name="reason" label="Reason" suggestions={REASONS} selectTextOnFocus />;
