import type { TransferOnlooker } from '@fmm/core';
import { useMe, useOrganisation, useRoleMay } from '../useRecords';
import { useToday } from '../useToday';

export function useOnlooker(): TransferOnlooker {
  const { unitIds } = useMe();
  const receives = useRoleMay()('transfer receive');
  return { receivesFor: receives ? unitIds : null, today: useToday(), timeZone: useOrganisation().timeZone };
}
