import type { SearchHit, SearchKind } from '@fmm/core';

/** Where the one search can lead this person. */
export interface SearchWays {
  kinds: readonly SearchKind[];
  open(hit: Pick<SearchHit, 'kind' | 'id'>): void;
  /** The kind's own list, if they have one with a search. */
  listOf(kind: SearchKind): { title: string; open(typed: string): void } | undefined;
}
