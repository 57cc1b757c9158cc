import { ENTITIES, type Entity } from '@fmm/core';
import { ref, type JsonSchema } from './json-schema';
import { having, listOf, meaning, named, typed } from './shapes';

export const RECORD = named('Record', meaning(typed('Stamped'), "With the entity's own fields besides."));

/** The name of an entity's schema: `WorkOrder` for `workOrder`. */
export const recordName = (entity: string): string => entity.charAt(0).toUpperCase() + entity.slice(1);

export const byEntity = (item: (entity: Entity) => JsonSchema): JsonSchema =>
  having({}, Object.fromEntries(ENTITIES.map((entity) => [entity, listOf(item(entity))])));

export const RECORDS = named(
  'Records',
  byEntity((entity) => ref(recordName(entity))),
);
