import { seesUnit, unitList } from '@fmm/core';
import { useMemo } from 'react';
import type { Option } from '../types/look';
import { useRecords } from './useRecords';

/** Units to choose from: all that are open, or only those that this person works in. */
export function useUnitOptions(which: 'all' | 'own'): Option[] {
  const db = useRecords();
  const units = unitList(db);
  const { role, unitIds } = db.actor;
  return useMemo(
    () =>
      units
        .filter(({ archivedAt }) => !archivedAt)
        .filter(({ id }) => which === 'all' || seesUnit({ role, unitIds }, id))
        .map(({ id, name }) => ({ value: id, label: name })),
    [units, which, role, unitIds],
  );
}

/** With one unit to choose from, a form starts with it chosen. */
export const onlyUnit = (units: readonly Option[]): string | null => (units.length === 1 && units[0]?.value) || null;
