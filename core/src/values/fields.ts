import { array, boolean, number, object, setLocale, string, type ISchema, type ObjectShape } from 'yup';
import { isCalendarDate, isInstant } from './dates';
import { ID_PATTERN } from './ids';

// Yup reads a message when a schema is built, so this comes before any schema.
setLocale({ mixed: { required: '${path} is required', notNull: '${path} is required' } });

// Each builder gives an optional field. Add `.required()`, or `.nullable()` if it can be cleared.

export const MAX_CENTS = 1e13;
export const LONG_TEXT = 5000;

// PostgreSQL refuses NUL, and half a surrogate pair can't be stored as UTF-8.
const UNSTORABLE = /\0|\p{Surrogate}/u;

/** What a test of our own checks, in the words of the OpenAPI description. */
const described = (jsonSchema: object) => ({ jsonSchema });

const anyText = (label: string) => string().label(label).typeError('${path} must be text');

export const text = (label: string, max = 120) =>
  anyText(label)
    .meta(described(Number.isFinite(max) ? { maxLength: max } : {}))
    .test('text', (value, { createError }) => {
      if (value == null) return true;
      if (value.length > max) return createError({ message: `${label} can have at most ${max} characters` });
      return !UNSTORABLE.test(value) || createError({ message: `${label} has a character that can't be stored` });
    });

/** Text that may be left out, but is never blank when it is given. */
export const filledText = (label: string, max = 120) =>
  text(label, max).test('filled', '${path} is required', (value) => value == null || value.trim() !== '');

export const id = (label: string) => anyText(label).matches(ID_PATTERN, '${path} must be a lower-case UUID');

export const date = (label: string) =>
  anyText(label)
    .meta(described({ format: 'date' }))
    .test('date', '${path} must be a real date', (value) => value == null || isCalendarDate(value));

/** An instant, or a calendar date where the person gave no time. */
export const dateOrInstant = (label: string) =>
  anyText(label)
    .meta(described({ anyOf: [{ format: 'date' }, { format: 'date-time' }] }))
    .test(
      'time',
      '${path} must be a real date or time',
      (value) => value == null || isCalendarDate(value) || isInstant(value),
    );

export const decimal = (label: string, min: number, max: number) =>
  number()
    .label(label)
    .typeError('${path} must be a number')
    .min(min, `${label} must be at least ${min}`)
    .max(max, `${label} can be at most ${max.toLocaleString('en')}`);

export const whole = (label: string, min: number, max: number) =>
  decimal(label, min, max).integer('${path} must be a whole number');

export const cents = (label: string, min = 0) =>
  number()
    .label(label)
    .typeError('${path} must be an amount')
    .integer('${path} must be in whole cents')
    .min(min, min === 1 ? '${path} must be more than zero' : "${path} can't be that low")
    .max(MAX_CENTS, '${path} is too large');

export const flag = (label: string) => boolean().label(label).typeError('${path} must be true or false');

export const choice = <T extends string>(label: string, options: readonly T[]) =>
  string<T>().label(label).typeError('${path} must be text').oneOf(options, '${path} must be one of: ${values}');

export const list = <T>(label: string, item: ISchema<T>, max: number) =>
  array(item)
    .label(label)
    .typeError('${path} must be a list')
    .max(max, `${label} can have at most ${max.toLocaleString('en')} entries`);

/** One pattern test over the list: a schema for each of ten thousand ids is ten times slower. */
export const ids = (label: string, max: number) =>
  array<object, string>()
    .label(label)
    .typeError('${path} must be a list')
    .max(max, `${label} can have at most ${max.toLocaleString('en')} entries`)
    .meta(described({ items: { type: 'string', pattern: ID_PATTERN.source } }))
    .test('ids', '${path} must be lower-case UUIDs', (values) =>
      (values ?? []).every((value: unknown) => typeof value === 'string' && ID_PATTERN.test(value)),
    );

export const shape = <S extends ObjectShape>(fields: S) =>
  object(fields)
    .meta(described({ additionalProperties: false }))
    .typeError('The details must be an object')
    .noUnknown("These can't be set here: ${unknown}");

export const nothing = () => shape({});
