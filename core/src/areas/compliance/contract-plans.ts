import { query } from '../../records/query';
import type { CalendarDate } from '../../values/dates';
import { dateIn } from '../../values/zones';
import type { Viewpoint } from '../agenda/agenda';
import type { Contract } from '../contracts/model';
import { planStandings } from '../preventive/plan-lists';
import type { ComplianceQuery } from './compliance';

export const plansOfContract = query((db, contractId: string, today: CalendarDate) =>
  planStandings(
    db,
    db.all('preventivePlan').filter((plan) => plan.contractId === contractId),
    today,
  ),
);

/** A company answers only for what came due during its contract. Undefined before that has begun. */
export function termOfContract(contract: Contract, { today, timeZone }: Viewpoint): ComplianceQuery | undefined {
  const { id, startDate, endDate, createdAt } = contract;
  const [from, to] = [startDate ?? dateIn(createdAt, timeZone), endDate && endDate < today ? endDate : today];
  return from <= to ? { from, to, contract: id } : undefined;
}
