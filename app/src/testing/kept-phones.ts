import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Each release's folder holds what its phone had stored, beside the installation that it worked with. */
export const KEPT = join(process.cwd(), '../server/kept-installations');

const CLI = join(process.cwd(), '../dist/cli.js');
const SAMPLE_KEY = '01'.repeat(32);

/** Runs the built server on a copy of a release's installation, and gives a code that signs its administrator in. */
export async function serveKept(release) {
  const folder = mkdtempSync(join(tmpdir(), 'facility-maintenance-'));
  const env = { PORT: '0', DATA_DIR: join(folder, 'data'), DATA_KEY_FILE: join(folder, 'key') };
  cpSync(join(KEPT, release, 'data'), env.DATA_DIR, { recursive: true });
  writeFileSync(env.DATA_KEY_FILE, SAMPLE_KEY);
  const child = spawn(process.execPath, [CLI, 'serve'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  let port;
  for await (const line of createInterface(child.stdout)) if ((port = /running at .*:(\d+)/.exec(line)?.[1])) break;
  if (!port) throw new Error('The server stopped. Has it been built?');
  child.stdout.resume();
  const link = execFileSync(process.execPath, [CLI, 'link', 'admin@example.org'], { env: { ...env, PORT: port } });
  return {
    url: `http://127.0.0.1:${port}`,
    code: /#code=(\S+)/.exec(link.toString())[1],
    async stop() {
      child.kill();
      await exited;
      rmSync(folder, { recursive: true });
    },
  };
}
