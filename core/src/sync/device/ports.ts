import type { Instant } from '../../values/dates';
import { isOutdated, type Outdated } from '../format';
import type { Op, PushReply } from '../protocol';

/** The device's copy, as a log of pages under rising keys. Tabs of one browser share it. */
export interface PageLog {
  readAfter(key: number): Promise<{ key: number; text: string }[]>;
  /**
   * Stores the texts in one transaction and gives the last new key, unless another tab has
   * written since `after`: then it stores nothing and gives null. `replace` drops the older ones.
   */
  append(after: number, texts: string[], replace: boolean): Promise<number | null>;
  clear(): Promise<void>;
  /** The page that a start reads in place of most of the log. It goes when the log is replaced or cleared. */
  readOpening(): Promise<string | undefined>;
  /** Stores nothing unless `last` is still the log's last key. */
  keepOpening(last: number, text: string): Promise<void>;
}

/** Small texts by key. */
export interface KeyedTexts {
  readAll(): Promise<[key: string, text: string][]>;
  put(entries: [key: string, text: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** One person's data on one device. */
export interface DeviceStorage {
  pages: PageLog;
  queue: KeyedTexts;
  /** Ops that the server has applied, kept in case it is restored from an older backup. */
  sent: KeyedTexts;
  notes: KeyedTexts;
}

/** Only `failed` is a try: the server is there and able to work, but did not answer properly. */
export class TransportError extends Error {
  constructor(
    readonly kind: 'offline' | 'busy' | 'failed' | 'unauthorised' | Outdated,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

const CANT_WORK_NOW = [429, 503, 507];

/** The error for an answer which says that no request could succeed just now, whatever it held. */
export function notNow(answer: { status?: number; code?: string; message: string; retryAfterMs?: number }) {
  const { status = 0, code, message, retryAfterMs } = answer;
  if (isOutdated(code)) return new TransportError(code, message);
  return CANT_WORK_NOW.includes(status) ? new TransportError('busy', message, retryAfterMs) : undefined;
}

export interface Transport {
  /** Gives the page as packed text, which is stored as it came. */
  pull(since: string | null): Promise<string>;
  push(ops: Op[], sentAt: Instant): Promise<PushReply>;
}
