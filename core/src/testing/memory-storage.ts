import type { DeviceStorage, KeyedTexts, PageLog } from '../sync/device/ports';

function memoryTexts(): KeyedTexts {
  const texts = new Map<string, string>();
  return {
    readAll: async () => [...texts],
    put: async (entries) => entries.forEach(([key, text]) => texts.set(key, text)),
    remove: async (keys) => keys.forEach((key) => texts.delete(key)),
  };
}

function memoryPages(): PageLog {
  let pages: { key: number; text: string }[] = [];
  let opening: string | undefined;
  return {
    readAfter: async (key) => pages.filter((page) => page.key > key),
    async append(after, texts, replace) {
      if ((pages.at(-1)?.key ?? 0) !== after) return null;
      if (replace) opening = undefined;
      pages = [...(replace ? [] : pages), ...texts.map((text, at) => ({ key: after + 1 + at, text }))];
      return after + texts.length;
    },
    async clear() {
      pages = [];
      opening = undefined;
    },
    readOpening: async () => opening,
    async keepOpening(last, text) {
      if (pages.at(-1)?.key === last) opening = text;
    },
  };
}

/** A device's storage for tests. It outlives a `Device`, so opening another on it is a restart. */
export const memoryStorage = (): DeviceStorage => ({
  pages: memoryPages(),
  queue: memoryTexts(),
  sent: memoryTexts(),
  notes: memoryTexts(),
});
