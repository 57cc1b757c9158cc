/* eslint-disable no-restricted-syntax -- all text here is SQL, or SQLite's own */
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { messageOf } from '../../utils/errors';
import { deviceKey } from '../device-key';

/** Lends the connection to one piece of work at a time: a statement would otherwise join another's transaction. */
export interface Database {
  read<Result>(work: (db: SQLiteDatabase) => Promise<Result>): Promise<Result>;
  /** All of it is kept, or none. */
  write(work: (db: SQLiteDatabase) => Promise<void>): Promise<void>;
}

const TABLES = `
  create table if not exists page (key integer primary key, text text not null);
  create table if not exists sent (key text primary key, text text not null);
  create table if not exists note (key text primary key, text text not null);`;

/** How SQLCipher answers a wrong key. expo-sqlite passes on no error code. */
const WRONG_KEY = 'file is not a database';

async function connect(name: string): Promise<SQLiteDatabase> {
  const { hex } = await deviceKey();
  // Android destroys a shared connection as soon as any one object that stood for it is collected.
  const db = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    await db.execAsync(`pragma key = "x'${hex}'";${TABLES}`);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
}

/** Opens an encrypted database. One that another key has locked is made anew, after `beforeRenewing`. */
export async function openDatabase(name: string, beforeRenewing: () => Promise<void>): Promise<Database> {
  const db = await connect(name).catch(async (error: unknown) => {
    if (!messageOf(error).includes(WRONG_KEY)) throw error;
    await beforeRenewing();
    await deleteDatabaseAsync(name);
    return connect(name);
  });
  let latest: Promise<unknown> = Promise.resolve();
  const read: Database['read'] = (work) => {
    const turn = latest.then(() => work(db));
    latest = turn.catch(() => undefined);
    return turn;
  };
  return { read, write: (work) => read(() => db.withTransactionAsync(() => work(db))) };
}
