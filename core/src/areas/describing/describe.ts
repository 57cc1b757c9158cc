import { decimalMark } from '../../language/formats';
import { isMessage } from '../../language/message';
import { t } from '../../language/translate';
import { ENTITIES } from '../../records/entities';
import { entityName } from '../../records/entity-names';
import { nameIn } from '../../records/name-in';
import type { AnyRecord, Entity, Reader } from '../../records/types';
import { ID_PATTERN } from '../../values/ids';
import { centsAsDecimal } from '../../values/money';
import { asTypedNumber } from '../../values/typed-numbers';
import { CHOICE_NAMES } from './choice-names';
import { FIELD_NAMES } from './field-names';

export const entityTitle = (entity: Entity): string => t(entityName(entity));

/** A record in a few words: "00123 Office chair", "#12 Leaking tap". */
export function recordLabel(db: Reader, entity: Entity, id: string): string | undefined {
  const record = db.get(entity, id) as AnyRecord | undefined;
  return record && (nameIn(record) ?? entityTitle(entity));
}

export const fieldLabel = (field: string): string => (FIELD_NAMES[field] ? t(FIELD_NAMES[field]) : field);

const MOST_LISTED = 20;

/** The fields that hold one of a few words of ours. */
const CHOICES =
  /(^|\.)(status|from|to|role|priority|type|kind|part|schedule|targetType|parentType|outcome|uploadState|cause|condition)$/;

/** One of our stored words in the language being spoken. Any other text stays as it is. */
export function choiceLabel(field: string, text: string): string {
  const name = CHOICES.test(field) && CHOICE_NAMES[text];
  return name ? t(name) : text;
}

function listLabel(db: Reader, field: string, values: readonly unknown[]): string {
  const listed = values
    .slice(0, MOST_LISTED)
    .map((each) => valueLabel(db, field, each))
    .join('; ');
  const more = values.length - MOST_LISTED;
  return more > 0 ? t('{listed} and {more, number} more', { listed, more }) : listed || t('none');
}

/** Any field's value as a person would read it, with names in place of ids. */
export function valueLabel(db: Reader, field: string, value: unknown): string {
  if (value === null || value === undefined || value === '') return t('none');
  if (Array.isArray(value)) return listLabel(db, field, value);
  if (field === 'extra')
    return listLabel(
      db,
      '',
      Object.entries(value).map(([name, text]) => `${name}: ${text || t('none')}`),
    );
  if (isMessage(value)) return t(value);
  if (typeof value === 'object') {
    return Object.entries(value)
      .flatMap(([name, each]) => (FIELD_NAMES[name] ? `${fieldLabel(name)} ${valueLabel(db, name, each)}` : []))
      .join(', ');
  }
  if (typeof value === 'boolean') return value ? t('yes') : t('no');
  if (typeof value === 'number')
    return asTypedNumber(field.endsWith('Cents') ? centsAsDecimal(value) : value, decimalMark());
  const text = String(value);
  if (!ID_PATTERN.test(text)) return choiceLabel(field, text);
  const entity = ENTITIES.find((each) => db.get(each, text));
  return (entity && recordLabel(db, entity, text)) ?? t('a record that is not on this device');
}
