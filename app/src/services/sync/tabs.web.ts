import type { Tabs } from './tabs';

export function joinTabs<Message>(name: string, hear: (message: Message) => void): Tabs<Message> {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({ data }: MessageEvent<Message>) => hear(data);
  const closing = new AbortController();
  const { signal } = closing;
  return {
    tell(message) {
      if (!signal.aborted) channel.postMessage(message);
    },
    whenLeading(lead) {
      // Without HTTPS there are no locks and every tab syncs, which is wasteful but safe.
      if (!navigator.locks) return lead();
      const holdUntilClosed = () => {
        lead();
        return new Promise((release) => signal.addEventListener('abort', release));
      };
      navigator.locks.request(name, { signal }, holdUntilClosed).catch(() => undefined);
    },
    close() {
      closing.abort();
      channel.close();
    },
  };
}
