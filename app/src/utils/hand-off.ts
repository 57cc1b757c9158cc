const selections = new Map<string, readonly string[]>();

/** Passes a selection to the next screen under a short key, since a thousand ids don't fit in a URL. */
export function handOff(ids: readonly string[]): string {
  const key = `${Date.now().toString(36)}${selections.size}`;
  selections.set(key, ids);
  return key;
}

const NONE: readonly string[] = [];

/** Empty after a reload. */
export const handedOff = (key: string | undefined): readonly string[] => selections.get(key ?? '') ?? NONE;
