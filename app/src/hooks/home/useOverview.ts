import {
  holdsPeriod,
  pressingCounts,
  recentCompliance,
  recentMonths,
  summaryOnHome,
  type Compliance,
  type SummaryLine,
} from '@fmm/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { askHistory } from '../../services/history';
import { useViewpoint } from '../agenda/useOutlooks';
import { useAsked } from '../history/useAsked';
import { useDeviceState } from '../sync/useDeviceState';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useWholeCopy } from '../sync/useWholeCopy';
import { useAfterPaint } from '../useAfterPaint';
import { useRecords } from '../useRecords';

/** Long enough for a frame to be painted, and for a burst of changes to count as one. */
const PAUSE_MS = 60;

/** Home lies under every screen, so what takes time is worked out only while it is in front, and after its paint. */
function useWhileInFront<Result>(workOut: () => Result | undefined): Result | undefined {
  const [result, setResult] = useState<Result>();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setResult(workOut()), PAUSE_MS);
      return () => clearTimeout(timer);
    }, [workOut]),
  );
  return result;
}

/** Undefined until this device has all that is current. The opening page has what it reads. */
export function useSummary(): SummaryLine[] | undefined {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const complete = useDeviceState((state) => state.complete);
  return useWhileInFront(
    useCallback(() => (complete ? summaryOnHome(db, viewpoint) : undefined), [complete, db, viewpoint]),
  );
}

interface RecentCompliance {
  compliance?: Compliance;
  /** Given when the server can't be asked. It reads the rest of this device's records. */
  workOutHere?: () => void;
}

/**
 * The opening page lacks the ledger, and reading the whole copy for it would cost what that page saves. So until
 * something else has read the copy, the server is asked. Nothing is unsent for so long, so it gives the same figures.
 */
export function useRecentCompliance(): RecentCompliance {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const period = recentMonths(viewpoint.today);
  const painted = useAfterPaint();
  const complete = useDeviceState((state) => state.complete);
  const [wantedHere, setWantedHere] = useState(false);
  const whole = useWholeCopy(wantedHere);
  const holds = whole && complete && holdsPeriod(db, period);
  const here = useWhileInFront(
    useCallback(() => (holds ? recentCompliance(db, viewpoint) : undefined), [holds, db, viewpoint]),
  );
  const asked = useAsked({
    // The count is there so that the question is asked again as overdue work gets done.
    key: ['recent compliance', period, pressingCounts(db, viewpoint).overdue],
    keepsLast: true,
    ask: () => askHistory('compliance', period),
    needed: painted && !whole,
  });
  const { offline } = useSyncStatus();
  const unanswered = !whole && !wantedHere && (offline || asked.state === 'failed');
  return { compliance: here ?? asked.answer, workOutHere: unanswered ? () => setWantedHere(true) : undefined };
}
