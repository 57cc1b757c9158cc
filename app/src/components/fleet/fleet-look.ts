import {
  coded,
  isMissed,
  meterText,
  RUN_STATUS_NAMES,
  runKm,
  t,
  VEHICLE_STATUS_NAMES,
  type CalendarDate,
  type RouteKind,
  type Run,
  type RunStatus,
  type VehicleStatus,
} from '@fmm/core';
import type { Tone } from '../../theme';
import type { BadgeLook, IconName } from '../../types/look';

const VEHICLE_TONES: Record<VehicleStatus, Tone> = { active: 'green', workshop: 'amber', inactive: 'grey' };
const RUN_TONES: Record<RunStatus, Tone> = { planned: 'blue', running: 'violet', done: 'green', skipped: 'grey' };

export const ROUTE_LOOKS: Record<RouteKind, { icon: IconName; tone: Tone }> = {
  transport: { icon: 'navigate', tone: 'blue' },
  mowing: { icon: 'leaf', tone: 'green' },
};

export const RUN_ICONS: Record<RunStatus, IconName> = {
  planned: 'calendar',
  running: 'play',
  done: 'checkmark',
  skipped: 'play-skip-forward',
};

export const vehicleBadge = (status: VehicleStatus): BadgeLook => ({
  label: t(VEHICLE_STATUS_NAMES[status]),
  tone: VEHICLE_TONES[status],
});

export const runBadge = (run: Run, today: CalendarDate): BadgeLook =>
  isMissed(run, today)
    ? { label: t(coded('runStatus.missed', 'Missed')), tone: 'red' }
    : { label: t(RUN_STATUS_NAMES[run.status]), tone: RUN_TONES[run.status] };

export const kmText = (km: number): string => meterText('vehicle', km);

/** The distance of a run that has ended, or else where it started. */
export function runKmText(run: Run): string | null {
  const km = runKm(run);
  return km !== null ? kmText(km) : run.startKm !== null ? t('From {km}', { km: kmText(run.startKm) }) : null;
}
