import { longDate } from '../../language/formats';
import { coded } from '../../language/message';
import { t } from '../../language/translate';
import { daysBetween, type CalendarDate } from '../../values/dates';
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
  if (!warrantyEnd) return t(coded('warranty.none', 'None recorded'));
  const state = warrantyState(equipment, today);
  const date = longDate(warrantyEnd);
  if (state === 'expired') return t(coded('warranty.ended', 'Ended on {date}', { date }));
  if (state === 'valid') return t('Until {date}', { date });
  const days = daysBetween(today, warrantyEnd);
  return days === 0
    ? t('Ends today')
    : t('Ends in {days, plural, one {# day} other {# days}}, on {date}', { days, date });
}
