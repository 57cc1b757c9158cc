import { isStrandedScan, scansAnew, t, type QueuedOp } from '@fmm/core';
import type { Action } from '../../types/look';
import { useAttention } from '../sync/useAttention';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

/** The button that puts scans into a count of their unit, when theirs was closed or deleted before they arrived. */
export function useStrandedScans(entries: readonly QueuedOp[]): Action | false {
  const db = useRecords();
  const { allows, perform } = useChanges();
  const { discard } = useAttention();
  const stranded = entries.filter(isStrandedScan);
  const [start, ...scans] = scansAnew(
    db,
    stranded.map(({ op }) => op),
  );
  if (!start || !allows(start)) return false;
  const onPress = async () => {
    if (await perform(t('Scans counted'), start, ...scans)) await discard(...stranded.map(({ key }) => key));
  };
  return { label: t('Put into a count'), icon: 'barcode-outline', kind: 'primary', onPress };
}
