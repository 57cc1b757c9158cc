import { useMemo, useState } from 'react';

const PAGE = 500;

/** As much of a list as has been scrolled to. A list lays out every item that it is given, in view or not. */
export function usePages<Item>(list: readonly Item[]) {
  const [wanted, setWanted] = useState(PAGE);
  return {
    items: useMemo(() => (wanted < list.length ? list.slice(0, wanted) : list), [list, wanted]),
    showMore: wanted < list.length ? () => setWanted(2 * wanted) : undefined,
    showAll: () => setWanted(Infinity),
  };
}
