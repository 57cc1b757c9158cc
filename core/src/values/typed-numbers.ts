import { toCents } from './money';

export type DecimalMark = '.' | ',';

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

/** `money` is typed in whole units and held in cents. */
export type NumberKind = 'whole' | 'decimal' | 'money';

const THOUSANDS_ABROAD = { '.': /^-?[1-9]\d{0,2}\.\d{3}$/, ',': /^-?[1-9]\d{0,2},\d{3}$/ };

function valueOf(digits: string | null, kind: NumberKind): number {
  if (digits === null) return NaN;
  if (kind !== 'money') return Number(digits);
  // A third decimal is more likely a slip than something to round away in silence.
  return /\.\d\d0*[1-9]/.test(digits) ? NaN : toCents(digits);
}

/**
 * What a person may have meant, if the text can be read in two ways: "10.000" is ten on an English
 * device, but ten thousand to much of the world. Only values that suit the kind are given.
 */
export function possibleMeanings(typed: string, kind: NumberKind, mark: DecimalMark): number[] {
  const text = typed.trim();
  if (!THOUSANDS_ABROAD[mark].test(text)) return [];
  return [text.replace(mark, ''), text.replace(mark, '.')]
    .map((digits) => valueOf(digits, kind))
    .filter(kind === 'decimal' ? Number.isFinite : Number.isInteger);
}

/** Null when nothing is typed, and NaN while the text is no number or its meaning has to be asked. */
export function typedValue(typed: string, kind: NumberKind, mark: DecimalMark): number | null {
  if (typed.trim() === '') return null;
  return possibleMeanings(typed, kind, mark).length > 0 ? NaN : valueOf(parseTypedNumber(typed, mark), kind);
}
