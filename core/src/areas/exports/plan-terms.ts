import type { Cell, Column } from '../../documents/table';
import { monthName, weekdayName } from '../../language/formats';
import type { Language } from '../../language/language';
import { coded, phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';
import type { ChecklistStep } from '../checklists/steps';
import { SCHEDULES, type PlanTarget, type PreventivePlan } from '../preventive/model';
import { monthlyOnText } from '../preventive/plan-wording';
import { fieldRule, type FieldRule } from '../spreadsheets/field-rule';
import { quoted } from '../spreadsheets/sheet';
import { PRIORITIES, PRIORITY_NAMES } from '../work-orders/model';
import {
  AS_CHECKLIST,
  AS_FIGURE,
  AS_TEXT,
  AS_YES_OR_NO,
  asListOf,
  asOneOf,
  type CellSpelling,
  type WrittenStep,
} from './cell-spellings';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const DAYS_OF_MONTH = [1, 2, 3, 4, -1].flatMap((week) => WEEKDAYS.map((weekday) => ({ week, weekday })));

/** The fields of a plan that no other program's schedule has, each with its heading and its spelling. */
const TERMS = {
  weekdays: [phrase('Weekdays'), asListOf(asOneOf(WEEKDAYS, weekdayName))],
  monthlyOn: [phrase('Day of the month'), asOneOf(DAYS_OF_MONTH, monthlyOnText)],
  workingDaysOnly: [phrase('Working days only'), AS_YES_OR_NO],
  schedule: [phrase('Fixed schedule'), asOneOf(SCHEDULES, (each) => (each === 'fixed' ? t('yes') : t('no')))],
  seasonMonths: [phrase('Months of the season'), asListOf(asOneOf(MONTHS, monthName))],
  leadDays: [phrase('Days of notice'), AS_FIGURE],
  lastDoneHours: [phrase('Last done at hours'), AS_FIGURE],
  nextDueHours: [phrase('Next due at hours'), AS_FIGURE],
  lastDoneKm: [phrase('Last done at km'), AS_FIGURE],
  nextDueKm: [phrase('Next due at km'), AS_FIGURE],
  priority: [phrase('Priority'), asOneOf(PRIORITIES, (priority) => t(PRIORITY_NAMES[priority]))],
  estimatedMinutes: [phrase('Estimated minutes'), AS_FIGURE],
  active: [phrase('Plan is running'), AS_YES_OR_NO],
  instructions: [phrase('Instructions'), AS_TEXT],
  checklist: [phrase('Checklist'), AS_CHECKLIST],
} as const;

type Term = keyof typeof TERMS;
export type PlanTerms = Partial<Pick<PreventivePlan, Exclude<Term, 'checklist'>> & { checklist: WrittenStep[] }>;

const terms = Object.entries(TERMS).map(([field, [label, spelling]]) => ({
  field: field as Term,
  label,
  spelling: spelling as CellSpelling<unknown>,
}));

/** The importer knows them only by the headings that we write. It must keep their cells' line breaks. */
export const PLAN_TERM_COLUMNS = Object.fromEntries(
  terms.map(({ field, label }) => [field, fieldRule(label, { names: [], seldom: true })]),
) as Record<Term, FieldRule>;

/** These two count only for a plan that the row makes. */
export const NEW_PLAN_COLUMNS = {
  /** Its next date before that was moved to a working day, from which later dates count. */
  unmovedDate: fieldRule(phrase('Date before days off'), { names: [], seldom: true }),
  /** A line for each title. */
  covers: fieldRule(phrase('Covers'), { names: [], seldom: true }),
};

export const termColumns = (): Column[] =>
  terms.map(({ label, spelling }) => ({ title: t(label), kind: spelling === AS_FIGURE ? 'number' : 'text' }));

export const termCells = (plan: PlanTerms): Cell[] =>
  terms.map(({ field, spelling }) => (plan[field] == null ? null : spelling.write(plan[field])));

/** What a row's filled cells say, as a plan's commands take it. */
export function readPlanTerms(
  cells: Partial<Record<string, string>>,
  targetType: PlanTarget,
  languages: readonly Language[],
): { typed: PlanTerms; warnings: Message[] } {
  const typed: Record<string, unknown> = {};
  const warnings: Message[] = [];
  for (const { field, label, spelling } of terms) {
    const text = cells[field];
    if (!text) continue;
    const ofOtherMeter = (targetType === 'vehicle' ? /Hours$/ : /Km$/).test(field);
    const value = ofOtherMeter ? undefined : spelling.read(text.replaceAll('\r\n', '\n'), languages);
    if (value !== undefined) typed[field] = value;
    else
      warnings.push(
        coded('row.notForPlan', '{text} under “{heading}” is not something that this plan can take', {
          text: quoted(text),
          heading: label,
        }),
      );
  }
  return { typed, warnings };
}

/** A step whose words stay keeps its id, and no new one takes the id of another, since answers go by it. */
function withKeptIds(steps: readonly WrittenStep[], before: readonly ChecklistStep[]): ChecklistStep[] {
  const unclaimed = new Set(before);
  let last = Math.max(0, ...before.map(({ id }) => (/^\d{1,9}$/.test(id) ? Number(id) : 0)));
  return steps.map((step) => {
    const same = [...unclaimed].find(({ text }) => text === step.text);
    if (same) unclaimed.delete(same);
    return { ...step, id: same?.id ?? String(++last) };
  });
}

/** Those of the terms that the plan doesn't have already. */
export function changedTerms(plan: PreventivePlan, typed: PlanTerms): PlanTerms {
  const [had, has] = [termCells(plan), termCells(typed)];
  const changed: PlanTerms = Object.fromEntries(
    terms.flatMap(({ field }, at) => (field in typed && has[at] !== had[at] ? [[field, typed[field]]] : [])),
  );
  return changed.checklist ? { ...changed, checklist: withKeptIds(changed.checklist, plan.checklist) } : changed;
}
