import type { Catalogue } from '@fmm/core';
import { LANGUAGE_CACHE, type ServedLanguage } from './served-language';

/** The build writes the list into the page, so that it always matches the script. */
export const offeredLanguages = (): ServedLanguage[] =>
  JSON.parse(document.getElementById('languages')?.textContent ?? '[]') as ServedLanguage[];

export const offeredTags = (): string[] => offeredLanguages().map(({ tag }) => tag);

export async function readCatalogue(tag: string): Promise<Catalogue> {
  const { file } = offeredLanguages().find((each) => each.tag === tag) as ServedLanguage;
  // Like the service worker, this storage exists only on HTTPS and localhost.
  const cache = await globalThis.caches?.open(LANGUAGE_CACHE).catch(() => undefined);
  const kept = await cache?.match(file);
  if (kept) return kept.json() as Promise<Catalogue>;
  const response = await fetch(file);
  if (!response.ok) throw new Error(`${file} answered ${response.status}`);
  const catalogue = (await response.clone().json()) as Catalogue;
  await cache?.put(file, response).catch(() => undefined);
  return catalogue;
}
