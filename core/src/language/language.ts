import { coded } from './message';

/** A language's file: ICU messages by their code. */
export type Catalogue = Readonly<Record<string, string>>;

export interface Language {
  /** The name of its file, such as `pt-BR`. */
  tag: string;
  /** What numbers, dates and money follow. */
  locale: string;
  catalogue: Catalogue;
}

/** What commands, stored reasons and the API speak unless asked otherwise. It is the text in the source. */
export const ENGLISH: Language = { tag: 'en', locale: 'en-GB', catalogue: {} };

let spoken = ENGLISH;

export const spokenLanguage = (): Language => spoken;

/** Sets the language of the person at this device. A server has many readers, and uses `inLanguage`. */
export function speak(language: Language): void {
  spoken = language;
}

/** Words and figures made by `write` are in this language. It must be synchronous. */
export function inLanguage<T>(language: Language, write: () => T): T {
  const before = spoken;
  spoken = language;
  try {
    return write();
  } finally {
    spoken = before;
  }
}

let findLanguage: (locale: string) => Language = () => ENGLISH;

/** Says where the languages are that a command may write a paper in. Both the server and the app do. */
export function offerLanguages(find: typeof findLanguage): void {
  findLanguage = find;
}

export const languageAtHand = (locale: string): Language => findLanguage(locale);

/** Keeps what is slow to make, such as a formatter, for each language that it is wanted in. */
export function perLanguage<T>(make: (language: Language, key: string) => T): (key?: string) => T {
  const made = new WeakMap<Language, Map<string, T>>();
  return (key = '') => {
    let byKey = made.get(spoken);
    if (!byKey) made.set(spoken, (byKey = new Map<string, T>()));
    let value = byKey.get(key);
    if (value === undefined) byKey.set(key, (value = make(spoken, key)));
    return value;
  };
}

const baseOf = (tag: string): string => (tag.split('-')[0] as string).toLowerCase();

/** The best of our languages for someone's locales, which are given most wanted first. */
export function bestLanguage(wanted: readonly string[], tags: readonly string[]): string | undefined {
  for (const locale of wanted) {
    const tag =
      tags.find((each) => each.toLowerCase() === locale.toLowerCase()) ??
      tags.find((each) => baseOf(each) === baseOf(locale));
    if (tag) return tag;
  }
  return undefined;
}

/** One locale for a whole screen: the language, as it is written in the device's country. */
export function localeFor(tag: string, deviceLocale: string): string {
  const country = /-([A-Z]{2}|\d{3})\b/.exec(deviceLocale)?.[1];
  return country ? `${baseOf(tag)}-${country}` : tag;
}

/** The message by which each file names its own language. */
export const OWN_NAME = coded('language.ownName', 'English');
