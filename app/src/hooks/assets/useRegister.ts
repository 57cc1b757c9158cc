import { REGISTER_FILTER_NAMES, registerList, type RegisterFilters } from '@fmm/core';
import { useEffect, useState } from 'react';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

const FILTER_NAMES = [...REGISTER_FILTER_NAMES, 'status'] as const;

/** The parameters that take every filter off. */
export const NO_FILTERS: RegisterFilters = Object.fromEntries(FILTER_NAMES.map((name) => [name, undefined]));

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
export function useRegister(typed: string, params: RegisterFilters) {
  const filters = Object.fromEntries([...FILTER_NAMES, 'sort' as const].map((name) => [name, params[name]]));
  return registerList(useRecords(), useLagging(typed), filters, useToday());
}

export type Register = ReturnType<typeof useRegister>;
