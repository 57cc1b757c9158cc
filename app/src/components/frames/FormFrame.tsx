import { useFormikContext, type FormikValues } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { Form, SaveButton, type FormProps, type FormStatus } from '../form/Form';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { useLeave } from './TopBar';

interface FormFrameProps<Values extends FormikValues> extends FormProps<Values> {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  width?: PageFrameProps['width'];
  /** Where to go once it has saved. By default, back. */
  onSaved?: () => void;
  /** Called when the person chooses to leave without saving. */
  onDiscard?: () => void;
  /** Whether there is unsaved work outside the form's values, such as chosen files. */
  holdsWork?: boolean;
}

/** Asks before typed text is lost, and moves on after a save, when that question no longer stands in the way. */
function LeaveGuard({
  onSaved,
  onDiscard,
  holdsWork,
}: Pick<FormFrameProps<FormikValues>, 'onSaved' | 'onDiscard' | 'holdsWork'>) {
  const leave = useLeave();
  const { dirty, status } = useFormikContext();
  const saved = (status as FormStatus)?.saved === true;
  useLeaveGuard((dirty || !!holdsWork) && !saved, onDiscard);
  const moveOn = useEffectEvent(onSaved ?? leave);
  useEffect(() => {
    if (saved) moveOn();
  }, [saved]);
  return null;
}

export function FormFrame<Values extends FormikValues>({
  title,
  subtitle,
  saveLabel,
  width,
  onSaved,
  onDiscard,
  holdsWork,
  children,
  ...form
}: FormFrameProps<Values>) {
  return (
    <Form {...form}>
      {(values) => (
        <PageFrame title={title} width={width} subtitle={subtitle} footer={<SaveButton label={saveLabel} />}>
          <LeaveGuard onSaved={onSaved} onDiscard={onDiscard} holdsWork={holdsWork} />
          {typeof children === 'function' ? children(values) : children}
        </PageFrame>
      )}
    </Form>
  );
}
