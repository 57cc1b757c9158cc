import type { DeviceStorage, KeyedTexts, PageLog } from '@fmm/core';
import { openDB, type IDBPDatabase } from 'idb';
import { asyncStorageTexts } from './async-storage-texts';

/** Below the log's first key. */
const OPENING = 0;

function pageLog(db: IDBPDatabase): PageLog {
  return {
    readAfter: (key) => db.getAll('page', IDBKeyRange.lowerBound(key, true)),
    async append(after, texts, replace) {
      // A page lost in a power cut is fetched again, so it needn't wait for the disk.
      const transaction = db.transaction('page', 'readwrite', { durability: 'relaxed' });
      const { store } = transaction;
      // The writes go out with the check instead of waiting for it, and are undone if it fails.
      const check = store.openKeyCursor(null, 'prev');
      const written = Promise.all([
        replace && store.clear(),
        ...texts.map((text, at) => store.add({ key: after + 1 + at, text })),
        transaction.done,
      ]);
      written.catch(() => undefined);
      if (((await check)?.key ?? 0) !== after) {
        transaction.abort();
        return null;
      }
      await written;
      return after + texts.length;
    },
    clear: () => db.clear('page'),
    readOpening: async () => (await db.get('page', OPENING))?.text,
    async keepOpening(last, text) {
      const { store, done } = db.transaction('page', 'readwrite', { durability: 'relaxed' });
      const isLast = (await store.openKeyCursor(null, 'prev'))?.key === last;
      await Promise.all([isLast && store.put({ key: OPENING, text }), done]);
    },
  };
}

function sentTexts(db: IDBPDatabase): KeyedTexts {
  return {
    readAll: () => db.getAll('sent'),
    async put(entries) {
      const { store, done } = db.transaction('sent', 'readwrite');
      await Promise.all([...entries.map((entry) => store.put(entry, entry[0])), done]);
    },
    async remove(keys) {
      const { store, done } = db.transaction('sent', 'readwrite');
      await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
  };
}

/** One person's storage in a browser, shared by its tabs. */
export async function openDeviceStorage(userId: string): Promise<DeviceStorage> {
  const db = await openDB(`copy-${userId}`, 1, {
    upgrade(fresh) {
      fresh.createObjectStore('page', { keyPath: 'key' });
      fresh.createObjectStore('sent');
    },
  });
  return {
    pages: pageLog(db),
    queue: asyncStorageTexts(`queue:${userId}:`),
    sent: sentTexts(db),
    notes: asyncStorageTexts(`note:${userId}:`),
  };
}
