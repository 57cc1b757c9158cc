import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

// Built, a program is a bundle beside this one. From source, it needs the TypeScript loader.
const FROM_SOURCE = import.meta.url.endsWith('.ts');
const LOADER = FROM_SOURCE ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href] : [];

/** Starts another of the server's programs. `program` is its address without an ending. */
export function startProcess(program: URL, args: string[], heapMegabytes: number, options: ForkOptions): ChildProcess {
  return fork(new URL(`${program.href}.${FROM_SOURCE ? 'ts' : 'js'}`), args, {
    execArgv: [...LOADER, `--max-old-space-size=${heapMegabytes}`],
    serialization: 'advanced',
    ...options,
  });
}
