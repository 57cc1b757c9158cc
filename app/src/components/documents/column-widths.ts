import { isNumeric, type Column } from '@fmm/core';
import { space } from '../../theme';

/** A little more than a digit of the table's type takes. */
const LETTER_WIDTH = 7.75;
/** A title is bold, and so wider. */
const BOLD_WIDTH = 1.15;
const WRAP_AT = 10;
/** Long text gets a wider column, so that it takes about this many lines. */
const FEW_LINES = 4;
const LONGEST_WORD = 20;
const LONGEST_LINE = 40;
/** Keeps columns of short figures about evenly spaced. */
const EVEN_SHARE = 12;

const longest = (texts: readonly string[]): number => texts.reduce((most, text) => Math.max(most, text.length), 0);
const wordsOf = (texts: readonly string[]): string[] => texts.flatMap((text) => text.split(' '));

/**
 * The least width of each column, and its share of any room that is left. Figures and dates stay on one line.
 * Words wrap beyond `WRAP_AT` letters, so that a table with many columns still fits a wide screen.
 */
export function columnWidths(
  columns: readonly Column[],
  lines: readonly (readonly string[])[],
  textScale: number,
): { width: number; flexGrow: number }[] {
  return columns.map((column, at) => {
    const texts = lines.map((line) => line[at] ?? '');
    const whole = longest(texts);
    const unbroken = isNumeric(column) || column.kind === 'date';
    // One letter is spare, as a short word may be all wide letters.
    const titleWord = longest(wordsOf([column.title])) * BOLD_WIDTH;
    const word = Math.min(Math.max(titleWord, unbroken ? 0 : longest(wordsOf(texts))) + 1, LONGEST_WORD);
    // A figure has a spare letter too, for its total in bold.
    const oneLine = isNumeric(column) ? whole + 1 : whole;
    const wrapped = Math.max(Math.min(whole, WRAP_AT), Math.min(whole / FEW_LINES, LONGEST_WORD));
    const least = Math.max(word, unbroken ? oneLine : wrapped);
    const wanted = Math.min(Math.max(whole, column.title.length), LONGEST_LINE);
    return {
      width: Math.ceil(least * LETTER_WIDTH * textScale) + 2 * space.sm,
      flexGrow: Math.max(wanted - least, 0) + EVEN_SHARE,
    };
  });
}
