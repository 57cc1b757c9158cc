import { useFormikContext, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { Sheet } from '../ui/Sheet';
import { Form, SaveButton, type FormProps } from './Form';
import { DISCARD_CHANGES } from './discard-question';

interface SheetParts {
  title: string;
  saveLabel?: string;
  onClose: () => void;
}

function GuardedSheet({ title, saveLabel, onClose, children }: SheetParts & { children: ReactNode }) {
  const { dirty } = useFormikContext();
  const { confirm } = useFeedback();
  const close = async () => {
    if (!dirty || (await confirm(DISCARD_CHANGES))) onClose();
  };
  return (
    <Sheet title={title} onClose={() => void close()} footer={<SaveButton label={saveLabel} />}>
      {children}
    </Sheet>
  );
}

/** A short form in a sheet, which closes once it has saved. */
export function FormSheet<Values extends FormikValues>({
  title,
  saveLabel,
  onClose,
  onSave,
  children,
  ...form
}: FormProps<Values> & SheetParts) {
  const save = async (values: Values) => {
    const result = await onSave(values);
    if (result.saved) onClose();
    return result;
  };
  return (
    <Form {...form} onSave={save}>
      {(values) => (
        <GuardedSheet title={title} saveLabel={saveLabel} onClose={onClose}>
          {typeof children === 'function' ? children(values) : children}
        </GuardedSheet>
      )}
    </Form>
  );
}
