import { countIdFor, findingsOf, totalsOf } from '@fmm/core';
import { useMemo, useState } from 'react';
import { useRecords } from '../useRecords';

/** A count with its result as it stands. If it goes while it is shown, its unit's open count takes its place. */
export function useCount(id: string) {
  const db = useRecords();
  const [unitId] = useState(db.get('stocktake', id)?.unitId);
  return useMemo(() => {
    const count = db.get('stocktake', id) ?? db.get('stocktake', unitId && countIdFor(db, unitId));
    const findings = count ? findingsOf(db, count) : [];
    return { db, count, findings, totals: totalsOf(findings) };
  }, [db, id, unitId]);
}
