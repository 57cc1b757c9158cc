import { ArraySchema, ObjectSchema, ValidationError, type AnySchema, type TestContext } from 'yup';

type Test = NonNullable<AnySchema['tests'][number]['OPTIONS']>;

const testsBySchema = new WeakMap<AnySchema, Test[]>();

function testsOf(schema: AnySchema): Test[] {
  let tests = testsBySchema.get(schema);
  if (!tests) {
    // Yup keeps the tests of type, presence and `oneOf` apart from the others.
    const builtIn = Object.values(schema['internalTests']) as (AnySchema['tests'][number] | undefined)[];
    tests = [...builtIn, ...schema.tests].flatMap((test) => test?.OPTIONS ?? []);
    testsBySchema.set(schema, tests);
  }
  return tests;
}

const asItIs = <T>(value: T): T => value;
const fail = () => false;

/** Runs the schema's own tests, without the paths and messages that Yup prepares for each in case it fails. */
function passes(given: AnySchema, value: unknown, parent: unknown): boolean {
  const schema = given.resolve({ value, parent });
  const context = { schema, parent, resolve: asItIs, createError: fail } as unknown as TestContext;
  for (const { test, skipAbsent } of testsOf(schema)) {
    if (!(skipAbsent && value == null) && test.call(context, value, context) !== true) return false;
  }
  if (value == null) return true;
  if (schema instanceof ObjectSchema) {
    for (const name in schema.fields) {
      if (!passes(schema.fields[name] as AnySchema, (value as Record<string, unknown>)[name], value)) return false;
    }
  }
  const item = schema instanceof ArraySchema && (schema.innerType as AnySchema | undefined);
  return !item || Array.from(value as unknown[]).every((each) => passes(item, each, value));
}

/** What is wrong with a value, in words for a person, or null. Nothing is cast. */
export function problemWith(schema: AnySchema, value: unknown): string | null {
  if (passes(schema, value, undefined)) return null;
  try {
    schema.validateSync(value, { strict: true, disableStackTrace: true });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.message;
  }
}
