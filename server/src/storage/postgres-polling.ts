import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { News, NewsListener } from './engine';
import type { Db } from './schema';

const EVERY_MS = 300;
const KEPT_SECONDS = 600;

/** An organisation's counter shows its changes by itself, but a session may come and go between two looks. */
export async function noteEndedSession(db: Db, hash: string): Promise<void> {
  const now = sql`extract(epoch from now())`;
  await sql`insert into "endedSession" values (${hash}, ${now})
    on conflict (hash) do update set "atSecond" = excluded."atSecond"`.execute(db);
  await sql`delete from "endedSession" where "atSecond" < ${now} - ${KEPT_SECONDS}`.execute(db);
}

/** Gives the function that tells of each row that is new or has changed since its last call. */
async function watchRows(client: pg.Client, query: string, tell: (key: string) => void): Promise<() => Promise<void>> {
  const read = async () => new Map((await client.query<[string, string]>({ text: query, rowMode: 'array' })).rows);
  let before = await read();
  return async () => {
    const now = await read();
    for (const [key, value] of now) if (value !== before.get(key)) tell(key);
    before = now;
  };
}

/** Asks for the news, until the connection fails or is ended. It resolves once it knows how things stand. */
export async function pollForNews(client: pg.Client, listener: NewsListener, onLoss: () => void): Promise<void> {
  const watch = (query: string, news: (key: string) => News) =>
    watchRows(client, query, (key) => listener.hear(news(key)));
  const organisations = await watch('select "orgId", position from counter', (orgId) => ({ orgId }));
  const sessions = await watch('select hash, xmin from "endedSession"', (endedSession) => ({ endedSession }));
  async function poll(): Promise<never> {
    for (;;) {
      await sleep(EVERY_MS, undefined, { ref: false });
      await organisations();
      await sessions();
    }
  }
  poll().catch(onLoss);
}
