import { array, boolean, number, object, setLocale, string, type ISchema, type ObjectShape } from 'yup';
import { coded, type Message } from '../language/message';
import { isCalendarDate, isInstant } from './dates';
import { ID_PATTERN } from './ids';

/** A field's label as a message. Extraction finds the labels that are given to the builders below. */
export const labelOf = (label: string): Message => ({ code: label, text: label });

/** A message for Yup that names the field which failed. */
export const about =
  (message: (label: Message) => Message) =>
  ({ label, path }: { label?: string; path: string }): Message =>
    message(labelOf(label ?? path));

const REQUIRED = about((label) => coded('field.required', '{label} is required', { label }));
const NOT_TEXT = about((label) => coded('field.notText', '{label} must be text', { label }));
const NOT_A_LIST = about((label) => coded('field.notList', '{label} must be a list', { label }));
const tooMany = (max: number) =>
  about((label) => coded('field.tooMany', '{label} can have at most {max, number} entries', { label, max }));

// Yup reads a message when a schema is built, so this comes before any schema.
setLocale({ mixed: { required: REQUIRED, notNull: REQUIRED, defined: REQUIRED } });

// Each builder gives an optional field. Add `.required()`, or `.nullable()` if it can be cleared.

export const MAX_CENTS = 1e13;
export const LONG_TEXT = 5000;

// PostgreSQL refuses NUL, and half a surrogate pair can't be stored as UTF-8.
const UNSTORABLE = /\0|\p{Surrogate}/u;

/** What a test of our own checks, in the words of the OpenAPI description. */
const described = (jsonSchema: object) => ({ jsonSchema });

const anyText = (label: string) => string().label(label).typeError(NOT_TEXT);

export const text = (label: string, max = 120) =>
  anyText(label)
    .meta(described(Number.isFinite(max) ? { maxLength: max } : {}))
    .test('text', (value, { createError }) => {
      if (value == null) return true;
      if (value.length > max)
        return createError({
          message: about((label) =>
            coded('field.tooLong', '{label} can have at most {max} characters', { label, max }),
          ),
        });
      return (
        !UNSTORABLE.test(value) ||
        createError({
          message: about((label) =>
            coded('field.unstorable', "{label} has a character that can't be stored", { label }),
          ),
        })
      );
    });

/** Text that may be left out, but is never blank when it is given. */
export const filledText = (label: string, max = 120) =>
  text(label, max).test('filled', REQUIRED, (value) => value == null || value.trim() !== '');

export const id = (label: string) =>
  anyText(label).matches(
    ID_PATTERN,
    about((label) => coded('field.notId', '{label} must be a lower-case UUID', { label })),
  );

export const date = (label: string) =>
  anyText(label)
    .meta(described({ format: 'date' }))
    .test(
      'date',
      about((label) => coded('field.notDate', '{label} must be a real date', { label })),
      (value) => value == null || isCalendarDate(value),
    );

/** An instant, or a calendar date where the person gave no time. */
export const dateOrInstant = (label: string) =>
  anyText(label)
    .meta(described({ anyOf: [{ format: 'date' }, { format: 'date-time' }] }))
    .test(
      'time',
      about((label) => coded('field.notTime', '{label} must be a real date or time', { label })),
      (value) => value == null || isCalendarDate(value) || isInstant(value),
    );

export const decimal = (label: string, min: number, max: number) =>
  number()
    .label(label)
    .typeError(about((label) => coded('field.notNumber', '{label} must be a number', { label })))
    .min(
      min,
      about((label) => coded('field.tooLow', '{label} must be at least {min, number}', { label, min })),
    )
    .max(
      max,
      about((label) => coded('field.tooHigh', '{label} can be at most {max, number}', { label, max })),
    );

export const whole = (label: string, min: number, max: number) =>
  decimal(label, min, max).integer(
    about((label) => coded('field.notWhole', '{label} must be a whole number', { label })),
  );

export const cents = (label: string, min = 0) =>
  number()
    .label(label)
    .typeError(about((label) => coded('field.notAmount', '{label} must be an amount', { label })))
    .integer(about((label) => coded('field.notCents', '{label} must be in whole cents', { label })))
    .min(
      min,
      min === 1
        ? about((label) => coded('field.notPositive', '{label} must be more than zero', { label }))
        : about((label) => coded('field.amountTooLow', "{label} can't be that low", { label })),
    )
    .max(
      MAX_CENTS,
      about((label) => coded('field.amountTooHigh', '{label} is too large', { label })),
    );

export const flag = (label: string) =>
  boolean()
    .label(label)
    .typeError(about((label) => coded('field.notFlag', '{label} must be true or false', { label })));

export const choice = <T extends string>(label: string, options: readonly T[]) =>
  string<T>()
    .label(label)
    .typeError(NOT_TEXT)
    .oneOf(
      options,
      about((label) =>
        coded('field.notChoice', '{label} must be one of: {options}', { label, options: options.join(', ') }),
      ),
    );

export const list = <T>(label: string, item: ISchema<T>, max: number) =>
  array(item).label(label).typeError(NOT_A_LIST).max(max, tooMany(max));

/** One pattern test over the list: a schema for each of ten thousand ids is ten times slower. */
export const ids = (label: string, max: number) =>
  array<object, string>()
    .label(label)
    .typeError(NOT_A_LIST)
    .max(max, tooMany(max))
    .meta(described({ items: { type: 'string', pattern: ID_PATTERN.source } }))
    .test(
      'ids',
      about((label) => coded('field.notIds', '{label} must be lower-case UUIDs', { label })),
      (values) => (values ?? []).every((value: unknown) => typeof value === 'string' && ID_PATTERN.test(value)),
    );

export const shape = <S extends ObjectShape>(fields: S) =>
  object(fields)
    .meta(described({ additionalProperties: false }))
    .typeError(coded('field.notObject', 'The details must be an object'))
    .noUnknown(({ unknown }: { unknown: string }) =>
      coded('field.unknown', "These can't be set here: {names}", { names: unknown.slice(0, 300) }),
    );

export const nothing = () => shape({});
