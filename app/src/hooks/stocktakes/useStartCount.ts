import { countIdFor, type Saved } from '@fmm/core';
import { useChanges } from '../useChanges';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

/** Starts a unit's count, or joins the one that is under way, and opens it. */
export function useStartCount(): (unitId: string) => Promise<Saved> {
  const db = useRecords();
  const nav = useNav();
  const { save } = useChanges();
  return async (unitId) => {
    const id = countIdFor(db, unitId);
    const result = await save(['stocktake create', id, { unitId, orJoin: true }]);
    if (result.saved) nav.navigate('Stocktake', { id });
    return result;
  };
}
