import { registerList, type RegisterFilters } from '@fmm/core';
import { useEffect, useState } from 'react';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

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
export const useRegister = (typed: string, { unit, category, status, sort }: RegisterFilters) =>
  registerList(useRecords(), useLagging(typed), { unit, category, status, sort }, useToday());

export type Register = ReturnType<typeof useRegister>;
