import { remindersFor, t } from '@fmm/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { connection } from '../../services/api';
import { readPreference, writePreference } from '../../services/preferences';
import { allowReminders, remindersAvailable, setReminders } from '../../services/reminders';
import { useMe, useRecords } from '../useRecords';
import { useToday } from '../useToday';

const SETTLE_MS = 2000;

/** Whether this person wants reminders on this phone. */
export function useReminderChoice() {
  const name = `reminders:${useMe().id}`;
  const queries = useQueryClient();
  const { toast } = useFeedback();
  const { data: wanted = false } = useQuery({
    queryKey: [name],
    queryFn: async () => (await readPreference<boolean>(name)) ?? false,
    networkMode: 'always',
  });
  const choose = async (on: boolean) => {
    if (on && !(await allowReminders())) {
      return toast(t("Allow notifications for this app in the phone's Settings first"), { failure: true });
    }
    if (!on) await setReminders([]);
    await writePreference(name, on);
    queries.setQueryData([name], on);
  };
  return { available: remindersAvailable, wanted, choose };
}

/** Keeps the phone's reminders in step with the records, for as long as the app is open. */
export function useKeepReminders(): void {
  const { wanted } = useReminderChoice();
  const { clock } = useWorkspace().device;
  const db = useRecords();
  const today = useToday();
  useEffect(() => {
    if (!wanted) return;
    const timer = setTimeout(() => void setReminders(remindersFor(db, db.actor, clock.now())), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [wanted, db, clock, today]);
  useEffect(() => {
    if (!wanted) return;
    // Closing the app unmounts this too, but only signing out should silence the phone.
    return () => void (connection.token || setReminders([]));
  }, [wanted]);
}
