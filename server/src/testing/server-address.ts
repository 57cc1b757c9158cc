import type { ChildProcessByStdio } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

/** The address that a server process prints once it is ready. */
export const addressWhenReady = (child: ChildProcessByStdio<null, Readable, null>): Promise<string> =>
  new Promise((ready, failed) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /running at (\S+)/.exec(line)?.[1];
      if (address) ready(address);
    });
    child.once('exit', () => failed(new Error('The server stopped before it was ready')));
  });
