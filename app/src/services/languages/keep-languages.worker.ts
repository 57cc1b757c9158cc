// Part of the service worker. A new version fetches its own edition of the languages that this browser
// uses before it takes over, so that they are there even if the signal has gone by then.
import { bestLanguage } from '@fmm/core';
import { LANGUAGE_CACHE, type ServedLanguage } from './served-language';

/** Filled in by the build. */
declare const LANGUAGES: ServedLanguage[];
declare function addEventListener(
  step: 'install' | 'activate',
  listener: (event: { waitUntil(work: Promise<unknown>): void }) => void,
): void;

async function fetchThoseInUse(): Promise<void> {
  const cache = await caches.open(LANGUAGE_CACHE);
  const kept = await cache.keys();
  const isKept = (start: string) => kept.some(({ url }) => url.includes(start));
  const tags = LANGUAGES.map(({ tag }) => tag);
  // A release before languages kept none.
  const inUse =
    kept.length > 0 ? tags.filter((tag) => isKept(`/languages/${tag}.`)) : [bestLanguage(navigator.languages, tags)];
  await cache.addAll(LANGUAGES.filter(({ tag, file }) => inUse.includes(tag) && !isKept(file)).map(({ file }) => file));
}

async function dropOldEditions(): Promise<void> {
  const cache = await caches.open(LANGUAGE_CACHE);
  for (const request of await cache.keys()) {
    if (!LANGUAGES.some(({ file }) => request.url.endsWith(file))) await cache.delete(request);
  }
}

addEventListener('install', (event) => event.waitUntil(fetchThoseInUse()));
addEventListener('activate', (event) => event.waitUntil(dropOldEditions()));
