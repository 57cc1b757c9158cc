import type { Instant } from '@fmm/core';
import type { ChildProcess } from 'node:child_process';
import { HttpError, stopping } from '../http/errors';
import type { Services } from '../services';
import { startProcess } from './start-process';

const HEAP_MEGABYTES = 1024;
const IDLE_MS = 30_000;
const LONGEST_JOB_MS = 5 * 60_000;

export interface SideRequest extends Pick<Services, 'settings' | 'dataKey'> {
  name: string;
  input: unknown;
  now: Instant;
}

export type SideReply = { result: unknown } | { refusal: Pick<HttpError, 'statusCode' | 'code' | 'words'> };

/**
 * A process with its own heap and connection to the database, so that a big job neither stops the server nor can run
 * it out of memory. It starts with its first job and ends when it has been idle, which gives the memory back.
 */
export class SideProcess {
  private running: { child: ChildProcess; ended: Promise<unknown> } | undefined;
  private closed = false;
  private timer: NodeJS.Timeout | undefined;

  /** One job at a time. */
  async run({ settings, dataKey, now }: Services, name: string, input: unknown): Promise<unknown> {
    if (this.closed) throw stopping();
    const { child, ended } = (this.running ??= this.start());
    this.after(LONGEST_JOB_MS, () => child.kill('SIGKILL'));
    const reply = await new Promise<SideReply | undefined>((answered) => {
      const hear = (message?: SideReply) => {
        child.off('message', hear).off('disconnect', hear);
        answered(message);
      };
      child.on('message', hear).on('disconnect', hear);
      const request: SideRequest = { settings, dataKey, name, input, now: now() };
      child.send(request, (error) => error && hear());
    });
    if (!reply) {
      this.running = undefined;
      child.kill('SIGKILL');
      throw new Error('The side process ended during a job', { cause: await ended });
    }
    this.after(IDLE_MS, () => void this.rest());
    if ('refusal' in reply) throw new HttpError(reply.refusal.statusCode, reply.refusal.code, reply.refusal.words);
    return reply.result;
  }

  stop(): Promise<void> {
    this.closed = true;
    return this.rest();
  }

  private async rest(): Promise<void> {
    const { running } = this;
    this.running = undefined;
    clearTimeout(this.timer);
    if (running?.child.connected) running.child.disconnect();
    await running?.ended;
  }

  private start() {
    const child = startProcess(new URL('./side-main', import.meta.url), [], HEAP_MEGABYTES, {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    const ended = new Promise((resolve) => child.on('error', resolve).on('exit', resolve));
    void ended.then(() => this.running?.child === child && (this.running = undefined));
    return { child, ended };
  }

  private after(ms: number, act: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(act, ms).unref();
  }
}
