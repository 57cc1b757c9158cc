import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { addressWhenReady } from '../../server/src/testing/server-address';

const script = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export interface BuiltServer {
  url: string;
  pid: number | undefined;
  signInLink(): Promise<string>;
  stop(): Promise<void>;
}

/** Runs what `npm start` runs, in a process of its own, with these settings alone. */
export async function serveBuilt(settings: Record<string, string>): Promise<BuiltServer> {
  const env = { PATH: process.env.PATH, HOME: process.env.HOME, PORT: '0', ...settings };
  const child = spawn(process.execPath, [script('scripts/start.js'), 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await addressWhenReady(child);
  return {
    url,
    pid: child.pid,
    async signInLink() {
      const link = await promisify(execFile)(process.execPath, [script('dist/cli.js'), 'link'], {
        env: { ...env, PORT: new URL(url).port },
      });
      return link.stdout.trim();
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
