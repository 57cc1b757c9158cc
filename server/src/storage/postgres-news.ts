import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { News, NewsListener } from './engine';
import type { Db } from './schema';

const CHANNEL = 'facility_maintenance';
const RETRY_MS = 1000;

export async function sendNews(db: Db, sender: string, news: News): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${`${sender} ${Object.entries(news).flat().join(' ')}`})`.execute(db);
}

async function connect(config: pg.ClientConfig, self: string, listener: NewsListener) {
  const client = new pg.Client(config);
  const lost = new Promise((resolve) => client.on('error', resolve).on('end', () => resolve(undefined)));
  client.on('notification', ({ payload = '' }) => {
    const [sender, kind, subject] = payload.split(' ');
    if (sender !== self && subject) listener.hear(kind === 'orgId' ? { orgId: subject } : { endedSession: subject });
  });
  await client.connect();
  await client.query(`listen ${CHANNEL}`);
  return { client, lost };
}

/** Keeps one connection listening, through restarts of the database. Gives the function that ends it. */
export async function listenForNews(
  config: pg.ClientConfig,
  self: string,
  listener: NewsListener,
): Promise<() => Promise<void>> {
  let line = await connect(config, self, listener);
  let stopped = false;
  void (async () => {
    while (!stopped) {
      await line.lost;
      await line.client.end();
      await sleep(RETRY_MS, undefined, { ref: false });
      const next = stopped ? undefined : await connect(config, self, listener).catch(() => undefined);
      if (!next) continue;
      line = next;
      listener.missedSome();
    }
    await line.client.end();
  })();
  return async () => {
    stopped = true;
    await line.client.end();
  };
}
