import { bestLanguage, ENGLISH, localeFor, type Catalogue, type Language } from '@fmm/core';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import Negotiator from 'negotiator';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

// The build copies the folder beside the bundles.
const FOLDER = new URL(import.meta.url.endsWith('.ts') ? '../../../languages/' : 'languages/', import.meta.url);

const TAGS = readdirSync(FOLDER)
  .filter((name) => name.endsWith('.json'))
  .map((name) => basename(name, '.json'));

const catalogues = new LRUCache<string, Catalogue>({
  max: TAGS.length,
  memoMethod: (tag) => JSON.parse(readFileSync(new URL(`${tag}.json`, FOLDER), 'utf8')) as Catalogue,
});

// Each language holds its formatters, and a caller can name any country.
const languages = new LRUCache<string, Language, string>({
  max: 50,
  memoMethod(wanted, _stale, { context: tag }) {
    return { tag, locale: localeFor(tag, wanted), catalogue: catalogues.memo(tag) };
  },
});

/** The first of these locales that we have a language for, or else English. */
export function languageFor(...locales: (string | null | undefined)[]): Language {
  for (const locale of locales) {
    if (locale === ENGLISH.tag) return ENGLISH;
    const tag = locale && bestLanguage([locale], TAGS);
    if (tag) return languages.memo(locale, { context: tag });
  }
  return ENGLISH;
}

/** What `Accept-Language` asks for. */
export const languageOf = (request: Pick<FastifyRequest, 'headers'>): Language =>
  languageFor(...new Negotiator(request).languages());

export const everyLanguage = (): Language[] => TAGS.map((tag) => languageFor(tag));
