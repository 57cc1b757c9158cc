import { bestLanguage, ENGLISH, localeFor, offerLanguages, t, type Language } from '@fmm/core';
import { getLocales } from 'expo-localization';
import { offeredTags, readCatalogue } from './files';

const deviceLocales = (): string[] => getLocales().map(({ languageTag }) => languageTag);

export const deviceLocale = (): string => deviceLocales()[0] ?? ENGLISH.locale;

/** English as the source has it, which needs no file. */
export const builtInLanguage = (): Language => ({ ...ENGLISH, locale: localeFor(ENGLISH.tag, deviceLocale()) });

const loaded = new Map<string, Language>();

// What the device writes stands only until the server's own arrives.
offerLanguages((locale) => loaded.get(bestLanguage([locale], [...loaded.keys()]) ?? '') ?? ENGLISH);

/** The language with this tag or, if none is given or it isn't on offer, the one that suits the device. */
export async function loadLanguage(wanted: string | null): Promise<Language> {
  const tag = bestLanguage([...(wanted ? [wanted] : []), ...deviceLocales()], offeredTags()) ?? ENGLISH.tag;
  if (!loaded.has(tag)) {
    const catalogue = await readCatalogue(tag).catch(() => null);
    if (!catalogue && tag !== ENGLISH.tag)
      throw new Error(t("This language isn't on this device yet. Connect, and try again."));
    // Two may have waited for the same file, and must get the same language.
    if (!loaded.has(tag))
      loaded.set(tag, { tag, locale: localeFor(tag, deviceLocale()), catalogue: catalogue ?? ENGLISH.catalogue });
  }
  return loaded.get(tag) as Language;
}
