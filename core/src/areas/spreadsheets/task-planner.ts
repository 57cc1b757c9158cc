import type { Intent } from '../../commands/make-op';
import { inLanguage } from '../../language/language';
import { coded, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { addDays, addMonths } from '../../values/dates';
import { LONG_TEXT } from '../../values/fields';
import { linesIn } from '../exports/cell-spellings';
import { readPlanTerms } from '../exports/plan-terms';
import { unitNameKey } from '../organisation/units';
import type { PreventivePlan } from '../preventive/model';
import type { OnMachine } from '../preventive/plan-meter';
import { COUNTS_HOURS, COUNTS_KM } from '../preventive/routine';
import { shortened } from './asset-row';
import type { ImportPlan, Planning } from './import-plan';
import { BETWEEN_INTERVALS, intervalKey, readInterval, type Intervals } from './intervals';
import { taskWarnings } from './listed-machines';
import type { ListedRow } from './read-list';
import { everyText, noteNewPlan, planEdits, type PlanReading } from './revise-plan';
import type { RowMerge } from './row-merge';
import { dueInMonths } from './service-months';
import { quoted } from './sheet';
import { TaskChecklists } from './task-checklists';
import { TaskTakers } from './task-takers';

const LONGEST_TITLE = 120;
const USUAL_INTERVAL = '12 months';

/** A machine as its tasks need it. */
export interface Serviced extends OnMachine {
  name: string;
  unitId: string;
}

/** What one row does to its machine's plans. */
export interface TaskPlan {
  intents: Intent[];
  changed: string[];
  warnings: Message[];
  /** What it says that no plan holds. */
  unplaced: string[];
}

/** One interval of one row. */
interface Wanted {
  row: ListedRow;
  title: string | undefined;
  intervals: Intervals | undefined;
  plan?: PreventivePlan;
  /** Of the plan that is made for it. */
  madeId?: string;
}

const titleOf = (task: string | undefined) => (task && task.length > LONGEST_TITLE ? shortened(task) : task);
const sameTitle = ({ title }: Wanted, plan: PreventivePlan) =>
  !!title && unitNameKey(title) === unitNameKey(plan.title);
const sameInterval = ({ intervals }: Wanted, plan: PreventivePlan) =>
  !!intervals && intervalKey(intervals) === intervalKey(plan);

/** Lets a machine's new plans cover those that their rows name. These follow the making of all of them. */
export function coveringIntents(wanted: readonly Wanted[]): Intent[] {
  return wanted.flatMap(({ madeId, row }): Intent[] => {
    if (!madeId || !row.cells.covers) return [];
    const titles = linesIn(row.cells.covers).map(([title = '']) => unitNameKey(title));
    const covered = wanted.filter((each) => each.row !== row && titles.includes(unitNameKey(each.title ?? '')));
    const coversPlanIds = covered.flatMap((each) => each.madeId ?? each.plan?.id ?? []);
    return [['preventivePlan update', madeId, { coversPlanIds }]];
  });
}

/** Makes a plan for each task of a list, or brings it up to date. */
export class TaskPlanner {
  private readonly standIn: Intervals | undefined;
  /** What an untitled plan is called, in each language. */
  private readonly plainTitles: string[];
  private withoutInterval = 0;
  private datesWithoutPlan = 0;

  static async open(planning: Planning): Promise<TaskPlanner> {
    const { takers, templates, timeZone } = await planning.read((db) => ({
      takers: new TaskTakers(db),
      templates: db.all('planTemplate'),
      timeZone: db.all('organisation')[0]?.timeZone ?? 'UTC',
    }));
    const checklists = inLanguage(planning.language, () => new TaskChecklists(templates, planning.options.checklists));
    return new TaskPlanner(planning, takers, checklists, timeZone);
  }

  private constructor(
    private readonly planning: Planning,
    private readonly takers: TaskTakers,
    private readonly checklists: TaskChecklists,
    private readonly timeZone: string,
  ) {
    this.standIn = readInterval(planning.options.interval ?? '');
    this.plainTitles = planning.languages.map((each) => inLanguage(each, () => t('Scheduled service')));
  }

  /** For each of a machine's rows, its intervals with the plans that they mean. */
  match(rows: readonly ListedRow[], plans: readonly PreventivePlan[], merge: RowMerge): Wanted[][] {
    const wanted = rows.map((row) =>
      (row.cells.interval ?? '').split(BETWEEN_INTERVALS).map((key): Wanted => ({
        row,
        title: titleOf(row.cells.task),
        intervals: key ? readInterval(key) : undefined,
      })),
    );
    const grounds: ((each: Wanted, plan: PreventivePlan) => boolean)[] = [
      (each, plan) => sameTitle(each, plan) && sameInterval(each, plan),
      sameTitle,
      ({ title }, plan) => !!title && merge.lastSaid(plan.id, 'title', title),
      (each, plan) => (!each.title || this.isUntitled(plan)) && sameInterval(each, plan),
      ({ title, intervals }, plan) => !title && (plan.imported || (!intervals && plans.length === 1)),
    ];
    const free = new Set(plans);
    for (const means of grounds) {
      for (const each of free.size > 0 ? wanted.flat() : []) {
        each.plan ??= plans.find((plan) => free.has(plan) && means(each, plan));
        if (each.plan) free.delete(each.plan);
      }
    }
    return wanted;
  }

  /** `lines` are the row's cells that have no field. A plan keeps them in its instructions. */
  plan(wanted: readonly Wanted[], machine: Serviced, lines: readonly string[], merge: RowMerge): TaskPlan {
    const { row } = wanted[0] as Wanted;
    const { task, lastDone, nextDue, unmovedDate } = row.cells;
    const result: TaskPlan = { intents: [], changed: [], warnings: taskWarnings(row), unplaced: [] };
    const kept = [...lines];
    const said = this.read(row, machine, kept, result.warnings);
    for (const each of wanted) {
      const { title, plan, intervals: written } = each;
      const reading = { ...said, title, intervals: this.countable(written, machine, result.warnings) };
      const isToBeMade = (intervals: Intervals) =>
        merge.makes(
          machine.targetId,
          `plan:${unitNameKey(title ?? '')}:${intervalKey(intervals)}`,
          !!plan,
          () => title ?? t('Plan'),
        );
      const intervals = reading.intervals ?? (nextDue || task ? this.standInFor(row, machine) : undefined);
      if (plan) {
        isToBeMade(reading.intervals ?? plan);
        this.revise(plan, reading, merge, result);
      } else if (intervals) {
        if (isToBeMade(intervals))
          each.madeId = this.make(
            { ...this.inItsMonths(reading, row), intervals, unmovedDate },
            machine,
            merge,
            result,
          );
      } else {
        if (nextDue && !this.standIn) this.withoutInterval++;
        else if (task)
          result.warnings.push(
            coded('row.noInterval', '{text} has no interval, so it gets no plan', { text: quoted(task) }),
          );
        else if (lastDone) this.datesWithoutPlan++;
        result.unplaced.push(
          [task, written && intervalKey(written), task && lastDone, ...kept].filter(Boolean).join(' · '),
        );
      }
    }
    result.unplaced = result.unplaced.filter(Boolean);
    return result;
  }

  outcome(): Pick<ImportPlan, 'tasks' | 'questions' | 'notes'> {
    const { withoutInterval, datesWithoutPlan, checklists } = this;
    const message = t(
      '{count, plural, one {# row has} other {# rows have}} a due date and no interval. How often is the work due?',
      { count: withoutInterval },
    );
    const unused = t(
      'The last service is not kept for {count, plural, one {# row} other {# rows}} without an interval.',
      { count: datesWithoutPlan },
    );
    return {
      tasks: checklists.tasks,
      questions: [
        ...(withoutInterval > 0 ? [{ option: 'interval', message, proposed: USUAL_INTERVAL } as const] : []),
        ...checklists.questions(),
      ],
      notes: datesWithoutPlan > 0 ? [unused] : [],
    };
  }

  /** A new plan keeps to the months that its row names, however late a service is done. */
  private inItsMonths(reading: PlanReading, { cells: { months } }: ListedRow): PlanReading {
    if (!months) return reading;
    const { today } = this.planning;
    const isDoneThisMonth = reading.lastDoneAt?.startsWith(today.slice(0, 8));
    const from = isDoneThisMonth ? addMonths(`${today.slice(0, 8)}01`, 1) : today;
    const nextDueAt = reading.nextDueAt ?? dueInMonths(months, from);
    return { ...reading, nextDueAt, terms: { schedule: 'fixed', ...reading.terms } };
  }

  private isUntitled({ imported, title }: PreventivePlan): boolean {
    return imported && this.plainTitles.includes(title);
  }

  /** "As needed" with no date says that there is to be no plan. */
  private standInFor({ cells, unread }: ListedRow, machine: Serviced): Intervals | undefined {
    const declined = !cells.nextDue && unread?.some(({ field }) => field === 'interval');
    return declined ? undefined : this.countable(this.standIn, machine, []);
  }

  /** Without the meter that this kind of machine does not have. */
  private countable(intervals: Intervals | undefined, { targetType }: Serviced, warnings: Message[]) {
    const foreign = targetType === 'vehicle' ? 'intervalHours' : 'intervalKm';
    if (!intervals?.[foreign]) return intervals;
    warnings.push(targetType === 'vehicle' ? COUNTS_KM : COUNTS_HOURS);
    const rest = { ...intervals, [foreign]: null };
    return intervalKey(rest) ? rest : undefined;
  }

  /** Adds to `kept` and `warnings` whatever a plan can't take. */
  private read({ cells }: ListedRow, machine: Serviced, kept: string[], warnings: Message[]): PlanReading {
    const { list, languages, today } = this.planning;
    const headingOf = (field: string) => list.layout.columns[field] ?? field;
    const setAside = (field: string, why: (cell: Record<'text' | 'heading', string>) => Message) => {
      const text = cells[field] ?? '';
      // E-mail addresses are kept only by choice.
      if (!text.includes('@')) kept.push(`${headingOf(field)}: ${text}`);
      warnings.push(why({ text: quoted(text), heading: quoted(headingOf(field)) }));
    };
    const lastDoneAt = cells.lastDone && cells.lastDone <= today ? cells.lastDone : undefined;
    if (cells.lastDone && !lastDoneAt)
      setAside('lastDone', (cell) => coded('row.stillToCome', '{text} under {heading} is still to come', cell));
    // Some sheets keep the date on which the service that was done had been due.
    const nextDueAt = cells.nextDue && cells.nextDue > (lastDoneAt ?? '') ? cells.nextDue : undefined;

    const assigneeId = this.takers.person(cells.assignee, machine.unitId);
    const named = this.takers.contract(cells.contract);
    const assigned = assigneeId ? undefined : this.takers.contract(cells.assignee);
    if (cells.assignee && !assigneeId && !assigned)
      setAside('assignee', (cell) =>
        coded('row.notAssignee', '{text} under {heading} is nobody who can be given this work', cell),
      );
    if (cells.contract && !named)
      setAside('contract', (cell) =>
        coded('row.notContract', '{text} under {heading} is none of your contracts', cell),
      );

    const { typed: terms, warnings: untaken } = readPlanTerms(cells, machine.targetType, languages);
    warnings.push(...untaken);
    if (cells.priority && !terms.priority) kept.push(`${headingOf('priority')}: ${cells.priority}`);
    if (terms.instructions) kept.unshift(terms.instructions);
    const whole = cells.task && cells.task.length > LONGEST_TITLE ? [cells.task] : [];
    const instructions = [...whole, ...kept].join('\n');
    if (instructions.length > LONG_TEXT)
      warnings.push(
        coded('row.instructionsCut', 'Its instructions are cut off after {limit, number} characters', {
          limit: LONG_TEXT,
        }),
      );
    if (instructions) terms.instructions = instructions.slice(0, LONG_TEXT).replace(/\p{Surrogate}$/u, '');
    return { lastDoneAt, nextDueAt, assigneeId, contractId: named ?? assigned, terms };
  }

  private make(
    reading: PlanReading & { intervals: Intervals; unmovedDate?: string },
    machine: Serviced,
    merge: RowMerge,
    result: TaskPlan,
  ): string {
    const { title = t('Scheduled service'), intervals, terms, unmovedDate, ...facts } = reading;
    // One that lies further off belongs to a due date that has been edited since.
    if (unmovedDate && facts.nextDueAt && unmovedDate < facts.nextDueAt && facts.nextDueAt < addDays(unmovedDate, 7))
      facts.nextDueAt = unmovedDate;
    const { targetType, targetId, name } = machine;
    const template = terms.checklist ? undefined : this.checklists.templateFor(title, name, intervals);
    const { checklist, instructions, estimatedMinutes } = template ?? {};
    const id = this.planning.newId();
    const plan = { checklist, instructions, estimatedMinutes, ...terms, ...intervals, ...facts };
    result.intents.push([
      'preventivePlan create',
      id,
      { ...plan, targetType, targetId, title, imported: !reading.title },
    ]);
    result.changed.push(`${title} (${everyText(intervals)})`);
    noteNewPlan(id, reading, merge);
    return id;
  }

  private revise(plan: PreventivePlan, reading: PlanReading, merge: RowMerge, result: TaskPlan): void {
    const edits = planEdits(plan, reading, { merge, takers: this.takers, timeZone: this.timeZone });
    if (reading.title && reading.title !== plan.title && this.isUntitled(plan)) edits.title = reading.title;
    if (Object.keys(edits).length === 0) return;
    result.intents.push(['preventivePlan update', plan.id, edits]);
    result.changed.push(reading.title ?? t('Plan'));
  }
}
