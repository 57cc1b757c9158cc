import { foldText, phrase, recentDestinations, t } from '@fmm/core';
import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { ChoiceField, TextField, useFormField } from '../form/fields';
import { DateInput } from '../ui/DateInput';
import { Pills } from '../ui/Pills';
import { Row } from '../ui/Stack';

export const USUAL_REASON = phrase('Relocation');
const LOAN_REASON = phrase('Loan');
const REASONS = [USUAL_REASON, LOAN_REASON, phrase('Repair'), phrase('Storage')];
const SHORTCUTS = 4;

interface DestinationFieldProps {
  fromUnitId: string | null;
  /** What this person's latest destinations are taken from. Moves include transfers. */
  of: 'moves' | 'transfers';
}

/** Any unit from a list, with the latest destinations one tap away. */
export function DestinationField({ fromUnitId, of }: DestinationFieldProps) {
  const db = useRecords();
  const units = useUnitOptions('all');
  const { value, onChange } = useFormField<string | null>('toUnitId');
  const [recent] = useState(() => recentDestinations(db, db.actor.id, of));
  const rank = (unitId: string) => (recent.includes(unitId) ? recent.indexOf(unitId) : recent.length);
  const options = [...units].sort((a, b) => rank(a.value) - rank(b.value));
  const shortcuts = options.filter((unit) => unit.value !== fromUnitId).slice(0, SHORTCUTS);
  return (
    <>
      <ChoiceField name="toUnitId" label={t('Destination')} options={options} />
      <Row wrap gap="sm">
        <Pills options={shortcuts} value={value ?? undefined} onChange={onChange} />
      </Row>
    </>
  );
}

const needsDate = (returnBy: string | null) =>
  returnBy ? undefined : t('A loan needs its return date. For a move for good, choose another reason.');

/** A return date is what makes a loan, so the reason "Loan" asks for one. Otherwise it may be `tucked` away. */
export function ReturnField({ tucked }: { tucked?: boolean }) {
  const isLoan = foldText(useFormField<string | null>('reason').value ?? '').trim() === foldText(t(LOAN_REASON));
  const field = useFormField<string | null>('returnBy', isLoan ? needsDate : undefined);
  if (isLoan) return <DateInput label={t('Return by')} {...field} />;
  if (tucked && !field.value) return null;
  return <DateInput label={t('Return by (optional)')} hint={t('A return date makes this a loan.')} {...field} />;
}

export const ReasonField = () => (
  <TextField name="reason" label={t('Reason')} suggestions={REASONS.map((each) => t(each))} selectTextOnFocus />
);
