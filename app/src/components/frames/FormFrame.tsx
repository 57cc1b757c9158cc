import { usePreventRemove } from '@react-navigation/native';
import { useFormikContext, type FormikValues } from 'formik';
import { useEffect, useEffectEvent } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useNav } from '../../hooks/useNav';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { DISCARD_CHANGES } from '../form/discard-question';
import { Form, SaveButton, type FormProps, type FormStatus } from '../form/Form';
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
  const nav = useNav();
  const leave = useLeave();
  const { confirm } = useFeedback();
  const { dirty, status } = useFormikContext();
  const saved = (status as FormStatus)?.saved === true;
  const unsaved = (dirty || !!holdsWork) && !saved;
  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    void confirm(DISCARD_CHANGES).then((discard) => {
      if (!discard) return;
      onDiscard?.();
      nav.dispatch(data.action);
    });
  });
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
