import type { PrintedDocument } from '../../documents/printed-document';
import type { Table } from '../../documents/table';
import { longDate } from '../../language/formats';
import { coded } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import type { CalendarDate } from '../../values/dates';
import { dotted } from '../../values/dotted';
import { compareText } from '../../values/text';
import { dateIn } from '../../values/zones';
import type { Viewpoint } from '../agenda/agenda';
import { limitsText } from '../checklists/answers';
import { stepsOfOrder } from '../checklists/order-checklist';
import type { ChecklistStep } from '../checklists/steps';
import { unitName } from '../organisation/names';
import type { PreventivePlan } from '../preventive/model';
import { openOrderOf } from '../preventive/occurrences';
import { dueDateOf } from '../preventive/plan-due';
import { machineOf, meterInterval } from '../preventive/plan-meter';
import { textColumns } from '../reports/report';
import { roomKey } from '../rooms/spelling';
import type { WorkOrder } from '../work-orders/model';
import { isUnfinished } from '../work-orders/order-writes';
import { descriptionOf, titleOf } from '../work-orders/system-text';
import { byRoom, machineFacts, type MachineFacts } from './machine-facts';
import { linesOfJob } from './station-answers';

/** What was selected in a list of plans, jobs or orders. */
export interface ChosenWork {
  planIds?: readonly string[];
  orderIds?: readonly string[];
}

interface Task {
  unitId: string;
  machine: MachineFacts;
  title: string;
  instructions: string;
  number: number | null;
  dueOn: CalendarDate | null;
  steps: readonly ChecklistStep[];
  plan: PreventivePlan | undefined;
}

const ordersIn = (db: Reader, { orderIds = [] }: ChosenWork): WorkOrder[] =>
  orderIds.flatMap((id) => db.get('workOrder', id) ?? []);

/** The plans that a visit to the chosen work would serve. */
export const plansOfWork = (db: Reader, work: ChosenWork): string[] => [
  ...new Set([
    ...(work.planIds ?? []),
    ...ordersIn(db, work).flatMap((order) => (isUnfinished(order) && order.planId) || []),
  ]),
];

const NO_MACHINE = { name: '', tag: '', label: '', serial: '', make: '', capacity: '', assetId: null };

function taskOfOrder(db: Reader, order: WorkOrder, timeZone: string): Task {
  const { id, unitId, targetType, targetId, number, dueAt, location } = order;
  const machine = targetType !== 'none' && targetId ? machineFacts(db, { targetType, targetId }) : undefined;
  const plan = db.get('preventivePlan', order.planId);
  const room = machine?.room || (location ?? '');
  return {
    unitId,
    machine: { id, ...NO_MACHINE, ...machine, room, roomKey: roomKey(room) },
    title: plan?.title ?? titleOf(order),
    instructions: plan?.instructions || descriptionOf(order),
    number,
    dueOn: dueAt && dateIn(dueAt, timeZone),
    steps: stepsOfOrder(db, order),
    plan,
  };
}

function tasksOfPlan(db: Reader, planId: string): Task[] {
  const plan = db.get('preventivePlan', planId);
  const machine = plan && machineOf(db, plan);
  if (!machine) return [];
  const { title, instructions } = plan;
  const steps = linesOfJob(db, plan).map(({ step }) => step);
  const [number, dueOn] = [openOrderOf(db, plan)?.number ?? null, dueDateOf(plan)];
  return [{ unitId: machine.unitId, machine: machineFacts(db, plan), title, instructions, number, dueOn, steps, plan }];
}

const BOX = '☐';
const BLANK = '_'.repeat(14);

function blankFor({ kind, unit }: ChecklistStep): string {
  const boxes = (...names: string[]) => names.map((name) => `${BOX}\u00a0${name}`).join('\u2003');
  if (kind === 'passFail') return boxes(t(coded('answer.pass', 'Pass')), t(coded('answer.fail', 'Fail')));
  if (kind === 'tick') return boxes(t(coded('answer.done', 'Done')));
  return kind === 'photo' ? boxes(t('Photo taken')) : `${BLANK} ${unit ?? ''}`;
}

function stepsTable(place: string, { machine, title, instructions, steps, plan }: Task): Table {
  const meter = plan && meterInterval(plan) !== null;
  return {
    title: dotted(place, machine.room, machine.label),
    columns: textColumns(title, t('Answer')),
    shares: [3, 2],
    rows: [
      ...(instructions ? [[instructions, null]] : []),
      ...steps.map((step) => [dotted(step.text, limitsText(step)), blankFor(step)]),
      ...(meter ? [[plan.targetType === 'vehicle' ? t('Odometer') : t('Hour meter'), BLANK]] : []),
      [t('Remarks'), BLANK + BLANK],
    ],
  };
}

/** For someone without the app: where each machine is, and its checklist to fill in by hand. */
export function workSheet(db: Reader, work: ChosenWork, { today, timeZone }: Viewpoint): PrintedDocument {
  const tasks = [
    ...(work.planIds ?? []).flatMap((id) => tasksOfPlan(db, id)),
    ...ordersIn(db, work).map((order) => taskOfOrder(db, order, timeZone)),
  ].sort((a, b) => compareText(unitName(db, a.unitId), unitName(db, b.unitId)) || byRoom(a.machine, b.machine));
  const unitIds = [...new Set(tasks.map(({ unitId }) => unitId))];
  const overviews = unitIds.map((unitId): Table => ({
    title: dotted(unitName(db, unitId), db.get('unit', unitId)?.address),
    columns: [
      ...textColumns(t('Room'), t('Machine'), t('Capacity'), t('Work'), t('Order')),
      { title: t(coded('work.dueDate', 'Due')), kind: 'date' },
    ],
    small: true,
    rows: tasks
      .filter((task) => task.unitId === unitId)
      .map(({ machine, title, number, dueOn }) => {
        return [machine.room, machine.label, machine.capacity, title, number && `#${number}`, dueOn];
      }),
  }));
  return {
    title: t('Work sheet'),
    subtitle: dotted(t('{count, plural, one {# job} other {# jobs}}', { count: tasks.length }), longDate(today)),
    facts: [
      [t('Company'), BLANK + BLANK],
      [t('Date done'), BLANK],
    ],
    tables: [
      ...overviews,
      ...tasks.map((task) => stepsTable(unitIds.length > 1 ? unitName(db, task.unitId) : '', task)),
    ],
    signatures: [t('For the company'), t('For the organisation')],
  };
}
