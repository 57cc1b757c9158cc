import { commands, type Command } from '@fmm/core';
import type { FastifySchema } from 'fastify';
import { isSchema, type Schema } from 'yup';
import { version } from '../../../package.json';
import { opSchema } from '../sync/incoming-ops';
import { jsonSchemaOf, ref, type JsonSchema } from './json-schema';
import { having, named, text } from './shapes';

export interface DescribedRoute {
  method: string;
  url: string;
  schema: FastifySchema;
}

const ERROR = named('Error', having({ error: having({ code: text, message: text }) }));

const asJson = (schema: JsonSchema) => ({ 'application/json': { schema } });

const LANGUAGE = {
  name: 'Accept-Language',
  in: 'header',
  description: 'The language of each message, reason and notice in the reply. Without it they are in English.',
  schema: { type: 'string', examples: ['pt-BR', 'es'] },
};

/** One schema for each op that some role may send, under a name such as `asset.move`. */
function opSchemas(): Record<string, JsonSchema> {
  const sendable = Object.entries<Command>({ ...commands }).filter(([, { roles }]) => roles.length > 0);
  return Object.fromEntries(
    sendable.map(([name, { act, roles, payload }]) => {
      const [entity, op] = name.split(' ');
      const details = jsonSchemaOf(payload);
      const schema = {
        description: `To ${act}. Roles: ${roles.join(', ')}.`,
        allOf: [ref('Envelope')],
        properties: { entity: { const: entity }, op: { const: op }, payload: details },
        ...(details.required && { required: ['payload'] }),
      };
      return [`${entity}.${op}`, schema];
    }),
  );
}

const parametersIn = (place: 'path' | 'query', { properties = {}, required = [] }: JsonSchema = {}) =>
  Object.entries(properties).map(([name, schema]) => ({ name, in: place, required: required.includes(name), schema }));

function operationFor({ summary, description, access, reply, ...parts }: FastifySchema) {
  const [path, query, json, form] = [parts.params, parts.querystring, parts.body, parts.form].map((part) =>
    isSchema(part) ? jsonSchemaOf(part as Schema) : undefined,
  );
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const multipart = form && {
    'multipart/form-data': { schema: { ...form, properties: { ...form.properties, file }, required: ['file'] } },
  };
  const content = json ? asJson(json) : multipart;
  return {
    summary,
    description,
    ...(access === 'anyone' && { security: [] }),
    parameters: [
      ...parametersIn('path', path),
      ...parametersIn('query', query),
      { $ref: '#/components/parameters/language' },
    ],
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      200: { description: 'Done', content: typeof reply === 'string' ? { [reply]: {} } : asJson(reply) },
      default: { description: 'Refused or failed. The message is fit to show.', content: asJson(ERROR) },
    },
  };
}

/** A copy in which each `named` schema is a reference. The schemas themselves go into `found`. */
function withReferences(value: unknown, found: Record<string, unknown>): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map((each) => withReferences(each, found));
  const { $id: name, ...rest } = value as JsonSchema;
  const copy = Object.fromEntries(Object.entries(rest).map(([key, each]) => [key, withReferences(each, found)]));
  if (typeof name !== 'string') return copy;
  found[name] = copy;
  return ref(name);
}

export function openApiDocument(routes: DescribedRoute[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const { method, url, schema } of routes)
    (paths[url.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationFor(schema);
  const ops = opSchemas();
  const schemas = { Envelope: jsonSchemaOf(opSchema), Op: { oneOf: Object.keys(ops).map(ref) }, ...ops };
  return {
    openapi: '3.1.0',
    info: { title: 'Facility Maintenance Management', version },
    security: [{ session: [] }],
    paths: withReferences(paths, schemas),
    components: {
      parameters: { language: LANGUAGE },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas,
    },
  };
}
