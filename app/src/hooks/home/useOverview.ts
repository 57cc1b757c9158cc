import { countOf, holdsPeriod, recentMonths, recentStanding, summaryOnHome } from '@fmm/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useViewpoint } from '../agenda/useOutlooks';
import { useDeviceState } from '../sync/useDeviceState';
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

/** The morning's summary, and recent compliance. Each is undefined until this device has all that it needs. */
export function useOverview() {
  const db = useRecords();
  const viewpoint = useViewpoint();
  const painted = useAfterPaint();
  const ready = useDeviceState((state) => state.complete) && painted;
  const hasPlans = countOf(db, 'preventivePlan') > 0;
  const summary = useWhileInFront(
    useCallback(() => (ready ? summaryOnHome(db, viewpoint) : undefined), [ready, db, viewpoint]),
  );
  // The opening page has the summary's records, but not the ledger.
  const whole = useWholeCopy(!!summary && hasPlans) && ready && holdsPeriod(db, recentMonths(viewpoint.today));
  const standing = useWhileInFront(
    useCallback(() => (whole ? recentStanding(db, viewpoint) : undefined), [whole, db, viewpoint]),
  );
  return { summary, standing, awaitsStanding: hasPlans && !standing };
}
