const held = new Map<string, unknown>();

// A phone has no such storage, and no reload either.
const storage = globalThis.sessionStorage as Storage | undefined;

/** Holds a value until the app or its tab is closed. In a browser it outlives a reload. */
export function remember(key: string, value: unknown): void {
  held.set(key, value);
  try {
    storage?.setItem(key, JSON.stringify(value));
  } catch {
    // It is too large to store, so it lasts only until a reload. An older value must not stand in for it.
    storage?.removeItem(key);
  }
}

export function recall<T>(key: string): T | undefined {
  if (!held.has(key)) held.set(key, JSON.parse(storage?.getItem(key) ?? 'null') ?? undefined);
  return held.get(key) as T | undefined;
}

export function forget(key: string): void {
  held.delete(key);
  storage?.removeItem(key);
}

export function forgetAll(): void {
  held.clear();
  storage?.clear();
}
