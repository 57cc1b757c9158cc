import { t, type Saved } from '@fmm/core';
import { Formik, useFormikContext, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import type { AnyObjectSchema } from 'yup';
import { formErrors } from '../../utils/form-errors';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Stack } from '../ui/Stack';

export interface FormProps<Values extends FormikValues> {
  initial: Values;
  /** The op's own schema, `commands['asset create'].payload`, so that form and server check alike. */
  schema: AnyObjectSchema;
  /** What the schema checks, where the values are not the payload as they stand. */
  toPayload?: (values: Values) => object;
  onSave: (values: Values) => Promise<Saved>;
  children: ReactNode | ((values: Values) => ReactNode);
}

export type FormStatus = Saved | undefined;

export function Form<Values extends FormikValues>({ initial, schema, toPayload, onSave, children }: FormProps<Values>) {
  const validate = (values: Values) => formErrors<Values>(schema, toPayload?.(values) ?? values);
  return (
    <Formik
      initialValues={initial}
      validate={validate}
      onSubmit={async (values, { setStatus }) => setStatus(await onSave(values))}
    >
      {({ values }) => (typeof children === 'function' ? children(values) : children)}
    </Formik>
  );
}

const firstMessage = (errors: unknown): string | undefined =>
  typeof errors === 'string'
    ? errors
    : Object.values(errors ?? {})
        .map(firstMessage)
        .find(Boolean);

/** The Save button, under the reason why the last try did not save. */
export function SaveButton({ label = t('Save') }: { label?: string }) {
  const { submitForm, isSubmitting, submitCount, errors, ...form } = useFormikContext();
  const status = form.status as FormStatus;
  const mistake = submitCount > 0 ? firstMessage(errors) : undefined;
  const problem = mistake ? t('Not saved: {mistake}', { mistake }) : status?.saved === false && status.reason;
  return (
    <Stack gap="sm">
      {problem && <Callout tone="red">{problem}</Callout>}
      <Button kind="primary" label={label} busy={isSubmitting} onPress={() => void submitForm()} />
    </Stack>
  );
}
