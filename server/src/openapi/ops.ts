import { commands, type Command } from '@fmm/core';
import fromSource from './from-source.json';
import { jsonSchemaOf, ref, type JsonSchema } from './json-schema';
import { recordName } from './records';

const comments: Partial<Record<string, { does: string; fields: Partial<Record<string, string>> }>> = fromSource.ops;
const types: Partial<Record<string, JsonSchema>> = fromSource.types;

function schemaOfOp(name: string, { roles, payload }: Command): JsonSchema {
  const [entity, op] = name.split(' ') as [string, string];
  const details = jsonSchemaOf(payload);
  // What these two set means the same as in the record, unless the command's comment says more.
  const stored = op === 'create' || op === 'update' ? types[recordName(entity)]?.properties : undefined;
  for (const [field, schema] of Object.entries(details.properties ?? {}))
    schema.description = comments[name]?.fields[field] ?? stored?.[field]?.description;
  return {
    title: name,
    description: `${comments[name]?.does ?? ''}\n\nRoles: ${roles.join(', ')}.`,
    allOf: [ref('Envelope')],
    properties: { entity: { const: entity }, op: { const: op }, payload: details },
    ...(details.required && { required: ['payload'] }),
  };
}

/** One schema for each op that some role may send, under a name such as `asset.move`. */
export const opSchemas = (): Record<string, JsonSchema> =>
  Object.fromEntries(
    Object.entries<Command>({ ...commands })
      .filter(([, { roles }]) => roles.length > 0)
      .map(([name, command]) => [name.replace(' ', '.'), schemaOfOp(name, command)]),
  );
