import { LRUCache } from 'lru-cache';
import type { Database } from '../storage/database';
import type { LoadingSource } from '../storage/loading-source';
import type { Span } from '../storage/record-tables';
import { readChanges, type Changes } from './changes';
import { sourceAround } from './visible-changes';

export interface SpanRequest extends Span {
  orgId: string;
  epoch: string;
  /** Whether the reader is limited to some units, and so needs parents and the log of what changed units. */
  byUnit: boolean;
}

/** A span as it is stored, before anyone's scope is applied. */
export interface SpanContents {
  changes: Changes;
  source: LoadingSource;
}

/** `head` is where the organisation stands now, and `floor` where it stood when this reader's first sync began. */
type ReadSpan = (
  database: Database,
  span: SpanRequest,
  moments: { head: number; floor: number },
) => Promise<SpanContents>;

export const freshSpan: ReadSpan = async (database, { orgId, after, upTo, byUnit }, { floor }) => {
  const scopeAfter = byUnit ? Math.max(after, floor) : upTo;
  const changes = await readChanges(database, orgId, { after, upTo, scopeAfter });
  return { changes, source: sourceAround(changes, database, orgId) };
};

const recentSpans = new LRUCache<string, { head: number; contents: SpanContents }>({
  max: 24,
  ttl: 10_000,
  ttlAutopurge: true,
});

/**
 * Lets devices that catch up together share one reading of each span, one after the other. A kept span is what they
 * would have got by asking a moment sooner, provided that their first sync had begun by then: what changed before its
 * beginning would never be put right.
 */
export const sharedSpan: ReadSpan = async (database, span, moments) => {
  const key = `${JSON.stringify(span)} ${span.upTo <= moments.floor}`;
  const kept = recentSpans.get(key);
  if (kept && kept.head >= moments.floor) return kept.contents;
  const contents = await freshSpan(database, span, moments);
  recentSpans.set(key, { head: moments.head, contents });
  return contents;
};
