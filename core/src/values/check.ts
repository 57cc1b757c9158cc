import { ValidationError, type AnySchema } from 'yup';

/** What is wrong with a value, in words for a person, or null. Nothing is cast. */
export function problemWith(schema: AnySchema, value: unknown): string | null {
  try {
    schema.validateSync(value, { strict: true, disableStackTrace: true });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.message;
  }
}
