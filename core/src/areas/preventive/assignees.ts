import { MAINTAINERS, seesEveryUnit } from '../../records/roles';
import type { Reader } from '../../records/types';
import type { User } from '../organisation/model';

/** Whether this person can be given a plan's work: in one unit, or anywhere. */
export const canDoPlanWork = ({ active, role, unitIds }: User, unitId?: string): boolean =>
  active && MAINTAINERS.includes(role) && (!unitId || seesEveryUnit(role) || unitIds.includes(unitId));

/** A plan keeps its assignee through a deactivation or a move, but its orders then open unassigned. */
export function ableAssignee(db: Reader, userId: string | null, unitId: string): string | null {
  const user = db.get('user', userId);
  return user && canDoPlanWork(user, unitId) ? user.id : null;
}
