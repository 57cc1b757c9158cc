import Sqlite from 'better-sqlite3-multiple-ciphers';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

// expo-sqlite on real files in SQLCipher's format, after SQLiteModule.kt and SQLiteDatabase.ts.

let folder;
const connections = new Set();

export const databasePath = (name) => join((folder ??= mkdtempSync(join(tmpdir(), 'fmm-phone-'))), name);

/** What the system does when the app's process ends. */
export function closeDatabases() {
  for (const { db } of connections) db.close();
  connections.clear();
}

export function deleteDatabases() {
  closeDatabases();
  if (folder) rmSync(folder, { recursive: true });
  folder = undefined;
}

function connect(name, useNewConnection) {
  const shared = !useNewConnection && [...connections].find((open) => open.name === name && !open.useNewConnection);
  // Two objects now stand for it, and Android destroys it when the first is collected: here, at once.
  if (shared) return Object.assign(shared, { destroyed: Platform.OS === 'android' });
  const db = new Sqlite(databasePath(name), { timeout: 0 });
  db.exec("pragma cipher = 'sqlcipher'; pragma legacy = 4");
  const connection = { name, useNewConnection, db };
  connections.add(connection);
  return connection;
}

export async function openDatabaseAsync(name, { useNewConnection = false } = {}) {
  const connection = connect(name, useNewConnection);
  // Each call crosses to another thread, so other work gets in between two of them.
  const native = async (call) => {
    await undefined;
    if (connection.destroyed) throw new Error('java.lang.NullPointerException');
    try {
      return call(connection.db);
    } catch (error) {
      throw new Error(`Call to function has been rejected.\n→ Caused by: ${error.message}`);
    }
  };
  const execAsync = (sql) => native((db) => void db.exec(sql));
  return {
    execAsync,
    runAsync: (sql, ...values) => native((db) => db.prepare(sql).run(...values.flat())),
    getAllAsync: (sql, ...values) => native((db) => db.prepare(sql).all(...values.flat())),
    closeAsync: () => native((db) => void (db.close(), connections.delete(connection))),
    async withTransactionAsync(work) {
      try {
        await execAsync('begin');
        await work();
        await execAsync('commit');
      } catch (error) {
        await execAsync('rollback');
        throw error;
      }
    },
  };
}

export async function deleteDatabaseAsync(name) {
  if ([...connections].some((open) => open.name === name)) throw new Error(`${name} is currently open`);
  rmSync(databasePath(name));
}
