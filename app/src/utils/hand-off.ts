import { recall, remember } from './tab-memory';

type Selection = [key: string, ids: readonly string[]];

const LATEST = 'selections';
const KEPT_THROUGH_RELOAD = 3;
const NONE: readonly string[] = [];

const sinceLoad = new Map<string, readonly string[]>();
const latest = () => recall<Selection[]>(LATEST) ?? [];

/** Passes a selection to the next screen under a short key, since a thousand ids don't fit in a URL. */
export function handOff(ids: readonly string[]): string {
  const key = `${Date.now().toString(36)}${sinceLoad.size}`;
  sinceLoad.set(key, ids);
  remember(LATEST, [...latest(), [key, ids]].slice(-KEPT_THROUGH_RELOAD));
  return key;
}

export const handedOff = (key = ''): readonly string[] =>
  sinceLoad.get(key) ?? latest().find(([each]) => each === key)?.[1] ?? NONE;

/** Empty after a reload: for a screen that then has a draft of its own, which is newer. */
export const justHandedOff = (key = ''): readonly string[] => sinceLoad.get(key) ?? NONE;
