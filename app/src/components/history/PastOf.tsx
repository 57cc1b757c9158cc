import type { PastSubject } from '@fmm/core';
import type { ReactNode } from 'react';
import { PastContext } from '../../context/PastContext';
import { useLinkedPast, usePastOf } from '../../hooks/history/usePast';

/** Within it, `useRecords` also gives what the server has of this record's past. */
export function PastOf({ entity, id, children }: { entity: PastSubject; id: string; children: ReactNode }) {
  return <PastContext value={usePastOf(entity, id)}>{children}</PastContext>;
}

/** Within it, `useRecords` also gives these records, though they have left the device. */
export function LinkedPast({ ids, children }: { ids: readonly (string | null | undefined)[]; children: ReactNode }) {
  return <PastContext value={useLinkedPast(ids)}>{children}</PastContext>;
}
