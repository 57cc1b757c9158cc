import type { DeviceStorage, KeyedTexts, PageLog } from '@fmm/core';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { deviceKey, seal, unseal } from '../device-key';
import { asyncStorageTexts, type Cipher } from './async-storage-texts';

export const cipher: Cipher = {
  lock: async (text) => (await seal(new TextEncoder().encode(text))).combined('base64'),
  unlock: async (text) => new TextDecoder().decode(await unseal(text)),
};

function pageLog(db: SQLiteDatabase): PageLog {
  return {
    readAfter: (key) => db.getAllAsync('select key, text from page where key > ? order by key', key),
    // A phone has one writer, so no other can have come in between.
    async append(after, texts, replace) {
      await db.withTransactionAsync(async () => {
        if (replace) await db.runAsync('delete from page');
        for (const [at, text] of texts.entries())
          await db.runAsync('insert into page values (?, ?)', after + 1 + at, text);
      });
      return after + texts.length;
    },
    clear: () => db.execAsync('delete from page'),
  };
}

function tableTexts(db: SQLiteDatabase, table: 'sent' | 'note'): KeyedTexts {
  return {
    readAll: async () =>
      (await db.getAllAsync<{ key: string; text: string }>(`select key, text from ${table}`)).map(({ key, text }) => [
        key,
        text,
      ]),
    async put(entries) {
      for (const entry of entries) await db.runAsync(`replace into ${table} values (?, ?)`, entry);
    },
    async remove(keys) {
      for (const key of keys) await db.runAsync(`delete from ${table} where key = ?`, key);
    },
  };
}

/** One person's storage on a phone: an encrypted database, and their queue under the same key. */
export async function openDeviceStorage(userId: string): Promise<DeviceStorage> {
  const db = await openDatabaseAsync(`copy-${encodeURIComponent(userId)}.db`);
  await db.execAsync(`
    pragma key = "x'${(await deviceKey()).hex}'";
    create table if not exists page (key integer primary key, text text not null);
    create table if not exists sent (key text primary key, text text not null);
    create table if not exists note (key text primary key, text text not null);`);
  return {
    pages: pageLog(db),
    queue: asyncStorageTexts(`queue:${userId}:`, cipher),
    sent: tableTexts(db, 'sent'),
    notes: tableTexts(db, 'note'),
  };
}
