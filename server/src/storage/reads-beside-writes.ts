import type { CompiledQuery, DatabaseConnection, Driver, QueryResult, TransactionSettings } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 15_000;
const RETRY_MS = 2;

interface Parts {
  /** Has one connection, and fails at once if another process is writing. */
  writer: Driver;
  /** Opens a second connection to the same file. */
  openReader(): Driver;
  isWorthRetrying(error: unknown): boolean;
}

/**
 * Makes the embedded database wait without stopping the process: a read goes through a second connection while the
 * first is in a transaction, and a write that finds another process writing sleeps and tries again.
 */
export function readsBesideWrites({ writer, openReader, isWorthRetrying }: Parts): Driver {
  const transactions = new Map<DatabaseConnection, DatabaseConnection>();
  let reader: Promise<Driver> | undefined;
  let wantingWriter = 0;

  async function patiently<T>(attempt: () => Promise<T>): Promise<T> {
    for (const start = performance.now(); ; await sleep(RETRY_MS)) {
      try {
        return await attempt();
      } catch (error) {
        if (!isWorthRetrying(error) || performance.now() - start > PATIENCE_MS) throw error;
      }
    }
  }

  async function started(driver: Driver): Promise<Driver> {
    await driver.init();
    return driver;
  }

  async function take(driver: Driver): Promise<DatabaseConnection> {
    if (driver === writer) wantingWriter++;
    return driver.acquireConnection();
  }

  function giveBack(driver: Driver, connection: DatabaseConnection): Promise<void> {
    if (driver === writer) wantingWriter--;
    return driver.releaseConnection(connection);
  }

  async function runAlone<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    // An idle writer reads too, since it holds the newest pages in its cache.
    const beside = wantingWriter > 0 && query.sql.startsWith('select');
    const driver = beside ? await (reader ??= started(openReader())) : writer;
    const connection = await take(driver);
    try {
      return await patiently(() => connection.executeQuery<Row>(query));
    } finally {
      await giveBack(driver, connection);
    }
  }

  function newLease(): DatabaseConnection {
    const lease: DatabaseConnection = {
      executeQuery: (query) => transactions.get(lease)?.executeQuery(query) ?? runAlone(query),
      async *streamQuery(query, chunkSize) {
        const held = transactions.get(lease);
        const connection = held ?? (await take(writer));
        try {
          yield* connection.streamQuery(query, chunkSize);
        } finally {
          if (!held) await giveBack(writer, connection);
        }
      },
    };
    return lease;
  }

  const heldBy = (lease: DatabaseConnection) => transactions.get(lease) as DatabaseConnection;
  return {
    init: () => writer.init(),
    acquireConnection: async () => newLease(),
    async beginTransaction(lease, settings: TransactionSettings) {
      const connection = heldBy(lease) ?? (await take(writer));
      transactions.set(lease, connection);
      await patiently(() => writer.beginTransaction(connection, settings));
    },
    commitTransaction: (lease) => writer.commitTransaction(heldBy(lease)),
    rollbackTransaction: (lease) => writer.rollbackTransaction(heldBy(lease)),
    async releaseConnection(lease) {
      const connection = transactions.get(lease);
      if (connection && transactions.delete(lease)) await giveBack(writer, connection);
    },
    async destroy() {
      await (await reader)?.destroy();
      await writer.destroy();
    },
  };
}
