import { everyCustodian } from '@fmm/core';
import { useMemo } from 'react';
import type { Option } from '../../types/look';
import { useRecords } from '../useRecords';

/** The custodians who have not been retired. */
export function useCustodianOptions(): Option[] {
  const custodians = everyCustodian(useRecords());
  return useMemo(
    () =>
      custodians
        .filter(({ retiredAt }) => !retiredAt)
        .map(({ id, name, reference }) => ({ value: id, label: name, detail: reference ?? undefined })),
    [custodians],
  );
}
