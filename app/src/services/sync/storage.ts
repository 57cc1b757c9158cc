import { t, type DeviceStorage, type KeyedTexts, type PageLog } from '@fmm/core';
import { Alert } from 'react-native';
import { cipher } from '../device-key';
import { removeUnreadableFiles } from '../files/file-store';
import { asyncStorageTexts, removeUnreadable } from './async-storage-texts';
import { openDatabase, type Database } from './database';

/** Below the log's first key. */
const OPENING = 0;

/* eslint-disable no-restricted-syntax -- SQL */
function pageLog({ read, write }: Database): PageLog {
  return {
    readAfter: (key) => read((db) => db.getAllAsync('select key, text from page where key > ? order by key', key)),
    // A phone has one writer, so no other can have come in between.
    async append(after, texts, replace) {
      await write(async (db) => {
        if (replace) await db.runAsync('delete from page');
        for (const [at, text] of texts.entries())
          await db.runAsync('insert into page values (?, ?)', after + 1 + at, text);
      });
      return after + texts.length;
    },
    clear: () => write((db) => db.execAsync('delete from page')),
    async readOpening() {
      const [row] = await read((db) =>
        db.getAllAsync<{ text: string }>('select text from page where key = ?', OPENING),
      );
      return row?.text;
    },
    keepOpening: (last, text) =>
      write(async (db) => {
        await db.runAsync('replace into page select ?, ? where (select max(key) from page) = ?', OPENING, text, last);
      }),
  };
}

function tableTexts({ read, write }: Database, table: 'sent' | 'note'): KeyedTexts {
  return {
    async readAll() {
      const rows = await read((db) => db.getAllAsync<{ key: string; text: string }>(`select key, text from ${table}`));
      return rows.map(({ key, text }) => [key, text]);
    },
    put: (entries) =>
      write(async (db) => {
        for (const entry of entries) await db.runAsync(`replace into ${table} values (?, ?)`, entry);
      }),
    remove: (keys) =>
      write(async (db) => {
        for (const key of keys) await db.runAsync(`delete from ${table} where key = ?`, key);
      }),
  };
}
/* eslint-enable no-restricted-syntax */

const queuePrefix = (userId: string) => `queue:${userId}:`;

/** An iPhone restored from a backup has the old phone's storage without its key. Whatever still unlocks is kept. */
async function dropWhatIsLocked(userId: string): Promise<void> {
  await removeUnreadable(queuePrefix(userId), cipher);
  await removeUnreadableFiles(userId);
  Alert.alert(
    t('Your records will be fetched again'),
    t(
      "What this phone had stored can't be unlocked, which happens after it is restored from a backup. If your old phone has changes or photos that it never sent, open the app there to send them.",
    ),
  );
}

/** Each stays open while the app runs, so that a file never has two connections. */
const databases = new Map<string, Promise<Database>>();

function databaseOf(userId: string): Promise<Database> {
  const opening =
    databases.get(userId) ?? openDatabase(`copy-${encodeURIComponent(userId)}.db`, () => dropWhatIsLocked(userId));
  databases.set(userId, opening);
  opening.catch(() => databases.delete(userId));
  return opening;
}

/** One person's storage on a phone: an encrypted database, and their queue under the same key. */
export async function openDeviceStorage(userId: string): Promise<DeviceStorage> {
  const database = await databaseOf(userId);
  return {
    pages: pageLog(database),
    queue: asyncStorageTexts(queuePrefix(userId), cipher),
    sent: tableTexts(database, 'sent'),
    notes: tableTexts(database, 'note'),
  };
}
