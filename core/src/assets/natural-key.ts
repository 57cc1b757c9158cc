import { foldText } from '../values/text';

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
