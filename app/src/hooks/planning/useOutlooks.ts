import { outlooksOf, type DeviceView, type Outlook, type Viewpoint } from '@fmm/core';
import { useMemo } from 'react';
import { useOrganisation, useRecords } from '../useRecords';
import { useToday } from '../useToday';

export function useViewpoint(): Viewpoint {
  const today = useToday();
  const { timeZone } = useOrganisation();
  return useMemo(() => ({ today, timeZone }), [today, timeZone]);
}

const SOURCES = [
  'preventivePlan',
  'planOccurrence',
  'equipment',
  'vehicle',
  'meterReading',
  'odometerReading',
] as const;

let last: { from: unknown[]; outlooks: Outlook[] } | undefined;

// Home stays mounted under every screen, so a change to anything else must not cost a pass over all plans.
function remembered(db: DeviceView, viewpoint: Viewpoint): Outlook[] {
  const from = [viewpoint.today, viewpoint.timeZone, ...SOURCES.map((entity) => db.all(entity))];
  if (!last?.from.every((each, at) => each === from[at])) last = { from, outlooks: outlooksOf(db, viewpoint) };
  return last.outlooks;
}

/** Every running plan with its next work. The list stays the same until something that it depends on changes. */
export const useOutlooks = (): Outlook[] => remembered(useRecords(), useViewpoint());
