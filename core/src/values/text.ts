const PLAIN_ASCII = /^[ -~]*$/;

/** Text without case or accents, for searching and matching. */
export const foldText = (text: string): string =>
  (PLAIN_ASCII.test(text) ? text : text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')).toLowerCase();

const ZERO = 48;
const isDigit = (code: number): boolean => code >= ZERO && code <= ZERO + 9;

/**
 * A key that sorts "Room 2" before "Room 10": each number loses its leading zeros and is led by its length.
 * A collator, or a regular expression, takes several times as long over a whole register.
 */
export function naturalKey(text: string): string {
  const folded = foldText(text);
  let key = '';
  let copied = 0;
  for (let at = 0; at < folded.length; at++) {
    if (!isDigit(folded.charCodeAt(at))) continue;
    key += folded.slice(copied, at);
    while (folded.charCodeAt(at) === ZERO) at++;
    copied = at;
    while (isDigit(folded.charCodeAt(at))) at++;
    key += String.fromCharCode(ZERO, ZERO + at - copied);
  }
  return key + folded.slice(copied);
}

// A sort asks for each text's key many times over.
const MOST_KEYS_KEPT = 5000;
const recentKeys = new Map<string, string>();

function keyOf(text: string): string {
  let key = recentKeys.get(text);
  if (key === undefined) {
    if (recentKeys.size === MOST_KEYS_KEPT) recentKeys.clear();
    recentKeys.set(text, (key = naturalKey(text)));
  }
  return key;
}

/** Orders as a person would: "Room 2" before "Room 10", whatever the case and accents. */
export const compareText = (a: string, b: string): number => compareKeys(keyOf(a), keyOf(b));

/** Orders dates, instants and ids. */
export const compareKeys = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const byName = (a: { name: string }, b: { name: string }): number => compareText(a.name, b.name);
export const byLabel = (a: { label: string }, b: { label: string }): number => compareText(a.label, b.label);
export const byTitle = (a: { title: string }, b: { title: string }): number => compareText(a.title, b.title);

export const capitalised = (words: string): string => words.charAt(0).toUpperCase() + words.slice(1);
