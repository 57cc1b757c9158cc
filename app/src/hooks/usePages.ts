import { everyItem, paged, type Paged } from '@fmm/core';
import { useMemo, useState } from 'react';

const PAGE = 500;

/** As much of a list as has been scrolled to. A list lays out every item that it is given, in view or not. */
export function usePages<Item>(list: readonly Item[] | Paged<Item>) {
  const [wanted, setWanted] = useState(PAGE);
  return useMemo(() => {
    const answer = 'total' in list ? list : paged(list);
    return {
      items: answer.first(wanted),
      everything: () => everyItem(answer),
      showMore: wanted < answer.total ? () => setWanted(2 * wanted) : undefined,
    };
  }, [list, wanted]);
}
