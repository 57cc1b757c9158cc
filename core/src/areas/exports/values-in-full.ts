import { decimalMark, monthName, weekdayName } from '../../language/formats';
import { isMessage, type Params } from '../../language/message';
import { retold, t } from '../../language/translate';
import { ID_PATTERN } from '../../values/ids';
import { centsAsDecimal } from '../../values/money';
import { asTypedNumber } from '../../values/typed-numbers';
import { choiceLabel } from '../describing/describe';
import type { MonthlyOn } from '../preventive/model';
import { monthlyOnText } from '../preventive/plan-wording';
import { AS_CHECKLIST, type WrittenStep } from './cell-spellings';
import { exportHeading, isExported } from './workbook-headings';

/** The name of the record with this id, if it has one. */
export type NameOf = (id: string) => string | undefined;

type Fields = Record<string, unknown>;

export const holdsIds = (field: string): boolean => /(Ids?|By)$/.test(field) && field !== 'returnBy';

/** Adds the ids that a field's value points to, at any depth. */
export function collectIds(field: string, value: unknown, ids: Set<string>): void {
  if (typeof value === 'string') {
    if (ID_PATTERN.test(value) && holdsIds(field)) ids.add(value);
  } else if (Array.isArray(value)) for (const each of value) collectIds(field, each, ids);
  else if (value && typeof value === 'object') for (const name in value) collectIds(name, (value as Fields)[name], ids);
}

/** A field's value, in the language being spoken if the system wrote it. */
export function retoldField(fields: Fields, field: string): unknown {
  const value = fields[field];
  return typeof value === 'string'
    ? retold(value, fields[`${field}Code`] as string, fields[`${field}Params`] as Params)
    : value;
}

function numberInFull(field: string, value: number): string {
  if (/^(weekdays?|workingDays|scheduleDays)$/.test(field)) return weekdayName(value);
  if (field === 'seasonMonths') return monthName(value);
  return asTypedNumber(field.endsWith('Cents') ? centsAsDecimal(value) : value, decimalMark());
}

function fieldsInFull(fields: Fields, nameOf: NameOf): string {
  const names = Object.keys(fields);
  const said = names.flatMap((name) => {
    const text = isExported(name, names) && valueInFull(name, retoldField(fields, name), nameOf);
    return text ? `${exportHeading(name)}: ${text}` : [];
  });
  return said.join('; ');
}

/** Unlike `valueLabel`, it leaves nothing out: a list is whole, and an id stays beside its name. */
export function valueInFull(field: string, value: unknown, nameOf: NameOf): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? t('yes') : t('no');
  if (typeof value === 'number') return numberInFull(field, value);
  if (typeof value === 'string') {
    const name = holdsIds(field) && nameOf(value);
    return name ? `${name} [${value}]` : choiceLabel(field, value);
  }
  if (Array.isArray(value)) {
    if (field === 'checklist') return AS_CHECKLIST.write(value as WrittenStep[]) as string;
    return value.map((each) => valueInFull(field, each, nameOf)).join(typeof value[0] === 'number' ? ', ' : '\n');
  }
  if (field === 'extra')
    return Object.entries(value)
      .map(([name, text]) => `${name}: ${text ?? ''}`)
      .join('\n');
  if (field === 'monthlyOn') return monthlyOnText(value as MonthlyOn);
  return isMessage(value) ? t(value) : fieldsInFull(value as Fields, nameOf);
}
