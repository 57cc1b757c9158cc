import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { Schema } from 'yup';

export interface JsonSchema {
  type?: string | string[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  enum?: unknown[];
  [keyword: string]: unknown;
}

// The converter gives each object Yup's default, which strict checking never applies, and forgets null in a choice.
function corrected({ default: _, properties, items, type, ...schema }: JsonSchema): JsonSchema {
  const inner = Object.entries(properties ?? {}).map(([name, each]) => [name, corrected(each)]);
  return {
    ...(type?.length && { type }),
    ...schema,
    ...(schema.enum && type?.includes('null') && { enum: [...schema.enum, null] }),
    ...(properties && { properties: Object.fromEntries(inner) as JsonSchema['properties'] }),
    ...(items && { items: corrected(items) }),
  };
}

export const jsonSchemaOf = (schema: Schema): JsonSchema => corrected(convertSchema(schema) as JsonSchema);

export const ref = (name: string): JsonSchema => ({ $ref: `#/components/schemas/${name}` });
