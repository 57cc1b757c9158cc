import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { authorisation, connection, OUR_FORMAT } from '../api';

// The server sends a heartbeat every 20 seconds. A stream that misses two is dead, whatever the socket says.
const SILENCE_MS = 45_000;

/** Reads `/events` until the stream ends, falls silent or is aborted. `EventSource` can't send a bearer token. */
export async function listenForEvents(stream: AbortController, onEvent: (data: string) => void): Promise<void> {
  const watch = () => setTimeout(() => stream.abort(), SILENCE_MS);
  let watchdog = watch();
  try {
    const headers = { ...authorisation(), ...OUR_FORMAT };
    const response = await fetch(`${connection.server}/events`, { headers, signal: stream.signal });
    if (!response.ok || !response.body) return;
    const parser = createParser({ onEvent: ({ data }) => onEvent(data) });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let part = await reader.read(); !part.done; part = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = watch();
      parser.feed(decoder.decode(part.value, { stream: true }));
    }
  } catch {
    // However it ended, the caller polls and connects again.
  } finally {
    clearTimeout(watchdog);
  }
}
