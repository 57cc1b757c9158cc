import { inLanguage } from '../../language/language';
import { isMessage, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { countBy, inChunks } from '../../values/collections';
import { derivedId } from '../../values/ids';
import type { PreventivePlan } from '../preventive/model';
import type { ImportPlan, Planning, RowPlan } from './import-plan';
import type { ListedMachine } from './listed-machines';
import { rowProblem } from './read-list';
import { RowMerge, type Recollection } from './row-merge';
import { coveringIntents, TaskPlanner, type Serviced, type TaskPlan } from './task-planner';

const MACHINES_AT_A_TIME = 500;
const NO_TASK: TaskPlan = { intents: [], changed: [], warnings: [], unplaced: [] };

/** What a machine's first row does to the machine itself. */
export interface MachinePlan extends Pick<RowPlan, 'intents' | 'handover' | 'warnings'> {
  label: string;
  changed: string[];
  moves?: boolean;
}

/** A machine that a list means, which may be a new one. */
export interface PlacedMachine extends Serviced {
  isNew: boolean;
  /** It is out of use for good, so it gets no plans. */
  retired?: boolean;
  /** `unplaced` is what its rows say that no plan holds. */
  plan(unplaced: string[]): MachinePlan | Message;
}

export interface MachinePlanner {
  /** The stored records that a machine's rows speak of, its own first. */
  idsOf(machine: ListedMachine): string[];
  place(machine: ListedMachine, merge: RowMerge): PlacedMachine | Message;
}

function summaryOf(rows: readonly RowPlan[]): string[] {
  const counts = countBy(
    rows.flatMap(({ intents }) => intents),
    ([op]) => op,
  );
  const machines = (counts.get('equipment create') ?? 0) + (counts.get('vehicle create') ?? 0);
  const [plans = 0, assets = 0] = [counts.get('preventivePlan create'), counts.get('asset create')];
  const made = t(
    'This makes {machines, plural, one {# machine} other {# machines}}, {assets, plural, one {# asset} other {# assets}} and {plans, plural, one {# plan} other {# plans}}.',
    { machines, assets, plans },
  );
  return plans + assets > 0 ? [made] : [];
}

/** Plans a list machine by machine. A machine's first row makes or changes it, and each row brings its own task. */
export async function planMachines(
  planning: Planning,
  listed: { machines: ListedMachine[] } & Pick<ImportPlan, 'problems'>,
  plannerOf: (machine: ListedMachine) => MachinePlanner,
): Promise<Pick<ImportPlan, 'rows' | 'problems' | 'tasks' | 'questions' | 'notes'>> {
  const { list, options, language, read, recall, planned } = planning;
  const tasks = await TaskPlanner.open(planning);
  const rows: RowPlan[] = [];
  const problems = [...list.problems, ...listed.problems];

  // What files have said under this id outlives the machine.
  const listingId = ({ key, row }: ListedMachine): string =>
    `row:${derivedId('importedMachine', key, row.cells.unit ? '' : (options.defaultUnitId ?? ''))}`;

  function planMachine(
    machine: ListedMachine,
    plans: readonly PreventivePlan[],
    past: Recollection,
  ): RowPlan[] | Message {
    const merge = new RowMerge(past, options, machine.row.row);
    const placed = plannerOf(machine).place(machine, merge);
    if (isMessage(placed)) return placed;
    if (!merge.makes(listingId(machine), 'machine', !placed.isNew, () => t('Machine')) && placed.isNew) {
      const skipped = { outcome: 'unchanged', label: machine.row.cells.plate ?? placed.name, change: '' } as const;
      const { differences } = merge;
      return machine.rows.map((row, at) => ({ ...row, ...skipped, intents: [], ...(at === 0 && { differences }) }));
    }
    const matched = tasks.match(machine.rows, plans, merge);
    const ofTasks = matched.map((wanted, at) => {
      merge.row = machine.rows[at]?.row as number;
      return placed.retired ? NO_TASK : tasks.plan(wanted, placed, machine.taskLines[at] ?? [], merge);
    });
    ofTasks.findLast(({ intents }) => intents.length > 0)?.intents.push(...coveringIntents(matched.flat()));
    merge.row = machine.row.row;
    const own = placed.plan(ofTasks.flatMap(({ unplaced }) => unplaced));
    if (isMessage(own)) return own;
    const { differences, sayings } = merge.outcome();
    return machine.rows.map((row, at): RowPlan => {
      const [first, task] = [at === 0 ? own : undefined, ofTasks[at] as TaskPlan];
      const change = [...(first?.changed ?? []), ...task.changed].join(', ');
      return {
        ...row,
        outcome: placed.isNew ? 'created' : first?.moves ? 'moved' : change ? 'updated' : 'unchanged',
        label: own.label,
        change,
        intents: [...(first?.intents ?? []), ...task.intents],
        warnings: [...(first?.warnings ?? []), ...task.warnings],
        unitId: placed.unitId,
        handover: first?.handover,
        follows: at > 0,
        differences: differences.filter(({ key }) => key.startsWith(`${row.row}:`)),
        sayings: first ? sayings : [],
      };
    });
  }

  let done = listed.problems.length;
  for (const piece of inChunks(listed.machines, MACHINES_AT_A_TIME)) {
    const ids = piece.map((machine) => plannerOf(machine).idsOf(machine));
    const plans = await read((db) => ids.map(([id]) => (id ? db.find('preventivePlan', 'targetId', id) : [])));
    const past = await recall([...ids.flat(), ...piece.map(listingId), ...plans.flat().map(({ id }) => id)]);
    inLanguage(language, () =>
      piece.forEach((machine, at) => {
        const plan = planMachine(machine, plans[at] ?? [], past);
        if (isMessage(plan)) for (const row of machine.rows) problems.push(rowProblem(row, plan));
        else for (const row of plan) rows.push(row);
        done += machine.rows.length;
      }),
    );
    await planned(done);
  }
  return inLanguage(language, () => {
    const outcome = tasks.outcome();
    return { rows, problems, ...outcome, notes: [...summaryOf(rows), ...outcome.notes] };
  });
}
