import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import which from 'which';
import { freePort, ordinaryUser } from './test-postgres';

/** Puts a PgBouncer with its default settings before a test database, until the test ends. Gives the new address. */
export async function behindPgBouncer(databaseUrl: string, mode: 'session' | 'transaction'): Promise<string> {
  const program = which.sync('pgbouncer', { nothrow: true, path: [process.env.PATH, '/usr/sbin'].join(delimiter) });
  if (!program) throw new Error('This test needs PgBouncer. Install it, and put pgbouncer on the PATH.');
  const folder = mkdtempSync(join(tmpdir(), 'facility-maintenance-pgbouncer-'));
  chmodSync(folder, 0o755);
  const url = new URL(databaseUrl);
  const port = await freePort();
  const settings = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port} user=${url.username}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    `pool_mode = ${mode}`,
  ];
  writeFileSync(join(folder, 'pgbouncer.ini'), `${settings.join('\n')}\n`, { mode: 0o644 });
  const child = spawn(program, ['pgbouncer.ini'], {
    ...ordinaryUser(),
    cwd: folder,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  });
  const said: string[] = [];
  await new Promise((up, failed) => {
    createInterface(child.stderr).on('line', (line) => (line.includes('process up') ? up(line) : said.push(line)));
    void exited.then(() => failed(new Error(`PgBouncer did not start: ${said.join('\n')}`)));
  });
  url.port = String(port);
  return url.href;
}
