import { t } from '../../language/translate';
import { foldText } from '../../values/text';
import type { PlanTemplate, Routine } from '../preventive/model';
import { startersBeside } from '../preventive/starters';
import { namesWork } from './cell-kinds';
import type { ImportedTask } from './import-plan';
import { intervalKey, type Intervals } from './intervals';
import { quoted, type SheetOptions, type SheetQuestion } from './sheet';

type Offered = Routine & { id: string };

const STEM = 6;
const wordsOf = (text: string): string[] => foldText(text).match(/\p{L}{4,}/gu) ?? [];

/** Suggests a template for each task's name, and gives new plans the checklist that was chosen. */
export class TaskChecklists {
  private readonly offered: (Offered & { words: string[] })[];
  private readonly chosen: Map<string, string | null>;
  private readonly found = new Map<string, ImportedTask>();

  constructor(templates: readonly PlanTemplate[], answers: SheetOptions['checklists'] = {}) {
    this.offered = [...templates, ...startersBeside(templates)].map((each) => ({
      ...each,
      words: wordsOf(each.title),
    }));
    this.chosen = new Map(Object.entries(answers).map(([task, id]) => [foldText(task), id]));
  }

  get tasks(): ImportedTask[] {
    return [...this.found.values()].sort((a, b) => b.plans - a.plans);
  }

  /** Counts a new plan under its task, and gives the template that it takes its checklist from. */
  templateFor(name: string, machine: string, intervals: Intervals): Routine | undefined {
    const key = foldText(name);
    const task = this.found.get(key) ?? { name, plans: 0, proposed: this.likeliest(name, machine, intervals) };
    // "Inspection" may be of pumps as well as extinguishers.
    if (task.proposed && task.proposed !== this.likeliest(name, machine, intervals)) task.proposed = null;
    task.plans++;
    this.found.set(key, task);
    return this.withId(this.chosen.get(key));
  }

  questions(): SheetQuestion[] {
    const unknown = [...this.chosen.values()].find((id) => id && !this.withId(id));
    return unknown ? [{ option: 'checklists', message: t('There is no template {id}.', { id: quoted(unknown) }) }] : [];
  }

  private withId(id: string | null | undefined): Routine | undefined {
    return id ? this.offered.find((each) => each.id === id) : undefined;
  }

  /** The template of that very title, or else one whose title names the machine. */
  private likeliest(task: string, machine: string, intervals: Intervals): string | null {
    const stems = new Set(wordsOf(`${task} ${machine}`).map((word) => word.slice(0, STEM)));
    const scored = this.offered.flatMap((each) => {
      if (each.checklist.length === 0) return [];
      if (foldText(each.title) === foldText(task)) return { id: each.id, score: 3 };
      const shared = each.words.filter((word) => stems.has(word.slice(0, STEM)));
      const alike = intervalKey(each) === intervalKey(intervals) || (each.intervalHours && intervals.intervalHours);
      const score = shared.length / each.words.length + (alike ? 0.5 : 0);
      return score > 0.5 && !shared.every(namesWork) ? { id: each.id, score } : [];
    });
    return scored.sort((a, b) => b.score - a.score)[0]?.id ?? null;
  }
}
