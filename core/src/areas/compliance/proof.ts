import type { Cell, Table } from '../../documents/table';
import type { Reader } from '../../records/types';
import type { DeviceView } from '../../sync/device/device-view';
import { compareKeys } from '../../values/text';
import type { Viewpoint } from '../agenda/agenda';
import { checklistOf, type ChecklistLine } from '../checklists/order-checklist';
import { equipmentOfAsset } from '../equipment/lookups';
import type { PreventivePlan } from '../preventive/model';
import { machineOf } from '../preventive/plan-meter';
import { during, type Period } from '../reports/period';
import { byRoom, machineFacts, type MachineFacts } from '../rounds/machine-facts';
import type { MaintenanceRecord, WorkOrder } from '../work-orders/model';
import { dutiesOf, scoreOf, type Duty, type Score } from './compliance';
import { planFilterOf, type PlanFilter } from './plan-filter';

export interface ProofQuery extends Period, Omit<PlanFilter, 'contract'> {
  unit: string;
}

export interface ProvenWork {
  record: MaintenanceRecord;
  machine: MachineFacts;
  order: WorkOrder | undefined;
}

export interface ProvenService extends ProvenWork {
  lines: ChecklistLine[];
}

export interface Failure extends ChecklistLine {
  service: ProvenService;
  corrective: WorkOrder | undefined;
  /** It may lie after the period. */
  repair: MaintenanceRecord | undefined;
}

/** What a building can show for a period. Each list goes room by room, and then by date. */
export interface Evidence {
  machines: MachineFacts[];
  plans: PreventivePlan[];
  services: ProvenService[];
  failures: Failure[];
  /** Those that no failure of the period led to. */
  otherRepairs: ProvenWork[];
  duties: Duty[];
}

export interface ProofTotals {
  machines: number;
  services: number;
  failures: number;
  unrepaired: number;
  score: Score;
}

/** The evidence in words, as the server sends it. */
export interface Proof {
  totals: ProofTotals;
  tables: (Omit<Table, 'rows'> & { rows: Cell[][] })[];
}

const workIn = (db: Reader, query: ProofQuery, timeZone: string): MaintenanceRecord[] => {
  const inPeriod = during(query, timeZone);
  return db.all('maintenanceRecord').filter(({ unitId, doneAt }) => unitId === query.unit && inPeriod(doneAt));
};

/** A repair may have been ordered for the machine's asset. */
const machineIdOf = (db: Reader, { targetType, targetId }: MaintenanceRecord): string =>
  (targetType === 'asset' && equipmentOfAsset(db, targetId)?.id) || targetId;

function failuresOf(db: Reader, service: ProvenService): Failure[] {
  return service.lines
    .filter(({ answer }) => answer?.failed || db.get('workOrder', answer?.correctiveOrderId))
    .map((line) => {
      const corrective = db.get('workOrder', line.answer?.correctiveOrderId);
      const [repair] = corrective?.status === 'done' ? db.find('maintenanceRecord', 'workOrderId', corrective.id) : [];
      return { ...line, service, corrective, repair };
    });
}

/** Its machines are those with a plan there now, and any that were serviced or due there in the period. */
export function evidenceOf(db: Reader, query: ProofQuery, viewpoint: Viewpoint): Evidence {
  const isWanted = planFilterOf(db, query);
  const plans = db
    .all('preventivePlan')
    .filter((plan) => plan.active && machineOf(db, plan)?.unitId === query.unit)
    .filter((plan) => isWanted({ ...plan, planId: plan.id }));
  const duties = dutiesOf(db, query, viewpoint);
  const work = workIn(db, query, viewpoint.timeZone);
  const preventive = work.filter((record) => record.kind === 'preventive' && isWanted(record));

  const targets = new Map([...plans, ...duties, ...preventive].map((each) => [each.targetId, each]));
  const machines = [...targets.values()].map((target) => machineFacts(db, target)).sort(byRoom);
  const places = new Map(machines.map(({ id }, at) => [id, at]));
  const proven = (records: MaintenanceRecord[]): ProvenWork[] =>
    records
      .map((record) => ({ record, place: places.get(record.targetId) ?? places.get(machineIdOf(db, record)) ?? -1 }))
      .filter(({ place }) => place >= 0)
      .sort((a, b) => a.place - b.place || compareKeys(a.record.doneAt + a.record.id, b.record.doneAt + b.record.id))
      .map(({ record, place }) => ({
        record,
        machine: machines[place] as MachineFacts,
        order: db.get('workOrder', record.workOrderId),
      }));

  const services = proven(preventive).map((each) => ({
    ...each,
    lines: each.order ? checklistOf(db, each.order) : [],
  }));
  const failures = services.flatMap((service) => failuresOf(db, service));
  const repairIds = new Set(failures.map(({ repair }) => repair?.id));
  const otherRepairs = proven(work.filter(({ id, kind }) => kind === 'corrective' && !repairIds.has(id)));
  return { machines, plans, services, failures, otherRepairs, duties };
}

export const totalsOfEvidence = ({ machines, services, failures, duties }: Evidence): ProofTotals => ({
  machines: machines.length,
  services: services.length,
  failures: failures.length,
  unrepaired: failures.filter(({ repair }) => !repair).length,
  score: scoreOf('', duties),
});

/** What keeps a device from making the proof itself: the period's work, or the answers of so many services. */
export type ProofGap = { lacks: 'work' } | { lacks: 'answers'; services: number };

export function gapInProof(db: DeviceView, query: ProofQuery, timeZone: string): ProofGap | undefined {
  if (db.wholeSince !== null && query.from < db.wholeSince) return { lacks: 'work' };
  const isWanted = planFilterOf(db, query);
  const isBare = ({ workOrderId, roundId }: MaintenanceRecord) =>
    (workOrderId && !db.hasDetails('workOrder', workOrderId)) || (roundId && !db.get('round', roundId));
  const bare = workIn(db, query, timeZone).filter(
    (each) => each.kind === 'preventive' && isWanted(each) && isBare(each),
  );
  return db.horizon.details !== null && bare.length > 0 ? { lacks: 'answers', services: bare.length } : undefined;
}
