import {
  activeContracts,
  byLabel,
  canDoPlanWork,
  everyUser,
  machineName,
  plannableMachines,
  ROLE_NAMES,
  t,
  unitName,
  type PlanTarget,
} from '@fmm/core';
import { useMemo } from 'react';
import type { Option } from '../../types/look';
import { dotted } from '../../utils/lists';
import { useRecords } from '../useRecords';

/** The machines that can be given a plan: those of one kind, or of both. */
export function useMachineOptions(kind?: PlanTarget): Option[] {
  const db = useRecords();
  return useMemo(
    () =>
      plannableMachines(db, kind)
        .map((machine) => ({
          value: machine.id,
          label: machineName(machine),
          detail: dotted(unitName(db, machine.unitId), 'assetId' in machine && db.get('asset', machine.assetId)?.tag),
        }))
        .sort(byLabel),
    [db, kind],
  );
}

/** Who can be given work: in one unit, or anywhere. */
export function useWorkerOptions(unitId?: string): Option[] {
  return everyUser(useRecords())
    .filter((user) => canDoPlanWork(user, unitId))
    .map(({ id, displayName, role }) => ({ value: id, label: displayName, detail: t(ROLE_NAMES[role]) }));
}

export function useContractOptions(chosenId: string | null): Option[] {
  return activeContracts(useRecords(), chosenId).map(({ id, supplierName, number }) => ({
    value: id,
    label: dotted(supplierName, number),
  }));
}
