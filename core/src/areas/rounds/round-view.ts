import { query } from '../../records/query';
import { MAINTAINERS } from '../../records/roles';
import type { Actor, Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import { compareKeys } from '../../values/text';
import { dateIn } from '../../values/zones';
import { outlooksOf, type Job, type Outlook, type Viewpoint } from '../agenda/agenda';
import { assetByCode, tagKeyOf } from '../assets/codes';
import type { PreventivePlan } from '../preventive/model';
import { currentOrderId, plansOn } from '../preventive/occurrences';
import { machineOf } from '../preventive/plan-meter';
import { isManager } from '../work-orders/access';
import { isBegunByOther } from './finish-round';
import { byRoom, machineFacts, type MachineFacts } from './machine-facts';
import { MOST_MACHINES_AT_ONCE, type RoundStop } from './model';

/** A round is no record until it is finished: it is all the work of one title that is due in one building. */
export interface RoundKey {
  unit: string;
  work: string;
}

export type StopState = 'waiting' | 'passed' | 'failed' | 'notFound';

/** One machine of a round. */
export interface Station {
  /** Its plan's. */
  id: string;
  outlook: Outlook;
  machine: MachineFacts;
  state: StopState;
  /** While it waits, this is an earlier round's "not found", if anything. */
  stop: RoundStop | undefined;
}

const stopOf = (db: Reader, { id, targetId, occurrence }: PreventivePlan): RoundStop | undefined =>
  db.find('roundStop', 'targetId', targetId).find((stop) => stop.planId === id && stop.occurrence === occurrence);

function stateOf(db: Reader, plan: PreventivePlan, stop: RoundStop | undefined): StopState {
  if (!stop || stop.roundId) return 'waiting';
  if (stop.outcome === 'notFound') return 'notFound';
  return db.find('checklistAnswer', 'workOrderId', currentOrderId(plan)).some(({ failed }) => failed)
    ? 'failed'
    : 'passed';
}

/** Whether the job has come near enough to be done with the others, and this person may do it. */
function joinsRound(db: Reader, actor: Actor, outlook: Outlook, { today, timeZone }: Viewpoint): boolean {
  const { plan, group, covered, orderId } = outlook;
  if (!MAINTAINERS.includes(actor.role)) return false;
  if (stopOf(db, plan)?.roundId === null) return true;
  const order = db.get('workOrder', orderId);
  if (covered || (order && isBegunByOther(order, actor.id) && !isManager(actor))) return false;
  if (group === 'overdue' || group === 'today') return true;
  // A weekly job is near again as soon as it is done, and must not come straight back into today's round.
  return (group === 'week' || !!order) && !(plan.lastDoneAt && dateIn(plan.lastDoneAt, timeZone) === today);
}

/** A round's machines, room by room. It reads only that building, so that its cost doesn't grow with the town. */
export function stationsOf(db: Reader, actor: Actor, { unit, work }: RoundKey, viewpoint: Viewpoint): Station[] {
  const plans = [...db.find('equipment', 'unitId', unit), ...db.find('vehicle', 'unitId', unit)]
    .flatMap(({ id }) => plansOn(db, id))
    .filter(({ title }) => title === work)
    // A machine that was checked before its plan was stopped still needs its round finished.
    .map((plan) => (!plan.active && stopOf(db, plan)?.outcome === 'checked' ? { ...plan, active: true } : plan));
  return outlooksOf(db, viewpoint, plans)
    .filter((outlook) => joinsRound(db, actor, outlook, viewpoint))
    .map((outlook) => {
      const { plan } = outlook;
      const stop = stopOf(db, plan);
      return { id: plan.id, outlook, machine: machineFacts(db, plan), state: stateOf(db, plan, stop), stop };
    })
    .sort((a, b) => byRoom(a.machine, b.machine) || compareKeys(a.id, b.id))
    .slice(0, MOST_MACHINES_AT_ONCE);
}

export const isWaiting = ({ state }: Station): boolean => state === 'waiting';

export const roomsOfRound = (stations: readonly Station[]): Station[][] => [
  ...groupBy(stations, ({ machine }) => machine.roomKey).values(),
];

/** The last machine that this person dealt with, which is where they stand. */
export const lastStation = (stations: readonly Station[], userId: string): Station | undefined =>
  stations
    .filter((station) => !isWaiting(station) && station.stop?.userId === userId)
    .sort((a, b) => compareKeys(b.stop?.at ?? '', a.stop?.at ?? ''))[0];

/** What comes up after a machine: the rest of its room, then the rooms after it, and then those that were passed by. */
export function nextStation(stations: readonly Station[], after: Station | undefined): Station | undefined {
  const at = after ? stations.indexOf(after) : -1;
  const waiting = [...stations.slice(at + 1), ...stations.slice(0, at + 1)].filter(isWaiting);
  return waiting.find(({ machine }) => machine.roomKey === after?.machine.roomKey) ?? waiting[0];
}

/** The round's machine behind a label, a tag, a plate or a serial number. */
export function stationByCode(db: Reader, stations: readonly Station[], code: string): Station | undefined {
  const asset = assetByCode(db, code);
  const key = tagKeyOf(code);
  const matching = stations.filter(({ machine }) =>
    asset ? machine.assetId === asset.id : [machine.tag, machine.serial].some((text) => text && tagKeyOf(text) === key),
  );
  return matching.find(isWaiting) ?? matching[0];
}

/** The rounds in which this person has checked machines that no finished round holds yet. */
export const unfinishedRounds = query((db, userId: string): (RoundKey & { checked: number })[] => {
  const keys = db.all('roundStop').flatMap((stop): RoundKey[] => {
    const plan = stop.outcome === 'checked' && stop.userId === userId && db.get('preventivePlan', stop.planId);
    const machine = plan && plan.occurrence === stop.occurrence && machineOf(db, plan);
    return machine ? [{ unit: machine.unitId, work: plan.title }] : [];
  });
  return [...groupBy(keys, ({ unit, work }) => unit + work).values()].map((alike) => ({
    ...(alike[0] as RoundKey),
    checked: alike.length,
  }));
});

export interface RoundOfJobs {
  jobs: Job[];
  /** How many have been checked or not found. */
  done: number;
}

/** A line of the agenda by building: a job, or the most pressing job of a round with all of that round's. */
export interface BuildingJob extends Job {
  round?: RoundOfJobs;
  /** It is not near yet, and is listed after all the buildings. */
  later?: boolean;
}

/** Takes the agenda's jobs, the most pressing first. Buildings keep that order, and like work in each is one round. */
export function byBuilding(db: Reader, actor: Actor, jobs: readonly Job[], viewpoint: Viewpoint): BuildingJob[] {
  const isNear = ({ outlook }: Job) => outlook.group !== 'later' || joinsRound(db, actor, outlook, viewpoint);
  const linesOf = (inBuilding: Job[]): BuildingJob[] => {
    const alike = groupBy(inBuilding, (job) =>
      joinsRound(db, actor, job.outlook, viewpoint) ? job.outlook.plan.title : job,
    );
    return [...alike.values()].map((together) => {
      const first = together[0] as Job;
      const done = together.filter(({ outlook }) => stopOf(db, outlook.plan)?.roundId === null).length;
      return together.length > 1 || done > 0 ? { ...first, round: { jobs: together, done } } : first;
    });
  };
  const byNearness = groupBy(jobs, isNear);
  const buildings = [...groupBy(byNearness.get(true) ?? [], ({ unitId }) => unitId).values()];
  return [...buildings.flatMap(linesOf), ...(byNearness.get(false) ?? []).map((job) => ({ ...job, later: true }))];
}
