import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { openServices, type Overrides } from '../open-services';
import { readTables } from '../operations/table-copy';
import { readSettings, type Settings } from '../settings';
import { standInIdentify } from '../stand-in/stand-in';
import { startServer, type RunningServer } from '../start-server';
import type { Connection } from '../storage/database';
import { addressWhenReady } from './server-address';
import { newDatabase, suitePostgres } from './test-postgres';

export interface ServerProcess {
  url: string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A real installation in a temporary folder, on the database of this run. All of it goes when the test ends. */
export class TestInstallation {
  readonly folder = mkdtempSync(join(tmpdir(), 'facility-maintenance-'));
  /** What `npm run build` makes. */
  cli = fileURLToPath(new URL('../../../dist/cli.js', import.meta.url));
  readonly env: NodeJS.ProcessEnv = {
    PORT: '0',
    DATA_DIR: join(this.folder, 'data'),
    BACKUP_DIR: join(this.folder, 'backups'),
    DATA_KEY_FILE: join(this.folder, 'data.key'),
  };

  static async make(env?: NodeJS.ProcessEnv): Promise<TestInstallation> {
    const installation = new TestInstallation();
    onTestFinished(() => rmSync(installation.folder, { recursive: true, force: true }));
    await installation.loseData();
    Object.assign(installation.env, env);
    return installation;
  }

  get settings(): Settings {
    return readSettings(this.env);
  }

  /** As after a dead disk: only the backups and the key are left. */
  async loseData(): Promise<void> {
    rmSync(this.settings.dataDir, { recursive: true, force: true });
    const postgres = suitePostgres();
    if (postgres) this.env.DATABASE_URL = await newDatabase(postgres);
  }

  /** Serves from the test's own process, and takes an e-mail address as a sign-in token. */
  async serve(overrides?: Overrides): Promise<RunningServer> {
    const server = await startServer(await openServices(this.settings, { identify: standInIdentify, ...overrides }));
    let stopping: Promise<void> | undefined;
    const stop = () => (stopping ??= server.stop());
    onTestFinished(stop);
    return { ...server, stop };
  }

  /** Serves from the built command line, in a process of its own. */
  async spawn(): Promise<ServerProcess> {
    const child = spawn(process.execPath, [this.cli, 'serve'], { env: this.env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit').then(([code]) => code as number | null);
    const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited);
    onTestFinished(async () => void (await stop('SIGKILL')));
    const url = await addressWhenReady(child);
    return { url, stop };
  }

  run(...args: string[]): Promise<{ code: unknown; output: string }> {
    return new Promise((ended) => {
      execFile(process.execPath, [this.cli, ...args], { env: this.env, timeout: 100_000 }, (error, out, errors) =>
        ended({ code: error ? error.code : 0, output: out + errors }),
      );
    });
  }
}

/** The bytes of every file under a folder, by path. */
export function bytesUnder(folder: string): Record<string, string> {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const files = paths.filter((path) => statSync(join(folder, path)).isFile());
  return Object.fromEntries(files.map((path) => [path, readFileSync(join(folder, path), 'latin1')]));
}

/** Every row of every table, in a form that is the same on both databases. */
export async function allRows(connection: Connection, leaveOut: string[] = []): Promise<string[]> {
  const all: string[] = [];
  for await (const { table, rows } of readTables(connection)) {
    if (!leaveOut.includes(table)) all.push(...rows.map((row) => `${table} ${JSON.stringify(row)}`));
  }
  return all.sort();
}
