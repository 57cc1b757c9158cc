import type { OfferedLanguage } from './files';

export interface ServedLanguage extends OfferedLanguage {
  /** `/languages/<tag>.<hash of the content>.json` */
  file: string;
}

/** Holds the languages that this browser has needed. The service worker's precache holds none. */
export const LANGUAGE_CACHE = 'languages';
