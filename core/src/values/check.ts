import { ValidationError, type AnySchema } from 'yup';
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

/** What is wrong with a value, or null. Nothing is cast. */
export function problemWith(schema: AnySchema, value: unknown): Message | null {
  const failure = failureOf(schema, value, true);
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
