export type DecimalMark = '.' | ',';

export const decimalMarkOf = (locale?: string): DecimalMark => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.');

/**
 * Turns a number as a person typed it into plain digits with a point, or null if it isn't one.
 * The other mark is a thousands separator only between full groups: "27,83" is never 2783.
 */
export function parseTypedNumber(typed: string, mark: DecimalMark): string | null {
  const other = mark === '.' ? ',' : '.';
  const grouped = new RegExp(`^-?[1-9]\\d{0,2}([${other}\\s'’]\\d{3})+([${mark}]\\d*)?$`);
  const text = typed.trim();
  const digits = grouped.test(text) ? text.replace(new RegExp(`[${other}\\s'’]`, 'g'), '') : text;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits) ? digits.replace(',', '.').replace(/\.$/, '') : null;
}

export const asTypedNumber = (decimal: string | number, mark: DecimalMark): string =>
  String(decimal).replace('.', mark);
