import { isEntity } from '../../records/entities';
import { nameIn } from '../../records/name-in';
import type { Entity, Source } from '../../records/types';
import type { Op } from '../protocol';

/** The record that a person would say a change is about: the order for a comment, the vehicle for a reading. */
export interface Subject {
  entity: Entity;
  id: string;
  /** Missing if the record is not at hand. */
  name?: string;
}

type Fields = Record<string, unknown>;

/** The fields that say what a record belongs to, the most telling first. */
const OWNERS: [field: string, entityOf: (fields: Fields) => unknown][] = [
  ['parentId', ({ parentType }) => parentType],
  ['targetId', ({ targetType }) => targetType],
  ['contractId', () => 'contract'],
  ['workOrderId', () => 'workOrder'],
  ['routeId', () => 'route'],
  ['vehicleId', () => 'vehicle'],
  ['equipmentId', () => 'equipment'],
  ['assetId', () => 'asset'],
  ['toUnitId', () => 'unit'],
  ['unitId', () => 'unit'],
];

function ownerIn(fields: Fields): Subject | undefined {
  for (const [field, entityOf] of OWNERS) {
    const [entity, id] = [String(entityOf(fields)), fields[field]];
    if (typeof id === 'string' && isEntity(entity)) return { entity, id };
  }
  return undefined;
}

export function subjectOf(source: Source, { entity, entityId: id, op, payload }: Op): Subject {
  const fields = source.get(entity, id) ?? (op === 'create' ? (payload as Fields) : {});
  // A file has a name, but nobody knows a photo by it.
  const name = entity === 'attachment' ? undefined : nameIn(fields);
  const owner = name ? undefined : ownerIn(fields);
  return owner ? { ...owner, name: nameIn(source.get(owner.entity, owner.id) ?? {}) } : { entity, id, name };
}
