import { centsAsDecimal } from '../values/money';
import { ID_PATTERN } from '../values/ids';
import { capitalised } from '../values/text';
import { ENTITIES, entityTitle } from './entities';
import type { AnyRecord, Entity, Reader } from './types';

/** The code and name among a record's fields, if it has either. */
export function nameIn(fields: Record<string, unknown>): string | undefined {
  const { tag, number, plate, name, title, displayName, supplierName, fileName, email } = fields;
  const code = tag ?? plate ?? (typeof number === 'number' ? `#${number}` : number);
  return (
    [code, name ?? title ?? displayName ?? supplierName ?? fileName ?? email].filter(Boolean).join(' ') || undefined
  );
}

/** A record in a few words: "00123 Office chair", "#12 Leaking tap". */
export function recordLabel(db: Reader, entity: Entity, id: string): string | undefined {
  const record = db.get(entity, id) as AnyRecord | undefined;
  return record && (nameIn(record) ?? entityTitle(entity));
}

/** "toUnitId" becomes "To unit". */
export function fieldLabel(field: string): string {
  const words = field
    .replace(/Ids$/, 's')
    .replace(/(Id|Cents)$/, '')
    .replace(/[A-Z]/g, ' $&')
    .toLowerCase();
  return capitalised(words);
}

const MOST_LISTED = 20;

/** Any field's value as a person would read it, with names in place of ids. */
export function valueLabel(db: Reader, field: string, value: unknown): string {
  if (value === null || value === undefined || value === '') return 'none';
  if (Array.isArray(value)) {
    const listed =
      value
        .slice(0, MOST_LISTED)
        .map((each) => valueLabel(db, field, each))
        .join('; ') || 'none';
    return value.length > MOST_LISTED ? `${listed} and ${value.length - MOST_LISTED} more` : listed;
  }
  if (typeof value === 'object') {
    return Object.entries(value)
      .map(([name, each]) => `${fieldLabel(name)} ${valueLabel(db, name, each)}`)
      .join(', ');
  }
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value === 'number') return field.endsWith('Cents') ? centsAsDecimal(value) : String(value);
  const text = String(value);
  if (!ID_PATTERN.test(text)) return /^(status|from|to)$/.test(field) ? text.replaceAll('_', ' ') : text;
  const entity = ENTITIES.find((each) => db.get(each, text));
  return (entity && recordLabel(db, entity, text)) ?? 'a record that is not on this device';
}
