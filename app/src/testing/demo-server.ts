import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Starts the built demo server in a process of its own, since the app never imports the server. */
export function startDemoServer(): Promise<{ url: string; stop: () => void }> {
  const cli = join(process.cwd(), '../dist/cli.js');
  const child = spawn(process.execPath, [cli, 'demo'], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((started, failed) => {
    child.on('exit', () => failed(new Error('The demo server stopped. Has it been built?')));
    createInterface(child.stdout).on('line', (line) => {
      const port = /localhost:(\d+)/.exec(line)?.[1];
      if (port) started({ url: `http://127.0.0.1:${port}`, stop: () => child.kill() });
    });
  });
}
