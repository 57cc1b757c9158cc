import { findingsOf, totalsOf } from '@fmm/core';
import { useMemo } from 'react';
import { useRecords } from '../useRecords';

/** A count with its result as it stands. */
export function useCount(id: string) {
  const db = useRecords();
  return useMemo(() => {
    const count = db.get('stocktake', id);
    const findings = count ? findingsOf(db, count) : [];
    return { db, count, findings, totals: totalsOf(findings) };
  }, [db, id]);
}
