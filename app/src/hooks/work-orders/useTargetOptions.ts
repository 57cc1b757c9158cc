import { byLabel, recordLabel, unitName, type Records, type Target } from '@fmm/core';
import { useMemo, useState } from 'react';
import type { Option } from '../../types/look';
import { useRecords } from '../useRecords';

const isDisposed = (target: Records[Target]): boolean => 'status' in target && target.status === 'disposed';

/** The assets, machines or vehicles that an order can be linked to, as they stood when the form opened. */
export function useTargetOptions(type: Target): Option[] {
  const [db] = useState(useRecords());
  return useMemo(
    () =>
      db
        .all(type)
        .filter((target) => !isDisposed(target))
        .map((target) => ({
          value: target.id,
          label: recordLabel(db, type, target.id) ?? '',
          detail: unitName(db, target.unitId),
        }))
        .sort(byLabel),
    [db, type],
  );
}
