import {
  endOfDay,
  machineOf,
  readingProblem,
  t,
  timeOnOldMeter,
  type CalendarDate,
  type Meter,
  type Reading,
} from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useOrganisation, useRecords } from '../useRecords';

interface JumpAnswer {
  confirmJump: boolean;
  /** Why the reading must not be saved, if the person backed out. */
  refusal?: string;
}

/** The day on which a new reading was taken, if not today, or the reading that is being corrected. */
type Place = CalendarDate | null | Reading;

/** Asks about a reading that is far above the last one, as most of those are slips of the thumb. */
export function useJumpQuestion(): (meter: Meter, value: number, place?: Place) => Promise<JumpAnswer> {
  const db = useRecords();
  const { clock } = useWorkspace().device;
  const { confirm } = useFeedback();
  const { timeZone } = useOrganisation();
  return async (meter, value, place) => {
    const now = clock.now();
    const own = typeof place === 'string' ? undefined : place;
    const at =
      typeof place === 'string'
        ? (timeOnOldMeter(machineOf(db, meter), place, value, timeZone) ?? endOfDay(place, timeZone))
        : (own?.readAt ?? now);
    const problem = readingProblem(db, meter, value, at < now ? at : now, own?.id);
    if (problem?.kind !== 'jump') return { confirmJump: false };
    const message = t(problem.message);
    const confirmJump = await confirm({ title: t('Is this reading right?'), message, confirm: t('Confirm reading') });
    return confirmJump ? { confirmJump } : { confirmJump, refusal: message };
  };
}
