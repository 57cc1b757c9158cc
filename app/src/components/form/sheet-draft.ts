import { useRoute } from '@react-navigation/native';
import { useFormikContext, type FormikValues } from 'formik';
import { useContext, useEffect, useLayoutEffect, useState } from 'react';
import { WorkspaceContext } from '../../context/WorkspaceContext';
import { forget, recall, remember } from '../../utils/tab-memory';

// What is typed in a sheet is held as a draft until it is saved or discarded. A draft that is still there when the
// sheet has gone was cut short: by a reload, which iPhone browsers make without asking, or by a change to its record.

/** The same whenever this person opens the same sheet on the same record. */
export function useDraftKey(title: string, initial: FormikValues): string {
  const { name, params } = useRoute();
  const { id, open } = (params ?? {}) as { id?: string; open?: string };
  const userId = useContext(WorkspaceContext)?.device.state.view.actor.id;
  return useState(() => `draft:${JSON.stringify([userId, name, id ?? open, title, initial])}`)[0];
}

/** Keeps the form's draft, and starts from one that was cut short. Says whether there was one. */
export function useDraft(key: string): boolean {
  const { dirty, values, setValues } = useFormikContext<FormikValues>();
  const [earlier] = useState(() => recall<FormikValues>(key));
  useLayoutEffect(() => void (earlier && setValues(earlier, false)), [earlier, setValues]);
  useEffect(() => (dirty ? remember(key, values) : forget(key)), [key, dirty, values]);
  return earlier !== undefined;
}

export const hasDraft = (key: string): boolean => recall(key) !== undefined;
export const dropDraft = forget;
