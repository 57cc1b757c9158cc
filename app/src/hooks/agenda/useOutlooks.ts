import { everyOutlook, type Outlook, type Viewpoint } from '@fmm/core';
import { useMemo } from 'react';
import { useOrganisation, useRecords } from '../useRecords';
import { useToday } from '../useToday';

export function useViewpoint(): Viewpoint {
  const today = useToday();
  const { timeZone } = useOrganisation();
  return useMemo(() => ({ today, timeZone }), [today, timeZone]);
}

/** Every running plan with its next work. The list stays the same until something that it depends on changes. */
export const useOutlooks = (): Outlook[] => everyOutlook(useRecords(), useViewpoint());
