import type { Reader } from '../records/types';
import { oncePerList } from '../values/collections';
import { SYSTEM_USER_ID } from '../values/ids';
import { byName } from '../values/text';
import { DELETED_USER, seesEveryUnit, type Unit, type User } from './model';

export const unitName = (db: Reader, id: string | null): string => db.get('unit', id)?.name ?? 'Unknown unit';

export const userName = (db: Reader, id: string | null): string =>
  id === SYSTEM_USER_ID ? 'Automatic' : (db.get('user', id)?.displayName ?? DELETED_USER);

const openByName = oncePerList((units: readonly Unit[]) => units.filter((unit) => !unit.archivedAt).sort(byName));

export const openUnits = (db: Reader): readonly Unit[] => openByName(db.all('unit'));

/** The units that a person sees, in words. */
export const unitsOfUser = (db: Reader, { role, unitIds }: Pick<User, 'role' | 'unitIds'>): string =>
  seesEveryUnit(role) ? 'All units' : unitIds.map((id) => unitName(db, id)).join(', ') || 'No units';
