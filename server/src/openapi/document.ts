import { commands, type Command } from '@fmm/core';
import { version } from '../../../package.json';
import { opSchema } from '../sync/incoming-ops';
import { jsonSchemaOf, ref, type JsonSchema } from './json-schema';
import { REPLIES } from './replies';
import { describeRoutes, type DescribedRoute } from './route-table';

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

function operationFor({ summary, open, path, query, json, form, gives }: DescribedRoute) {
  const file = { type: 'string', contentMediaType: 'application/octet-stream' };
  const multipart = form && {
    'multipart/form-data': { schema: { ...form, properties: { ...form.properties, file }, required: ['file'] } },
  };
  const content = json ? asJson(json) : multipart;
  return {
    summary,
    ...(open && { security: [] }),
    parameters: [
      ...parametersIn('path', path),
      ...parametersIn('query', query),
      { $ref: '#/components/parameters/language' },
    ],
    ...(content && { requestBody: { required: true, content } }),
    responses: {
      200: { description: 'Done', content: gives.includes('/') ? { [gives]: {} } : asJson(ref(gives)) },
      default: { description: 'Refused or failed. The message is fit to show.', content: asJson(ref('Error')) },
    },
  };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [route, described] of Object.entries(describeRoutes())) {
    const [method, path] = route.split(' ') as [string, string];
    (paths[path] ??= {})[method.toLowerCase()] = operationFor(described);
  }
  const ops = opSchemas();
  return {
    openapi: '3.1.0',
    info: { title: 'Facility Maintenance Management', version },
    security: [{ session: [] }],
    paths,
    components: {
      parameters: { language: LANGUAGE },
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      schemas: { ...REPLIES, Envelope: jsonSchemaOf(opSchema), Op: { oneOf: Object.keys(ops).map(ref) }, ...ops },
    },
  };
}
