import { assetsByTag, byName, byPlate, recordLabel, unitName, type Reader, type Records, type Target } from '@fmm/core';
import { useMemo, useState } from 'react';
import type { Option } from '../../types/look';
import { useRecords } from '../useRecords';

const IN_ORDER: { [Type in Target]: (db: Reader) => readonly Records[Type][] } = {
  asset: (db) => assetsByTag(db.all('asset')).filter(({ status }) => status !== 'disposed'),
  equipment: (db) => [...db.all('equipment')].sort(byName),
  vehicle: (db) => [...db.all('vehicle')].sort(byPlate),
};

/** The assets, machines or vehicles that an order can be linked to, as they stood when the form opened. */
export function useTargetOptions(type: Target): Option[] {
  const [db] = useState(useRecords());
  return useMemo(
    () =>
      IN_ORDER[type](db).map(({ id, unitId }) => ({
        value: id,
        label: recordLabel(db, type, id) ?? '',
        detail: unitName(db, unitId),
      })),
    [db, type],
  );
}
