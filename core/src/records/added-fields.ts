import { rulesOf } from './entities';
import type { AnyRecord, Entity } from './types';

const WITH_STATUS_OP: readonly Entity[] = ['asset', 'workOrder', 'contract', 'budget', 'routeRun'];

export const hasStatusMark = (entity: Entity): boolean => WITH_STATUS_OP.includes(entity);

/** Gives records that were just read from storage the fields that they were stored without. It changes them in place. */
export function fillAddedFields(entity: Entity, records: readonly AnyRecord[]): void {
  if (hasStatusMark(entity)) for (const record of records) record.statusMark ??= null;
  for (const [field, value] of Object.entries(rulesOf(entity).added ?? {})) {
    for (const record of records) record[field] ??= value;
  }
}
