import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import which from 'which';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function programFolder(): string {
  const onPath = which.sync('pg_ctl', { nothrow: true });
  if (onPath) return dirname(onPath);
  const newest = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS)
        .sort((a, b) => Number(b) - Number(a))
        .map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
        .find((folder) => existsSync(join(folder, 'pg_ctl')))
    : undefined;
  if (!newest) throw new Error('These tests need PostgreSQL. Install it, and put pg_ctl on the PATH.');
  return newest;
}

/** PostgreSQL and PgBouncer refuse to run as root. */
export function ordinaryUser(): { uid: number; gid: number } | undefined {
  const idOf = (kind: string) => Number(execFileSync('id', [kind, 'nobody'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const { port } = server.address() as AddressInfo;
  await new Promise((closed) => server.close(closed));
  return port;
}

export interface TestPostgres {
  url: string;
  /** Stops it with no checkpoint, as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  remove(): Promise<void>;
}

/** A PostgreSQL server of the tests' own, in a temporary folder and on a free port. */
export async function startPostgres({ durable = false } = {}): Promise<TestPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'facility-maintenance-postgres-'));
  const user = ordinaryUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const programs = programFolder();
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', join(folder, 'data'), ...args], { ...user, cwd: folder });
  const port = await freePort();
  // These tests end processes and not the machine, so what has reached the system's cache is safe.
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c fsync=${durable} -c max_connections=300`;
  const control = (act: string) =>
    run('pg_ctl', '-w', '-l', join(folder, 'log'), '-m', 'immediate', '-o', options, act);
  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crashAndRestart: async () => void (await control('restart')),
    async remove() {
      await control('stop');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** Makes an empty database on a test server and gives its address. */
export async function newDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}

/** The server of this run, when the suite runs on PostgreSQL. */
export const suitePostgres = (): string | undefined => process.env.TEST_POSTGRES_URL;
