import Big from 'big.js';
import { t } from '../language/translate';

/** Quantity × unit price in decimal arithmetic, rounded half away from zero. */
export const lineTotalCents = (qty: number, unitPriceCents: number): number =>
  new Big(qty).times(unitPriceCents).round(0, Big.roundHalfUp).toNumber();

export const toCents = (amount: string | number): number =>
  new Big(amount).times(100).round(0, Big.roundHalfUp).toNumber();

/** "1234.56", for files that other programs read. */
export const centsAsDecimal = (cents: number): string => new Big(cents).div(100).toFixed(2);

export function sumOf<T>(items: readonly T[], valueOf: (item: T) => number | null): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item) ?? 0;
  return sum;
}

/** A code that names no currency is written as it stands, where a real one is spelt out. */
export const unknownCurrencyDoubt = (currency: string | null | undefined): string | null =>
  currency &&
  new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'name' }).format(2).includes(currency)
    ? t('{currency} is not a known currency code. The euro is EUR, and the US dollar USD.', { currency })
    : null;
