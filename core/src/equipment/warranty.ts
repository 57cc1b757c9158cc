import { longDate } from '../language/formats';
import { daysBetween, type CalendarDate } from '../values/dates';
import { counted } from '../values/text';
import type { Equipment } from './model';

export type WarrantyState = 'none' | 'valid' | 'expiring' | 'expired';

type Warranted = Pick<Equipment, 'warrantyEnd'>;

const WARNING_DAYS = 30;

/** A warranty still holds on its last day. */
export function warrantyState({ warrantyEnd }: Warranted, today: CalendarDate): WarrantyState {
  if (!warrantyEnd) return 'none';
  if (warrantyEnd < today) return 'expired';
  return daysBetween(today, warrantyEnd) <= WARNING_DAYS ? 'expiring' : 'valid';
}

/** "Ends in 10 days, on 16 January 2027". */
export function warrantyText(equipment: Warranted, today: CalendarDate): string {
  const { warrantyEnd } = equipment;
  if (!warrantyEnd) return 'None recorded';
  const state = warrantyState(equipment, today);
  if (state !== 'expiring') return `${state === 'expired' ? 'Ended on' : 'Until'} ${longDate(warrantyEnd)}`;
  const daysLeft = daysBetween(today, warrantyEnd);
  return daysLeft === 0 ? 'Ends today' : `Ends in ${counted(daysLeft, 'day')}, on ${longDate(warrantyEnd)}`;
}
