import { ENTITIES } from '@fmm/core';
import type { JsonSchema } from './json-schema';
import { having, instant, listOf, mapOf, named, text, whole } from './shapes';

export const RECORD = named('Record', {
  ...having({ id: text, orgId: text, version: whole, createdAt: instant, createdBy: text, updatedAt: instant }),
  description: "With the entity's own fields besides.",
});

export const byEntity = (item: JsonSchema): JsonSchema => ({
  ...mapOf(listOf(item)),
  propertyNames: { enum: ENTITIES },
});
