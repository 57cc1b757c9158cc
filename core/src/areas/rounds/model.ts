import type { Signature } from '../../documents/signature';
import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import { OFFICE, seesEveryUnit } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { PLAN_TARGETS, type PlanTarget } from '../preventive/model';
import { planOrderId } from '../preventive/occurrences';

export const MOST_MACHINES_AT_ONCE = 1000;

/** One time that a plan came due. */
export interface JobKey {
  planId: string;
  occurrence: number;
}

/** What someone found at one machine of a round. It lasts until that job's order is done. */
export interface RoundStop extends Stamped, JobKey {
  targetType: PlanTarget;
  targetId: string;
  /** Null for a machine that was not found, whose order stays as it was. */
  workOrderId: string | null;
  outcome: 'checked' | 'notFound';
  reading: number | null;
  userId: string;
  at: Instant;
  /** The round that ended without finding the machine, which then waits for the next. */
  roundId: string | null;
}

/** A finished round. The records of its machines point to it. */
export interface Round extends Stamped {
  unitId: string;
  title: string;
  note: string;
  signature: Signature | null;
  finishedAt: Instant;
  notFoundIds: string[];
}

/** A company's visit to many machines. Their records point to it, and its certificate is attached to it. */
export interface Visit extends Stamped {
  company: string;
  certificate: string | null;
  notes: string;
  doneAt: Instant;
  /** Where its machines were. */
  unitIds: string[];
}

/** Who answers for a building's maintenance, and signs its proof. They need not be a user. */
export interface TechnicalLead extends Stamped {
  unitId: string;
  name: string;
  registration: string | null;
}

export interface RoundRecords {
  roundStop: RoundStop;
  round: Round;
  visit: Visit;
  technicalLead: TechnicalLead;
}

/** A job has one stop, whoever makes it on whichever device. */
export const stopIdOfOrder = (orderId: string): string => derivedId('round stop', orderId);

export const stopIdOf = ({ planId, occurrence }: JobKey): string => stopIdOfOrder(planOrderId(planId, occurrence));

export const roundEntities: EntityTable<RoundRecords> = {
  roundStop: {
    name: coded('entity.roundStop', 'Check in a round'),
    // As a child of its order, a check keeps the order from being withdrawn as untouched.
    parents: [
      { field: 'targetId', typeField: 'targetType', entities: PLAN_TARGETS },
      { field: 'workOrderId', entities: ['workOrder'] },
    ],
  },
  round: {
    name: coded('entity.round', 'Round'),
    onHome: NOT_ON_HOME,
    units: ['unitId'],
    personal: ['signature'],
    window: { dated: { reach: 'details', by: ['finishedAt'] } },
  },
  visit: {
    name: coded('entity.visit', "Contractor's visit"),
    onHome: NOT_ON_HOME,
    audience: (actor, { unitIds }) => seesEveryUnit(actor.role) || unitIds.some((id) => actor.unitIds.includes(id)),
  },
  technicalLead: {
    name: coded('entity.technicalLead', 'Technical lead'),
    onHome: NOT_ON_HOME,
    audience: ({ role }) => OFFICE.includes(role),
    personal: ['name', 'registration'],
  },
};
