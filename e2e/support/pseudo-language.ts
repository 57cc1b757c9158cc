import { isLiteralElement, type MessageFormatElement } from '@formatjs/icu-messageformat-parser';
import { printAST } from '@formatjs/icu-messageformat-parser/printer.js';
import type { Page } from 'playwright-core';
import { messagesInSource, parsed } from '../../scripts/catalogues.js';
import { root } from '../../scripts/steps.js';

const PLAIN = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MARKED = 'āḃċďēḟġĥīĵķĺṁńōṗɋŕśťūṽŵẋŷżĀḂĊĎĒḞĠĤĪĴĶĹṀŃŌṖɊŔŚŤŪṼŴẊŶŻ';

export const PSEUDO_LETTER = new RegExp(`[${MARKED}]`);

/** Every letter is marked, and two in five are written twice, which with the spaces makes a third more. */
function stretch(elements: MessageFormatElement[], seen = { letters: 0 }): MessageFormatElement[] {
  for (const element of elements) {
    if ('options' in element) for (const { value } of Object.values(element.options)) stretch(value, seen);
    if (!isLiteralElement(element)) continue;
    element.value = element.value.replace(/[a-z]/gi, (letter) =>
      MARKED[PLAIN.indexOf(letter)].repeat(++seen.letters % 5 === 2 || seen.letters % 5 === 4 ? 2 : 1),
    );
  }
  return elements;
}

/** The source's own messages, in a language that is a third longer and has no plain letter. */
export const pseudoCatalogue: Record<string, string> = Object.fromEntries(
  messagesInSource(root).messages.map(({ code, text }) => [code, printAST(stretch(parsed(text)))]),
);

/** All that a page says, to the eye and to a screen reader. */
export const wordsOn = (page: Page): Promise<string[]> =>
  page.evaluate(`(() => {
    const said = [document.title];
    for (const element of document.body.querySelectorAll(':not(script, style, noscript)')) {
      if (!(element.closest('select') ?? element).checkVisibility() || element.closest('.leaflet-control-attribution')) continue;
      said.push([...element.childNodes].filter(({ nodeType }) => nodeType === Node.TEXT_NODE).map(({ data }) => data).join(''));
      for (const name of ['aria-label', 'aria-valuetext', 'placeholder', 'title', 'alt']) said.push(element.getAttribute(name));
    }
    return [...new Set(said.filter(Boolean))];
  })()`);

/** Finds the pseudo-language's form of English words, whichever of their letters are doubled. */
export function inPseudo(english: string | RegExp): RegExp {
  const source = typeof english === 'string' ? `^${english}(?!\\p{L}| \\p{L})` : english.source;
  return new RegExp(
    source.replace(/(?<!\\|\\p\{)[a-z]/gi, (letter) => `${MARKED[PLAIN.indexOf(letter)]}+`),
    'u',
  );
}
