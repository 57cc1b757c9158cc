import {
  field,
  isOutsideLimits,
  limitsText,
  numberAnswer,
  t,
  textAnswer,
  type AnswerValue,
  type ChecklistLine,
  type Saved,
} from '@fmm/core';
import { NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Callout } from '../ui/Callout';

const schemaFor = (measuring: boolean) => field.shape({ value: (measuring ? numberAnswer : textAnswer).required() });

interface AnswerSheetProps extends ChecklistLine {
  onSave: (value: AnswerValue, note: string | null) => Promise<Saved>;
  onClose: () => void;
}

/** For a step whose answer is typed: a number or a text. */
export function AnswerSheet({ step, answer, onSave, onClose }: AnswerSheetProps) {
  const measuring = step.kind === 'number';
  const fails = (value: unknown): boolean => typeof value === 'number' && isOutsideLimits(step, value);
  return (
    <FormSheet
      title={step.text}
      saveLabel={t('Save answer')}
      initial={{ value: answer?.measured ?? answer?.value ?? null, note: answer?.note ?? null }}
      schema={schemaFor(measuring)}
      toPayload={({ value }) => ({ value })}
      onSave={({ value, note }) => onSave(value as AnswerValue, fails(value) ? note : null)}
      onClose={onClose}
    >
      {({ value }) => (
        <>
          {measuring ? (
            <NumberField
              name="value"
              label={step.unit ? t('Value ({unit})', { unit: step.unit }) : t('Value')}
              hint={limitsText(step) ?? undefined}
              autoFocus
              signed
            />
          ) : (
            <TextField name="value" label={t('Answer')} multiline autoFocus />
          )}
          {fails(value) && (
            <Callout tone="amber">{t('This is outside the limits, so saving it opens a corrective order.')}</Callout>
          )}
          {fails(value) && <TextField name="note" label={t('What is wrong? (optional)')} />}
        </>
      )}
    </FormSheet>
  );
}
