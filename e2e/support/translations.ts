import { inLanguage, t, type Message } from '@fmm/core';
import { readFileSync } from 'node:fs';

const catalogueOf = (tag: string) =>
  JSON.parse(readFileSync(new URL(`../../languages/${tag}.json`, import.meta.url), 'utf8'));

/** Gives what a screen in this language says for a message's code, which for most is their English. */
export function translatorFor(tag: string, locale: string) {
  const language = { tag, locale, catalogue: catalogueOf(tag) };
  return (code: string, params?: Message['params']): string => {
    if (!language.catalogue[code]) throw new Error(`There is no message "${code}"`);
    return inLanguage(language, () => t({ code, text: code, params }));
  };
}
