import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { seesEveryUnit } from '../../records/roles';
import type { Actor, Reader } from '../../records/types';
import { SYSTEM_USER_ID } from '../../values/ids';
import { byName } from '../../values/text';
import { DELETED_USER_NAME, type Unit } from './model';

export const unitName = (db: Reader, id: string | null): string => db.get('unit', id)?.name ?? t('Unknown unit');

/** A person's name, or what stands in for it, as a parameter of words that are stored or sent. */
export function whoIs(db: Reader, id: string | null): string | Message {
  if (id === SYSTEM_USER_ID) return coded('user.system', 'Automatic');
  const user = db.get('user', id);
  return user && !user.erasedAt && !user.deletedAt ? user.displayName : DELETED_USER_NAME;
}

export function userName(db: Reader, id: string | null): string {
  const who = whoIs(db, id);
  return typeof who === 'string' ? who : t(who);
}

export const openUnits = (db: Reader): readonly Unit[] =>
  db
    .all('unit')
    .filter((unit) => !unit.archivedAt)
    .sort(byName);

/** Whether this person has the unit's records. Everyone knows its name. */
export const seesUnit = ({ role, unitIds }: Pick<Actor, 'role' | 'unitIds'>, unitId: string): boolean =>
  seesEveryUnit(role) || unitIds.includes(unitId);

/** The units that a person sees, in words. */
export const unitsOfUser = (db: Reader, { role, unitIds }: Pick<Actor, 'role' | 'unitIds'>): string =>
  seesEveryUnit(role) ? t('All units') : unitIds.map((id) => unitName(db, id)).join(', ') || t('No units');

export const unitCount = (count: number): string => t('{count, plural, one {# unit} other {# units}}', { count });
