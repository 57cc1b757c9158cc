import { Ajv2020 } from 'ajv/dist/2020';
import type { JsonSchema } from '../openapi/json-schema';
import { startStandIn } from '../stand-in/stand-in';

type Content = Record<string, { schema?: JsonSchema } | undefined>;

interface Operation {
  parameters: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: { 200: { content: Content } };
}

interface Description {
  paths: Record<string, Record<string, Operation>>;
}

export const descriptionOf = async ({ url }: { url: string }): Promise<Description> =>
  (await (await fetch(`${url}/openapi.json`)).json()) as Description;

/** For tests that are made from the description, before their own server has started. */
export async function servedDescription(): Promise<Description> {
  const server = await startStandIn();
  try {
    return await descriptionOf(server);
  } finally {
    await server.stop();
  }
}

/** Gives what is wrong with a value by one of the description's schemas, or null. */
export function faultFinder(description: Description): (schema: JsonSchema, value: unknown) => string | null {
  const ajv = new Ajv2020({ strict: false, validateFormats: false }).addSchema(description, 'api');
  return ({ $ref }, value) => (ajv.validate(`api${String($ref)}`, value) ? null : ajv.errorsText());
}

function parametersIn(place: string, { parameters }: Operation): JsonSchema | undefined {
  const here = parameters.filter((each) => each.in === place);
  if (here.length === 0) return undefined;
  return {
    type: 'object',
    properties: Object.fromEntries(here.map(({ name, schema }) => [name, schema])),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

const partsOf = (operation: Operation) => ({
  path: parametersIn('path', operation),
  query: parametersIn('query', operation),
  json: operation.requestBody?.content['application/json']?.schema,
  form: operation.requestBody?.content['multipart/form-data']?.schema,
  reply: operation.responses[200].content['application/json']?.schema,
});

/** The schemas of what each route takes and answers, under names such as `GET /sync`. */
export const routesIn = ({ paths }: Description): [string, ReturnType<typeof partsOf>][] =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]): [string, ReturnType<typeof partsOf>] => [
      `${method.toUpperCase()} ${path}`,
      partsOf(operation),
    ]),
  );
