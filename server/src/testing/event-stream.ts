import type { ChangeEvent } from '@fmm/core';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import type { TestClient } from './test-client';

export interface EventStream {
  next(): Promise<ChangeEvent>;
  /** The events that have come and not been taken, as they were sent. */
  waiting: string[];
  ended: Promise<void>;
  close(): void;
}

/** Resolves once the server has said that the stream is ready. */
export async function openEventStream({ server, token }: TestClient): Promise<EventStream> {
  const closing = new AbortController();
  const response = await fetch(`${server.url}/events`, {
    headers: { authorization: `Bearer ${token}` },
    signal: closing.signal,
  });
  if (!response.ok || !response.body) throw new Error(`/events answered ${response.status}`);
  const events = response.body.pipeThrough(new TextDecoderStream()).pipeThrough(new EventSourceParserStream());
  const waiting: string[] = [];
  let wake = (): void => undefined;
  const read = async () => {
    for await (const { data } of events) {
      waiting.push(data);
      wake();
    }
  };
  const next = async () => {
    while (waiting.length === 0) await new Promise<void>((resolve) => (wake = resolve));
    return JSON.parse(waiting.shift() ?? '') as ChangeEvent;
  };
  const ended = read().catch(() => undefined);
  await next();
  return { next, waiting, ended, close: () => closing.abort() };
}
