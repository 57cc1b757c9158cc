import { dateIn, everyItem, orderNamed, sortedList, type Paged } from '@fmm/core';
import { useMemo } from 'react';
import type { Listing } from '../../types/listing';
import { usePages } from '../usePages';
import { useOrganisation, useRecords } from '../useRecords';
import { useToday } from '../useToday';
import { useParams } from './useListAddress';

/** A list's layout, and its items in the order that the address names. With `presorted`, they come in that order. */
export function useListRows<Item>(listing: Listing<Item>, given: readonly Item[] | Paged<Item>, presorted?: string) {
  const db = useRecords();
  const today = useToday();
  const { timeZone, currency } = useOrganisation();
  const [{ sort = presorted }, setParams] = useParams('sort');
  const layout = useMemo(
    () => listing({ db, today, timeZone, dayOf: (instant) => (instant ? dateIn(instant, timeZone) : null) }),
    [listing, db, today, timeZone],
  );
  const order = useMemo(() => (layout.fixedOrder ? undefined : orderNamed(layout.columns, sort)), [layout, sort]);
  const every = useMemo(() => {
    const items = 'total' in given ? everyItem(given) : given;
    return order && !presorted ? sortedList(items, order) : items;
  }, [given, order, presorted]);
  return {
    ...usePages(every),
    db,
    currency,
    layout,
    every,
    order,
    /** The same column again reverses the order, and a third time goes back to the list's own. */
    sortBy: (id?: string) => setParams({ sort: !id || sort === `-${id}` ? undefined : sort === id ? `-${id}` : id }),
  };
}

export type ListRows<Item> = ReturnType<typeof useListRows<Item>>;
