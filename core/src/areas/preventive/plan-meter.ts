import type { Reader } from '../../records/types';
import type { Equipment } from '../equipment/model';
import type { Vehicle } from '../fleet/model';
import type { PreventivePlan, Routine } from './model';
import { roundMeter } from '../meters/replacements';

export type Machine = Equipment | Vehicle;
export type OnMachine = Pick<PreventivePlan, 'targetType' | 'targetId'>;

export const machineOf = (db: Reader, { targetType, targetId }: OnMachine): Machine | undefined =>
  db.get(targetType, targetId);

export const machineName = (machine: Machine): string =>
  'plate' in machine ? `${machine.plate} ${machine.model}`.trim() : machine.name;

/** The odometer of a vehicle or the hour meter of equipment. One that was never read stands at zero. */
export const meterOf = (machine: Machine | undefined): number =>
  machine && 'plate' in machine ? machine.odometerKm : (machine?.hours ?? 0);

export const isMeterUnread = (machine: Machine | undefined): boolean =>
  machine && 'plate' in machine ? machine.odometerKm === 0 && !machine.meterReadAt : (machine?.hours ?? null) === null;

export const meterInterval = (plan: Pick<Routine, 'intervalKm' | 'intervalHours'>): number | null =>
  plan.intervalKm ?? plan.intervalHours;

export const dueMeterOf = (plan: Pick<PreventivePlan, 'nextDueKm' | 'nextDueHours'>): number | null =>
  plan.nextDueKm ?? plan.nextDueHours;

export const lastMeterOf = (plan: Pick<PreventivePlan, 'lastDoneKm' | 'lastDoneHours'>): number | null =>
  plan.lastDoneKm ?? plan.lastDoneHours;

/** The due reading moved by some tenths of the interval: the order opens at -1, and work is on time up to +1. */
export function meterMark(plan: PreventivePlan, tenths: number): number | null {
  const due = dueMeterOf(plan);
  return due === null ? null : roundMeter(due + ((meterInterval(plan) ?? 0) * tenths) / 10);
}

export const isMeterNear = (plan: PreventivePlan, meter: number): boolean => meter >= (meterMark(plan, -1) ?? Infinity);
