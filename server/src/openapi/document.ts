import type { FastifySchema } from 'fastify';
import { isSchema, type Schema } from 'yup';
import { version } from '../../../package.json';
import { opSchema } from '../sync/incoming-ops';
import fromSource from './from-source.json';
import { jsonSchemaOf, ref, type JsonSchema } from './json-schema';
import { opSchemas } from './ops';
import { having, named, text } from './shapes';

export interface DescribedRoute {
  method: string;
  url: string;
  schema: FastifySchema;
}

const INTRODUCTION = [
  'Read records with `GET /sync`, and change them with the ops of `POST /sync/ops`. Each op has a schema such as `asset.move`, and each record one such as `Asset`.',
  'Dates are `YYYY-MM-DD`, times are ISO 8601 in UTC, money is whole cents, and ids are lower-case UUIDs that the sender makes. An unknown field in a payload is refused. Later releases may add fields to replies.',
  "Technicians and drivers see and act only in their own units. A record that the caller may not see is treated as one that doesn't exist. What is said of managers holds for administrators too.",
].join('\n\n');

const ERROR = named('Error', having({ error: having({ code: text, message: text }) }));

const asJson = (schema: JsonSchema) => ({ 'application/json': { schema } });

const LANGUAGE = {
  name: 'Accept-Language',
  in: 'header',
  description: 'The language of each message, reason and notice in the reply. Without it they are in English.',
  schema: { type: 'string', examples: ['pt-BR', 'es'] },
};

const parametersIn = (place: 'path' | 'query', { properties = {}, required = [] }: JsonSchema = {}) =>
  Object.entries(properties).map(([name, schema]) => ({ name, in: place, required: required.includes(name), schema }));

function whoMayCall(access: FastifySchema['access']): string {
  if (access === 'anyone') return 'It needs no token.';
  return access === 'session' ? 'For anyone who is signed in.' : `Roles: ${access.join(', ')}.`;
}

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
    description: [description, whoMayCall(access)].filter(Boolean).join('\n\n'),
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
  if (name in fromSource.types) throw new Error(`${name} is also the name of one of core's types`);
  found[name] = copy;
  return ref(name);
}

export function openApiDocument(routes: DescribedRoute[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const { method, url, schema } of routes)
    (paths[url.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationFor(schema);
  const ops = opSchemas();
  const schemas = {
    Envelope: jsonSchemaOf(opSchema),
    Op: { oneOf: Object.keys(ops).map(ref) },
    ...ops,
    ...fromSource.types,
  };
  return {
    openapi: '3.1.0',
    info: { title: 'Facility Maintenance Management', version, description: INTRODUCTION },
    security: [{ session: [] }],
    paths: withReferences(paths, schemas),
    components: {
      parameters: { language: LANGUAGE },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas,
    },
  };
}
