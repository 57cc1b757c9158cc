import type { Stamped } from '../../records/types';

/** A record's own fields, to be written again. */
export function withoutStamps<Record extends Stamped>(record: Record): Omit<Record, keyof Stamped> {
  const { id, orgId, version, createdAt, createdBy, updatedAt, deletedAt, statusMark, ...fields } = record;
  return fields;
}
