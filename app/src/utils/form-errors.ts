import { problemsByField, t } from '@fmm/core';
import { getIn, setIn, type FormikErrors } from 'formik';
import type { AnySchema } from 'yup';

/** The first problem of each field, in the person's language. */
export const formErrors = <Values>(schema: AnySchema, values: unknown): FormikErrors<Values> =>
  problemsByField(schema, values).reduce<FormikErrors<Values>>(
    (errors, [path, problem]) => (getIn(errors, path) ? errors : setIn(errors, path, t(problem))),
    {},
  );
