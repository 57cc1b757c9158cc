import { foldText, phrase, recentDestinations, t } from '@fmm/core';
import { useState } from 'react';
import { useOrganisation, useRecords } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { CheckField, ChoiceField, TextField, useFormField } from '../form/fields';
import { Callout } from '../ui/Callout';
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
  /** A request may leave it to the manager. */
  optional?: boolean;
}

/** Any unit from a list, with the latest destinations one tap away. */
export function DestinationField({ fromUnitId, of, optional }: DestinationFieldProps) {
  const db = useRecords();
  const units = useUnitOptions('all');
  const { value, onChange } = useFormField<string | null>('toUnitId');
  const [recent] = useState(() => recentDestinations(db, db.actor.id, of));
  const rank = (unitId: string) => (recent.includes(unitId) ? recent.indexOf(unitId) : recent.length);
  const options = [...units].sort((a, b) => rank(a.value) - rank(b.value));
  const shortcuts = options.filter((unit) => unit.value !== fromUnitId).slice(0, SHORTCUTS);
  return (
    <>
      <ChoiceField
        name="toUnitId"
        label={t('Destination')}
        hint={optional ? t('Leave it empty for a manager to choose.') : undefined}
        clearable={optional}
        options={options}
      />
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

/** Offers a receipt, or says that the organisation asks for one. */
export function ReceiptField({ tucked }: { tucked?: boolean }) {
  const hint = t('The assets stay on your books, in transit, until the destination confirms them.');
  if (useOrganisation().movesNeedReceipt) return <Callout>{hint}</Callout>;
  return !tucked && <CheckField name="withReceipt" label={t('Send with receipt')} hint={hint} />;
}

export const ApprovalNote = () => (
  <Callout tone="amber">{t('This goes to a manager as a request. Nothing moves until it is approved.')}</Callout>
);

export const ReasonField = () => (
  <TextField name="reason" label={t('Reason')} suggestions={REASONS.map((each) => t(each))} selectTextOnFocus />
);
