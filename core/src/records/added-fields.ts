import { rulesOf } from './entities';
import type { AnyRecord, Entity } from './types';

/** Gives records that were just read from storage the fields that they were stored without. It changes them in place. */
export function fillAddedFields(entity: Entity, records: readonly AnyRecord[]): void {
  for (const [field, value] of Object.entries(rulesOf(entity).added ?? {})) {
    for (const record of records) record[field] ??= value;
  }
}
