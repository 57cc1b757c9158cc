import { startersBeside, templatesByTitle } from '@fmm/core';
import { useRecords } from '../useRecords';

/** The organisation's templates that have steps, and then the starters. */
export function useChecklistOptions() {
  const own = templatesByTitle(useRecords());
  return [...own, ...startersBeside(own)]
    .filter(({ checklist }) => checklist.length > 0)
    .map(({ id, title }) => ({ value: id, label: title }));
}
