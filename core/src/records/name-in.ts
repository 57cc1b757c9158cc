import type { Params } from '../language/message';
import { retold } from '../language/translate';

/** The code and name among a record's fields, if it has either. */
export function nameIn(fields: Record<string, unknown>): string | undefined {
  const { tag, number, plate, name, displayName, supplierName, fileName, email } = fields;
  const title =
    typeof fields.title === 'string'
      ? retold(fields.title, fields.titleCode as string | null, fields.titleParams as Params | null)
      : undefined;
  const code = tag ?? plate ?? (typeof number === 'number' ? `#${number}` : number);
  return (
    [code, name ?? title ?? displayName ?? supplierName ?? fileName ?? email].filter(Boolean).join(' ') || undefined
  );
}
