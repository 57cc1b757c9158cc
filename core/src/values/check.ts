import { ObjectSchema, ValidationError, type AnyObjectSchema, type AnySchema } from 'yup';
import { coded, isMessage, type Message } from '../language/message';

/** Our schemas give Yup messages in place of text, and it hands them back as they are. Its own are English text. */
function messageOf({ errors: [error] }: ValidationError): Message {
  return isMessage(error)
    ? error
    : coded('field.invalid', 'This value is not accepted: {detail}', { detail: String(error).slice(0, 300) });
}

function failureOf(schema: AnySchema, value: unknown, abortEarly: boolean): ValidationError | undefined {
  try {
    schema.validateSync(value, { strict: true, disableStackTrace: true, abortEarly });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error;
  }
}

const MOST_SHAPES_KEPT = 64;
const shapesOf = new WeakMap<AnyObjectSchema, Map<string, AnyObjectSchema>>();

/** Yup takes as long over a field that is left out as over one that is given, and an edit gives one of twenty. */
function withoutAbsentFields(schema: AnyObjectSchema, value: object): AnyObjectSchema {
  const shapes = shapesOf.get(schema) ?? new Map<string, AnyObjectSchema>();
  const absent = Object.keys(schema.fields).filter((name) => !(name in value));
  const key = absent.join();
  let shape = shapes.get(key);
  if (!shape) {
    if (shapes.size >= MOST_SHAPES_KEPT) return schema;
    const isSkippable = (each: AnySchema) => each.deps.length === 0 && !failureOf(each, undefined, true);
    shape = schema.omit(absent.filter((name) => isSkippable(schema.fields[name] as AnySchema)));
    shapesOf.set(schema, shapes.set(key, shape));
  }
  return shape;
}

/** What is wrong with a value, or null. Nothing is cast. A field's test may not look at other fields: use `when`. */
export function problemWith(schema: AnySchema, value: unknown): Message | null {
  const isObject = schema instanceof ObjectSchema && typeof value === 'object' && value !== null;
  const failure = failureOf(isObject ? withoutAbsentFields(schema, value) : schema, value, true);
  return failure ? messageOf(failure) : null;
}

/** Everything that is wrong with a form's values, each under its field's path. */
export function problemsByField(schema: AnySchema, values: unknown): [path: string, problem: Message][] {
  const failure = failureOf(schema, values, false);
  return (failure?.inner.length === 0 ? [failure] : (failure?.inner ?? [])).map((each) => [
    each.path ?? '',
    messageOf(each),
  ]);
}
