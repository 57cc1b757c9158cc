import { phrase, t } from '@fmm/core';
import { useFormikContext, type FormikValues } from 'formik';
import { useContext, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Sheet } from '../ui/Sheet';
import { discardQuestion } from './discard-question';
import { Form, SaveButton, type FormProps } from './Form';
import { dropDraft, hasDraft, useDraft, useDraftKey } from './sheet-draft';
import { KeepSheet } from './SheetKeeper';
import { useLeaveGuard } from './useLeaveGuard';

interface SheetParts {
  title: string;
  saveLabel?: string;
  /** A button that does away with what the sheet edits, and so with anything typed. */
  remove?: { label: string; onPress: () => void };
  onClose: () => void;
}

interface Drafting {
  draftKey: string;
  /** What opened the sheet has left the screen. */
  orphaned?: boolean;
}

const PUT_BACK = phrase('What you had typed here is back. It has not been saved yet.');
const ORPHANED = phrase(
  'The screen behind this changed while you were typing. Your text is still here, to save or to copy.',
);

function GuardedSheet(props: SheetParts & Drafting & { children: ReactNode }) {
  const { title, saveLabel, remove, onClose, draftKey, orphaned, children } = props;
  const { dirty, isSubmitting } = useFormikContext();
  const { confirm } = useFeedback();
  const putBack = useDraft(draftKey);
  useLeaveGuard(dirty && !isSubmitting, onClose);
  const close = async () => {
    if (!dirty || (await confirm(discardQuestion()))) onClose();
  };
  const removeAll = () => {
    dropDraft(draftKey);
    remove?.onPress();
  };
  return (
    <Sheet title={title} onClose={() => void close()} footer={<SaveButton label={saveLabel} />}>
      {putBack && <Callout tone="amber">{t(orphaned ? ORPHANED : PUT_BACK)}</Callout>}
      {children}
      {remove && !orphaned && <Button kind="danger" label={remove.label} icon="trash-outline" onPress={removeAll} />}
    </Sheet>
  );
}

function DraftingSheet<Values extends FormikValues>(props: FormProps<Values> & SheetParts & Drafting) {
  const { schema, toPayload, onSave, onClose, draftKey, children } = props;
  const [initial] = useState(props.initial);
  const keep = useContext(KeepSheet);
  const saving = useRef<Promise<unknown>>(null);
  const finish = () => {
    dropDraft(draftKey);
    onClose();
  };
  const save = (values: Values) => {
    const saved = onSave(values).then((result) => {
      if (result.saved) finish();
      return result;
    });
    saving.current = saved;
    return saved;
  };
  const outliveOwner = useEffectEvent(async () => {
    // A save often changes the very record that the sheet was opened from.
    await Promise.allSettled([saving.current]);
    if (props.orphaned || !hasDraft(draftKey)) return;
    onClose();
    keep?.((close) => <DraftingSheet {...props} key={draftKey} initial={initial} onClose={close} orphaned />);
  });
  useEffect(() => () => void outliveOwner(), []);
  return (
    <Form initial={initial} schema={schema} toPayload={toPayload} onSave={save}>
      {(values) => (
        <GuardedSheet {...props} onClose={finish}>
          {typeof children === 'function' ? children(values) : children}
        </GuardedSheet>
      )}
    </Form>
  );
}

/** A short form in a sheet, which closes once it has saved. What is typed goes only when it is saved or discarded. */
export function FormSheet<Values extends FormikValues>(props: FormProps<Values> & SheetParts) {
  return <DraftingSheet {...props} draftKey={useDraftKey(props.title, props.initial)} />;
}
