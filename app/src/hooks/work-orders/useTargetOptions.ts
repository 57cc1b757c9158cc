import {
  equipmentByName,
  keptAssets,
  recordLabel,
  unitName,
  vehiclesByPlate,
  type Reader,
  type Records,
  type Target,
} from '@fmm/core';
import { useMemo, useState } from 'react';
import type { Option } from '../../types/look';
import { useRecords } from '../useRecords';

const IN_ORDER: { [Type in Target]: (db: Reader) => readonly Records[Type][] } = {
  asset: keptAssets,
  equipment: equipmentByName,
  vehicle: vehiclesByPlate,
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
