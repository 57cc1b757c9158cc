import type fromSource from './from-source.json';
import { ref, type JsonSchema } from './json-schema';

type Fields = Record<string, JsonSchema>;

export const text = { type: 'string' };
export const whole = { type: 'integer' };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };
export const anyObject = { type: 'object' };
export const instant = { type: 'string', format: 'date-time' };

export const orNull = (schema: JsonSchema): JsonSchema => ({ anyOf: [schema, { type: 'null' }] });
export const listOf = (items: JsonSchema): JsonSchema => ({ type: 'array', items });
export const mapOf = (values: JsonSchema): JsonSchema => ({ type: 'object', additionalProperties: values });

export const having = (always: Fields, sometimes: Fields = {}): JsonSchema => ({
  type: 'object',
  required: Object.keys(always),
  properties: { ...always, ...sometimes },
});

export const meaning = (schema: JsonSchema, description: string): JsonSchema => ({ ...schema, description });

/** The description lists it once, under this name, and refers to it wherever it is used. */
export const named = (name: string, schema: JsonSchema): JsonSchema => ({ $id: name, ...schema });

/** One of core's exported types, with its comments. `npm run reference` gathers those that are named in this way. */
export const typed = (name: keyof typeof fromSource.types): JsonSchema => ref(name);

export const NOTHING = named('Nothing', anyObject);
