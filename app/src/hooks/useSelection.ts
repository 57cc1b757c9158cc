import { useState } from 'react';

export interface Selection {
  /** Null while the list is not in selecting mode. */
  ids: ReadonlySet<string> | null;
  set(ids: Iterable<string> | null): void;
  add(items: readonly { id: string }[]): void;
  toggle(id: string): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  return {
    ids,
    set: (next) => setIds(next && new Set(next)),
    add: (items) => setIds((chosen) => new Set([...(chosen ?? []), ...items.map(({ id }) => id)])),
    toggle: (id) =>
      setIds((chosen) => {
        const next = new Set(chosen);
        return next.delete(id) ? next : next.add(id);
      }),
  };
}
