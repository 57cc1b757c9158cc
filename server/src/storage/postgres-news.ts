import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { News, NewsListener } from './engine';
import { noteEndedSession, pollForNews } from './postgres-polling';
import type { Db } from './schema';

const CHANNEL = 'facility_maintenance';
const RETRY_MS = 1000;
const TRIAL_MS = 1000;

export async function sendNews(db: Db, sender: string, news: News): Promise<void> {
  if ('endedSession' in news) await noteEndedSession(db, news.endedSession);
  await sql`select pg_notify(${CHANNEL}, ${`${sender} ${Object.entries(news).flat().join(' ')}`})`.execute(db);
}

/** A pooler in transaction mode accepts LISTEN and then passes nothing on, which only a trial shows. */
async function hearsOthers(config: pg.ClientConfig, client: pg.Client): Promise<boolean> {
  const trial = randomUUID();
  const heard = new Promise<boolean>((resolve) => {
    client.on('notification', ({ payload }) => payload === trial && resolve(true));
  });
  const other = new pg.Client(config).on('error', () => undefined);
  await other.connect();
  await other.query('select pg_notify($1, $2)', [CHANNEL, trial]).finally(() => other.end());
  return Promise.race([heard, sleep(TRIAL_MS, false, { ref: false })]);
}

async function connect(config: pg.ClientConfig, self: string, listener: NewsListener) {
  const client = new pg.Client(config);
  const lost = new Promise((resolve) => client.on('error', resolve).on('end', () => resolve(undefined)));
  client.on('notification', ({ payload = '' }) => {
    const [sender, kind, subject] = payload.split(' ');
    if (sender !== self && subject) listener.hear(kind === 'orgId' ? { orgId: subject } : { endedSession: subject });
  });
  await client.connect();
  try {
    await client.query(`listen ${CHANNEL}`);
    if (!(await hearsOthers(config, client))) await pollForNews(client, listener, () => void client.end());
  } catch (error) {
    await client.end();
    throw error;
  }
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
