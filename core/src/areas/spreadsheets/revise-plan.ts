import { t } from '../../language/translate';
import { dateIn } from '../../values/zones';
import { fieldLabel } from '../describing/describe';
import { changedTerms, termCells, type PlanTerms } from '../exports/plan-terms';
import type { PreventivePlan } from '../preventive/model';
import type { TypedPlan } from '../preventive/plan-draft';
import { intervalText } from '../preventive/plan-wording';
import { BLANK_ROUTINE } from '../preventive/routine';
import { intervalKey, readInterval, type Intervals } from './intervals';
import type { RowMerge } from './row-merge';
import type { TaskTakers } from './task-takers';

/** What a row says of one plan. */
export interface PlanReading {
  title?: string;
  intervals?: Intervals;
  lastDoneAt?: string;
  nextDueAt?: string;
  assigneeId?: string;
  contractId?: string;
  terms: PlanTerms;
}

export const everyText = (intervals: Intervals | undefined): string => intervalText({ ...BLANK_ROUTINE, ...intervals });

const termText = (terms: PlanTerms, field: string): string =>
  termCells({ [field]: terms[field as keyof PlanTerms] }).join('');

/** Remembers the row that makes a plan. */
export function noteNewPlan(id: string, reading: PlanReading, merge: RowMerge): void {
  const { title, intervals, lastDoneAt: lastDone, nextDueAt, assigneeId, contractId, terms } = reading;
  merge.note(id, { title, interval: intervals && intervalKey(intervals), lastDone, nextDueAt, assigneeId, contractId });
  for (const field in terms) merge.note(id, { [field]: termText(terms, field) });
}

interface Revising {
  merge: RowMerge;
  takers: TaskTakers;
  timeZone: string;
}

/** What a row changes of a plan. It never sets the last service back, nor takes a due date from before it. */
export function planEdits(
  plan: PreventivePlan,
  reading: PlanReading,
  { merge, takers, timeZone }: Revising,
): TypedPlan {
  const { title, intervals, lastDoneAt, nextDueAt, assigneeId, contractId, terms } = reading;
  const edits: TypedPlan = merge.changes(plan, { assigneeId, contractId }, fieldLabel, (_, id) =>
    takers.nameOf(String(id)),
  );
  merge.note(plan.id, { title });
  const takes = (field: string, file: string | undefined, now: string | null) =>
    merge.takes(plan.id, { field, label: () => fieldLabel(field), file, now });

  const takesInterval = merge.takes(plan.id, {
    field: 'interval',
    label: () => t('Service interval'),
    file: intervals && intervalKey(intervals),
    now: intervalKey(plan),
    show: (key) => everyText(readInterval(key)),
  });
  if (takesInterval) Object.assign(edits, intervals);

  const doneOn = plan.lastDoneAt ? dateIn(plan.lastDoneAt, timeZone) : '';
  if (lastDoneAt && !merge.repeats(plan.id, 'lastDone', lastDoneAt) && lastDoneAt > doneOn)
    edits.lastDoneAt = lastDoneAt;
  const isCurrent = !!nextDueAt && nextDueAt > doneOn && (lastDoneAt ?? doneOn) >= doneOn;
  // A new last service or interval would work the date out again, although the file gives it.
  const holds = nextDueAt === plan.nextDueAt && (takesInterval || !!edits.lastDoneAt);
  if (isCurrent && (takes('nextDueAt', nextDueAt, plan.nextDueAt) || holds)) edits.nextDueAt = nextDueAt;

  const taken = Object.entries(terms).filter(([field]) => takes(field, termText(terms, field), termText(plan, field)));
  return { ...edits, ...(taken.length > 0 && changedTerms(plan, Object.fromEntries(taken))) };
}
