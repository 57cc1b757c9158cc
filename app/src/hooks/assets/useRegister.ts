import {
  categoriesIn,
  countStates,
  inCategory,
  isInState,
  REGISTER_ORDERS,
  searchAssets,
  type RegisterOrder,
} from '@fmm/core';
import { useEffect, useMemo, useState } from 'react';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

export interface RegisterFilters {
  unit?: string;
  category?: string;
  /** An `AssetState`. */
  status?: string;
  sort?: string;
}

/**
 * Follows the text a moment later, so that the field shows a letter before the search runs.
 * React's deferred values would draw the list in a render that can be abandoned, and FlashList changes its layouts as it renders.
 */
function useLagging(text: string): string {
  const [lagging, setLagging] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setLagging(text));
    return () => clearTimeout(timer);
  }, [text]);
  return lagging;
}

/** The register as the search, filters and order leave it. */
export function useRegister(typed: string, { unit, category, status, sort = 'tag' }: RegisterFilters) {
  const all = useRecords().all('asset');
  const today = useToday();
  const query = useLagging(typed);
  const order = Object.hasOwn(REGISTER_ORDERS, sort) ? (sort as RegisterOrder) : 'tag';
  const sorted = useMemo(() => REGISTER_ORDERS[order].arrange(all), [order, all]);
  const narrowed = useMemo(() => {
    const ofCategory = category ? inCategory(sorted, category) : sorted;
    return unit ? ofCategory.filter((asset) => asset.unitId === unit) : ofCategory;
  }, [sorted, unit, category]);
  const found = useMemo(() => searchAssets(narrowed, query), [narrowed, query]);
  return {
    isEmpty: all.length === 0,
    order,
    categories: categoriesIn(all),
    /** Before the status filter, whose pills show these figures. */
    total: found.length,
    counts: useMemo(() => countStates(found, today), [found, today]),
    shown: useMemo(
      () => (status ? found.filter((asset) => isInState(asset, status, today)) : found),
      [found, status, today],
    ),
  };
}

export type Register = ReturnType<typeof useRegister>;
