import { dateIn, type CalendarDate } from '@fmm/core';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import { useOrganisation } from './useRecords';

function everyHalfMinute(tick: () => void): () => void {
  const timer = setInterval(tick, 30_000);
  return () => clearInterval(timer);
}

/** Today in the organisation's zone. It turns over while a screen stays open. */
export function useToday(): CalendarDate {
  const { clock } = useWorkspace().device;
  const { timeZone } = useOrganisation();
  return useSyncExternalStore(everyHalfMinute, () => dateIn(clock.now(), timeZone));
}
